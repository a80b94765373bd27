import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { SavedSearchList } from "@/components/search/saved-search-list";

export default function SavedSearchesScreen(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: "Saved searches" }} />
      <SavedSearchList />
    </>
  );
}
