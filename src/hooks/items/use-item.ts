import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useOfflineItems } from "@/hooks/items/use-offline-items";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Cve, ItemDetail, ItemSummary } from "@/lib/api/types";
import { storeOpenedItem } from "@/lib/offline/opened-items";

const CVE_PAGE_SIZE = 10;

/** Starts from the stored copy, if there is one, which also stays when the request fails. */
export function useItem(itemId: string): UseQueryResult<ItemDetail> {
  const api = useApi();
  const storedItem = useOfflineItems().find((item) => item.id === itemId);
  return useQuery<ItemDetail>({
    initialData: storedItem,
    initialDataUpdatedAt: 0,
    queryKey: queryKeys.items.detail(itemId),
    queryFn: async ({ client, signal }) => {
      const params = { path: { id: itemId } };
      const item = await unwrapData(api.GET("/items/{id}", { params, signal }));
      // Signing out aborts the query, and nothing may be stored after that.
      if (!signal.aborted) void storeOpenedItem(client, item);
      return item;
    },
  });
}

/** Returns the summary that `useOpenItem` cached, or undefined when a link opened the item. */
export function useCachedItemSummary(itemId: string): ItemSummary | undefined {
  return useQuery<ItemSummary>({ queryKey: queryKeys.items.summary(itemId), queryFn: skipToken })
    .data;
}

/** The CVEs after those in `item.cves`. Only `fetchNextPage` loads them. */
export function useRemainingCves(
  item: ItemDetail,
): UseInfiniteQueryResult<InfiniteData<Page<Cve>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    initialPageParam: item.cvesNextCursor ?? undefined,
    enabled: false,
    // These pages never refresh, so they must not outlive the screen that ordered them.
    gcTime: 0,
    queryKey: queryKeys.items.cves(item.id),
    queryFn: ({ pageParam, signal }) => {
      const params = { path: { id: item.id }, query: { cursor: pageParam, limit: CVE_PAGE_SIZE } };
      return unwrapData(api.GET("/items/{id}/cves", { params, signal }));
    },
  });
}
