import { router } from "expo-router";

import { useToast } from "@/components/ui/toast";
import { useRules } from "@/hooks/rules/use-rules";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import { countRules } from "@/lib/rules/rule-counts";

/** What a new rule starts from: a template's id, a product's id or keywords. */
export type NewRuleParams = Partial<Record<"template" | "product" | "keyword", string>>;

/**
 * Returns a function that opens the editor on a new rule or, at the tier's limit, explains the
 * limit.
 */
export function useOpenNewRule(): (params?: NewRuleParams) => void {
  const { data: ruleCount = 0 } = useRules((rules) => countRules(rules).personalCount);
  const maxRules = useMe().data?.limits.maxRules ?? Infinity;
  const { guardAction } = useFeatureGate("more_rules");
  const { showWarningToast } = useToast();

  if (ruleCount < maxRules) return (params) => router.navigate({ pathname: "/rule", params });
  return guardAction(() =>
    showWarningToast(`You have reached the limit of ${maxRules} rules. Delete one to add another.`),
  );
}
