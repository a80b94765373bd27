import { keepPreviousData, useInfiniteQuery, useQueryClient } from "@tanstack/react-query";

import { useOfflineItems } from "@/hooks/items/use-offline-items";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { useMe } from "@/hooks/session/use-me";
import { useApi } from "@/hooks/use-api";
import { useNeedsStoredData } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { unwrapData } from "@/lib/api/client";
import type { ListQuery } from "@/lib/api/list-query";
import { cursorPagination, flattenPages } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import { searchStoredItems } from "@/lib/offline/search-stored-items";
import { toSearchParams, type SearchCriteria } from "@/lib/search/filters";

export type SearchSummary = Omit<Schemas["SearchPage"], "items" | "nextCursor">;

interface SearchResults {
  /** The loading, error and paging state. */
  request: ListQuery & { isPlaceholderData: boolean };
  items: Schemas["SearchResult"][] | undefined;
  summary: SearchSummary | undefined;
}

/**
 * The only source of search results, for the list and for the filter sheet's count. The previous
 * results stay until those of `criteria` arrive. Offline, they come from the stored items.
 */
export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const api = useApi();
  const queryClient = useQueryClient();
  const me = useMe();
  const storedItems = useOfflineItems();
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
  });
  const needsStoredData = useNeedsStoredData(request);

  if (needsStoredData && storedItems?.length) {
    const page = searchStoredItems(storedItems, criteria, windowDays, now);
    const { refetch } = request;
    return {
      request: { isPending: false, isPlaceholderData: false, error: null, refetch },
      items: page.items,
      summary: page,
    };
  }
  return { request, items: flattenPages(request.data), summary: request.data?.pages[0] };
}
