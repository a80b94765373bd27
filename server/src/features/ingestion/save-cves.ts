import { chunk, isEqual, partition } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import type { CveRecord, RecordCopies, RecordOrigin } from "../cves/cve-record.ts";
import { buildEmptyCve, deriveCve } from "../cves/derive-cve.ts";
import { loadRecordCopies } from "../cves/load-records.ts";
import { mergeRecords } from "../cves/merge-records.ts";
import { addObservedEvents } from "../cves/observe-events.ts";
import { cveRecords, type CveRow, cves } from "../cves/tables.ts";
import { type CveWrite, linkCveProducts, type LinkOptions } from "../follows/link-cve-products.ts";
import { splitIntoBatches } from "../items/item-batches.ts";
import { withItemWriteLock } from "../items/item-lock.ts";
import { refreshItemsForCves } from "../items/refresh-items.ts";
import type { AlertOptions } from "../items/save-items.ts";

const BATCH_SIZE = 250;

type WriteOptions = AlertOptions & LinkOptions;

/** Columns of a CVE that a source states, such as KEV's. */
type CveUpdate = Partial<CveRow> & Pick<CveRow, "id">;

/** A CVE's stored row, and the inputs from which its next row is derived. */
interface CveDraft {
  previous: CveRow | null;
  cve: CveRow;
  copies: RecordCopies;
}

async function loadDrafts(tx: Transaction, cveIds: string[]): Promise<(id: string) => CveDraft> {
  const rows = await tx.select().from(cves).where(equalsAny(cves.id, cveIds));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const copiesById = await loadRecordCopies(tx, cveIds);
  return (id) => {
    const previous = rowsById.get(id) ?? null;
    return { previous, cve: previous ?? buildEmptyCve(id), copies: copiesById.get(id) ?? {} };
  };
}

function deriveWrites(drafts: CveDraft[], { defersFixes }: WriteOptions): Promise<CveWrite[]> {
  return mapInSlices(drafts, ({ previous, cve, copies }) => {
    const record = mergeRecords(copies);
    return { previous, record, current: deriveCve({ cve, record, defersFixes }) };
  });
}

/** The columns from which release 1.0.0 derived what a rule can match. */
const MATCHED_COLUMN_NAMES = [
  "description",
  "isRejected",
  "cvssScore",
  "affectedProducts",
] as const;

/** True when a row of release 1.0.0 gets the record that it came from, and with it a new title. */
function isBackfill({ previous, current }: CveWrite): boolean {
  if (!previous?.isAwaitingNvdCopy || previous.headline !== null) return false;
  return (
    current.headline !== null &&
    MATCHED_COLUMN_NAMES.every((name) => isEqual(previous[name], current[name]))
  );
}

/** Stores the rows with all that follows from them. Every change to a CVE ends here. */
async function writeCves(
  context: Context,
  tx: Transaction,
  writes: CveWrite[],
  options: WriteOptions,
): Promise<void> {
  const changes = writes.filter(({ previous, current }) => !isEqual(previous, current));
  const changedRows = changes.map(({ current }) => current);
  await upsertRows(tx, cves, ["id"], changedRows);
  await linkCveProducts(tx, writes, options);
  const [backfills, updates] = partition(changes, isBackfill);
  const listIds = (list: CveWrite[]): string[] => list.map(({ current }) => current.id);
  // In this order, an item that names a CVE of each kind still alerts.
  await refreshItemsForCves(context, tx, listIds(updates), options);
  await refreshItemsForCves(context, tx, listIds(backfills), { shouldAlert: false });
}

/** Derives the CVEs again from their stored inputs. Call it inside `withItemWriteLock`. */
export async function refreshCves(
  context: Context,
  tx: Transaction,
  cveIds: string[],
  options: WriteOptions,
): Promise<void> {
  for (const batchIds of chunk(cveIds, BATCH_SIZE)) {
    const getDraft = await loadDrafts(tx, batchIds);
    await writeCves(context, tx, await deriveWrites(batchIds.map(getDraft), options), options);
  }
}

/** Applies the updates that change something. Their ids must be distinct. */
export async function saveCves(
  context: Context,
  updates: CveUpdate[],
  options: WriteOptions,
): Promise<void> {
  for (const batch of chunk(updates, BATCH_SIZE)) {
    await withItemWriteLock(context, async (tx) => {
      const cveIds = batch.map(({ id }) => id);
      const getDraft = await loadDrafts(tx, cveIds);
      const drafts = batch
        .map((update) => {
          const draft = getDraft(update.id);
          return { ...draft, cve: { ...draft.cve, ...update } };
        })
        .filter(({ previous, cve }) => !isEqual(previous, cve));
      await writeCves(context, tx, await deriveWrites(drafts, options), options);
    });
  }
}

/** Most records have a few of these, and some have thousands. */
function listRecordParts({ affected, cpeMatches }: CveRecord): object[] {
  return [...cpeMatches, ...affected.flatMap(({ versions }) => versions)];
}

function isNewerCopy(record: CveRecord, storedCopy: CveRecord | undefined): boolean {
  if (storedCopy === undefined) return true;
  return record.modifiedAt >= storedCopy.modifiedAt && !isEqual(record, storedCopy);
}

async function saveRecordBatch(
  context: Context,
  tx: Transaction,
  { origin, records }: { origin: RecordOrigin; records: CveRecord[] },
  options: WriteOptions,
): Promise<CveRow[]> {
  const cveIds = records.map(({ id }) => id);
  const getDraft = await loadDrafts(tx, cveIds);
  const newRecords = records.filter((record) =>
    isNewerCopy(record, getDraft(record.id).copies[origin]),
  );
  const recordRows = newRecords.map((content) => ({ cveId: content.id, origin, content }));
  const drafts = newRecords.map((record) => {
    const { previous, cve, copies } = getDraft(record.id);
    const isAwaitingNvdCopy = cve.isAwaitingNvdCopy && origin !== "nvd";
    // A silent import cannot tell when a record changed.
    const observedEvents = options.shouldAlert
      ? addObservedEvents(cve.observedEvents, copies, { origin, record }, context.clock.now())
      : cve.observedEvents;
    return {
      previous,
      cve: { ...cve, isAwaitingNvdCopy, observedEvents },
      copies: { ...copies, [origin]: record },
    };
  });
  // The database stores the records while the rows are derived.
  const [, writes] = await Promise.all([
    upsertRows(tx, cveRecords, ["cveId", "origin"], recordRows),
    deriveWrites(drafts, options),
  ]);
  await writeCves(context, tx, writes, options);
  const writtenRowsById = new Map(writes.map(({ current }) => [current.id, current]));
  return cveIds.map((id) => writtenRowsById.get(id) ?? getDraft(id).cve);
}

/**
 * Stores the records that are newer than the stored copy from `origin`, and returns the CVE of each
 * record. Their ids must be distinct. It creates no item.
 */
export async function saveRecords(
  context: Context,
  origin: RecordOrigin,
  records: CveRecord[],
  options: WriteOptions,
): Promise<CveRow[]> {
  const rows: CveRow[] = [];
  for (const batch of splitIntoBatches(records, listRecordParts)) {
    const batchRows = await withItemWriteLock(context, (tx) =>
      saveRecordBatch(context, tx, { origin, records: batch }, options),
    );
    rows.push(...batchRows);
  }
  return rows;
}
