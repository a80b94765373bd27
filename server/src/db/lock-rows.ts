import { sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { uniq } from "es-toolkit";

import { equalsAny } from "./bulk-rows.ts";
import type { Transaction } from "./database.ts";

/**
 * Prevents the deletion of the rows with `ids` until `tx` ends, and returns their ids. It never
 * blocks: a row that is deleted, or locked for deletion, is omitted.
 */
export async function lockAgainstDeletion(
  tx: Transaction,
  idColumn: PgColumn,
  ids: string[],
): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const { rows } = await tx.execute<{ id: string }>(sql`
    select ${idColumn} as id from ${idColumn.table}
    where ${equalsAny(idColumn, uniq(ids))} for key share skip locked`);
  return new Set(rows.map(({ id }) => id));
}
