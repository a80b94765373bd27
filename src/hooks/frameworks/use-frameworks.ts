import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

/** Every framework in display order, with the user's pins. `itemCounts` is null on the Free tier. */
export function useFrameworks(): UseQueryResult<Schemas["Framework"][]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.frameworks,
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/frameworks", { signal }))).items,
  });
}
