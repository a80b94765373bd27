import { desc, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

import type { Database } from "../../db/database.ts";
import { decodeCursor, timeKeySchema } from "../../http/pagination.ts";
import type { SearchSort } from "./schemas.ts";
import { searchDocuments } from "./tables.ts";

const { itemId, publishedAt, severityRank, epssRank } = searchDocuments;

/** The key of each order, which is descending and has an index of its own. */
const SORT_KEYS = {
  date: { columns: [publishedAt, itemId], schema: timeKeySchema },
  severity: {
    columns: [severityRank, publishedAt, itemId],
    schema: z.tuple([z.int().min(0).max(10), ...timeKeySchema.def.items]),
  },
  epss: {
    columns: [epssRank, publishedAt, itemId],
    schema: z.tuple([z.number(), ...timeKeySchema.def.items]),
  },
} satisfies Record<SearchSort, { columns: PgColumn[]; schema: z.ZodType }>;

export function getSortOrder(sort: SearchSort): SQL[] {
  return SORT_KEYS[sort].columns.map((column) => desc(column));
}

export const sortKeyColumns = { itemId, publishedAt, severityRank, epssRank };

export function getSortKey(
  sort: SearchSort,
  document: Pick<typeof searchDocuments.$inferSelect, keyof typeof sortKeyColumns>,
): unknown[] {
  const ranks = { date: [], severity: [document.severityRank], epss: [document.epssRank] };
  return [...ranks[sort], document.publishedAt, document.itemId];
}

/** True for the documents that follow `cursor` in the order of `sort`. */
export function buildCursorCondition(
  sort: SearchSort,
  cursor: string | undefined,
): SQL | undefined {
  const { columns, schema } = SORT_KEYS[sort];
  const key = decodeCursor<unknown[]>(cursor, schema);
  return key === null ? undefined : sql`${columns} < ${key}`;
}

/**
 * Returns the ids of up to `maxCount` matches, in no order. PostgreSQL plans a materialised CTE for
 * all of its rows, so it uses the GIN index, and still stops at the limit. With a plain `LIMIT` it
 * overestimates how common a prefix is and reads the whole table for a rare one.
 */
export async function findMatchingIds(
  db: Database,
  condition: SQL | undefined,
  maxCount: number,
): Promise<string[]> {
  const matches = db.select({ itemId }).from(searchDocuments).where(condition);
  const { rows } = await db.execute<{ item_id: string }>(
    sql`with matches as materialized ${matches} select item_id from matches limit ${maxCount}`,
  );
  return rows.map((row) => row.item_id);
}
