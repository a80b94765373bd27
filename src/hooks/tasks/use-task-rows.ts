import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useMe } from "@/hooks/session/use-me";
import { useOfflineTasks } from "@/hooks/tasks/use-offline-tasks";
import { useApi } from "@/hooks/use-api";
import { useStoredFallback } from "@/hooks/use-stored-fallback";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { ListQuery } from "@/lib/api/list-query";
import { cursorPagination, flattenPages, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Task } from "@/lib/api/types";
import { matchesTaskFilter, type TaskFilter } from "@/lib/tasks/task-filter";
import { convertGroupToRow, convertTaskToRow, type TaskRow } from "@/lib/tasks/task-rows";

export type TaskRowPages = InfiniteData<Page<TaskRow>>;

interface TaskRows {
  query: UseInfiniteQueryResult<TaskRowPages>;
  /** The state of `rows`, for a `QueryList`. */
  listQuery: ListQuery;
  rows: TaskRow[] | undefined;
}

async function fetchRows(
  api: ApiClient,
  query: TaskFilter & { cursor?: string },
  signal: AbortSignal,
): Promise<Page<TaskRow>> {
  if (query.productId) {
    const page = await unwrapData(api.GET("/tasks", { params: { query }, signal }));
    return { ...page, items: page.items.map(convertTaskToRow) };
  }
  const page = await unwrapData(api.GET("/tasks/groups", { params: { query }, signal }));
  return { ...page, items: page.items.map(convertGroupToRow) };
}

/**
 * One row for each product, or for each task if `filter` has a `productId`. Stored tasks are the
 * fallback when the list cannot load.
 */
export function useTaskRows(filter: TaskFilter, isEnabled = true): TaskRows {
  const api = useApi();
  const userId = useMe().data?.id;
  const offlineTasks = useOfflineTasks();
  const query = useInfiniteQuery({
    queryKey: queryKeys.tasks.list(filter),
    queryFn: ({ pageParam, signal }) => fetchRows(api, { ...filter, cursor: pageParam }, signal),
    enabled: isEnabled,
    ...cursorPagination,
  });
  const { needsStoredData, getListQuery } = useStoredFallback(query);
  const storedRows =
    needsStoredData && !query.data
      ? offlineTasks.filter((task) => matchesTaskFilter(task, filter, userId)).map(convertTaskToRow)
      : [];
  return {
    query,
    listQuery: getListQuery(storedRows.length),
    rows: storedRows.length > 0 ? storedRows : flattenPages(query.data),
  };
}

/** The task from a cached list, to show while its own request is pending or failing. */
export function useListedTask(taskId: string): Task | undefined {
  const offlineTasks = useOfflineTasks();
  const listedTasks = useQueryClient()
    .getQueriesData<TaskRowPages>({ queryKey: queryKeys.tasks.lists })
    .flatMap(([, pages]) => flattenPages(pages) ?? [])
    .map(({ leadingTask }) => leadingTask);
  return [...listedTasks, ...offlineTasks].find(({ id }) => id === taskId);
}
