import type { ItemRow } from "../../items/tables.ts";
import type { Classification } from "./classify-item.ts";

/** The fields of an item that grouping uses. */
export interface StoryItem
  extends
    Classification,
    Pick<ItemRow, "id" | "storyId" | "sourceId" | "publishedAt" | "title" | "summary"> {
  /** False for a news outlet, true for a vendor, an agency or a regulator. */
  isFirstParty: boolean;
  /** The first of its products. */
  productId: string | null;
}

export function isArticle({ role }: StoryItem): boolean {
  return role === "news" || role === "advisory";
}

/** Oldest first. The id breaks ties, so that the order of arrival does not matter. */
export function compareByPublication(first: StoryItem, second: StoryItem): number {
  return (
    first.publishedAt.getTime() - second.publishedAt.getTime() || first.id.localeCompare(second.id)
  );
}
