import { useInfiniteQuery } from "@tanstack/react-query";

import { useOfflineItems } from "@/hooks/items/use-offline-items";
import { useApi } from "@/hooks/use-api";
import { useNeedsStoredData } from "@/hooks/use-is-online";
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
  const storedItems = useOfflineItems();
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.items.feed(feedView, severities),
    queryFn: ({ pageParam, signal }) => {
      const query = { feedView, severity: severities, cursor: pageParam };
      return unwrapData(api.GET("/items", { params: { query }, signal }));
    },
  });
  const items = flattenPages(query.data);

  const needsStoredData = useNeedsStoredData(query);
  const offlineItems = needsStoredData
    ? buildOfflineFeed(items ?? [], storedItems, feedView, severities)
    : [];
  if (offlineItems.length === 0) return { query, items };
  return { query: { isPending: false, error: null, refetch: query.refetch }, items: offlineItems };
}
