import { and, count, desc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeKeySchema,
} from "../../http/pagination.ts";
import { itemSummaryColumns, itemSummarySchema, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { deliverySchema, listDeliveries } from "./delivery-state.ts";
import { alerts } from "./tables.ts";

export const alertSchema = z
  .object({
    id: z.string(),
    ruleId: z.string().nullable().describe("Null once the rule is deleted."),
    ruleName: z.string().describe("The rule's name when it fired."),
    orgTeamId: z.string().nullable().describe("Set for an alert that was routed to a team."),
    itemId: z.string(),
    item: itemSummarySchema,
    matchReason: z.string(),
    read: z.boolean(),
    createdAt: z.date(),
    deliveries: z.array(deliverySchema),
  })
  .meta({ id: "Alert" });

type Alert = z.infer<typeof alertSchema>;

async function selectAlerts(
  context: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<Alert[]> {
  const rows = await context.db
    .select({ ...getTableColumns(alerts), item: itemSummaryColumns })
    .from(alerts)
    .innerJoin(items, eq(items.id, alerts.itemId))
    .where(condition)
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(limit);
  const alertIds = rows.map(({ id }) => id);
  const deliveries = await listDeliveries(context.db, alertIds);
  return rows.map((row) => ({
    ...row,
    item: toItemSummary(context, row.item),
    deliveries: deliveries.filter(({ alertId }) => alertId === row.id),
  }));
}

export async function listAlerts(
  context: Context,
  userId: string,
  { cursor, limit, unread }: PageQuery & { unread: boolean },
): Promise<Page<Alert>> {
  const lastKey = decodeCursor(cursor, timeKeySchema);
  const condition = and(
    eq(alerts.userId, userId),
    unread ? eq(alerts.read, false) : undefined,
    lastKey ? sql`(${alerts.createdAt}, ${alerts.id}) < (${lastKey[0]}, ${lastKey[1]})` : undefined,
  );
  const rows = await selectAlerts(context, condition, limit + 1);
  return buildPage(rows, limit, (alert) => [alert.createdAt, alert.id]);
}

export async function setAlertRead(
  context: Context,
  userId: string,
  alertId: string,
  read: boolean,
): Promise<Alert> {
  const condition = and(eq(alerts.id, alertId), eq(alerts.userId, userId));
  await context.db.update(alerts).set({ read }).where(condition);
  const [alert] = await selectAlerts(context, condition, 1);
  if (alert === undefined) throw createNotFoundError("alert");
  return alert;
}

export async function markAlertsRead(
  executor: Executor,
  userId: string,
  itemId?: string,
): Promise<void> {
  const isOfItem = itemId === undefined ? undefined : eq(alerts.itemId, itemId);
  await executor
    .update(alerts)
    .set({ read: true })
    .where(and(eq(alerts.userId, userId), eq(alerts.read, false), isOfItem));
}

/** A user without unread alerts has no entry. */
export async function countUnreadAlerts(
  executor: Executor,
  userIds: string[],
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ userId: alerts.userId, unreadCount: count() })
    .from(alerts)
    .where(and(equalsAny(alerts.userId, userIds), eq(alerts.read, false)))
    .groupBy(alerts.userId);
  return new Map(rows.map(({ userId, unreadCount }) => [userId, unreadCount]));
}
