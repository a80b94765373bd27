import { subHours } from "date-fns/subHours";
import { noop, partition } from "es-toolkit";

import type { CveRecord } from "../../cves/cve-record.ts";
import { scheduleRepeatPass } from "../../items/reclassification.ts";
import { sumCounts } from "../importer.ts";
import { saveRecords } from "../save-cves.ts";
import type { NvdPass, NvdPoll } from "./nvd-poll.ts";
import type { NvdPageCounts } from "./parse-nvd-page.ts";
import { getWindow } from "./sync-cursor.ts";
import { saveWindow } from "./window-pass.ts";
import { MODIFICATIONS, VISIBILITY_DELAY_HOURS } from "./window-plans.ts";

const PASS_ID = "history";
const BATCH_SIZE = 200;
const MAX_PENDING_WRITE_COUNT = 2;

interface HistoryPage extends NvdPageCounts {
  validRecordCount: number;
}

/**
 * A change that the sync has not read yet must still alert, so it is not stored here without
 * alerts.
 */
async function storeHistoryRecords(poll: NvdPoll, records: CveRecord[]): Promise<void> {
  const { context, cursor, isFirstImport } = poll;
  const syncedUntil = subHours(getWindow(cursor, MODIFICATIONS.id).end, VISIBILITY_DELAY_HOURS);
  const [recentRecords, pastRecords] = partition(
    records,
    ({ modifiedAt }) => new Date(modifiedAt) > syncedUntil,
  );
  await saveRecords(context, "nvd", pastRecords, { shouldAlert: false, defersFixes: true });
  await saveRecords(context, "nvd", recentRecords, { shouldAlert: !isFirstImport });
}

/** Parses one batch while the previous ones are derived and stored. */
async function importHistoryPage(poll: NvdPoll, startIndex: number): Promise<HistoryPage> {
  const batch: CveRecord[] = [];
  const writes: Promise<void>[] = [];
  let validRecordCount = 0;

  function startWrite(): void {
    const write = storeHistoryRecords(poll, batch.splice(0));
    // A later `await` throws its error, which must not be reported as an unhandled rejection until
    // then.
    write.catch(noop);
    writes.push(write);
  }

  async function addRecord(record: CveRecord): Promise<void> {
    validRecordCount += 1;
    if (batch.push(record) < BATCH_SIZE) return;
    await writes.at(-MAX_PENDING_WRITE_COUNT);
    startWrite();
  }

  try {
    const page = await poll.client.streamPage({ startIndex: String(startIndex) }, addRecord);
    startWrite();
    await Promise.all(writes);
    return { ...page, validRecordCount };
  } finally {
    await Promise.allSettled(writes);
  }
}

/** Reads every record once, oldest first, and creates no item. */
export function createHistoryPass(poll: NvdPoll): NvdPass {
  let isPaused = false;
  return {
    id: PASS_ID,
    isOptional: true,
    async readPage() {
      const window = poll.cursor.windows[PASS_ID] ?? {
        ...getWindow(poll.cursor, PASS_ID),
        startIndex: 0,
      };
      if (window.startIndex === null || isPaused) return null;

      const page = await importHistoryPage(poll, window.startIndex);
      // An empty response indicates an outage, not the end of the history.
      isPaused = page.totalResults === 0;
      if (isPaused) return null;

      // That pass stores the deferred fixes.
      await scheduleRepeatPass(poll.context, "cves");
      await saveWindow(poll, PASS_ID, window, page);
      return sumCounts({
        filtered: page.validRecordCount,
        rejected: page.recordCount - page.validRecordCount,
      });
    },
  };
}
