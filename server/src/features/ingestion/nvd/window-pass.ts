import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { eq } from "drizzle-orm";

import { sources } from "../../sources/tables.ts";
import type { NvdPass, NvdPoll } from "./nvd-poll.ts";
import type { NvdPageCounts } from "./parse-nvd-page.ts";
import { storePage } from "./store-page.ts";
import { type DateWindow, getNextIndex, getWindow, openWindow } from "./sync-cursor.ts";

/** NVD rejects a longer date range. */
const MAX_WINDOW_HOURS = 120 * 24;

/** Describes a pass that reads one date range after another. */
export interface WindowPlan {
  /** The key of its window in the stored cursor. */
  id: string;
  /** The prefix of NVD's date parameters. */
  dateField: "pub" | "lastMod";
  /** Returns the range that follows the complete window `previous`, or null when none is due. */
  getNextRange(state: {
    previous: DateWindow;
    now: Date;
    /** The pass has started a window during this poll. */
    hasOpenedWindow: boolean;
    poll: NvdPoll;
  }): { start: Date; end: Date } | null;
}

/** Stores the pass's position after `page`. */
export async function saveWindow(
  { context, source, cursor }: NvdPoll,
  passId: string,
  window: DateWindow,
  page: NvdPageCounts,
): Promise<void> {
  cursor.windows[passId] = {
    ...window,
    startIndex: getNextIndex(window, page),
    totalResults: page.totalResults,
    readAt: context.clock.now(),
  };
  const syncCursor = JSON.stringify(cursor);
  await context.db.update(sources).set({ syncCursor }).where(eq(sources.id, source.id));
}

export function createWindowPass(poll: NvdPoll, plan: WindowPlan): NvdPass {
  const { context, client, cursor } = poll;
  let hasOpenedWindow = false;

  function openNextWindow(previous: DateWindow): DateWindow | null {
    const now = context.clock.now();
    const range = plan.getNextRange({ previous, now, hasOpenedWindow, poll });
    if (range === null) return null;
    // `start` is after `end` when another server's clock is ahead.
    const start = min([range.start, range.end]);
    return openWindow(start, min([addHours(start, MAX_WINDOW_HOURS), range.end]), now);
  }

  return {
    id: plan.id,
    async readPage() {
      const previous = getWindow(cursor, plan.id);
      const window = previous.startIndex === null ? openNextWindow(previous) : previous;
      if (window === null) return null;

      const page = await client.fetchPage({
        [`${plan.dateField}StartDate`]: window.start.toISOString(),
        [`${plan.dateField}EndDate`]: window.end.toISOString(),
        startIndex: String(window.startIndex),
      });
      const counts = await storePage(poll, page);

      hasOpenedWindow ||= window !== previous;
      await saveWindow(poll, plan.id, window, page);
      return counts;
    },
  };
}
