import { subHours } from "date-fns/subHours";
import { and, eq } from "drizzle-orm";
import { difference, isEqual, pick, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { getBatchPriority, PRIORITIES } from "../alerts/jobs.ts";
import { isRescoringItems } from "../epss/imported-days.ts";
import { assignStoriesJob } from "../stories/jobs.ts";
import { enqueueTaskSync } from "../tasks/jobs.ts";
import { refreshStories } from "./cards/refresh-stories.ts";
import { type CveFacts, loadCveFacts } from "./cve-facts.ts";
import { type DerivedFields, deriveItem } from "./derive-item.ts";
import { indexItems, unindexItems } from "./index-items.ts";
import { splitIntoBatches } from "./item-batches.ts";
import { type ItemChange, MATCH_FIELD_NAMES } from "./item-change.ts";
import { itemCves, type ItemRow, items } from "./tables.ts";

/** A change to an item that was fetched longer ago than this alerts no one and keeps its story. */
const CHANGE_WINDOW_HOURS = 30 * 24;

const STORY_INPUT_NAMES = ["title", "summary", "cveIds", "products", "isHidden"] as const;

export interface AlertOptions {
  /** False for a source's first import and for reclassification. */
  shouldAlert: boolean;
}

/** An item as it should be stored, without the fields that `deriveItem` computes. */
export interface ItemDraft {
  previous: ItemRow | null;
  content: Omit<ItemRow, keyof DerivedFields>;
}

interface ItemWrite {
  previous: ItemRow | null;
  current: ItemRow;
}

export function toItemChange({ previous, current }: ItemWrite): ItemChange {
  return {
    itemId: current.id,
    kind: current.kind,
    publishedAt: current.publishedAt.toISOString(),
    fetchedAt: current.fetchedAt.toISOString(),
    // No rule has been matched against the values of a hidden item.
    previous: previous && !previous.isHidden ? pick(previous, MATCH_FIELD_NAMES) : null,
    current: pick(current, MATCH_FIELD_NAMES),
  };
}

function ignoreEpssChange({ previous, current }: ItemWrite): ItemWrite {
  return { previous: previous && { ...previous, epss: current.epss }, current };
}

/**
 * Any write applies the current EPSS scores, and `applyEpssScores` then finds no difference. A
 * write without alerts therefore still sends its score changes, and no others, to rule matching.
 */
function listEpssChanges(writes: ItemWrite[]): ItemWrite[] {
  return writes.flatMap(({ previous, current }) =>
    previous && previous.epss !== current.epss && isEqual(previous.cveIds, current.cveIds)
      ? { previous: { ...current, epss: previous.epss }, current }
      : [],
  );
}

async function listAlertingChanges(
  tx: Transaction,
  writes: ItemWrite[],
  now: Date,
): Promise<ItemChange[]> {
  if (writes.length === 0) return [];
  // A new EPSS model alerts no one, even where another write is the first to apply its scores.
  const comparableWrites = (await isRescoringItems(tx)) ? writes.map(ignoreEpssChange) : writes;
  return comparableWrites
    .map((write) => ({ ...toItemChange(write), changedAt: now.toISOString() }))
    .filter(({ previous, current }) => !isEqual(previous, current));
}

/** An item of the last hour is included too: its first job may still be queued after this one. */
function needsAssignment({ previous, current }: ItemWrite, now: Date): boolean {
  if (previous === null || current.fetchedAt >= subHours(now, 1)) return true;
  return STORY_INPUT_NAMES.some((name) => !isEqual(previous[name], current[name]));
}

async function enqueueAssignment(
  context: Context,
  tx: Transaction,
  writes: ItemWrite[],
  { shouldAlert }: AlertOptions,
): Promise<void> {
  const now = context.clock.now();
  const windowStart = subHours(now, CHANGE_WINDOW_HOURS);
  const recentWrites = writes.filter(
    ({ current }) => !current.isHidden && current.fetchedAt >= windowStart,
  );
  const itemIds = recentWrites
    .filter((write) => needsAssignment(write, now))
    .map(({ current }) => current.id);
  const alertingWrites = shouldAlert ? recentWrites : listEpssChanges(recentWrites);
  const changes = await listAlertingChanges(tx, alertingWrites, now);
  if (itemIds.length === 0 && changes.length === 0) return;
  const priority = changes.length > 0 ? getBatchPriority(changes) : PRIORITIES.otherBurst;
  const request = { data: { itemIds, changes }, priority };
  await enqueueJobs(context.jobQueue, tx, assignStoriesJob, [request]);
}

async function updateCveLinks(tx: Transaction, writes: ItemWrite[]): Promise<void> {
  const addedLinks = writes.flatMap(({ previous, current }) =>
    difference(current.cveIds, previous?.cveIds ?? []).map((cveId) => ({
      cveId,
      itemId: current.id,
    })),
  );
  await upsertRows(tx, itemCves, ["cveId", "itemId"], addedLinks);

  for (const { previous, current } of writes) {
    const removedIds = difference(previous?.cveIds ?? [], current.cveIds);
    if (removedIds.length === 0) continue;
    await tx
      .delete(itemCves)
      .where(and(eq(itemCves.itemId, current.id), equalsAny(itemCves.cveId, removedIds)));
  }
}

/** A CVE without a score takes its severity from the items that name no other CVE. */
function listRatedCveIds(writes: ItemWrite[]): string[] {
  return writes.flatMap(({ previous, current }) =>
    current.cveIds.length === 1 && !current.cvssScore && current.severity !== previous?.severity
      ? current.cveIds
      : [],
  );
}

/** Returns the items that differ from their stored row once they are derived. */
export async function deriveItemWrites(
  context: Context,
  drafts: ItemDraft[],
  factsByCveId: Map<string, CveFacts>,
): Promise<ItemWrite[]> {
  const writes = await mapInSlices(drafts, ({ previous, content }) => {
    const sources = content.sourceIds.flatMap((id) => context.sources.get(id) ?? []);
    const cves = content.cveIds.flatMap((id) => factsByCveId.get(id) ?? []);
    return { previous, current: { ...content, ...deriveItem(content, sources, cves) } };
  });
  return writes.filter(({ previous, current }) => !isEqual(previous, current));
}

/** Updates the story cards of stored items, and enqueues the dependent jobs. */
export async function propagateWrites(
  context: Context,
  tx: Transaction,
  writes: ItemWrite[],
  options: AlertOptions,
): Promise<void> {
  const storyIds = writes.map(({ current }) => current.storyId);
  await refreshStories(context, tx, storyIds);
  await enqueueAssignment(context, tx, writes, options);
  await enqueueTaskSync(context, tx, listRatedCveIds(writes));
}

/** Writes the rows of items and of their indexes. `propagateWrites` must follow. */
export async function writeItemRows(
  context: Context,
  tx: Transaction,
  writes: ItemWrite[],
): Promise<void> {
  const rows = writes.map((write) => write.current);
  await upsertRows(tx, items, ["id"], rows);
  const updatedIds = writes.flatMap(({ previous }) => previous?.id ?? []);
  await unindexItems(tx, updatedIds);
  await indexItems(tx, rows, context.clock.now());
  await updateCveLinks(tx, writes);
}

/** Derives and writes any number of drafts. Call it inside `withItemWriteLock`. */
export async function saveItems(
  context: Context,
  tx: Transaction,
  drafts: ItemDraft[],
  options: AlertOptions,
): Promise<void> {
  for (const batch of splitIntoBatches(drafts, ({ content }) => content.cveIds)) {
    const factsByCveId = await loadCveFacts(
      tx,
      uniq(batch.flatMap(({ content }) => content.cveIds)),
    );
    const writes = await deriveItemWrites(context, batch, factsByCveId);
    await writeItemRows(context, tx, writes);
    await propagateWrites(context, tx, writes, options);
  }
}
