import { groupBy, partition, retry, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import type { JobAttempt } from "../../jobs/worker.ts";
import { deliverPushesJob, PRIORITIES, type PushRequest } from "./jobs.ts";
import { planPushes } from "./plan-pushes.ts";
import { acquireLease, type PushLease, releaseLease } from "./push-leases.ts";
import { buildPushPayload } from "./push-payload.ts";
import {
  type DeliveryResult,
  type DeliveryState,
  type DueAlert,
  type DueItem,
  loadAlerts,
  loadDueItems,
  loadPushHistories,
  saveDeliveryResults,
} from "./push-queries.ts";
import { loadQuietPeriods, type QuietPeriod } from "./quiet-hours.ts";
import { type Push, type PushOutcome, sendPushes } from "./send-pushes.ts";
import { indexHistory, type StoryHistory } from "./story-history.ts";

/** The queue's own limit is higher, so that a job can still record its result after a crash. */
const MAX_RETRY_COUNT = 3;
const LEASE_WAIT_SECONDS = 1;
/**
 * About five minutes. The save is retried within the job, because retrying the job would resend the
 * pushes.
 */
const SAVE_RETRY_OPTIONS = { retries: 300, delay: 1000 };

type GroupPush = Push & { group: DueItem[] };

/** One user's part of a push job. */
interface Recipient {
  userId: string;
  dueItems: DueItem[];
  history: StoryHistory;
  quietPeriod: QuietPeriod | undefined;
}

function isHeld({ quietPeriod }: Recipient, { item }: DueItem): boolean {
  if (quietPeriod === undefined) return false;
  return !(quietPeriod.allowsExploited && item.snapshot.exploitedCveIds.length > 0);
}

function buildPushes(recipient: Recipient, isQuietHoursSummary: boolean): GroupPush[] {
  const { userId, dueItems, history } = recipient;
  const sendableItems = dueItems.filter((dueItem) => !isHeld(recipient, dueItem));
  return planPushes(sendableItems, history, isQuietHoursSummary).map((group) => ({
    userId,
    group,
    payload: buildPushPayload(group, isQuietHoursSummary),
  }));
}

/** The result of each of the recipient's due items, given the `outcomes` of their pushes. */
function getDeliveryResults(
  recipient: Recipient,
  outcomes: PushOutcome<GroupPush>[],
): DeliveryResult[] {
  const { userId, dueItems, history } = recipient;
  const index = indexHistory(history);
  const states = new Map<DueItem, DeliveryState>();
  for (const { push, status, reasonCode } of outcomes) {
    const summaryCode = push.group.length > 1 ? "summarised" : null;
    for (const dueItem of push.group) {
      states.set(dueItem, { status, reasonCode: reasonCode ?? summaryCode });
      if (status === "sent") index.addItem(dueItem.item);
    }
  }

  const failureCode = outcomes.find(({ status }) => status === "failed")?.reasonCode ?? null;
  function getUnsentState(dueItem: DueItem): DeliveryState {
    const skipCode = index.getSkipCode(dueItem.item);
    if (skipCode !== null) return { status: "skipped", reasonCode: skipCode };
    if (isHeld(recipient, dueItem)) return { status: "pending", reasonCode: "quiet_hours" };
    // `planPushes` omitted it as a duplicate of a push that then failed.
    return { status: "failed", reasonCode: failureCode };
  }

  return dueItems.map((dueItem) => {
    const { status, reasonCode } = states.get(dueItem) ?? getUnsentState(dueItem);
    return { userId, dueItem, status, reasonCode };
  });
}

async function loadRecipients({ db, clock }: Context, dueAlerts: DueAlert[]): Promise<Recipient[]> {
  const dueItemsByUserId = await loadDueItems(db, dueAlerts);
  const getHistory = await loadPushHistories(db, dueItemsByUserId, clock.now());
  const quietPeriods = await loadQuietPeriods(db, Object.keys(dueItemsByUserId), clock.now());
  return Object.entries(dueItemsByUserId).map(([userId, dueItems]) => ({
    userId,
    dueItems,
    history: getHistory(userId),
    quietPeriod: quietPeriods.get(userId),
  }));
}

/** A summary is recorded once, measured from the change of its worst item. */
function recordLatencies({ metrics, clock }: Context, outcomes: PushOutcome<GroupPush>[]): void {
  for (const { status, push } of outcomes) {
    const changeTime = push.group[0]?.alert.changeTime;
    if (status === "sent" && changeTime) {
      metrics.fetchToPushDuration.observe((clock.now().getTime() - changeTime) / 1000);
    }
  }
}

async function attemptPushes(
  context: Context,
  dueAlerts: DueAlert[],
  { isQuietHoursSummary = false }: PushRequest,
): Promise<DeliveryResult[]> {
  const recipients = await loadRecipients(context, dueAlerts);
  const pushes = recipients.flatMap((recipient) => buildPushes(recipient, isQuietHoursSummary));
  const outcomes = await sendPushes(context, pushes);
  if (!isQuietHoursSummary) recordLatencies(context, outcomes);
  const outcomesByUserId = groupBy(outcomes, ({ push }) => push.userId);
  return recipients.flatMap((recipient) =>
    getDeliveryResults(recipient, outcomesByUserId[recipient.userId] ?? []),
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
 * Pushes those of `alertIds` that are not duplicates in each user's history, with no transaction
 * open. Throws if the gateway rejected some pushes, so that pg-boss retries those.
 */
export async function deliverPushes(
  context: Context,
  request: PushRequest,
  { retryCount }: Pick<JobAttempt, "retryCount">,
): Promise<void> {
  const { db, jobQueue } = context;
  const { alertIds, priority = PRIORITIES.immediate } = request;
  const dueAlerts = await loadAlerts(db, alertIds);
  const lease = await acquireLease(context, uniq(dueAlerts.map(({ userId }) => userId)));
  const leasedUserIds = new Set(lease.userIds);
  const [leasedAlerts, waitingAlerts] = partition(dueAlerts, ({ userId }) =>
    leasedUserIds.has(userId),
  );
  if (waitingAlerts.length > 0) {
    const data = { ...request, alertIds: waitingAlerts.map(({ id }) => id) };
    await enqueueJobs(jobQueue, db, deliverPushesJob, [
      { data, priority, startAfter: LEASE_WAIT_SECONDS },
    ]);
  }
  if (leasedAlerts.length === 0) return;

  const [retriedResults, finalResults] = partition(
    await attemptPushes(context, leasedAlerts, request),
    ({ reasonCode }) => reasonCode === "gateway_error" && retryCount < MAX_RETRY_COUNT,
  );
  await retry(() => saveResults(context, finalResults, lease), SAVE_RETRY_OPTIONS);
  if (retriedResults.length > 0) {
    throw new Error(`The push gateway rejected ${retriedResults.length} due items`);
  }
}
