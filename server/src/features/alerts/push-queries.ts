// Each query here reads one table. A burst of alerts outdates the planner's statistics, and a join
// then becomes a nested loop that is quadratic in the size of the burst.
import { subHours } from "date-fns/subHours";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { groupBy, mapValues, uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { items } from "../items/tables.ts";
import type { DueItem, PushHistory, PushItem } from "./plan-pushes.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const CVE_SUPPRESSION_HOURS = 24;

export type DeliveryState = Pick<typeof alertDeliveries.$inferSelect, "status" | "reasonCode">;

function selectPushes(tx: Transaction, status: DeliveryState["status"], ...conditions: SQL[]) {
  const { alertId, userId, itemId } = alertDeliveries;
  return tx
    .select({ alertId, userId, itemId })
    .from(alertDeliveries)
    .where(
      and(eq(alertDeliveries.channel, "push"), eq(alertDeliveries.status, status), ...conditions),
    );
}

async function loadPushItems(
  tx: Transaction,
  rows: { itemId: string }[],
): Promise<Map<string, PushItem>> {
  const { id, kind, title, severity, cveIds } = items;
  const pushItems = await tx
    .select({ id, kind, title, severity, cveIds })
    .from(items)
    .where(equalsAny(id, uniq(rows.map(({ itemId }) => itemId))));
  return new Map(pushItems.map((item) => [item.id, item]));
}

/**
 * Locks every pending push of the users who still await one of `alertIds`, and returns their alert
 * ids. Two workers with a user in common therefore lock a common row and run in turn.
 */
export async function lockPendingPushes(tx: Transaction, alertIds: string[]): Promise<string[]> {
  const ownRows = await selectPushes(tx, "pending", equalsAny(alertDeliveries.alertId, alertIds));
  const userIds = uniq(ownRows.map(({ userId }) => userId));
  const rows = await selectPushes(tx, "pending", equalsAny(alertDeliveries.userId, userIds))
    .orderBy(alertDeliveries.alertId)
    .for("update");
  return rows.map(({ alertId }) => alertId);
}

/** Groups the alerts by user id, then by item. */
export async function loadDueItems(
  tx: Transaction,
  alertIds: string[],
): Promise<Record<string, DueItem[]>> {
  const { id, userId, itemId, ruleName, matchReason } = alerts;
  const rows = await tx
    .select({ id, userId, itemId, ruleName, matchReason })
    .from(alerts)
    .where(equalsAny(id, alertIds))
    .orderBy(alerts.createdAt, ruleName);
  const itemsById = await loadPushItems(tx, rows);

  return mapValues(
    groupBy(rows, (row) => row.userId),
    (userRows) =>
      Object.values(groupBy(userRows, (row) => row.itemId)).flatMap((itemRows) => {
        const [firstRow] = itemRows;
        const item = firstRow && itemsById.get(firstRow.itemId);
        return item ? [{ ...firstRow, item, alertIds: itemRows.map((row) => row.id) }] : [];
      }),
  );
}

/** Returns a function that gives each user's history, as far as it concerns the due items. */
export async function loadPushHistories(
  tx: Transaction,
  dueItemsByUserId: Record<string, DueItem[]>,
  now: Date,
): Promise<(userId: string) => PushHistory> {
  const dueItems = Object.values(dueItemsByUserId).flat();
  const isDueUser = equalsAny(alertDeliveries.userId, Object.keys(dueItemsByUserId));
  const isDueItem = equalsAny(alertDeliveries.itemId, uniq(dueItems.map(({ item }) => item.id)));
  const isRecent = gt(alertDeliveries.deliveredAt, subHours(now, CVE_SUPPRESSION_HOURS));

  const sameItemRows = await selectPushes(tx, "sent", isDueUser, isDueItem);
  const recentRows = await selectPushes(tx, "sent", isDueUser, isRecent);
  const recentItemsById = await loadPushItems(tx, recentRows);

  const sameItemRowsByUserId = groupBy(sameItemRows, ({ userId }) => userId);
  const recentRowsByUserId = groupBy(recentRows, ({ userId }) => userId);
  return (userId) => ({
    itemIds: new Set(sameItemRowsByUserId[userId]?.map(({ itemId }) => itemId)),
    cveIds: new Set(
      recentRowsByUserId[userId]?.flatMap(
        ({ itemId }) => recentItemsById.get(itemId)?.cveIds ?? [],
      ),
    ),
  });
}

export async function saveDeliveryStates(
  tx: Transaction,
  statesByAlertId: Map<string, DeliveryState>,
  now: Date,
): Promise<void> {
  const groups = groupBy(
    [...statesByAlertId],
    ([, state]) => `${state.status}:${state.reasonCode}`,
  );
  for (const entries of Object.values(groups)) {
    const state = entries[0]?.[1];
    if (state === undefined || state.status === "pending") continue;
    const alertIds = entries.map(([alertId]) => alertId);
    await tx
      .update(alertDeliveries)
      .set({ ...state, deliveredAt: state.status === "sent" ? now : null })
      .where(
        and(equalsAny(alertDeliveries.alertId, alertIds), eq(alertDeliveries.channel, "push")),
      );
  }
}
