import { addSeconds } from "date-fns/addSeconds";
import { and, eq, isNotNull, lte, type SQL } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import type { ChatAlert } from "../../gateways/chat-message.ts";
import { CHAT_SERVICES, type ChatPostResult } from "../../gateways/chat-services.ts";
import { buildShareUrl } from "../../lib/share-url.ts";
import { itemSummaryColumns, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import type { WebhookKey } from "./jobs.ts";
import { type TeamWebhookRow, webhookDeliveries } from "./tables.ts";
import {
  enqueueDeliveries,
  getPauseSeconds,
  leaseWebhook,
  lockWebhook,
  postToWebhook,
  releaseWebhook,
} from "./webhook-posts.ts";

/** Larger than the number of alerts that fit into any message. */
const BATCH_SIZE = 40;
/** With the backoff below, the attempts span about three hours. */
const MAX_ATTEMPTS = 120;
const FIRST_RETRY_SECONDS = 5;
/** Bounds how long after an outage the deliveries resume. */
const MAX_RETRY_SECONDS = 90;

interface DueDelivery {
  id: string;
  attemptCount: number;
  alert: ChatAlert;
}

function isOutstanding({ teamId, channel }: WebhookKey): SQL | undefined {
  return and(
    eq(webhookDeliveries.teamId, teamId),
    eq(webhookDeliveries.channel, channel),
    isNotNull(webhookDeliveries.nextAttemptAt),
  );
}

async function listDueDeliveries(
  context: Context,
  tx: Transaction,
  key: WebhookKey,
): Promise<DueDelivery[]> {
  const rows = await tx
    .select({ delivery: webhookDeliveries, item: itemSummaryColumns })
    .from(webhookDeliveries)
    .innerJoin(items, eq(items.id, webhookDeliveries.itemId))
    .where(and(isOutstanding(key), lte(webhookDeliveries.nextAttemptAt, context.clock.now())))
    .orderBy(webhookDeliveries.createdAt, items.publishedAt, items.id)
    .limit(BATCH_SIZE);
  return rows.map(({ delivery: { id, attemptCount, ruleName, matchReason }, item }) => {
    const sourceName = toItemSummary(context, item).sources[0]?.name ?? item.sourceId;
    const shareUrl = buildShareUrl(context.config.PUBLIC_URL, { collection: "items", id: item.id });
    return { id, attemptCount, alert: { ...item, shareUrl, sourceName, ruleName, matchReason } };
  });
}

/** Returns null if there is nothing to post now. A server that holds the lease enqueues the next job. */
function claimDeliveries(
  context: Context,
  key: WebhookKey,
): Promise<{ webhook: TeamWebhookRow; deliveries: DueDelivery[] } | null> {
  return context.db.transaction(async (tx) => {
    const webhook = await lockWebhook(tx, key);
    const now = context.clock.now();
    if (webhook === null || webhook.isDisabled) {
      const { name } = CHAT_SERVICES[key.channel];
      const error =
        webhook === null
          ? `This team has no ${name} webhook.`
          : `The ${name} webhook is turned off.`;
      await tx
        .update(webhookDeliveries)
        .set({ status: "failed", error, nextAttemptAt: null })
        .where(isOutstanding(key));
      return null;
    }
    if (webhook.nextPostAt > now) return null;

    const deliveries = await listDueDeliveries(context, tx, key);
    if (deliveries.length === 0) return null;
    await leaseWebhook(tx, key, now);
    return { webhook, deliveries };
  });
}

/** Returns null if the delivery is finished. */
function getRetryDelaySeconds(
  key: WebhookKey,
  result: ChatPostResult,
  attemptCount: number,
): number | null {
  if (result.outcome !== "transient_failure" || attemptCount >= MAX_ATTEMPTS) return null;
  const backoffSeconds = Math.min(FIRST_RETRY_SECONDS * 2 ** (attemptCount - 1), MAX_RETRY_SECONDS);
  return Math.max(backoffSeconds, getPauseSeconds(key, result));
}

async function recordAttempt(
  context: Context,
  tx: Transaction,
  key: WebhookKey,
  deliveries: DueDelivery[],
  result: ChatPostResult,
): Promise<void> {
  const retryDelays = new Set<number>();
  for (const delivery of deliveries) {
    const attemptCount = delivery.attemptCount + 1;
    const delaySeconds = getRetryDelaySeconds(key, result, attemptCount);
    await tx
      .update(webhookDeliveries)
      .set({
        status: result.outcome === "sent" ? "sent" : "failed",
        error: result.error,
        attemptCount,
        nextAttemptAt: delaySeconds === null ? null : addSeconds(context.clock.now(), delaySeconds),
      })
      .where(eq(webhookDeliveries.id, delivery.id));
    if (delaySeconds !== null) retryDelays.add(delaySeconds);
  }
  for (const delaySeconds of retryDelays) await enqueueDeliveries(context, tx, [key], delaySeconds);
}

/** Posts one message with as many of the webhook's due deliveries as fit, oldest first. */
export async function deliverToWebhook(context: Context, key: WebhookKey): Promise<void> {
  const claim = await claimDeliveries(context, key);
  if (claim === null) return;
  const { webhook, deliveries } = claim;

  const { payload, alertCount } = CHAT_SERVICES[key.channel].buildMessage(
    deliveries.map(({ alert }) => alert),
  );
  const result = await postToWebhook(context, webhook, payload);
  if (result.outcome !== "sent")
    context.logger.warn({ ...key, reason: result.error }, "Webhook post failed");

  const attemptedDeliveries = deliveries.slice(0, alertCount);
  const isLastAttempt = attemptedDeliveries.some(
    ({ attemptCount }) => attemptCount + 1 >= MAX_ATTEMPTS,
  );
  await context.db.transaction(async (tx) => {
    await releaseWebhook(context, tx, webhook, result, { isLastAttempt });
    await recordAttempt(context, tx, key, attemptedDeliveries, result);
  });
}

/** Enqueues the deliveries that are due but have no job, as after a crash during a post. */
export async function resumeWebhookDeliveries(context: Context): Promise<void> {
  const webhookKeys = await context.db
    .selectDistinct({ teamId: webhookDeliveries.teamId, channel: webhookDeliveries.channel })
    .from(webhookDeliveries)
    .where(lte(webhookDeliveries.nextAttemptAt, context.clock.now()));
  await enqueueDeliveries(context, context.db, webhookKeys);
}
