import { and, between, count, eq, gte, sql } from "drizzle-orm";
import { partition, sumBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { frameworkPins } from "../frameworks/tables.ts";
import { items } from "../items/tables.ts";
import type { Membership } from "../orgs/membership.ts";
import { getPeriodStart, isAcknowledgementOf, isOverdue } from "./conditions.ts";
import type { ComplianceCounts, Dashboard } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

/** The items of the last 90 days that have the same frameworks and are in the same period. */
interface ItemGroup {
  frameworks: string[];
  isWithin30Days: boolean;
  itemCount: number;
  acknowledgedCount: number;
  overdueCount: number;
}

/** One scan of `items_compliance_index`, whose predicate the `where` clause must repeat. */
function listItemGroups(context: Context, orgId: string): Promise<ItemGroup[]> {
  const now = context.clock.now();
  return context.db
    .select({
      frameworks: items.frameworks,
      isWithin30Days: sql<boolean>`${gte(items.publishedAt, getPeriodStart(now, 30))}`.as(
        "is_within_30_days",
      ),
      itemCount: count(),
      acknowledgedCount: count(acknowledgements.itemId),
      overdueCount: sql`count(*) filter (where ${isOverdue(now)})`.mapWith(Number),
    })
    .from(items)
    .leftJoin(acknowledgements, isAcknowledgementOf(orgId, items.id))
    .where(
      and(
        sql`${items.frameworks} <> '{}' and not ${items.isHidden}`,
        between(items.publishedAt, getPeriodStart(now, 90), now),
      ),
    )
    .groupBy(({ frameworks, isWithin30Days }) => [frameworks, isWithin30Days]);
}

function filterByPeriod(groups: ItemGroup[], days: 30 | 90): ItemGroup[] {
  return days === 30 ? groups.filter((group) => group.isWithin30Days) : groups;
}

function sumCounts(groups: ItemGroup[]): ComplianceCounts {
  const total = sumBy(groups, (group) => group.itemCount);
  const acknowledged = sumBy(groups, (group) => group.acknowledgedCount);
  return { total, acknowledged, open: total - acknowledged };
}

export async function getDashboard(
  context: Context,
  { orgId, userId }: Membership,
  days: 30 | 90,
): Promise<Dashboard> {
  const [groups, pins] = await Promise.all([
    listItemGroups(context, orgId),
    context.db.select().from(frameworkPins).where(eq(frameworkPins.userId, userId)),
  ]);

  const frameworks = FRAMEWORKS.map((framework) => {
    const frameworkGroups = groups.filter((group) => group.frameworks.includes(framework.id));
    return {
      ...framework,
      isPinned: pins.some(({ frameworkId }) => frameworkId === framework.id),
      last30Days: sumCounts(filterByPeriod(frameworkGroups, 30)),
      last90Days: sumCounts(frameworkGroups),
    };
  });
  const [pinned, unpinned] = partition(frameworks, (framework) => framework.isPinned);
  const periodGroups = filterByPeriod(groups, days);
  return {
    days,
    totals: sumCounts(periodGroups),
    overdueCount: sumBy(periodGroups, (group) => group.overdueCount),
    frameworks: [...pinned, ...unpinned],
  };
}
