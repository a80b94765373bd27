import { and, desc, eq, not, type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { users } from "../auth/tables.ts";
import { hasAnyMatch, isPublishedWithin, listMatchKeys } from "../frameworks/framework-items.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { itemSummaryColumns, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { isAcknowledged, isPastDueDate, listCoveredFrameworkIds } from "./conditions.ts";
import type { ComplianceFilter, ComplianceItem } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

function buildStatusCondition(
  view: ComplianceView,
  { status, days }: ComplianceFilter,
): SQL | undefined {
  const isInPeriod = isPublishedWithin(days, view.now);
  const conditions = {
    all: isInPeriod,
    open: and(isInPeriod, not(isAcknowledged(view))),
    acknowledged: and(isInPeriod, isAcknowledged(view)),
    overdue: and(isPastDueDate(view), not(isAcknowledged(view))),
  };
  return conditions[status];
}

/** Lists matched items, newest first. `after` is the sort key of the previous page's last item. */
export async function listComplianceItems(
  context: Context,
  view: ComplianceView,
  filter: ComplianceFilter,
  { limit, after }: { limit: number; after: [Date, string] | null },
): Promise<ComplianceItem[]> {
  const { publishedAt, itemId } = frameworkItems;
  const frameworkIds = filter.framework ? [filter.framework] : listCoveredFrameworkIds(view);
  const rows = await context.db
    .select({
      item: itemSummaryColumns,
      matches: items.frameworkMatches,
      acknowledgement: acknowledgements,
      userEmail: users.email,
    })
    .from(frameworkItems)
    .innerJoin(items, eq(items.id, itemId))
    .leftJoin(
      acknowledgements,
      and(eq(acknowledgements.orgId, view.orgId), eq(acknowledgements.itemId, itemId)),
    )
    .leftJoin(users, eq(users.id, acknowledgements.userId))
    .where(
      and(
        hasAnyMatch(listMatchKeys(frameworkIds, filter.matchType && [filter.matchType])),
        view.scopeCondition,
        buildStatusCondition(view, filter),
        after === null ? undefined : sql`(${publishedAt}, ${itemId}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(publishedAt), desc(itemId))
    .limit(limit);

  return rows.map(({ item, matches, acknowledgement, userEmail }) => ({
    item: toItemSummary(context, item),
    matches: matches
      .filter((match) => frameworkIds.includes(match.id))
      .filter((match) => filter.matchType === undefined || match.matchType === filter.matchType),
    acknowledgement: acknowledgement && { ...acknowledgement, userEmail },
  }));
}
