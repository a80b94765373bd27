import { ApiError } from "./api-error.ts";

/** Just above the app's own timeout of 8 seconds. */
const REQUEST_TIMEOUT_MS = 9000;

const TIMEOUT_DETAIL = "Sevline is taking too long to answer. Try again in a moment.";

/**
 * Rejects with a 503 when `handlerPromise` is stalled, as on a paused database, whose connections
 * stay open. The handler continues, so a write may still commit; its idempotency key makes a retry
 * safe.
 */
export function withRequestDeadline(handlerPromise: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectRequest = (): void => reject(new ApiError(503, "request_timeout", TIMEOUT_DETAIL));
    const timer = setTimeout(rejectRequest, REQUEST_TIMEOUT_MS);
    void handlerPromise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
