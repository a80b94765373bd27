import { differenceInCalendarDays, parseISO } from "date-fns";

import { formatCount } from "@/lib/format/counts";

interface KevDeadline {
  label: string;
  /** The due date is today or tomorrow, or has passed. */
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
