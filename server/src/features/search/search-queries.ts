import { count, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { compact, keyBy } from "es-toolkit";

import { type Database, getOnlyRow } from "../../db/database.ts";
import type { Page } from "../../http/pagination.ts";
import { searchDocuments } from "./tables.ts";

export const MAX_TOTAL_COUNT = 1000;

/** The descending keys of an order. The item's id is the last key of every order. */
export interface SortKeys {
  rank?: SQLWrapper;
  time: SQLWrapper;
}

/** A document's values of `SortKeys`. `rank` is 0 in an order without one. */
export interface Match {
  rank: number;
  time: Date;
  itemId: string;
}

export interface MatchPage extends Page<Match> {
  /** Capped at `MAX_TOTAL_COUNT + 1`. Null after the first page. */
  matchCount: number | null;
}

const MATCH_COLUMNS = {
  rank: sql<number>`rank`,
  time: sql`time`.mapWith(searchDocuments.publishedAt),
  itemId: sql<string>`item_id`,
};

const MATCH_ORDER = sql`rank desc, time desc, item_id desc`;

function selectMatches(condition: SQL | undefined, { rank, time }: SortKeys): SQL {
  return sql`(select ${rank ?? sql`0`} as rank, ${time} as time, item_id
    from ${searchDocuments} where ${condition ?? sql`true`})`;
}

export function listKeyValues(keys: SortKeys, { rank, time, itemId }: Match): unknown[] {
  return keys.rank === undefined ? [time, itemId] : [rank, time, itemId];
}

/** True for the documents that follow `match` in the order of `keys`. */
export function isAfterMatch(keys: SortKeys, match: Match | null): SQL | undefined {
  if (match === null) return undefined;
  const columns = compact([keys.rank, keys.time, searchDocuments.itemId]);
  return sql`${columns} < ${listKeyValues(keys, match)}`;
}

/**
 * A `FROM` item with up to `maxCount` arbitrary matches. PostgreSQL plans a materialised CTE for
 * all of its rows, so it uses the GIN index, and still stops at the limit. With a plain `LIMIT` it
 * overestimates how common a prefix is and reads the whole table for a rare one.
 */
function selectSample(condition: SQL | undefined, keys: SortKeys, maxCount: number): SQL {
  return sql`(with matches as materialized ${selectMatches(condition, keys)}
    select * from matches limit ${maxCount}) as sample`;
}

export async function countMatches(
  db: Database,
  condition: SQL | undefined,
  maxCount: number,
): Promise<number> {
  const sample = selectSample(condition, { time: searchDocuments.publishedAt }, maxCount);
  return getOnlyRow(await db.select({ matchCount: count() }).from(sample)).matchCount;
}

/** `matches` are the first `limit` of all only if `matchCount` is at most `MAX_TOTAL_COUNT`. */
export async function sampleMatches(
  db: Database,
  condition: SQL | undefined,
  keys: SortKeys,
  limit: number,
): Promise<{ matches: Match[]; matchCount: number }> {
  const rows = await db
    .select({ ...MATCH_COLUMNS, matchCount: sql`count(*) over ()`.mapWith(Number) })
    .from(selectSample(condition, keys, MAX_TOTAL_COUNT + 1))
    .orderBy(MATCH_ORDER)
    .limit(limit);
  return { matches: rows, matchCount: rows[0]?.matchCount ?? 0 };
}

/** Returns the first `limit` of all matches in the order of `keys`. */
export function listSortedMatches(
  db: Database,
  condition: SQL | undefined,
  keys: SortKeys,
  limit: number,
): Promise<Match[]> {
  return db
    .select(MATCH_COLUMNS)
    .from(sql`${selectMatches(condition, keys)} as matches`)
    .orderBy(MATCH_ORDER)
    .limit(limit);
}

/** Returns the `rows` that were loaded for `matches`, in the order of `matches`. */
export function sortByMatches<Row extends { id: string }>(rows: Row[], matches: Match[]): Row[] {
  const rowsById = keyBy(rows, (row) => row.id);
  return compact(matches.map(({ itemId }) => rowsById[itemId]));
}
