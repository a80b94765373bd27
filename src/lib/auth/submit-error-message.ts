import { differenceInMinutes } from "date-fns";

import { getErrorMessage, hasErrorCode } from "@/lib/api/errors";
import { formatCount } from "@/lib/format/counts";

/** Like `getErrorMessage`, and includes the retry delay when the error is a rate limit. */
export function getSubmitErrorMessage(error: unknown): string {
  if (!hasErrorCode(error, "rate_limited") || !error.retryAt) {
    return getErrorMessage(error);
  }
  const minuteCount = differenceInMinutes(error.retryAt, new Date(), { roundingMethod: "ceil" });
  return `Too many attempts. Try again in ${formatCount(Math.max(minuteCount, 1), "minute")}.`;
}
