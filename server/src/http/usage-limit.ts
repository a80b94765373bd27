import { addMilliseconds } from "date-fns/addMilliseconds";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

import type { Clock } from "../lib/clock.ts";
import { ConcurrencyGate, type ConcurrencyLimit } from "../lib/concurrency-gate.ts";
import { ApiError } from "./api-error.ts";

/** The retry delay in the 429 for an exceeded concurrency limit. */
const FULL_GATE_RETRY_MS = 2000;

interface UsageLimitOptions {
  /** The user-facing name of these requests, such as "searches". */
  pluralName: string;
  maxPerUserPerMinute: number;
  perUser: ConcurrencyLimit;
  perProcess: ConcurrencyLimit;
}

/** Runs `task` when a slot is free, or throws a 429. */
export type UsageLimit = (
  request: { userId: string; clock: Clock; signal: AbortSignal },
  task: () => Promise<void>,
) => Promise<void>;

/**
 * The routes that name one limit share its counts. These are kept in memory, because they protect
 * this process's heap and connection pool, and a rejection must not require a query.
 */
export function defineUsageLimit(options: UsageLimitOptions): UsageLimit {
  const rateLimiter = new RateLimiterMemory({ points: options.maxPerUserPerMinute, duration: 60 });
  const processGate = new ConcurrencyGate(options.perProcess);
  const gatesByUserId = new Map<string, ConcurrencyGate>();
  const userDetail = `Too many ${options.pluralName} in a short time. Wait a moment, then try again.`;
  const processDetail = "Sevline is busy right now. Wait a moment, then try again.";

  return async ({ userId, clock, signal }, task) => {
    function createRateLimitError(detail: string, retryDelayMs: number): ApiError {
      const retryAt = addMilliseconds(clock.now(), retryDelayMs);
      return new ApiError(429, "rate_limited", detail, { retryAt });
    }

    await rateLimiter.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw createRateLimitError(userDetail, msBeforeNext);
    });
    const userGate = gatesByUserId.get(userId) ?? new ConcurrencyGate(options.perUser);
    if (userGate.isFull) throw createRateLimitError(userDetail, FULL_GATE_RETRY_MS);

    gatesByUserId.set(userId, userGate);
    try {
      // The user's gate is acquired first, so that one user cannot fill the queue of the process.
      await userGate.run(signal, async () => {
        if (processGate.isFull) throw createRateLimitError(processDetail, FULL_GATE_RETRY_MS);
        await processGate.run(signal, task);
      });
    } finally {
      if (userGate.isIdle) gatesByUserId.delete(userId);
    }
  };
}
