import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { OfflineItem } from "@/lib/api/types";
import { compareNewestFirst } from "@/lib/items/list-order";
import { syncedItemStorage } from "@/lib/offline/item-storage";

interface SyncOptions {
  signal: AbortSignal;
  /** Receives the items to keep after each batch. */
  onBatch: (items: OfflineItem[]) => void;
}

/**
 * Downloads the newest items that are missing from `storedItems`, and stores each batch as it
 * arrives. Outdated items stay until their replacements have arrived, so a failure never leaves
 * fewer items.
 */
export async function syncOfflineItems(
  api: ApiClient,
  storedItems: OfflineItem[],
  { signal, onBatch }: SyncOptions,
): Promise<OfflineItem[]> {
  const body = { storedVersions: storedItems.map((item) => item.version) };
  const { versions, items: batch } = await unwrapData(api.POST("/items/offline", { body, signal }));
  // Signing out aborts the query, and nothing may be stored after that.
  if (signal.aborted) return storedItems;

  const currentItems = [...storedItems, ...batch].filter((item) => versions.includes(item.version));
  const missingCount = batch.length === 0 ? 0 : versions.length - currentItems.length;
  const currentIds = new Set(currentItems.map((item) => item.id));
  const outdatedItems = storedItems.filter(({ id }) => !currentIds.has(id));
  const items = [...currentItems, ...outdatedItems.sort(compareNewestFirst).slice(0, missingCount)];

  onBatch(items);
  await syncedItemStorage.replaceItems(items);
  return missingCount === 0 ? items : syncOfflineItems(api, items, { signal, onBatch });
}
