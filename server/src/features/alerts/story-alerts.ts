import { and, desc, eq, sql } from "drizzle-orm";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { compareSeverities } from "../../lib/severity.ts";
import { type HeadlineFields, rankHeadline, type Sources } from "../items/cards/build-card.ts";
import { type ItemRow, items } from "../items/tables.ts";
import { alertDeliveries, alerts, type Escalation, ESCALATIONS } from "./tables.ts";

type RankedItem = Pick<ItemRow, "severity" | "kev" | "cvssScore"> & HeadlineFields;

/**
 * The alert fields that grouping uses. A story can have thousands, so the item summary is omitted.
 */
export type StoryAlert = Pick<
  typeof alerts.$inferSelect,
  "id" | "itemId" | "ruleId" | "ruleName" | "matchReason" | "escalation" | "read" | "createdAt"
> & {
  storyId: string;
  item: RankedItem;
  pushStatus: (typeof alertDeliveries.$inferSelect)["status"] | null;
};

/**
 * Lists the user's alerts of `storyIds`, newest first. The story is read from the item each time,
 * because an item can move to another story after it has alerted.
 */
export function listStoryAlerts(
  executor: Executor,
  userId: string,
  storyIds: string[],
): Promise<StoryAlert[]> {
  // The ordering prevents the planner from merging this subquery and scanning all the user's
  // alerts.
  const itemAlerts = executor
    .select()
    .from(alerts)
    .where(and(eq(alerts.itemId, items.id), eq(alerts.userId, userId), eq(alerts.isDeleted, false)))
    .orderBy(alerts.ruleId)
    .as("item_alerts");
  return executor
    .select({
      id: itemAlerts.id,
      itemId: itemAlerts.itemId,
      ruleId: itemAlerts.ruleId,
      ruleName: itemAlerts.ruleName,
      matchReason: itemAlerts.matchReason,
      escalation: itemAlerts.escalation,
      read: itemAlerts.read,
      createdAt: itemAlerts.createdAt,
      storyId: items.storyId,
      item: {
        severity: items.severity,
        kev: items.kev,
        kind: items.kind,
        sourceId: items.sourceId,
        title: items.title,
        products: items.products,
        feedViews: items.feedViews,
        cvssScore: items.cvssScore,
      },
      pushStatus: alertDeliveries.status,
    })
    .from(items)
    .innerJoinLateral(itemAlerts, sql`true`)
    .leftJoin(
      alertDeliveries,
      and(eq(alertDeliveries.alertId, itemAlerts.id), eq(alertDeliveries.channel, "push")),
    )
    .where(equalsAny(items.storyId, storyIds))
    .orderBy(desc(itemAlerts.createdAt), desc(itemAlerts.id));
}

/** Sorts a story's lead item first: by severity, then by headline rank. */
export function compareLeadItems(first: RankedItem, second: RankedItem, sources: Sources): number {
  return (
    compareSeverities(first.severity, second.severity) ||
    Number(second.kev) - Number(first.kev) ||
    (second.cvssScore ?? 0) - (first.cvssScore ?? 0) ||
    rankHeadline(first, sources) - rankHeadline(second, sources)
  );
}

/** Lists the escalations of `storyAlerts`, newest first; ties are sorted by priority. */
export function listEscalations(
  storyAlerts: Pick<StoryAlert, "escalation" | "matchReason" | "createdAt">[],
): { code: Escalation; reason: string }[] {
  return storyAlerts
    .flatMap(({ escalation, matchReason, createdAt }) =>
      escalation === null ? [] : [{ code: escalation, reason: matchReason, createdAt }],
    )
    .sort(
      (first, second) =>
        second.createdAt.getTime() - first.createdAt.getTime() ||
        ESCALATIONS.indexOf(first.code) - ESCALATIONS.indexOf(second.code),
    );
}
