import { type Column, type SQL, sql } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { type Tier, TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { orgMembers } from "../orgs/tables.ts";
import { followedProducts, type FollowRow } from "./tables.ts";

export type Follower = Pick<CurrentUser, "id" | "tier">;

/** The id of the list that applies to a user: their organisation's, else their own. */
export function selectListId(userId: string | Column): SQL<string> {
  return sql`coalesce(
    (select ${orgMembers.orgId} from ${orgMembers} where ${orgMembers.userId} = ${userId}),
    ${userId})`;
}

/** A subquery of the follows in effect on a list: the oldest, up to the limit of `tier`. */
export function selectEffectiveFollows(listId: SQL, tier: Tier | SQL): SQL {
  const limitCases = Object.entries(TIER_LIMITS).map(
    ([name, limits]) => `when '${name}' then ${limits.maxFollowedProducts}`,
  );
  return sql`(
    select product_id, version, created_at from ${followedProducts} where list_id = ${listId}
    order by sequence_number limit case ${tier} ${sql.raw(limitCases.join(" "))} end)`;
}

export async function loadEffectiveFollows(
  executor: Executor,
  user: Follower,
): Promise<Pick<FollowRow, "productId" | "version">[]> {
  const { rows } = await executor.execute<Pick<FollowRow, "productId" | "version">>(sql`
    select product_id as "productId", version
    from ${selectEffectiveFollows(selectListId(user.id), user.tier)} as follows`);
  return rows;
}
