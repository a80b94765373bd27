import { differenceInCalendarDays, format, parseISO } from "date-fns";

import type { ItemSummary } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface KevDeadline {
  label: string;
  /** The due date is today or tomorrow, or is in the past. */
  isUrgent: boolean;
}

const MAX_OVERDUE_DAYS = 30;

/** Returns the time left to `dueDate`, or null once it is over `MAX_OVERDUE_DAYS` in the past. */
export function getKevDeadline(dueDate: string | null, now: Date): KevDeadline | null {
  if (dueDate === null) return null;
  const daysLeft = differenceInCalendarDays(parseISO(dueDate), now);
  if (daysLeft < -MAX_OVERDUE_DAYS) return null;
  if (daysLeft < 0) return { label: `${formatCount(-daysLeft, "day")} overdue`, isUrgent: true };
  if (daysLeft === 0) return { label: "Due today", isUrgent: true };
  if (daysLeft === 1) return { label: "Due tomorrow", isUrgent: true };
  return { label: `Due in ${daysLeft} days`, isUrgent: false };
}

/** Returns the first of the ascending `dueDates` that is not before `today`, else the last. */
export function selectDueDate(dueDates: string[], today: string): string | null {
  return dueDates.find((dueDate) => dueDate >= today) ?? dueDates.at(-1) ?? null;
}

/** The item's own `kevDueDate` is as of its download, which can be days ago. */
export function getItemDeadline({ kevDueDates }: ItemSummary, now: Date): KevDeadline | null {
  return getKevDeadline(selectDueDate(kevDueDates, format(now, "yyyy-MM-dd")), now);
}
