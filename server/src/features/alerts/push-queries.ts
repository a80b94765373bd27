// No query here joins two large tables. A burst of alerts outdates the planner's statistics, and a
// join then becomes a nested loop that is quadratic in the size of the burst.
import { and, eq, getTableColumns, ne, type SQL, sql } from "drizzle-orm";
import { groupBy, mapValues, pick, uniq } from "es-toolkit";

import { toUuidArray } from "../../db/bulk-rows.ts";
import { type Executor, getOnlyRow, type Transaction } from "../../db/database.ts";
import { type FieldValues, selectJsonObject } from "../../db/json-object.ts";
import { lockAgainstDeletion } from "../../db/lock-rows.ts";
import { users } from "../auth/tables.ts";
import type { DeliverableItem, StoryHistory } from "./story-history.ts";
import {
  listRelatedItemIds,
  loadStoryHistories,
  type SentSnapshot,
  snapshotItems,
} from "./story-queries.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const DUE_ALERT_FIELDS = {
  ...pick(getTableColumns(alerts), [
    "id",
    "userId",
    "itemId",
    "ruleName",
    "matchReason",
    "escalation",
  ]),
  changeTime: sql<number | null>`date_part('epoch', ${alerts.changedAt}) * 1000`,
};

export type DueAlert = FieldValues<typeof DUE_ALERT_FIELDS>;

/** An item that is due to be pushed to one user. The first of its alerts provides the text. */
export interface DueItem {
  item: DeliverableItem;
  alert: DueAlert;
  alertIds: string[];
}

export type DeliveryState = Pick<typeof alertDeliveries.$inferSelect, "status" | "reasonCode">;

export type DeliveryResult = DeliveryState & { userId: string; dueItem: DueItem };

const isPush = eq(alertDeliveries.channel, "push");

/** The order is deterministic, so that a retry builds the same pushes. */
export async function loadAlerts(executor: Executor, alertIds: string[]): Promise<DueAlert[]> {
  const { rows } = await executor.execute<{ dueAlerts: DueAlert[] | null }>(sql`
    select json_agg(
      ${selectJsonObject(DUE_ALERT_FIELDS)} order by ${alerts.createdAt}, ${alerts.ruleName}, ${alerts.id}
    ) as "dueAlerts"
    from ${alerts} where ${alerts.id} = any(${toUuidArray(alertIds)})`);
  return getOnlyRow(rows).dueAlerts ?? [];
}

function groupByItem(userAlerts: DueAlert[], itemsById: Map<string, DeliverableItem>): DueItem[] {
  const dueItems = new Map<DeliverableItem, DueItem>();
  for (const alert of userAlerts) {
    const item = itemsById.get(alert.itemId);
    if (item === undefined) continue;
    const dueItem = dueItems.get(item) ?? { item, alert, alertIds: [] };
    dueItem.alertIds.push(alert.id);
    dueItems.set(item, dueItem);
  }
  return [...dueItems.values()];
}

/** Groups `dueAlerts` by user id, then by item. */
export async function loadDueItems(
  executor: Executor,
  dueAlerts: DueAlert[],
): Promise<Record<string, DueItem[]>> {
  const itemsById = await snapshotItems(
    executor,
    dueAlerts.map(({ itemId }) => itemId),
  );
  return mapValues(
    groupBy(dueAlerts, ({ userId }) => userId),
    (userAlerts) => groupByItem(userAlerts, itemsById),
  );
}

/**
 * Returns a lookup of each user's history. It reads only the pushes of related items, so its cost
 * does not grow with the number of earlier pushes.
 */
export async function loadPushHistories(
  executor: Executor,
  dueItemsByUserId: Record<string, DueItem[]>,
  now: Date,
): Promise<(userId: string) => StoryHistory> {
  const itemsByUserId = mapValues(dueItemsByUserId, (list) => list.map(({ item }) => item));
  const candidates = Object.entries(itemsByUserId).flatMap(([userId, userItems]) =>
    listRelatedItemIds(userItems).map((itemId) => ({ userId, itemId })),
  );
  // `offset 0` keeps the subquery lateral, which makes it one index probe for each candidate.
  const { rows } = await executor.execute<SentSnapshot>(sql`
    select "recipientId", pushes.* from unnest(
      ${toUuidArray(candidates.map(({ userId }) => userId))},
      ${toUuidArray(candidates.map(({ itemId }) => itemId))}
    ) as candidates("recipientId", "itemId"), lateral (
      select snapshot_id as "snapshotId", date_part('epoch', delivered_at) * 1000 as "sentTime"
      from ${alertDeliveries}
      where item_id = "itemId" and user_id = "recipientId" and snapshot_id is not null offset 0
    ) as pushes`);
  return loadStoryHistories(executor, rows, uniq(Object.values(itemsByUserId).flat()), now);
}

/** For each delivery, the id of the snapshot that `results` has of its item. */
function selectSnapshotId(results: DeliveryResult[]): SQL<string> {
  const snapshots = uniq(results.map(({ dueItem }) => dueItem.item.snapshot));
  const idsByItemId = Object.fromEntries(snapshots.map(({ itemId, id }) => [itemId, id]));
  return sql`(${JSON.stringify(idsByItemId)}::jsonb ->> ${alertDeliveries.itemId}::text)::uuid`;
}

/** Skips an account that is being deleted, which would block the update or deadlock with it. */
export async function saveDeliveryResults(
  tx: Transaction,
  results: DeliveryResult[],
  now: Date,
): Promise<void> {
  const userIds = await lockAgainstDeletion(
    tx,
    users.id,
    results.map(({ userId }) => userId),
  );
  const groups = groupBy(
    results.filter(({ userId }) => userIds.has(userId)),
    ({ status, reasonCode }) => `${status}:${reasonCode}`,
  );
  for (const group of Object.values(groups)) {
    const { status, reasonCode } = getOnlyRow(group);
    const alertIds = group.flatMap(({ dueItem }) => dueItem.alertIds);
    const sentFields = { deliveredAt: now, snapshotId: selectSnapshotId(group) };
    await tx
      .update(alertDeliveries)
      .set({ status, reasonCode, ...(status === "sent" ? sentFields : { deliveredAt: null }) })
      .where(
        and(
          sql`${alertDeliveries.alertId} = any(${toUuidArray(alertIds)})`,
          isPush,
          // A retried job finds its own pushes in the history.
          status === "skipped" ? ne(alertDeliveries.status, "sent") : undefined,
        ),
      );
  }
}
