import { differenceInCalendarDays, format, isSameDay } from "date-fns";
import { daysInWeek } from "date-fns/constants";

import type { Alert } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";

export type InboxRow =
  | { type: "day"; key: string; label: string }
  | { type: "alert"; key: string; alert: Alert };

function formatDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return dayCount < daysInWeek ? format(timestamp, "EEEE") : formatShortDate(timestamp, now);
}

/** Inserts a heading before the first alert of each local day. `alerts` is ordered newest first. */
export function buildInboxRows(alerts: Alert[], now: Date): InboxRow[] {
  return alerts.flatMap((alert, index): InboxRow[] => {
    const alertRow: InboxRow = { type: "alert", key: alert.id, alert };
    const previousAlert = alerts[index - 1];
    if (previousAlert && isSameDay(previousAlert.createdAt, alert.createdAt)) return [alertRow];
    const key = format(alert.createdAt, "yyyy-MM-dd");
    return [{ type: "day", key, label: formatDay(alert.createdAt, now) }, alertRow];
  });
}
