import { eq, sql } from "drizzle-orm";
import type { Request } from "express";

import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { getBearerToken } from "../../http/bearer-token.ts";
import type { Tier } from "../entitlements/tier-limits.ts";
import { selectTier } from "../entitlements/tier.ts";
import { ACCESS_TOKEN, createSessionEndedError } from "./sessions.ts";
import { verifyToken } from "./signed-token.ts";
import { sessions } from "./tables.ts";

export interface CurrentUser {
  id: string;
  sessionId: string;
  /** Derived at the time of the request, so an expiry applies before its billing event arrives. */
  tier: Tier;
}

const getSessionUserQuery = definePreparedQuery("session_user", (db) =>
  db
    .select({
      id: sessions.userId,
      sessionId: sessions.id,
      tier: selectTier(sessions.userId, sql.placeholder("now")),
    })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder("sessionId"))),
);

/** Throws a 401 unless the request has an access token whose session still exists. */
export async function authenticateRequest(
  context: Context,
  request: Request,
): Promise<CurrentUser> {
  const claims = verifyToken(context, ACCESS_TOKEN, getBearerToken(request));
  if (claims === null) throw createSessionEndedError();

  const [user] = await getSessionUserQuery(context.db).execute({
    sessionId: claims.sessionId,
    now: context.clock.now(),
  });
  if (user === undefined) throw createSessionEndedError();
  return user;
}
