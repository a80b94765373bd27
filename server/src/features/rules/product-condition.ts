import type { ProductRef } from "../products/schemas.ts";
import type { RuleRow } from "./tables.ts";

export type ProductCondition = Pick<RuleRow, "productIds" | "includesFollowedProducts"> & {
  /** For `includesFollowedProducts`: when each product was followed, in epoch ms, by its id. */
  followTimes?: Record<string, number> | null;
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
  return [...rule.productIds, ...Object.keys(rule.followTimes ?? {})];
}

/** The first of `products` that satisfies `rule`. A follow after `latestFollowTime` is ignored. */
export function findProductMatch(
  { productIds, followTimes }: ProductCondition,
  products: ProductRef[],
  latestFollowTime: number,
): ProductMatch | null {
  for (const { id, name } of products) {
    const followTime = followTimes?.[id];
    const isFollowed = followTime !== undefined && followTime <= latestFollowTime;
    if (isFollowed || productIds.includes(id)) return { id, name, isFollowed };
  }
  return null;
}
