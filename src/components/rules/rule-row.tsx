import { router } from "expo-router";
import type { ReactElement } from "react";

import { RuleCard } from "@/components/rules/rule-card";
import { SwipeRow } from "@/components/ui/swipe-row";
import { useCheckOnline, useConfirmDeleteRule } from "@/hooks/rules/use-rule-actions";
import { useToggleRule } from "@/hooks/rules/use-rule-mutations";
import { useRules } from "@/hooks/rules/use-rules";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import type { AlertRule } from "@/lib/api/types";

interface RuleRowProps {
  ruleId: string;
}

function selectRow(rules: AlertRule[], ruleId: string, maxRules: number) {
  const rule = rules.find(({ id }) => id === ruleId);
  const enabledCount = rules.filter(({ enabled }) => enabled).length;
  return rule && { rule, isOverLimit: !rule.enabled && enabledCount >= maxRules };
}

/** A rule's card with its actions. It re-renders only when what it shows changes. */
export function RuleRow({ ruleId }: RuleRowProps): ReactElement | null {
  const maxRules = useMe().data?.limits.maxRules ?? Infinity;
  const { data: row } = useRules((rules) => selectRow(rules, ruleId, maxRules));
  const toggleRule = useToggleRule();
  const confirmDeleteRule = useConfirmDeleteRule();
  const checkOnline = useCheckOnline();
  if (!row) return null;
  const { rule, isOverLimit } = row;

  function handleToggle(enabled: boolean): void {
    if (!checkOnline()) return;
    if (isOverLimit) openPaywall("more_rules");
    else toggleRule({ id: ruleId, enabled });
  }

  return (
    <SwipeRow
      actions={[
        {
          label: "Delete",
          icon: "delete",
          isDestructive: true,
          onPress: () => void confirmDeleteRule(rule),
        },
      ]}
    >
      {(swipeProps) => (
        <RuleCard
          {...swipeProps}
          rule={rule}
          isOverLimit={isOverLimit}
          onPress={() => router.navigate({ pathname: "/rule", params: { id: ruleId } })}
          onToggle={handleToggle}
        />
      )}
    </SwipeRow>
  );
}
