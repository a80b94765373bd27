import { differenceInMinutes } from "date-fns";

import { ApiError, getErrorMessage } from "@/lib/api/errors";
import { formatCount } from "@/lib/format/counts";

/** Like `getErrorMessage`, and names the wait when the error is a rate limit. */
export function getSubmitErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError) || error.code !== "rate_limited" || !error.retryAt) {
    return getErrorMessage(error);
  }
  const minuteCount = differenceInMinutes(error.retryAt, new Date(), { roundingMethod: "ceil" });
  return `Too many attempts. Try again in ${formatCount(Math.max(minuteCount, 1), "minute")}.`;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
