import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

/** Stale immediately, because editing any rule or the time zone changes the result. */
export function useDigest(): UseQueryResult<Schemas["Digest"]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.digest,
    queryFn: ({ signal }) => unwrapData(api.GET("/digest", { signal })),
    staleTime: 0,
  });
}
