import { clamp, endOfDay, isBefore, isSameDay, max, min, startOfDay, subHours } from "date-fns";

import type { SearchFilters } from "@/lib/search/filters";

export interface DateRange {
  start: Date;
  end: Date;
}

/** Returns the last `dayCount` × 24 hours, as the server counts them. */
export function getRecentRange(dayCount: number, now: Date): DateRange {
  return { start: subHours(now, 24 * dayCount), end: now };
}

export function hasCustomRange({ from, to }: SearchFilters): boolean {
  return from !== undefined || to !== undefined;
}

/** Returns the range that `filters` select within `searchWindow`. */
export function getSelectedRange(filters: SearchFilters, searchWindow: DateRange): DateRange {
  const presetRange = filters.days ? getRecentRange(filters.days, searchWindow.end) : searchWindow;
  return {
    start: clamp(filters.from ?? presetRange.start, searchWindow),
    end: clamp(filters.to ?? presetRange.end, searchWindow),
  };
}

/** An undefined `days` selects the tier's whole window. */
export function setRecentDays(filters: SearchFilters, days: number | undefined): SearchFilters {
  return { ...filters, days, from: undefined, to: undefined };
}

/**
 * Stores whole local days as timestamps, because the server reads a plain date as a UTC day. A
 * range that ends on the day of `now` has no end, so that it includes later items.
 */
export function setCustomRange(
  filters: SearchFilters,
  { start, end }: DateRange,
  now: Date,
): SearchFilters {
  return {
    ...filters,
    days: undefined,
    from: startOfDay(start).toISOString(),
    to: isSameDay(end, now) ? undefined : endOfDay(end).toISOString(),
  };
}

/** Moves `bound` to `date`, and the other bound with it if they would cross. */
export function moveRangeBound(range: DateRange, bound: keyof DateRange, date: Date): DateRange {
  return bound === "start"
    ? { start: date, end: max([date, range.end]) }
    : { start: min([date, range.start]), end: date };
}

export function isDayBeforeWindow(date: Date, searchWindow: DateRange): boolean {
  return isBefore(date, startOfDay(searchWindow.start));
}
