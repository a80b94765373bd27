import { differenceInCalendarDays, differenceInHours, format, isSameDay } from "date-fns";
import { daysInWeek } from "date-fns/constants";
import { uniqBy } from "es-toolkit";

import type { InboxEntry } from "@/lib/api/types";
import { formatAge, formatShortDate } from "@/lib/format/dates";

export type InboxRow =
  | { type: "day"; key: string; label: string }
  | { type: "entry"; key: string; entry: InboxEntry };

function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return dayCount < daysInWeek ? format(timestamp, "EEEE") : formatShortDate(timestamp, now);
}

/** Returns "19m" within the hour, and otherwise "06:40", since the heading shows the day. */
export function formatEntryTime(timestamp: string, now: Date): string {
  return differenceInHours(now, timestamp) < 1
    ? formatAge(timestamp, now)
    : format(timestamp, "HH:mm");
}

/** Returns "06:40" for today, and otherwise "13 Jan, 06:40". */
export function formatAlertTime(timestamp: string, now: Date): string {
  const time = format(timestamp, "HH:mm");
  return isSameDay(timestamp, now) ? time : `${formatShortDate(timestamp, now)}, ${time}`;
}

/** Inserts a heading before the first entry of each local day. `entries` is ordered newest first. */
export function buildInboxRows(entries: InboxEntry[], now: Date): InboxRow[] {
  // A story can repeat when one of its items moved to it between two pages.
  const uniqueEntries = uniqBy(entries, ({ storyId }) => storyId);
  return uniqueEntries.flatMap((entry, index): InboxRow[] => {
    const entryRow: InboxRow = { type: "entry", key: entry.storyId, entry };
    const previousEntry = uniqueEntries[index - 1];
    if (previousEntry && isSameDay(previousEntry.createdAt, entry.createdAt)) return [entryRow];
    const label = formatDay(entry.createdAt, now);
    return [{ type: "day", key: `day.${entry.storyId}`, label }, entryRow];
  });
}
