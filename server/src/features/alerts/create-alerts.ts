import { groupBy, limitAsync, sum } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { lockAgainstDeletion } from "../../db/lock-rows.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { chunkBySize } from "../../lib/chunk-by-size.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { users } from "../auth/tables.ts";
import { teams } from "../orgs/tables.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { alertRules } from "../rules/tables.ts";
import { findEscalatedRules } from "./find-escalated-rules.ts";
import { findFiredRules, type FiredRule } from "./find-fired-rules.ts";
import { type AlertRequest, createAlertsJob, PRIORITIES, type Priority } from "./jobs.ts";
import { addRecipients, type NewAlert, scheduleTeamPosts } from "./recipients.ts";
import {
  listHeldUserIds,
  scheduleFirstPushes,
  schedulePushes,
  type UserAlerts,
} from "./schedule-pushes.ts";
import { storeAlerts } from "./store-alerts.ts";

/**
 * Small, concurrent batches allow the first pushes to be sent while later alerts are still being
 * stored.
 */
const IMMEDIATE_BATCHING = { batchSize: 1000, concurrency: 3 };
/** A burst's jobs already run concurrently, and their pushes wait for the last one. */
const BURST_BATCHING = { batchSize: 5000, concurrency: 1 };
const REPEAT_DELAY_SECONDS = 2;

/** Returns the alerts whose user, rule and team exist and cannot be deleted during `tx`. */
async function lockReferences(tx: Transaction, batch: NewAlert[]): Promise<NewAlert[]> {
  const userIds = await lockAgainstDeletion(
    tx,
    users.id,
    batch.map(({ userId }) => userId),
  );
  const ruleIds = await lockAgainstDeletion(
    tx,
    alertRules.id,
    batch.map(({ rule }) => rule.id),
  );
  const teamIds = await lockAgainstDeletion(
    tx,
    teams.id,
    batch.flatMap(({ rule }) => rule.orgTeamId ?? []),
  );
  return batch.filter(
    ({ userId, rule: { id, orgTeamId } }) =>
      userIds.has(userId) && ruleIds.has(id) && (orgTeamId === null || teamIds.has(orgTeamId)),
  );
}

/** In the order of user ids, so that a batch writes to few pages of the indexes on `userId`. */
function groupByUser(newAlerts: NewAlert[]): NewAlert[][] {
  const alertsByUserId = groupBy(newAlerts, ({ userId }) => userId);
  return Object.keys(alertsByUserId)
    .toSorted()
    .map((userId) => alertsByUserId[userId] ?? []);
}

/**
 * Commits the alerts in batches, each user's in one, so that their pushes can be grouped. Returns
 * the number of alerts that were skipped because their user, rule or team is being deleted.
 */
async function commitAlerts(
  { db, clock }: Context,
  alertsOfEachUser: NewAlert[][],
  priority: Priority,
  handlePushAlerts: (tx: Transaction, pushAlerts: UserAlerts[]) => Promise<void>,
): Promise<number> {
  const { batchSize, concurrency } =
    priority === PRIORITIES.immediate ? IMMEDIATE_BATCHING : BURST_BATCHING;
  const commitBatch = limitAsync(
    (batch: NewAlert[]) =>
      db.transaction(async (tx) => {
        const lockedAlerts = await lockReferences(tx, batch);
        await handlePushAlerts(tx, await storeAlerts(tx, lockedAlerts, clock.now()));
        return batch.length - lockedAlerts.length;
      }),
    concurrency,
  );
  const batches = chunkBySize(alertsOfEachUser, ({ length }) => length, batchSize);
  return sum(await Promise.all(batches.map((batch) => commitBatch(batch.flat()))));
}

/**
 * Alerts and pushes each user's first item of `firedRules`, unless that user already has a push
 * from the burst. The burst's `create-alerts` jobs create every alert that this function omits.
 */
export async function createFirstAlerts(context: Context, firedRules: FiredRule[]): Promise<void> {
  const heldUserIds = new Set(await listHeldUserIds(context.db, PRIORITIES.urgentBurst));
  const newAlerts = (await addRecipients(context.db, firedRules)).filter(
    ({ userId, rule }) => rule.channels.includes("push") && !heldUserIds.has(userId),
  );
  const firstAlertsOfEachUser = groupByUser(newAlerts).map((userAlerts) =>
    userAlerts.filter(({ itemId }) => itemId === userAlerts[0]?.itemId),
  );
  await commitAlerts(context, firstAlertsOfEachUser, PRIORITIES.urgentBurst, (tx, pushAlerts) =>
    scheduleFirstPushes(context, tx, pushAlerts),
  );
}

/** Commits the alerts that `changes` fire or renew, each with its delivery. It is idempotent. */
export async function createAlerts(context: Context, request: AlertRequest): Promise<void> {
  const { changes, priority } = request;
  const matchRules = await getActiveRuleMatcher(context);
  const firstMatches = await mapInSlices(changes, (change) =>
    findFiredRules(context.sources, matchRules, change),
  );
  const renewals = await findEscalatedRules(context.db, matchRules, changes);
  const firedRules = firstMatches.flat().concat(renewals);
  if (firedRules.length === 0) return;

  const newAlerts = await context.db.transaction(async (tx) => {
    await scheduleTeamPosts(context, tx, firedRules);
    return addRecipients(tx, firedRules);
  });
  const skippedCount = await commitAlerts(
    context,
    groupByUser(newAlerts),
    priority,
    (tx, pushAlerts) => schedulePushes(context, tx, pushAlerts, priority),
  );

  // A deletion can roll back, and a rule can outlive its team. The repeated job reads the rules
  // again.
  if (skippedCount > 0) {
    await enqueueJobs(context.jobQueue, context.db, createAlertsJob, [
      { data: request, priority, startAfter: REPEAT_DELAY_SECONDS },
    ]);
  }
}
