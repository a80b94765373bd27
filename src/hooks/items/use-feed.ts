import { useInfiniteQuery } from "@tanstack/react-query";

import { FEED_VIEWS } from "@/constants/feed-views";
import { useItemList, type ItemList } from "@/hooks/items/use-item-list";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeedView, OfflineItem, Severity } from "@/lib/api/types";
import { listActiveFollows } from "@/lib/products/active-follows";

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
  // Also keeps current the list from which the cards compute "You run this".
  const followedIds = new Set(listActiveFollows(useFollowList().data).map(({ id }) => id));

  function isInView({ feedViews, productIds, isHidden }: OfflineItem): boolean {
    if (feedView !== "my_products") return feedViews.includes(feedView);
    return !isHidden && productIds.some((id) => followedIds.has(id));
  }

  return useItemList(query, {
    isInList: (item) =>
      isInView(item) && (severities.length === 0 || severities.includes(item.severity)),
    isSparse: FEED_VIEWS[feedView].partialNotice !== undefined,
  });
}
