import { and, eq, inArray, lte } from "drizzle-orm";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { items } from "../items/tables.ts";
import { listStoryAlerts } from "./story-alerts.ts";
import { alerts } from "./tables.ts";

/**
 * Changes the story's alerts up to `createdAt`, so that a newer alert, which the user has not seen,
 * is unchanged.
 */
export async function updateStoryAlerts(
  executor: Executor,
  userId: string,
  { storyId, createdAt }: { storyId: string; createdAt: Date },
  changes: { read: true; isDeleted?: true },
): Promise<void> {
  const storyAlerts = await listStoryAlerts(executor, userId, [storyId]);
  const alertIds = storyAlerts.map(({ id }) => id);
  await executor
    .update(alerts)
    .set(changes)
    .where(and(equalsAny(alerts.id, alertIds), lte(alerts.createdAt, createdAt)));
}

/** One unread alert makes its story unread. */
export async function markAlertUnread(executor: Executor, alertId: string): Promise<void> {
  await executor
    .update(alerts)
    .set({ read: false })
    .where(and(eq(alerts.id, alertId), eq(alerts.isDeleted, false)));
}

/** With `itemId`, marks only the alerts of that item's story. */
export async function markAlertsRead(
  executor: Executor,
  userId: string,
  { itemId, newestAlertId, seenAt }: { itemId?: string; newestAlertId?: string; seenAt?: Date },
): Promise<void> {
  const isOwn = eq(alerts.userId, userId);
  const selectCreatedAt = (alertId: string) =>
    executor
      .select({ createdAt: alerts.createdAt })
      .from(alerts)
      .where(and(isOwn, eq(alerts.id, alertId)));
  const selectStoryItemIds = (memberId: string) =>
    executor
      .select({ id: items.id })
      .from(items)
      .where(
        eq(
          items.storyId,
          executor.select({ storyId: items.storyId }).from(items).where(eq(items.id, memberId)),
        ),
      );
  await executor
    .update(alerts)
    .set({ read: true })
    .where(
      and(
        isOwn,
        eq(alerts.read, false),
        itemId === undefined ? undefined : inArray(alerts.itemId, selectStoryItemIds(itemId)),
        newestAlertId === undefined
          ? undefined
          : lte(alerts.createdAt, selectCreatedAt(newestAlertId)),
        seenAt && lte(alerts.createdAt, seenAt),
      ),
    );
}
