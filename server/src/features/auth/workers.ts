import { lt } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { defineWorker, type Worker } from "../../jobs/worker.ts";
import { idempotentRequests } from "../idempotency/tables.ts";
import { sendAccountMail } from "./account-mail.ts";
import { deleteExpiredAuthRowsJob, sendAccountMailJob, sendResetCodeJob } from "./jobs.ts";
import { sendResetCode } from "./password-reset.ts";
import { emailCodes, passwordResetCodes, rateLimits, sessions } from "./tables.ts";

async function deleteExpiredAuthRows({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(passwordResetCodes).where(lt(passwordResetCodes.expiresAt, now));
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await db.delete(idempotentRequests).where(lt(idempotentRequests.expiresAt, now));
}

export const authWorkers: Worker[] = [
  defineWorker({ job: sendResetCodeJob, concurrency: 2, handle: sendResetCode }),
  defineWorker({ job: sendAccountMailJob, concurrency: 2, handle: sendAccountMail }),
  defineWorker({
    job: deleteExpiredAuthRowsJob,
    cron: "17 * * * *",
    handle: deleteExpiredAuthRows,
  }),
];
