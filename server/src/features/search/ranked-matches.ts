import { and, gte, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { equalsAny } from "../../db/bulk-rows.ts";
import { type Database, getOnlyRow } from "../../db/database.ts";
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeKeySchema,
} from "../../http/pagination.ts";
import { timestampSchema } from "../../http/request-schemas.ts";
import { affectsNamedProduct, buildRelevanceScore, weightedTime } from "./relevance.ts";
import {
  isAfterMatch,
  listSortedMatches,
  type Match,
  type MatchPage,
  MAX_TOTAL_COUNT,
  sampleMatches,
  type SortKeys,
} from "./search-queries.ts";
import type { SearchTerm } from "./search-terms.ts";
import { searchDocuments } from "./tables.ts";

/** No index has the relevance order, so a broad search scores only this many of its newest matches. */
const BROAD_SEARCH_SCORED_COUNT = 300;

/** `scoredFrom` keeps the first page's value, so that arriving items do not change the order. */
const cursorSchema = z
  .tuple([z.int32(), ...timeKeySchema.def.items, timestampSchema.nullable()])
  .transform(([rank, time, itemId, scoredFrom]) => ({ match: { rank, time, itemId }, scoredFrom }));

interface RankedSearch {
  condition: SQL | undefined;
  terms: SearchTerm[];
}

interface RankedMatches {
  matches: Match[];
  /** An earlier match is scored only if it affects a named product. Null scores every match. */
  scoredFrom: Date | null;
}

function buildScoredCondition(terms: SearchTerm[], scoredFrom: Date | null): SQL {
  if (scoredFrom === null) return sql`true`;
  return sql`(${gte(searchDocuments.publishedAt, scoredFrom)} or ${affectsNamedProduct(terms)})`;
}

function buildSortKeys(terms: SearchTerm[], scoredFrom: Date | null): SortKeys {
  const isScored = buildScoredCondition(terms, scoredFrom);
  const rank = sql`case when ${isScored} then ${buildRelevanceScore(terms)} else -1 end`;
  return { rank, time: weightedTime };
}

/**
 * Reads the unscored matches, which can be most of the table, only if the scored ones do not fill
 * the page.
 */
async function listScoredFirst(
  db: Database,
  conditions: { all: SQL | undefined; scored: SQL | undefined },
  keys: SortKeys,
  limit: number,
): Promise<Match[]> {
  const matches = await listSortedMatches(db, conditions.scored, keys, limit);
  return matches.length === limit ? matches : listSortedMatches(db, conditions.all, keys, limit);
}

async function rankBroadSearch(
  db: Database,
  { condition, terms }: RankedSearch,
  limit: number,
): Promise<RankedMatches> {
  const { itemId, publishedAt } = searchDocuments;
  const newest = await db
    .select({
      itemIds: sql<string[]>`json_agg(item_id)`,
      scoredFrom: sql`min(published_at)`.mapWith(publishedAt),
    })
    .from(
      sql`(select item_id, published_at from ${searchDocuments} where ${condition}
        order by published_at desc fetch first ${BROAD_SEARCH_SCORED_COUNT} rows with ties) as newest`,
    );
  const { itemIds, scoredFrom } = getOnlyRow(newest);
  // The ids avoid another GIN scan, which is slow for a common prefix.
  const scored = or(equalsAny(itemId, itemIds), and(condition, affectsNamedProduct(terms)));
  const keys = buildSortKeys(terms, scoredFrom);
  return {
    matches: await listScoredFirst(db, { all: condition, scored }, keys, limit),
    scoredFrom,
  };
}

async function rankLaterPage(
  db: Database,
  { condition, terms }: RankedSearch,
  { match, scoredFrom }: z.infer<typeof cursorSchema>,
  limit: number,
): Promise<RankedMatches> {
  const keys = buildSortKeys(terms, scoredFrom);
  const all = and(condition, isAfterMatch(keys, match));
  const scored = and(all, buildScoredCondition(terms, scoredFrom));
  return { matches: await listScoredFirst(db, { all, scored }, keys, limit), scoredFrom };
}

function toPage({ matches, scoredFrom }: RankedMatches, limit: number): Page<Match> {
  return buildPage(matches, limit, ({ rank, time, itemId }) => [rank, time, itemId, scoredFrom]);
}

/** Returns a page of the documents that satisfy `condition`, most relevant to `terms` first. */
export async function findRankedMatches(
  db: Database,
  search: RankedSearch,
  { cursor, limit }: PageQuery,
): Promise<MatchPage> {
  const position = decodeCursor(cursor, cursorSchema);
  if (position !== null) {
    const rankedMatches = await rankLaterPage(db, search, position, limit + 1);
    return { ...toPage(rankedMatches, limit), matchCount: null };
  }

  const keys = buildSortKeys(search.terms, null);
  const { matches, matchCount } = await sampleMatches(db, search.condition, keys, limit + 1);
  const rankedMatches =
    matchCount > MAX_TOTAL_COUNT
      ? await rankBroadSearch(db, search, limit + 1)
      : { matches, scoredFrom: null };
  return { ...toPage(rankedMatches, limit), matchCount };
}
