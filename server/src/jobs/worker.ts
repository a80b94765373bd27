import type { Context } from "../context.ts";
import type { Job } from "./job.ts";

export interface JobAttempt {
  /** 0 on the first attempt. */
  retryCount: number;
  /** Aborted when the job expires or the server stops waiting for it. */
  signal: AbortSignal;
}

export interface Worker<Data extends object = object> {
  job: Job<Data>;
  /** Jobs that one process runs at a time. The default is 1. */
  concurrency?: number;
  /** A cron expression in UTC. A scheduled job is also enqueued when a worker process starts. */
  cron?: string;
  /** How often to look for delayed jobs, which send no notification. The default is 30. */
  pollingIntervalSeconds?: number;
  /** Runs once when a worker process starts, before its first job. */
  prepare?(context: Context): Promise<unknown>;
  /** Throws to have the job retried. */
  handle(context: Context, data: Data, attempt: JobAttempt): Promise<void>;
}

export function defineWorker<Data extends object>(worker: Worker<Data>): Worker<Data> {
  return worker;
}
