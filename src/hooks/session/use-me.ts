import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Me } from "@/lib/api/types";

/** The signed-in user with the tier and its limits. */
export function useMe(): UseQueryResult<Me> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.me,
    queryFn: ({ signal }) => unwrapData(api.GET("/me", { signal })),
    // A subscription can start or end in the store while the app is in the background.
    refetchOnWindowFocus: "always",
  });
}
