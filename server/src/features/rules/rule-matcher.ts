import { memoize } from "es-toolkit";

import { isExploitationAtLeast } from "../../lib/exploitation.ts";
import type { MatchFields } from "../items/item-change.ts";
import { createKeywordIndex, type KeywordField, type KeywordHits } from "./keyword-index.ts";
import { type Keyword, parseKeyword } from "./keyword.ts";
import type { RuleRow } from "./tables.ts";

export type RuleConditions = Pick<
  RuleRow,
  | "keywords"
  | "excludeKeywords"
  | "productsOnly"
  | "sourceIds"
  | "severities"
  | "minEpss"
  | "minExploitation"
  | "kevOnly"
  | "frameworks"
>;

export const EMPTY_CONDITIONS: RuleConditions = {
  keywords: [],
  excludeKeywords: [],
  productsOnly: false,
  sourceIds: [],
  severities: [],
  minEpss: null,
  minExploitation: null,
  kevOnly: false,
  frameworks: [],
};

export interface KeywordMatch {
  label: string;
  field: KeywordField;
}

/** The rules that match an item. The value is null for a rule without keywords. */
export type RuleMatches<Rule> = Map<Rule, KeywordMatch | null>;

export type RuleMatcher<Rule> = (item: MatchFields) => RuleMatches<Rule>;

interface ParsedRule<Rule> {
  rule: Rule;
  keywords: Keyword[];
  exclusions: Keyword[];
}

function allowsAny<Value>(allowedValues: Value[], values: Value[]): boolean {
  return allowedValues.length === 0 || values.some((value) => allowedValues.includes(value));
}

/** The conditions that do not read an item's text. An empty condition allows every item. */
export const FIELD_CONDITIONS = {
  severity: (rule, item) => rule.severities.length === 0 || rule.severities.includes(item.severity),
  kev: (rule, item) => !rule.kevOnly || item.kev,
  // A job that release 1.0.0 queued has `kev`, but no `exploitation`.
  exploitation: (rule, item) =>
    rule.minExploitation === null ||
    item.kev ||
    isExploitationAtLeast(item.exploitation, rule.minExploitation),
  epss: (rule, item) =>
    rule.minEpss === null || item.kev || (item.epss !== null && item.epss >= rule.minEpss),
  framework: (rule, item) => allowsAny(rule.frameworks, item.frameworks),
  source: (rule, item) => allowsAny(rule.sourceIds, item.sourceIds),
} satisfies Record<string, (rule: RuleConditions, item: MatchFields) => boolean>;

const FIELD_PREDICATES = Object.values(FIELD_CONDITIONS);

function findKeywordMatch(
  { rule, keywords }: ParsedRule<RuleConditions>,
  hits: KeywordHits,
): KeywordMatch | null {
  for (const { key, label } of keywords) {
    const field = hits
      .get(key)
      ?.find((hitField) => !rule.productsOnly || hitField === "products" || hitField === "cveIds");
    if (field !== undefined) return { label, field };
  }
  return null;
}

function groupByKeywordKey<Rule>(parsedRules: ParsedRule<Rule>[]): Map<string, ParsedRule<Rule>[]> {
  const rulesByKey = new Map<string, ParsedRule<Rule>[]>();
  for (const parsedRule of parsedRules) {
    for (const { key } of parsedRule.keywords) {
      const group = rulesByKey.get(key) ?? [];
      group.push(parsedRule);
      rulesByKey.set(key, group);
    }
  }
  return rulesByKey;
}

/** Indexes `rules` by keyword, so that an item is tested only against rules that can match it. */
export function createRuleMatcher<Rule extends RuleConditions>(rules: Rule[]): RuleMatcher<Rule> {
  const keywordCache = new Map<string, Keyword>();
  const parseKeywordOnce = memoize(parseKeyword, { cache: keywordCache });
  const parsedRules = rules.map((rule) => ({
    rule,
    keywords: rule.keywords.map((keyword) => parseKeywordOnce(keyword)),
    exclusions: rule.excludeKeywords.map((keyword) => parseKeywordOnce(keyword)),
  }));
  const findKeywordHits = createKeywordIndex([...keywordCache.values()]);
  const rulesByKey = groupByKeywordKey(parsedRules);
  const rulesWithoutKeywords = parsedRules.filter(({ keywords }) => keywords.length === 0);

  return (item) => {
    const hits = findKeywordHits(item);
    const candidateGroups = [...hits.keys()].map((key) => rulesByKey.get(key) ?? []);
    const matches: RuleMatches<Rule> = new Map();

    for (const candidates of [rulesWithoutKeywords, ...candidateGroups]) {
      for (const parsedRule of candidates) {
        const { rule, keywords, exclusions } = parsedRule;
        if (!FIELD_PREDICATES.every((isSatisfied) => isSatisfied(rule, item))) continue;
        if (exclusions.some(({ key }) => hits.has(key))) continue;
        const keywordMatch = findKeywordMatch(parsedRule, hits);
        if (keywords.length === 0 || keywordMatch !== null) matches.set(rule, keywordMatch);
      }
    }
    return matches;
  };
}
