import { type SQL, sql } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { toUuidArray } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { lockAgainstDeletion } from "../../db/lock-rows.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { chunkBySize } from "../../lib/chunk-by-size.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { users } from "../auth/tables.ts";
import { teams } from "../orgs/tables.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { alertRules } from "../rules/tables.ts";
import { findFiredRules, type FiredRule } from "./find-fired-rules.ts";
import { type AlertRequest, createAlertsJob, PRIORITIES } from "./jobs.ts";
import { addRecipients, type NewAlert, scheduleTeamPosts } from "./recipients.ts";
import {
  listHeldUserIds,
  scheduleFirstPushes,
  schedulePushes,
  type UserAlerts,
} from "./schedule-pushes.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const MAX_ALERTS_PER_TRANSACTION = 5000;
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

/** A UUIDv7 for each row. Time-ordered ids keep the writes to both primary keys on few pages. */
function generateAlertId(now: Date): SQL {
  const prefix = `${now.getTime().toString(16).padStart(12, "0")}7`;
  // The last 21 characters of a UUID follow its version digit.
  return sql`(${prefix}::text || right(gen_random_uuid()::text, 21))::uuid`;
}

/** Inserts the alerts that do not exist yet, with a pending push where the rule asks for one. */
async function insertAlerts(tx: Transaction, batch: NewAlert[], now: Date): Promise<UserAlerts[]> {
  const rows = batch.map(({ rule, itemId, userId, matchReason, isProductMatch }) => ({
    ruleId: rule.id,
    itemId,
    userId,
    teamId: rule.orgTeamId,
    name: rule.name,
    reason: matchReason,
    isProductMatch,
  }));
  const pushRules = uniq(batch.map(({ rule }) => rule)).filter(({ channels }) =>
    channels.includes("push"),
  );
  const result = await tx.execute<UserAlerts>(sql`
    with new_alerts as (
      insert into ${alerts}
        (rule_id, item_id, user_id, org_team_id, rule_name, match_reason, is_product_match,
         id, created_at)
      select *, ${generateAlertId(now)}, ${now}::timestamptz
      from json_to_recordset(${JSON.stringify(rows)})
        as input("ruleId" uuid, "itemId" uuid, "userId" uuid, "teamId" uuid, name text, reason text,
                 "isProductMatch" boolean)
      on conflict (item_id, user_id, rule_id) do nothing
      returning id, rule_id, item_id, user_id
    ), new_pushes as (
      insert into ${alertDeliveries} (alert_id, user_id, item_id, channel)
      select id, user_id, item_id, 'push' from new_alerts
      where rule_id = any(${toUuidArray(pushRules.map(({ id }) => id))})
      returning alert_id, user_id
    )
    select user_id as "userId", json_agg(alert_id) as "alertIds" from new_pushes group by user_id`);
  return result.rows;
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
  handlePushAlerts: (tx: Transaction, pushAlerts: UserAlerts[]) => Promise<void>,
): Promise<number> {
  const batches = chunkBySize(alertsOfEachUser, ({ length }) => length, MAX_ALERTS_PER_TRANSACTION);
  let skippedCount = 0;
  for (const alertsOfUsers of batches) {
    const batch = alertsOfUsers.flat();
    await db.transaction(async (tx) => {
      const lockedAlerts = await lockReferences(tx, batch);
      skippedCount += batch.length - lockedAlerts.length;
      await handlePushAlerts(tx, await insertAlerts(tx, lockedAlerts, clock.now()));
    });
  }
  return skippedCount;
}

/**
 * Alerts and pushes each user's first item of `firedRules`, unless the burst has already reached
 * that user. The burst's `create-alerts` jobs create every alert that this function omits.
 */
export async function createFirstAlerts(context: Context, firedRules: FiredRule[]): Promise<void> {
  const heldUserIds = new Set(await listHeldUserIds(context.db, PRIORITIES.urgentBurst));
  const newAlerts = (await addRecipients(context.db, firedRules)).filter(
    ({ userId, rule }) => rule.channels.includes("push") && !heldUserIds.has(userId),
  );
  const firstAlertsOfEachUser = groupByUser(newAlerts).map((userAlerts) =>
    userAlerts.filter(({ itemId }) => itemId === userAlerts[0]?.itemId),
  );
  await commitAlerts(context, firstAlertsOfEachUser, (tx, pushAlerts) =>
    scheduleFirstPushes(context, tx, pushAlerts),
  );
}

/** Commits the alerts that `changes` fire, each together with its delivery. It is idempotent. */
export async function createAlerts(context: Context, request: AlertRequest): Promise<void> {
  const { changes, priority } = request;
  const matchRules = await getActiveRuleMatcher(context);
  const firedRules = (
    await mapInSlices(changes, (change) => findFiredRules(context.sources, matchRules, change))
  ).flat();
  if (firedRules.length === 0) return;

  const newAlerts = await context.db.transaction(async (tx) => {
    await scheduleTeamPosts(context, tx, firedRules);
    return addRecipients(tx, firedRules);
  });
  const skippedCount = await commitAlerts(context, groupByUser(newAlerts), (tx, pushAlerts) =>
    schedulePushes(context, tx, pushAlerts, priority),
  );

  // A deletion can roll back, and a rule can outlive its team. The repeat reads the rules again.
  if (skippedCount > 0) {
    await enqueueJobs(context.jobQueue, context.db, createAlertsJob, [
      { data: request, priority, startAfter: REPEAT_DELAY_SECONDS },
    ]);
  }
}
