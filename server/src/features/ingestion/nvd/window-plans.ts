import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { max } from "date-fns/max";
import { subHours } from "date-fns/subHours";

import { getWindow } from "./sync-cursor.ts";
import type { WindowPlan } from "./window-pass.ts";

/** How long after its timestamp a record may become visible and still be read by the next poll. */
export const VISIBILITY_DELAY_HOURS = 12;
/** An older publication alerts no one, so it is left to the modifications pass. */
const MAX_PUBLICATION_AGE_HOURS = 7 * 24;
const PUBLICATION_CHECK_SECONDS = 30;
/** A larger window contains a bulk edit, which is too large to download on every poll. */
const MAX_REREAD_RECORD_COUNT = 10_000;
const MASS_EDIT_REREAD_SECONDS = 3600;
const DAILY_REREAD_HOURS = 7 * 24;

/** New CVEs, at the start of every poll and between the pages of a backlog. */
export const PUBLICATIONS: WindowPlan = {
  id: "publications",
  dateField: "pub",
  getNextRange({ previous, now, hasOpenedWindow, poll }) {
    const idleSeconds = differenceInSeconds(now, previous.readAt);
    const checkSeconds = Math.min(PUBLICATION_CHECK_SECONDS, poll.source.pollIntervalSeconds);
    if (hasOpenedWindow && idleSeconds < checkSeconds) return null;
    const start = subHours(previous.end, VISIBILITY_DELAY_HOURS);
    return { start: max([start, subHours(now, MAX_PUBLICATION_AGE_HOURS)]), end: now };
  },
};

/** The CVEs of the 90 days before the first sync. `readSyncCursor` opens its only window. */
export const FIRST_IMPORT: WindowPlan = {
  id: "firstImport",
  dateField: "pub",
  getNextRange: () => null,
};

/** Every change since the previous window. */
export const MODIFICATIONS: WindowPlan = {
  id: "modifications",
  dateField: "lastMod",
  getNextRange({ previous, now, hasOpenedWindow, poll }) {
    if (hasOpenedWindow && previous.end >= poll.startedAt) return null;
    return { start: previous.end, end: now };
  },
};

/** The hours before the modifications window, for changes that became visible late. */
export const LATE_MODIFICATIONS: WindowPlan = {
  id: "lateModifications",
  dateField: "lastMod",
  getNextRange({ previous, now, hasOpenedWindow, poll }) {
    const isPaused =
      previous.totalResults > MAX_REREAD_RECORD_COUNT &&
      differenceInSeconds(now, previous.readAt) < MASS_EDIT_REREAD_SECONDS;
    if (hasOpenedWindow || isPaused) return null;
    const end = getWindow(poll.cursor, MODIFICATIONS.id).start;
    return { start: subHours(end, VISIBILITY_DELAY_HOURS), end };
  },
};

/** Rereads the last days, for records that the other passes missed. */
export const DAILY_REREAD: WindowPlan = {
  id: "dailyReread",
  dateField: "lastMod",
  getNextRange({ previous, now }) {
    if (previous.end > subHours(now, 24)) return null;
    return { start: subHours(previous.end, DAILY_REREAD_HOURS), end: now };
  },
};
