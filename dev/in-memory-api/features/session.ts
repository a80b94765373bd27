import { omit } from "es-toolkit";

import type { FeatureId, Me, Tier } from "@/lib/api/types";
import type { Tokens } from "@/services/token-store";

import type { Handlers } from "../handler";

export const SAMPLE_TOKENS: Tokens = { accessToken: "access-token", refreshToken: "refresh-token" };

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
  free: {
    maxRules: 2,
    maxFollowedProducts: 10,
    maxSavedSearches: 0,
    searchWindowDays: 30,
    featureIds: [],
  },
  pro: PRO_LIMITS,
  enterprise: {
    ...PRO_LIMITS,
    maxFollowedProducts: 1000,
    featureIds: [...PRO_FEATURE_IDS, "organisation", "team_routing", "compliance_dashboard"],
  },
};

export function createMe(tier: Tier): Me {
  return {
    id: "user-1",
    email: "analyst@example.com",
    isEmailConfirmed: true,
    createdAt: "2026-01-05T09:00:00.000Z",
    timezone: "UTC",
    pushEnabled: true,
    hasSeenProductPicker: true,
    totpEnabled: false,
    backupCodesLeft: 0,
    orgId: null,
    orgRole: null,
    tier,
    limits: { ...SAMPLE_LIMITS[tier] },
    trialEndsAt: null,
    entitlement: null,
    contactEmail: "support@example.com",
  };
}

export interface SessionState {
  me: Me;
}

export function createSessionState(): SessionState {
  return { me: createMe("free") };
}

export const sessionHandlers: Handlers<SessionState> = {
  "POST /auth/signup": () => SAMPLE_TOKENS,
  "POST /auth/signin": () => SAMPLE_TOKENS,
  "POST /auth/refresh": () => SAMPLE_TOKENS,
  "POST /auth/signout": () => {},
  "GET /health": () => ({ status: "ok" }),
  "GET /me": ({ state }) => state.me,
  "PATCH /me": ({ state, body }) => Object.assign(state.me, omit(body, ["expected"])),
};
