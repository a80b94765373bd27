import { and, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Executor } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { hasOrgEntitlement, selectTier } from "../entitlements/tier.ts";
import { teams } from "../orgs/tables.ts";
import { enforceRuleLimitsJob } from "./jobs.ts";
import { alertRules } from "./tables.ts";
import { selectAdminTeamIds } from "./team-routing.ts";

/** False only for the rules that a user disabled, which no plan changes. */
const isEnabledOrPaused = sql`(${alertRules.enabled} or ${alertRules.isPausedByPlan})`;

/** `decisions` selects the `id` of rules and whether each `should_run`. */
async function applyDecisions(executor: Executor, decisions: SQL): Promise<void> {
  await executor.execute(sql`
    update ${alertRules} set enabled = should_run, is_paused_by_plan = not should_run
    from (${decisions}) as decisions
    where decisions.id = ${alertRules.id} and ${isEnabledOrPaused}
      and ${alertRules.enabled} <> should_run`);
}

/**
 * The oldest enabled rules run, up to the tier's limit. Paused rules fill the remaining capacity
 * only on a paid tier, so that a Free user can disable one rule and choose the next.
 */
function selectPersonalDecisions(now: Date, userId: string | undefined): SQL {
  const { ownerId, enabled, isPausedByPlan, createdAt, sequenceNumber } = alertRules;
  const isCandidate = and(
    isNull(alertRules.orgTeamId),
    isEnabledOrPaused,
    userId === undefined ? undefined : eq(ownerId, userId),
  );
  const maxRules = sql`(${JSON.stringify(TIER_LIMITS)}::jsonb -> tier ->> 'maxRules')::int`;
  return sql`
    with owners as materialized (
      select ${ownerId} as id, ${selectTier(ownerId, now)} as tier,
        count(*) filter (where ${enabled}) as enabled_count, bool_or(${isPausedByPlan}) as has_paused
      from ${alertRules} where ${isCandidate} group by ${ownerId}
      having count(*) > ${TIER_LIMITS.free.maxRules} or bool_or(${isPausedByPlan})
    )
    select ${alertRules.id}, (${enabled} or tier <> 'free') and ${maxRules} >= row_number() over (
      partition by ${ownerId} order by ${enabled} desc, ${createdAt}, ${sequenceNumber}
    ) as should_run
    from ${alertRules} join owners on owners.id = ${ownerId}
    where ${isCandidate} and (enabled_count > ${maxRules} or (has_paused and tier <> 'free'))`;
}

/** A team's rules run while its organisation has an entitlement. */
function selectTeamDecisions(now: Date, userId: string | undefined): SQL {
  return sql`
    select ${alertRules.id}, ${hasOrgEntitlement(teams.orgId, now)} as should_run
    from ${alertRules} join ${teams} on ${teams.id} = ${alertRules.orgTeamId}
    where ${userId === undefined ? sql`true` : inArray(teams.id, selectAdminTeamIds(userId))}`;
}

/**
 * Pauses the rules that their plan does not cover, and resumes those that it covers again. `userId`
 * limits it to the rules that this user can edit.
 */
export async function enforceRuleLimits(
  executor: Executor,
  now: Date,
  userId?: string,
): Promise<void> {
  await applyDecisions(executor, selectPersonalDecisions(now, userId));
  await applyDecisions(executor, selectTeamDecisions(now, userId));
}

export async function enqueueRuleLimitCheck(context: Context, executor: Executor): Promise<void> {
  await enqueueJobs(context.jobQueue, executor, enforceRuleLimitsJob, [{ data: {} }]);
}
