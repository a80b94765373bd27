import { subHours } from "date-fns";
import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm";
import { groupBy, mapValues, uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { items } from "../items/tables.ts";
import type { DueItem, PushHistory, PushItem } from "./plan-pushes.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const CVE_SUPPRESSION_HOURS = 24;

export type DeliveryState = Required<
  Pick<typeof alertDeliveries.$inferInsert, "status" | "reasonCode">
>;

function joinPushDelivery(status: DeliveryState["status"]): SQL | undefined {
  return and(
    eq(alertDeliveries.alertId, alerts.id),
    eq(alertDeliveries.channel, "push"),
    eq(alertDeliveries.status, status),
  );
}

async function loadPushItems(tx: Transaction, itemIds: string[]): Promise<Map<string, PushItem>> {
  const { id, kind, title, severity, cveIds } = items;
  const rows = await tx
    .select({ id, kind, title, severity, cveIds })
    .from(items)
    .where(equalsAny(id, uniq(itemIds)));
  return new Map(rows.map((item) => [item.id, item]));
}

/**
 * Locks every pending push of the users who still await one of `alertIds`, and returns them by
 * user id. Two workers with a user in common therefore lock a common row and run in turn.
 */
export async function lockDueItems(
  tx: Transaction,
  alertIds: string[],
): Promise<Record<string, DueItem[]>> {
  const users = await tx
    .selectDistinct({ id: alerts.userId })
    .from(alerts)
    .innerJoin(alertDeliveries, joinPushDelivery("pending"))
    .where(equalsAny(alerts.id, alertIds));
  const userIds = users.map(({ id }) => id);
  const { id, userId, itemId, ruleName, matchReason } = alerts;
  const rows = await tx
    .select({ id, userId, itemId, ruleName, matchReason })
    .from(alerts)
    .innerJoin(alertDeliveries, joinPushDelivery("pending"))
    .where(inArray(userId, userIds))
    .orderBy(alerts.createdAt, id)
    .for("update", { of: alertDeliveries });
  const itemIds = rows.map((row) => row.itemId);
  const itemsById = await loadPushItems(tx, itemIds);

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
  const dueItems = uniq(
    Object.values(dueItemsByUserId).flatMap((due) => due.map(({ item }) => item)),
  );
  const dueItemIds = dueItems.map(({ id }) => id);
  const dueCveIds = uniq(dueItems.flatMap(({ cveIds }) => cveIds));
  const isRecent = gt(alertDeliveries.deliveredAt, subHours(now, CVE_SUPPRESSION_HOURS));
  const sharesCve = sql`${items.cveIds} && ${sql.param(dueCveIds)}::text[]`;

  const rows = await tx
    .select({
      userId: alerts.userId,
      itemId: alerts.itemId,
      recentCveIds: sql<string[]>`case when ${isRecent} then ${items.cveIds} else '{}' end`,
    })
    .from(alerts)
    .innerJoin(alertDeliveries, joinPushDelivery("sent"))
    .innerJoin(items, eq(items.id, alerts.itemId))
    .where(
      and(
        inArray(alerts.userId, Object.keys(dueItemsByUserId)),
        sql`(${equalsAny(items.id, dueItemIds)} or ${sharesCve})`,
      ),
    );

  const rowsByUserId = groupBy(rows, ({ userId }) => userId);
  return (userId) => ({
    itemIds: new Set(rowsByUserId[userId]?.map(({ itemId }) => itemId)),
    cveIds: new Set(rowsByUserId[userId]?.flatMap(({ recentCveIds }) => recentCveIds)),
  });
}

export async function saveDeliveryStates(
  tx: Transaction,
  statesByAlertId: Map<string, DeliveryState>,
  now: Date,
): Promise<void> {
  const states = [...statesByAlertId.values()];
  await tx.execute(sql`
    update ${alertDeliveries}
    set status = state.status, reason_code = state.reason_code,
      delivered_at = case when state.status = 'sent' then ${now}::timestamptz end
    from unnest(
      ${sql.param([...statesByAlertId.keys()])}::uuid[],
      ${sql.param(states.map(({ status }) => status))}::text[],
      ${sql.param(states.map(({ reasonCode }) => reasonCode))}::text[]
    ) as state(alert_id, status, reason_code)
    where ${alertDeliveries.alertId} = state.alert_id and ${alertDeliveries.channel} = 'push'`);
}
