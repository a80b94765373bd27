import { count, eq, gt, sql } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import { ADVISORY_LOCK_KEYS } from "../../../db/advisory-locks.ts";
import { type Database, getOnlyRow, type Transaction } from "../../../db/database.ts";
import { mapInSlices } from "../../../lib/map-in-slices.ts";
import { items } from "../../items/tables.ts";
import { storyDocuments } from "../tables.ts";
import { createStoryIndex, putArticle, type StoryIndex } from "./story-index.ts";

interface CachedIndex {
  index: StoryIndex;
  /** The highest `storyDocuments.revision` that `index` contains. */
  revision: number;
}

const cachedIndexes = new WeakMap<Database, CachedIndex>();

async function readChanges(tx: Transaction, cached?: CachedIndex): Promise<CachedIndex> {
  const { index, revision } = cached ?? { index: createStoryIndex(), revision: 0 };
  // Unlike a join, a subquery is never planned as a scan of all items.
  const storyId = tx
    .select({ storyId: items.storyId })
    .from(items)
    .where(eq(items.id, storyDocuments.itemId));
  const rows = await tx
    .select({
      revision: storyDocuments.revision,
      article: {
        itemId: storyDocuments.itemId,
        storyId: sql<string>`(${storyId})`,
        document: storyDocuments.document,
      },
    })
    .from(storyDocuments)
    .where(gt(storyDocuments.revision, revision))
    .orderBy(storyDocuments.revision);
  await mapInSlices(rows, ({ article }) => putArticle(index, article));
  return { index, revision: rows.at(-1)?.revision ?? revision };
}

/**
 * A deletion has no revision. It is detected from the row count, and the index is then reloaded.
 */
async function refreshIndex(tx: Transaction, cached?: CachedIndex): Promise<CachedIndex> {
  const updated = await readChanges(tx, cached);
  const { rowCount } = getOnlyRow(await tx.select({ rowCount: count() }).from(storyDocuments));
  return updated.index.articlesById.size === rowCount ? updated : readChanges(tx);
}

/**
 * Runs `assign` in a transaction that excludes every other assignment, with an index that equals
 * `storyDocuments`. `assign` must store every change that it makes in the index.
 */
export async function withStoryIndex<Result>(
  { db }: Context,
  assign: (tx: Transaction, index: StoryIndex) => Promise<Result>,
): Promise<Result> {
  const { cached, result } = await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.storyAssignment})`);
    const previous = cachedIndexes.get(db);
    // The cache is restored only after the commit, so a rollback discards the changed index.
    cachedIndexes.delete(db);
    const current = await refreshIndex(tx, previous);
    return { cached: current, result: await assign(tx, current.index) };
  });
  cachedIndexes.set(db, cached);
  return result;
}
