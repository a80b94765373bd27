import { sql } from "drizzle-orm";
import { fromDrizzle, type JobInsert, PgBoss } from "pg-boss";
import type { Logger } from "pino";

import type { Executor } from "../db/database.ts";
import type { Job } from "./job.ts";

/** How often jobs are checked for a missed heartbeat. */
const SUPERVISE_INTERVAL_SECONDS = 10;

/** How often finished jobs are deleted. */
const MAINTENANCE_INTERVAL_SECONDS = 600;

export type JobQueue = PgBoss;

export async function startJobQueue(
  databaseUrl: string,
  jobs: Job<object>[],
  logger: Logger,
): Promise<JobQueue> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: 6,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    // An equal interval would skip each pass that starts a few milliseconds early.
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS - 1,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  jobQueue.on("error", (error) => logger.error({ error }, "Job queue error"));
  await jobQueue.start();
  for (const { name, policy, ...options } of jobs) {
    await jobQueue.createQueue(name, { policy, ...options });
    // An existing queue would keep the options of the release that created it.
    await jobQueue.updateQueue(name, options);
  }
  return jobQueue;
}

/** Pass a transaction as `executor` to commit the jobs together with the change that needs them. */
export async function enqueueJobs<Data extends object>(
  jobQueue: JobQueue,
  executor: Executor,
  job: Job<Data>,
  requests: (JobInsert<Data> & { data: Data })[],
): Promise<void> {
  if (requests.length === 0) return;
  await jobQueue.insert(job.name, requests, { db: fromDrizzle(executor, sql) });
}

/** Enqueues one job for `key`, or postpones the queued one, to start `delaySeconds` from now. */
export async function debounceJob<Data extends object>(
  jobQueue: JobQueue,
  executor: Executor,
  job: Job<Data>,
  { key, data, delaySeconds }: { key: string; data: Data; delaySeconds: number },
): Promise<void> {
  await jobQueue.upsert(job.name, data, {
    singletonKey: key,
    startAfter: delaySeconds,
    db: fromDrizzle(executor, sql),
  });
}

/** True while a job of at least `minPriority` is queued or running. Failed jobs are ignored. */
export async function hasUnfinishedJobs(
  executor: Executor,
  job: Job<object>,
  minPriority: number,
): Promise<boolean> {
  const { rows } = await executor.execute(sql`
    select from pgboss.job
    where name = ${job.name} and priority >= ${minPriority} and state in ('created', 'active')
    limit 1`);
  return rows.length > 0;
}
