import { and, count, eq, gte, inArray, type SQL, sql } from "drizzle-orm";
import { partition } from "es-toolkit";

import type { Context } from "../../context.ts";
import { type Database, getOnlyRow } from "../../db/database.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { frameworkPins, itemFrameworks } from "../frameworks/tables.ts";
import { items } from "../items/tables.ts";
import type { Membership } from "../orgs/membership.ts";
import {
  buildMatchCondition,
  buildStatusCondition,
  getPeriodStart,
  isAcknowledgementOf,
} from "./conditions.ts";
import type { ComplianceCounts, Dashboard } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

interface FrameworkCountRow {
  frameworkId: string;
  total30: number;
  acknowledged30: number;
  total90: number;
  acknowledged90: number;
}

function toCounts(total = 0, acknowledged = 0): ComplianceCounts {
  return { total, acknowledged, open: total - acknowledged };
}

function countByFramework(db: Database, orgId: string, now: Date): Promise<FrameworkCountRow[]> {
  const isWithin30Days = gte(itemFrameworks.publishedAt, getPeriodStart(now, 30));
  const countWithin30Days = (aggregate: SQL): SQL<number> =>
    sql`${aggregate} filter (where ${isWithin30Days})`.mapWith(Number);
  return db
    .select({
      frameworkId: itemFrameworks.frameworkId,
      total30: countWithin30Days(count()),
      acknowledged30: countWithin30Days(count(acknowledgements.itemId)),
      total90: count(),
      acknowledged90: count(acknowledgements.itemId),
    })
    .from(itemFrameworks)
    .leftJoin(acknowledgements, isAcknowledgementOf(orgId, itemFrameworks.itemId))
    .where(buildMatchCondition({ days: 90 }, now))
    .groupBy(itemFrameworks.frameworkId);
}

async function countDistinctItems(
  db: Database,
  orgId: string,
  days: number,
  now: Date,
): Promise<ComplianceCounts> {
  const matchedItems = db
    .selectDistinct({ itemId: itemFrameworks.itemId })
    .from(itemFrameworks)
    .where(buildMatchCondition({ days }, now))
    .as("matched_items");
  const rows = await db
    .select({ total: count(), acknowledged: count(acknowledgements.itemId) })
    .from(matchedItems)
    .leftJoin(acknowledgements, isAcknowledgementOf(orgId, matchedItems.itemId));
  const { total, acknowledged } = getOnlyRow(rows);
  return toCounts(total, acknowledged);
}

async function countOverdueItems(
  db: Database,
  orgId: string,
  days: number,
  now: Date,
): Promise<number> {
  const matchedItemIds = db
    .select({ itemId: itemFrameworks.itemId })
    .from(itemFrameworks)
    .where(buildMatchCondition({ days }, now));
  const rows = await db
    .select({ itemCount: count() })
    .from(items)
    .leftJoin(acknowledgements, isAcknowledgementOf(orgId, items.id))
    .where(
      and(
        gte(items.publishedAt, getPeriodStart(now, days)),
        inArray(items.id, matchedItemIds),
        buildStatusCondition("overdue", now),
      ),
    );
  return getOnlyRow(rows).itemCount;
}

export async function getDashboard(
  context: Context,
  { orgId, userId }: Membership,
  days: number,
): Promise<Dashboard> {
  const { db } = context;
  const now = context.clock.now();
  const [countRows, totals, overdueCount, pins] = await Promise.all([
    countByFramework(db, orgId, now),
    countDistinctItems(db, orgId, days, now),
    countOverdueItems(db, orgId, days, now),
    db.select().from(frameworkPins).where(eq(frameworkPins.userId, userId)),
  ]);

  const frameworks = FRAMEWORKS.map((framework) => {
    const row = countRows.find(({ frameworkId }) => frameworkId === framework.id);
    return {
      ...framework,
      isPinned: pins.some(({ frameworkId }) => frameworkId === framework.id),
      last30Days: toCounts(row?.total30, row?.acknowledged30),
      last90Days: toCounts(row?.total90, row?.acknowledged90),
    };
  });
  const [pinned, unpinned] = partition(frameworks, (framework) => framework.isPinned);
  return { days, totals, overdueCount, frameworks: [...pinned, ...unpinned] };
}
