import { and, type SQL } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../../db/database.ts";
import { buildPage, decodeCursor, type PageQuery, timeKeySchema } from "../../http/pagination.ts";
import { findRankedMatches } from "./ranked-matches.ts";
import type { SearchCriteria } from "./schemas.ts";
import {
  isAfterMatch,
  listKeyValues,
  listSortedMatches,
  type Match,
  type MatchPage,
  MAX_TOTAL_COUNT,
  sampleMatches,
  type SortKeys,
} from "./search-queries.ts";
import { parseSearchTerms } from "./search-terms.ts";
import { searchDocuments } from "./tables.ts";

const { publishedAt, severityRank, epssRank } = searchDocuments;

function createRankCursorSchema(rankSchema: z.ZodNumber): z.ZodType<Match> {
  return z
    .tuple([rankSchema, ...timeKeySchema.def.items])
    .transform(([rank, time, itemId]) => ({ rank, time, itemId }));
}

/** Each of these orders has its own index. */
const INDEXED_ORDERS = {
  date: {
    keys: { time: publishedAt },
    cursorSchema: timeKeySchema.transform(([time, itemId]) => ({ rank: 0, time, itemId })),
  },
  severity: {
    keys: { rank: severityRank, time: publishedAt },
    cursorSchema: createRankCursorSchema(z.int().min(0).max(10)),
  },
  epss: {
    keys: { rank: epssRank, time: publishedAt },
    cursorSchema: createRankCursorSchema(z.number()),
  },
};

async function findIndexedMatches(
  db: Database,
  searchCondition: SQL | undefined,
  { keys, cursorSchema }: { keys: SortKeys; cursorSchema: z.ZodType<Match> },
  { cursor, limit }: PageQuery,
): Promise<MatchPage> {
  const condition = and(searchCondition, isAfterMatch(keys, decodeCursor(cursor, cursorSchema)));
  // Few matches are sorted directly. Many are dense enough for a scan in sort order to end early.
  const sample = await sampleMatches(db, condition, keys, limit + 1);
  const matches =
    sample.matchCount > MAX_TOTAL_COUNT
      ? await listSortedMatches(db, condition, keys, limit + 1)
      : sample.matches;
  return {
    ...buildPage(matches, limit, (match) => listKeyValues(keys, match)),
    matchCount: cursor === undefined ? sample.matchCount : null,
  };
}

/** Returns a page of the documents that satisfy `condition`. Without terms, relevance is by date. */
export function findMatches(
  db: Database,
  condition: SQL | undefined,
  { q, sort }: SearchCriteria,
  pageQuery: PageQuery,
): Promise<MatchPage> {
  const terms = parseSearchTerms(q);
  if (sort === "relevance" && terms.length > 0) {
    return findRankedMatches(db, { condition, terms }, pageQuery);
  }
  const order = INDEXED_ORDERS[sort === "relevance" ? "date" : sort];
  return findIndexedMatches(db, condition, order, pageQuery);
}
