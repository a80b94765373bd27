import { isEqual } from "es-toolkit";

import type { Severity } from "../../lib/severity.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { type FeatureId, hasFeature, type Tier } from "../entitlements/tier-limits.ts";
import type { RuleChanges } from "./schemas.ts";
import type { RuleRow } from "./tables.ts";

type RestrictedFields = Pick<RuleRow, "severities" | "channels">;

const FREE_SEVERITIES: Severity[] = ["critical"];

export function hasWebhookChannel({ channels = [] }: RuleChanges): boolean {
  return channels.includes("slack") || channels.includes("teams");
}

/** Throws the 403 for the first value in `changes` that `tier` does not unlock. */
export function requireRuleFeatures(tier: Tier, changes: RuleChanges): void {
  const { severities = FREE_SEVERITIES } = changes;
  const featureUsage: [FeatureId, unknown][] = [
    ["team_routing", changes.orgTeamId ?? hasWebhookChannel(changes)],
    ["rule_severities", !isEqual(severities, FREE_SEVERITIES)],
    ["exclusions", changes.excludeKeywords?.length],
    ["product_keywords", changes.productsOnly],
    ["min_epss", typeof changes.minEpss === "number"],
    ["min_exploitation", changes.minExploitation],
    ["kev_only", changes.kevOnly],
    ["frameworks", changes.frameworks?.length],
    ["digests", changes.channels?.includes("email")],
  ];
  for (const [featureId, isUsed] of featureUsage) {
    if (isUsed) requireFeature(tier, featureId);
  }
}

/** The severities that a rule with `severities` matches on `tier`. */
export function restrictSeverities(tier: Tier, severities: Severity[]): Severity[] {
  return hasFeature(tier, "rule_severities") ? severities : FREE_SEVERITIES;
}

/**
 * The severities and channels that are in effect on `tier`. The other paid conditions only narrow
 * a rule, so they stay in effect: dropping them would multiply a downgraded user's alerts.
 */
export function restrictRule(tier: Tier, rule: RestrictedFields): RestrictedFields {
  return {
    severities: restrictSeverities(tier, rule.severities),
    channels: tier === "free" ? rule.channels.filter((name) => name === "push") : rule.channels,
  };
}

export function isRuleLimited(tier: Tier, { severities, channels }: RestrictedFields): boolean {
  return !isEqual(restrictRule(tier, { severities, channels }), { severities, channels });
}
