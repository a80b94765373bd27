import { and, desc, eq, inArray, not, type Placeholder, type SQL, sql } from "drizzle-orm";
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
import type { StoredFeedView } from "./feed-views.ts";
import {
  type ItemSummary,
  type ItemSummaryRow,
  itemSummaryColumns,
  toItemSummary,
} from "./item-summary.ts";
import { itemCves, itemProducts, items } from "./tables.ts";

type FeedQuery = PageQuery & { feedView: StoredFeedView; severity: Severity[] };

type ProductItemQuery = PageQuery & { severity?: Severity[]; isNewsOnly?: boolean };

const NEWEST_FIRST = [desc(items.publishedAt), desc(items.id)];

/** It sorts after every item. */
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
 * severity and merging them costs the same however rare a severity is in the view.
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

/**
 * Lists the visible items that affect one of `productIds`, newest first. It merges a page of each
 * product and requested severity, so its cost does not depend on how many items they have.
 */
export async function listItemsForProducts(
  context: Context,
  productIds: string[],
  { severity = [], isNewsOnly = false, cursor, limit }: ProductItemQuery,
): Promise<Page<ItemSummary>> {
  const { db } = context;
  const { itemId, publishedAt } = itemProducts;
  const key = decodeItemCursor(cursor);
  const productPage = db
    .select({ itemId, publishedAt })
    .from(itemProducts)
    .where(
      and(
        eq(itemProducts.productId, sql`requested.id`),
        sql`${[publishedAt, itemId]} < ${[key.publishedAt, key.id]}`,
        severity.length > 0 ? eq(itemProducts.severity, sql`requested.severity`) : undefined,
        isNewsOnly ? eq(itemProducts.isNews, true) : undefined,
      ),
    )
    .orderBy(desc(publishedAt), desc(itemId))
    .limit(limit + 1)
    .as("product_page");
  const pageIds = db
    .selectDistinctOn([productPage.publishedAt, productPage.itemId], { id: productPage.itemId })
    .from(
      sql`(select * from unnest(${sql.param(productIds)}::text[]) as id
        left join unnest(${sql.param(uniq(severity))}::text[]) as severity on true) as requested`,
    )
    .crossJoinLateral(productPage)
    .orderBy(desc(productPage.publishedAt), desc(productPage.itemId))
    .limit(limit + 1);
  const rows = await db
    .select(itemSummaryColumns)
    .from(items)
    .where(sql`${items.id} = any(array(${pageIds}))`)
    .orderBy(...NEWEST_FIRST);
  return buildItemPage(context, rows, limit);
}

/** Lists the visible items that name one of `cveIds`, newest first. */
export async function listItemsForCves(
  context: Context,
  cveIds: string[],
  { cursor, limit }: PageQuery,
): Promise<Page<ItemSummary>> {
  if (cveIds.length === 0) return { items: [], nextCursor: null };
  const itemIds = context.db
    .select({ itemId: itemCves.itemId })
    .from(itemCves)
    .where(equalsAny(itemCves.cveId, cveIds));
  const rows = await context.db
    .select(itemSummaryColumns)
    .from(items)
    .where(
      and(inArray(items.id, itemIds), not(items.isHidden), isOlderThan(decodeItemCursor(cursor))),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  return buildItemPage(context, rows, limit);
}
