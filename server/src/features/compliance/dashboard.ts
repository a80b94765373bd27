import { and, count, or, sql } from "drizzle-orm";
import { partition, sumBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { isPublishedWithin, listMatchKeys } from "../frameworks/framework-items.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { isAcknowledged, isPastDueDate, listCoveredFrameworkIds } from "./conditions.ts";
import type { ComplianceCounts, Dashboard } from "./schemas.ts";

/** The items that have the same values. Each is within 90 days or past its due date. */
interface ItemGroup {
  matchKeys: string[];
  isWithin30Days: boolean;
  isWithin90Days: boolean;
  isPastDue: boolean | null;
  isAcknowledged: boolean;
  itemCount: number;
}

function listItemGroups({ db }: Context, view: ComplianceView): Promise<ItemGroup[]> {
  const isWithin90Days = isPublishedWithin(90, view.now);
  const keyColumns = {
    matchKeys: frameworkItems.matchKeys,
    isWithin30Days: sql<boolean>`${isPublishedWithin(30, view.now)}`.as("is_within_30_days"),
    isWithin90Days: sql<boolean>`${isWithin90Days}`.as("is_within_90_days"),
    isPastDue: sql<boolean | null>`${isPastDueDate(view)}`.as("is_past_due"),
    isAcknowledged: sql<boolean>`${isAcknowledged(view)}`.as("is_acknowledged"),
  };
  return db
    .select({ ...keyColumns, itemCount: count() })
    .from(frameworkItems)
    .where(and(or(isWithin90Days, isPastDueDate(view)), view.scopeCondition))
    .groupBy(...Object.values(keyColumns));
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
  const acknowledged = sumBy(periodGroups, (group) => (group.isAcknowledged ? group.itemCount : 0));
  return { total, acknowledged, open: total - acknowledged };
}

function countOverdueItems(groups: ItemGroup[]): number {
  return sumBy(groups, (group) => (group.isPastDue && !group.isAcknowledged ? group.itemCount : 0));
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
