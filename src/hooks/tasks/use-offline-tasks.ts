import { queryOptions, useQuery } from "@tanstack/react-query";
import { sortBy, uniqBy } from "es-toolkit";

import { useApi } from "@/hooks/use-api";
import type { ApiClient } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Task } from "@/lib/api/types";
import type { StoredTaskPage } from "@/lib/offline/item-storage";
import { syncOfflineTasks } from "@/lib/offline/sync-tasks";

const SYNC_INTERVAL_MS = 10 * 60_000;

function getSyncOptions(api: ApiClient) {
  return queryOptions<StoredTaskPage[]>({
    queryKey: queryKeys.tasks.offline,
    queryFn: ({ signal }) => syncOfflineTasks(api, signal),
    staleTime: SYNC_INTERVAL_MS,
  });
}

/** Storage returns pages in any order, and a task that changes between two requests is in both. */
function listStoredTasks(pages: StoredTaskPage[]): Task[] {
  const tasks = sortBy(pages, ["index"]).flatMap((page) => page.tasks);
  return uniqBy(tasks, ({ id }) => id);
}

/** Synchronises the task list with the device while the app is open, and after each change. */
export function useTaskSync(): void {
  useQuery({ ...getSyncOptions(useApi()), refetchInterval: SYNC_INTERVAL_MS });
}

/** The tasks of the last synchronisation, in the order of their lists. */
export function useOfflineTasks(): Task[] {
  const { data } = useQuery({
    ...getSyncOptions(useApi()),
    enabled: false,
    select: listStoredTasks,
  });
  return data ?? [];
}
