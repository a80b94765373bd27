import { type Column, eq, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Context } from "../../../context.ts";
import { equalsAny, toUuidArray, upsertRows } from "../../../db/bulk-rows.ts";
import type { Transaction } from "../../../db/database.ts";
import { refreshStories } from "../../items/cards/refresh-stories.ts";
import { lockItemWrites } from "../../items/item-lock.ts";
import { items } from "../../items/tables.ts";
import { storyDocuments } from "../tables.ts";
import type { Grouping } from "./group-items.ts";
import type { StoryIndex } from "./story-index.ts";

/**
 * Sets the story of each item whose `keyColumn` is a key of `storyIdsByKey` to that key's value.
 */
async function updateStoryIds(
  tx: Transaction,
  keyColumn: Column,
  storyIdsByKey: Map<string, string>,
): Promise<void> {
  if (storyIdsByKey.size === 0) return;
  const keys = toUuidArray([...storyIdsByKey.keys()]);
  const storyIds = toUuidArray([...storyIdsByKey.values()]);
  await tx
    .update(items)
    .set({ storyId: sql`input.story_id` })
    .from(sql`unnest(${keys}, ${storyIds}) as input(key, story_id)`)
    .where(eq(keyColumn, sql`input.key`));
}

async function saveDocuments(
  { clock }: Context,
  tx: Transaction,
  index: StoryIndex,
  itemIds: string[],
): Promise<void> {
  if (itemIds.length === 0) return;
  const savedAt = clock.now();
  const rows = itemIds
    .flatMap((itemId) => index.articlesById.get(itemId) ?? [])
    .map(({ itemId, document }) => ({ itemId, document, savedAt }));
  // Only an inserted row gets a new revision.
  await tx.delete(storyDocuments).where(equalsAny(storyDocuments.itemId, itemIds));
  await upsertRows(tx, storyDocuments, ["itemId"], rows);
}

export async function saveGrouping(
  context: Context,
  tx: Transaction,
  index: StoryIndex,
  { mergedStoryIds, moves, indexedItemIds }: Grouping,
): Promise<void> {
  await saveDocuments(context, tx, index, [...indexedItemIds]);
  const changedStoryIds = uniq([
    ...[...mergedStoryIds].flat(),
    ...moves.flatMap(({ fromStoryId, toStoryId }) => [fromStoryId, toStoryId]),
  ]);
  if (changedStoryIds.length === 0) return;

  // `saveItems` writes whole rows, so without this lock it could restore an old `storyId`.
  await lockItemWrites(tx);
  await updateStoryIds(tx, items.storyId, mergedStoryIds);
  await updateStoryIds(tx, items.id, new Map(moves.map((move) => [move.itemId, move.toStoryId])));
  await refreshStories(context, tx, changedStoryIds);
}
