import { eq } from "drizzle-orm";
import { sortBy } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { cves } from "../cves/tables.ts";
import {
  findBaselineDate,
  listRecentDays,
  selectCurrentModel,
  selectWindow,
} from "./imported-days.ts";
import type { EpssMarker, EpssPoint, EpssTrend } from "./schemas.ts";
import { isStaleScoreDate, shiftScoreDate } from "./score-date.ts";
import { subtractScores } from "./score-difference.ts";
import { loadScoreSeries } from "./score-series.ts";
import { type EpssDay, epssScores } from "./tables.ts";

const CHANGE_DAY_COUNT = 7;

function computeSevenDayChange(
  { score, scoreDate }: typeof epssScores.$inferSelect,
  points: EpssPoint[],
  days: EpssDay[],
): number | null {
  const startDate = shiftScoreDate(scoreDate, -CHANGE_DAY_COUNT);
  const hasComparableWeek = selectCurrentModel(days).some((day) => day.scoreDate <= startDate);
  const baselineDate = findBaselineDate(days, CHANGE_DAY_COUNT);
  const baseline = points.find((point) => point.date === baselineDate);
  return hasComparableWeek && baseline ? subtractScores(score, baseline.score) : null;
}

function listMarkers(points: EpssPoint[], days: EpssDay[], kevDate: string | null): EpssMarker[] {
  const [firstPoint] = points;
  if (firstPoint === undefined) return [];

  const markers = days
    .filter((day) => day.scoreDate >= firstPoint.date)
    .filter((day, index, all) => index > 0 && day.modelVersion !== all[index - 1]?.modelVersion)
    .map((day): EpssMarker => ({ kind: "model_change", date: day.scoreDate }));
  if (kevDate !== null && kevDate >= firstPoint.date) {
    markers.push({ kind: "kev_listing", date: kevDate });
  }
  return sortBy(markers, ["date"]);
}

/** The window of `dayCount` days ends on the newest imported day. */
export async function getEpssTrend(
  executor: Executor,
  cveId: string,
  dayCount: number,
  now: Date,
): Promise<EpssTrend> {
  const days = await listRecentDays(executor);
  const [current] = await executor.select().from(epssScores).where(eq(epssScores.cveId, cveId));
  const [cve] = await executor
    .select({ kevDateAdded: cves.kevDateAdded })
    .from(cves)
    .where(eq(cves.id, cveId));

  const score = current?.score ?? null;
  const series = await loadScoreSeries(executor, [{ cveId, score }], selectWindow(days, dayCount));
  const points = series.get(cveId) ?? [];

  return {
    cveId,
    score,
    percentile: current?.percentile ?? null,
    scoreDate: current?.scoreDate ?? null,
    isStale: current !== undefined && isStaleScoreDate(current.scoreDate, now),
    sevenDayChange: current ? computeSevenDayChange(current, points, days) : null,
    points,
    markers: listMarkers(points, days, cve?.kevDateAdded ?? null),
  };
}
