import { defineJob } from "../../jobs/job.ts";

export interface ResetCodeRequest {
  /** Encrypted, because job rows are visible in queue tools and outlive a deleted account. */
  encryptedEmail: string;
}

export const sendResetCodeJob = defineJob<ResetCodeRequest>({ name: "send-reset-code" });

export interface AccountMailRequest {
  /** The JSON of a `Mail`, encrypted for the same reason. */
  encryptedMail: string;
}

export const sendAccountMailJob = defineJob<AccountMailRequest>({ name: "send-account-mail" });

export const deleteExpiredAuthRowsJob = defineJob({
  name: "delete-expired-auth-rows",
  policy: "stately",
});
