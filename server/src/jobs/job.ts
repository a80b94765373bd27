import type { Queue } from "pg-boss";

/** A queue, the type of its jobs' data, and the pg-boss options that differ from the defaults. */
export interface Job<Data extends object> extends Queue {
  /** Never set; it only declares the type of the job's data. */
  readonly dataType?: Data;
}

/**
 * Handlers must be idempotent: a job runs again after a failure, and within about 35 seconds of its
 * worker's last heartbeat.
 */
export function defineJob<Data extends object = Record<string, never>>(queue: Queue): Job<Data> {
  return {
    notify: true,
    heartbeatSeconds: 20,
    retryLimit: 60,
    retryDelay: 2,
    retryBackoff: true,
    retryDelayMax: 60,
    deleteAfterSeconds: 3600,
    ...queue,
  };
}
