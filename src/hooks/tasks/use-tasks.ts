import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useCsvExport, type CsvExport } from "@/hooks/use-csv-export";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Task, TaskDetail, TaskSummary } from "@/lib/api/types";
import type { TaskFilter } from "@/lib/tasks/task-filter";

const MAX_PAGE_SIZE = 100;

export function useTaskSummary(): UseQueryResult<TaskSummary> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tasks.summary,
    queryFn: ({ signal }) => unwrapData(api.GET("/tasks/summary", { signal })),
  });
}

/** Whether the tasks are an organisation's, so that they can be assigned. */
export function useIsTaskListShared(): boolean {
  return useTaskSummary().data?.isShared ?? false;
}

/** A task with its history. Without a `taskId`, it fetches nothing. */
export function useTask(taskId: string | undefined): UseQueryResult<TaskDetail> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tasks.detail(taskId),
    queryFn: taskId
      ? ({ signal }) =>
          unwrapData(api.GET("/tasks/{id}", { params: { path: { id: taskId } }, signal }))
      : skipToken,
    enabled: taskId !== undefined,
  });
}

/** A CVE's tasks of every status, one for each product. Undefined while they are unknown. */
export function useCveTasks(cveId: string, isEnabled: boolean): Task[] | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.tasks.cve(cveId),
    queryFn: ({ signal }) => {
      const query = { status: "all", cveId, limit: MAX_PAGE_SIZE } as const;
      return unwrapData(api.GET("/tasks", { params: { query }, signal }));
    },
    enabled: isEnabled,
  });
  return data?.items;
}

export function useExportTasks(): CsvExport<TaskFilter> {
  const api = useApi();
  return useCsvExport("tasks", (query: TaskFilter) =>
    api.GET("/tasks/export", { params: { query }, parseAs: "text" }),
  );
}
