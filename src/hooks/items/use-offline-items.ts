import { queryOptions, skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";

import { useApi } from "@/hooks/use-api";
import type { ApiClient } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { OfflineItem } from "@/lib/api/types";
import { syncOfflineItems } from "@/lib/offline/sync-items";

const SYNC_INTERVAL_MS = 2 * 60_000;

const NO_ITEMS: OfflineItem[] = [];

function getSyncOptions(api: ApiClient) {
  return queryOptions<OfflineItem[]>({
    queryKey: queryKeys.items.offline,
    queryFn: ({ client, queryKey, signal }) =>
      syncOfflineItems(api, client.getQueryData(queryKey) ?? [], {
        signal,
        onBatch: (items) => client.setQueryData(queryKey, items),
      }),
    staleTime: SYNC_INTERVAL_MS,
    // Unchanged items already keep their references, and comparing 200 details is slow.
    structuralSharing: false,
  });
}

/** Synchronises the newest items with the device while the app is open. */
export function useItemSync(): void {
  useQuery({ ...getSyncOptions(useApi()), refetchInterval: SYNC_INTERVAL_MS });
}

/** The newest items of Latest with their details, as of the last synchronisation. */
export function useSyncedItems(): OfflineItem[] {
  // Disabled, so that a failed synchronisation is not reported as the screen's failed refresh.
  return useQuery({ ...getSyncOptions(useApi()), enabled: false }).data ?? NO_ITEMS;
}

function useStoredItems(queryKey: QueryKey): OfflineItem[] {
  const query = useQuery<OfflineItem[]>({ queryKey, queryFn: skipToken, structuralSharing: false });
  return query.data ?? NO_ITEMS;
}

/** Every item on the device: the synchronised, the recently opened and the bookmarked ones. */
export function useOfflineItems(): OfflineItem[] {
  const syncedItems = useSyncedItems();
  const openedItems = useStoredItems(queryKeys.items.opened);
  // The stored items are the fallback for lists, which exclude hidden items.
  const bookmarkedItems = useStoredItems(queryKeys.bookmarks.items).filter(
    (item) => !item.isHidden,
  );
  return uniqBy([...syncedItems, ...openedItems, ...bookmarkedItems], (item) => item.id);
}
