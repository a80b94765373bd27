import { z } from "zod";

export const tierSchema = z.enum(["free", "pro", "enterprise"]).meta({ id: "Tier" });

export type Tier = z.infer<typeof tierSchema>;

const PRO_FEATURE_IDS = [
  "more_rules",
  "more_products",
  "rule_severities",
  "multiple_severities",
  "exclusions",
  "min_epss",
  "min_exploitation",
  "kev_only",
  "product_keywords",
  "frameworks",
  "search_history",
  "saved_searches",
  "csv_export",
  "digests",
  "priority_support",
] as const;

const ENTERPRISE_FEATURE_IDS = ["organisation", "team_routing", "compliance_dashboard"] as const;

export const featureIdSchema = z
  .enum([...PRO_FEATURE_IDS, ...ENTERPRISE_FEATURE_IDS])
  .meta({ id: "FeatureId" });

export type FeatureId = z.infer<typeof featureIdSchema>;

export const tierLimitsSchema = z
  .object({
    maxRules: z.int(),
    maxFollowedProducts: z.int(),
    maxSavedSearches: z.int(),
    searchWindowDays: z.int(),
    featureIds: z.array(featureIdSchema).describe("The features that the tier unlocks."),
  })
  .meta({ id: "TierLimits" });

export type TierLimits = z.infer<typeof tierLimitsSchema>;

const PAID_LIMITS = { maxRules: 10, maxSavedSearches: 10, searchWindowDays: 90 };

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    maxRules: 2,
    maxFollowedProducts: 10,
    maxSavedSearches: 0,
    searchWindowDays: 30,
    featureIds: [],
  },
  pro: { ...PAID_LIMITS, maxFollowedProducts: 200, featureIds: [...PRO_FEATURE_IDS] },
  enterprise: {
    ...PAID_LIMITS,
    maxFollowedProducts: 1000,
    featureIds: [...PRO_FEATURE_IDS, ...ENTERPRISE_FEATURE_IDS],
  },
};

export function hasFeature(tier: Tier, featureId: FeatureId): boolean {
  return TIER_LIMITS[tier].featureIds.includes(featureId);
}
