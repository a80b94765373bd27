import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, ne } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { type Executor, getOnlyRow } from "../../db/database.ts";
import type { Mail } from "../../gateways/mailer.ts";
import { ApiError, createFieldError } from "../../http/api-error.ts";
import { renderCodeEmail, renderNoticeEmail } from "../../lib/email-layout.ts";
import { generateOneTimeCode, hashOneTimeCode } from "../../lib/one-time-code.ts";
import { enqueueAccountMail } from "./account-mail.ts";
import { createEmailTakenError } from "./credentials.ts";
import { consumeRateLimit } from "./rate-limit.ts";
import { emailCodes, passwordResetCodes, users } from "./tables.ts";

const CODE_LIFETIME_MINUTES = 30;
const REQUESTS_PER_USER = { name: "email-code-user", maxAttempts: 10, windowSeconds: 3600 };
const REQUESTS_PER_EMAIL = { name: "email-code-address", maxAttempts: 5, windowSeconds: 3600 };
const CODE_ATTEMPTS_PER_USER = { name: "email-code", maxAttempts: 10, windowSeconds: 15 * 60 };

async function requireAvailableEmail(db: Executor, userId: string, email: string): Promise<void> {
  const holderCount = await db.$count(users, and(eq(users.email, email), ne(users.id, userId)));
  if (holderCount > 0) throw createEmailTakenError("Another account has this email address.");
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: "Your Sevline confirmation code",
    ...renderCodeEmail({
      heading: "Confirm your email address",
      introduction: `Enter this code in Sevline within ${CODE_LIFETIME_MINUTES} minutes.`,
      code,
      footnote: "If you did not ask for this, someone mistyped their address. You can ignore it.",
    }),
  };
}

/** Omits the new address, because a mistyped `previousEmail` belongs to someone else. */
function buildChangeNotice({ config }: Context, previousEmail: string): Mail {
  return {
    to: previousEmail,
    subject: "Your Sevline email address was changed",
    ...renderNoticeEmail({
      heading: "Your email address was changed",
      introduction: `The Sevline account of ${previousEmail} has a new address.`,
      message: "Sign-in, password resets and digests use the new address from now on.",
      footnote: `If this is your account and you did not change it, write to ${config.CONTACT_EMAIL} at once.`,
    }),
  };
}

/**
 * Mails a code that makes `email` the user's confirmed address. It invalidates the codes for other
 * addresses.
 */
export async function requestEmailCode(
  context: Context,
  userId: string,
  email: string,
): Promise<void> {
  if (context.config.SMTP_URL === undefined) {
    throw new ApiError(409, "mail_not_configured", "This Sevline server cannot send email.");
  }
  await consumeRateLimit(context, REQUESTS_PER_USER, userId);
  await requireAvailableEmail(context.db, userId, email);
  await consumeRateLimit(context, REQUESTS_PER_EMAIL, email);

  const code = generateOneTimeCode();
  await context.db.transaction(async (tx) => {
    await tx
      .delete(emailCodes)
      .where(and(eq(emailCodes.userId, userId), ne(emailCodes.email, email)));
    await tx.insert(emailCodes).values({
      userId,
      email,
      codeHash: hashOneTimeCode(context.keys, code),
      expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
    });
    await enqueueAccountMail(context, tx, buildCodeMail(email, code));
  });
}

/** Confirms the address that `code` was mailed to. If it replaces another, that one is notified. */
export async function confirmEmail(context: Context, userId: string, code: string): Promise<void> {
  await consumeRateLimit(context, CODE_ATTEMPTS_PER_USER, userId);

  await context.db.transaction(async (tx) => {
    const isUser = eq(users.id, userId);
    const user = getOnlyRow(await tx.select().from(users).where(isUser).for("no key update"));
    const [emailCode] = await tx
      .select()
      .from(emailCodes)
      .where(
        and(
          eq(emailCodes.userId, userId),
          eq(emailCodes.codeHash, hashOneTimeCode(context.keys, code)),
          gt(emailCodes.expiresAt, context.clock.now()),
        ),
      );
    if (emailCode === undefined) {
      throw createFieldError("code", "This code is not right, or it has expired.");
    }

    const { email } = emailCode;
    await requireAvailableEmail(tx, userId, email);
    await tx.update(users).set({ email, isEmailConfirmed: true }).where(isUser);
    await tx.delete(emailCodes).where(eq(emailCodes.userId, userId));
    if (email === user.email) return;

    await tx.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
    await enqueueAccountMail(context, tx, buildChangeNotice(context, user.email));
  });
}
