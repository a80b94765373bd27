import { hashKey } from "@tanstack/react-query";

import type { FeatureId, Schemas } from "@/lib/api/types";
import { removeDuplicateTexts } from "@/lib/text";

/** The server's filter parameters, which a saved search stores unchanged. */
export type SearchFilters = Schemas["SearchFilters"];

export interface SearchCriteria {
  query: string;
  filters: SearchFilters;
}

export const EMPTY_FILTERS: SearchFilters = {
  severity: [],
  sourceType: [],
  productId: [],
  tag: [],
  framework: [],
  matchType: [],
  excludeKeyword: [],
  sort: "relevance",
};

/** Removes every filter and keeps the sort order. */
export function resetFilters({ sort }: SearchFilters): SearchFilters {
  return { ...EMPTY_FILTERS, sort };
}

export function hasFilters(filters: SearchFilters): boolean {
  return hashKey([filters]) !== hashKey([resetFilters(filters)]);
}

export function hasCriteria({ query, filters }: SearchCriteria): boolean {
  return query !== "" || hasFilters(filters);
}

/** Relevance needs a query; without one, the results are newest first. */
export function getEffectiveSort({ query, filters }: SearchCriteria): Schemas["SearchSort"] {
  const { sort = "date" } = filters;
  return sort === "relevance" && query === "" ? "date" : sort;
}

export function toSearchParams(criteria: SearchCriteria): SearchFilters & { q: string } {
  return { ...criteria.filters, sort: getEffectiveSort(criteria), q: criteria.query };
}

export function isSameSearch(first: SearchCriteria, second: SearchCriteria): boolean {
  return hashKey([toSearchParams(first)]) === hashKey([toSearchParams(second)]);
}

/** Removes the filters that need a feature outside `featureIds`, which the server would reject. */
export function removeLockedFilters(
  filters: SearchFilters,
  featureIds: readonly FeatureId[],
): SearchFilters {
  const isLocked = (featureId: FeatureId): boolean => !featureIds.includes(featureId);
  return {
    ...filters,
    ...(isLocked("multiple_severities") && { severity: filters.severity.slice(0, 1) }),
    ...(isLocked("frameworks") && { framework: [], matchType: [] }),
    ...(isLocked("exclusions") && { excludeKeyword: [] }),
    ...(isLocked("min_epss") && { minEpss: undefined }),
    ...(isLocked("min_exploitation") && { minExploitation: undefined }),
  };
}

/** Returns `filters` with `framework`. The match type is removed with the last framework. */
export function setFrameworks(filters: SearchFilters, framework: string[]): SearchFilters {
  return { ...filters, framework, matchType: framework.length > 0 ? filters.matchType : [] };
}

/** Adds the comma-separated keywords of `text`, skipping blanks and repeats in any case. */
export function addExclusions(filters: SearchFilters, text: string): SearchFilters {
  const addedKeywords = text.split(",").map((part) => part.trim());
  const keywords = [...filters.excludeKeyword, ...addedKeywords].filter(Boolean);
  return { ...filters, excludeKeyword: removeDuplicateTexts(keywords) };
}
