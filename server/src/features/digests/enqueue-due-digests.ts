import { eq, lte } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { users } from "../auth/tables.ts";
import { sendDigestJob } from "./jobs.ts";
import { getNextSendTime } from "./schedule.ts";
import { digestSettings } from "./tables.ts";

const BATCH_SIZE = 200;

/**
 * Advancing the send time and enqueueing the job are one transaction, so a period is claimed once.
 */
function enqueueBatch(context: Context, now: Date): Promise<number> {
  return context.db.transaction(async (tx) => {
    const dueRows = await tx
      .select({ setting: digestSettings, timezone: users.timezone })
      .from(digestSettings)
      .innerJoin(users, eq(users.id, digestSettings.userId))
      .where(lte(digestSettings.nextSendAt, now))
      .limit(BATCH_SIZE)
      .for("update", { of: digestSettings, skipLocked: true });

    for (const { setting, timezone } of dueRows) {
      const lastScheduledAt = setting.nextSendAt;
      const nextSendAt = getNextSendTime({ ...setting, lastScheduledAt }, timezone, now);
      await tx
        .update(digestSettings)
        .set({ lastScheduledAt, nextSendAt })
        .where(eq(digestSettings.userId, setting.userId));
    }
    const requests = dueRows.map(({ setting: { userId } }) => ({
      data: { userId, periodEnd: now.toISOString() },
      singletonKey: userId,
    }));
    await enqueueJobs(context.jobQueue, tx, sendDigestJob, requests);
    return dueRows.length;
  });
}

export async function enqueueDueDigests(context: Context): Promise<void> {
  const now = context.clock.now();
  let enqueuedCount = BATCH_SIZE;
  while (enqueuedCount === BATCH_SIZE) enqueuedCount = await enqueueBatch(context, now);
}
