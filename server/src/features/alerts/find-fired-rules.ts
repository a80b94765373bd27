import { milliseconds } from "date-fns/milliseconds";

import type { Context } from "../../context.ts";
import type { ItemChange } from "../items/item-change.ts";
import type { ActiveRule } from "../rules/active-rules.ts";
import type { RuleMatcher } from "../rules/rule-matcher.ts";
import { findChangeEscalation } from "./escalation.ts";
import { describeMatch } from "./match-reason.ts";
import type { Escalation } from "./tables.ts";

const MAX_PUBLICATION_DELAY_MS = milliseconds({ days: 7 });
/** Publishers' times are often placeholders, such as midnight. */
const PUBLICATION_TOLERANCE_MS = milliseconds({ hours: 24 });

export interface FiredRule {
  rule: ActiveRule;
  itemId: string;
  changedAt: string | undefined;
  matchReason: string;
  isProductMatch: boolean;
  escalation: Escalation | null;
  /** False for a rule that matched before. It renews its alerts of the item, and creates none. */
  isFirstMatch: boolean;
}

/**
 * Returns the rules that match the item now and did not before. Rules and follows newer than the
 * item are ignored.
 */
export function findFiredRules(
  sources: Context["sources"],
  matchRules: RuleMatcher<ActiveRule>,
  change: ItemChange,
): FiredRule[] {
  const { itemId, changedAt, previous, current } = change;
  const fetchedTime = Date.parse(change.fetchedAt);
  const publishedTime = Date.parse(change.publishedAt);
  if (fetchedTime - publishedTime > MAX_PUBLICATION_DELAY_MS) return [];

  const latestRuleTime = Math.min(fetchedTime, publishedTime + PUBLICATION_TOLERANCE_MS);
  const previousMatches = previous && matchRules(previous, latestRuleTime);
  const escalation = findChangeEscalation(change, []);
  return [...matchRules(current, latestRuleTime)]
    .filter(([rule]) => rule.createdAt.getTime() <= latestRuleTime && !previousMatches?.has(rule))
    .map(([rule, match]) => ({
      rule,
      itemId,
      changedAt,
      matchReason: describeMatch(sources, rule, match, change),
      isProductMatch: match.product !== null,
      escalation,
      isFirstMatch: true,
    }));
}
