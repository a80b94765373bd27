import { millisecondsInDay } from "date-fns/constants";

const STALE_AFTER_DAYS = 3;

/** The UTC date of `time`, as `YYYY-MM-DD`. Score dates compare correctly as strings. */
export function toScoreDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function shiftScoreDate(scoreDate: string, dayCount: number): string {
  return toScoreDate(new Date(Date.parse(scoreDate) + dayCount * millisecondsInDay));
}

export function isStaleScoreDate(scoreDate: string, now: Date): boolean {
  return shiftScoreDate(scoreDate, STALE_AFTER_DAYS) < toScoreDate(now);
}
