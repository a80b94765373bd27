import { sortBy, uniqBy } from "es-toolkit";

import { SEVERITIES } from "@/constants/severities";
import type { ItemSummary } from "@/lib/api/types";
import { compareNewestFirst, ITEM_ORDER, type ListOrder } from "@/lib/items/list-order";

/** Sorts as the server chooses a story's lead item: the highest severity, then articles first. */
function sortLeadsFirst<Item extends ItemSummary>(items: Item[]): Item[] {
  return sortBy(items, [
    ({ severity }) => SEVERITIES.indexOf(severity),
    ({ kind }) => Number(kind !== "article"),
  ]);
}

/**
 * Returns the stored rows that sort before and after `loadedItems`, newest first. One in between is
 * omitted, because the server has removed it from the list. The stored items of one story are one
 * row when `order` identifies rows by story.
 */
export function splitStoredItems<Item extends ItemSummary>(
  storedItems: Item[],
  loadedItems: ItemSummary[],
  order: ListOrder = ITEM_ORDER,
): Record<"newerItems" | "olderItems", Item[]> {
  const compareRows = (first: ItemSummary, second: ItemSummary) =>
    compareNewestFirst(first, second, order);
  const loadedKeys = new Set(loadedItems.map(order.getKey));
  // An item can have moved to another story since it was stored.
  const loadedIds = new Set(loadedItems.map(({ id }) => id));
  const otherItems = uniqBy(sortLeadsFirst(storedItems), order.getKey)
    .filter((item) => !loadedKeys.has(order.getKey(item)) && !loadedIds.has(item.id))
    .sort(compareRows);
  const firstItem = loadedItems.at(0);
  const lastItem = loadedItems.at(-1);
  return {
    newerItems: otherItems.filter((item) => firstItem && compareRows(item, firstItem) < 0),
    olderItems: otherItems.filter((item) => !lastItem || compareRows(item, lastItem) > 0),
  };
}
