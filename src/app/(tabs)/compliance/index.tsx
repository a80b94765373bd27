import { Stack } from "expo-router";
import type { ReactElement } from "react";

export default function ComplianceScreen(): ReactElement {
  return <Stack.Screen options={{ title: "Compliance" }} />;
}
