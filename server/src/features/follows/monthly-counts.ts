import { and, count, eq, gte, sql } from "drizzle-orm";
import { range } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import type { ProductDetail } from "./schemas.ts";
import { cveProducts } from "./tables.ts";

const MONTH_COUNT = 12;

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
    .select({
      month: monthColumn,
      cveCount: count(),
      exploitedCount: sql<number>`(count(*) filter (where ${cveProducts.isExploited}))::int`,
    })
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
