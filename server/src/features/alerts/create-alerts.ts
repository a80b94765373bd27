import { sql } from "drizzle-orm";
import { chunk, groupBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import type { ItemChange } from "../items/item-change.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { findFiredRules } from "./find-fired-rules.ts";
import { deliverPushesJob } from "./jobs.ts";
import { addRecipients, type NewAlert, scheduleTeamPosts } from "./recipients.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const INSERT_BATCH_SIZE = 20_000;
const USERS_PER_PUSH_JOB = 500;

/** Returns the alerts that did not exist yet. Array parameters keep the statement small. */
async function insertAlerts(tx: Transaction, batch: NewAlert[], now: Date): Promise<NewAlert[]> {
  const toParam = (getValue: (alert: NewAlert) => string | null) => sql.param(batch.map(getValue));
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into ${alerts}
      (id, rule_id, item_id, user_id, org_team_id, rule_name, match_reason, created_at)
    select *, ${now}::timestamptz from unnest(
      ${toParam((alert) => alert.id)}::uuid[],
      ${toParam((alert) => alert.rule.id)}::uuid[],
      ${toParam((alert) => alert.itemId)}::uuid[],
      ${toParam((alert) => alert.userId)}::uuid[],
      ${toParam((alert) => alert.rule.orgTeamId)}::uuid[],
      ${toParam((alert) => alert.rule.name)}::text[],
      ${toParam((alert) => alert.matchReason)}::text[]
    )
    on conflict (item_id, user_id, rule_id) do nothing returning id`);
  const insertedIds = new Set(rows.map(({ id }) => id));
  return batch.filter(({ id }) => insertedIds.has(id));
}

/** Keeps each user's alerts in one job, so that they can be grouped. */
async function schedulePushes(
  context: Context,
  tx: Transaction,
  newAlerts: NewAlert[],
): Promise<void> {
  const pushAlerts = newAlerts.filter(({ rule }) => rule.channels.includes("push"));
  await tx.execute(sql`
    insert into ${alertDeliveries} (alert_id, user_id, item_id, channel)
    select *, 'push' from unnest(
      ${sql.param(pushAlerts.map(({ id }) => id))}::uuid[],
      ${sql.param(pushAlerts.map(({ userId }) => userId))}::uuid[],
      ${sql.param(pushAlerts.map(({ itemId }) => itemId))}::uuid[]
    )`);

  const alertsOfEachUser = Object.values(groupBy(pushAlerts, ({ userId }) => userId));
  const requests = chunk(alertsOfEachUser, USERS_PER_PUSH_JOB).map((batch) => ({
    data: { alertIds: batch.flat().map(({ id }) => id) },
  }));
  await enqueueJobs(context.jobQueue, tx, deliverPushesJob, requests);
}

/** Commits the alerts that `changes` fire together with their deliveries. It is idempotent. */
export async function createAlerts(context: Context, changes: ItemChange[]): Promise<void> {
  const matchRules = await getActiveRuleMatcher(context);
  const firedRules = changes.flatMap((change) =>
    findFiredRules(context.sources, matchRules, change),
  );
  if (firedRules.length === 0) return;

  await context.db.transaction(async (tx) => {
    const insertedBatches: NewAlert[][] = [];
    for (const batch of chunk(await addRecipients(tx, firedRules), INSERT_BATCH_SIZE)) {
      insertedBatches.push(await insertAlerts(tx, batch, context.clock.now()));
    }
    const newAlerts = insertedBatches.flat();

    await schedulePushes(context, tx, newAlerts);
    await scheduleTeamPosts(context, tx, firedRules);
  });
}
