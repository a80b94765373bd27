import { and, eq, exists, type SQL, sql } from "drizzle-orm";
import { chunk, memoize } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { users } from "../auth/tables.ts";
import { PRIORITIES } from "./jobs.ts";
import { findQuietPeriodEnd } from "./quiet-period.ts";
import { enqueuePushJobs, MAX_USERS_PER_JOB, type UserAlerts } from "./schedule-pushes.ts";
import { alertDeliveries, quietHours } from "./tables.ts";

export interface QuietPeriod {
  endsAt: Date;
  /** `HH:mm` in the user's time zone. */
  endTime: string;
  allowsExploited: boolean;
}

/** A literal, so that the planner can use the partial index. */
const isHeld: SQL = sql`${alertDeliveries.reasonCode} = 'quiet_hours'`;

/** The current period of each of `userIds` who is in quiet hours at `now`. */
export async function loadQuietPeriods(
  executor: Executor,
  userIds: string[],
  now: Date,
): Promise<Map<string, QuietPeriod>> {
  if (userIds.length === 0) return new Map();
  const { userId, startTime, endTime, allowsExploited } = quietHours;
  const rows = await executor
    .select({ userId, allowsExploited, schedule: { startTime, endTime, timezone: users.timezone } })
    .from(quietHours)
    .innerJoin(users, eq(users.id, userId))
    .where(and(equalsAny(userId, userIds), quietHours.enabled, users.pushEnabled));
  // Time zone arithmetic is slow, and most users share a schedule.
  const findEnd = memoize(
    (schedule: (typeof rows)[number]["schedule"]) => findQuietPeriodEnd(schedule, now),
    { getCacheKey: (schedule) => JSON.stringify(schedule) },
  );
  return new Map(
    rows.flatMap((row): [string, QuietPeriod][] => {
      const endsAt = findEnd(row.schedule);
      if (endsAt === null) return [];
      const period = {
        endsAt,
        endTime: row.schedule.endTime,
        allowsExploited: row.allowsExploited,
      };
      return [[row.userId, period]];
    }),
  );
}

/**
 * Enqueues the held pushes of `userIds` as summaries. The push job holds any that are still not due
 * again.
 */
export async function releaseQuietHoursPushes(
  context: Context,
  tx: Transaction,
  userIds: string[],
): Promise<void> {
  const { rows } = await tx.execute<UserAlerts>(sql`
    with released as (
      update ${alertDeliveries} set reason_code = null
      where ${isHeld} and ${equalsAny(alertDeliveries.userId, userIds)}
      returning user_id, alert_id
    )
    select user_id as "userId", json_agg(alert_id) as "alertIds" from released group by user_id`);
  await enqueuePushJobs(context, tx, rows, {
    priority: PRIORITIES.otherBurst,
    isQuietHoursSummary: true,
  });
}

/**
 * Releases the pushes of users who are no longer in quiet hours. No end time is stored, so a
 * restart or a change of time zone needs no special handling.
 */
export async function endQuietHours(context: Context): Promise<void> {
  const { db, clock } = context;
  const heldDeliveries = db
    .select()
    .from(alertDeliveries)
    .where(and(isHeld, eq(alertDeliveries.userId, quietHours.userId)));
  const rows = await db
    .select({ userId: quietHours.userId })
    .from(quietHours)
    .where(exists(heldDeliveries));
  const userIds = rows.map(({ userId }) => userId);
  const quietPeriods = await loadQuietPeriods(db, userIds, clock.now());
  const dueUserIds = userIds.filter((userId) => !quietPeriods.has(userId));
  for (const batch of chunk(dueUserIds, MAX_USERS_PER_JOB)) {
    await db.transaction((tx) => releaseQuietHoursPushes(context, tx, batch));
  }
}
