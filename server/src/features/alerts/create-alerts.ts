import { randomUUID } from "node:crypto";

import { inArray, sql } from "drizzle-orm";
import { chunk, groupBy, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import type { ItemChange } from "../items/item-change.ts";
import { routeToWebhooksJob, type TeamPost } from "../orgs/jobs.ts";
import { teamMembers, WEBHOOK_CHANNELS } from "../orgs/tables.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { findFiredRules, type FiredRule } from "./find-fired-rules.ts";
import { deliverPushesJob } from "./jobs.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const INSERT_BATCH_SIZE = 20_000;
const USERS_PER_PUSH_JOB = 500;

type NewAlert = FiredRule & { id: string; userId: string };

/** A rule alerts its owner and, if it is routed, each member of its team. */
async function addRecipients(tx: Transaction, firedRules: FiredRule[]): Promise<NewAlert[]> {
  const teamIds = uniq(firedRules.flatMap(({ rule }) => rule.orgTeamId ?? []));
  const members = await tx.select().from(teamMembers).where(inArray(teamMembers.teamId, teamIds));
  const membersByTeamId = groupBy(members, ({ teamId }) => teamId);

  return firedRules.flatMap((firedRule) => {
    const { ownerId, orgTeamId } = firedRule.rule;
    const memberIds = (membersByTeamId[orgTeamId ?? ""] ?? []).map(({ userId }) => userId);
    return uniq([ownerId, ...memberIds]).map((userId) => ({
      ...firedRule,
      id: randomUUID(),
      userId,
    }));
  });
}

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

function buildTeamPosts(newAlerts: NewAlert[]): TeamPost[] {
  return newAlerts.flatMap(({ rule, userId, itemId, matchReason }) => {
    // The owner's alert stands for the rule, which posts once however many members it alerts.
    if (rule.orgTeamId === null || userId !== rule.ownerId) return [];
    const channels = WEBHOOK_CHANNELS.filter((channel) => rule.channels.includes(channel));
    if (channels.length === 0) return [];
    return [{ teamId: rule.orgTeamId, itemId, ruleName: rule.name, matchReason, channels }];
  });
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
    const posts = buildTeamPosts(newAlerts);
    if (posts.length > 0) {
      await enqueueJobs(context.jobQueue, tx, routeToWebhooksJob, [{ data: { posts } }]);
    }
  });
}
