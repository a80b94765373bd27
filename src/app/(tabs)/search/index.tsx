import { Stack } from "expo-router";
import type { ReactElement } from "react";

export default function SearchScreen(): ReactElement {
  return <Stack.Screen options={{ title: "Search" }} />;
}
