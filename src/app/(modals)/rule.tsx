import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProductRuleEditor, StoredRuleEditor } from "@/components/rules/editor/loaded-rule-editors";
import { RuleEditor } from "@/components/rules/editor/rule-editor";
import { RULE_TEMPLATES } from "@/constants/rule-templates";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import type { NewRuleParams } from "@/hooks/rules/use-open-new-rule";
import { buildRouting, getActiveChannels } from "@/lib/orgs/routing";
import { addKeywords } from "@/lib/rules/keywords";
import { toRuleName } from "@/lib/rules/rule-form";

export default function RuleScreen(): ReactElement {
  const params = useLocalSearchParams<
    NewRuleParams & { id?: string; teamId?: string; framework?: string }
  >();
  const template = RULE_TEMPLATES.find(({ id }) => id === params.template);
  const team = useOrganisation().data?.teams.find(({ id }) => id === params.teamId);
  const routing = team && buildRouting({ channels: ["push"] }, team.id, getActiveChannels(team));
  const framework = useFrameworks().data?.find(({ id }) => id === params.framework);
  // Any severity, because a regulator's announcements are usually unrated.
  const frameworkFields = framework && {
    name: framework.shortName,
    frameworks: [framework.id],
    severities: [],
  };
  // A link can repeat a parameter, which makes it an array.
  const keywordText = String(params.keyword ?? "");
  const keywordFields = { name: toRuleName(keywordText), keywords: addKeywords([], keywordText) };

  function renderEditor(): ReactElement {
    if (params.id) return <StoredRuleEditor key={params.id} ruleId={params.id} />;
    if (params.product)
      return <ProductRuleEditor key={params.product} productId={params.product} />;
    return (
      <RuleEditor
        key={framework?.id}
        templateFields={template?.fields ?? routing ?? frameworkFields ?? keywordFields}
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: params.id ? "Edit rule" : "New rule" }} />
      {renderEditor()}
    </>
  );
}
