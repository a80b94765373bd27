import { hash } from "node:crypto";

import { eq, gt, ne } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Context } from "../../context.ts";
import { upsertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { CLASSIFIER_VERSION } from "./classifier-version.ts";
import { DERIVATION_REVISION } from "./derive-item.ts";
import { withItemWriteLock } from "./item-lock.ts";
import { refreshItems } from "./refresh-items.ts";
import { items, reclassifications } from "./tables.ts";

const BATCH_SIZE = 250;

/** Changes with every input of `deriveItem` that is not stored with the item or its CVEs. */
function computeDerivationVersion({ sources }: Context): string {
  const sourceSettings = [...sources.values()].map((source) =>
    pick(source, [
      "id",
      "name",
      "shortName",
      "type",
      "tags",
      "frameworks",
      "vendor",
      "isPerCveFeed",
    ]),
  );
  return hash("sha256", JSON.stringify([DERIVATION_REVISION, CLASSIFIER_VERSION, sourceSettings]));
}

/** Returns whether every item now has `version`. */
async function reclassifyNextBatch(
  context: Context,
  tx: Transaction,
  version: string,
): Promise<boolean> {
  const [progress] = await tx
    .select()
    .from(reclassifications)
    .where(eq(reclassifications.version, version));
  if (progress?.isComplete) return true;

  const rows = await tx
    .select({ id: items.id })
    .from(items)
    .where(progress?.lastItemId ? gt(items.id, progress.lastItemId) : undefined)
    .orderBy(items.id)
    .limit(BATCH_SIZE);
  const itemIds = rows.map((row) => row.id);
  await refreshItems(context, tx, itemIds, { shouldAlert: false });

  const isComplete = itemIds.length < BATCH_SIZE;
  const lastItemId = itemIds.at(-1) ?? null;
  await tx.delete(reclassifications).where(ne(reclassifications.version, version));
  await upsertRows(tx, reclassifications, ["version"], [{ version, lastItemId, isComplete }]);
  return isComplete;
}

/** Does nothing when the items are current. After `signal` aborts, the next run resumes. */
export async function reclassifyItems(context: Context, signal: AbortSignal): Promise<void> {
  const version = computeDerivationVersion(context);
  let isComplete = false;
  while (!isComplete && !signal.aborted) {
    isComplete = await withItemWriteLock(context, (tx) =>
      reclassifyNextBatch(context, tx, version),
    );
  }
}
