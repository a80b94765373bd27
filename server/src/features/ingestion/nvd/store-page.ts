import { partition } from "es-toolkit";

import { type ImportCounts, sumCounts } from "../importer.ts";
import { getItemRangeStart, storeRecords } from "../store-records.ts";
import type { NvdPoll } from "./nvd-poll.ts";
import type { NvdPage } from "./parse-nvd-page.ts";

/** During the first import, only the CVEs that were published after its start alert. */
export async function storePage(poll: NvdPoll, page: NvdPage): Promise<ImportCounts> {
  const { context, source, cursor, isFirstImport } = poll;
  const [alertingRecords, silentRecords] = partition(
    page.records,
    ({ publishedAt }) => !isFirstImport || new Date(publishedAt ?? 0) > cursor.firstSyncAt,
  );
  // This cannot depend on the pass: any pass can read a new record that becomes visible late.
  const itemRangeStart = getItemRangeStart(cursor.firstSyncAt);
  const options = { source, origin: "nvd", itemRangeStart } as const;
  return sumCounts(
    await storeRecords(context, alertingRecords, { ...options, shouldAlert: true }),
    await storeRecords(context, silentRecords, { ...options, shouldAlert: false }),
    { rejected: page.recordCount - page.records.length },
  );
}
