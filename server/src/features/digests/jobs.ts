import { defineJob } from "../../jobs/job.ts";

export const enqueueDueDigestsJob = defineJob({ name: "enqueue-due-digests", policy: "stately" });

export interface DigestRequest {
  userId: string;
  /** ISO 8601. */
  periodEnd: string;
}

/** Retried each minute for half a day, so that mail resumes promptly after an SMTP outage. */
export const sendDigestJob = defineJob<DigestRequest>({
  name: "send-digest",
  policy: "singleton",
  retryLimit: 720,
});
