import { useQuery } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { queryKeys } from "@/lib/api/query-keys";
import type { OfflineItem } from "@/lib/api/types";
import { syncOfflineItems } from "@/lib/offline/sync-items";

const SYNC_INTERVAL_MS = 2 * 60_000;

/** The newest items with their details, kept on the device and synchronised while the app is open. */
export function useOfflineItems(): OfflineItem[] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.items.offline,
    queryFn: ({ client, queryKey, signal }) =>
      syncOfflineItems(api, client.getQueryData<OfflineItem[]>(queryKey) ?? [], signal),
    staleTime: SYNC_INTERVAL_MS,
    refetchInterval: SYNC_INTERVAL_MS,
    // Unchanged items keep their identity already, and comparing 200 details is slow.
    structuralSharing: false,
  }).data;
}
