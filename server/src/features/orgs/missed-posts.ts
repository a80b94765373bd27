import { and, eq, type SQL } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { isMissedPost } from "./failed-delivery-conditions.ts";
import type { WebhookKey } from "./jobs.ts";
import { changeAsAdmin } from "./membership.ts";
import { requireOrgEntitlement } from "./org-entitlement.ts";
import { webhookDeliveries } from "./tables.ts";
import { requireTeam } from "./teams.ts";
import { enqueueDeliveries, lockWebhook } from "./webhook-posts.ts";

function isMissedPostOf({ teamId, channel }: WebhookKey, now: Date): SQL | undefined {
  return and(
    eq(webhookDeliveries.teamId, teamId),
    eq(webhookDeliveries.channel, channel),
    isMissedPost(now),
  );
}

/** Queues the missed posts again. They are sent oldest first, within the service's rate limit. */
export function sendMissedPosts(context: Context, adminId: string, key: WebhookKey): Promise<void> {
  const now = context.clock.now();
  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, key.teamId);
    await requireOrgEntitlement(tx, orgId, now);
    const webhook = await lockWebhook(tx, key);
    if (webhook === null) throw createNotFoundError("webhook");
    if (webhook.stoppedAt !== null) {
      const detail = "This webhook has stopped. Replace its URL or send a test first.";
      throw new ApiError(409, "webhook_stopped", detail);
    }
    await tx
      .update(webhookDeliveries)
      .set({ status: "pending", error: null, attemptCount: 0, nextAttemptAt: now })
      .where(isMissedPostOf(key, now));
    await enqueueDeliveries(context, tx, [key]);
  });
}

/** The posts stay in the list of failed deliveries. */
export function dismissMissedPosts(
  context: Context,
  adminId: string,
  key: WebhookKey,
): Promise<void> {
  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, key.teamId);
    await tx
      .update(webhookDeliveries)
      .set({ isDismissed: true })
      .where(isMissedPostOf(key, context.clock.now()));
  });
}
