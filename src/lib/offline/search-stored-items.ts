import { subHours } from "date-fns";

import { SEVERITIES } from "@/constants/severities";
import type { OfflineItem, Schemas } from "@/lib/api/types";
import { listWords } from "@/lib/items/highlight";
import { compareNewestFirst } from "@/lib/offline/offline-feed";
import type { SearchCriteria, SearchFilters } from "@/lib/search/filters";

type SearchTerm = Schemas["SearchTerm"];
type SearchPage = Schemas["SearchPage"];

/** Text in straight or curly quotes, or else a run without separators. */
const TERM_PATTERN = /["“][^"”]*["”]|[^\s"“”,;]+/g;

const COMPARATORS: Record<
  Schemas["SearchSort"],
  (first: OfflineItem, second: OfflineItem) => number
> = {
  date: compareNewestFirst,
  severity: (first, second) =>
    SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity),
  epss: (first, second) => (second.epss ?? -1) - (first.epss ?? -1),
};

/** As on the server, one word in quotes is a whole word. */
function parseTerms(termTexts: string[]): SearchTerm[] {
  return termTexts
    .map((text) => ({ words: listWords(text), isPrefix: !/^["“]\S+$/.test(text) }))
    .filter((term) => term.words.length > 0);
}

function listTexts(item: OfflineItem): string[] {
  return [item.title, item.summary, ...item.cveIds, ...item.productNames];
}

function containsTerm(texts: string[], { words, isPrefix }: SearchTerm): boolean {
  const phrase = ` ${words.join(" ")}${isPrefix ? "" : " "}`;
  return texts.some((text) => ` ${listWords(text).join(" ")} `.includes(phrase));
}

function allowsAny<Value>(allowedValues: Value[], values: Value[]): boolean {
  return allowedValues.length === 0 || values.some((value) => allowedValues.includes(value));
}

function listFrameworkMatches(
  item: OfflineItem,
  filters: SearchFilters,
): Schemas["FrameworkMatch"][] {
  return item.frameworkMatches.filter(
    (match) =>
      filters.framework.includes(match.id) && allowsAny(filters.matchType, [match.matchType]),
  );
}

function passesFilters(item: OfflineItem, filters: SearchFilters): boolean {
  return (
    allowsAny(filters.severity, [item.severity]) &&
    allowsAny(filters.sourceType, item.sourceTypes) &&
    allowsAny(filters.tag, item.tags) &&
    (!filters.minEpss || (item.epss ?? 0) >= filters.minEpss) &&
    (filters.framework.length === 0 || listFrameworkMatches(item, filters).length > 0) &&
    !parseTerms(filters.excludeKeyword).some((term) => containsTerm(listTexts(item), term))
  );
}

function getRange(
  { days, from, to }: SearchFilters,
  windowDays: number,
  now: Date,
): SearchPage["range"] {
  const windowStart = subHours(now, 24 * Math.min(days ?? windowDays, windowDays));
  const start = from && new Date(from) > windowStart ? new Date(from) : windowStart;
  return { from: start.toISOString(), to: new Date(to ?? now).toISOString() };
}

/** Answers a search from the items on the phone, in the shape of the server's only page. */
export function searchStoredItems(
  storedItems: OfflineItem[],
  { query, filters }: SearchCriteria,
  windowDays: number,
  now: Date,
): SearchPage {
  const terms = parseTerms(query.match(TERM_PATTERN) ?? []);
  const isOnlyPunctuation = query !== "" && terms.length === 0;
  const range = getRange(filters, windowDays, now);
  const items = (isOnlyPunctuation ? [] : storedItems)
    .filter(
      (item) => item.publishedAt >= range.from && (!filters.to || item.publishedAt <= range.to),
    )
    .filter(
      (item) =>
        passesFilters(item, filters) && terms.every((term) => containsTerm(listTexts(item), term)),
    )
    .sort(
      (first, second) =>
        COMPARATORS[filters.sort ?? "date"](first, second) || compareNewestFirst(first, second),
    )
    .map((item) => ({
      ...item,
      frameworkMatches: listFrameworkMatches(item, filters),
      matchedProducts: item.productNames.filter((name) =>
        terms.some((term) => containsTerm([name], term)),
      ),
    }));

  return {
    items,
    nextCursor: null,
    range,
    terms,
    isClamped: false,
    totalCount: items.length,
    isTotalCountCapped: false,
  };
}
