import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useProductScope } from "@/hooks/frameworks/use-product-scope";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

/** Every framework in display order, with its pin. `itemCounts` is null on the Free tier. */
export function useFrameworks(): UseQueryResult<Schemas["Framework"][]> {
  const api = useApi();
  const productScope = useProductScope();
  return useQuery({
    queryKey: productScope === "all" ? queryKeys.unscopedFrameworks : queryKeys.frameworks,
    queryFn: async ({ signal }) => {
      const params = { query: { productScope } };
      return (await unwrapData(api.GET("/frameworks", { params, signal }))).items;
    },
    placeholderData: keepPreviousData,
  });
}
