import type { ItemSummary } from "@/lib/api/types";

/** How the server identifies and sorts the rows of a newest-first list. */
export interface ListOrder {
  getKey: (row: ItemSummary) => string;
  /** Returns an ISO timestamp. */
  getPosition: (row: ItemSummary) => string;
}

export const ITEM_ORDER: ListOrder = {
  getKey: ({ id }) => id,
  getPosition: ({ publishedAt }) => publishedAt,
};

/** A story's lead item can change, so its card is identified by the story. */
export const STORY_ORDER: ListOrder = {
  getKey: ({ storyId }) => storyId,
  getPosition: ({ story, publishedAt }) => story?.updatedAt ?? publishedAt,
};

export function compareNewestFirst(
  first: ItemSummary,
  second: ItemSummary,
  { getKey, getPosition }: ListOrder = ITEM_ORDER,
): number {
  return (
    getPosition(second).localeCompare(getPosition(first)) ||
    getKey(second).localeCompare(getKey(first))
  );
}
