import { and, desc, eq, getTableColumns, lte, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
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

/** The app shows it as "99+". */
export const MAX_UNREAD_COUNT = 100;

export const alertSchema = z
  .object({
    id: z.string(),
    ruleId: z.string().nullable().describe("Null once the rule is deleted."),
    ruleName: z.string().describe("The rule's name when it fired."),
    orgTeamId: z.string().nullable().describe("Set for an alert that was routed to a team."),
    itemId: z.string(),
    item: itemSummarySchema,
    matchReason: z.string(),
    isProductMatch: z.boolean().describe("`matchReason` names a chosen or followed product."),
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
  { itemId, newestAlertId }: { itemId?: string; newestAlertId?: string },
): Promise<void> {
  const isOwn = eq(alerts.userId, userId);
  const selectCreatedAt = (alertId: string) =>
    executor
      .select({ createdAt: alerts.createdAt })
      .from(alerts)
      .where(and(isOwn, eq(alerts.id, alertId)));
  await executor
    .update(alerts)
    .set({ read: true })
    .where(
      and(
        isOwn,
        eq(alerts.read, false),
        itemId === undefined ? undefined : eq(alerts.itemId, itemId),
        newestAlertId === undefined
          ? undefined
          : lte(alerts.createdAt, selectCreatedAt(newestAlertId)),
      ),
    );
}

/** Counts each user's unread alerts, up to `MAX_UNREAD_COUNT`. */
export async function countUnreadAlerts(
  executor: Executor,
  userIds: string[],
): Promise<Map<string, number>> {
  const { rows } = await executor.execute<{ id: string; unreadCount: number }>(sql`
    select recipients.id, (
      select count(*)::int from (
        select from ${alerts} where ${alerts.userId} = recipients.id and not ${alerts.read}
        limit ${MAX_UNREAD_COUNT}
      ) as unread_alerts
    ) as "unreadCount"
    from unnest(${sql.param(userIds)}::uuid[]) as recipients(id)`);
  return new Map(rows.map(({ id, unreadCount }) => [id, unreadCount]));
}
