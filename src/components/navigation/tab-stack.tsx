import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useHeaderOptions } from "@/components/navigation/use-header-options";

/** The layout of one tab: a large title on its index route and a small one on the others. */
export function TabStack(): ReactElement {
  const headerOptions = useHeaderOptions();
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name === "index" ? headerOptions.tab : headerOptions.pushed
      }
    />
  );
}
