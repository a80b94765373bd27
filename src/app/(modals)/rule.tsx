import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RuleEditor } from "@/components/rules/editor/rule-editor";
import { StoredRuleEditor } from "@/components/rules/editor/stored-rule-editor";
import { RULE_TEMPLATES } from "@/constants/rule-templates";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import { buildRouting, getActiveChannels } from "@/lib/orgs/routing";

export default function RuleScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; template?: string; teamId?: string }>();
  const template = RULE_TEMPLATES.find(({ id }) => id === params.template);
  const team = useOrganisation().data?.teams.find(({ id }) => id === params.teamId);
  const routing = team && buildRouting({ channels: ["push"] }, team.id, getActiveChannels(team));
  return (
    <>
      <Stack.Screen options={{ title: params.id ? "Edit rule" : "New rule" }} />
      {params.id ? (
        <StoredRuleEditor key={params.id} ruleId={params.id} />
      ) : (
        <RuleEditor templateFields={template?.fields ?? routing} />
      )}
    </>
  );
}
