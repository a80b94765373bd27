import { differenceInHours, differenceInMinutes, format, isSameYear, parseISO } from "date-fns";

/** A `Date`, an ISO timestamp, or an ISO date, which denotes the same day in every time zone. */
type DateInput = Date | string;

const MAX_RELATIVE_DAYS = 6;

/** A date without a time has no age in hours, so it is always shown as a date. */
function isCalendarDate(input: DateInput): boolean {
  return typeof input === "string" && !input.includes("T");
}

function toDate(input: DateInput): Date {
  return typeof input === "string" ? parseISO(input) : input;
}

/** Returns "17 Nov 2021". */
export function formatDate(input: DateInput): string {
  return format(toDate(input), "d MMM yyyy");
}

/** Returns "13 Jan" in the year of `now`, and otherwise the full date. */
export function formatShortDate(input: DateInput, now: Date = new Date()): string {
  const date = toDate(input);
  return isSameYear(date, now) ? format(date, "d MMM") : formatDate(date);
}

/** Returns "17 Nov 2021, 14:05" in the device's time zone. */
export function formatDateTime(input: DateInput): string {
  return format(toDate(input), "d MMM yyyy, HH:mm");
}

/** Returns "12m", "3h" or "6d", or null for an age above `MAX_RELATIVE_DAYS`. */
function formatElapsedTime(date: Date, now: Date): string | null {
  const hourCount = differenceInHours(now, date);
  const dayCount = Math.floor(hourCount / 24);
  if (hourCount < 1) return `${differenceInMinutes(now, date)}m`;
  if (dayCount < 1) return `${hourCount}h`;
  return dayCount <= MAX_RELATIVE_DAYS ? `${dayCount}d` : null;
}

/** Returns "now", "12m", "3h", "6d", then the short date. A future time reads "now". */
export function formatAge(input: DateInput, now: Date = new Date()): string {
  if (isCalendarDate(input)) return formatShortDate(input, now);
  const date = toDate(input);
  if (differenceInMinutes(now, date) < 1) return "now";
  return formatElapsedTime(date, now) ?? formatShortDate(date, now);
}

/** Returns "just now", "12m ago", "3h ago", "6d ago", then the short date. */
export function formatRelativeTime(input: DateInput, now: Date = new Date()): string {
  if (isCalendarDate(input)) return formatShortDate(input, now);
  const date = toDate(input);
  if (differenceInMinutes(now, date) < 1) return "just now";
  const elapsedTime = formatElapsedTime(date, now);
  return elapsedTime ? `${elapsedTime} ago` : formatShortDate(date, now);
}

/** Returns "14:05" for 845 seconds. */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
