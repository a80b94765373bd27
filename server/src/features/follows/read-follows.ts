import type { Context } from "../../context.ts";
import type { Follower } from "./effective-follows.ts";
import {
  canRemoveFollow,
  type Follow,
  type FollowList,
  loadCopyableFollows,
  loadFollowList,
} from "./follow-list.ts";
import { loadProducts } from "./load-products.ts";
import type { FollowedProduct, FollowListResponse } from "./schemas.ts";

async function describeFollows(
  { db }: Context,
  list: FollowList,
  follows: Follow[],
): Promise<FollowedProduct[]> {
  const productIds = follows.map(({ productId }) => productId);
  const productsById = await loadProducts(db, productIds);
  const excessFollows = new Set(list.follows.slice(list.limit));
  return follows.flatMap((follow) => {
    const product = productsById.get(follow.productId);
    if (product === undefined) return [];
    return {
      version: follow.version,
      followedAt: follow.createdAt,
      isBeyondLimit: excessFollows.has(follow),
      canRemove: canRemoveFollow(list, follow),
      ...product,
    };
  });
}

export async function getFollowList(context: Context, user: Follower): Promise<FollowListResponse> {
  const list = await loadFollowList(context.db, user);
  return {
    items: await describeFollows(context, list, list.follows),
    nextCursor: null,
    limit: list.limit,
    isShared: list.membership !== null,
    copyableCount: (await loadCopyableFollows(context.db, list)).length,
  };
}

export async function findFollowedProduct(
  context: Context,
  user: Follower,
  productId: string,
): Promise<FollowedProduct | null> {
  const list = await loadFollowList(context.db, user);
  const follow = list.follows.find((candidate) => candidate.productId === productId);
  return follow ? ((await describeFollows(context, list, [follow]))[0] ?? null) : null;
}
