import { and, eq } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import { enqueueJobs } from "../../../jobs/job-queue.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { sources } from "../../sources/tables.ts";
import { enqueueDuePollsJob } from "../jobs.ts";
import { LOOKUP_BATCH_SIZE, lookUpCves } from "../nvd/look-up-cves.ts";
import { createNvdClient } from "../nvd/nvd-client.ts";

/** The longest that a slow NVD can delay the alerts for a new listing, after the rate limit. */
const LOOKUP_TIMEOUT_MS = 10_000;

function findNvdSource(context: Context): SourceDefinition | undefined {
  return [...context.sources.values()].find(({ parserId, active }) => parserId === "nvd" && active);
}

/** Fetches the records that new listings lack, so that their alerts include score and products. */
export async function lookUpNewListings(context: Context, cveIds: string[]): Promise<void> {
  const nvdSource = findNvdSource(context);
  if (nvdSource === undefined || cveIds.length === 0) return;
  const client = createNvdClient(context, nvdSource, LOOKUP_TIMEOUT_MS);
  try {
    await lookUpCves(context, client, cveIds.slice(0, LOOKUP_BATCH_SIZE), { shouldAlert: true });
  } catch (error) {
    context.logger.warn({ error }, "NVD lookup for new KEV listings failed");
  }
}

/** Starts the lookups of many listings now, unless the NVD source is in backoff. */
export async function requestNvdPoll(context: Context): Promise<void> {
  const nvdSource = findNvdSource(context);
  if (nvdSource === undefined) return;
  await context.db
    .update(sources)
    .set({ nextPollAt: null })
    .where(and(eq(sources.id, nvdSource.id), eq(sources.consecutiveFailureCount, 0)));
  await enqueueJobs(context.jobQueue, context.db, enqueueDuePollsJob, [{ data: {} }]);
}
