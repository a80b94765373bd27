import { useQueryClient, type QueryKey } from "@tanstack/react-query";

import { useMe } from "@/hooks/session/use-me";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import { toSearchParams, type SearchCriteria } from "@/lib/search/filters";

type SearchQueryOptions = typeof cursorPagination & {
  queryKey: QueryKey;
  queryFn: (page: { pageParam?: string; signal: AbortSignal }) => Promise<Schemas["SearchPage"]>;
};

/** The query that loads the results of `criteria` from the server. */
export function useSearchQueryOptions(criteria: SearchCriteria): SearchQueryOptions {
  const api = useApi();
  const queryClient = useQueryClient();
  const tier = useMe().data?.tier;
  const params = toSearchParams(criteria);
  return {
    ...cursorPagination,
    // The tier sets the date window, so its results differ for the same parameters.
    queryKey: queryKeys.search.results(params, tier),
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...params, cursor: pageParam };
      const call = api.GET("/items/search", { params: { query }, signal });
      // A 403 means that the cached tier is stale. Reloading it removes the locked filters.
      if ((await call).response.status === 403) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.me });
      }
      return unwrapData(call);
    },
  };
}
