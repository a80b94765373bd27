import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { signToken, verifyToken } from "../auth/signed-token.ts";
import { digestSettings } from "./tables.ts";

export const UNSUBSCRIBE_PATH = "/digest/unsubscribe";

const UNSUBSCRIBE_TOKEN = {
  audience: "unsubscribe",
  lifetimeSeconds: 2 * 365 * 24 * 3600,
  claimsSchema: z.object({ userId: z.uuid() }),
};

export function buildUnsubscribeUrl(context: Context, userId: string): string {
  const token = signToken(context, UNSUBSCRIBE_TOKEN, { userId });
  return `${context.config.PUBLIC_URL}${UNSUBSCRIBE_PATH}?token=${token}`;
}

/** Disables the digest. Returns false for an invalid token. */
export async function unsubscribeUser(context: Context, token: string): Promise<boolean> {
  const claims = verifyToken(context, UNSUBSCRIBE_TOKEN, token);
  if (claims === null) return false;
  await context.db
    .update(digestSettings)
    .set({ frequency: "off", nextSendAt: null, coveredUntil: null })
    .where(eq(digestSettings.userId, claims.userId));
  return true;
}
