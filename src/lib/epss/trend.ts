import { differenceInCalendarDays, parseISO } from "date-fns";

import type { EpssTrend, Schemas } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";
import { formatEpss, formatPoints } from "@/lib/format/scores";

export type EpssHistory = Pick<EpssTrend, "points" | "markers">;

const MAX_FRESH_DAYS = 3;

export const MARKER_LABELS: Record<Schemas["EpssMarker"]["kind"], string> = {
  kev_listing: "Added to KEV",
  model_change: "New EPSS model",
};

/** Computed on the device, so that a cached score becomes stale as well. */
export function isScoreStale(scoreDate: string, now: Date): boolean {
  return differenceInCalendarDays(now, parseISO(scoreDate)) > MAX_FRESH_DAYS;
}

/** Returns the number of days from the ISO date `startDate` to `endDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Keeps the points and markers from `dayCount` days before the newest point onwards. */
export function selectRecentHistory(history: EpssHistory, dayCount: number): EpssHistory {
  const newestDate = history.points.at(-1)?.date;
  if (newestDate === undefined) return history;
  const isRecent = ({ date }: { date: string }): boolean =>
    countDaysBetween(date, newestDate) <= dayCount;
  return { points: history.points.filter(isRecent), markers: history.markers.filter(isRecent) };
}

/** Returns "up" or "down", or "flat" for a change that rounds to 0.0 points. */
export function getChangeDirection(change: number): "up" | "down" | "flat" {
  if (Number(formatPoints(change)) === 0) return "flat";
  return change > 0 ? "up" : "down";
}

/** Returns "40.7% on 28 Feb". */
export function formatPoint({ score, date }: Schemas["EpssPoint"]): string {
  return `${formatEpss(score)} on ${formatShortDate(date)}`;
}

/** Returns the chart's text equivalent: first and last score, an intermediate peak, markers. */
export function describeHistory({ points, markers }: EpssHistory): string {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return "No EPSS history.";

  const peak = points.reduce((highest, point) => (point.score > highest.score ? point : highest));
  const hasPeak =
    getChangeDirection(peak.score - Math.max(firstPoint.score, lastPoint.score)) === "up";
  return [
    `EPSS went from ${formatPoint(firstPoint)} to ${formatPoint(lastPoint)}.`,
    ...(hasPeak ? [`It peaked at ${formatPoint(peak)}.`] : []),
    ...markers.map(({ kind, date }) => `${MARKER_LABELS[kind]} on ${formatShortDate(date)}.`),
  ].join(" ");
}
