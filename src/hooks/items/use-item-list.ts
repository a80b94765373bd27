import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";

import { useOfflineItems, useSyncedItems } from "@/hooks/items/use-offline-items";
import { useStoredFallback } from "@/hooks/use-stored-fallback";
import type { ListQuery } from "@/lib/api/list-query";
import { flattenPages, type Page } from "@/lib/api/pagination";
import type { ItemSummary, OfflineItem } from "@/lib/api/types";
import { ITEM_ORDER, type ListOrder } from "@/lib/items/list-order";
import { splitStoredItems } from "@/lib/offline/offline-feed";

export interface ItemList {
  query: ListQuery;
  items: ItemSummary[] | undefined;
  /** The device is offline, or the first page is slow or has failed. */
  needsStoredData: boolean;
}

interface ItemListOptions {
  isInList: (item: OfflineItem) => boolean;
  /** The device stores only a few of the list's items, which would flicker during a fast load. */
  isSparse?: boolean;
  order?: ListOrder;
}

/**
 * A newest-first list of items: the loaded pages of `query`, continued by the stored items that
 * pass `isInList`. Those show immediately, and each page replaces only the rows that it covers, so
 * the scroll position is preserved.
 */
export function useItemList(
  query: UseInfiniteQueryResult<InfiniteData<Page<ItemSummary>>>,
  { isInList, isSparse = false, order = ITEM_ORDER }: ItemListOptions,
): ItemList {
  const { needsStoredData, hasNeededStoredData, getListQuery } = useStoredFallback(query);
  const syncedItems = useSyncedItems();
  const offlineItems = useOfflineItems();
  const pageItems = flattenPages(query.data);
  // A page that is requested after its snapshot has expired can repeat a story that has moved.
  const loadedItems = pageItems && uniqBy(pageItems, order.getKey);

  // An opened item can be months old, and paging towards its row would not end.
  const storedItems = needsStoredData || !loadedItems ? offlineItems : syncedItems;
  const listItems = isSparse && !hasNeededStoredData ? [] : storedItems.filter(isInList);
  const { newerItems, olderItems } = splitStoredItems(listItems, loadedItems ?? [], order);
  const leadingItems = needsStoredData ? newerItems : [];
  const trailingItems = !loadedItems || query.hasNextPage ? olderItems : [];
  const items = [...leadingItems, ...(loadedItems ?? []), ...trailingItems];

  return {
    query: getListQuery(trailingItems.length),
    items: loadedItems || items.length > 0 ? items : undefined,
    needsStoredData,
  };
}
