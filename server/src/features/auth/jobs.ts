import { defineJob } from "../../jobs/job.ts";

export const sendResetCodeJob = defineJob<{ email: string }>({ name: "send-reset-code" });

export const deleteExpiredAuthRowsJob = defineJob({
  name: "delete-expired-auth-rows",
  policy: "stately",
});
