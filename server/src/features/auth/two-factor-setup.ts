import { and, eq, isNull } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { ApiError, createFieldError } from "../../http/api-error.ts";
import { generateOneTimeCode, hashOneTimeCode } from "../../lib/one-time-code.ts";
import { decryptSecret, encryptSecret } from "../../lib/secrets.ts";
import { getUser } from "./credentials.ts";
import { findTotpCredential, lockTotpCredential } from "./second-factor.ts";
import { backupCodes, totpCredentials } from "./tables.ts";
import { buildTotpUri, findTotpStep, generateTotpSecret } from "./totp.ts";

const BACKUP_CODE_COUNT = 10;

function createAlreadyEnabledError(): ApiError {
  return new ApiError(409, "totp_already_enabled", "Two-factor sign-in is already on.");
}

export async function getTwoFactorStatus(
  context: Context,
  userId: string,
): Promise<{ totpEnabled: boolean; backupCodesLeft: number }> {
  const isUnused = and(eq(backupCodes.userId, userId), isNull(backupCodes.usedAt));
  return {
    totpEnabled: (await findTotpCredential(context, userId)) !== undefined,
    backupCodesLeft: await context.db.$count(backupCodes, isUnused),
  };
}

/**
 * Returns the secret to confirm, which has no effect on sign-in until then. A repeated call returns
 * the same one, because an authenticator app may already have scanned it.
 */
export async function beginTotpSetup(
  context: Context,
  userId: string,
): Promise<{ secret: string; uri: string }> {
  const credential = getOnlyRow(
    await context.db
      .insert(totpCredentials)
      .values({ userId, encryptedSecret: encryptSecret(context.keys, generateTotpSecret()) })
      .onConflictDoUpdate({ target: totpCredentials.userId, set: { userId } })
      .returning(),
  );
  if (credential.isConfirmed) throw createAlreadyEnabledError();
  const secret = decryptSecret(context.keys, credential.encryptedSecret);
  const { email } = await getUser(context, userId);
  return { secret, uri: buildTotpUri(secret, email) };
}

async function replaceBackupCodes(
  context: Context,
  tx: Transaction,
  userId: string,
): Promise<string[]> {
  const codes = Array.from({ length: BACKUP_CODE_COUNT }, generateOneTimeCode);
  await tx.delete(backupCodes).where(eq(backupCodes.userId, userId));
  await tx
    .insert(backupCodes)
    .values(codes.map((code) => ({ userId, codeHash: hashOneTimeCode(context.keys, code) })));
  return codes;
}

/** Enables two-factor sign-in and returns the backup codes, which cannot be read again. */
export function confirmTotpSetup(
  context: Context,
  userId: string,
  code: string,
): Promise<string[]> {
  return context.db.transaction(async (tx) => {
    const credential = await lockTotpCredential(tx, userId);
    if (credential === undefined) {
      throw new ApiError(409, "totp_setup_not_pending", "Start the setup again.");
    }
    if (credential.isConfirmed) throw createAlreadyEnabledError();
    const secret = decryptSecret(context.keys, credential.encryptedSecret);
    const step = findTotpStep(secret, code, context.clock.now());
    if (step === null) {
      throw createFieldError("code", "This code is not right. Enter the one your app shows now.");
    }
    await tx
      .update(totpCredentials)
      .set({ isConfirmed: true, lastAcceptedStep: step })
      .where(eq(totpCredentials.userId, userId));
    return replaceBackupCodes(context, tx, userId);
  });
}

export function regenerateBackupCodes(context: Context, userId: string): Promise<string[]> {
  return context.db.transaction(async (tx) => {
    const credential = await lockTotpCredential(tx, userId);
    if (!credential?.isConfirmed) {
      throw new ApiError(409, "totp_not_enabled", "Turn on two-factor sign-in first.");
    }
    return replaceBackupCodes(context, tx, userId);
  });
}

export async function disableTotp(context: Context, userId: string): Promise<void> {
  await context.db.delete(totpCredentials).where(eq(totpCredentials.userId, userId));
}
