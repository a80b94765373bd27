import type { Context } from "../../context.ts";
import { createFieldError } from "../../http/api-error.ts";
import { buildPage, decodeCursor, timeKeySchema } from "../../http/pagination.ts";
import { type CsvExport, formatCsv, MAX_EXPORT_ROW_COUNT } from "../../lib/csv.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { parseDateBounds, type SearchRange } from "../search/search-range.ts";
import { listCountedItemIds, loadComplianceItems } from "./compliance-items.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { listEvidenceItemIds } from "./evidence-items.ts";
import { EVIDENCE_COLUMNS, toEvidenceRecords } from "./evidence-record.ts";
import { loadHistoryLookup } from "./item-history.ts";
import type { EvidenceQuery } from "./schemas.ts";

/** Null without `from` and `to`. */
function parseRange(query: EvidenceQuery, now: Date): SearchRange | null {
  const { from, to } = parseDateBounds(query);
  if (from === undefined && to === undefined) return null;
  if (from && to && from > to)
    throw createFieldError("from", "Choose a start that is not after the end.");
  return { from: from ?? new Date(0), to: to ?? now };
}

/** Exports up to 5,000 items of a range of dates, or else of a dashboard count, with a cursor for the rest. */
export async function exportEvidence(
  context: Context,
  pinnedView: ComplianceView,
  query: EvidenceQuery,
): Promise<CsvExport> {
  const view = query.frameworkScope === "all" ? { ...pinnedView, pinnedIds: [] } : pinnedView;
  const range = parseRange(query, view.now);
  const bounds = {
    limit: MAX_EXPORT_ROW_COUNT + 1,
    after: decodeCursor(query.cursor, timeKeySchema),
  };
  const itemIds = range
    ? await listEvidenceItemIds(context, view, query, range, bounds)
    : await listCountedItemIds(context, view, query, bounds);
  const { items: entries, nextCursor } = buildPage(
    await loadComplianceItems(context, view, query, itemIds),
    MAX_EXPORT_ROW_COUNT,
    ({ item }) => [item.publishedAt, item.id],
  );

  const getHistory = await loadHistoryLookup(
    context.db,
    view.list.id,
    entries.map(({ item }) => item),
  );
  const records = (
    await mapInSlices(entries, (entry) => toEvidenceRecords(entry, getHistory(entry.item)))
  ).flat();
  return {
    csvText: formatCsv(EVIDENCE_COLUMNS, records),
    rowCount: records.length,
    isTruncated: nextCursor !== null,
    nextCursor,
  };
}
