import { compact, difference } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Exploitation } from "../../lib/exploitation.ts";
import { formatEpss } from "../../lib/format-epss.ts";
import { getCvssSeverity, SEVERITY_LABELS } from "../../lib/severity.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import type { ItemChange, MatchFields } from "../items/item-change.ts";
import type { ProductRef } from "../products/schemas.ts";
import type { KeywordField } from "../rules/keyword-index.ts";
import type { ProductMatch } from "../rules/product-condition.ts";
import { FIELD_CONDITIONS, type RuleConditions, type RuleMatch } from "../rules/rule-matcher.ts";
import type { RuleRow } from "../rules/tables.ts";
import type { Escalation } from "./tables.ts";

type Sources = Context["sources"];

type DescribedRule = RuleConditions & Pick<RuleRow, "orgTeamId">;

const FIELD_PHRASES: Record<KeywordField, string> = {
  title: "in the title",
  summary: "in the summary",
  products: "in the affected products",
  cveIds: "among the CVEs",
};

const EXPLOITATION_REASONS: Record<Exploitation, { initial: string; changed: string }> = {
  none: { initial: "New item", changed: "Updated" },
  poc: { initial: "A proof of concept is public", changed: "Now has a public proof of concept" },
  weaponized: { initial: "Metasploit has an exploit", changed: "Now has a Metasploit exploit" },
  active: { initial: "Exploited in attacks", changed: "Now exploited in attacks" },
};

function describeSeverity({ severity, cvssScore }: MatchFields): string {
  const label = SEVERITY_LABELS[severity];
  // A KEV listing can raise the severity above the score's own.
  const isFromScore = cvssScore !== null && getCvssSeverity(cvssScore) === severity;
  return isFromScore ? `${label}: CVSS ${cvssScore.toFixed(1)}` : label;
}

function formatThreshold(minEpss: number): string {
  return `${Number((minEpss * 100).toFixed(2))}%`;
}

function getFrameworkName(rule: RuleConditions, item: MatchFields): string | undefined {
  return FRAMEWORKS.find(({ id }) => rule.frameworks.includes(id) && item.frameworks.includes(id))
    ?.shortName;
}

function getSourceName(sources: Sources, rule: RuleConditions, item: MatchFields): string {
  const sourceId = item.sourceIds.find((id) => rule.sourceIds.includes(id)) ?? "";
  const source = sources.get(sourceId);
  return source?.shortName ?? source?.name ?? sourceId;
}

/** Names the most specific condition of a rule without keywords. */
function describeConditions(sources: Sources, rule: RuleConditions, item: MatchFields): string {
  const isKevSufficient = rule.kevOnly || rule.minEpss !== null || rule.minExploitation !== null;
  if (item.kev && isKevSufficient) return "Known exploited";
  if (rule.minExploitation !== null) return EXPLOITATION_REASONS[item.exploitation].initial;
  if (rule.minEpss !== null && item.epss !== null) {
    return `EPSS ${formatEpss(item.epss)}, at or above your ${formatThreshold(rule.minEpss)}`;
  }
  if (rule.frameworks.length > 0) return `Relevant to ${getFrameworkName(rule, item)}`;
  if (rule.sourceIds.length > 0) return `From ${getSourceName(sources, rule, item)}`;
  return rule.severities.length > 0 ? describeSeverity(item) : "New item";
}

/**
 * Names the condition that `previous` did not satisfy. Returns null if only the text changed the
 * result.
 */
function describeFieldChange(
  sources: Sources,
  rule: RuleConditions,
  previous: MatchFields,
  current: MatchFields,
): string | null {
  if (!FIELD_CONDITIONS.kev(rule, previous)) return "Now known exploited";
  if (!FIELD_CONDITIONS.exploitation(rule, previous)) {
    return current.kev ? "Now known exploited" : EXPLOITATION_REASONS[current.exploitation].changed;
  }
  if (rule.minEpss !== null && !FIELD_CONDITIONS.epss(rule, previous)) {
    return current.kev ? "Now known exploited" : `EPSS passed ${formatThreshold(rule.minEpss)}`;
  }
  if (!FIELD_CONDITIONS.severity(rule, previous)) return `Now ${describeSeverity(current)}`;
  if (!FIELD_CONDITIONS.framework(rule, previous)) {
    return `Now relevant to ${getFrameworkName(rule, current)}`;
  }
  if (!FIELD_CONDITIONS.source(rule, previous)) {
    return `Now also from ${getSourceName(sources, rule, current)}`;
  }
  return null;
}

function describeProduct({ name, isFollowed }: ProductMatch, { orgTeamId }: DescribedRule): string {
  if (!isFollowed) return `Affects ${name}`;
  // A team's reason is also posted to its Slack and Teams channels.
  return orgTeamId === null ? `You follow ${name}` : `Your organisation follows ${name}`;
}

/** Returns the user-facing reason why `change` fired `rule`. */
export function describeMatch(
  sources: Sources,
  rule: DescribedRule,
  { keyword, product }: RuleMatch,
  { previous, current }: ItemChange,
): string {
  const fieldChange = previous && describeFieldChange(sources, rule, previous, current);
  if (product) return compact([describeProduct(product, rule), fieldChange]).join(" · ");

  const keywordReason = keyword && `“${keyword.label}” ${FIELD_PHRASES[keyword.field]}`;
  if (previous === null) return keywordReason ?? describeConditions(sources, rule, current);
  return fieldChange ?? `Updated: ${keywordReason ?? "no longer mentions an excluded keyword"}`;
}

function describeNewCves({ previous, current }: ItemChange): string {
  const [firstId, ...otherIds] = difference(current.cveIds, previous?.cveIds ?? []);
  return `Now includes ${firstId}${otherIds.length > 0 ? ` and ${otherIds.length} more` : ""}`;
}

/**
 * Returns the user-facing reason why an alert was renewed. `product` is a followed product that the
 * item gained.
 */
export function describeEscalation(
  escalation: Escalation,
  change: ItemChange,
  product: ProductRef | undefined,
): string {
  const { current } = change;
  switch (escalation) {
    case "exploited":
      return current.kev ? "Now known exploited" : EXPLOITATION_REASONS.active.changed;
    case "severity":
      return `Now ${describeSeverity(current)}`;
    case "epss_increase":
      return `EPSS rose to ${formatEpss(current.epss ?? 0)}`;
    case "followed_product":
      return `Now affects ${product?.name}`;
    case "new_cve":
      return describeNewCves(change);
  }
}
