import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { renderScreenLayout } from "@/components/navigation/screen-layout";
import { useStackOptions } from "@/components/navigation/use-stack-options";

/** The layout of one tab: a large title on its index route and a small one on the others. */
export function TabStack(): ReactElement {
  const headerOptions = useStackOptions();
  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) =>
        route.name === "index" ? headerOptions.tab : headerOptions.pushed
      }
    />
  );
}
