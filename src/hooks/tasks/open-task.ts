import { router } from "expo-router";

import type { TaskFilter } from "@/lib/tasks/task-filter";
import type { TaskRow } from "@/lib/tasks/task-rows";

export function openTask(taskId: string): void {
  router.push({ pathname: "/tasks/[id]", params: { id: taskId } });
}

export function openTaskList(filter: TaskFilter): void {
  router.push({ pathname: "/tasks", params: filter });
}

/** Opens the row's only task, or else lists its tasks. `filter` is that of the row's list. */
export function openTaskRow(row: TaskRow, filter: TaskFilter): void {
  if (row.taskCount === 1) openTask(row.leadingTask.id);
  else openTaskList({ ...filter, productId: row.productId });
}
