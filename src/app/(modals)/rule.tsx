import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RuleEditor } from "@/components/rules/editor/rule-editor";
import { StoredRuleEditor } from "@/components/rules/editor/stored-rule-editor";
import { RULE_TEMPLATES } from "@/constants/rule-templates";

export default function RuleScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; template?: string }>();
  const template = RULE_TEMPLATES.find(({ id }) => id === params.template);
  return (
    <>
      <Stack.Screen options={{ title: params.id ? "Edit rule" : "New rule" }} />
      {params.id ? (
        <StoredRuleEditor key={params.id} ruleId={params.id} />
      ) : (
        <RuleEditor templateFields={template?.fields} />
      )}
    </>
  );
}
