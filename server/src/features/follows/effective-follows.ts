import { type Column, eq, type SQL, sql } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { orgMembers } from "../orgs/tables.ts";
import { followedProducts, type FollowRow } from "./tables.ts";

export type Follower = Pick<CurrentUser, "id" | "tier">;

/** The id of the list that applies to a user: their organisation's, else their own. */
export function selectListId(userId: string | Column | SQL): SQL<string> {
  return sql`coalesce(
    (select ${orgMembers.orgId} from ${orgMembers} where ${orgMembers.userId} = ${userId}),
    ${userId})`;
}

/** The follows in effect for `user`: the oldest of their list, up to their tier's limit. */
export function loadEffectiveFollows(
  executor: Executor,
  user: Follower,
): Promise<Pick<FollowRow, "productId" | "version">[]> {
  return executor
    .select({ productId: followedProducts.productId, version: followedProducts.version })
    .from(followedProducts)
    .where(eq(followedProducts.listId, selectListId(user.id)))
    .orderBy(followedProducts.sequenceNumber)
    .limit(TIER_LIMITS[user.tier].maxFollowedProducts);
}
