import { eq } from "drizzle-orm";
import { mergeWith } from "es-toolkit";

import type { Context } from "../../../context.ts";
import type { AlertOptions } from "../../items/save-items.ts";
import { findStoredExternalIds, storeEntries } from "../../items/store-entries.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { sources } from "../../sources/tables.ts";
import { type ImportCounts, type Importer, ZERO_COUNTS } from "../importer.ts";
import { saveCves } from "../save-cves.ts";
import { listUnresolvedCveIds, lookUpCves } from "./look-up-cves.ts";
import { createNvdClient, type NvdClient } from "./nvd-client.ts";
import type { NvdPage } from "./parse-nvd-page.ts";
import {
  advanceCursor,
  getPageParameters,
  isPublication,
  openNextWindow,
  readSyncCursor,
  type SyncCursor,
} from "./sync-cursor.ts";

/** Three minutes of requests without an API key, so that a backlog does not delay the sync. */
const MAX_LOOKUPS_PER_POLL = 30;

/** A record that updates its CVE but has no item, and gets none, counts as filtered. */
async function storePage(
  context: Context,
  source: SourceDefinition,
  cursor: SyncCursor,
  { records, recordCount }: NvdPage,
  options: AlertOptions,
): Promise<ImportCounts> {
  // CVEs first, so that a new item is matched with its score and products.
  await saveCves(
    context,
    records.map(({ cve }) => cve),
    options,
  );

  const ids = records.map(({ cve }) => cve.id);
  const idsWithItem = await findStoredExternalIds(context.db, source.id, ids);
  const entries = records
    .filter(({ cve }) => !cve.isRejected)
    .filter(({ cve }) => idsWithItem.has(cve.id) || isPublication(cursor, cve.publishedAt))
    .map(({ entry }) => entry);
  return {
    ...(await storeEntries(context, source, entries, options)),
    filtered: records.length - entries.length,
    rejected: recordCount - records.length,
  };
}

/** A failure does not fail the poll, whose backoff would delay new CVEs; the next poll retries. */
async function resolveNamedCves(
  context: Context,
  client: NvdClient,
  options: AlertOptions,
): Promise<void> {
  try {
    for (let lookupCount = 0; lookupCount < MAX_LOOKUPS_PER_POLL; lookupCount += 1) {
      const cveIds = await listUnresolvedCveIds(context);
      if (cveIds.length === 0) return;
      await lookUpCves(context, client, cveIds, options);
    }
  } catch (error) {
    context.logger.warn({ error }, "NVD lookup failed");
  }
}

/** Syncs up to the poll's start, then looks up the other CVEs that items name. */
export const importNvd: Importer = async (context, source, state) => {
  const client = createNvdClient(context, source);
  const options = { shouldAlert: state.lastSuccessAt !== null };
  const now = context.clock.now();
  const counts = { ...ZERO_COUNTS };

  let cursor = readSyncCursor(state.syncCursor, now);
  do {
    if (cursor.startIndex === null) cursor = openNextWindow(cursor, now);
    const page = await client.fetchPage(getPageParameters(cursor));
    const pageCounts = await storePage(context, source, cursor, page, options);
    mergeWith(counts, pageCounts, (total: number, count: number) => total + count);

    cursor = advanceCursor(cursor, page);
    const syncCursor = JSON.stringify(cursor);
    await context.db.update(sources).set({ syncCursor }).where(eq(sources.id, source.id));
  } while (cursor.startIndex !== null || cursor.end < now);

  await resolveNamedCves(context, client, options);
  return { counts };
};
