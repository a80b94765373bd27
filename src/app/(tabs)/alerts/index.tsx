import type { ReactElement } from "react";

import { TabHeader } from "@/components/navigation/tab-header";
import { RuleList } from "@/components/rules/rule-list";
import { useOpenNewRule } from "@/hooks/rules/use-open-new-rule";

export default function AlertsScreen(): ReactElement {
  const openNewRule = useOpenNewRule();
  return (
    <>
      <TabHeader
        title="Alerts"
        actions={[{ kind: "icon", icon: "add", label: "New rule", onPress: () => openNewRule() }]}
      />
      <RuleList />
    </>
  );
}
