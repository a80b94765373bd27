import { hash } from "node:crypto";

import { gt } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { refreshStories } from "./cards/refresh-stories.ts";
import { CLASSIFIER_VERSION } from "./classifier-version.ts";
import { DERIVATION_REVISION } from "./derive-item.ts";
import { updateSearchVectors } from "./index-items.ts";
import { splitIntoBatches } from "./item-batches.ts";
import { type Reclassification, requestVersion, runDuePasses } from "./reclassification.ts";
import { saveItems } from "./save-items.ts";
import { items } from "./tables.ts";

const BATCH_SIZE = 250;

/** Changes with every input of `deriveItem` that is not stored with the item or its CVEs. */
function computeDerivationVersion({ sources }: Context): string {
  const sourceSettings = [...sources.values()].map((source) =>
    pick(source, [
      "id",
      "name",
      "shortName",
      "publisher",
      "type",
      "tags",
      "frameworks",
      "vendor",
      "isPerCveFeed",
    ]),
  );
  return hash("sha256", JSON.stringify([DERIVATION_REVISION, CLASSIFIER_VERSION, sourceSettings]));
}

async function reclassifyNextItems(
  context: Context,
  tx: Transaction,
  lastId: string | null,
): Promise<string | null> {
  const rows = await tx
    .select()
    .from(items)
    .where(lastId ? gt(items.id, lastId) : undefined)
    .orderBy(items.id)
    .limit(BATCH_SIZE);
  // `saveItems` indexes only the items whose derived fields change.
  for (const batch of splitIntoBatches(rows, (row) => row.cveIds))
    await updateSearchVectors(tx, batch);
  const drafts = rows.map((row) => ({ previous: row, content: row }));
  await saveItems(context, tx, drafts, { shouldAlert: false });
  // It also applies a change in how cards are built, which changes no item.
  await refreshStories(
    context,
    tx,
    rows.map((row) => row.storyId),
  );
  return rows.at(-1)?.id ?? null;
}

const ITEM_RECLASSIFICATION: Reclassification = {
  subject: "items",
  computeVersion: computeDerivationVersion,
  applyNextBatch: reclassifyNextItems,
};

export function requestReclassification(context: Context): Promise<void> {
  return requestVersion(context, ITEM_RECLASSIFICATION);
}

export function reclassifyItems(context: Context, signal: AbortSignal): Promise<void> {
  return runDuePasses(context, ITEM_RECLASSIFICATION, signal);
}
