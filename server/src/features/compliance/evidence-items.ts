import { and, arrayOverlaps, between, desc, eq, inArray, or, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";

import type { Context } from "../../context.ts";
import { decisionEvents } from "../decisions/tables.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { itemCves, items } from "../items/tables.ts";
import type { SearchRange } from "../search/search-range.ts";
import { tasks } from "../tasks/tables.ts";
import {
  buildMatchCondition,
  isAfterKey,
  listFilteredFrameworkIds,
  type PageBounds,
} from "./compliance-items.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { buildStatusCondition } from "./conditions.ts";
import type { ComplianceFilter } from "./schemas.ts";

/**
 * The items that were published or decided within `range`, newest first. One with a decision is
 * included even if its product is unfollowed, its CVE is rejected or it stops matching a framework.
 */
export async function listEvidenceItemIds(
  { db }: Context,
  view: ComplianceView,
  filter: ComplianceFilter,
  { from, to }: SearchRange,
  bounds: PageBounds,
): Promise<string[]> {
  const isDecisionInRange = and(
    eq(decisionEvents.listId, view.list.id),
    inArray(decisionEvents.type, ["resolved", "reopened"]),
    or(between(decisionEvents.at, from, to), between(items.publishedAt, from, to)),
  );
  const hasFramework = arrayOverlaps(items.frameworks, listFilteredFrameworkIds(view, filter));
  const hasLostMatches =
    filter.framework === undefined ? sql`${items.frameworks} = '{}'` : undefined;

  const publishedIds = db
    .select({ id: frameworkItems.itemId })
    .from(frameworkItems)
    .where(
      and(
        between(frameworkItems.publishedAt, from, to),
        buildMatchCondition(view, filter),
        view.scopeCondition,
      ),
    );
  const acknowledgedIds = db
    .select({ id: items.id })
    .from(decisionEvents)
    .innerJoin(items, eq(items.id, decisionEvents.itemId))
    .where(and(isDecisionInRange, or(hasFramework, hasLostMatches)));
  const taskItemIds = db
    .select({ id: items.id })
    .from(decisionEvents)
    .innerJoin(tasks, eq(tasks.id, decisionEvents.taskId))
    .innerJoin(itemCves, eq(itemCves.cveId, tasks.cveId))
    .innerJoin(items, eq(items.id, itemCves.itemId))
    .where(and(isDecisionInRange, hasFramework));

  const rows = await db
    .select({ id: items.id })
    .from(items)
    .leftJoin(frameworkItems, eq(frameworkItems.itemId, items.id))
    .where(
      and(
        inArray(items.id, union(publishedIds, acknowledgedIds, taskItemIds)),
        filter.matchType && buildMatchCondition(view, filter),
        buildStatusCondition(view, filter.status, { itemId: items.id, cveIds: items.cveIds }),
        isAfterKey(items.publishedAt, items.id, bounds),
      ),
    )
    .orderBy(desc(items.publishedAt), desc(items.id))
    .limit(bounds.limit);
  return rows.map(({ id }) => id);
}
