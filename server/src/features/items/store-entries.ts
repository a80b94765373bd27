import { and, eq, ne, or, sql } from "drizzle-orm";
import { groupBy, partition, sum, uniq, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import { loadCveFacts } from "./cve-facts.ts";
import { hashEntry, hashExternalId } from "./entry-hashes.ts";
import type { Entry } from "./entry.ts";
import { splitIntoBatches } from "./item-batches.ts";
import {
  type EntryOutcome,
  type IncomingEntry,
  mergeEntries,
  type MergeTarget,
  toIncomingEntry,
} from "./merge-entries.ts";
import { runPlannedWrite } from "./planned-write.ts";
import { replaceEntryIds } from "./replace-entry-ids.ts";
import {
  type AlertOptions,
  deriveItemWrites,
  propagateWrites,
  writeItemRows,
} from "./save-items.ts";
import { itemEntries, items } from "./tables.ts";

/** The four counts add up to the number of entries. */
export type StoreCounts = Record<EntryOutcome, number>;

async function loadFingerprints(
  executor: Executor,
  sourceId: string,
  externalIdHashes: string[],
): Promise<Map<string, string>> {
  const rows = await executor
    .select({ externalIdHash: itemEntries.externalIdHash, fingerprint: itemEntries.fingerprint })
    .from(itemEntries)
    .where(
      and(
        eq(itemEntries.sourceId, sourceId),
        equalsAny(itemEntries.externalIdHash, externalIdHashes),
      ),
    );
  return new Map(rows.map((row) => [row.externalIdHash, row.fingerprint]));
}

async function loadMergeTargets(
  executor: Executor,
  sourceId: string,
  entries: IncomingEntry[],
): Promise<MergeTarget[]> {
  const matchHash = (key: "externalIdHash" | "contentHash") =>
    equalsAny(
      itemEntries[key],
      entries.map((entry) => entry[key]),
    );
  const urlHashes = entries.flatMap((entry) => entry.mergeUrlHashes);
  const matchingItemIds = executor
    .select({ itemId: itemEntries.itemId })
    .from(itemEntries)
    .where(
      or(
        and(matchHash("externalIdHash"), eq(itemEntries.sourceId, sourceId)),
        matchHash("contentHash"),
        and(equalsAny(itemEntries.urlHash, urlHashes), ne(itemEntries.sourceId, sourceId)),
      ),
    );
  const entryRows = await executor
    .select()
    .from(itemEntries)
    .where(sql`${itemEntries.itemId} = any(array(${matchingItemIds}))`)
    .orderBy(itemEntries.sourceId, itemEntries.externalIdHash);
  if (entryRows.length === 0) return [];

  const entryRowsByItemId = groupBy(entryRows, (row) => row.itemId);
  const itemRows = await executor
    .select()
    .from(items)
    .where(equalsAny(items.id, Object.keys(entryRowsByItemId)))
    .orderBy(items.publishedAt, items.id);
  return itemRows.toReversed().map((row) => ({
    previous: row,
    content: row,
    entryRows: entryRowsByItemId[row.id] ?? [],
  }));
}

async function writeEntries(
  context: Context,
  sourceId: string,
  entries: IncomingEntry[],
  options: AlertOptions,
): Promise<EntryOutcome[]> {
  const { outcomes } = await runPlannedWrite(context, {
    async loadInputs(executor) {
      const targets = await loadMergeTargets(executor, sourceId, entries);
      const allEntries = [...entries, ...targets.flatMap(({ entryRows }) => entryRows)];
      const cveIds = uniq(allEntries.flatMap((entry) => entry.cveIds));
      return { targets, factsByCveId: await loadCveFacts(executor, cveIds) };
    },
    async buildPlan({ targets, factsByCveId }) {
      const { drafts, ...result } = await mergeEntries(entries, targets);
      const writes = await deriveItemWrites(context, drafts, factsByCveId);
      const [inserts, updates] = partition(writes, ({ previous }) => previous === null);
      return { ...result, inserts, updates };
    },
    insertNewRows: (tx, { inserts }) => writeItemRows(context, tx, inserts),
    async applyPlan(tx, { inserts, updates, entryRows }) {
      await writeItemRows(context, tx, updates);
      await propagateWrites(context, tx, [...inserts, ...updates], options);
      await upsertRows(tx, itemEntries, ["externalIdHash", "sourceId"], entryRows);
    },
  });
  return outcomes;
}

/**
 * Stores new entries as items, merges duplicates and applies edits. Storing the same entries again
 * takes no lock and writes nothing. Of entries that share an `externalId`, the first is used.
 */
export async function storeEntries(
  context: Context,
  source: SourceDefinition,
  entries: Entry[],
  options: AlertOptions,
): Promise<StoreCounts> {
  const uniqueEntries = uniqBy(entries, (entry) => entry.externalId);
  const batches = splitIntoBatches(uniqueEntries, (entry) => entry.cveIds);
  const listedIdHashes = await mapInSlices(uniqueEntries, (entry) =>
    hashExternalId(entry.externalId),
  );
  const fetchedAt = context.clock.now();
  const counts = { stored: 0, updated: 0, merged: 0 };

  for (const batch of batches) {
    const hashedEntries = await mapInSlices(batch, hashEntry);
    const idHashes = hashedEntries.map((entry) => entry.externalIdHash);
    const fingerprints = await loadFingerprints(context.db, source.id, idHashes);
    const changedEntries = await mapInSlices(
      hashedEntries.filter((entry) => fingerprints.get(entry.externalIdHash) !== entry.fingerprint),
      (entry) => toIncomingEntry(entry, source.id, fetchedAt),
    );
    if (changedEntries.length === 0) continue;

    // The other kinds of entry have ids that never change.
    const newArticles = changedEntries.filter(
      (entry) => entry.kind === "article" && !fingerprints.has(entry.externalIdHash),
    );
    await replaceEntryIds(context.db, source.id, newArticles, listedIdHashes);
    for (const outcome of await writeEntries(context, source.id, changedEntries, options)) {
      if (outcome !== "unchanged") counts[outcome] += 1;
    }
  }
  return { ...counts, unchanged: entries.length - sum(Object.values(counts)) };
}
