import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { FollowList } from "@/lib/api/types";

/** The products that the user, or else their organisation, follows. It is kept offline. */
export function useFollowList<Selection = FollowList>(
  options?: Pick<UseQueryOptions<FollowList, Error, Selection>, "select" | "enabled">,
): UseQueryResult<Selection> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.products.followed,
    queryFn: ({ signal }) => unwrapData(api.GET("/me/products", { signal })),
    ...options,
  });
}
