import { type Column, eq, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { groupBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { type Database, type Executor, getOnlyRow } from "../../db/database.ts";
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
export type ActiveRule = RuleRow;

const matcherCache = new WeakMap<
  Database,
  { checksum: string; matcher: RuleMatcher<ActiveRule> }
>();

/** Changes with every insert, update and delete: `xmin` is the transaction that wrote the row. */
function selectTableChecksum(table: PgTable, idColumn: Column, condition = sql`true`): SQL {
  return sql`(select coalesce(sum(uuid_hash_extended(${idColumn}, xmin::text::bigint)), 0)
    from ${table} where ${condition})`;
}

/** Covers everything that `loadActiveRules` reads, including entitlements that lapse unwritten. */
async function getChecksum(executor: Executor, now: Date): Promise<string> {
  const { rows } = await executor.execute<{ checksum: string }>(sql`
    select concat_ws(':',
      ${selectTableChecksum(alertRules, alertRules.id, eq(alertRules.enabled, true))},
      ${selectTableChecksum(entitlements, entitlements.userId, isEntitlementInForce(now))},
      ${selectTableChecksum(organisations, organisations.id)},
      ${selectTableChecksum(orgMembers, orgMembers.userId)}
    ) as checksum`);
  return getOnlyRow(rows).checksum;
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
      rule: alertRules,
      isTeamAdmin: selectIsTeamAdmin(alertRules.ownerId, alertRules.orgTeamId),
    })
    .from(alertRules)
    .where(isEnabled)
    .orderBy(alertRules.createdAt, alertRules.sequenceNumber);

  const rowsByOwnerId = groupBy(rows, ({ rule }) => rule.ownerId);
  return owners.flatMap(({ id, tier }) =>
    (rowsByOwnerId[id] ?? []).slice(0, TIER_LIMITS[tier].maxRules).map(({ rule, isTeamAdmin }) => ({
      ...rule,
      ...restrictRule(tier, rule),
      orgTeamId: isTeamAdmin && hasFeature(tier, "team_routing") ? rule.orgTeamId : null,
    })),
  );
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
