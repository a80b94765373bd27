import type { Context } from "../src/context.ts";
import { workers } from "../src/workers.ts";

/** Runs one job of each queue that has one, and returns how many ran. */
async function runNextJobs(context: Context, withRetries: boolean) {
  let jobCount = 0;
  for (const worker of workers) {
    const { name } = worker.job;
    const [job] = await context.jobQueue.fetch<object>(name, { ignoreStartAfter: withRetries });
    if (job === undefined) continue;
    jobCount += 1;
    try {
      const attempt = { retryCount: job.retryCount, signal: new AbortController().signal };
      await worker.handle(context, job.data, attempt);
      await context.jobQueue.complete(name, job.id);
    } catch (error) {
      await context.jobQueue.fail(name, job.id);
      if (!withRetries) throw error;
    }
  }
  return jobCount;
}

/**
 * Runs due jobs, and the jobs that they enqueue, until none is left. A failing job fails the test,
 * unless `withRetries` is set: then delays are skipped and each job exhausts its retries.
 */
export async function runJobs(context: Context, { withRetries = false } = {}) {
  while ((await runNextJobs(context, withRetries)) > 0);
}
