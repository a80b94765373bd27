import { and, count, eq, or, type SQL, sql } from "drizzle-orm";
import { partition, sumBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { isPublishedWithin, listMatchKeys } from "../frameworks/framework-items.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { tasks } from "../tasks/tables.ts";
import { isTaskCounted } from "../tasks/task-list.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { isPastDueDate, listCoveredFrameworkIds } from "./conditions.ts";
import type { ComplianceCounts, Dashboard } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

/** The items that have the same keys. Each is within 90 days or past its due date. */
interface ItemGroup {
  matchKeys: string[];
  isWithin30Days: boolean;
  isWithin90Days: boolean;
  isPastDue: boolean | null;
  itemCount: number;
  acknowledgedCount: number;
}

/** Counts the items of `condition`. Only stored acknowledgements are in `acknowledgedCount`. */
function groupItems(
  { db }: Context,
  view: ComplianceView,
  condition: SQL | undefined,
): Promise<ItemGroup[]> {
  const keyColumns = {
    matchKeys: frameworkItems.matchKeys,
    isWithin30Days: sql<boolean>`${isPublishedWithin(30, view.now)}`.as("is_within_30_days"),
    isWithin90Days: sql<boolean>`${isPublishedWithin(90, view.now)}`.as("is_within_90_days"),
    isPastDue: sql<boolean | null>`${isPastDueDate(view)}`.as("is_past_due"),
  };
  return db
    .select({
      ...keyColumns,
      itemCount: count(),
      acknowledgedCount: count(acknowledgements.itemId),
    })
    .from(frameworkItems)
    .leftJoin(
      acknowledgements,
      and(
        eq(acknowledgements.orgId, view.list.id),
        eq(acknowledgements.itemId, frameworkItems.itemId),
      ),
    )
    .where(condition)
    .groupBy(...Object.values(keyColumns));
}

/**
 * Computes `isAcknowledged` for all counted items as joins, in two concurrent queries. The
 * condition itself looks up each item's tasks, which is faster for one page but twice as slow here.
 */
async function listItemGroups(context: Context, view: ComplianceView): Promise<ItemGroup[]> {
  const isRecentOrPastDue = or(isPublishedWithin(90, view.now), isPastDueDate(view));
  // An array, so that the planner looks these few items up instead of scanning again.
  const isResolvedByTasks = sql`${frameworkItems.itemId} = any(array(
    select item_id
    from (select item_id, unnest(cve_ids) as cve_id from ${frameworkItems}
      where cve_ids <> '{}' and ${isRecentOrPastDue}) as item_cves
    join ${tasks} using (cve_id)
    where ${isTaskCounted(view.list)}
    group by item_id having bool_and(${tasks.status} = 'resolved')))`;
  const [groups, resolvedGroups] = await Promise.all([
    groupItems(context, view, and(isRecentOrPastDue, view.scopeCondition)),
    groupItems(context, view, and(isResolvedByTasks, view.scopeCondition)),
  ]);
  // `groups` already counts these items, and those of them that have a stored acknowledgement.
  const corrections = resolvedGroups.map((group) => ({
    ...group,
    itemCount: 0,
    acknowledgedCount: group.itemCount - group.acknowledgedCount,
  }));
  return [...groups, ...corrections];
}

function filterByFramework(groups: ItemGroup[], frameworkIds: string[]): ItemGroup[] {
  const matchKeys = new Set(listMatchKeys(frameworkIds));
  return groups.filter((group) => group.matchKeys.some((key) => matchKeys.has(key)));
}

function countPeriodItems(groups: ItemGroup[], days: 30 | 90): ComplianceCounts {
  const periodGroups = groups.filter((group) =>
    days === 30 ? group.isWithin30Days : group.isWithin90Days,
  );
  const total = sumBy(periodGroups, (group) => group.itemCount);
  const acknowledged = sumBy(periodGroups, (group) => group.acknowledgedCount);
  return { total, acknowledged, open: total - acknowledged };
}

function countOverdueItems(groups: ItemGroup[]): number {
  return sumBy(groups, (group) =>
    group.isPastDue ? group.itemCount - group.acknowledgedCount : 0,
  );
}

export async function getDashboard(
  context: Context,
  view: ComplianceView,
  days: 30 | 90,
): Promise<Dashboard> {
  const groups = await listItemGroups(context, view);
  const frameworks = FRAMEWORKS.map((framework) => {
    const frameworkGroups = filterByFramework(groups, [framework.id]);
    return {
      ...framework,
      isPinned: view.pinnedIds.includes(framework.id),
      last30Days: countPeriodItems(frameworkGroups, 30),
      last90Days: countPeriodItems(frameworkGroups, 90),
      overdueCount: countOverdueItems(frameworkGroups),
    };
  });
  const [pinned, unpinned] = partition(frameworks, (framework) => framework.isPinned);
  const coveredGroups = filterByFramework(groups, listCoveredFrameworkIds(view));
  return {
    days,
    totals: countPeriodItems(coveredGroups, days),
    overdueCount: countOverdueItems(coveredGroups),
    frameworks: [...pinned, ...unpinned],
  };
}
