import type { Context } from "../context.ts";
import type { Worker } from "./worker.ts";

/** A live job can miss three heartbeats before it is treated as abandoned. */
const HEARTBEAT_REFRESH_SECONDS = 5;

async function startWorker(context: Context, worker: Worker): Promise<void> {
  const { name } = worker.job;
  const options = {
    localConcurrency: worker.concurrency ?? 1,
    pollingIntervalSeconds: worker.pollingIntervalSeconds ?? 2,
    notifyPollingIntervalSeconds: worker.pollingIntervalSeconds ?? 30,
    burstWhenBatchFull: true,
    heartbeatRefreshSeconds: HEARTBEAT_REFRESH_SECONDS,
  };

  await worker.prepare?.(context);
  await context.jobQueue.work<object>(name, options, async (jobs) => {
    for (const { data, retryCount, signal } of jobs) {
      try {
        await worker.handle(context, data, { retryCount, signal });
      } catch (error) {
        context.logger.error({ job: name, retryCount, error }, "Job failed");
        // pg-boss stores the thrown value, and the original can hold query parameters.
        throw new Error(`Job ${name} failed; the cause is in the server log`);
      }
    }
  });

  if (worker.cron !== undefined) {
    await context.jobQueue.schedule(name, worker.cron, {});
    await context.jobQueue.send(name, {});
  }
}

export async function startWorkers(context: Context, workers: Worker[]): Promise<void> {
  for (const worker of workers) await startWorker(context, worker);
}
