import { Stack } from "expo-router";
import type { ReactElement } from "react";

export default function FeedScreen(): ReactElement {
  return <Stack.Screen options={{ title: "Latest" }} />;
}
