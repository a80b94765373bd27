import { eq, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { type AlertOptions, saveItems } from "./save-items.ts";
import { itemCves, items } from "./tables.ts";

const BATCH_SIZE = 500;

/** Derives the items again from their stored content. */
async function refreshItems(
  context: Context,
  tx: Transaction,
  itemIds: string[],
  options: AlertOptions,
): Promise<void> {
  for (const batchIds of chunk(itemIds, BATCH_SIZE)) {
    const rows = await tx.select().from(items).where(equalsAny(items.id, batchIds));
    const drafts = rows.map((row) => ({ previous: row, content: row }));
    await saveItems(context, tx, drafts, options);
  }
}

/**
 * Updates the items that name one of `cveIds`. Call it inside `withItemWriteLock`, in the
 * transaction that changed those CVEs.
 */
export async function refreshItemsForCves(
  context: Context,
  tx: Transaction,
  cveIds: string[],
  options: AlertOptions,
): Promise<void> {
  if (cveIds.length === 0) return;
  const links = await tx
    .selectDistinct({ itemId: itemCves.itemId })
    .from(sql`unnest(${sql.param(cveIds)}::text[]) as changed(id)`)
    .innerJoin(itemCves, eq(itemCves.cveId, sql`changed.id`));
  const itemIds = links.map((link) => link.itemId);
  await refreshItems(context, tx, itemIds, options);
}
