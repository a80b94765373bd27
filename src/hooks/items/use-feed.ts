import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeedView, ItemSummary, Severity } from "@/lib/api/types";

export function useFeed(
  feedView: FeedView,
  severities: Severity[],
): UseInfiniteQueryResult<InfiniteData<Page<ItemSummary>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.items.feed(feedView, severities),
    queryFn: ({ pageParam, signal }) => {
      const query = { feedView, severity: severities, cursor: pageParam };
      return unwrapData(api.GET("/items", { params: { query }, signal }));
    },
  });
}
