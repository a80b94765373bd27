import { useInfiniteQuery } from "@tanstack/react-query";

import { useItemList, type ItemList } from "@/hooks/items/use-item-list";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeedView, Severity } from "@/lib/api/types";

/** A view of the feed, continued by the stored items of the same view. */
export function useFeed(feedView: FeedView, severities: Severity[]): ItemList {
  const api = useApi();
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.items.feed(feedView, severities),
    queryFn: ({ pageParam, signal }) => {
      const query = { feedView, severity: severities, cursor: pageParam };
      return unwrapData(api.GET("/items", { params: { query }, signal }));
    },
  });
  return useItemList(query, {
    isInList: (item) =>
      item.feedViews.includes(feedView) &&
      (severities.length === 0 || severities.includes(item.severity)),
    isSparse: feedView === "all_cves",
  });
}
