import { sql } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { toUuidArray } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { lockAgainstDeletion } from "../../db/lock-rows.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { chunkBySize } from "../../lib/chunk-by-size.ts";
import { users } from "../auth/tables.ts";
import { teams } from "../orgs/tables.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { alertRules } from "../rules/tables.ts";
import { findFiredRules } from "./find-fired-rules.ts";
import { type AlertRequest, createAlertsJob } from "./jobs.ts";
import { addRecipients, type NewAlert, scheduleTeamPosts } from "./recipients.ts";
import { schedulePushes, type UserAlerts } from "./schedule-pushes.ts";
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
         created_at)
      select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(rows)})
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

/** Keeps each user's alerts in one batch, so that their pushes can be grouped. */
function splitIntoBatches(newAlerts: NewAlert[]): NewAlert[][] {
  const alertsOfEachUser = Object.values(groupBy(newAlerts, ({ userId }) => userId));
  return chunkBySize(alertsOfEachUser, ({ length }) => length, MAX_ALERTS_PER_TRANSACTION).map(
    (batch) => batch.flat(),
  );
}

/** Commits the alerts that `changes` fire, each together with its delivery. It is idempotent. */
export async function createAlerts(context: Context, request: AlertRequest): Promise<void> {
  const { changes, priority } = request;
  const matchRules = await getActiveRuleMatcher(context);
  const firedRules = changes.flatMap((change) =>
    findFiredRules(context.sources, matchRules, change),
  );
  if (firedRules.length === 0) return;

  const newAlerts = await context.db.transaction(async (tx) => {
    await scheduleTeamPosts(context, tx, firedRules);
    return addRecipients(tx, firedRules);
  });
  let skippedCount = 0;
  for (const batch of splitIntoBatches(newAlerts)) {
    await context.db.transaction(async (tx) => {
      const lockedAlerts = await lockReferences(tx, batch);
      skippedCount += batch.length - lockedAlerts.length;
      const pushAlerts = await insertAlerts(tx, lockedAlerts, context.clock.now());
      await schedulePushes(context, tx, pushAlerts, priority);
    });
  }

  // A deletion can roll back, and a rule can outlive its team. The repeat reads the rules again.
  if (skippedCount > 0) {
    await enqueueJobs(context.jobQueue, context.db, createAlertsJob, [
      { data: request, priority, startAfter: REPEAT_DELAY_SECONDS },
    ]);
  }
}
