import type { Context } from "../../context.ts";
import type { Executor } from "../../db/database.ts";
import type { Mail } from "../../gateways/mailer.ts";
import { sendMailFromJob } from "../../gateways/send-mail-from-job.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { decryptSecret, encryptSecret } from "../../lib/secrets.ts";
import { type AccountMailRequest, sendAccountMailJob } from "./jobs.ts";

export async function enqueueAccountMail(
  context: Context,
  db: Executor,
  mail: Mail,
): Promise<void> {
  const data = { encryptedMail: encryptSecret(context.keys, JSON.stringify(mail)) };
  await enqueueJobs(context.jobQueue, db, sendAccountMailJob, [{ data }]);
}

export async function sendAccountMail(
  context: Context,
  request: AccountMailRequest,
): Promise<void> {
  const mail: Mail = JSON.parse(decryptSecret(context.keys, request.encryptedMail));
  await sendMailFromJob(context, mail);
}
