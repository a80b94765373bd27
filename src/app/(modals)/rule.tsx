import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RuleEditor } from "@/components/rules/editor/rule-editor";
import { StoredRuleEditor } from "@/components/rules/editor/stored-rule-editor";
import { RULE_TEMPLATES } from "@/constants/rule-templates";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import { buildRouting, getActiveChannels } from "@/lib/orgs/routing";

export default function RuleScreen(): ReactElement {
  const params = useLocalSearchParams<{
    id?: string;
    template?: string;
    teamId?: string;
    framework?: string;
  }>();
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
  return (
    <>
      <Stack.Screen options={{ title: params.id ? "Edit rule" : "New rule" }} />
      {params.id ? (
        <StoredRuleEditor key={params.id} ruleId={params.id} />
      ) : (
        <RuleEditor
          key={framework?.id}
          templateFields={template?.fields ?? routing ?? frameworkFields}
        />
      )}
    </>
  );
}
