import { subDays } from "date-fns";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import type { Context } from "../src/context.ts";
import { createAlerts } from "../src/features/alerts/create-alerts.ts";
import { deliverPushesJob, PRIORITIES } from "../src/features/alerts/jobs.ts";
import { alertDeliveries, alerts } from "../src/features/alerts/tables.ts";
import { toItemChange } from "../src/features/items/save-items.ts";
import { items } from "../src/features/items/tables.ts";

const REPLAYED_DAYS = 14;
const UNREAD_DAYS = 2;

export function withClockAt(context: Context, time: Date): Context {
  return { ...context, clock: { now: () => time } };
}

/** A first import alerts no one, so this replays recent items as new ones. */
export async function seedAlerts(context: Context): Promise<void> {
  const now = context.clock.now();
  const recentItems = await context.db
    .select()
    .from(items)
    .where(and(gt(items.publishedAt, subDays(now, REPLAYED_DAYS)), eq(items.isHidden, false)))
    .orderBy(items.publishedAt);

  for (const item of recentItems) {
    const change = toItemChange({
      previous: null,
      current: { ...item, fetchedAt: item.publishedAt },
    });
    await createAlerts(withClockAt(context, item.publishedAt), {
      changes: [change],
      priority: PRIORITIES.immediate,
    });
  }
  await context.db
    .update(alerts)
    .set({ read: true })
    .where(lt(alerts.createdAt, subDays(now, UNREAD_DAYS)));
  // No device is registered yet, so every replayed push would otherwise be shown as failed.
  await context.jobQueue.deleteQueuedJobs(deliverPushesJob.name);
  await context.db
    .update(alertDeliveries)
    .set({ status: "sent", reasonCode: null, deliveredAt: sql`${alerts.createdAt}` })
    .from(alerts)
    .where(and(eq(alerts.id, alertDeliveries.alertId), eq(alertDeliveries.channel, "push")));
}
