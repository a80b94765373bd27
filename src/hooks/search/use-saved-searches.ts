import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

export type SavedSearch = Schemas["SavedSearch"];

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.search.saved,
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/searches", { signal }))).items,
  });
}
