import type { Request } from "express";

import type { Context } from "../../context.ts";
import { consumeRateLimit } from "./rate-limit.ts";

/** High enough for an office behind one IP address. */
const REQUESTS_PER_ADDRESS = { name: "address", maxAttempts: 300, windowSeconds: 5 * 60 };

/** Limits the unauthenticated requests of one IP address that hash a password or send mail. */
export function limitRequestsByAddress(context: Context, request: Request): Promise<void> {
  return consumeRateLimit(context, REQUESTS_PER_ADDRESS, request.ip ?? "unknown");
}
