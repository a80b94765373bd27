import { eq } from "drizzle-orm";
import { differenceBy } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { orgMembers } from "../orgs/tables.ts";
import type { Follower } from "./effective-follows.ts";
import { followedProducts, type FollowRow } from "./tables.ts";

export type Follow = Pick<FollowRow, "productId" | "version" | "addedById" | "createdAt">;

/** The list that applies to `user`, with the rows beyond its limit. */
export interface FollowList {
  id: string;
  user: Follower;
  /** Set when the list is that of the user's organisation. */
  membership: typeof orgMembers.$inferSelect | null;
  limit: number;
  /** Oldest first. */
  follows: Follow[];
}

function loadFollows(executor: Executor, listId: string): Promise<Follow[]> {
  const { productId, version, addedById, createdAt } = followedProducts;
  return executor
    .select({ productId, version, addedById, createdAt })
    .from(followedProducts)
    .where(eq(followedProducts.listId, listId))
    .orderBy(followedProducts.sequenceNumber);
}

export async function loadFollowList(executor: Executor, user: Follower): Promise<FollowList> {
  const [membership = null] = await executor
    .select()
    .from(orgMembers)
    .where(eq(orgMembers.userId, user.id));
  const id = membership?.orgId ?? user.id;
  const limit = TIER_LIMITS[user.tier].maxFollowedProducts;
  return { id, user, membership, limit, follows: await loadFollows(executor, id) };
}

/** The follows on a member's own list that the shared `list` lacks. */
export async function loadCopyableFollows(executor: Executor, list: FollowList): Promise<Follow[]> {
  if (list.membership === null) return [];
  const ownFollows = await loadFollows(executor, list.user.id);
  return differenceBy(ownFollows, list.follows, ({ productId }) => productId);
}

/** A removal disables colleagues' alerts, so a member can remove only what they added. */
export function canRemoveFollow({ membership, user }: FollowList, follow: Follow): boolean {
  return membership?.role !== "member" || follow.addedById === user.id;
}
