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
  type ReleaseRequest,
  releasePushesJob,
} from "./jobs.ts";
import { heldPushes } from "./tables.ts";

const MAX_USERS_PER_JOB = 200;
const MAX_ALERTS_PER_JOB = 5000;
/** Covers the gap between two batches of one import. */
const RELEASE_DELAY_SECONDS = 1;
const EARLY_RELEASE_DELAY_SECONDS = 4;

/** One user's alerts that await a push. They stay in one job, which groups them. */
export type UserAlerts = Pick<typeof heldPushes.$inferSelect, "userId" | "alertIds">;

function enqueuePushJobs(
  context: Context,
  tx: Transaction,
  pushAlerts: UserAlerts[],
  priority: Priority,
): Promise<void> {
  const requests = chunk(pushAlerts, MAX_USERS_PER_JOB)
    .flatMap((batch) => chunkBySize(batch, ({ alertIds }) => alertIds.length, MAX_ALERTS_PER_JOB))
    .map((batch) => ({
      data: { alertIds: batch.flatMap(({ alertIds }) => alertIds), priority },
      priority,
    }));
  return enqueueJobs(context.jobQueue, tx, deliverPushesJob, requests);
}

function scheduleRelease(context: Context, executor: Executor, priority: Priority): Promise<void> {
  return debounceJob(context.jobQueue, executor, releasePushesJob, {
    key: String(priority),
    data: { priority },
    delaySeconds: RELEASE_DELAY_SECONDS,
  });
}

/** Releases a burst's first urgent pushes within seconds, however long the rest takes. */
export function scheduleEarlyRelease(context: Context): Promise<void> {
  return debounceJob(context.jobQueue, context.db, releasePushesJob, {
    key: "early",
    data: { priority: PRIORITIES.urgentBurst, isEarly: true },
    delaySeconds: EARLY_RELEASE_DELAY_SECONDS,
  });
}

/** Enqueues the pushes of `pushAlerts`, or holds them if they are part of a burst. */
export async function schedulePushes(
  context: Context,
  tx: Transaction,
  pushAlerts: UserAlerts[],
  priority: Priority,
): Promise<void> {
  if (pushAlerts.length === 0) return;
  if (priority === PRIORITIES.immediate) return enqueuePushJobs(context, tx, pushAlerts, priority);
  await tx.execute(sql`
    insert into ${heldPushes} (user_id, alert_ids, priority)
    select *, ${priority}::smallint from json_to_recordset(${JSON.stringify(pushAlerts)})
      as input("userId" uuid, "alertIds" uuid[])`);
  await scheduleRelease(context, tx, priority);
}

/** Turns the held pushes of `priority` into push jobs, once their burst has created all its alerts. */
export async function releasePushes(
  context: Context,
  { priority, isEarly = false }: ReleaseRequest,
): Promise<void> {
  const { db } = context;
  if (!isEarly && (await hasUnfinishedJobs(db, createAlertsJob, priority))) {
    return scheduleRelease(context, db, priority);
  }

  const hasPriority = eq(heldPushes.priority, priority);
  const users = await db
    .selectDistinct({ id: heldPushes.userId })
    .from(heldPushes)
    .where(hasPriority);
  for (const userIds of chunk(
    users.map(({ id }) => id),
    MAX_USERS_PER_JOB,
  )) {
    await db.transaction(async (tx) => {
      const { rows } = await tx.execute<UserAlerts>(sql`
        with released as (
          delete from ${heldPushes} where ${hasPriority} and ${equalsAny(heldPushes.userId, userIds)}
          returning user_id, alert_ids
        )
        select user_id as "userId", json_agg(alert_id) as "alertIds"
        from released, unnest(alert_ids) as alert_id group by user_id`);
      await enqueuePushJobs(context, tx, rows, priority);
    });
  }
}
