import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { subHours } from "date-fns/subHours";
import { subMinutes } from "date-fns/subMinutes";
import { z } from "zod";

import type { NvdPage } from "./parse-nvd-page.ts";

const FIRST_SYNC_HOURS = 90 * 24;
/** NVD refuses a longer date range. */
const MAX_WINDOW_HOURS = 120 * 24;
/** A change can become visible some time after its `lastModified`. */
const OVERLAP_MINUTES = 30;
/** How long after its `published` time a record may first appear and still count as new. */
const PUBLICATION_DELAY_HOURS = 7 * 24;

const syncCursorSchema = z.object({
  /** When the first sync started. */
  firstSyncAt: z.coerce.date(),
  /** The prefix of NVD's date parameters: the first window selects by publication. */
  dateField: z.enum(["pub", "lastMod"]),
  start: z.coerce.date(),
  end: z.coerce.date(),
  /** Of the next page; null once the window is complete. */
  startIndex: z.int().nullable(),
  /** As the previous page reported it. */
  totalResults: z.int(),
});

/** The date window that is being read, or was read last. It is stored after every page. */
export type SyncCursor = z.output<typeof syncCursorSchema>;

export function readSyncCursor(storedCursor: string | null, now: Date): SyncCursor {
  if (storedCursor !== null) return syncCursorSchema.parse(JSON.parse(storedCursor));
  const start = subHours(now, FIRST_SYNC_HOURS);
  return { firstSyncAt: now, dateField: "pub", start, end: now, startIndex: 0, totalResults: 0 };
}

export function openNextWindow(cursor: SyncCursor, now: Date): SyncCursor {
  const start = subMinutes(min([cursor.end, now]), OVERLAP_MINUTES);
  const end = min([addHours(start, MAX_WINDOW_HOURS), now]);
  return { ...cursor, dateField: "lastMod", start, end, startIndex: 0, totalResults: 0 };
}

export function getPageParameters(cursor: SyncCursor): Record<string, string> {
  return {
    [`${cursor.dateField}StartDate`]: cursor.start.toISOString(),
    [`${cursor.dateField}EndDate`]: cursor.end.toISOString(),
    startIndex: String(cursor.startIndex),
    resultsPerPage: "2000",
  };
}

/**
 * A record that is modified during paging leaves the window and shifts the later ones forward, so
 * the cursor steps back by as many records as the total has lost.
 */
export function advanceCursor(cursor: SyncCursor, page: NvdPage): SyncCursor {
  const { totalResults, recordCount } = page;
  const pageIndex = cursor.startIndex ?? 0;
  const lostCount = cursor.totalResults - totalResults;
  if (lostCount > 0)
    return { ...cursor, totalResults, startIndex: Math.max(pageIndex - lostCount, 0) };

  const isLastPage = recordCount === 0 || pageIndex + recordCount >= totalResults;
  return { ...cursor, totalResults, startIndex: isLastPage ? null : pageIndex + recordCount };
}

/**
 * Whether a record on the current page is a publication, as opposed to a change to an older CVE.
 * The window's own start cannot decide it: a new record that is modified at once moves to a later
 * window.
 */
export function isPublication(cursor: SyncCursor, publishedAt: Date): boolean {
  if (cursor.dateField === "pub") return true;
  return publishedAt >= subHours(cursor.firstSyncAt, PUBLICATION_DELAY_HOURS);
}
