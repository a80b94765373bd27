import { getTableColumns, sql } from "drizzle-orm";
import { groupBy, omit, sortBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { FieldValues } from "../../db/json-object.ts";
import { type CachedQuery, type Partitions, refreshPartitions } from "../../db/query-cache.ts";
import { type Tier, TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { hasOrgEntitlement, selectTier } from "../entitlements/tier.ts";
import { type CachedLists, type FollowTimes, refreshCachedLists } from "../follows/cached-lists.ts";
import { selectListId } from "../follows/effective-follows.ts";
import { teams } from "../orgs/tables.ts";
import type { ProductCondition } from "./product-condition.ts";
import {
  combineRuleIndexes,
  indexRules,
  type RuleIndex,
  type RuleMatcher,
} from "./rule-matcher.ts";
import { alertRules, type RuleRow } from "./tables.ts";
import { restrictRule } from "./tier-restrictions.ts";

/** An enabled rule with its tier's restrictions applied. */
export type ActiveRule = Omit<RuleRow, "enabled" | "isPausedByPlan" | "sequenceNumber"> &
  ProductCondition;

type CachedRule = ActiveRule & Pick<FieldValues<typeof RULE_INPUTS>, "tier" | "followListId">;

interface RuleCache {
  partitions: Partitions<CachedRule>;
  lists: CachedLists;
  listsById: Map<string, FollowTimes>;
  /**
   * Keyed by a partition's array of rules, which keeps its identity while the partition is
   * unchanged.
   */
  indexes: Map<CachedRule[], RuleIndex<ActiveRule>>;
  matcher: RuleMatcher<ActiveRule>;
}

const ruleCaches = new WeakMap<Database, RuleCache>();

/** Everything that an active rule depends on. */
const RULE_INPUTS = {
  ...omit(getTableColumns(alertRules), ["enabled", "isPausedByPlan", "createdAt"]),
  createdTime: sql<number>`date_part('epoch', ${alertRules.createdAt}) * 1000`,
  tier: sql<Tier>`owners.tier`,
  /** A team's rule uses the list of its organisation. */
  followListId: sql<string | null>`case when ${alertRules.includesFollowedProducts} then coalesce(
    (select ${teams.orgId} from ${teams} where ${teams.id} = ${alertRules.orgTeamId}),
    ${selectListId(alertRules.ownerId)}) end`,
};

function buildRuleQuery(now: Date): CachedQuery<typeof RULE_INPUTS> {
  return {
    fields: RULE_INPUTS,
    // Every write to a row changes its `xmin`, which is far cheaper to hash than its arrays.
    digestFields: [
      alertRules.id,
      sql`${alertRules}.xmin`,
      RULE_INPUTS.tier,
      RULE_INPUTS.followListId,
    ],
    // An owner is a user, or a team with an entitlement. Its tier is computed once, not per rule.
    source: sql`${alertRules} join (
        select ${alertRules.ownerId} as id, ${selectTier(alertRules.ownerId, now)} as tier
        from ${alertRules} group by ${alertRules.ownerId}
        union all
        select ${teams.id}, 'enterprise' from ${teams} where ${hasOrgEntitlement(teams.orgId, now)}
      ) as owners on owners.id = coalesce(${alertRules.orgTeamId}, ${alertRules.ownerId})
      where ${alertRules.enabled}`,
    partitionKey: sql`owners.id`,
  };
}

/** `rows` holds all enabled rules of each owner that it names. A team's are limited on write only. */
function toActiveRules(rows: FieldValues<typeof RULE_INPUTS>[]): CachedRule[] {
  const oldestFirst = sortBy(rows, ["createdTime", "sequenceNumber"]);
  return Object.values(groupBy(oldestFirst, ({ orgTeamId, ownerId }) => `${orgTeamId ?? ownerId}`))
    .flatMap((ownRows) =>
      ownRows.filter(
        ({ tier, orgTeamId }, index) => orgTeamId !== null || index < TIER_LIMITS[tier].maxRules,
      ),
    )
    .map((row) =>
      Object.assign(row, restrictRule(row.tier, row), {
        createdAt: new Date(Math.round(row.createdTime)),
      }),
    );
}

function addFollows(rule: CachedRule, listsById: Map<string, FollowTimes>): ActiveRule {
  const list = rule.followListId === null ? undefined : listsById.get(rule.followListId);
  if (list === undefined) return rule;
  const limit = TIER_LIMITS[rule.tier].maxFollowedProducts;
  return { followTimes: list.size <= limit ? list : new Map([...list].slice(0, limit)), ...rule };
}

/** Reuses the index in `cached` unless `rules` or the follows that they use have changed. */
function indexPartition(
  rules: CachedRule[],
  listsById: Map<string, FollowTimes>,
  cached: RuleCache | undefined,
): RuleIndex<ActiveRule> {
  const cachedIndex = cached?.indexes.get(rules);
  const hasSameFollows = rules.every(
    ({ followListId: id }) => id === null || listsById.get(id) === cached?.listsById.get(id),
  );
  if (cachedIndex !== undefined && hasSameFollows) return cachedIndex;
  return indexRules(rules.map((rule) => addFollows(rule, listsById)));
}

/**
 * The matcher of all active rules. It is cached per process and validated against the database on
 * every call, so a change made through another server applies immediately.
 */
export async function getActiveRuleMatcher({
  db,
  clock,
}: Context): Promise<RuleMatcher<ActiveRule>> {
  const cached = ruleCaches.get(db);
  const query = buildRuleQuery(clock.now());
  const [partitions, lists] = await Promise.all([
    refreshPartitions(db, query, toActiveRules, cached?.partitions ?? new Map()),
    refreshCachedLists(db, cached?.lists ?? new Map()),
  ]);
  if (partitions === cached?.partitions && lists === cached.lists) return cached.matcher;

  const listsById = new Map([...lists.values()].flatMap(({ values }) => values));
  const indexes = new Map(
    [...partitions.values()].map(({ values }) => [
      values,
      indexPartition(values, listsById, cached),
    ]),
  );
  const matcher = combineRuleIndexes([...indexes.values()]);
  ruleCaches.set(db, { partitions, lists, listsById, indexes, matcher });
  return matcher;
}
