import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useSearch } from "@/hooks/search/use-search";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { hasFilters, resetFilters } from "@/lib/search/filters";

/** Offers the next wider search: without the filters, then over a longer window. */
export function NoResults(): ReactElement {
  const { criteria, setFilters, replaceSearch } = useSearch();
  const windowDays = useSearchWindowDays();
  const { isLocked: isHistoryLocked } = useFeatureGate("search_history");
  const isFiltered = hasFilters(criteria.filters);

  function getAction(): { label: string; onPress: () => void } {
    if (isFiltered) {
      return { label: "Clear filters", onPress: () => setFilters(resetFilters(criteria.filters)) };
    }
    if (isHistoryLocked) {
      return { label: "Search 90 days with Pro", onPress: () => openPaywall("search_history") };
    }
    return { label: "Clear search", onPress: () => replaceSearch({}) };
  }

  return (
    <EmptyState
      icon="search"
      title={isFiltered ? "Widen dates or severities" : "No results"}
      message={
        isFiltered
          ? "Nothing matches all of these filters."
          : `Nothing in the last ${windowDays} days matches every word. Check the spelling or use fewer words.`
      }
      action={getAction()}
    />
  );
}
