import { memoize, partition } from "es-toolkit";

import { isExploitationAtLeast } from "../../lib/exploitation.ts";
import type { MatchFields } from "../items/item-change.ts";
import {
  createKeywordIndex,
  type KeywordField,
  type KeywordFields,
  type KeywordHits,
} from "./keyword-index.ts";
import { type Keyword, parseKeyword } from "./keyword.ts";
import {
  findProductMatch,
  hasProductCondition,
  listRuleProductIds,
  type ProductCondition,
  type ProductMatch,
} from "./product-condition.ts";
import type { RuleRow } from "./tables.ts";

export type RuleConditions = Pick<
  RuleRow,
  | "keywords"
  | "excludeKeywords"
  | "productsOnly"
  | "productIds"
  | "includesFollowedProducts"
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
  productIds: [],
  includesFollowedProducts: false,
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

/** Each field is null for a rule without that condition. */
export interface RuleMatch {
  keyword: KeywordMatch | null;
  product: ProductMatch | null;
}

/** Returns the rules that match `item`. Follows after `latestFollowTime` are ignored. */
export type RuleMatcher<Rule> = (
  item: MatchFields,
  latestFollowTime?: number,
) => Map<Rule, RuleMatch>;

interface ParsedRule<Rule> {
  rule: Rule;
  keywords: Keyword[];
  exclusions: Keyword[];
}

/** Rules by product or keyword, so that an item is tested only against likely ones. */
export interface RuleIndex<Rule> {
  keywords: Keyword[];
  rulesByProductId: Map<string, ParsedRule<Rule>[]>;
  rulesByKey: Map<string, ParsedRule<Rule>[]>;
  unindexedRules: ParsedRule<Rule>[];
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

function satisfiesKeywords(parsedRule: ParsedRule<RuleConditions>, hits: KeywordHits): boolean {
  const { keywords, exclusions } = parsedRule;
  if (exclusions.some(({ key }) => hits.has(key))) return false;
  return keywords.length === 0 || findKeywordMatch(parsedRule, hits) !== null;
}

/** Returns a predicate for only the keywords and exclusions of `rule`. */
export function createKeywordPredicate(rule: RuleConditions): (item: KeywordFields) => boolean {
  const keywords = rule.keywords.map(parseKeyword);
  const exclusions = rule.excludeKeywords.map(parseKeyword);
  if (keywords.length === 0 && exclusions.length === 0) return () => true;
  const findKeywordHits = createKeywordIndex([...keywords, ...exclusions]);
  return (item) => satisfiesKeywords({ rule, keywords, exclusions }, findKeywordHits(item));
}

function groupByKeys<Value>(
  values: Value[],
  listKeys: (value: Value) => string[],
): Map<string, Value[]> {
  const valuesByKey = new Map<string, Value[]>();
  for (const value of values) {
    for (const key of listKeys(value)) {
      const group = valuesByKey.get(key) ?? [];
      group.push(value);
      valuesByKey.set(key, group);
    }
  }
  return valuesByKey;
}

function matchRule(
  parsedRule: ParsedRule<RuleConditions>,
  item: MatchFields,
  hits: KeywordHits,
  latestFollowTime: number,
): RuleMatch | null {
  const { rule } = parsedRule;
  if (!FIELD_PREDICATES.every((isSatisfied) => isSatisfied(rule, item))) return null;
  if (!satisfiesKeywords(parsedRule, hits)) return null;
  const keyword = findKeywordMatch(parsedRule, hits);
  if (!hasProductCondition(rule)) return { keyword, product: null };
  const product = findProductMatch(rule, item.products, latestFollowTime);
  return product && { keyword, product };
}

export function indexRules<Rule extends RuleConditions & ProductCondition>(
  rules: Rule[],
): RuleIndex<Rule> {
  const keywordCache = new Map<string, Keyword>();
  const parseKeywordOnce = memoize(parseKeyword, { cache: keywordCache });
  const parsedRules = rules.map((rule) => ({
    rule,
    keywords: rule.keywords.map((keyword) => parseKeywordOnce(keyword)),
    exclusions: rule.excludeKeywords.map((keyword) => parseKeywordOnce(keyword)),
  }));
  const [productRules, otherRules] = partition(parsedRules, ({ rule }) =>
    hasProductCondition(rule),
  );
  return {
    keywords: [...keywordCache.values()],
    rulesByProductId: groupByKeys(productRules, ({ rule }) => listRuleProductIds(rule)),
    rulesByKey: groupByKeys(otherRules, ({ keywords }) => keywords.map(({ key }) => key)),
    unindexedRules: otherRules.filter(({ keywords }) => keywords.length === 0),
  };
}

/** Matches the rules of all `indexes`, with one pass over an item's text. */
export function combineRuleIndexes<Rule extends RuleConditions & ProductCondition>(
  indexes: RuleIndex<Rule>[],
): RuleMatcher<Rule> {
  const keywordsByKey = new Map<string, Keyword>();
  for (const { keywords } of indexes) {
    for (const keyword of keywords) keywordsByKey.set(keyword.key, keyword);
  }
  const findKeywordHits = createKeywordIndex([...keywordsByKey.values()]);

  return (item, latestFollowTime = Infinity) => {
    const hits = findKeywordHits(item);
    const keys = [...hits.keys()];
    const candidateGroups = indexes.flatMap(({ unindexedRules, rulesByKey, rulesByProductId }) => [
      unindexedRules,
      ...keys.map((key) => rulesByKey.get(key) ?? []),
      ...item.products.map(({ id }) => rulesByProductId.get(id) ?? []),
    ]);
    const matches = new Map<Rule, RuleMatch>();
    for (const candidates of candidateGroups) {
      for (const parsedRule of candidates) {
        if (matches.has(parsedRule.rule)) continue;
        const match = matchRule(parsedRule, item, hits, latestFollowTime);
        if (match !== null) matches.set(parsedRule.rule, match);
      }
    }
    return matches;
  };
}

export function createRuleMatcher<Rule extends RuleConditions & ProductCondition>(
  rules: Rule[],
): RuleMatcher<Rule> {
  return combineRuleIndexes([indexRules(rules)]);
}
