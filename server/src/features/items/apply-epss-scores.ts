import { eq, getTableColumns, max, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { epssScores } from "../epss/tables.ts";
import { updateEpssRanks } from "./index-items.ts";
import { withItemWriteLock } from "./item-lock.ts";
import { type AlertOptions, propagateWrites } from "./save-items.ts";
import { itemCves, items } from "./tables.ts";

const BATCH_SIZE = 500;

async function listOutdatedItemIds(executor: Executor): Promise<string[]> {
  const currentScores = executor
    .select({ itemId: itemCves.itemId, score: max(epssScores.score).as("score") })
    .from(itemCves)
    .innerJoin(epssScores, eq(epssScores.cveId, itemCves.cveId))
    .groupBy(itemCves.itemId)
    .as("current_scores");
  const rows = await executor
    .select({ id: items.id })
    .from(items)
    .leftJoin(currentScores, eq(currentScores.itemId, items.id))
    .where(sql`${items.epss} is distinct from ${currentScores.score}`);
  return rows.map(({ id }) => id);
}

/** No other field of an item is derived from its score, so none is derived or indexed again. */
async function applyToBatch(
  context: Context,
  tx: Transaction,
  itemIds: string[],
  options: AlertOptions,
): Promise<void> {
  const currentScore = sql<number | null>`(
    select max(score) from ${epssScores} where cve_id = any(cve_ids))`;
  const rows = await tx
    .select({ previous: getTableColumns(items), epss: currentScore })
    .from(items)
    .where(equalsAny(items.id, itemIds));
  const writes = rows.map(({ previous, epss }) => ({ previous, current: { ...previous, epss } }));
  const scores = writes.map(({ current: { id, epss } }) => ({ id, epss }));
  await tx.execute(sql`
    update ${items} set epss = input.epss
    from jsonb_to_recordset(${JSON.stringify(scores)}) as input(id uuid, epss float8)
    where ${items.id} = input.id`);
  await updateEpssRanks(tx, itemIds);
  await propagateWrites(context, tx, writes, options);
}

/**
 * Updates the items whose stored score differs from the highest current score of their CVEs.
 * Comparing state, not a list of changes, lets a retry resume, and corrects the scores after a
 * missed import.
 */
export async function applyEpssScores(context: Context, options: AlertOptions): Promise<void> {
  // Waits for a writer that read the previous scores, so that the query below sees its items.
  await withItemWriteLock(context, async () => {});
  for (const itemIds of chunk(await listOutdatedItemIds(context.db), BATCH_SIZE)) {
    await withItemWriteLock(context, (tx) => applyToBatch(context, tx, itemIds, options));
  }
}
