import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useStoredCves } from "@/hooks/cves/use-stored-cves";
import { useOfflineItems, useSyncedItems } from "@/hooks/items/use-offline-items";
import { useSearchQueryOptions } from "@/hooks/search/use-search-query-options";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { useMe } from "@/hooks/session/use-me";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { useStoredFallback } from "@/hooks/use-stored-fallback";
import type { ListQuery } from "@/lib/api/list-query";
import { flattenPages } from "@/lib/api/pagination";
import type { Schemas } from "@/lib/api/types";
import { listNamedStoredCves } from "@/lib/offline/named-stored-cves";
import { splitStoredItems } from "@/lib/offline/offline-feed";
import { searchStoredItems } from "@/lib/offline/search-stored-items";
import { getEffectiveSort, type SearchCriteria } from "@/lib/search/filters";

/** Running a search again must return current results. */
const RESULTS_STALE_TIME_MS = 2000;

export type SearchSummary = Omit<Schemas["SearchPage"], "items" | "nextCursor">;

interface SearchResults {
  /** The loading, error and paging state. */
  request: ListQuery & { isPlaceholderData: boolean };
  items: Schemas["SearchResult"][] | undefined;
  summary: SearchSummary | undefined;
}

/**
 * The only source of search results, for the list and for the filter sheet's count. The previous
 * results stay until those of `criteria` arrive. While the server does not respond, they come from
 * the stored items.
 */
export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const me = useMe();
  const storedItems = useOfflineItems();
  const syncedItems = useSyncedItems();
  const storedCves = useStoredCves();
  const windowDays = useSearchWindowDays();
  const now = useNow();
  const request = useInfiniteQuery({
    ...useSearchQueryOptions(criteria),
    enabled: !me.isPending,
    placeholderData: keepPreviousData,
    staleTime: RESULTS_STALE_TIME_MS,
  });
  const { needsStoredData, hasNeededStoredData, getListQuery } = useStoredFallback(request);
  const isOnline = useIsOnline();
  const { isPlaceholderData, isFetching } = request;
  const items = flattenPages(request.data);

  if (needsStoredData && storedItems.length > 0 && (!items || isPlaceholderData)) {
    const page = searchStoredItems(storedItems, criteria, windowDays, now);
    // While the server can still respond, "no results" among the stored items would mislead.
    if (page.items.length > 0 || !isOnline) {
      const listQuery = { isPending: false, error: null, refetch: request.refetch };
      return {
        request: {
          ...(page.items.length > 0 ? getListQuery(page.items.length) : listQuery),
          isPlaceholderData: isOnline && isFetching,
        },
        items: page.items,
        summary: { ...page, namedCves: listNamedStoredCves(storedCves, page.terms) },
      };
    }
  }

  const summary = request.data?.pages[0];
  const isByDate = getEffectiveSort(criteria) === "date";
  if (!items || !hasNeededStoredData || !request.hasNextPage || !isByDate) {
    return { request, items, summary };
  }
  // The scroll position may be within the stored results, which stay until the pages have reached
  // them.
  const storedPage = searchStoredItems(syncedItems, criteria, windowDays, now);
  const { olderItems } = splitStoredItems(storedPage.items, items);
  return {
    request: { ...getListQuery(olderItems.length), isPlaceholderData },
    items: [...items, ...olderItems],
    summary,
  };
}
