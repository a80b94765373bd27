import { addSeconds } from "date-fns/addSeconds";
import { and, eq, type SQL } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import {
  CHAT_SERVICES,
  type ChatPostResult,
  postChatMessage,
} from "../../gateways/chat-services.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { decryptSecret } from "../../lib/secrets.ts";
import { notifyOfStoppedWebhook } from "./admin-notices.ts";
import { deliverToWebhookJob, type WebhookKey } from "./jobs.ts";
import { type TeamWebhookRow, teamWebhooks } from "./tables.ts";

/** Longer than the timeout of a post. If its server crashes, another one posts after this. */
const LEASE_SECONDS = 30;
const MAX_RETRY_AFTER_SECONDS = 24 * 3600;
/** The database's clock starts a deferred job, which does nothing if it runs before `nextPostAt`. */
const CLOCK_SKEW_SECONDS = 0.25;

export function isWebhook({ teamId, channel }: WebhookKey): SQL | undefined {
  return and(eq(teamWebhooks.teamId, teamId), eq(teamWebhooks.channel, channel));
}

export async function enqueueDeliveries(
  context: Context,
  db: Executor,
  webhookKeys: WebhookKey[],
  delaySeconds = 0,
): Promise<void> {
  const requests = webhookKeys.map(({ teamId, channel }) => ({
    data: { teamId, channel },
    startAfter: delaySeconds > 0 ? delaySeconds + CLOCK_SKEW_SECONDS : 0,
  }));
  await enqueueJobs(context.jobQueue, db, deliverToWebhookJob, requests);
}

export async function lockWebhook(
  tx: Transaction,
  key: WebhookKey,
): Promise<TeamWebhookRow | null> {
  const [webhook] = await tx.select().from(teamWebhooks).where(isWebhook(key)).for("update");
  return webhook ?? null;
}

/** Reserves a locked webhook for one post, so that no transaction stays open during the request. */
export async function leaseWebhook(tx: Transaction, key: WebhookKey, now: Date): Promise<void> {
  await tx
    .update(teamWebhooks)
    .set({ nextPostAt: addSeconds(now, LEASE_SECONDS) })
    .where(isWebhook(key));
}

export function postToWebhook(
  context: Context,
  webhook: TeamWebhookRow,
  payload: object,
): Promise<ChatPostResult> {
  const url = decryptSecret(context.keys, webhook.encryptedUrl);
  return postChatMessage(context.gateways.http, CHAT_SERVICES[webhook.channel], url, payload);
}

/** The delay before the next post to the service, after `result`. */
export function getPauseSeconds({ channel }: WebhookKey, result: ChatPostResult): number {
  const retryAfterSeconds = Math.min(result.retryAfterSeconds ?? 0, MAX_RETRY_AFTER_SECONDS);
  return Math.max(CHAT_SERVICES[channel].postIntervalSeconds, retryAfterSeconds);
}

/**
 * Ends the lease and stores `result`, unless the URL was replaced during the post, and notifies the
 * admins if this stops the webhook. It also enqueues the job that delivers the posts that are
 * queued until the next post is allowed.
 */
export async function releaseWebhook(
  context: Context,
  tx: Transaction,
  webhook: TeamWebhookRow,
  result: ChatPostResult,
  { isLastAttempt = false } = {},
): Promise<void> {
  const now = context.clock.now();
  const { outcome, error } = result;
  const pauseSeconds = getPauseSeconds(webhook, result);
  const isRejected = outcome === "webhook_rejected";
  const isExhausted = outcome === "transient_failure" && isLastAttempt;
  const isNewlyStopped = webhook.stoppedAt === null && (isRejected || isExhausted);
  const { rowCount } = await tx
    .update(teamWebhooks)
    .set({
      nextPostAt: addSeconds(now, pauseSeconds),
      lastAttemptAt: now,
      lastError: error,
      ...(isRejected && { isDisabled: true }),
      ...(isNewlyStopped && { stoppedAt: now }),
      ...(outcome === "sent" && { isDisabled: false, stoppedAt: null }),
    })
    .where(and(isWebhook(webhook), eq(teamWebhooks.encryptedUrl, webhook.encryptedUrl)));
  if (isNewlyStopped && rowCount === 1) {
    await notifyOfStoppedWebhook(context, tx, webhook, error ?? "");
  }
  await enqueueDeliveries(context, tx, [webhook], pauseSeconds);
}
