import { and, eq, getTableColumns, max, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { alerts } from "../alerts/tables.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { hasFeature } from "../entitlements/tier-limits.ts";
import { disableExcessRules } from "./enforce-limits.ts";
import type { AlertRule } from "./schemas.ts";
import { alertRules } from "./tables.ts";
import { selectIsTeamAdmin } from "./team-routing.ts";
import { isRuleLimited } from "./tier-restrictions.ts";

/** Lists the user's rules, oldest first, after applying a downgrade that the job has not seen. */
export async function listRules(
  { db, clock }: Context,
  user: CurrentUser,
  ruleId?: string,
): Promise<AlertRule[]> {
  await disableExcessRules(db, clock.now(), user.id);

  const lastAlert = db
    .select({ createdAt: max(alerts.createdAt) })
    .from(alerts)
    .where(eq(alerts.ruleId, alertRules.id));
  const rows = await db
    .select({
      ...getTableColumns(alertRules),
      lastMatchedAt: sql`${lastAlert}`.mapWith(alerts.createdAt),
      isTeamAdmin: selectIsTeamAdmin(alertRules.ownerId, alertRules.orgTeamId),
    })
    .from(alertRules)
    .where(
      and(
        eq(alertRules.ownerId, user.id),
        ruleId === undefined ? undefined : eq(alertRules.id, ruleId),
      ),
    )
    .orderBy(alertRules.createdAt, alertRules.sequenceNumber);

  return rows.map((row) => ({
    ...row,
    isLimited: isRuleLimited(user.tier, row),
    isRouted: row.isTeamAdmin && hasFeature(user.tier, "team_routing"),
  }));
}

export async function getRule(
  context: Context,
  user: CurrentUser,
  ruleId: string,
): Promise<AlertRule> {
  const [rule] = await listRules(context, user, ruleId);
  if (rule === undefined) throw createNotFoundError("rule");
  return rule;
}
