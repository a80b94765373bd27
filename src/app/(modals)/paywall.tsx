import { Stack } from "expo-router";
import type { ReactElement } from "react";

export default function PaywallScreen(): ReactElement {
  return <Stack.Screen options={{ title: "Sevline Pro" }} />;
}
