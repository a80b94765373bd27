import type { AlertRule } from "@/lib/api/types";

export interface RuleCounts {
  /** The user's own rules. Only these count toward the plan's limit. */
  personalCount: number;
  /** The personal rules that are enabled. */
  enabledCount: number;
  /** The personal rules that the plan's limit paused. */
  pausedCount: number;
  teamCount: number;
}

export function countRules(rules: AlertRule[]): RuleCounts {
  const personalRules = rules.filter(({ orgTeamId }) => orgTeamId === null);
  return {
    personalCount: personalRules.length,
    enabledCount: personalRules.filter(({ enabled }) => enabled).length,
    pausedCount: personalRules.filter(({ isPausedByPlan }) => isPausedByPlan).length,
    teamCount: rules.length - personalRules.length,
  };
}
