import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

/** Every active source with its health, sorted by name. */
export function useSources(): UseQueryResult<Schemas["Source"][]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.sources,
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/sources", { signal }))).items,
  });
}
