import type { FeedView, ItemSummary, OfflineItem, Severity } from "@/lib/api/types";

export function compareNewestFirst(first: ItemSummary, second: ItemSummary): number {
  return second.publishedAt.localeCompare(first.publishedAt) || second.id.localeCompare(first.id);
}

/** The feed without a server: the pages that had loaded, and the stored items of the same view. */
export function buildOfflineFeed(
  loadedItems: ItemSummary[],
  storedItems: OfflineItem[],
  feedView: FeedView,
  severities: Severity[],
): ItemSummary[] {
  const loadedIds = new Set(loadedItems.map((item) => item.id));
  const otherItems = storedItems.filter(
    (item) =>
      !loadedIds.has(item.id) &&
      item.feedViews.includes(feedView) &&
      (severities.length === 0 || severities.includes(item.severity)),
  );
  return [...loadedItems, ...otherItems].sort(compareNewestFirst);
}
