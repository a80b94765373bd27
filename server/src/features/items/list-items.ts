import { and, desc, eq, inArray, ne, not, type Placeholder, type SQL, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeKeySchema,
} from "../../http/pagination.ts";
import { SEVERITIES, type Severity } from "../../lib/severity.ts";
import type { ItemFeedView } from "./feed-views.ts";
import {
  type ItemSummary,
  type ItemSummaryRow,
  itemSummaryColumns,
  toItemSummary,
} from "./item-summary.ts";
import { itemCves, itemProducts, type ItemRow, items } from "./tables.ts";

type FeedQuery = PageQuery & { feedView: ItemFeedView; severity: Severity[] };

const NEWEST_FIRST = [desc(items.publishedAt), desc(items.id)];

/** A key that sorts after every item. */
const FIRST_PAGE_KEY = { publishedAt: "infinity", id: "ffffffff-ffff-ffff-ffff-ffffffffffff" };

function decodeItemCursor(cursor: string | undefined): { publishedAt: string; id: string } {
  const key = decodeCursor(cursor, timeKeySchema);
  return key === null ? FIRST_PAGE_KEY : { publishedAt: key[0].toISOString(), id: key[1] };
}

function isOlderThan(key: Record<"publishedAt" | "id", string | Placeholder>): SQL {
  return sql`(${items.publishedAt}, ${items.id}) < (${key.publishedAt}, ${key.id})`;
}

function buildItemPage(context: Context, rows: ItemSummaryRow[], limit: number): Page<ItemSummary> {
  const summaries = rows.map((row) => toItemSummary(context, row));
  return buildPage(summaries, limit, (item) => [item.publishedAt, item.id]);
}

/**
 * Each view has one index, ordered by severity and then by time. Reading a page of each requested
 * severity and merging them costs the same regardless of how rare a severity is in the view.
 */
const getFeedPageQuery = definePreparedQuery("feed_page", (db) => {
  const rowCount = sql.placeholder("rowCount");
  const severityPage = db
    .select({ id: items.id, publishedAt: items.publishedAt })
    .from(items)
    .where(
      and(
        sql`${sql.placeholder("feedView")} = any(${items.feedViews})`,
        eq(items.severity, sql`requested.severity`),
        isOlderThan({ publishedAt: sql.placeholder("publishedAt"), id: sql.placeholder("id") }),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount)
    .as("severity_page");
  const pageIds = db
    .select({ id: severityPage.id })
    .from(sql`unnest(${sql.placeholder("severities")}::text[]) as requested(severity)`)
    .crossJoinLateral(severityPage)
    .orderBy(desc(severityPage.publishedAt), desc(severityPage.id))
    .limit(rowCount);
  return db
    .select(itemSummaryColumns)
    .from(items)
    .where(sql`${items.id} = any(array(${pageIds}))`)
    .orderBy(...NEWEST_FIRST);
});

export async function listFeedItems(
  context: Context,
  { feedView, severity, cursor, limit }: FeedQuery,
): Promise<Page<ItemSummary>> {
  const rows = await getFeedPageQuery(context.db).execute({
    ...decodeItemCursor(cursor),
    feedView,
    severities: severity.length === 0 ? SEVERITIES : uniq(severity),
    rowCount: limit + 1,
  });
  return buildItemPage(context, rows, limit);
}

async function listVisibleItems(
  context: Context,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<ItemSummary>> {
  const rows = await context.db
    .select(itemSummaryColumns)
    .from(items)
    .where(and(condition, not(items.isHidden), isOlderThan(decodeItemCursor(cursor))))
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  return buildItemPage(context, rows, limit);
}

/** Lists the articles and KEV listings about a product, newest first. */
export function listProductNews(
  context: Context,
  productId: string,
  query: PageQuery,
): Promise<Page<ItemSummary>> {
  const { itemId, publishedAt } = itemProducts;
  const key = decodeItemCursor(query.cursor);
  const pageIds = context.db
    .select({ itemId })
    .from(itemProducts)
    .where(
      and(
        eq(itemProducts.productId, productId),
        eq(itemProducts.isNews, true),
        sql`${[publishedAt, itemId]} < ${[key.publishedAt, key.id]}`,
      ),
    )
    .orderBy(desc(publishedAt), desc(itemId))
    .limit(query.limit + 1);
  return listVisibleItems(context, sql`${items.id} = any(array(${pageIds}))`, query);
}

/** Lists the visible items that name one of `cveIds`, newest first. */
export async function listItemsForCves(
  context: Context,
  cveIds: string[],
  { excludedStoryId, ...query }: PageQuery & { excludedStoryId?: string },
): Promise<Page<ItemSummary>> {
  if (cveIds.length === 0) return { items: [], nextCursor: null };
  const itemIds = context.db
    .select({ itemId: itemCves.itemId })
    .from(itemCves)
    .where(equalsAny(itemCves.cveId, cveIds));
  const isOtherStory = excludedStoryId ? ne(items.storyId, excludedStoryId) : undefined;
  return listVisibleItems(context, and(inArray(items.id, itemIds), isOtherStory), query);
}

/** Lists the other visible items of the story of `item`, newest first. */
export function listCoverage(
  context: Context,
  item: Pick<ItemRow, "id" | "storyId">,
  query: PageQuery,
): Promise<Page<ItemSummary>> {
  const isOtherMember = and(eq(items.storyId, item.storyId), ne(items.id, item.id));
  return listVisibleItems(context, isOtherMember, query);
}
