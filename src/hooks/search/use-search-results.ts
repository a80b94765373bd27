import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useMe } from "@/hooks/session/use-me";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, flattenPages } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import { toSearchParams, type SearchCriteria } from "@/lib/search/filters";

export type SearchSummary = Omit<Schemas["SearchPage"], "items" | "nextCursor">;

interface SearchResults {
  /** The loading, error and paging state. */
  request: UseInfiniteQueryResult;
  items: Schemas["SearchResult"][] | undefined;
  summary: SearchSummary | undefined;
}

/**
 * The only source of search results, for the list and for the filter sheet's count. The previous
 * results stay until those of `criteria` arrive.
 */
export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const api = useApi();
  const queryClient = useQueryClient();
  const me = useMe();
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
  return { request, items: flattenPages(request.data), summary: request.data?.pages[0] };
}
