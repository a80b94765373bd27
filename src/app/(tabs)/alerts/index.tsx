import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { HeaderActions } from "@/components/navigation/header-actions";
import { RuleList } from "@/components/rules/rule-list";
import { useOpenNewRule } from "@/hooks/rules/use-open-new-rule";

export default function AlertsScreen(): ReactElement {
  const openNewRule = useOpenNewRule();
  return (
    <>
      <Stack.Screen options={{ title: "Alerts" }} />
      <HeaderActions
        right={[{ kind: "icon", icon: "add", label: "New rule", onPress: openNewRule }]}
      />
      <RuleList />
    </>
  );
}
