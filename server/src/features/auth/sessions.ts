import { addSeconds } from "date-fns/addSeconds";
import { getUnixTime } from "date-fns/getUnixTime";
import { and, eq, lte } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError } from "../../http/api-error.ts";
import type { Tokens } from "./schemas.ts";
import { signToken, verifyToken } from "./signed-token.ts";
import { sessions, users } from "./tables.ts";

export const ACCESS_TOKEN = {
  audience: "access",
  lifetimeSeconds: 15 * 60,
  claimsSchema: z.object({ sessionId: z.uuid() }),
};

const refreshClaimsSchema = z.object({
  sessionId: z.uuid(),
  generation: z.int(),
  /** With `iat`, it determines why a deleted session ended. Tokens of 1.0 lack it. */
  userId: z.uuid().optional(),
  iat: z.int().optional(),
});

const REFRESH_TOKEN = {
  audience: "refresh",
  lifetimeSeconds: 90 * 24 * 3600,
  claimsSchema: refreshClaimsSchema,
};

const SESSION_END_DETAILS = {
  unknown: "Your session has ended. Sign in again.",
  expired: "Your session has expired. Sign in again.",
  accountDeleted: "This account was deleted.",
  passwordChanged: "Your password was changed. Sign in with the new one.",
  revoked: "This session was ended for your safety, as it was used somewhere else. Sign in again.",
};

type SessionEndReason = keyof typeof SESSION_END_DETAILS;

export function createSessionEndedError(reason: SessionEndReason = "unknown"): ApiError {
  return new ApiError(401, "unauthenticated", SESSION_END_DETAILS[reason]);
}

async function getSessionEndReason(
  context: Context,
  { userId, iat = 0 }: z.infer<typeof refreshClaimsSchema>,
): Promise<SessionEndReason> {
  if (userId === undefined) return "unknown";
  const [user] = await context.db.select().from(users).where(eq(users.id, userId));
  if (user === undefined) return "accountDeleted";
  const { passwordChangedAt } = user;
  const isPasswordChanged = passwordChangedAt !== null && getUnixTime(passwordChangedAt) >= iat;
  return isPasswordChanged ? "passwordChanged" : "revoked";
}

function getSessionExpiry(context: Context): Date {
  return addSeconds(context.clock.now(), REFRESH_TOKEN.lifetimeSeconds);
}

function issueTokens(
  context: Context,
  { id: sessionId, userId }: typeof sessions.$inferSelect,
  generation: number,
): Tokens {
  return {
    accessToken: signToken(context, ACCESS_TOKEN, { sessionId }),
    refreshToken: signToken(context, REFRESH_TOKEN, { sessionId, generation, userId }),
  };
}

export async function startSession(context: Context, userId: string): Promise<Tokens> {
  const session = getOnlyRow(
    await context.db
      .insert(sessions)
      .values({ userId, expiresAt: getSessionExpiry(context) })
      .returning(),
  );
  return issueTokens(context, session, 0);
}

/**
 * Exchanges a refresh token for its successor. The token stays valid until that successor is
 * presented, so a lost response signs no one out. Presenting it after that means that two parties
 * hold the session, which is then revoked.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const claims = verifyToken(context, REFRESH_TOKEN, refreshToken);
  if (claims === null) throw createSessionEndedError("expired");

  const { sessionId, generation } = claims;
  const [session] = await context.db
    .update(sessions)
    .set({ usedGeneration: generation, expiresAt: getSessionExpiry(context) })
    .where(and(eq(sessions.id, sessionId), lte(sessions.usedGeneration, generation)))
    .returning();
  if (session === undefined) {
    await context.db.delete(sessions).where(eq(sessions.id, sessionId));
    throw createSessionEndedError(await getSessionEndReason(context, claims));
  }
  return issueTokens(context, session, generation + 1);
}

/** Does nothing for an invalid token, so that signing out always succeeds. */
export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const claims = verifyToken(context, REFRESH_TOKEN, refreshToken);
  if (claims === null) return;
  await context.db.delete(sessions).where(eq(sessions.id, claims.sessionId));
}
