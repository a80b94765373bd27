import { useQueries, useQueryClient } from "@tanstack/react-query";

import { useFollowedProducts } from "@/hooks/products/use-followed-products";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { ProductRef } from "@/lib/api/types";

/**
 * Returns a lookup of the names of `productIds`. The id is the fallback until a name has loaded.
 */
export function useProductNames(productIds: string[]): (productId: string) => string {
  const api = useApi();
  const followedProducts = useFollowedProducts(productIds);
  const otherIds = productIds.filter((id) => !followedProducts.some((other) => other.id === id));
  const queries = useQueries({
    queries: otherIds.map((id) => ({
      queryKey: queryKeys.products.name(id),
      queryFn: async ({ signal }: { signal: AbortSignal }) =>
        (await unwrapData(api.GET("/products/{id}", { params: { path: { id } }, signal }))).name,
      staleTime: Infinity,
    })),
  });
  return (productId) =>
    followedProducts.find(({ id }) => id === productId)?.name ??
    queries[otherIds.indexOf(productId)]?.data ??
    productId;
}

/**
 * Returns a function that caches a loaded product's name, so that `useProductNames` skips its
 * request.
 */
export function useCacheProductName(): (product: ProductRef) => void {
  const queryClient = useQueryClient();
  return ({ id, name }) => void queryClient.setQueryData(queryKeys.products.name(id), name);
}
