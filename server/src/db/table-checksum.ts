import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import { type Executor, getOnlyRow } from "./database.ts";

/**
 * Changes with every insert, update and delete in `table`, by any process. It sums a hash of each
 * row's `xmin`, the id of the transaction that wrote the row.
 */
export async function getTableChecksum(executor: Executor, table: PgTable): Promise<string> {
  const { rows } = await executor.execute<{ checksum: string }>(sql`
    select coalesce(sum(hashtextextended(xmin::text, 0)), 0) as checksum from ${table}`);
  return getOnlyRow(rows).checksum;
}
