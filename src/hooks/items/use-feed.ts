import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { FEED_VIEWS, getFeedOrder } from "@/constants/feed-views";
import { useItemList, type ItemList } from "@/hooks/items/use-item-list";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useApi } from "@/hooks/use-api";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { cursorPagination, type Page } from "@/lib/api/pagination";
import { getStaleTime } from "@/lib/api/query-client";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeedView, ItemSummary, OfflineItem, Severity } from "@/lib/api/types";
import { listActiveFollows } from "@/lib/products/active-follows";

interface Feed extends ItemList {
  /** The position of the first row from the server. */
  newestPosition: string | undefined;
}

interface NewItems {
  count: number;
  /** The newest page contains only new rows, so `count` is a lower bound. */
  isCountPartial: boolean;
  /** Replaces the feed's pages with the newest one. */
  showNewItems: () => void;
}

const POLL_INTERVAL_MS = 60_000;

const EMPTY_PAGE: Page<ItemSummary> = { items: [], nextCursor: null };

function fetchFeedPage(
  api: ApiClient,
  query: { feedView: FeedView; severity: Severity[]; cursor?: string },
  signal: AbortSignal,
): Promise<Page<ItemSummary>> {
  return unwrapData(api.GET("/items", { params: { query }, signal }));
}

/**
 * A view of the feed, continued by the stored items of the same view. While `isRefreshPaused`, the
 * loaded pages stay as they are, because a refresh can shift the visible rows.
 */
export function useFeed(feedView: FeedView, severities: Severity[], isRefreshPaused = false): Feed {
  const api = useApi();
  const order = getFeedOrder(feedView);
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.items.feed(feedView, severities),
    queryFn: ({ pageParam, signal }) =>
      fetchFeedPage(api, { feedView, severity: severities, cursor: pageParam }, signal),
    staleTime: getStaleTime(isRefreshPaused),
  });
  // Also keeps current the list from which the cards compute "You run this".
  const followedIds = new Set(listActiveFollows(useFollowList().data).map(({ id }) => id));

  function isInView({ feedViews, productIds, isHidden }: OfflineItem): boolean {
    if (feedView !== "my_products") return feedViews.includes(feedView);
    return !isHidden && productIds.some((id) => followedIds.has(id));
  }

  const list = useItemList(query, {
    isInList: (item) =>
      isInView(item) && (severities.length === 0 || severities.includes(item.severity)),
    isSparse: FEED_VIEWS[feedView].partialNotice !== undefined,
    order,
  });
  const firstItem = query.data?.pages[0]?.items[0];
  return { ...list, newestPosition: firstItem && order.getPosition(firstItem) };
}

/** Polls the feed's first page for rows above `newestPosition`, without changing the list. */
export function useNewItems(
  feedView: FeedView,
  severities: Severity[],
  newestPosition: string | undefined,
): NewItems {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { data: page } = useQuery({
    queryKey: queryKeys.items.newestPage(feedView, severities),
    queryFn: ({ signal }) => fetchFeedPage(api, { feedView, severity: severities }, signal),
    enabled: isFocused && newestPosition !== undefined,
    // The list has just loaded the same page, so the first request waits one interval.
    initialData: EMPTY_PAGE,
    gcTime: 0,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const positions = page.items.map(getFeedOrder(feedView).getPosition);
  const count = positions.filter((position) => newestPosition && position > newestPosition).length;

  function showNewItems(): void {
    const queryKey = queryKeys.items.feed(feedView, severities);
    // A page in flight would restore the pages that it continues.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, { pages: [page], pageParams: [undefined] });
  }

  return {
    count,
    isCountPartial: count === positions.length && page.nextCursor !== null,
    showNewItems,
  };
}
