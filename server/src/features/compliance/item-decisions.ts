import { and, eq, getTableColumns } from "drizzle-orm";
import { groupBy, keyBy, maxBy, uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { users } from "../auth/tables.ts";
import { type TaskRow, tasks } from "../tasks/tables.ts";
import { isTaskCounted, type TaskList } from "../tasks/task-list.ts";
import type { Acknowledgement } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

type StoredAcknowledgement = typeof acknowledgements.$inferSelect & { userEmail: string | null };

export type ItemTask = TaskRow & { resolvedByEmail: string | null };

export interface ItemRef {
  id: string;
  cveIds: string[];
}

/** An organisation's acknowledgement and tasks for one item. */
export interface ItemDecisions {
  item: ItemRef;
  stored: StoredAcknowledgement | undefined;
  /** The open and resolved tasks of the item's CVEs. */
  tasks: ItemTask[];
}

/** Returns each of `items`, in order, with the decisions of the organisation that owns `list`. */
export async function loadItemDecisions<Item extends ItemRef>(
  executor: Executor,
  list: TaskList,
  items: Item[],
): Promise<(ItemDecisions & { item: Item })[]> {
  const storedRows = await executor
    .select({ ...getTableColumns(acknowledgements), userEmail: users.email })
    .from(acknowledgements)
    .leftJoin(users, eq(users.id, acknowledgements.userId))
    .where(
      and(
        eq(acknowledgements.orgId, list.id),
        equalsAny(
          acknowledgements.itemId,
          items.map(({ id }) => id),
        ),
      ),
    );
  const taskRows = await executor
    .select({ ...getTableColumns(tasks), resolvedByEmail: users.email })
    .from(tasks)
    .leftJoin(users, eq(users.id, tasks.resolvedById))
    .where(
      and(isTaskCounted(list), equalsAny(tasks.cveId, uniq(items.flatMap(({ cveIds }) => cveIds)))),
    );

  const storedByItemId = keyBy(storedRows, ({ itemId }) => itemId);
  const tasksByCveId = groupBy(taskRows, ({ cveId }) => cveId);
  return items.map((item) => ({
    item,
    stored: storedByItemId[item.id],
    tasks: item.cveIds.flatMap((cveId) => tasksByCveId[cveId] ?? []),
  }));
}

/** The task that was resolved last, if the item has tasks and none of them is open. */
function findClosingTask({ tasks: itemTasks }: ItemDecisions): ItemTask | undefined {
  if (itemTasks.some(({ status }) => status === "open")) return undefined;
  return maxBy(itemTasks, ({ resolvedAt }) => resolvedAt?.getTime() ?? 0);
}

/**
 * The tasks that a decision about the item changes: the open ones, or else those of the decision
 * that closed it. An item of several CVEs has none, because one decision does not apply to all of
 * them.
 */
export function listLinkedTasks(decisions: ItemDecisions): ItemTask[] {
  if (decisions.item.cveIds.length !== 1) return [];
  const closingTask = findClosingTask(decisions);
  return decisions.tasks.filter((task) =>
    closingTask ? task.changeId === closingTask.changeId : task.status === "open",
  );
}

/**
 * The later of the stored acknowledgement and the resolution of the item's last task. It is null
 * exactly when the `isAcknowledged` condition is false.
 */
export function deriveAcknowledgement(decisions: ItemDecisions): Acknowledgement | null {
  const { item, stored, tasks: itemTasks } = decisions;
  const closingTask = findClosingTask(decisions);
  const canReopen = closingTask === undefined || item.cveIds.length === 1;
  const resolvedAt = closingTask?.resolvedAt;
  if (stored && (!resolvedAt || stored.at >= resolvedAt))
    return { ...stored, taskCount: 0, canReopen };

  if (!closingTask?.resolution || !resolvedAt) return null;
  return {
    itemId: item.id,
    resolution: closingTask.resolution,
    note: closingTask.note,
    at: resolvedAt,
    userId: closingTask.resolvedById,
    userEmail: closingTask.resolvedByEmail,
    taskCount: itemTasks.length,
    canReopen,
  };
}
