import { addMilliseconds } from "date-fns/addMilliseconds";
import { millisecondsInDay } from "date-fns/constants";

import { toUtcDate } from "../../src/lib/utc-date.ts";

/**
 * The date fields of NVD, KEV and the CVE List. A version can look like a date, so fields are
 * selected by key.
 */
const DATE_KEYS = new Set([
  "published",
  "lastModified",
  "timestamp",
  "dateAdded",
  "dueDate",
  "datePublished",
  "dateUpdated",
]);

/** Whole days, so that a date without a time keeps that format. */
export function getShiftMs(capturedTime: Date, targetTime: Date): number {
  const dayCount = Math.floor((targetTime.getTime() - capturedTime.getTime()) / millisecondsInDay);
  return dayCount * millisecondsInDay;
}

/** Reads a date or timestamp in ISO 8601. Without a zone it is UTC. */
export function parseUtcTime(text: string): Date {
  return new Date(`${text.slice(0, 10)}T${text.slice(11, 19) || "00:00"}Z`);
}

/** Changes only the date part of `text`, which starts with `YYYY-MM-DD`. */
export function shiftIsoText(text: string, shiftMs: number): string {
  return toUtcDate(addMilliseconds(new Date(text.slice(0, 10)), shiftMs)) + text.slice(10);
}

export function shiftJsonDates<Value>(value: Value, shiftMs: number): Value {
  return JSON.parse(JSON.stringify(value), (key, field: unknown) =>
    DATE_KEYS.has(key) && typeof field === "string" && /^\d{4}-\d\d-\d\d/.test(field)
      ? shiftIsoText(field, shiftMs)
      : field,
  );
}
