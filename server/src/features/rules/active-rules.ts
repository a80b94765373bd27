import { eq, getTableColumns, sql } from "drizzle-orm";
import { groupBy, omit } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Database, Executor } from "../../db/database.ts";
import { selectJsonObject } from "../../db/json-object.ts";
import { getTableChecksum } from "../../db/table-checksum.ts";
import { users } from "../auth/tables.ts";
import { entitlements } from "../entitlements/tables.ts";
import { hasFeature, TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { isEntitlementInForce, selectTier } from "../entitlements/tier.ts";
import { organisations, orgMembers } from "../orgs/tables.ts";
import { createRuleMatcher, type RuleMatcher } from "./rule-matcher.ts";
import { alertRules, type RuleRow } from "./tables.ts";
import { selectIsTeamAdmin } from "./team-routing.ts";
import { restrictRule } from "./tier-restrictions.ts";

/** An enabled rule as its owner's tier and role leave it. */
export type ActiveRule = Omit<RuleRow, "enabled" | "sequenceNumber">;

const ACTIVE_RULE_COLUMNS = omit(getTableColumns(alertRules), [
  "enabled",
  "sequenceNumber",
  "createdAt",
]);

const matcherCache = new WeakMap<
  Database,
  { checksum: string; matcher: RuleMatcher<ActiveRule> }
>();

/** Covers everything that `loadActiveRules` reads, including entitlements that lapse unwritten. */
async function getChecksum(executor: Executor, now: Date): Promise<string> {
  return [
    await getTableChecksum(executor, alertRules, eq(alertRules.enabled, true)),
    await getTableChecksum(executor, entitlements, isEntitlementInForce(now)),
    await getTableChecksum(executor, organisations),
    await getTableChecksum(executor, orgMembers),
  ].join();
}

async function loadActiveRules(executor: Executor, now: Date): Promise<ActiveRule[]> {
  const isEnabled = eq(alertRules.enabled, true);
  const owners = await executor
    .select({ id: users.id, tier: selectTier(users.id, now) })
    .from(users)
    .where(
      sql`${users.id} in (select ${alertRules.ownerId} from ${alertRules} where ${isEnabled})`,
    );
  const rows = await executor
    .select({
      rule: selectJsonObject(ACTIVE_RULE_COLUMNS),
      createdAt: alertRules.createdAt,
      isTeamAdmin: selectIsTeamAdmin(alertRules.ownerId, alertRules.orgTeamId),
    })
    .from(alertRules)
    .where(isEnabled)
    .orderBy(alertRules.createdAt, alertRules.sequenceNumber);

  const rowsByOwnerId = groupBy(rows, ({ rule }) => rule.ownerId);
  return owners.flatMap(({ id, tier }) => {
    const allowedRows = (rowsByOwnerId[id] ?? []).slice(0, TIER_LIMITS[tier].maxRules);
    return allowedRows.map(({ rule, createdAt, isTeamAdmin }) => {
      const orgTeamId = isTeamAdmin && hasFeature(tier, "team_routing") ? rule.orgTeamId : null;
      return Object.assign(rule, restrictRule(tier, rule), { createdAt, orgTeamId });
    });
  });
}

/**
 * The matcher of all active rules. It is cached per process and validated against the database on
 * every call, so a change made through another server applies at once.
 */
export function getActiveRuleMatcher({ db, clock }: Context): Promise<RuleMatcher<ActiveRule>> {
  const now = clock.now();
  return db.transaction(
    async (tx) => {
      const checksum = await getChecksum(tx, now);
      const cached = matcherCache.get(db);
      if (cached?.checksum === checksum) return cached.matcher;

      const matcher = createRuleMatcher(await loadActiveRules(tx, now));
      matcherCache.set(db, { checksum, matcher });
      return matcher;
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
