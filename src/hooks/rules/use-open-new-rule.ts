import { router } from "expo-router";

import { useToast } from "@/components/ui/toast";
import { useRules } from "@/hooks/rules/use-rules";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";

/**
 * Returns a function that opens the editor on a new rule, routed to `teamId` if given, or, at the
 * tier's limit, says what to do.
 */
export function useOpenNewRule(): (teamId?: string) => void {
  const { data: ruleCount = 0 } = useRules((rules) => rules.length);
  const maxRules = useMe().data?.limits.maxRules ?? Infinity;
  const { guardAction } = useFeatureGate("more_rules");
  const { showWarningToast } = useToast();

  if (ruleCount < maxRules) {
    return (teamId) => router.navigate({ pathname: "/rule", params: teamId ? { teamId } : {} });
  }
  return guardAction(() =>
    showWarningToast(`You have reached the limit of ${maxRules} rules. Delete one to add another.`),
  );
}
