import { and, eq, isNull, lte, or } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { defineWorker } from "../../jobs/worker.ts";
import { sources } from "../sources/tables.ts";
import { enqueueDuePollsJob, pollSourceJob } from "./jobs.ts";
import { pollSource } from "./poll-source.ts";

/** A hanging source occupies one slot until its timeout, so there are slots for most sources. */
const POLL_CONCURRENCY = 64;

async function listDueSourceIds({ db, clock }: Context): Promise<string[]> {
  const isDue = or(isNull(sources.nextPollAt), lte(sources.nextPollAt, clock.now()));
  const rows = await db
    .select({ id: sources.id })
    .from(sources)
    .where(and(eq(sources.active, true), isDue));
  return rows.map(({ id }) => id);
}

export const enqueueDuePollsWorker = defineWorker({
  job: enqueueDuePollsJob,
  cron: "* * * * *",
  pollingIntervalSeconds: 1,
  async handle(context) {
    const sourceIds = await listDueSourceIds(context);
    const requests = sourceIds.map((sourceId) => ({ data: { sourceId }, singletonKey: sourceId }));
    await enqueueJobs(context.jobQueue, context.db, pollSourceJob, requests);
  },
});

export const pollSourceWorker = defineWorker({
  job: pollSourceJob,
  concurrency: POLL_CONCURRENCY,
  async handle(context, { sourceId }) {
    // The source can have been polled or deactivated since the job was enqueued.
    if ((await listDueSourceIds(context)).includes(sourceId)) await pollSource(context, sourceId);
  },
});
