import { desc, eq } from "drizzle-orm";
import { takeRightWhile } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { shiftScoreDate } from "./score-date.ts";
import { type EpssDay, epssDays } from "./tables.ts";

/** Covers the longest chart: 90 days before the newest, and the newest itself. */
const RECENT_DAY_COUNT = 91;

/** The most recent imported days, oldest first. */
export async function listRecentDays(executor: Executor): Promise<EpssDay[]> {
  const days = await executor
    .select()
    .from(epssDays)
    .orderBy(desc(epssDays.scoreDate))
    .limit(RECENT_DAY_COUNT);
  return days.toReversed();
}

/** While true, an item's stored score can be from another model than its CVEs' current scores. */
export async function isRescoringItems(executor: Executor): Promise<boolean> {
  return (await executor.$count(epssDays, eq(epssDays.isRescoringItems, true))) > 0;
}

/** The elements of `days` that are at most `dayCount` days older than the last. */
export function selectWindow(days: EpssDay[], dayCount: number): EpssDay[] {
  const newestDay = days.at(-1);
  if (newestDay === undefined) return [];
  const startDate = shiftScoreDate(newestDay.scoreDate, -dayCount);
  return days.filter((day) => day.scoreDate >= startDate);
}

/** The elements of `days` since the last model change. Only their scores are comparable. */
export function selectCurrentModel(days: EpssDay[]): EpssDay[] {
  return takeRightWhile(days, (day) => day.modelVersion === days.at(-1)?.modelVersion);
}

/** The day from which a change over `dayCount` days is measured; null without an earlier one. */
export function findBaselineDate(days: EpssDay[], dayCount: number): string | null {
  const [baselineDay, laterDay] = selectCurrentModel(selectWindow(days, dayCount));
  return baselineDay && laterDay ? baselineDay.scoreDate : null;
}
