import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, flattenPages, updatePageItems, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Alert, InboxEntry } from "@/lib/api/types";

export type AlertFilter = "all" | "unread";

export type InboxPages = InfiniteData<Page<InboxEntry>, string | undefined>;

/** The inbox: one entry for each story, newest first. */
export function useAlerts(filter: AlertFilter = "all"): UseInfiniteQueryResult<InboxPages> {
  const api = useApi();
  const queryClient = useQueryClient();
  const unread = filter === "unread" ? "true" : undefined;
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.alerts.list(filter),
    queryFn: ({ pageParam, signal }) =>
      unwrapData(api.GET("/alerts", { params: { query: { cursor: pageParam, unread } }, signal })),
    // Only the full list is stored on the device, so the unread list uses it as initial data.
    initialData: () =>
      updatePageItems(
        queryClient.getQueryData<InboxPages>(queryKeys.alerts.list("all")),
        (entries) => entries.filter((entry) => !entry.read),
      ),
    initialDataUpdatedAt: 0,
    // An alert can arrive at any time, and without a push nothing else invalidates the list.
    staleTime: 0,
  });
}

interface StoryAlerts {
  alerts: Alert[];
  remainingCount: number;
  /** Only its `fetchNextPage` loads the alerts that `entry` does not contain. */
  query: UseInfiniteQueryResult;
}

/** The alerts of `entry`'s story, newest first. */
export function useStoryAlerts(entry: InboxEntry): StoryAlerts {
  const api = useApi();
  const { id } = entry.earlierAlerts.at(-1) ?? entry;
  const query = useInfiniteQuery({
    ...cursorPagination,
    enabled: false,
    // These pages never refresh, so they must not outlive the list that ordered them.
    gcTime: 0,
    queryKey: queryKeys.alerts.earlier(id),
    queryFn: ({ pageParam, signal }) => {
      const params = { path: { id }, query: { cursor: pageParam } };
      return unwrapData(api.GET("/alerts/{id}/earlier", { params, signal }));
    },
  });
  const alerts = [entry, ...entry.earlierAlerts, ...(flattenPages(query.data) ?? [])];
  const isComplete = query.data !== undefined && !query.hasNextPage;
  return { alerts, remainingCount: isComplete ? 0 : entry.alertCount - alerts.length, query };
}
