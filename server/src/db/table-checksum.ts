import { type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import { type Executor, getOnlyRow } from "./database.ts";

/**
 * An aggregate that changes with every insert, update and delete among the selected rows, whoever makes
 * it. It sums a hash of each row's `xmin`, the id of the transaction that wrote the row.
 */
export const ROW_CHECKSUM = sql<string>`coalesce(sum(hashtextextended(xmin::text, 0)), 0)`;

export async function getTableChecksum(
  executor: Executor,
  table: PgTable,
  condition: SQL = sql`true`,
): Promise<string> {
  const { rows } = await executor.execute<{ checksum: string }>(sql`
    select ${ROW_CHECKSUM} as checksum
    from ${table} where ${condition}`);
  return getOnlyRow(rows).checksum;
}
