import { subHours } from "date-fns";
import { orderBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";

import { isExploitationAtLeast } from "@/constants/exploitation";
import { SEVERITIES } from "@/constants/severities";
import type { OfflineItem, Schemas } from "@/lib/api/types";
import { compareNewestFirst } from "@/lib/items/list-order";
import { getEffectiveSort, type SearchCriteria, type SearchFilters } from "@/lib/search/filters";
import { getRelevanceScore, getWeightedTimeMs } from "@/lib/search/relevance";
import {
  createTermPredicate,
  parseExcludedTerms,
  parseSearchTerms,
  type SearchTerm,
} from "@/lib/search/search-terms";

type SearchPage = Schemas["SearchPage"];

const MAX_MATCHED_PRODUCT_COUNT = 3;

/** The descending keys of each order. */
const SORT_KEYS: Record<
  Schemas["SearchSort"],
  ((item: OfflineItem, terms: SearchTerm[]) => number)[]
> = {
  relevance: [getRelevanceScore, getWeightedTimeMs],
  date: [],
  severity: [({ severity }) => -SEVERITIES.indexOf(severity)],
  epss: [({ epss }) => epss ?? -1],
};

/** Ties are sorted newest first. */
function sortItems(
  items: OfflineItem[],
  sort: Schemas["SearchSort"],
  terms: SearchTerm[],
): OfflineItem[] {
  const keyGetters = SORT_KEYS[sort].map((getKey) =>
    memoize((item: OfflineItem) => getKey(item, terms)),
  );
  return orderBy([...items].sort(compareNewestFirst), keyGetters, ["desc"]);
}

function matchesFilterValues<Value>(allowedValues: Value[], values: Value[]): boolean {
  return allowedValues.length === 0 || values.some((value) => allowedValues.includes(value));
}

function hasFrameworkFilter({ framework, matchType }: SearchFilters): boolean {
  return framework.length > 0 || matchType.length > 0;
}

function listFrameworkMatches(
  item: OfflineItem,
  filters: SearchFilters,
): Schemas["FrameworkMatch"][] {
  if (!hasFrameworkFilter(filters)) return [];
  return item.frameworkMatches.filter(
    (match) =>
      matchesFilterValues(filters.framework, [match.id]) &&
      matchesFilterValues(filters.matchType, [match.matchType]),
  );
}

function passesFilters(item: OfflineItem, filters: SearchFilters): boolean {
  return (
    matchesFilterValues(filters.severity, [item.severity]) &&
    matchesFilterValues(filters.sourceType, item.sourceTypes) &&
    matchesFilterValues(filters.productId, item.productIds) &&
    matchesFilterValues(filters.tag, item.tags) &&
    (!filters.minExploitation ||
      isExploitationAtLeast(item.exploitation, filters.minExploitation)) &&
    (!filters.minEpss || (item.epss ?? 0) >= filters.minEpss) &&
    (!hasFrameworkFilter(filters) || listFrameworkMatches(item, filters).length > 0)
  );
}

function getRange(
  { days, from, to }: SearchFilters,
  windowDays: number,
  now: Date,
): SearchPage["range"] {
  const windowStart = subHours(now, 24 * Math.min(days ?? windowDays, windowDays));
  const start = from && new Date(from) > windowStart ? new Date(from) : windowStart;
  // A date without a time ends with its UTC day.
  const end = to === undefined ? now : new Date(to.includes("T") ? to : `${to}T23:59:59.999Z`);
  return { from: start.toISOString(), to: end.toISOString() };
}

/** Searches the stored items, and returns the results as a single page in the server's format. */
export function searchStoredItems(
  storedItems: OfflineItem[],
  { query, filters }: SearchCriteria,
  windowDays: number,
  now: Date,
): SearchPage {
  const terms = parseSearchTerms(query);
  const excludedTerms = parseExcludedTerms(filters.excludeKeyword);
  const isOnlyPunctuation = query !== "" && terms.length === 0;
  const range = getRange(filters, windowDays, now);
  const matches = (isOnlyPunctuation ? [] : storedItems)
    .filter(
      (item) => item.publishedAt >= range.from && (!filters.to || item.publishedAt <= range.to),
    )
    .filter((item) => passesFilters(item, filters))
    .filter(({ title, summary, cveIds, productNames }) => {
      const containsTerm = createTermPredicate([title, summary, ...cveIds, ...productNames]);
      return terms.every(containsTerm) && !excludedTerms.some(containsTerm);
    });
  const items = sortItems(matches, getEffectiveSort({ query, filters }), terms).map((item) => ({
    ...item,
    frameworkMatches: listFrameworkMatches(item, filters),
    matchedProducts: item.productNames
      .filter((name) => terms.some(createTermPredicate([name])))
      .slice(0, MAX_MATCHED_PRODUCT_COUNT),
  }));

  return {
    items,
    nextCursor: null,
    range,
    terms,
    isClamped: false,
    namedCves: [],
    totalCount: items.length,
    isTotalCountCapped: false,
  };
}
