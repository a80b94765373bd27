import { formatISO, subDays } from "date-fns";

import type { AlertRule, Schemas } from "@/lib/api/types";

import { findById, type Handlers } from "../handler";

const PREVIEW_DAY_COUNT = 30;

export function buildRule(overrides: Partial<AlertRule> = {}): AlertRule {
  return {
    id: "rule-1",
    ownerId: "user-1",
    name: "OpenSSL",
    keywords: ["openssl"],
    excludeKeywords: [],
    productsOnly: false,
    productIds: [],
    products: [],
    includesFollowedProducts: false,
    sourceIds: [],
    severities: ["critical"],
    minEpss: null,
    minExploitation: null,
    kevOnly: false,
    frameworks: [],
    channels: ["push"],
    orgTeamId: null,
    enabled: true,
    isPausedByPlan: false,
    createdAt: "2026-01-05T09:00:00.000Z",
    lastMatchedAt: null,
    isLimited: false,
    isRouted: false,
    ...overrides,
  };
}

/** Returns a preview whose daily counts are zeros, followed by `recentCounts`. */
export function buildRulePreview(recentCounts: number[] = []): Schemas["RulePreview"] {
  const counts = [...Array(PREVIEW_DAY_COUNT - recentCounts.length).fill(0), ...recentCounts];
  return {
    count: recentCounts.reduce((total, count) => total + count, 0),
    dailyCounts: counts.map((count, index) => ({
      date: formatISO(subDays(new Date(), counts.length - 1 - index), { representation: "date" }),
      count,
    })),
    latestItems: [],
    isNoisy: false,
  };
}

export interface RulesState {
  rules: AlertRule[];
  rulePreview: Schemas["RulePreview"];
  keywordSuggestions: Schemas["KeywordSuggestion"][];
  keywordProducts: Schemas["ProductSuggestion"][];
}

export function createRulesState(): RulesState {
  return {
    rules: [],
    rulePreview: buildRulePreview(),
    keywordSuggestions: [],
    keywordProducts: [],
  };
}

export const ruleHandlers: Handlers<RulesState> = {
  "GET /rules": ({ state }) => ({ items: state.rules, nextCursor: null }),
  "POST /rules": ({ state, body }) => {
    const rule = buildRule({ id: `created-rule-${state.rules.length + 1}`, keywords: [], ...body });
    state.rules.push(rule);
    return rule;
  },
  "POST /rules/preview": ({ state }) => state.rulePreview,
  "GET /rules/suggestions": ({ state }) => ({
    items: state.keywordSuggestions,
    nextCursor: null,
    products: state.keywordProducts,
  }),
  "GET /rules/{id}": ({ state, params }) => findById(state.rules, params.id),
  "PATCH /rules/{id}": ({ state, params, body: { expected: _expected, ...changes } }) =>
    Object.assign(findById(state.rules, params.id), changes),
  "DELETE /rules/{id}": ({ state, params }) => {
    state.rules = state.rules.filter(({ id }) => id !== params.id);
  },
};
