import { hash } from "node:crypto";

import { addHours } from "date-fns/addHours";
import { gt } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { CLASSIFIER_VERSION } from "./classifier-version.ts";
import { DERIVATION_REVISION } from "./derive-item.ts";
import { updateSearchVectors } from "./index-items.ts";
import { splitIntoBatches } from "./item-batches.ts";
import { withItemWriteLock } from "./item-lock.ts";
import { saveItems } from "./save-items.ts";
import { items, reclassifications } from "./tables.ts";

const BATCH_SIZE = 250;

/** The second pass corrects what the outgoing workers of a rolling deploy wrote meanwhile. */
const PASS_DELAYS_HOURS = [0, 1];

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

/**
 * Makes this process's version the one to apply; call it when a worker starts. A process of a lower
 * revision only requests the stored version again, because it is about to write outdated items.
 */
export async function requestReclassification(context: Context): Promise<void> {
  const own = { version: computeDerivationVersion(context), revision: DERIVATION_REVISION };
  await withItemWriteLock(context, async (tx) => {
    const [stored] = await tx.select().from(reclassifications);
    if (stored?.version === own.version) return;
    const { version, revision } = stored && stored.revision > own.revision ? stored : own;
    await tx.delete(reclassifications);
    await tx
      .insert(reclassifications)
      .values({ version, revision, requestedAt: context.clock.now(), completedPassCount: 0 });
  });
}

function isPassDue(progress: typeof reclassifications.$inferSelect, now: Date): boolean {
  const delayHours = PASS_DELAYS_HOURS[progress.completedPassCount];
  return delayHours !== undefined && addHours(progress.requestedAt, delayHours) <= now;
}

/** Returns false when no pass of `version` is due. */
async function reclassifyNextBatch(
  context: Context,
  tx: Transaction,
  version: string,
): Promise<boolean> {
  const [progress] = await tx.select().from(reclassifications);
  if (progress?.version !== version || !isPassDue(progress, context.clock.now())) return false;

  const rows = await tx
    .select()
    .from(items)
    .where(progress.lastItemId ? gt(items.id, progress.lastItemId) : undefined)
    .orderBy(items.id)
    .limit(BATCH_SIZE);
  // `saveItems` indexes only the items whose derived fields change.
  for (const batch of splitIntoBatches(rows, (row) => row.cveIds))
    await updateSearchVectors(tx, batch);
  const drafts = rows.map((row) => ({ previous: row, content: row }));
  await saveItems(context, tx, drafts, { shouldAlert: false });

  const lastItemId = rows.at(-1)?.id ?? null;
  const completedPassCount = progress.completedPassCount + (lastItemId === null ? 1 : 0);
  await tx.update(reclassifications).set({ lastItemId, completedPassCount });
  return true;
}

/** Applies the requested version, if this process has it. After `signal` aborts, a run resumes. */
export async function reclassifyItems(context: Context, signal: AbortSignal): Promise<void> {
  const version = computeDerivationVersion(context);
  let hasWork = true;
  while (hasWork && !signal.aborted) {
    hasWork = await withItemWriteLock(context, (tx) => reclassifyNextBatch(context, tx, version));
  }
}
