import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

/** Returns the tag vocabulary, which changes only with a server release. */
export function useTags(): UseQueryResult<Schemas["Tag"][]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tags,
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/tags", { signal }))).items,
    staleTime: Infinity,
  });
}
