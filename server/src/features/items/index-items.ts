import { subHours } from "date-fns";
import { inArray, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { itemFrameworks } from "../frameworks/tables.ts";
import { searchDocuments } from "../search/tables.ts";
import { buildSearchVector } from "./search-text.ts";
import type { ItemRow } from "./tables.ts";

const BATCH_SIZE = 2000;

export type IndexedItem = Pick<
  ItemRow,
  | "id"
  | "sourceIds"
  | "title"
  | "summary"
  | "publishedAt"
  | "fetchedAt"
  | "cveIds"
  | "severity"
  | "epss"
  | "productNames"
  | "tags"
  | "frameworkMatches"
  | "isHidden"
>;

/** The earliest publication time that any tier can search. */
export function getSearchIndexStart(now: Date): Date {
  const windowDays = Object.values(TIER_LIMITS).map((limits) => limits.searchWindowDays);
  return subHours(now, 24 * Math.max(...windowDays));
}

function toSearchDocumentRecord(item: IndexedItem): object {
  return {
    item_id: item.id,
    published_at: item.publishedAt,
    fetched_at: item.fetchedAt,
    epss_rank: item.epss ?? -1,
    severity_rank: SEVERITIES.length - SEVERITIES.indexOf(item.severity),
    search_vector: buildSearchVector(
      [item.title, item.summary, ...item.productNames, ...item.cveIds],
      {
        cve: item.cveIds,
        severity: [item.severity],
        source: item.sourceIds,
        tag: item.tags,
        framework: item.frameworkMatches.map((match) => `${match.id}/${match.matchType}`),
      },
    ),
  };
}

function toItemFrameworkRecords(item: IndexedItem): object[] {
  return item.frameworkMatches.map((match) => ({
    item_id: item.id,
    framework_id: match.id,
    match_type: match.matchType,
    published_at: item.publishedAt,
  }));
}

/** Records are keyed by column name and sent as one parameter, which is faster than `VALUES`. */
async function replaceRecords(
  executor: Executor,
  table: typeof searchDocuments | typeof itemFrameworks,
  itemIds: string[],
  records: object[],
): Promise<void> {
  await executor.delete(table).where(inArray(table.itemId, itemIds));
  if (records.length === 0) return;
  await executor.execute(sql`
    insert into ${table}
    select * from json_populate_recordset(null::${table}, ${JSON.stringify(records)})
  `);
}

/** Rewrites the search documents and framework rows of items, in the transaction that wrote them. */
export async function indexItems(
  executor: Executor,
  writtenItems: IndexedItem[],
  now: Date,
): Promise<void> {
  const indexStart = getSearchIndexStart(now);
  for (const batch of chunk(writtenItems, BATCH_SIZE)) {
    const itemIds = batch.map((item) => item.id);
    const visibleItems = batch.filter((item) => !item.isHidden);
    const documents = visibleItems
      .filter((item) => item.publishedAt >= indexStart)
      .map(toSearchDocumentRecord);
    const matches = visibleItems.flatMap(toItemFrameworkRecords);
    await replaceRecords(executor, searchDocuments, itemIds, documents);
    await replaceRecords(executor, itemFrameworks, itemIds, matches);
  }
}
