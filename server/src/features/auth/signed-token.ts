import { addSeconds } from "date-fns/addSeconds";
import { compact } from "es-toolkit";
import { errors, type JWTPayload, jwtVerify, SignJWT } from "jose";
import type { z } from "zod";

import type { Context } from "../../context.ts";

/** One kind of signed token. The audience keeps a token from being accepted as another kind. */
export interface TokenKind<Claims> {
  audience: string;
  lifetimeSeconds: number;
  claimsSchema: z.ZodType<Claims>;
}

export async function signToken<Claims extends JWTPayload>(
  { keys, clock }: Context,
  kind: TokenKind<Claims>,
  claims: Claims,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: "HS256" })
    .setAudience(kind.audience)
    .setIssuedAt(clock.now())
    .setExpirationTime(addSeconds(clock.now(), kind.lifetimeSeconds))
    .sign(keys.signing);
}

/** Returns null for a token that is malformed, forged, expired or of another kind. */
export async function verifyToken<Claims>(
  { keys, clock }: Context,
  kind: TokenKind<Claims>,
  token: string,
): Promise<Claims | null> {
  const options = { algorithms: ["HS256"], audience: kind.audience, currentDate: clock.now() };
  for (const { signing } of compact([keys, keys.previous])) {
    try {
      const { payload } = await jwtVerify(token, signing, options);
      return kind.claimsSchema.parse(payload);
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
    }
  }
  return null;
}
