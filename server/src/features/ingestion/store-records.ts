import { subHours } from "date-fns/subHours";

import type { Context } from "../../context.ts";
import type { CveRecord, RecordOrigin } from "../cves/cve-record.ts";
import type { AlertOptions } from "../items/save-items.ts";
import { storeEntries } from "../items/store-entries.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import { type ImportCounts, sumCounts } from "./importer.ts";
import { buildRecordEntry } from "./record-entry.ts";
import { saveRecords } from "./save-cves.ts";

const MAX_ITEM_AGE_HOURS = 90 * 24;

interface RecordImport extends AlertOptions {
  source: SourceDefinition;
  origin: RecordOrigin;
  /** The earliest publication time that gets an item. */
  itemRangeStart: Date;
}

/** The earliest publication time that gets an item in an import at `importedAt`. */
export function getItemRangeStart(importedAt: Date): Date {
  return subHours(importedAt, MAX_ITEM_AGE_HOURS);
}

/** Stores records with their items. A record that gets no item is counted as filtered. */
export async function storeRecords(
  context: Context,
  records: CveRecord[],
  { source, origin, itemRangeStart, shouldAlert }: RecordImport,
): Promise<ImportCounts> {
  // CVEs first, so that a new item is matched with its score and products.
  const cves = await saveRecords(context, origin, records, { shouldAlert });
  const entries = cves
    .filter(
      ({ isRejected, publishedAt }) => !isRejected && publishedAt && publishedAt >= itemRangeStart,
    )
    .map((cve) => buildRecordEntry(cve, origin, context.clock.now()));
  const storeCounts = await storeEntries(context, source, entries, { shouldAlert });
  return sumCounts(storeCounts, { filtered: records.length - entries.length });
}
