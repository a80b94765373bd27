import { chunk, isEqual } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import { type CveRow, cves } from "../cves/tables.ts";
import { withItemWriteLock } from "../items/item-lock.ts";
import { refreshItemsForCves } from "../items/refresh-items.ts";
import type { AlertOptions } from "../items/save-items.ts";

const BATCH_SIZE = 250;

/** Some columns of a CVE. All updates of one call name the same columns. */
type CveUpdate = Partial<CveRow> & Pick<CveRow, "id">;

/** Writes the updates that change something, together with the items that name those CVEs. */
export async function saveCves(
  context: Context,
  updates: CveUpdate[],
  options: AlertOptions,
): Promise<void> {
  for (const batch of chunk(updates, BATCH_SIZE)) {
    await withItemWriteLock(context, async (tx) => {
      const ids = batch.map(({ id }) => id);
      const storedRows = await tx.select().from(cves).where(equalsAny(cves.id, ids));
      const storedById = new Map(storedRows.map((row) => [row.id, row]));
      const changes = batch.filter((update) => {
        const stored = storedById.get(update.id);
        return !isEqual(stored, { ...stored, ...update });
      });
      await upsertRows(tx, cves, ["id"], changes);
      const changedIds = changes.map(({ id }) => id);
      await refreshItemsForCves(context, tx, changedIds, options);
    });
  }
}
