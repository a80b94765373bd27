import { addSeconds } from "date-fns/addSeconds";
import { and, eq, inArray, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { pushLeases } from "./tables.ts";

/** Longer than a request to the relay. After a crash, it delays the users' next pushes. */
const LEASE_SECONDS = 45;

export interface PushLease {
  userIds: string[];
  expiresAt: Date;
}

/**
 * Leases those of `userIds` that no other job holds. One job at a time sends to a user, so each
 * reads the previous job's results. Unlike a row lock, a lease keeps no transaction open.
 */
export async function acquireLease({ db, clock }: Context, userIds: string[]): Promise<PushLease> {
  const now = clock.now();
  const expiresAt = addSeconds(now, LEASE_SECONDS);
  // Sorted, to prevent a deadlock between two jobs.
  const { rows } = await db.execute<{ userId: string }>(sql`
    insert into ${pushLeases} (user_id, expires_at)
    select id, ${expiresAt}::timestamptz from unnest(${sql.param(userIds)}::uuid[]) as id order by id
    on conflict (user_id) do update set expires_at = excluded.expires_at
      where ${pushLeases.expiresAt} <= ${now}
    returning user_id as "userId"`);
  return { userIds: rows.map(({ userId }) => userId), expiresAt };
}

export async function releaseLease(
  executor: Executor,
  { userIds, expiresAt }: PushLease,
): Promise<void> {
  const leasedIds = executor
    .select({ userId: pushLeases.userId })
    .from(pushLeases)
    .where(and(equalsAny(pushLeases.userId, userIds), eq(pushLeases.expiresAt, expiresAt)))
    .orderBy(pushLeases.userId)
    .for("update");
  await executor.delete(pushLeases).where(inArray(pushLeases.userId, leasedIds));
}
