import { router, Stack } from "expo-router";
import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import type { HeaderAction } from "@/services/navigation-chrome";

interface TabHeaderProps {
  title: string;
  actions?: HeaderAction[];
}

const ACCOUNT_ACTIONS: HeaderAction[] = [
  { kind: "icon", icon: "account", label: "Settings", onPress: () => router.navigate("/settings") },
];

/** The header of a tab's root screen: its title, its `actions` and the account button. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title }} />
      <HeaderActions left={ACCOUNT_ACTIONS} right={actions} />
    </>
  );
}
