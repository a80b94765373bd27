import { and, eq, isNull } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import {
  type ItemSummary,
  itemSummaryColumns,
  type ItemSummaryRow,
  toItemSummary,
} from "../item-summary.ts";
import { type ItemRow, items } from "../tables.ts";
import { computeTotals, getPublisherName } from "./build-card.ts";
import type { Story } from "./schemas.ts";
import { type StoryCardRow, storyCards } from "./tables.ts";

/** For a query that joins `storyCards` to their lead items. */
export const cardColumns = {
  card: { storyId: storyCards.storyId, updatedAt: storyCards.updatedAt, totals: storyCards.totals },
  lead: itemSummaryColumns,
  feedViews: items.feedViews,
};

interface CardRow extends Pick<ItemRow, "feedViews"> {
  card: Pick<StoryCardRow, "storyId" | "updatedAt" | "totals">;
  lead: ItemSummaryRow;
}

function toStory(context: Context, { card, lead, feedViews }: CardRow): Story {
  const { sourceIds, ...totals } = card.totals ?? computeTotals([{ feedViews, ...lead }]);
  const sources = sourceIds.map((id) => ({ id, name: getPublisherName(context.sources, id) }));
  return { sources, updatedAt: card.updatedAt, ...totals };
}

export function toCardSummary(context: Context, row: CardRow): ItemSummary {
  // The lead item may have moved to another story since the snapshot that is being read.
  const story = { storyId: row.card.storyId, story: toStory(context, row) };
  return Object.assign(toItemSummary(context, row.lead), story);
}

/** Returns null when every item of the story is hidden. */
export async function findStory(context: Context, storyId: string): Promise<Story | null> {
  const [row] = await context.db
    .select(cardColumns)
    .from(storyCards)
    .innerJoin(items, eq(items.id, storyCards.leadItemId))
    .where(and(eq(storyCards.storyId, storyId), isNull(storyCards.validTo)));
  return row === undefined ? null : toStory(context, row);
}
