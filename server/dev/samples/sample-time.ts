import { millisecondsInDay } from "date-fns/constants";

import { toUtcDate } from "../../src/lib/utc-date.ts";

export function getSampleTime(now: Date, ageDays: number): Date {
  return new Date(now.getTime() - ageDays * millisecondsInDay);
}

/** The UTC date `ageDays` before `now`, as `YYYY-MM-DD`. */
export function getSampleDate(now: Date, ageDays: number): string {
  return toUtcDate(getSampleTime(now, ageDays));
}
