import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { ApiError } from "../../http/api-error.ts";
import { hashSecret } from "../../lib/secrets.ts";
import type { SignInResult, Tokens } from "./schemas.ts";
import {
  findTotpCredential,
  requireSecondFactor,
  requireUnlocked,
  type SecondFactor,
} from "./second-factor.ts";
import { startSession } from "./sessions.ts";
import { signToken, verifyToken } from "./signed-token.ts";
import { type UserRow, users } from "./tables.ts";

/**
 * Valid for longer than `LOCK_MINUTES`. The fingerprint invalidates it when the password changes.
 */
const CHALLENGE_TOKEN = {
  audience: "challenge",
  lifetimeSeconds: 30 * 60,
  claimsSchema: z.object({ userId: z.uuid(), passwordFingerprint: z.string() }),
};

/**
 * The step after a correct password: a session, or a challenge when two-factor sign-in is enabled.
 */
export async function continueSignIn(context: Context, user: UserRow): Promise<SignInResult> {
  const credential = await findTotpCredential(context, user.id);
  if (credential === undefined) return startSession(context, user.id);

  requireUnlocked(context, credential);
  const claims = {
    userId: user.id,
    passwordFingerprint: hashSecret(context.keys, user.passwordHash),
  };
  return { challengeToken: signToken(context, CHALLENGE_TOKEN, claims) };
}

async function findChallengedUser(
  context: Context,
  challengeToken: string,
): Promise<UserRow | null> {
  const claims = verifyToken(context, CHALLENGE_TOKEN, challengeToken);
  if (claims === null) return null;
  const [user] = await context.db.select().from(users).where(eq(users.id, claims.userId));
  if (user === undefined) return null;
  return hashSecret(context.keys, user.passwordHash) === claims.passwordFingerprint ? user : null;
}

export async function completeChallenge(
  context: Context,
  challengeToken: string,
  secondFactor: SecondFactor,
): Promise<Tokens> {
  const user = await findChallengedUser(context, challengeToken);
  if (user === null)
    throw new ApiError(401, "challenge_expired", "That took too long. Sign in again.");
  await requireSecondFactor(context, user.id, secondFactor);
  return startSession(context, user.id);
}
