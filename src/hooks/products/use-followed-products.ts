import { useFollowList } from "@/hooks/products/use-follow-list";
import type { ProductRef } from "@/lib/api/types";
import { listActiveFollows } from "@/lib/products/active-follows";

const NO_PRODUCTS: ProductRef[] = [];

/**
 * Those of `productIds` that the user follows. It reads only the cache, and the caller re-renders
 * only when its own result changes, so every card of a list can call it.
 */
export function useFollowedProducts(productIds: string[]): ProductRef[] {
  const { data } = useFollowList({
    enabled: false,
    select: (list) =>
      listActiveFollows(list)
        .filter(({ id }) => productIds.includes(id))
        .map(({ id, name }) => ({ id, name })),
  });
  return data ?? NO_PRODUCTS;
}
