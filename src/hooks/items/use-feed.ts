import { useInfiniteQuery } from "@tanstack/react-query";

import { useOfflineItems } from "@/hooks/items/use-offline-items";
import { useApi } from "@/hooks/use-api";
import { useIsOnline } from "@/hooks/use-is-online";
import { unwrapData } from "@/lib/api/client";
import type { ListQuery } from "@/lib/api/list-query";
import { cursorPagination, flattenPages } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeedView, ItemSummary, Severity } from "@/lib/api/types";
import { buildOfflineFeed } from "@/lib/offline/offline-feed";

interface Feed {
  query: ListQuery;
  items: ItemSummary[] | undefined;
}

/** A view of the feed from the server, or from the stored items while it cannot be reached. */
export function useFeed(feedView: FeedView, severities: Severity[]): Feed {
  const api = useApi();
  const isOnline = useIsOnline();
  const storedItems = useOfflineItems() ?? [];
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.items.feed(feedView, severities),
    queryFn: ({ pageParam, signal }) => {
      const query = { feedView, severity: severities, cursor: pageParam };
      return unwrapData(api.GET("/items", { params: { query }, signal }));
    },
  });
  const items = flattenPages(query.data);

  // The stored items stay during the retry that follows a reconnection.
  const isRetrying = query.isPending && query.errorUpdateCount > 0;
  const offlineItems =
    !isOnline || isRetrying ? buildOfflineFeed(items ?? [], storedItems, feedView, severities) : [];
  if (offlineItems.length === 0) return { query, items };
  return { query: { isPending: false, error: null, refetch: query.refetch }, items: offlineItems };
}
