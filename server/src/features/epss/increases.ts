import { and, desc, eq, isNull, max, sql } from "drizzle-orm";
import { z } from "zod";

import type { Executor, Transaction } from "../../db/database.ts";
import { buildPage, decodeCursor, type PageQuery } from "../../http/pagination.ts";
import { cves } from "../cves/tables.ts";
import {
  findBaselineDate,
  listRecentDays,
  selectCurrentModel,
  selectWindow,
} from "./imported-days.ts";
import { getProductLabel } from "./product-label.ts";
import type { EpssIncreasePage } from "./schemas.ts";
import { isStaleScoreDate } from "./score-date.ts";
import { selectScoreDifference, subtractScores } from "./score-difference.ts";
import { loadScoreSeries } from "./score-series.ts";
import { epssIncreases, epssScores } from "./tables.ts";

export const INCREASE_WINDOWS = [1, 7, 30] as const;

/** A tenth of a percentage point, the smallest step that the app displays. */
const MIN_LISTED_INCREASE = 0.001;
const MAX_LISTED_COUNT = 1000;
const MIN_SPARKLINE_DAY_COUNT = 7;

const sortKeySchema = z.tuple([z.number(), z.string().regex(/^CVE-[\d-]+$/)]);

export async function rebuildIncreases(tx: Transaction): Promise<void> {
  const days = await listRecentDays(tx);
  await tx.delete(epssIncreases);

  for (const windowDays of INCREASE_WINDOWS) {
    const baselineDate = findBaselineDate(days, windowDays);
    if (baselineDate === null) continue;
    const increase = selectScoreDifference(epssScores.score, sql`baseline.score`);
    await tx.execute(sql`
      insert into epss_increases (window_days, cve_id, increase)
      select ${windowDays}, cve_id, ${increase} as increase
      from (
        select distinct on (cve_id) cve_id, score
        from epss_history
        where score_date >= ${baselineDate}
        order by cve_id, score_date
      ) baseline
      join epss_scores using (cve_id)
      where ${increase} >= ${MIN_LISTED_INCREASE}
      order by increase desc, cve_id desc
      limit ${MAX_LISTED_COUNT}
    `);
  }
}

export async function listIncreases(
  executor: Executor,
  { days: windowDays, cursor, limit }: PageQuery & { days: number },
  now: Date,
): Promise<EpssIncreasePage> {
  const { cveId, increase } = epssIncreases;
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await executor
    .select({
      cveId,
      increase,
      score: epssScores.score,
      cve: { kev: cves.kev, affectedProducts: cves.affectedProducts, kevProduct: cves.kevProduct },
    })
    .from(epssIncreases)
    .innerJoin(epssScores, eq(epssScores.cveId, cveId))
    .leftJoin(cves, eq(cves.id, cveId))
    .where(
      and(
        eq(epssIncreases.windowDays, windowDays),
        sql`${cves.isRejected} is not true`,
        sortKey ? sql`(${increase}, ${cveId}) < (${sortKey[0]}, ${sortKey[1]})` : undefined,
      ),
    )
    .orderBy(desc(increase), desc(cveId))
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => [row.increase, row.cveId]);

  const days = await listRecentDays(executor);
  const sparklineDays = selectWindow(days, Math.max(windowDays, MIN_SPARKLINE_DAY_COUNT));
  const series = await loadScoreSeries(executor, page.items, selectCurrentModel(sparklineDays));
  const scoreDate = days.at(-1)?.scoreDate ?? null;

  return {
    items: page.items.map(({ cve, ...row }) => ({
      ...row,
      productLabel: getProductLabel(cve),
      kev: cve?.kev ?? false,
      previousScore: subtractScores(row.score, row.increase),
      sparkline: series.get(row.cveId)?.map((point) => point.score) ?? [],
    })),
    nextCursor: page.nextCursor,
    scoreDate,
    baselineDate: findBaselineDate(days, windowDays),
    isStale: scoreDate !== null && isStaleScoreDate(scoreDate, now),
  };
}

/**
 * Ranked CVEs that were never looked up in NVD and therefore lack a product, largest increase
 * first.
 */
export async function listUnresolvedIncreaseIds(
  executor: Executor,
  limit: number,
): Promise<string[]> {
  const rows = await executor
    .select({ cveId: epssIncreases.cveId })
    .from(epssIncreases)
    .leftJoin(cves, eq(cves.id, epssIncreases.cveId))
    .where(and(isNull(cves.publishedAt), isNull(cves.nvdCheckedAt)))
    .groupBy(epssIncreases.cveId)
    .orderBy(desc(max(epssIncreases.increase)))
    .limit(limit);
  return rows.map(({ cveId }) => cveId);
}
