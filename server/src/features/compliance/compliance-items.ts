import { and, type Column, desc, type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { hasAnyMatch, isPublishedWithin, listMatchKeys } from "../frameworks/framework-items.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { itemSummaryColumns, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { buildStatusCondition, listCoveredFrameworkIds } from "./conditions.ts";
import { deriveAcknowledgement, type ItemTask, loadItemDecisions } from "./item-decisions.ts";
import type { ComplianceFilter, ComplianceItem } from "./schemas.ts";

/** `after` is the sort key of the previous page's last item. */
export interface PageBounds {
  limit: number;
  after: [publishedAt: Date, itemId: string] | null;
}

export function isAfterKey(
  publishedAt: Column,
  itemId: Column,
  { after }: PageBounds,
): SQL | undefined {
  return after === null ? undefined : sql`(${publishedAt}, ${itemId}) < (${after[0]}, ${after[1]})`;
}

export function listFilteredFrameworkIds(
  view: ComplianceView,
  { framework }: ComplianceFilter,
): string[] {
  return framework === undefined ? listCoveredFrameworkIds(view) : [framework];
}

export function buildMatchCondition(view: ComplianceView, filter: ComplianceFilter): SQL {
  const matchTypes = filter.matchType && [filter.matchType];
  return hasAnyMatch(listMatchKeys(listFilteredFrameworkIds(view, filter), matchTypes));
}

/** The ids of the items in a dashboard count, newest first. */
export async function listCountedItemIds(
  { db }: Context,
  view: ComplianceView,
  filter: ComplianceFilter,
  bounds: PageBounds,
): Promise<string[]> {
  const { publishedAt, itemId } = frameworkItems;
  const rows = await db
    .select({ itemId })
    .from(frameworkItems)
    .where(
      and(
        buildMatchCondition(view, filter),
        view.scopeCondition,
        filter.status === "overdue" ? undefined : isPublishedWithin(filter.days, view.now),
        buildStatusCondition(view, filter.status),
        isAfterKey(publishedAt, itemId, bounds),
      ),
    )
    .orderBy(desc(publishedAt), desc(itemId))
    .limit(bounds.limit);
  return rows.map((row) => row.itemId);
}

/** Loads `itemIds`, newest first, with those of their matches that satisfy `filter`. */
export async function loadComplianceItems(
  context: Context,
  view: ComplianceView,
  filter: ComplianceFilter,
  itemIds: string[],
): Promise<(ComplianceItem & { tasks: ItemTask[] })[]> {
  const frameworkIds = listFilteredFrameworkIds(view, filter);
  const rows = await context.db
    .select({ ...itemSummaryColumns, matches: items.frameworkMatches })
    .from(items)
    .where(equalsAny(items.id, itemIds))
    .orderBy(desc(items.publishedAt), desc(items.id));

  return (await loadItemDecisions(context.db, view.list, rows)).map((decisions) => ({
    item: toItemSummary(context, decisions.item),
    matches: decisions.item.matches
      .filter((match) => frameworkIds.includes(match.id))
      .filter((match) => filter.matchType === undefined || match.matchType === filter.matchType),
    acknowledgement: deriveAcknowledgement(decisions),
    tasks: decisions.tasks,
  }));
}
