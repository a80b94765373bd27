import { sql } from "drizzle-orm";
import { minBy } from "es-toolkit";

import { ADVISORY_LOCK_KEYS } from "../../db/advisory-locks.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import type { LargeIncrease } from "./jobs.ts";
import { shiftScoreDate } from "./score-date.ts";
import { MIN_LARGE_INCREASE, selectScoreDifference } from "./score-difference.ts";
import { type EpssDay, epssDays } from "./tables.ts";

/** A file with fewer rows than this share of the nearest imported day's is treated as truncated. */
const MIN_ROW_COUNT_RATIO = 0.9;

export interface StoredDay {
  /** False for a day that only extended the history. */
  isNewest: boolean;
  /** An earlier day exists and has the same model. */
  isComparable: boolean;
  /** The file's rows: newly scored, with another score, and with the same score. */
  counts: { stored: number; updated: number; unchanged: number };
  /** Increases of 20 points or more since the day before, under one model. Newest day only. */
  largeIncreases: LargeIncrease[];
}

async function validateStagedRows(tx: Transaction, day: EpssDay, days: EpssDay[]): Promise<void> {
  if (day.rowCount === 0) throw new Error("EPSS file has no rows");

  const time = Date.parse(day.scoreDate);
  const nearestDay = minBy(days, ({ scoreDate }) => Math.abs(Date.parse(scoreDate) - time));
  if (nearestDay && day.rowCount < nearestDay.rowCount * MIN_ROW_COUNT_RATIO) {
    throw new Error(
      `EPSS file is truncated: ${day.rowCount} rows against ${nearestDay.rowCount} on ${nearestDay.scoreDate}`,
    );
  }

  const { rows } = await tx.execute<{ cve_id: string }>(
    sql`select cve_id from epss_file group by cve_id having count(*) > 1 limit 1`,
  );
  if (rows[0]) throw new Error(`EPSS file lists ${rows[0].cve_id} more than once`);
}

/**
 * Fills the temporary table `epss_changes` with the CVEs whose score in the file differs from the
 * one that the stored data implies for `scoreDate`: the next imported day's, or else the current.
 */
async function stageChanges(tx: Transaction, scoreDate: string): Promise<void> {
  await tx.execute(sql`
    create temporary table epss_changes on commit drop as
    with deltas as (
      select distinct on (cve_id) cve_id, score
      from epss_history
      where score_date >= ${scoreDate}
      order by cve_id, score_date
    ), stored as (
      select cve_id, score from deltas
      union all
      select cve_id, score from epss_scores
      where not exists (select from deltas where deltas.cve_id = epss_scores.cve_id)
    )
    select cve_id, epss_file.score, stored.score as stored_score
    from epss_file full join stored using (cve_id)
    where epss_file.score is distinct from stored.score
  `);
}

async function countChanges(tx: Transaction, rowCount: number): Promise<StoredDay["counts"]> {
  const { rows } = await tx.execute<{ stored: number; updated: number }>(sql`
    select count(*) filter (where stored_score is null)::int as stored,
      count(stored_score)::int as updated
    from epss_changes where score is not null
  `);
  const { stored, updated } = getOnlyRow(rows);
  return { stored, updated, unchanged: rowCount - stored - updated };
}

/** Rewrites the deltas of `previousDate` so that they are relative to the staged day. */
async function rebasePreviousDay(tx: Transaction, previousDate: string): Promise<void> {
  await tx.execute(sql`
    insert into epss_history (cve_id, score_date, score)
    select cve_id, ${previousDate}, stored_score from epss_changes
    on conflict do nothing
  `);
  await tx.execute(sql`
    delete from epss_history using epss_changes
    where epss_history.score_date = ${previousDate}
      and epss_history.cve_id = epss_changes.cve_id
      and epss_history.score is not distinct from epss_changes.score
  `);
}

async function insertDeltas(tx: Transaction, scoreDate: string): Promise<void> {
  await tx.execute(sql`
    insert into epss_history (cve_id, score_date, score)
    select cve_id, ${scoreDate}, score from epss_changes
  `);
}

async function replaceCurrentScores(tx: Transaction, scoreDate: string): Promise<void> {
  await tx.execute(sql`
    delete from epss_scores where cve_id in (select cve_id from epss_changes where score is null)
  `);
  await tx.execute(sql`
    update epss_scores
    set score = epss_file.score, percentile = epss_file.percentile, score_date = ${scoreDate}
    from epss_file
    where epss_file.cve_id = epss_scores.cve_id
  `);
  await tx.execute(sql`
    insert into epss_scores (cve_id, score, percentile, score_date)
    select cve_id, score, percentile, ${scoreDate} from epss_file
    where cve_id in (select cve_id from epss_changes where stored_score is null)
  `);
}

async function listLargeIncreases(tx: Transaction): Promise<LargeIncrease[]> {
  const { rows } = await tx.execute<LargeIncrease>(sql`
    select cve_id as "cveId", stored_score as "previousScore", score from epss_changes
    where ${selectScoreDifference(sql`score`, sql`stored_score`)} >= ${MIN_LARGE_INCREASE}
  `);
  return rows;
}

/**
 * Stores the rows of the temporary table `epss_file` as `day`. Days may arrive in any order; only
 * the newest changes the current scores. Returns null when the day is already imported.
 */
export async function storeStagedDay(tx: Transaction, day: EpssDay): Promise<StoredDay | null> {
  await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.epssImports})`);
  const days = await tx.select().from(epssDays).orderBy(epssDays.scoreDate);
  if (days.some(({ scoreDate }) => scoreDate === day.scoreDate)) return null;
  await validateStagedRows(tx, day, days);

  const previousDay = days.findLast(({ scoreDate }) => scoreDate < day.scoreDate);
  const isNewest = previousDay === days.at(-1);
  await stageChanges(tx, day.scoreDate);
  if (previousDay) await rebasePreviousDay(tx, previousDay.scoreDate);
  if (isNewest) await replaceCurrentScores(tx, day.scoreDate);
  else await insertDeltas(tx, day.scoreDate);

  const isComparable = previousDay?.modelVersion === day.modelVersion;
  await tx.insert(epssDays).values({ ...day, isRescoringItems: isNewest && !isComparable });

  const isConsecutive = previousDay?.scoreDate === shiftScoreDate(day.scoreDate, -1);
  const largeIncreases =
    isNewest && isComparable && isConsecutive ? await listLargeIncreases(tx) : [];
  return { isNewest, isComparable, largeIncreases, counts: await countChanges(tx, day.rowCount) };
}
