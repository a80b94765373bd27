import { defineJob } from "../../jobs/job.ts";

/**
 * The source id is the singleton key, so a source has at most one running poll across all servers.
 */
export const pollSourceJob = defineJob<{ sourceId: string }>({
  name: "poll-source",
  policy: "exclusive",
  // A first NVD sync is limited to a few requests a minute. The heartbeat detects a dead worker.
  expireInSeconds: 4 * 3600,
});

/** Runs when a source becomes due, and each minute in case such a job was lost. */
export const enqueueDuePollsJob = defineJob({ name: "enqueue-due-polls", policy: "stately" });

/** Applies changed derivation code or data to the stored CVEs. */
export const reclassifyCvesJob = defineJob({ name: "reclassify-cves", policy: "stately" });
