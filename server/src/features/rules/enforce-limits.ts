import { and, count, eq, gt, inArray, sql } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { selectTier } from "../entitlements/tier.ts";
import { alertRules } from "./tables.ts";

/** A rule's 1-based rank among its owner's selected rules, oldest first. */
const ageRank = sql<number>`row_number() over (
  partition by ${alertRules.ownerId} order by ${alertRules.createdAt}, ${alertRules.sequenceNumber}
)`;

/** Disables all but the oldest enabled rules of `ownerId`, or of every owner, on the Free tier. */
export async function disableExcessRules(
  executor: Executor,
  now: Date,
  ownerId?: string,
): Promise<void> {
  const { maxRules } = TIER_LIMITS.free;
  const isEnabled = eq(alertRules.enabled, true);
  const ownersOverLimit = executor
    .select({ ownerId: alertRules.ownerId })
    .from(alertRules)
    .where(and(isEnabled, ownerId === undefined ? undefined : eq(alertRules.ownerId, ownerId)))
    .groupBy(alertRules.ownerId)
    .having(
      sql`case when ${count()} > ${maxRules} then ${selectTier(alertRules.ownerId, now)} = 'free' end`,
    );
  const rankedRules = executor
    .select({ id: alertRules.id, ageRank: ageRank.as("age_rank") })
    .from(alertRules)
    .where(and(isEnabled, inArray(alertRules.ownerId, ownersOverLimit)))
    .as("ranked_rules");
  const excessRuleIds = executor
    .select({ id: rankedRules.id })
    .from(rankedRules)
    .where(gt(rankedRules.ageRank, maxRules));

  await executor
    .update(alertRules)
    .set({ enabled: false })
    .where(inArray(alertRules.id, excessRuleIds));
}
