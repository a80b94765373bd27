import { subHours } from "date-fns/subHours";
import { and, eq, sql } from "drizzle-orm";

import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { SEVERITIES, type Severity } from "../../lib/severity.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { formatMatchKey, toFrameworkItemRow } from "../frameworks/framework-items.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { searchDocuments } from "../search/tables.ts";
import { buildSearchVector } from "./search-text.ts";
import { itemProducts, type ItemRow, items } from "./tables.ts";

const UNSCORED_EPSS_RANK = -1;

/** The earliest publication time that any tier can search. */
export function getSearchIndexStart(now: Date): Date {
  const windowDays = Object.values(TIER_LIMITS).map((limits) => limits.searchWindowDays);
  return subHours(now, 24 * Math.max(...windowDays));
}

export function getSeverityRank(severity: Severity): number {
  return SEVERITIES.length - SEVERITIES.indexOf(severity);
}

function toSearchDocument(item: ItemRow): typeof searchDocuments.$inferInsert {
  return {
    itemId: item.id,
    publishedAt: item.publishedAt,
    fetchedAt: item.fetchedAt,
    epssRank: item.epss ?? UNSCORED_EPSS_RANK,
    severityRank: getSeverityRank(item.severity),
    searchVector: buildSearchVector(
      item.title,
      [item.summary, ...item.productNames, ...item.cveIds],
      {
        cve: item.cveIds,
        product: item.products.map(({ id }) => id),
        severity: [item.severity],
        exploitation: item.exploitation === "none" ? [] : [item.exploitation],
        source: item.sourceIds,
        tag: item.tags,
        framework: item.frameworkMatches.map(formatMatchKey),
      },
    ),
  };
}

function toProductRows(item: ItemRow): (typeof itemProducts.$inferInsert)[] {
  return item.products.map(({ id }) => ({
    itemId: item.id,
    productId: id,
    publishedAt: item.publishedAt,
    isNews: item.kind !== "epss_increase" && !item.feedViews.includes("all_cves"),
  }));
}

/** Deletes the search, framework and product rows of items, before they are indexed again. */
export async function unindexItems(executor: Executor, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  await executor.delete(searchDocuments).where(equalsAny(searchDocuments.itemId, itemIds));
  await executor.delete(frameworkItems).where(equalsAny(frameworkItems.itemId, itemIds));
  await executor.delete(itemProducts).where(equalsAny(itemProducts.itemId, itemIds));
}

/** Writes the search, framework and product rows of items, in the transaction that wrote them. */
export async function indexItems(executor: Executor, rows: ItemRow[], now: Date): Promise<void> {
  const indexStart = getSearchIndexStart(now);
  const visibleRows = rows.filter((row) => !row.isHidden);
  const searchableRows = visibleRows.filter((row) => row.publishedAt >= indexStart);
  const documents = await mapInSlices(searchableRows, toSearchDocument);
  await upsertRows(executor, searchDocuments, ["itemId"], documents);
  const frameworkRows = visibleRows
    .filter((row) => row.frameworkMatches.length > 0)
    .map(toFrameworkItemRow);
  await upsertRows(executor, frameworkItems, ["itemId"], frameworkRows);
  const productRows = visibleRows.flatMap(toProductRows);
  await upsertRows(executor, itemProducts, ["itemId", "productId"], productRows);
}

export async function updateEpssRanks(executor: Executor, itemIds: string[]): Promise<void> {
  await executor
    .update(searchDocuments)
    .set({ epssRank: sql`coalesce(${items.epss}, ${UNSCORED_EPSS_RANK})` })
    .from(items)
    .where(and(eq(items.id, searchDocuments.itemId), equalsAny(searchDocuments.itemId, itemIds)));
}

/** Rewrites the search vectors that differ from what the current tokeniser builds for `rows`. */
export async function updateSearchVectors(executor: Executor, rows: ItemRow[]): Promise<void> {
  await executor.execute(sql`
    update ${searchDocuments} set search_vector = input."searchVector"
    from jsonb_to_recordset(${JSON.stringify(rows.map(toSearchDocument))})
      as input("itemId" uuid, "searchVector" tsvector)
    where item_id = input."itemId" and search_vector <> input."searchVector"`);
}
