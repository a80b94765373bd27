import { addMinutes } from "date-fns/addMinutes";
import { and, eq, isNull } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { ApiError } from "../../http/api-error.ts";
import { hashOneTimeCode } from "../../lib/one-time-code.ts";
import { decryptSecret } from "../../lib/secrets.ts";
import { backupCodes, type TotpCredentialRow, totpCredentials } from "./tables.ts";
import { findTotpStep } from "./totp.ts";

const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 15;

export interface SecondFactor {
  type: "totp" | "backup";
  code: string;
}

/** Returns the credential only when two-factor sign-in is enabled. */
export async function findTotpCredential(
  context: Context,
  userId: string,
): Promise<TotpCredentialRow | undefined> {
  const [credential] = await context.db
    .select()
    .from(totpCredentials)
    .where(and(eq(totpCredentials.userId, userId), eq(totpCredentials.isConfirmed, true)));
  return credential;
}

export async function lockTotpCredential(
  tx: Transaction,
  userId: string,
): Promise<TotpCredentialRow | undefined> {
  const [credential] = await tx
    .select()
    .from(totpCredentials)
    .where(eq(totpCredentials.userId, userId))
    .for("update");
  return credential;
}

function createLockedError(retryAt: Date): ApiError {
  return new ApiError(423, "account_locked", "Too many wrong codes. Sign-in is locked for now.", {
    retryAt,
  });
}

export function requireUnlocked(context: Context, { lockedUntil }: TotpCredentialRow): void {
  if (lockedUntil !== null && lockedUntil > context.clock.now())
    throw createLockedError(lockedUntil);
}

async function consumeTotpCode(
  context: Context,
  tx: Transaction,
  credential: TotpCredentialRow,
  code: string,
): Promise<boolean> {
  const secret = decryptSecret(context.keys, credential.encryptedSecret);
  const step = findTotpStep(secret, code, context.clock.now());
  if (step === null || step <= credential.lastAcceptedStep) return false;
  await tx
    .update(totpCredentials)
    .set({ lastAcceptedStep: step })
    .where(eq(totpCredentials.userId, credential.userId));
  return true;
}

async function consumeBackupCode(
  context: Context,
  tx: Transaction,
  credential: TotpCredentialRow,
  code: string,
): Promise<boolean> {
  const consumedCodes = await tx
    .update(backupCodes)
    .set({ usedAt: context.clock.now() })
    .where(
      and(
        eq(backupCodes.userId, credential.userId),
        eq(backupCodes.codeHash, hashOneTimeCode(context.keys, code)),
        isNull(backupCodes.usedAt),
      ),
    )
    .returning();
  return consumedCodes.length > 0;
}

/** Counts a wrong code, locks the account at the limit, and returns the error to send. */
async function recordFailure(
  context: Context,
  tx: Transaction,
  credential: TotpCredentialRow,
): Promise<ApiError> {
  const isCredential = eq(totpCredentials.userId, credential.userId);
  const failureCount = credential.failureCount + 1;
  if (failureCount >= MAX_FAILURE_COUNT) {
    const lockedUntil = addMinutes(context.clock.now(), LOCK_MINUTES);
    await tx.update(totpCredentials).set({ failureCount: 0, lockedUntil }).where(isCredential);
    return createLockedError(lockedUntil);
  }
  await tx.update(totpCredentials).set({ failureCount }).where(isCredential);
  const remainingAttemptCount = MAX_FAILURE_COUNT - failureCount;
  const detail = `This code is not right. ${remainingAttemptCount} ${remainingAttemptCount === 1 ? "try" : "tries"} left.`;
  return new ApiError(401, "invalid_code", detail, { fieldErrors: { code: detail } });
}

/** Consumes a code or throws. The row lock serialises concurrent attempts. */
export async function requireSecondFactor(
  context: Context,
  userId: string,
  { type, code }: SecondFactor,
): Promise<void> {
  // The error is returned from the transaction, because throwing would roll back the count.
  const error = await context.db.transaction(async (tx) => {
    const credential = await lockTotpCredential(tx, userId);
    if (!credential?.isConfirmed) return new ApiError(401, "challenge_expired", "Sign in again.");
    requireUnlocked(context, credential);

    const consumeCode = type === "totp" ? consumeTotpCode : consumeBackupCode;
    if (!(await consumeCode(context, tx, credential, code)))
      return recordFailure(context, tx, credential);

    await tx
      .update(totpCredentials)
      .set({ failureCount: 0 })
      .where(eq(totpCredentials.userId, userId));
    return null;
  });
  if (error !== null) throw error;
}
