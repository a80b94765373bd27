import type { FeatureId, Me, Organisation, Tier } from "@/lib/api/types";

import { storeOrganisation } from "../../dev/in-memory-api/features/orgs";
import { buildMe } from "../../dev/in-memory-api/features/session";
import type { ApiState } from "../../dev/in-memory-api/registry";

const PRO_FEATURE_IDS: FeatureId[] = [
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
];

const PRO_LIMITS = {
  maxRules: 10,
  maxFollowedProducts: 200,
  maxSavedSearches: 10,
  searchWindowDays: 90,
  featureIds: PRO_FEATURE_IDS,
};

const SAMPLE_LIMITS: Record<Tier, Me["limits"]> = {
  free: buildMe().limits,
  pro: PRO_LIMITS,
  enterprise: {
    ...PRO_LIMITS,
    maxFollowedProducts: 1000,
    featureIds: [...PRO_FEATURE_IDS, "organisation", "team_routing", "compliance_dashboard"],
  },
};

export function createMe(tier: Tier): Me {
  return buildMe({ tier, limits: { ...SAMPLE_LIMITS[tier] } });
}

export function seedTier(state: ApiState, tier: Tier): void {
  state.me = { ...state.me, tier, limits: { ...SAMPLE_LIMITS[tier] } };
}

/** Seeds `organisation` and the tier of a member of it. */
export function seedOrganisation(state: ApiState, organisation: Organisation | null): void {
  storeOrganisation(state, organisation);
  seedTier(state, organisation?.isEntitlementInForce ? "enterprise" : "free");
}
