import { subDays } from "date-fns/subDays";
import { and, eq, gt, isNull, not, type SQL } from "drizzle-orm";

import { webhookDeliveries } from "./tables.ts";

const RECENT_DAYS = 30;

/** True for the failed deliveries that admins see at `now`. */
export function isRecentFailure(now: Date): SQL | undefined {
  return and(
    eq(webhookDeliveries.status, "failed"),
    gt(webhookDeliveries.createdAt, subDays(now, RECENT_DAYS)),
  );
}

/** True for the recent failures that will be retried only if an admin requests it. */
export function isMissedPost(now: Date): SQL | undefined {
  return and(
    isRecentFailure(now),
    isNull(webhookDeliveries.nextAttemptAt),
    not(webhookDeliveries.isDismissed),
  );
}
