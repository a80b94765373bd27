import { keepPreviousData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";

import { useOfflineItems, useSyncedItems } from "@/hooks/items/use-offline-items";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { useMe } from "@/hooks/session/use-me";
import { useApi } from "@/hooks/use-api";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { useStoredFallback } from "@/hooks/use-stored-fallback";
import { unwrapData } from "@/lib/api/client";
import type { ListQuery } from "@/lib/api/list-query";
import { cursorPagination, flattenPages } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import { splitStoredItems } from "@/lib/offline/offline-feed";
import { searchStoredItems } from "@/lib/offline/search-stored-items";
import { toSearchParams, type SearchCriteria } from "@/lib/search/filters";

/** Running a search again is a request for current results. */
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
 * results stay until those of `criteria` arrive. While the server does not answer, they come from the
 * stored items.
 */
export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const api = useApi();
  const queryClient = useQueryClient();
  const me = useMe();
  const storedItems = useOfflineItems();
  const syncedItems = useSyncedItems();
  const windowDays = useSearchWindowDays();
  const now = useNow();
  const params = toSearchParams(criteria);
  const request = useInfiniteQuery({
    ...cursorPagination,
    // The tier sets the date window, so its results differ for the same parameters.
    queryKey: queryKeys.search.results(params, me.data?.tier),
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...params, cursor: pageParam };
      const call = api.GET("/items/search", { params: { query }, signal });
      // A 403 means that the cached tier is out of date. Reloading it removes the locked filters.
      if ((await call).response.status === 403) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.me });
      }
      return unwrapData(call);
    },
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
    // While the server can still answer, "no results" among the stored items would mislead.
    if (page.items.length > 0 || !isOnline) {
      const listQuery = { isPending: false, error: null, refetch: request.refetch };
      return {
        request: {
          ...(page.items.length > 0 ? getListQuery(page.items.length) : listQuery),
          isPlaceholderData: isOnline && isFetching,
        },
        items: page.items,
        summary: page,
      };
    }
  }

  const summary = request.data?.pages[0];
  const isByDate = (criteria.filters.sort ?? "date") === "date";
  if (!items || !hasNeededStoredData || !request.hasNextPage || !isByDate) {
    return { request, items, summary };
  }
  // The reader may be among the stored results, which stay until the pages have reached them.
  const storedPage = searchStoredItems(syncedItems, criteria, windowDays, now);
  const { olderItems } = splitStoredItems(storedPage.items, items);
  return {
    request: { ...getListQuery(olderItems.length), isPlaceholderData },
    items: [...items, ...olderItems],
    summary,
  };
}
