import { router } from "expo-router";
import type { ReactElement } from "react";

import { RuleCard } from "@/components/rules/rule-card";
import { SwipeRow } from "@/components/ui/swipe-row";
import { useCheckOnline, useConfirmDeleteRule } from "@/hooks/rules/use-rule-actions";
import { useToggleRule } from "@/hooks/rules/use-rule-mutations";
import { useRules } from "@/hooks/rules/use-rules";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import type { AlertRule } from "@/lib/api/types";
import { countRules } from "@/lib/rules/rule-counts";

interface RuleRowProps {
  ruleId: string;
}

function selectRow(rules: AlertRule[], ruleId: string, maxRules: number) {
  const rule = rules.find(({ id }) => id === ruleId);
  return rule && { rule, isAtLimit: countRules(rules).enabledCount >= maxRules };
}

/** A rule's card with its actions. It re-renders only when what it shows changes. */
export function RuleRow({ ruleId }: RuleRowProps): ReactElement | null {
  const maxRules = useMe().data?.limits.maxRules ?? Infinity;
  const { data: row } = useRules((rules) => selectRow(rules, ruleId, maxRules));
  const isTeamRule = Boolean(row?.rule.orgTeamId);
  const featureId = isTeamRule ? "team_routing" : "more_rules";
  const { isLocked } = useFeatureGate(featureId);
  const toggleRule = useToggleRule();
  const confirmDeleteRule = useConfirmDeleteRule();
  const checkOnline = useCheckOnline();
  if (!row) return null;
  const { rule, isAtLimit } = row;

  function handleToggle(enabled: boolean): void {
    if (!checkOnline()) return;
    if (enabled && isLocked && (isTeamRule || isAtLimit)) openPaywall(featureId);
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
          onPress={() => router.navigate({ pathname: "/rule", params: { id: ruleId } })}
          onToggle={handleToggle}
        />
      )}
    </SwipeRow>
  );
}
