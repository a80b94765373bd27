import { subDays } from "date-fns/subDays";
import { inArray, lt } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { pruneAlertsJob } from "./jobs.ts";
import { alerts } from "./tables.ts";

const RETENTION_DAYS = 365;
const BATCH_SIZE = 5000;

/** Deletes one batch of expired alerts with their deliveries, and enqueues the next batch. */
export async function pruneAlerts({ db, clock, jobQueue }: Context): Promise<void> {
  const expiredIds = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(lt(alerts.createdAt, subDays(clock.now(), RETENTION_DAYS)))
    .orderBy(alerts.createdAt)
    .limit(BATCH_SIZE)
    .for("update", { skipLocked: true });
  const { rowCount } = await db.delete(alerts).where(inArray(alerts.id, expiredIds));
  if (rowCount === BATCH_SIZE) await enqueueJobs(jobQueue, db, pruneAlertsJob, [{ data: {} }]);
}
