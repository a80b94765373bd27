import { and, eq, getTableColumns, max, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { alerts } from "../alerts/tables.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { loadProducts } from "../follows/load-products.ts";
import { enforceRuleLimits } from "./enforce-limits.ts";
import type { AlertRule } from "./schemas.ts";
import { alertRules } from "./tables.ts";
import { isRuleEditableBy } from "./team-routing.ts";
import { isRuleLimited } from "./tier-restrictions.ts";

/**
 * Lists the rules that the user can edit, oldest first, after applying any plan change that the job
 * has not processed.
 */
export async function listRules(
  { db, clock }: Context,
  user: CurrentUser,
  ruleId?: string,
): Promise<AlertRule[]> {
  await enforceRuleLimits(db, clock.now(), user.id);

  const lastAlert = db
    .select({ createdAt: max(alerts.createdAt) })
    .from(alerts)
    .where(eq(alerts.ruleId, alertRules.id));
  const rows = await db
    .select({
      ...getTableColumns(alertRules),
      lastMatchedAt: sql`${lastAlert}`.mapWith(alerts.createdAt),
    })
    .from(alertRules)
    .where(
      and(isRuleEditableBy(user.id), ruleId === undefined ? undefined : eq(alertRules.id, ruleId)),
    )
    .orderBy(alertRules.createdAt, alertRules.sequenceNumber);

  const productsById = await loadProducts(
    db,
    rows.flatMap(({ productIds }) => productIds),
  );

  return rows.map((row) => ({
    ...row,
    products: row.productIds.flatMap((id) => productsById.get(id) ?? []),
    isLimited: row.orgTeamId === null && isRuleLimited(user.tier, row),
    isRouted: row.orgTeamId !== null,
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
