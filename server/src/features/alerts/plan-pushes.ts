import { partition } from "es-toolkit";

import type { DueItem } from "./push-queries.ts";
import { filterDue, sortWorstFirst, type StoryHistory } from "./story-history.ts";

const MAX_SEPARATE_PUSH_COUNT = 5;

/**
 * True for a KEV listing, and for an item that a listing escalated, which is pushed instead of the
 * listing.
 */
export function isNewKevListing({ item, alert }: DueItem): boolean {
  return item.kind === "kev_listing" || (item.kev && alert.escalation === "exploited");
}

/**
 * Groups one user's due items into pushes, worst first, and omits duplicates. A group of several
 * items is a summary. KEV listings get a separate summary, unless `isQuietHoursSummary` is set.
 */
export function planPushes(
  dueItems: DueItem[],
  history: StoryHistory,
  isQuietHoursSummary: boolean,
): DueItem[][] {
  const groups = partition(filterDue(history, sortWorstFirst(dueItems)), isNewKevListing);
  const newItems = groups.flat();
  if (isQuietHoursSummary) return newItems.length > 0 ? [newItems] : [];
  if (newItems.length <= MAX_SEPARATE_PUSH_COUNT) return newItems.map((dueItem) => [dueItem]);
  return groups.filter((group) => group.length > 0);
}
