import { sql } from "drizzle-orm";
import { fromDrizzle, type JobInsert, PgBoss } from "pg-boss";
import type { Logger } from "pino";

import type { Executor } from "../db/database.ts";
import type { Job } from "./job.ts";

const MONITOR_INTERVAL_SECONDS = 15;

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
    superviseIntervalSeconds: MONITOR_INTERVAL_SECONDS,
    monitorIntervalSeconds: MONITOR_INTERVAL_SECONDS,
  });
  jobQueue.on("error", (error) => logger.error({ error }, "Job queue error"));
  await jobQueue.start();
  for (const { name, ...options } of jobs) await jobQueue.createQueue(name, options);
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
