import { getLeadAlert } from "@/lib/alerts/inbox-labels";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { OfflineItem } from "@/lib/api/types";
import { openedItemStorage } from "@/lib/offline/item-storage";
import { storeOpenedItem } from "@/lib/offline/opened-items";
import type { Runtime } from "@/runtime";

/** More pushes than this at one time arrive as a summary, which opens no item. */
const MAX_ALERT_COUNT = 5;

/**
 * Stores the items of the newest unread alerts, so that a push opens its item immediately and
 * without a connection. Resolves to the number of items that it stored.
 */
export async function downloadAlertedItems({
  services,
  api,
  queryClient,
}: Runtime): Promise<number> {
  if (!(await services.tokenStore.loadTokens())) return 0;

  const [storedItems, { items: entries }] = await Promise.all([
    openedItemStorage.loadItems(),
    unwrapData(
      api.GET("/alerts", { params: { query: { unread: "true", limit: MAX_ALERT_COUNT } } }),
    ),
  ]);
  // A push opens the item in its payload, and a card opens its story's lead item.
  const itemIds = entries.flatMap((entry) => [entry.itemId, getLeadAlert(entry).itemId]);
  const missingIds = [...new Set(itemIds)].filter((itemId) =>
    storedItems.every(({ id }) => id !== itemId),
  );

  const results = await Promise.allSettled(
    missingIds.map((id) => unwrapData(api.GET("/items/{id}", { params: { path: { id } } }))),
  );
  // Nothing may be stored after a sign-out during the requests.
  if (!(await services.tokenStore.loadTokens())) return 0;

  // A background launch has restored nothing, and `storeOpenedItem` keeps only what is cached.
  queryClient.setQueryData<OfflineItem[]>(queryKeys.items.opened, (items) => items ?? storedItems);
  const items = results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
  await Promise.all(items.map((item) => storeOpenedItem(queryClient, item)));
  return items.length;
}
