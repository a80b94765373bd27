import { addSeconds } from "date-fns/addSeconds";
import { and, eq, lte } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError } from "../../http/api-error.ts";
import type { Tokens } from "./schemas.ts";
import { signToken, verifyToken } from "./signed-token.ts";
import { sessions } from "./tables.ts";

export const ACCESS_TOKEN = {
  audience: "access",
  lifetimeSeconds: 15 * 60,
  claimsSchema: z.object({ sessionId: z.uuid() }),
};

const REFRESH_TOKEN = {
  audience: "refresh",
  lifetimeSeconds: 90 * 24 * 3600,
  claimsSchema: z.object({ sessionId: z.uuid(), generation: z.int() }),
};

export function createSessionEndedError(): ApiError {
  return new ApiError(401, "unauthenticated", "Your session has ended. Sign in again.");
}

function getSessionExpiry(context: Context): Date {
  return addSeconds(context.clock.now(), REFRESH_TOKEN.lifetimeSeconds);
}

async function issueTokens(
  context: Context,
  sessionId: string,
  generation: number,
): Promise<Tokens> {
  return {
    accessToken: await signToken(context, ACCESS_TOKEN, { sessionId }),
    refreshToken: await signToken(context, REFRESH_TOKEN, { sessionId, generation }),
  };
}

export async function startSession(context: Context, userId: string): Promise<Tokens> {
  const session = getOnlyRow(
    await context.db
      .insert(sessions)
      .values({ userId, expiresAt: getSessionExpiry(context) })
      .returning(),
  );
  return issueTokens(context, session.id, 0);
}

/**
 * Exchanges a refresh token for its successor. The token stays valid until that successor is
 * presented, so a lost response signs no one out. Presenting it after that means that two parties
 * hold the session, which is then revoked.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const claims = await verifyToken(context, REFRESH_TOKEN, refreshToken);
  if (claims === null) throw createSessionEndedError();

  const { sessionId, generation } = claims;
  const [session] = await context.db
    .update(sessions)
    .set({ usedGeneration: generation, expiresAt: getSessionExpiry(context) })
    .where(and(eq(sessions.id, sessionId), lte(sessions.usedGeneration, generation)))
    .returning();
  if (session === undefined) {
    await context.db.delete(sessions).where(eq(sessions.id, sessionId));
    throw createSessionEndedError();
  }
  return issueTokens(context, sessionId, generation + 1);
}

/** Does nothing for an invalid token, so that signing out always succeeds. */
export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const claims = await verifyToken(context, REFRESH_TOKEN, refreshToken);
  if (claims === null) return;
  await context.db.delete(sessions).where(eq(sessions.id, claims.sessionId));
}
