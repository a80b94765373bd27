import { and, between, desc, eq, inArray, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { users } from "../auth/tables.ts";
import { FRAMEWORK_IDS } from "../frameworks/frameworks.ts";
import { itemFrameworks } from "../frameworks/tables.ts";
import { itemSummaryColumns, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { getPeriodStart, isAcknowledgementOf, isOverdue } from "./conditions.ts";
import type { ComplianceFilter, ComplianceItem } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

function buildMatchCondition(
  { days, framework, matchType }: ComplianceFilter,
  now: Date,
): SQL | undefined {
  const { frameworkId } = itemFrameworks;
  return and(
    framework === undefined ? inArray(frameworkId, FRAMEWORK_IDS) : eq(frameworkId, framework),
    between(itemFrameworks.publishedAt, getPeriodStart(now, days), now),
    matchType === undefined ? undefined : eq(itemFrameworks.matchType, matchType),
  );
}

function buildStatusCondition(status: ComplianceFilter["status"], now: Date): SQL | undefined {
  const conditions = {
    all: undefined,
    open: isNull(acknowledgements.itemId),
    acknowledged: isNotNull(acknowledgements.itemId),
    overdue: isOverdue(now),
  };
  return conditions[status];
}

/** Lists matched items, newest first. `after` is the sort key of the previous page's last item. */
export async function listComplianceItems(
  context: Context,
  orgId: string,
  filter: ComplianceFilter,
  { limit, after }: { limit: number; after: [Date, string] | null },
): Promise<ComplianceItem[]> {
  const now = context.clock.now();
  const { publishedAt, itemId } = itemFrameworks;
  const matchedItems = context.db
    .selectDistinct({ publishedAt, itemId })
    .from(itemFrameworks)
    .where(
      and(
        buildMatchCondition(filter, now),
        after === null ? undefined : sql`(${publishedAt}, ${itemId}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(publishedAt), desc(itemId))
    .as("matched_items");

  const rows = await context.db
    .select({
      item: itemSummaryColumns,
      matches: items.frameworkMatches,
      acknowledgement: acknowledgements,
      userEmail: users.email,
    })
    .from(matchedItems)
    .innerJoin(items, eq(items.id, matchedItems.itemId))
    .leftJoin(acknowledgements, isAcknowledgementOf(orgId, matchedItems.itemId))
    .leftJoin(users, eq(users.id, acknowledgements.userId))
    .where(buildStatusCondition(filter.status, now))
    .orderBy(desc(matchedItems.publishedAt), desc(matchedItems.itemId))
    .limit(limit);

  return rows.map(({ item, matches, acknowledgement, userEmail }) => ({
    item: toItemSummary(context, item),
    matches: matches
      .filter((match) => filter.framework === undefined || match.id === filter.framework)
      .filter((match) => filter.matchType === undefined || match.matchType === filter.matchType),
    acknowledgement: acknowledgement && { ...acknowledgement, userEmail },
  }));
}
