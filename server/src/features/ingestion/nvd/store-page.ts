import { partition } from "es-toolkit";

import type { AlertOptions } from "../../items/save-items.ts";
import { storeEntries } from "../../items/store-entries.ts";
import { type ImportCounts, sumCounts } from "../importer.ts";
import { saveCves } from "../save-cves.ts";
import type { NvdPoll } from "./nvd-poll.ts";
import type { NvdPage, ParsedRecord } from "./parse-nvd-page.ts";
import { getItemRangeStart } from "./sync-cursor.ts";

/** A record that updates its CVE but has no item, and gets none, counts as filtered. */
async function storeRecords(
  { context, source, cursor }: NvdPoll,
  records: ParsedRecord[],
  options: AlertOptions,
): Promise<Partial<ImportCounts>> {
  // CVEs first, so that a new item is matched with its score and products.
  await saveCves(
    context,
    records.map(({ cve }) => cve),
    options,
  );

  // The pass cannot decide it: a new record that becomes visible late can be read by any of them.
  const itemRangeStart = getItemRangeStart(cursor.firstSyncAt);
  const entries = records
    .filter(({ cve }) => !cve.isRejected && cve.publishedAt >= itemRangeStart)
    .map(({ entry }) => entry);
  const storeCounts = await storeEntries(context, source, entries, options);
  return { ...storeCounts, filtered: records.length - entries.length };
}

/** During the first import, only the CVEs that were published after its start alert. */
export async function storePage(poll: NvdPoll, page: NvdPage): Promise<ImportCounts> {
  const [alertingRecords, silentRecords] = partition(
    page.records,
    ({ cve }) => !poll.isFirstImport || cve.publishedAt > poll.cursor.firstSyncAt,
  );
  return sumCounts(
    await storeRecords(poll, alertingRecords, { shouldAlert: true }),
    await storeRecords(poll, silentRecords, { shouldAlert: false }),
    { rejected: page.recordCount - page.records.length },
  );
}
