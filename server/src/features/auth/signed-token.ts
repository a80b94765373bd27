import type { KeyObject } from "node:crypto";

import { getUnixTime } from "date-fns/getUnixTime";
import { compact } from "es-toolkit";
import jwt from "jsonwebtoken";
import type { z } from "zod";

import type { Context } from "../../context.ts";

/** One kind of signed token. The audience keeps a token from being accepted as another kind. */
export interface TokenKind<Claims> {
  audience: string;
  lifetimeSeconds: number;
  claimsSchema: z.ZodType<Claims>;
}

export function signToken<Claims extends object>(
  { keys, clock }: Context,
  kind: TokenKind<Claims>,
  claims: Claims,
): string {
  return jwt.sign({ ...claims, iat: getUnixTime(clock.now()) }, keys.signing, {
    algorithm: "HS256",
    audience: kind.audience,
    expiresIn: kind.lifetimeSeconds,
  });
}

/** It runs on every request. Web Crypto's asynchronous check costs 15 times as much CPU time. */
function readPayload(token: string, key: KeyObject, audience: string, now: Date): unknown {
  try {
    return jwt.verify(token, key, {
      algorithms: ["HS256"],
      audience,
      clockTimestamp: getUnixTime(now),
    });
  } catch {
    // Malformed JSON throws a plain `SyntaxError`, so errors cannot be filtered by class.
    return null;
  }
}

/** Returns null for a token that is malformed, forged, expired or of another kind. */
export function verifyToken<Claims>(
  { keys, clock }: Context,
  kind: TokenKind<Claims>,
  token: string,
): Claims | null {
  for (const { signing } of compact([keys, keys.previous])) {
    const payload = readPayload(token, signing, kind.audience, clock.now());
    if (payload !== null) return kind.claimsSchema.parse(payload);
  }
  return null;
}
