import { isEqual } from "es-toolkit";

import type { FeatureId, Schemas } from "@/lib/api/types";
import { DEFAULT_FIELDS, type RuleFields } from "@/lib/rules/rule-form";
import type { ConfirmOptions } from "@/services/dialogs";

const CHANNEL_FEATURE_IDS: Partial<Record<Schemas["Channel"], FeatureId>> = {
  email: "digests",
  slack: "team_routing",
  teams: "team_routing",
};

/** The paid conditions without which a rule matches more items. */
const NARROWING_CONDITIONS = [
  ["frameworks", "its frameworks"],
  ["kevOnly", "“Known exploited only”"],
  ["minExploitation", "its exploitation level"],
  ["minEpss", "its minimum EPSS"],
  ["productsOnly", "“Affected products only”"],
  ["excludeKeywords", "its excluded keywords"],
] as const;

/**
 * Returns `fields` without the options that `featureIds` does not unlock. Those of `storedFields`
 * stay, because the server accepts an option that a save does not change.
 */
export function removeLockedOptions(
  fields: RuleFields,
  featureIds: FeatureId[],
  storedFields: RuleFields = DEFAULT_FIELDS,
): RuleFields {
  function getAllowedValue<Name extends keyof RuleFields>(
    name: Name,
    featureId: FeatureId,
  ): RuleFields[Name] {
    const isAllowed = featureIds.includes(featureId) || isEqual(fields[name], DEFAULT_FIELDS[name]);
    return isAllowed ? fields[name] : storedFields[name];
  }

  const channels = fields.channels.filter((channel) => {
    const featureId = CHANNEL_FEATURE_IDS[channel];
    return !featureId || featureIds.includes(featureId) || storedFields.channels.includes(channel);
  });
  const hasLostAllChannels = channels.length === 0 && fields.channels.length > 0;
  return {
    ...fields,
    severities: getAllowedValue("severities", "rule_severities"),
    excludeKeywords: getAllowedValue("excludeKeywords", "exclusions"),
    productsOnly: getAllowedValue("productsOnly", "product_keywords"),
    minEpss: getAllowedValue("minEpss", "min_epss"),
    minExploitation: getAllowedValue("minExploitation", "min_exploitation"),
    kevOnly: getAllowedValue("kevOnly", "kev_only"),
    frameworks: getAllowedValue("frameworks", "frameworks"),
    orgTeamId: getAllowedValue("orgTeamId", "team_routing"),
    channels: hasLostAllChannels ? ["push"] : channels,
  };
}

/** Returns the confirmation prompt if `allowedFields` lacks a condition that narrows `fields`. */
export function buildWideningWarning(
  fields: RuleFields,
  allowedFields: RuleFields,
  confirmLabel: string,
): ConfirmOptions | null {
  const isUnset = (name: keyof RuleFields): boolean =>
    isEqual(allowedFields[name], DEFAULT_FIELDS[name]);
  const removedConditionLabels = NARROWING_CONDITIONS.filter(
    ([name]) => !isEqual(fields[name], allowedFields[name]),
  ).map(([, label]) => label);
  if (removedConditionLabels.length === 0) return null;

  const matchesEverything =
    isUnset("keywords") &&
    isUnset("productIds") &&
    isUnset("includesFollowedProducts") &&
    isUnset("sourceIds") &&
    NARROWING_CONDITIONS.every(([name]) => isUnset(name));
  const effectMessage = matchesEverything
    ? "nothing is left to narrow this rule down. Add a product, a keyword or a source to get fewer alerts."
    : "this rule can match items that it leaves out now.";
  return {
    title: matchesEverything ? "Alert on every Critical item?" : "Alert on more items?",
    message: `Without ${removedConditionLabels.join(" and ")}, ${effectMessage}`,
    confirmLabel,
    cancelLabel: "Keep editing",
    isDestructive: true,
  };
}
