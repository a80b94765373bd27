import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { enqueueDueDigests } from "./enqueue-due-digests.ts";
import { enqueueDueDigestsJob, sendDigestJob } from "./jobs.ts";
import { sendDigest } from "./send-digest.ts";

export const digestWorkers: Worker[] = [
  defineWorker({ job: enqueueDueDigestsJob, cron: "* * * * *", handle: enqueueDueDigests }),
  defineWorker({ job: sendDigestJob, concurrency: 4, handle: sendDigest }),
];
