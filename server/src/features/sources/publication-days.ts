import { differenceInHours } from "date-fns/differenceInHours";
import { uniq, windowed } from "es-toolkit";

const KEPT_DAY_COUNT = 30;
/** With fewer publication days, no usual gap is computed. */
const MIN_DAY_COUNT = 3;
/** With fewer publication days, all of them can be from one burst of an irregular publisher. */
const RELIABLE_DAY_COUNT = 15;
const MIN_UNUSUAL_GAP_DAYS = { reliable: 30, unreliable: 120 };
const USUAL_GAP_MULTIPLIER = 4;
/** The longest tenth of the gaps is ignored: an old pinned post or a past outage is an outlier. */
const USUAL_GAP_PERCENTILE = 0.9;

function countDaysBetween(earlier: Date | string, later: Date | string): number {
  return Math.floor(differenceInHours(new Date(later), new Date(earlier)) / 24);
}

/** Returns the latest distinct values of `days`, oldest first. */
export function keepLatestDays(days: string[]): string[] {
  return uniq(days).toSorted().slice(-KEPT_DAY_COUNT);
}

/** Returns the days since the last of `days` if that is far longer than their usual gap, else null. */
export function findUnusualPublicationGap(days: string[], now: Date): number | null {
  const lastDay = days.at(-1);
  if (lastDay === undefined || days.length < MIN_DAY_COUNT) return null;

  const gaps = windowed(days, 2)
    .map(([earlier = "", later = ""]) => countDaysBetween(earlier, later))
    .toSorted((first, second) => first - second);
  const usualGap = gaps[Math.ceil(gaps.length * USUAL_GAP_PERCENTILE) - 1] ?? 0;
  const minDays =
    MIN_UNUSUAL_GAP_DAYS[days.length >= RELIABLE_DAY_COUNT ? "reliable" : "unreliable"];
  const gapDays = countDaysBetween(lastDay, now);
  return gapDays > Math.max(minDays, USUAL_GAP_MULTIPLIER * usualGap) ? gapDays : null;
}
