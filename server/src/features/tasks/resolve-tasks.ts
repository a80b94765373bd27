import { randomUUID } from "node:crypto";

import { and, eq } from "drizzle-orm";
import { partition, uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { type DecisionChange, recordDecisionEvents } from "../decisions/decision-events.ts";
import type { EventReason } from "../decisions/schemas.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { followedProducts } from "../follows/tables.ts";
import { removeAppliedAcknowledgements } from "./earlier-acknowledgements.ts";
import { NO_DECISION } from "./plan-task.ts";
import { saveTaskRows } from "./save-task-rows.ts";
import type { TaskChange, TaskResolution } from "./schemas.ts";
import { syncTasks } from "./sync-tasks.ts";
import { type TaskRow, tasks } from "./tables.ts";
import { changeTaskList, requireTaskRows, type TaskList } from "./task-list.ts";

/** One write of a user, which can be undone as a whole. */
export type UndoableChange = DecisionChange & { changeId: string };

interface Decision {
  resolution: TaskResolution;
  note?: string;
  reason?: EventReason;
  /** The version whose installation resolves the tasks. */
  version?: string;
}

interface TaskSelection {
  taskIds: string[];
  seenChangeIds?: string[];
}

export function createChange(
  { clock }: Context,
  list: Pick<TaskList, "id" | "user">,
): UndoableChange {
  return { listId: list.id, authorId: list.user.id, at: clock.now(), changeId: randomUUID() };
}

/** Replaces any decision that `rows` have. Their list must be locked. */
export async function resolveTaskRows(
  tx: Transaction,
  change: UndoableChange,
  rows: Pick<TaskRow, "id">[],
  decision: Decision,
): Promise<void> {
  const taskIds = rows.map(({ id }) => id);
  await tx
    .update(tasks)
    .set({
      status: "resolved",
      changeId: change.changeId,
      resolution: decision.resolution,
      note: decision.note ?? "",
      resolvedAt: change.at,
      resolvedById: change.authorId,
      resolvedVersion: decision.version ?? null,
    })
    .where(equalsAny(tasks.id, taskIds));
  const events = taskIds.map((taskId) => ({ taskId, type: "resolved" as const, ...decision }));
  await recordDecisionEvents(tx, change, events);
}

/** Removes the decisions of `rows`, which are resolved. Their list must be locked. */
export async function reopenTaskRows(
  tx: Transaction,
  change: UndoableChange,
  rows: TaskRow[],
  reason: EventReason | null,
): Promise<void> {
  if (rows.length === 0) return;
  const { changeId, listId, at } = change;
  await saveTaskRows(
    tx,
    rows.map((row) => ({ ...row, ...NO_DECISION, status: "open", changeId })),
  );
  const events = rows.map(({ id }) => ({ taskId: id, type: "reopened" as const, reason }));
  await recordDecisionEvents(tx, change, events);
  await removeAppliedAcknowledgements(tx, change, rows, reason);

  // A CVE that was rejected meanwhile, or that does not list the version, must not stay open.
  const productIds = uniq(rows.map(({ productId }) => productId));
  const follows = await tx
    .select({ id: followedProducts.id })
    .from(followedProducts)
    .where(
      and(eq(followedProducts.listId, listId), equalsAny(followedProducts.productId, productIds)),
    );
  const cveIds = uniq(rows.map(({ cveId }) => cveId));
  await syncTasks(tx, { followIds: follows.map(({ id }) => id), cveIds }, at);
}

/** Separates the tasks that have another user's decision which the caller has not seen. */
async function loadChangeableRows(
  tx: Transaction,
  list: TaskList,
  { taskIds, seenChangeIds }: TaskSelection,
): Promise<{ rows: TaskRow[]; skippedCount: number }> {
  const seenIds = new Set<string | null>(seenChangeIds);
  const [rows, skippedRows] = partition(
    await requireTaskRows(tx, list, taskIds),
    ({ status, resolvedById, changeId }) =>
      status !== "resolved" || resolvedById === list.user.id || seenIds.has(changeId),
  );
  return { rows, skippedCount: skippedRows.length };
}

export function resolveTasks(
  context: Context,
  user: Follower,
  { resolution, note = "", ...selection }: TaskSelection & Pick<Decision, "resolution" | "note">,
): Promise<TaskChange> {
  return changeTaskList(context, user, async (tx, list) => {
    const { rows, skippedCount } = await loadChangeableRows(tx, list, selection);
    const changedRows = rows.filter((row) => row.resolution !== resolution || row.note !== note);
    const change = createChange(context, list);
    await resolveTaskRows(tx, change, changedRows, { resolution, note });
    return { changeId: change.changeId, changedCount: changedRows.length, skippedCount };
  });
}

/** A task that a user reopens stays open, even if its CVE does not list their version. */
export function markManuallyReopened(row: TaskRow): TaskRow {
  return { ...row, isManual: row.isManual || row.versionStatus === "not_listed" };
}

/** Without `seenChangeIds` it reopens a task regardless of its decision. */
export function reopenTasks(
  context: Context,
  user: Follower,
  selection: TaskSelection,
): Promise<TaskChange> {
  return changeTaskList(context, user, async (tx, list) => {
    const { rows, skippedCount } = selection.seenChangeIds
      ? await loadChangeableRows(tx, list, selection)
      : { rows: await requireTaskRows(tx, list, selection.taskIds), skippedCount: 0 };
    const changedRows = rows
      .filter(({ status }) => status === "resolved")
      .map(markManuallyReopened);
    const change = createChange(context, list);
    await reopenTaskRows(tx, change, changedRows, null);
    return { changeId: change.changeId, changedCount: changedRows.length, skippedCount };
  });
}
