import type { Schemas, Task } from "@/lib/api/types";

/** A row of the task list: one task, or the tasks of one product. */
export interface TaskRow extends Omit<Schemas["TaskGroup"], "version"> {
  id: string;
}

export function convertGroupToRow(group: Schemas["TaskGroup"]): TaskRow {
  return { ...group, id: group.productId };
}

export function convertTaskToRow(task: Task): TaskRow {
  const { id, productId, productName, severity, fixedVersion } = task;
  return {
    id,
    productId,
    productName,
    severity,
    fixedVersion,
    taskCount: 1,
    actNowCount: Number(task.priority === "now"),
    exploitedCount: Number(task.exploitation === "active"),
    taskIds: [id],
    leadingTask: task,
  };
}

export function listTaskIds(rows: TaskRow[]): string[] {
  return rows.flatMap(({ taskIds }) => taskIds);
}

/** Returns the task if `rows` contain exactly one. */
export function findOnlyTask(rows: TaskRow[]): Task | undefined {
  return listTaskIds(rows).length === 1 ? rows[0]?.leadingTask : undefined;
}
