import { eq, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { debounceJob, enqueueJobs, hasUnfinishedJobs } from "../../jobs/job-queue.ts";
import { chunkBySize } from "../../lib/chunk-by-size.ts";
import {
  createAlertsJob,
  deliverPushesJob,
  PRIORITIES,
  type Priority,
  type PushRequest,
  type ReleaseRequest,
  releasePushesJob,
} from "./jobs.ts";
import { heldPushes } from "./tables.ts";

export const MAX_USERS_PER_JOB = 200;
const MAX_ALERTS_PER_JOB = 5000;
/** Longer than the interval between two batches of one import. */
const RELEASE_DELAY_SECONDS = 1;

/** One user's alerts that have a pending push. They stay in one job, which groups them. */
export type UserAlerts = Pick<typeof heldPushes.$inferSelect, "userId" | "alertIds">;

export function enqueuePushJobs(
  context: Context,
  tx: Transaction,
  pushAlerts: UserAlerts[],
  options: Omit<PushRequest, "alertIds">,
): Promise<void> {
  const requests = chunk(pushAlerts, MAX_USERS_PER_JOB)
    .flatMap((batch) => chunkBySize(batch, ({ alertIds }) => alertIds.length, MAX_ALERTS_PER_JOB))
    .map((batch) => ({
      data: { ...options, alertIds: batch.flatMap(({ alertIds }) => alertIds) },
      priority: options.priority,
    }));
  return enqueueJobs(context.jobQueue, tx, deliverPushesJob, requests);
}

export function scheduleRelease(
  context: Context,
  executor: Executor,
  priority: Priority,
): Promise<void> {
  return debounceJob(context.jobQueue, executor, releasePushesJob, {
    key: String(priority),
    data: { priority },
    delaySeconds: RELEASE_DELAY_SECONDS,
  });
}

async function holdPushes(
  tx: Transaction,
  pushAlerts: UserAlerts[],
  priority: Priority,
): Promise<void> {
  await tx.execute(sql`
    insert into ${heldPushes} (user_id, alert_ids, priority)
    select *, ${priority}::smallint from json_to_recordset(${JSON.stringify(pushAlerts)})
      as input("userId" uuid, "alertIds" uuid[])`);
}

/** The users who have a row of `priority` in `heldPushes`, in index order. */
export async function listHeldUserIds(executor: Executor, priority: Priority): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: heldPushes.userId })
    .from(heldPushes)
    .where(eq(heldPushes.priority, priority))
    .orderBy(heldPushes.userId);
  return rows.map(({ userId }) => userId);
}

/**
 * Enqueues the users' first urgent pushes of a burst. An empty held row marks each user until the
 * release, so that the burst's later batches send that user no further push.
 */
export async function scheduleFirstPushes(
  context: Context,
  tx: Transaction,
  pushAlerts: UserAlerts[],
): Promise<void> {
  const markers = pushAlerts.map(({ userId }) => ({ userId, alertIds: [] }));
  await holdPushes(tx, markers, PRIORITIES.urgentBurst);
  await enqueuePushJobs(context, tx, pushAlerts, { priority: PRIORITIES.urgentBurst });
}

/** Enqueues the pushes of `pushAlerts`, or holds them if they are part of a burst. */
export async function schedulePushes(
  context: Context,
  tx: Transaction,
  pushAlerts: UserAlerts[],
  priority: Priority,
): Promise<void> {
  if (pushAlerts.length === 0) return;
  if (priority === PRIORITIES.immediate) {
    return enqueuePushJobs(context, tx, pushAlerts, { priority });
  }
  await holdPushes(tx, pushAlerts, priority);
  await scheduleRelease(context, tx, priority);
}

/** Turns the held pushes of `priority` into push jobs, once their burst has created all its alerts. */
export async function releasePushes(context: Context, { priority }: ReleaseRequest): Promise<void> {
  const { db } = context;
  if (await hasUnfinishedJobs(db, createAlertsJob, priority)) {
    return scheduleRelease(context, db, priority);
  }

  const hasPriority = eq(heldPushes.priority, priority);
  for (const userIds of chunk(await listHeldUserIds(db, priority), MAX_USERS_PER_JOB)) {
    await db.transaction(async (tx) => {
      const { rows } = await tx.execute<UserAlerts>(sql`
        with released as (
          delete from ${heldPushes} where ${hasPriority} and ${equalsAny(heldPushes.userId, userIds)}
          returning user_id, alert_ids
        )
        select user_id as "userId", json_agg(alert_id) as "alertIds"
        from released, unnest(alert_ids) as alert_id group by user_id`);
      await enqueuePushJobs(context, tx, rows, { priority });
    });
  }
}
