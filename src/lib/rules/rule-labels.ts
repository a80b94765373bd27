import { MIN_EXPLOITATION_DETAILS } from "@/constants/exploitation";
import type { AlertRule, Schemas } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatRelativeTime } from "@/lib/format/dates";
import { formatEpssThreshold } from "@/lib/format/scores";
import { formatKeyword } from "@/lib/rules/keywords";

const MAX_LISTED_NAME_COUNT = 3;

/** Returns "a", "a or b", "a, b or c", and then "a, b or 3 more". */
function formatAlternatives(names: string[]): string {
  if (names.length <= 1) return names.join("");
  const isTruncated = names.length > MAX_LISTED_NAME_COUNT;
  const leadingNames = names.slice(0, isTruncated ? MAX_LISTED_NAME_COUNT - 1 : -1);
  const lastPart = isTruncated ? `${names.length - leadingNames.length} more` : names.at(-1);
  return `${leadingNames.join(", ")} or ${lastPart}`;
}

/** Returns the value of a picker's row: `emptyLabel`, the only name, or a count of `noun`. */
export function formatSelection(names: string[], noun: string, emptyLabel: string): string {
  return names.length > 1 ? formatCount(names.length, noun) : (names[0] ?? emptyLabel);
}

/** Returns the short name of each of `ids`, or the id itself while `catalogue` lacks it. */
export function getShortNames(
  ids: string[],
  catalogue: Pick<Schemas["Framework"], "id" | "shortName">[] = [],
): string[] {
  return ids.map((id) => catalogue.find((entry) => entry.id === id)?.shortName ?? id);
}

/** Returns a line such as "FortiOS or PAN-OS · “vpn” · EPSS 10% or more". Badges show the severities. */
export function formatRuleSummary(rule: AlertRule, frameworkNames: string[]): string {
  const keywordList = formatAlternatives(rule.keywords.map(formatKeyword));
  const productNames = rule.products.map(({ name }) => name);
  const followedLabel = rule.orgTeamId === null ? "Your products" : "Your organisation's products";
  const subjects = [
    formatAlternatives(
      rule.includesFollowedProducts ? [followedLabel, ...productNames] : productNames,
    ),
    keywordList && rule.productsOnly ? `${keywordList} in affected products` : keywordList,
    formatAlternatives(frameworkNames),
  ].filter(Boolean);
  const restrictions = [
    rule.minExploitation && !rule.kevOnly && MIN_EXPLOITATION_DETAILS[rule.minExploitation].label,
    rule.minEpss !== null && `EPSS ${formatEpssThreshold(rule.minEpss)} or more`,
    rule.sourceIds.length > 0 && formatCount(rule.sourceIds.length, "source"),
    rule.excludeKeywords.length > 0 &&
      `not ${formatAlternatives(rule.excludeKeywords.map(formatKeyword))}`,
  ].filter(Boolean);

  if (subjects.length === 0 && rule.kevOnly) {
    return ["Anything CISA lists as exploited", ...restrictions].join(" · ");
  }
  return [
    ...(subjects.length > 0 ? subjects : ["Any topic"]),
    ...(restrictions.length > 0 ? restrictions : ["any source"]),
  ].join(" · ");
}

export function formatRuleStatus(
  { enabled, isPausedByPlan, lastMatchedAt }: AlertRule,
  now: Date,
): string {
  if (!enabled) return isPausedByPlan ? "Paused by the plan" : "Switched off";
  return lastMatchedAt ? `Matched ${formatRelativeTime(lastMatchedAt, now)}` : "No alerts yet";
}
