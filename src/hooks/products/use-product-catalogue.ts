import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";

import { useApi } from "@/hooks/use-api";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { ProductCategory, ProductSuggestion, Schemas } from "@/lib/api/types";

const SUGGESTION_DELAY_MS = 150;
const SUGGESTION_COUNT = 12;

/** The products that match `text`. The previous result stays while the next loads. */
export function useProductSuggestions(text: string): UseQueryResult<ProductSuggestion[]> {
  const api = useApi();
  const q = useDebouncedValue(text.trim(), SUGGESTION_DELAY_MS);
  const params = { query: { q, limit: SUGGESTION_COUNT } };
  return useQuery({
    queryKey: queryKeys.products.suggestions(q),
    queryFn: async ({ signal }) =>
      (await unwrapData(api.GET("/products", { params, signal }))).items,
    placeholderData: keepPreviousData,
  });
}

export function useProductCategories(): UseQueryResult<ProductCategory[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.products.categories,
    queryFn: async ({ signal }) =>
      (await unwrapData(api.GET("/products/categories", { signal }))).items,
    staleTime: millisecondsInHour,
  });
}

export function useCategoryProducts(category: string): UseQueryResult<ProductSuggestion[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.products.category(category),
    queryFn: async ({ signal }) =>
      (await unwrapData(api.GET("/products", { params: { query: { category } }, signal }))).items,
    staleTime: millisecondsInHour,
  });
}

/** Finds the products and versions in a pasted text. It follows none of them. */
export function useResolveProductList(): UseMutationResult<
  Schemas["ResolvedProductList"],
  Error,
  string
> {
  const api = useApi();
  return useMutation({
    mutationFn: (text) => unwrapData(api.POST("/products/resolve", { body: { text } })),
  });
}
