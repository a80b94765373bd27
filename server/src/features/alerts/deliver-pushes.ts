import { groupBy, partition, retry, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import type { JobAttempt } from "../../jobs/worker.ts";
import { deliverPushesJob, PRIORITIES, type PushRequest } from "./jobs.ts";
import {
  addToHistory,
  type DueItem,
  getSkipCode,
  planPushes,
  type PushHistory,
} from "./plan-pushes.ts";
import { acquireLease, type PushLease, releaseLease } from "./push-leases.ts";
import { buildPushPayload } from "./push-payload.ts";
import {
  type DeliveryResult,
  type DueAlert,
  loadAlerts,
  loadDueItems,
  loadPushHistories,
  saveDeliveryResults,
} from "./push-queries.ts";
import { type Push, type PushOutcome, sendPushes } from "./send-pushes.ts";

/** The queue's own limit is higher, so that a job can still record its result after a crash. */
const MAX_RETRY_COUNT = 3;
const LEASE_WAIT_SECONDS = 1;
/** About five minutes. The save is repeated in place, because repeating the job would send again. */
const SAVE_RETRY_OPTIONS = { retries: 300, delay: 1000 };

type GroupPush = Push & { group: DueItem[] };

/** The result of each of one user's due items, given the `outcomes` of that user's pushes. */
function getDeliveryResults(
  userId: string,
  dueItems: DueItem[],
  history: PushHistory,
  outcomes: PushOutcome<GroupPush>[],
): DeliveryResult[] {
  const states = new Map<DueItem, Pick<DeliveryResult, "status" | "reasonCode">>();
  for (const { push, status, reasonCode } of outcomes) {
    const summaryCode = push.group.length > 1 ? "summarised" : null;
    for (const dueItem of push.group) {
      states.set(dueItem, { status, reasonCode: reasonCode ?? summaryCode });
      if (status === "sent") addToHistory(history, dueItem.item);
    }
  }

  // An item that the plan left out as a duplicate of a push that then failed shares its failure.
  const failureCode = outcomes.find(({ status }) => status === "failed")?.reasonCode ?? null;
  function getDuplicateState({ item }: DueItem): Pick<DeliveryResult, "status" | "reasonCode"> {
    const skipCode = getSkipCode(history, item);
    return skipCode === null
      ? { status: "failed", reasonCode: failureCode }
      : { status: "skipped", reasonCode: skipCode };
  }

  return dueItems.map((dueItem) => {
    const { status, reasonCode } = states.get(dueItem) ?? getDuplicateState(dueItem);
    return { userId, alertIds: dueItem.alertIds, status, reasonCode };
  });
}

async function attemptPushes(context: Context, dueAlerts: DueAlert[]): Promise<DeliveryResult[]> {
  const dueItemsByUserId = await loadDueItems(context.db, dueAlerts);
  const getHistory = await loadPushHistories(context.db, dueItemsByUserId, context.clock.now());
  const userEntries = Object.entries(dueItemsByUserId);
  const pushes = userEntries.flatMap(([userId, dueItems]) =>
    planPushes(dueItems, getHistory(userId)).map((group) => ({
      userId,
      group,
      payload: buildPushPayload(group),
    })),
  );

  const outcomesByUserId = groupBy(await sendPushes(context, pushes), ({ push }) => push.userId);
  return userEntries.flatMap(([userId, dueItems]) =>
    getDeliveryResults(userId, dueItems, getHistory(userId), outcomesByUserId[userId] ?? []),
  );
}

async function saveResults(
  { db, clock, logger }: Context,
  results: DeliveryResult[],
  lease: PushLease,
): Promise<void> {
  try {
    await db.transaction(async (tx) => {
      await saveDeliveryResults(tx, results, clock.now());
      await releaseLease(tx, lease);
    });
  } catch (error) {
    logger.warn({ error }, "Push results were not saved");
    throw error;
  }
}

/**
 * Sends the pending pushes of `alertIds`, with no transaction open. Throws if the gateway refused
 * some, so that pg-boss retries those.
 */
export async function deliverPushes(
  context: Context,
  { alertIds, priority = PRIORITIES.immediate }: PushRequest,
  { retryCount }: Pick<JobAttempt, "retryCount">,
): Promise<void> {
  const { db, jobQueue } = context;
  const dueAlerts = await loadAlerts(db, alertIds);
  const lease = await acquireLease(context, uniq(dueAlerts.map(({ userId }) => userId)));
  const leasedUserIds = new Set(lease.userIds);
  const [leasedAlerts, waitingAlerts] = partition(dueAlerts, ({ userId }) =>
    leasedUserIds.has(userId),
  );
  if (waitingAlerts.length > 0) {
    const data = { alertIds: waitingAlerts.map(({ id }) => id), priority };
    await enqueueJobs(jobQueue, db, deliverPushesJob, [
      { data, priority, startAfter: LEASE_WAIT_SECONDS },
    ]);
  }
  if (leasedAlerts.length === 0) return;

  const [retriedResults, finalResults] = partition(
    await attemptPushes(context, leasedAlerts),
    ({ reasonCode }) => reasonCode === "gateway_error" && retryCount < MAX_RETRY_COUNT,
  );
  await retry(() => saveResults(context, finalResults, lease), SAVE_RETRY_OPTIONS);
  if (retriedResults.length > 0) {
    throw new Error(`The push gateway refused ${retriedResults.length} due items`);
  }
}
