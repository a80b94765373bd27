import type { Schemas } from "@/lib/api/types";
import { formatBadgeCount } from "@/lib/format/counts";
import { listActiveFilters, type FilterNames } from "@/lib/search/active-filters";
import type { SearchCriteria } from "@/lib/search/filters";

/** Returns "“openssl” · Critical · Last 7 days". */
export function describeSearch({ query, filters }: SearchCriteria, names: FilterNames): string {
  const filterLabels = listActiveFilters(filters, names).map(({ label }) => label);
  return [query && `“${query}”`, ...filterLabels].filter(Boolean).join(" · ") || "Everything";
}

/** Returns "3 new" or "99+ new", or null when there is no new match. */
export function formatNewMatchCount({ newMatchCount }: Schemas["SavedSearch"]): string | null {
  return newMatchCount > 0 ? `${formatBadgeCount(newMatchCount)} new` : null;
}
