import { subHours } from "date-fns/subHours";
import { partition } from "es-toolkit";

import { sumCounts } from "../importer.ts";
import { saveRecords } from "../save-cves.ts";
import type { NvdPass, NvdPoll } from "./nvd-poll.ts";
import type { NvdPage } from "./parse-nvd-page.ts";
import { getWindow } from "./sync-cursor.ts";
import { saveWindow } from "./window-pass.ts";
import { MODIFICATIONS, VISIBILITY_DELAY_HOURS } from "./window-plans.ts";

const PASS_ID = "history";

/** A change that the sync has yet to read keeps its alert, which storing it silently would lose. */
async function storeHistoryPage(poll: NvdPoll, { records }: NvdPage): Promise<void> {
  const { context, cursor, isFirstImport } = poll;
  const syncedUntil = subHours(getWindow(cursor, MODIFICATIONS.id).end, VISIBILITY_DELAY_HOURS);
  const [recentRecords, pastRecords] = partition(
    records,
    ({ modifiedAt }) => new Date(modifiedAt) > syncedUntil,
  );
  await saveRecords(context, "nvd", pastRecords, { shouldAlert: false });
  await saveRecords(context, "nvd", recentRecords, { shouldAlert: !isFirstImport });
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

      const page = await poll.client.fetchPage({ startIndex: String(window.startIndex) });
      // An empty history is an outage, not the end of the load.
      isPaused = page.totalResults === 0;
      if (isPaused) return null;

      await storeHistoryPage(poll, page);
      await saveWindow(poll, PASS_ID, window, page);
      return sumCounts({
        filtered: page.records.length,
        rejected: page.recordCount - page.records.length,
      });
    },
  };
}
