import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { OfflineItem } from "@/lib/api/types";
import { replaceStoredItems } from "@/lib/offline/item-storage";

/**
 * Downloads what `storedItems` lacks of the newest items, and stores the result. A failure leaves
 * the previous items stored.
 */
export async function syncOfflineItems(
  api: ApiClient,
  storedItems: OfflineItem[],
  signal: AbortSignal,
): Promise<OfflineItem[]> {
  const body = { storedVersions: storedItems.map((item) => item.version) };
  const response = await unwrapData(api.POST("/items/offline", { body, signal }));
  const items = [...storedItems, ...response.items].filter((item) =>
    response.versions.includes(item.version),
  );

  const isComplete = items.length === response.versions.length || response.items.length === 0;
  if (!isComplete) return syncOfflineItems(api, items, signal);
  // Signing out aborts the query, and nothing may be stored after that.
  if (!signal.aborted) await replaceStoredItems(items);
  return items;
}
