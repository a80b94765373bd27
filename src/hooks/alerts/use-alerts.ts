import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, updatePageItems, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Alert } from "@/lib/api/types";

export type AlertFilter = "all" | "unread";

export type AlertPages = InfiniteData<Page<Alert>, string | undefined>;

/** The user's alerts, newest first. */
export function useAlerts(filter: AlertFilter = "all"): UseInfiniteQueryResult<AlertPages> {
  const api = useApi();
  const queryClient = useQueryClient();
  const unread = filter === "unread" ? "true" : undefined;
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.alerts.list(filter),
    queryFn: ({ pageParam, signal }) =>
      unwrapData(api.GET("/alerts", { params: { query: { cursor: pageParam, unread } }, signal })),
    // Only the full list is stored on the device, so the unread list starts from it.
    initialData: () =>
      updatePageItems(
        queryClient.getQueryData<AlertPages>(queryKeys.alerts.list("all")),
        (alerts) => alerts.filter((alert) => !alert.read),
      ),
    initialDataUpdatedAt: 0,
    // An alert can arrive at any time, and without a push nothing else invalidates the list.
    staleTime: 0,
  });
}
