import { and, inArray, ne, sql } from "drizzle-orm";

import type { Transaction } from "../../db/database.ts";
import { alerts } from "../alerts/tables.ts";
import { webhookDeliveries } from "../orgs/tables.ts";

const ERASED_TEXT = { ruleName: "Deleted rule", matchReason: "Matched a team’s rule" };

/**
 * Erases the names and keywords of `ownerId`'s personal rules from the alerts and posts that they
 * caused for others while they were routed. Call it before the rules are deleted.
 */
export async function eraseSharedRuleText(
  tx: Transaction,
  ownerId: string,
  ruleIds: string[],
): Promise<void> {
  await tx
    .update(alerts)
    .set(ERASED_TEXT)
    .where(and(inArray(alerts.ruleId, ruleIds), ne(alerts.userId, ownerId)));
  await tx
    .update(webhookDeliveries)
    .set(ERASED_TEXT)
    .where(inArray(sql`${webhookDeliveries.ruleIds}[1]`, ruleIds));
}
