import { chunk, isEqual, partition } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import type { Executor, Transaction } from "../../db/database.ts";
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
import { runPlannedWrite } from "../items/planned-write.ts";
import { refreshItemsForCves } from "../items/refresh-items.ts";
import type { AlertOptions } from "../items/save-items.ts";
import { enqueueTaskSync } from "../tasks/jobs.ts";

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

async function loadDrafts(executor: Executor, cveIds: string[]): Promise<Map<string, CveDraft>> {
  const rows = await executor.select().from(cves).where(equalsAny(cves.id, cveIds));
  const copiesById = await loadRecordCopies(executor, cveIds);
  return new Map(
    rows.map((row) => [row.id, { previous: row, cve: row, copies: copiesById.get(row.id) ?? {} }]),
  );
}

function getDraft(storedDrafts: Map<string, CveDraft>, id: string): CveDraft {
  return storedDrafts.get(id) ?? { previous: null, cve: buildEmptyCve(id), copies: {} };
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

/**
 * True when a row of release 1.0.0 receives the record that it was derived from, which changes its
 * title.
 */
function isBackfill({ previous, current }: CveWrite): boolean {
  if (!previous?.isAwaitingNvdCopy || previous.headline !== null) return false;
  return (
    current.headline !== null &&
    MATCHED_COLUMN_NAMES.every((name) => isEqual(previous[name], current[name]))
  );
}

/**
 * Stores the rows and updates all data derived from them. Every write of a CVE uses this function.
 */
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
  // Updates come before backfills, so that an item that names a CVE of each kind still alerts.
  await refreshItemsForCves(context, tx, listIds(updates), options);
  await refreshItemsForCves(context, tx, listIds(backfills), { shouldAlert: false });
  await enqueueTaskSync(context, tx, listIds(writes));
}

/** Derives the CVEs again from their stored inputs. Call it inside `withItemWriteLock`. */
export async function refreshCves(
  context: Context,
  tx: Transaction,
  cveIds: string[],
  options: WriteOptions,
): Promise<void> {
  for (const batchIds of chunk(cveIds, BATCH_SIZE)) {
    const storedDrafts = await loadDrafts(tx, batchIds);
    const drafts = batchIds.map((id) => getDraft(storedDrafts, id));
    await writeCves(context, tx, await deriveWrites(drafts, options), options);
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
      const storedDrafts = await loadDrafts(tx, cveIds);
      const drafts = batch
        .map((update) => {
          const draft = getDraft(storedDrafts, update.id);
          return { ...draft, cve: { ...draft.cve, ...update } };
        })
        .filter(({ previous, cve }) => !isEqual(previous, cve));
      await writeCves(context, tx, await deriveWrites(drafts, options), options);
    });
  }
}

/** Most records have a few of these parts, and some have thousands. */
function listRecordParts({ affected, cpeMatches }: CveRecord): object[] {
  return [...cpeMatches, ...affected.flatMap(({ versions }) => versions)];
}

function isNewerCopy(record: CveRecord, storedCopy: CveRecord | undefined): boolean {
  if (storedCopy === undefined) return true;
  return record.modifiedAt >= storedCopy.modifiedAt && !isEqual(record, storedCopy);
}

function applyRecord(
  { previous, cve, copies }: CveDraft,
  copy: { origin: RecordOrigin; record: CveRecord },
  observedAt: Date | null,
): CveDraft {
  const isAwaitingNvdCopy = cve.isAwaitingNvdCopy && copy.origin !== "nvd";
  const observedEvents = observedAt
    ? addObservedEvents(cve.observedEvents, copies, copy, observedAt)
    : cve.observedEvents;
  return {
    previous,
    cve: { ...cve, isAwaitingNvdCopy, observedEvents },
    copies: { ...copies, [copy.origin]: copy.record },
  };
}

async function saveRecordBatch(
  context: Context,
  origin: RecordOrigin,
  records: CveRecord[],
  options: WriteOptions,
): Promise<CveRow[]> {
  const cveIds = records.map(({ id }) => id);
  // An import without alerts cannot determine when a record changed.
  const observedAt = options.shouldAlert ? context.clock.now() : null;
  const plan = await runPlannedWrite(context, {
    loadInputs: (executor) => loadDrafts(executor, cveIds),
    async buildPlan(storedDrafts) {
      const newRecords = records.filter((record) =>
        isNewerCopy(record, storedDrafts.get(record.id)?.copies[origin]),
      );
      const drafts = newRecords.map((record) =>
        applyRecord(getDraft(storedDrafts, record.id), { origin, record }, observedAt),
      );
      return { storedDrafts, newRecords, writes: await deriveWrites(drafts, options) };
    },
    async applyPlan(tx, { newRecords, writes }) {
      const recordRows = newRecords.map((content) => ({ cveId: content.id, origin, content }));
      await upsertRows(tx, cveRecords, ["cveId", "origin"], recordRows);
      await writeCves(context, tx, writes, options);
    },
  });
  const writtenRowsById = new Map(plan.writes.map(({ current }) => [current.id, current]));
  return cveIds.map((id) => writtenRowsById.get(id) ?? getDraft(plan.storedDrafts, id).cve);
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
    rows.push(...(await saveRecordBatch(context, origin, batch, options)));
  }
  return rows;
}
