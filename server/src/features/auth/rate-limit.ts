import { addMilliseconds } from "date-fns/addMilliseconds";
import { DrizzleQueryError, getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Context } from "../../context.ts";
import { ApiError } from "../../http/api-error.ts";
import { hashSecret } from "../../lib/secrets.ts";
import { rateLimits } from "./tables.ts";

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

function createLimiter(context: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt by `subject`, which is stored only as a hash. Throws a 429 past the limit. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSecret(context.keys, subject));
  } catch (rejection) {
    // The limiter queries the pool directly, so its errors lack the wrapper that others have.
    if (!(rejection instanceof RateLimiterRes)) {
      throw new DrizzleQueryError("consume rate limit", [], rejection as Error);
    }
    throw new ApiError(429, "rate_limited", "Too many attempts. Try again later.", {
      retryAt: addMilliseconds(context.clock.now(), rejection.msBeforeNext),
    });
  }
}

/** Refunds one consumed attempt, for limits that count only failures. */
export async function refundRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashSecret(context.keys, subject));
}

export async function clearRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).delete(hashSecret(context.keys, subject));
}
