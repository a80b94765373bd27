// No query here joins two large tables. A burst of alerts outdates the planner's statistics, and a
// join then becomes a nested loop that is quadratic in the size of the burst.
import { subHours } from "date-fns/subHours";
import { and, eq, ne, type SQL, sql } from "drizzle-orm";
import { groupBy, mapValues, memoize, uniq } from "es-toolkit";

import { equalsAny, toUuidArray } from "../../db/bulk-rows.ts";
import { type Executor, getOnlyRow, type Transaction } from "../../db/database.ts";
import { selectJsonObject } from "../../db/json-object.ts";
import { lockAgainstDeletion } from "../../db/lock-rows.ts";
import { users } from "../auth/tables.ts";
import { itemCves, items } from "../items/tables.ts";
import type { DueItem, PushHistory, PushItem } from "./plan-pushes.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const CVE_SUPPRESSION_HOURS = 24;

export type DueAlert = Pick<
  typeof alerts.$inferSelect,
  "id" | "userId" | "itemId" | "ruleName" | "matchReason"
>;

export type DeliveryResult = Pick<typeof alertDeliveries.$inferSelect, "status" | "reasonCode"> & {
  userId: string;
  alertIds: string[];
};

const isPush = eq(alertDeliveries.channel, "push");

const hasAlertId = (alertIds: string[]): SQL =>
  sql`${alertDeliveries.alertId} = any(${toUuidArray(alertIds)})`;

/** The order is repeatable, so that a retry builds the same pushes. */
export async function loadAlerts(executor: Executor, alertIds: string[]): Promise<DueAlert[]> {
  const { id, userId, itemId, ruleName, matchReason } = alerts;
  const dueAlert = selectJsonObject({ id, userId, itemId, ruleName, matchReason });
  const { rows } = await executor.execute<{ dueAlerts: DueAlert[] | null }>(sql`
    select json_agg(${dueAlert} order by ${alerts.createdAt}, ${ruleName}, ${id}) as "dueAlerts"
    from ${alerts} where ${id} = any(${toUuidArray(alertIds)})`);
  return getOnlyRow(rows).dueAlerts ?? [];
}

async function filterPending(executor: Executor, dueAlerts: DueAlert[]): Promise<DueAlert[]> {
  const alertIds = dueAlerts.map(({ id }) => id);
  const settledRows = await executor
    .select({ alertId: alertDeliveries.alertId })
    .from(alertDeliveries)
    .where(and(hasAlertId(alertIds), isPush, ne(alertDeliveries.status, "pending")));
  const settledIds = new Set(settledRows.map(({ alertId }) => alertId));
  return dueAlerts.filter(({ id }) => !settledIds.has(id));
}

function groupByItem(userAlerts: DueAlert[], itemsById: Map<string, PushItem>): DueItem[] {
  const dueItems = new Map<PushItem, DueItem>();
  for (const { id, itemId, ruleName, matchReason } of userAlerts) {
    const item = itemsById.get(itemId);
    if (item === undefined) continue;
    const dueItem = dueItems.get(item) ?? { item, ruleName, matchReason, alertIds: [] };
    dueItem.alertIds.push(id);
    dueItems.set(item, dueItem);
  }
  return [...dueItems.values()];
}

/** Groups those of `dueAlerts` whose push is pending by user id, then by item. */
export async function loadDueItems(
  executor: Executor,
  dueAlerts: DueAlert[],
): Promise<Record<string, DueItem[]>> {
  const rows = await filterPending(executor, dueAlerts);
  const { id, kind, title, severity, cveIds } = items;
  const pushItems = await executor
    .select({ id, kind, title, severity, cveIds })
    .from(items)
    .where(equalsAny(id, uniq(rows.map(({ itemId }) => itemId))));
  const itemsById = new Map(pushItems.map((item) => [item.id, item]));

  return mapValues(
    groupBy(rows, (row) => row.userId),
    (userRows) => groupByItem(userRows, itemsById),
  );
}

/** Returns the pairs of `candidates` that were pushed, and whether that was after `recentTime`. */
async function findSentPushes(
  executor: Executor,
  candidates: { userId: string; itemId: string }[],
  recentTime: Date,
): Promise<{ userId: string; itemId: string; isRecent: boolean }[]> {
  const { rows } = await executor.execute<{
    userId: string;
    itemId: string;
    isRecent: boolean;
  }>(sql`
    select * from unnest(
      ${toUuidArray(candidates.map(({ userId }) => userId))},
      ${toUuidArray(candidates.map(({ itemId }) => itemId))}
    ) as candidates("userId", "itemId"), lateral (
      select bool_or(delivered_at > ${recentTime}) as "isRecent" from ${alertDeliveries}
      where item_id = "itemId" and user_id = "userId" and status = 'sent' and channel = 'push'
    ) as pushes where "isRecent" is not null`);
  return rows;
}

/**
 * Returns a function that gives each user's history. It reads only the due items and the items that
 * share a CVE with one, so its cost does not grow with the number of earlier pushes.
 */
export async function loadPushHistories(
  executor: Executor,
  dueItemsByUserId: Record<string, DueItem[]>,
  now: Date,
): Promise<(userId: string) => PushHistory> {
  const dueItems = uniq(
    Object.values(dueItemsByUserId).flatMap((list) => list.map(({ item }) => item)),
  );
  const cveLinks = await executor
    .select()
    .from(itemCves)
    .where(equalsAny(itemCves.cveId, uniq(dueItems.flatMap(({ cveIds }) => cveIds))));
  const linksByCveId = groupBy(cveLinks, ({ cveId }) => cveId);
  const linksByItemId = groupBy(cveLinks, ({ itemId }) => itemId);

  const listRelatedIds = memoize(({ id, cveIds }: PushItem): string[] =>
    uniq([id, ...cveIds.flatMap((cveId) => linksByCveId[cveId] ?? []).map(({ itemId }) => itemId)]),
  );
  const candidates = Object.entries(dueItemsByUserId).flatMap(([userId, list]) =>
    uniq(list.flatMap(({ item }) => listRelatedIds(item))).map((itemId) => ({ userId, itemId })),
  );
  const sentPushes = await findSentPushes(
    executor,
    candidates,
    subHours(now, CVE_SUPPRESSION_HOURS),
  );
  const pushesByUserId = groupBy(sentPushes, ({ userId }) => userId);

  return (userId) => {
    const pushes = pushesByUserId[userId] ?? [];
    const recentLinks = pushes.flatMap(
      ({ itemId, isRecent }) => (isRecent && linksByItemId[itemId]) || [],
    );
    return {
      itemIds: new Set(pushes.map(({ itemId }) => itemId)),
      cveIds: new Set(recentLinks.map(({ cveId }) => cveId)),
    };
  };
}

/** Leaves out an account that is being deleted, which would block the update or deadlock with it. */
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
    const alertIds = group.flatMap((result) => result.alertIds);
    await tx
      .update(alertDeliveries)
      .set({ status, reasonCode, deliveredAt: status === "sent" ? now : null })
      .where(and(hasAlertId(alertIds), isPush));
  }
}
