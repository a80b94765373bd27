import { millisecondsInDay } from "date-fns/constants";

import { toUtcDate } from "../../lib/utc-date.ts";

const STALE_AFTER_DAYS = 3;

export function shiftScoreDate(scoreDate: string, dayCount: number): string {
  return toUtcDate(new Date(Date.parse(scoreDate) + dayCount * millisecondsInDay));
}

export function isStaleScoreDate(scoreDate: string, now: Date): boolean {
  return shiftScoreDate(scoreDate, STALE_AFTER_DAYS) < toUtcDate(now);
}
