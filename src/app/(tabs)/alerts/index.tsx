import { Stack } from "expo-router";
import type { ReactElement } from "react";

export default function AlertsScreen(): ReactElement {
  return <Stack.Screen options={{ title: "Alerts" }} />;
}
