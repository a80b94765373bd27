import type { FollowTimes } from "../follows/cached-lists.ts";
import type { ProductRef } from "../products/schemas.ts";
import type { RuleRow } from "./tables.ts";

export type ProductCondition = Pick<RuleRow, "productIds" | "includesFollowedProducts"> & {
  /** The follows in effect, for a rule with `includesFollowedProducts`. */
  followTimes?: FollowTimes;
};

export interface ProductMatch extends ProductRef {
  /** False for one of the rule's own `productIds`. */
  isFollowed: boolean;
}

export function hasProductCondition(rule: ProductCondition): boolean {
  return rule.productIds.length > 0 || rule.includesFollowedProducts;
}

/** The ids of all products that can satisfy `rule`. */
export function listRuleProductIds(rule: ProductCondition): string[] {
  return [...rule.productIds, ...(rule.followTimes?.keys() ?? [])];
}

/** The first of `products` that satisfies `rule`. A follow after `latestFollowTime` is ignored. */
export function findProductMatch(
  { productIds, followTimes }: ProductCondition,
  products: ProductRef[],
  latestFollowTime: number,
): ProductMatch | null {
  for (const { id, name } of products) {
    const followTime = followTimes?.get(id);
    const isFollowed = followTime !== undefined && followTime <= latestFollowTime;
    if (isFollowed || productIds.includes(id)) return { id, name, isFollowed };
  }
  return null;
}
