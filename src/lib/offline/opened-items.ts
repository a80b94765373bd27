import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/lib/api/query-keys";
import type { ItemDetail, OfflineItem } from "@/lib/api/types";
import { openedItemStorage } from "@/lib/offline/item-storage";

const OPENED_ITEM_COUNT = 50;

/** Keeps `item` on the device and evicts the least recently opened item. */
export async function storeOpenedItem(queryClient: QueryClient, item: ItemDetail): Promise<void> {
  const otherItems = (queryClient.getQueryData<OfflineItem[]>(queryKeys.items.opened) ?? []).filter(
    ({ id }) => id !== item.id,
  );
  // The stored items are the fallback for lists, which exclude hidden items.
  const newItems = item.isHidden ? [] : [{ ...item, version: `${Date.now()}.${item.id}` }];
  const items = [...newItems, ...otherItems]
    .sort((first, second) => second.version.localeCompare(first.version))
    .slice(0, OPENED_ITEM_COUNT);

  queryClient.setQueryData(queryKeys.items.opened, items);
  // The item is already in the cache, and the next call retries the write.
  await openedItemStorage.replaceItems(items).catch(() => {});
}
