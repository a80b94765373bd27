import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

export function useFailedDeliveries(
  teamId: string,
): UseInfiniteQueryResult<InfiniteData<Page<Schemas["FailedDelivery"]>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.organisation.failedDeliveries(teamId),
    queryFn: ({ pageParam, signal }) =>
      unwrapData(
        api.GET("/orgs/current/teams/{id}/failed-deliveries", {
          params: { path: { id: teamId }, query: { cursor: pageParam } },
          signal,
        }),
      ),
    staleTime: 0,
  });
}
