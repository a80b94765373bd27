import { z } from "zod";

import { getItemRangeStart } from "../store-records.ts";
import type { NvdPageCounts } from "./parse-nvd-page.ts";

const windowSchema = z.object({
  start: z.coerce.date(),
  end: z.coerce.date(),
  /** The start index of the next page; null once the window is complete. */
  startIndex: z.int().nullable(),
  /** The total that the previous page reported. */
  totalResults: z.int(),
  /** When the previous page was stored. */
  readAt: z.coerce.date(),
});

/** The date range that a pass is reading, or read last. */
export type DateWindow = z.output<typeof windowSchema>;

const syncCursorSchema = z.object({
  firstSyncAt: z.coerce.date(),
  /** Keyed by pass id. */
  windows: z.record(z.string(), windowSchema),
});

/** The position of every pass. It is stored after each page. */
export type SyncCursor = z.output<typeof syncCursorSchema>;

export function openWindow(start: Date, end: Date, now: Date): DateWindow {
  return { start, end, startIndex: 0, totalResults: 0, readAt: now };
}

export function readSyncCursor(storedCursor: string | null, now: Date): SyncCursor {
  if (storedCursor !== null) return syncCursorSchema.parse(JSON.parse(storedCursor));
  return {
    firstSyncAt: now,
    windows: { firstImport: openWindow(getItemRangeStart(now), now, now) },
  };
}

/** A pass that has never run is treated as having read up to the first sync. */
export function getWindow({ firstSyncAt, windows }: SyncCursor, passId: string): DateWindow {
  return (
    windows[passId] ?? { ...openWindow(firstSyncAt, firstSyncAt, firstSyncAt), startIndex: null }
  );
}

/**
 * A record that is modified during paging leaves the window and shifts the later ones forward, so
 * the index is reduced by the decrease in `totalResults`.
 */
export function getNextIndex(window: DateWindow, page: NvdPageCounts): number | null {
  const pageIndex = window.startIndex ?? 0;
  const lostCount = window.totalResults - page.totalResults;
  if (lostCount > 0) return Math.max(pageIndex - lostCount, 0);

  const nextIndex = pageIndex + page.recordCount;
  return nextIndex < page.totalResults ? nextIndex : null;
}
