import { and, eq } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { buildPage, createPageSchema, type PageQuery } from "../../http/pagination.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { type FrameworkMatch, frameworkMatchSchema } from "../frameworks/schemas.ts";
import { itemSummaryColumns, itemSummarySchema, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { checkFilters } from "./check-filters.ts";
import { findMatchedProducts } from "./matched-products.ts";
import { listNamedCves, namedCveSchema } from "./named-cves.ts";
import type { SearchRequest, SearchFilters } from "./schemas.ts";
import { buildSearchCondition, loadSearchScopeCondition } from "./search-condition.ts";
import {
  buildCursorCondition,
  findMatchingIds,
  getSortKey,
  getSortOrder,
  sortKeyColumns,
} from "./search-queries.ts";
import { resolveSearchRange } from "./search-range.ts";
import { parseSearchTerms, searchTermSchema } from "./search-terms.ts";
import { searchDocuments } from "./tables.ts";

const MAX_TOTAL_COUNT = 1000;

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
    buildCursorCondition(criteria.sort, cursor),
  );

  // Few matches are sorted directly. Many are dense enough for a scan in sort order to end early.
  const matchingIds = await findMatchingIds(context.db, condition, MAX_TOTAL_COUNT + 1);
  const hasManyMatches = matchingIds.length > MAX_TOTAL_COUNT;
  const rows = await context.db
    .select({
      key: sortKeyColumns,
      item: itemSummaryColumns,
      matches: items.frameworkMatches,
      productNames: items.productNames,
    })
    .from(searchDocuments)
    .innerJoin(items, eq(items.id, searchDocuments.itemId))
    .where(hasManyMatches ? condition : equalsAny(searchDocuments.itemId, matchingIds))
    .orderBy(...getSortOrder(criteria.sort))
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => getSortKey(criteria.sort, row.key));
  const isFirstPage = cursor === undefined;
  const terms = parseSearchTerms(criteria.q);

  return {
    items: page.items.map(({ item, matches, productNames }) => ({
      ...toItemSummary(context, item),
      frameworkMatches: filterFrameworkMatches(matches, criteria),
      matchedProducts: findMatchedProducts(productNames, terms),
    })),
    nextCursor: page.nextCursor,
    range,
    isClamped,
    terms,
    namedCves: isFirstPage ? await listNamedCves(context.db, terms) : [],
    totalCount: isFirstPage ? Math.min(matchingIds.length, MAX_TOTAL_COUNT) : null,
    isTotalCountCapped: isFirstPage && hasManyMatches,
  };
}
