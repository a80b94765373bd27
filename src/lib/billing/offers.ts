import type { FeatureId } from "@/lib/api/types";

export type PaidTier = "pro" | "enterprise";

export interface Offer {
  /** The lowest tier that unlocks the feature. */
  tier: PaidTier;
  headline: string;
  message: string;
}

const GENERAL_OFFER: Offer = {
  tier: "pro",
  headline: "Know what affects you",
  message: "Sharper alerts and deeper search with Sevline Pro.",
};

const FEATURE_OFFERS: Record<FeatureId, Offer> = {
  more_rules: {
    tier: "pro",
    headline: "Make room for more rules",
    message: "Free has 2 alert rules. Sevline Pro has 10.",
  },
  more_products: {
    tier: "pro",
    headline: "Follow everything you run",
    message: "Free follows 10 products. Sevline Pro follows 200.",
  },
  rule_severities: {
    tier: "pro",
    headline: "Alert on every severity",
    message: "High, Medium and Low come with Sevline Pro.",
  },
  multiple_severities: {
    tier: "pro",
    headline: "Combine severities",
    message: "See Critical and High together with Sevline Pro.",
  },
  exclusions: {
    tier: "pro",
    headline: "Exclude the noise",
    message: "Leave out what you never need with Sevline Pro.",
  },
  min_epss: {
    tier: "pro",
    headline: "Filter by EPSS",
    message: "See only likely exploits with Sevline Pro.",
  },
  min_exploitation: {
    tier: "pro",
    headline: "Filter by exploitation",
    message: "See only flaws with a public exploit with Sevline Pro.",
  },
  kev_only: {
    tier: "pro",
    headline: "Known exploited only",
    message: "Narrow down to CISA's exploited list with Sevline Pro.",
  },
  product_keywords: {
    tier: "pro",
    headline: "Match affected products",
    message: "Skip passing mentions of your products with Sevline Pro.",
  },
  frameworks: {
    tier: "pro",
    headline: "Filter by framework",
    message: "Follow PCI DSS, NIS2 and 13 more with Sevline Pro.",
  },
  search_history: {
    tier: "pro",
    headline: "Search 90 days back",
    message: "Free covers 30 days. Sevline Pro triples that.",
  },
  saved_searches: {
    tier: "pro",
    headline: "Save your searches",
    message: "Keep up to 10 and see what's new with Sevline Pro.",
  },
  csv_export: {
    tier: "pro",
    headline: "Export to CSV",
    message: "Sevline Pro exports search results and your to-do list.",
  },
  digests: {
    tier: "pro",
    headline: "Get an email digest",
    message: "Your alerts in one email with Sevline Pro.",
  },
  priority_support: {
    tier: "pro",
    headline: "Get priority support",
    message: "Your questions go first with Sevline Pro.",
  },
  organisation: {
    tier: "enterprise",
    headline: "Bring your whole team",
    message: "Shared organisations come with Sevline Enterprise.",
  },
  team_routing: {
    tier: "enterprise",
    headline: "Route alerts to teams",
    message: "Reach Slack and Microsoft Teams with Sevline Enterprise.",
  },
  compliance_dashboard: {
    tier: "enterprise",
    headline: "Get the compliance dashboard",
    message: "Track open and acknowledged items with Sevline Enterprise.",
  },
};

function isFeatureId(value: string): value is FeatureId {
  return Object.hasOwn(FEATURE_OFFERS, value);
}

/** `featureId` is a route parameter, so an unknown value selects the general offer. */
export function getOffer(featureId: string | undefined): Offer {
  return featureId && isFeatureId(featureId) ? FEATURE_OFFERS[featureId] : GENERAL_OFFER;
}
