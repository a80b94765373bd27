import { randomUUID } from "node:crypto";

import { uniq } from "es-toolkit";

import { mapInSlices } from "../../lib/map-in-slices.ts";
import { compareSeverities } from "../../lib/severity.ts";
import { limitStatements } from "../products/flaw-statements.ts";
import { hashContent, type HashedEntry, hashUrl } from "./entry-hashes.ts";
import type { ItemDraft } from "./save-items.ts";
import type { ItemEntryRow } from "./tables.ts";

/** Copies beyond this are not recorded, because every merge into an item reads all its entries. */
const MAX_ENTRY_COUNT_PER_ITEM = 100;

export type EntryOutcome = "stored" | "updated" | "merged" | "unchanged";

/** An entry with its origin and the digests by which it can merge. */
export interface IncomingEntry extends HashedEntry {
  sourceId: string;
  fetchedAt: Date;
  contentHash: string;
  urlHash: string;
  /** The hashes of `url` and `alternateUrls`. */
  mergeUrlHashes: string[];
}

/** An item with every source's entry for it. */
export interface MergeTarget extends ItemDraft {
  entryRows: ItemEntryRow[];
}

export interface MergeResult {
  outcomes: EntryOutcome[];
  drafts: ItemDraft[];
  entryRows: ItemEntryRow[];
}

export function toIncomingEntry(
  entry: HashedEntry,
  sourceId: string,
  fetchedAt: Date,
): IncomingEntry {
  const contentHash = hashContent(entry, entry.publishedAt ?? fetchedAt);
  const urlHash = hashUrl(entry.url);
  const mergeUrlHashes = [urlHash, ...(entry.alternateUrls ?? []).map(hashUrl)];
  return { ...entry, sourceId, fetchedAt, contentHash, urlHash, mergeUrlHashes };
}

/** Different articles of one source can share a URL, so a URL merges only across sources. */
function findDuplicate(
  targets: MergeTarget[],
  { sourceId, contentHash, mergeUrlHashes }: IncomingEntry,
): MergeTarget | undefined {
  return (
    targets.find(({ entryRows }) => entryRows.some((row) => row.contentHash === contentHash)) ??
    targets.find(
      ({ entryRows, content }) =>
        entryRows.some((row) => mergeUrlHashes.includes(row.urlHash)) &&
        !content.sourceIds.includes(sourceId),
    )
  );
}

function exceedsCopyLimit({ entryRows, content }: MergeTarget, entry: IncomingEntry): boolean {
  return entryRows.length >= MAX_ENTRY_COUNT_PER_ITEM && content.sourceIds.includes(entry.sourceId);
}

function createTarget(entry: IncomingEntry): MergeTarget {
  const { kind, sourceId, fetchedAt, title, summary, url, contentHash } = entry;
  const id = randomUUID();
  return {
    previous: null,
    entryRows: [],
    content: {
      id,
      storyId: id,
      kind,
      sourceId,
      sourceIds: [],
      title,
      headline: entry.headline ?? null,
      summary,
      url,
      contentHash,
      publishedAt: entry.publishedAt ?? fetchedAt,
      publishedDate: entry.publishedDate ?? null,
      epssChange: entry.epssChange ?? null,
      fetchedAt,
      cveIds: [],
      flawStatements: [],
      statedSeverity: null,
      statingSourceId: null,
    },
  };
}

/** Adds or replaces the source's entry in `target`, and returns the entry's new row. */
function applyEntry(
  target: MergeTarget,
  entry: IncomingEntry,
  storedRow: ItemEntryRow | undefined,
): ItemEntryRow {
  const { content } = target;
  const { sourceId, title, headline = null } = entry;
  const { externalIdHash, fingerprint, contentHash, urlHash, url, cveIds, statedSeverity } = entry;
  const isPrimary = storedRow?.isPrimary ?? target.entryRows.length === 0;
  const row = {
    sourceId,
    externalIdHash,
    itemId: content.id,
    isPrimary,
    fingerprint,
    contentHash,
    urlHash,
    url,
    title: entry.title,
    cveIds,
    flawStatements: entry.flawStatements ?? [],
    statedSeverity,
  };
  target.entryRows = [...target.entryRows.filter((other) => other !== storedRow), row];

  const primaryFirstRows = target.entryRows.toSorted(
    (first, second) => Number(second.isPrimary) - Number(first.isPrimary),
  );
  const [statedSeverityRow] = primaryFirstRows
    .filter((other) => other.statedSeverity !== null)
    .toSorted((first, second) =>
      compareSeverities(first.statedSeverity ?? "unknown", second.statedSeverity ?? "unknown"),
    );
  const summary = entry.isChangeNote ? content.summary : entry.summary;
  target.content = {
    ...content,
    ...(isPrimary && { title, headline, summary, url, contentHash }),
    sourceIds: uniq([...content.sourceIds, sourceId]),
    cveIds: uniq(primaryFirstRows.flatMap((other) => other.cveIds)),
    flawStatements: limitStatements(primaryFirstRows.flatMap((other) => other.flawStatements)),
    statedSeverity: statedSeverityRow?.statedSeverity ?? null,
    statingSourceId: statedSeverityRow?.sourceId ?? null,
  };
  return row;
}

/**
 * Decides for each entry whether it edits an item, merges into one or creates one. `storedTargets`
 * are the stored items that share an id, a content hash or a URL with an entry.
 */
export async function mergeEntries(
  entries: IncomingEntry[],
  storedTargets: MergeTarget[],
): Promise<MergeResult> {
  const targets = storedTargets.map((target) => ({ ...target }));
  const changedTargets = new Set<MergeTarget>();
  const entryRows: ItemEntryRow[] = [];

  const outcomes = await mapInSlices(entries, (entry): EntryOutcome => {
    const isOwnRow = (row: ItemEntryRow) =>
      row.externalIdHash === entry.externalIdHash && row.sourceId === entry.sourceId;
    const ownTarget = targets.find((target) => target.entryRows.some(isOwnRow));
    const storedRow = ownTarget?.entryRows.find(isOwnRow);
    if (storedRow?.fingerprint === entry.fingerprint) return "unchanged";

    const existingTarget = ownTarget ?? findDuplicate(targets, entry);
    if (!ownTarget && existingTarget && exceedsCopyLimit(existingTarget, entry)) return "merged";

    const target = existingTarget ?? createTarget(entry);
    entryRows.push(applyEntry(target, entry, storedRow));
    changedTargets.add(target);
    if (existingTarget) return ownTarget ? "updated" : "merged";
    targets.push(target);
    return "stored";
  });

  return { outcomes, drafts: [...changedTargets], entryRows };
}
