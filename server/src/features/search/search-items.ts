import { and, sql } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createPageSchema, type PageQuery } from "../../http/pagination.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { type FrameworkMatch, frameworkMatchSchema } from "../frameworks/schemas.ts";
import { itemSummaryColumns, itemSummarySchema, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { checkFilters } from "./check-filters.ts";
import { findMatches } from "./find-matches.ts";
import { findMatchedProducts } from "./matched-products.ts";
import { listNamedCves, namedCveSchema } from "./named-cves.ts";
import type { SearchRequest, SearchFilters } from "./schemas.ts";
import { buildSearchCondition, loadSearchScopeCondition } from "./search-condition.ts";
import { MAX_TOTAL_COUNT, sortByMatches } from "./search-queries.ts";
import { resolveSearchRange } from "./search-range.ts";
import { parseSearchTerms, searchTermSchema } from "./search-terms.ts";

const searchResultSchema = z
  .object({
    ...itemSummarySchema.shape,
    frameworkMatches: z
      .array(frameworkMatchSchema)
      .describe("The matches that satisfy `framework` and `matchType`; empty without them."),
    matchedProducts: z.array(z.string()).describe("Up to 3 products that hold a term of `q`."),
  })
  .meta({ id: "SearchResult" });

export const searchPageSchema = createPageSchema(searchResultSchema)
  .extend({
    range: z.object({ from: z.date(), to: z.date() }).describe("The range that was searched."),
    isClamped: z.boolean().describe("Whether the requested range began before the tier's window."),
    terms: z.array(searchTermSchema).describe("The parsed query, for highlighting."),
    namedCves: z
      .array(namedCveSchema)
      .describe("The CVEs that `q` names, whatever the filters and the window. First page only."),
    totalCount: z.int().nullable().describe("At most 1,000. Null after the first page."),
    isTotalCountCapped: z.boolean().describe("Whether more than `totalCount` items match."),
  })
  .meta({ id: "SearchPage" });

const getResultRowsQuery = definePreparedQuery("search_results", (db) =>
  db
    .select({
      ...itemSummaryColumns,
      frameworkMatches: items.frameworkMatches,
      productNames: items.productNames,
    })
    .from(items)
    .where(sql`${items.id} = any(${sql.placeholder("itemIds")})`),
);

function filterFrameworkMatches(
  matches: FrameworkMatch[],
  { framework, matchType }: SearchFilters,
): FrameworkMatch[] {
  if (framework.length === 0 && matchType.length === 0) return [];
  return matches
    .filter((match) => framework.length === 0 || framework.includes(match.id))
    .filter((match) => matchType.length === 0 || matchType.includes(match.matchType));
}

export async function searchItems(
  context: Context,
  user: Follower,
  { cursor, limit, productScope, ...criteria }: SearchRequest & PageQuery,
): Promise<z.infer<typeof searchPageSchema>> {
  checkFilters(criteria, user.tier);
  const { range, isClamped } = resolveSearchRange(criteria, user.tier, context.clock.now());
  const condition = and(
    buildSearchCondition(context, criteria, range),
    await loadSearchScopeCondition(context, user, productScope),
  );

  const page = await findMatches(context.db, condition, criteria, { cursor, limit });
  const itemIds = page.items.map(({ itemId }) => itemId);
  const rows = sortByMatches(await getResultRowsQuery(context.db).execute({ itemIds }), page.items);
  const { matchCount } = page;
  const terms = parseSearchTerms(criteria.q);

  return {
    items: rows.map(({ frameworkMatches, productNames, ...item }) => ({
      ...toItemSummary(context, item),
      frameworkMatches: filterFrameworkMatches(frameworkMatches, criteria),
      matchedProducts: findMatchedProducts(productNames, terms),
    })),
    nextCursor: page.nextCursor,
    range,
    isClamped,
    terms,
    namedCves: cursor === undefined ? await listNamedCves(context.db, terms) : [],
    totalCount: matchCount === null ? null : Math.min(matchCount, MAX_TOTAL_COUNT),
    isTotalCountCapped: matchCount !== null && matchCount > MAX_TOTAL_COUNT,
  };
}
