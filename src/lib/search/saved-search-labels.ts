import type { Schemas } from "@/lib/api/types";
import { formatBadgeCount } from "@/lib/format/counts";
import { listActiveFilters, type FilterNames } from "@/lib/search/active-filters";
import type { SearchCriteria } from "@/lib/search/filters";

const MAX_NAME_LENGTH = 60;
const SUGGESTED_NAME_FILTER_COUNT = 2;

/**
 * Returns the query, or else the first filters, truncated at a word boundary to the maximum name
 * length.
 */
export function suggestSearchName({ query, filters }: SearchCriteria, names: FilterNames): string {
  const filterLabels = listActiveFilters(filters, names).map(({ label }) => label);
  const name = query || filterLabels.slice(0, SUGGESTED_NAME_FILTER_COUNT).join(", ");
  if (name.length <= MAX_NAME_LENGTH) return name;
  const spaceIndex = name.lastIndexOf(" ", MAX_NAME_LENGTH);
  // Truncating inside a word can leave the first half of a surrogate pair.
  return name
    .slice(0, spaceIndex > 0 ? spaceIndex : MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, "");
}

/** Returns "“openssl” · Critical · Last 7 days". */
export function describeSearch({ query, filters }: SearchCriteria, names: FilterNames): string {
  const filterLabels = listActiveFilters(filters, names).map(({ label }) => label);
  return [query && `“${query}”`, ...filterLabels].filter(Boolean).join(" · ") || "Everything";
}

/** Returns "3 new" or "99+ new", or null when there is no new match. */
export function formatNewMatchCount({ newMatchCount }: Schemas["SavedSearch"]): string | null {
  return newMatchCount > 0 ? `${formatBadgeCount(newMatchCount)} new` : null;
}
