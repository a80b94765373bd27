import type { ItemSummary } from "@/lib/api/types";

export function compareNewestFirst(first: ItemSummary, second: ItemSummary): number {
  return second.publishedAt.localeCompare(first.publishedAt) || second.id.localeCompare(first.id);
}

/**
 * Returns the stored items that sort before and after `loadedItems`, newest first. One in between
 * is left out, because the server has removed it from the list.
 */
export function splitStoredItems<Item extends ItemSummary>(
  storedItems: Item[],
  loadedItems: ItemSummary[],
): Record<"newerItems" | "olderItems", Item[]> {
  const loadedIds = new Set(loadedItems.map((item) => item.id));
  const otherItems = storedItems.filter(({ id }) => !loadedIds.has(id)).sort(compareNewestFirst);
  const firstItem = loadedItems.at(0);
  const lastItem = loadedItems.at(-1);
  return {
    newerItems: otherItems.filter((item) => firstItem && compareNewestFirst(item, firstItem) < 0),
    olderItems: otherItems.filter((item) => !lastItem || compareNewestFirst(item, lastItem) > 0),
  };
}
