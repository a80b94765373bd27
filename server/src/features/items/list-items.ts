import { and, desc, eq, inArray, not, type SQL, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeKeySchema,
} from "../../http/pagination.ts";
import { SEVERITIES, type Severity } from "../../lib/severity.ts";
import type { FeedView } from "./feed-views.ts";
import {
  type ItemSummary,
  type ItemSummaryRow,
  itemSummaryColumns,
  toItemSummary,
} from "./item-summary.ts";
import { itemCves, items } from "./tables.ts";

const NEWEST_FIRST = [desc(items.publishedAt), desc(items.id)];

function buildCursorCondition(cursor: string | undefined): SQL | undefined {
  const key = decodeCursor(cursor, timeKeySchema);
  if (key === null) return undefined;
  return sql`(${items.publishedAt}, ${items.id}) < (${key[0].toISOString()}, ${key[1]})`;
}

function buildItemPage(context: Context, rows: ItemSummaryRow[], limit: number): Page<ItemSummary> {
  const summaries = rows.map((row) => toItemSummary(context, row));
  return buildPage(summaries, limit, (item) => [item.publishedAt, item.id]);
}

/**
 * Each view has one index, ordered by severity and then by time. Reading a page of each requested
 * severity and merging them costs the same however rare a severity is in the view.
 */
export async function listFeedItems(
  context: Context,
  { feedView, severity, cursor, limit }: PageQuery & { feedView: FeedView; severity: Severity[] },
): Promise<Page<ItemSummary>> {
  const severities = severity.length === 0 ? SEVERITIES : uniq(severity);
  const severityPage = context.db
    .select({ id: items.id, publishedAt: items.publishedAt })
    .from(items)
    .where(
      and(
        sql`${feedView} = any(${items.feedViews})`,
        eq(items.severity, sql`requested.severity`),
        buildCursorCondition(cursor),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1)
    .as("severity_page");
  const pageIds = context.db
    .select({ id: severityPage.id })
    .from(sql`unnest(${sql.param(severities)}::text[]) as requested(severity)`)
    .crossJoinLateral(severityPage)
    .orderBy(desc(severityPage.publishedAt), desc(severityPage.id))
    .limit(limit + 1);
  const rows = await context.db
    .select(itemSummaryColumns)
    .from(items)
    .where(inArray(items.id, pageIds))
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
    .where(and(inArray(items.id, itemIds), not(items.isHidden), buildCursorCondition(cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  return buildItemPage(context, rows, limit);
}
