import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, inArray, ne } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { sendMailFromJob } from "../../gateways/send-mail-from-job.ts";
import { createFieldError } from "../../http/api-error.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { renderCodeEmail } from "../../lib/email-layout.ts";
import { generateOneTimeCode, hashOneTimeCode } from "../../lib/one-time-code.ts";
import { decryptSecret, encryptSecret } from "../../lib/secrets.ts";
import { clearWrongPasswords } from "./credentials.ts";
import type { CurrentUser } from "./current-user.ts";
import { type ResetCodeRequest, sendResetCodeJob } from "./jobs.ts";
import { hashPassword } from "./password-hash.ts";
import { consumeRateLimit } from "./rate-limit.ts";
import {
  emailCodes,
  passwordResetCodes,
  sessions,
  totpCredentials,
  type UserRow,
  users,
} from "./tables.ts";

const CODE_LIFETIME_MINUTES = 30;
const REQUESTS_PER_EMAIL = { name: "reset-request", maxAttempts: 5, windowSeconds: 3600 };
const CODE_ATTEMPTS_PER_EMAIL = { name: "reset-code", maxAttempts: 10, windowSeconds: 15 * 60 };

/** The job looks the address up, so neither the response nor its timing reveals an account. */
export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await consumeRateLimit(context, REQUESTS_PER_EMAIL, email);
  const data = { encryptedEmail: encryptSecret(context.keys, email) };
  await enqueueJobs(context.jobQueue, context.db, sendResetCodeJob, [{ data }]);
}

export async function sendResetCode(context: Context, request: ResetCodeRequest): Promise<void> {
  const email = decryptSecret(context.keys, request.encryptedEmail);
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  if (user === undefined) return;

  const code = generateOneTimeCode();
  await context.db.insert(passwordResetCodes).values({
    userId: user.id,
    codeHash: hashOneTimeCode(context.keys, code),
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  });
  await sendMailFromJob(context, {
    to: email,
    subject: "Your Sevline password reset code",
    ...renderCodeEmail({
      heading: "Reset your password",
      introduction: `Enter this code in Sevline within ${CODE_LIFETIME_MINUTES} minutes.`,
      code,
      footnote: "If you did not ask for this, ignore it. Your password stays as it is.",
    }),
  });
}

/**
 * Stores the hash, and revokes what the previous password authorised: every session except
 * `keptSessionId`, the emailed codes and an unfinished two-factor setup.
 */
async function replacePassword(
  context: Context,
  tx: Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<UserRow> {
  const isOtherSession = keptSessionId === undefined ? undefined : ne(sessions.id, keptSessionId);
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
  await tx.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
  await tx.delete(emailCodes).where(eq(emailCodes.userId, userId));
  await tx
    .delete(totpCredentials)
    .where(and(eq(totpCredentials.userId, userId), eq(totpCredentials.isConfirmed, false)));
  const changes = { passwordHash, passwordChangedAt: context.clock.now() };
  return getOnlyRow(await tx.update(users).set(changes).where(eq(users.id, userId)).returning());
}

export async function resetPassword(
  context: Context,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<UserRow> {
  await consumeRateLimit(context, CODE_ATTEMPTS_PER_EMAIL, email);
  const passwordHash = await hashPassword(password);

  const user = await context.db.transaction(async (tx) => {
    const [resetCode] = await tx
      .delete(passwordResetCodes)
      .where(
        and(
          inArray(
            passwordResetCodes.userId,
            tx.select({ id: users.id }).from(users).where(eq(users.email, email)),
          ),
          eq(passwordResetCodes.codeHash, hashOneTimeCode(context.keys, code)),
          gt(passwordResetCodes.expiresAt, context.clock.now()),
        ),
      )
      .returning();
    if (resetCode === undefined)
      throw createFieldError("code", "This code is not right, or it has expired.");
    await tx.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, resetCode.userId));
    return replacePassword(context, tx, resetCode.userId, passwordHash);
  });
  await clearWrongPasswords(context, email);
  return user;
}

export async function changePassword(
  context: Context,
  user: CurrentUser,
  newPassword: string,
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  await context.db.transaction((tx) =>
    replacePassword(context, tx, user.id, passwordHash, user.sessionId),
  );
}
