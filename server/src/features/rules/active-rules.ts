import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { groupBy, omit } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Database, Executor } from "../../db/database.ts";
import { selectJsonObject } from "../../db/json-object.ts";
import { getTableChecksum, ROW_CHECKSUM } from "../../db/table-checksum.ts";
import { entitlements } from "../entitlements/tables.ts";
import { hasFeature, type Tier, TIER_LIMITS } from "../entitlements/tier-limits.ts";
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

interface RuleOwner {
  id: string;
  tier: Tier;
  /** Changes with everything that the owner's active rules depend on. */
  version: string;
}

interface RuleCache {
  checksum: string;
  owners: Map<string, { version: string; rules: ActiveRule[] }>;
  matcher: RuleMatcher<ActiveRule>;
}

const ruleCaches = new WeakMap<Database, RuleCache>();

const isEnabled = eq(alertRules.enabled, true);
const isTeamAdmin = selectIsTeamAdmin(alertRules.ownerId, alertRules.orgTeamId);

/** Covers everything that `loadActiveRules` reads, including entitlements that lapse unwritten. */
async function getChecksum(executor: Executor, now: Date): Promise<string> {
  return [
    await getTableChecksum(executor, alertRules, isEnabled),
    await getTableChecksum(executor, entitlements, isEntitlementInForce(now)),
    await getTableChecksum(executor, organisations),
    await getTableChecksum(executor, orgMembers),
  ].join();
}

async function listOwners(executor: Executor, now: Date): Promise<RuleOwner[]> {
  const rows = await executor
    .select({
      id: alertRules.ownerId,
      tier: selectTier(alertRules.ownerId, now),
      checksum: ROW_CHECKSUM,
      routedRuleIds: sql<
        string | null
      >`string_agg(${alertRules.id}::text, ',' order by ${alertRules.id})
        filter (where ${isTeamAdmin})`,
    })
    .from(alertRules)
    .where(isEnabled)
    .groupBy(alertRules.ownerId);
  return rows.map(({ id, tier, checksum, routedRuleIds }) => ({
    id,
    tier,
    version: [tier, checksum, routedRuleIds].join(),
  }));
}

/** Reads only the rules of the owners whose version differs from the one in `cachedOwners`. */
async function loadActiveRules(
  executor: Executor,
  now: Date,
  cachedOwners: RuleCache["owners"] | undefined,
): Promise<RuleCache["owners"]> {
  const owners = await listOwners(executor, now);
  const changedIds = owners
    .filter(({ id, version }) => cachedOwners?.get(id)?.version !== version)
    .map(({ id }) => id);
  const rows = await executor
    .select({
      rule: selectJsonObject(ACTIVE_RULE_COLUMNS),
      createdAt: alertRules.createdAt,
      isTeamAdmin,
    })
    .from(alertRules)
    .where(and(isEnabled, equalsAny(alertRules.ownerId, changedIds)))
    .orderBy(alertRules.createdAt, alertRules.sequenceNumber);
  const rowsByOwnerId = groupBy(rows, ({ rule }) => rule.ownerId);

  return new Map(
    owners.map(({ id, tier, version }) => {
      const allowedRows = rowsByOwnerId[id]?.slice(0, TIER_LIMITS[tier].maxRules);
      const changedRules = allowedRows?.map(({ rule, createdAt, ...row }) => {
        const orgTeamId =
          row.isTeamAdmin && hasFeature(tier, "team_routing") ? rule.orgTeamId : null;
        return Object.assign(rule, restrictRule(tier, rule), { createdAt, orgTeamId });
      });
      return [id, { version, rules: changedRules ?? cachedOwners?.get(id)?.rules ?? [] }];
    }),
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
      const cached = ruleCaches.get(db);
      if (cached?.checksum === checksum) return cached.matcher;

      const owners = await loadActiveRules(tx, now, cached?.owners);
      const matcher = createRuleMatcher([...owners.values()].flatMap(({ rules }) => rules));
      ruleCaches.set(db, { checksum, owners, matcher });
      return matcher;
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
