import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { ItemSummary } from "@/lib/api/types";

/** The other items in the story of `itemId`. */
export function useCoverage(
  itemId: string,
): UseInfiniteQueryResult<InfiniteData<Page<ItemSummary>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.items.coverage(itemId),
    queryFn: ({ pageParam, signal }) => {
      const params = { path: { id: itemId }, query: { cursor: pageParam } };
      return unwrapData(api.GET("/items/{id}/coverage", { params, signal }));
    },
  });
}
