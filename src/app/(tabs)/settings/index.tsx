import { Stack } from "expo-router";
import type { ReactElement } from "react";

export default function SettingsScreen(): ReactElement {
  return <Stack.Screen options={{ title: "Settings" }} />;
}
