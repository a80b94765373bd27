import type { Schemas, Task } from "@/lib/api/types";

const LIST_STATUSES = ["open", "resolved", "not_listed"] as const;
const PRIORITIES = ["now", "planned"] as const;

export type TaskListStatus = (typeof LIST_STATUSES)[number];

/** The query of the task list routes, and the parameters of the list's screen. */
export type TaskFilter = {
  status: TaskListStatus;
  priority?: Schemas["TaskPriority"];
  productId?: string;
  assignee?: "me";
};

export const OPEN_TASKS_FILTER: TaskFilter = { status: "open" };

/** Reads a link's parameters. An unknown value is ignored. */
export function parseTaskFilter(params: Partial<Record<keyof TaskFilter, string>>): TaskFilter {
  return {
    status: LIST_STATUSES.find((status) => status === params.status) ?? "open",
    priority: PRIORITIES.find((priority) => priority === params.priority),
    productId: params.productId || undefined,
    assignee: params.assignee === "me" ? "me" : undefined,
  };
}

/** Applies `filter` on the device, to the tasks that are stored for offline use. */
export function matchesTaskFilter(
  task: Task,
  filter: TaskFilter,
  userId: string | undefined,
): boolean {
  return (
    task.status === filter.status &&
    (!filter.priority || task.priority === filter.priority) &&
    (!filter.productId || task.productId === filter.productId) &&
    (!filter.assignee || (task.assignee !== null && task.assignee.id === userId))
  );
}
