import { and, eq, gte, sql } from "drizzle-orm";
import { range } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import type { ProductDetail } from "./schemas.ts";
import { cveProducts } from "./tables.ts";

const MONTH_COUNT = 12;

const COUNT_COLUMNS = {
  cveCount: sql<number>`count(*)::int`.as("cve_count"),
  exploitedCount: sql<number>`(count(*) filter (where ${cveProducts.isExploited}))::int`.as(
    "exploited_count",
  ),
};

interface CveCounts {
  cveCount: number;
  exploitedCount: number;
}

/** The start of the chart's month at `index`; the last one is the month of `now`. */
function getMonthStart(now: Date, index: number): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1 - MONTH_COUNT + index));
}

export async function countCvesByMonth(
  executor: Executor,
  productId: string,
  now: Date,
): Promise<ProductDetail["monthlyCounts"]> {
  const monthColumn = sql<string>`to_char(${cveProducts.publishedAt} at time zone 'UTC', 'YYYY-MM')`;
  const rows = await executor
    .select({ month: monthColumn, ...COUNT_COLUMNS })
    .from(cveProducts)
    .where(
      and(
        eq(cveProducts.productId, productId),
        gte(cveProducts.publishedAt, getMonthStart(now, 0)),
      ),
    )
    .groupBy(monthColumn);
  return range(MONTH_COUNT).map((index) => {
    const month = getMonthStart(now, index).toISOString().slice(0, "YYYY-MM".length);
    return rows.find((row) => row.month === month) ?? { month, cveCount: 0, exploitedCount: 0 };
  });
}

/** The totals of `countCvesByMonth`, by product id. */
export async function countRecentCves(
  executor: Executor,
  productIds: string[],
  now: Date,
): Promise<Map<string, CveCounts>> {
  const requestedId = sql<string>`requested.id`;
  const counts = executor
    .select(COUNT_COLUMNS)
    .from(cveProducts)
    .where(
      and(
        eq(cveProducts.productId, requestedId),
        gte(cveProducts.publishedAt, getMonthStart(now, 0)),
      ),
    )
    .as("counts");
  const rows = await executor
    .select({ id: requestedId, cveCount: counts.cveCount, exploitedCount: counts.exploitedCount })
    .from(sql`unnest(${sql.param(productIds)}::text[]) as requested(id)`)
    .crossJoinLateral(counts);
  return new Map(rows.map((row) => [row.id, row]));
}
