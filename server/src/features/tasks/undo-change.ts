import { and, eq, sql } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import {
  listDecisionEvents,
  recordDecisionEvents,
  type StoredDecisionEvent,
} from "../decisions/decision-events.ts";
import { decisionEvents } from "../decisions/tables.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { followedProducts } from "../follows/tables.ts";
import { createChange, reopenTaskRows, type UndoableChange } from "./resolve-tasks.ts";
import { saveTaskRows } from "./save-task-rows.ts";
import { type TaskChange, taskResolutionSchema } from "./schemas.ts";
import { type TaskRow, tasks } from "./tables.ts";
import { changeTaskList } from "./task-list.ts";

/** The decision that a task had before its last change, or undefined if it had none. */
function findReplacedDecision(
  { changeId }: TaskRow,
  history: StoredDecisionEvent[],
): StoredDecisionEvent | undefined {
  const previous = history.find(
    (event) => ["resolved", "reopened"].includes(event.type) && event.changeId !== changeId,
  );
  if (previous?.type !== "resolved") return undefined;
  // An earlier undo only repeated a decision, whose own event has its author and time.
  return history.find(
    (event) =>
      event.id <= previous.id &&
      event.reason !== "undo" &&
      event.resolution === previous.resolution &&
      event.note === previous.note,
  );
}

/** Restores each task's previous decision with its original author and time. */
async function restoreDecisions(
  tx: Transaction,
  change: UndoableChange,
  restorations: { row: TaskRow; decision: StoredDecisionEvent }[],
): Promise<void> {
  const rows = restorations.map(({ row, decision }) => ({
    ...row,
    status: "resolved" as const,
    changeId: change.changeId,
    resolution: taskResolutionSchema.parse(decision.resolution),
    note: decision.note,
    resolvedAt: decision.at,
    resolvedById: decision.author?.id ?? null,
    resolvedVersion: decision.version,
  }));
  await saveTaskRows(tx, rows);
  const events = rows.map(({ id, resolution, note, resolvedVersion }) => ({
    taskId: id,
    type: "resolved" as const,
    reason: "undo" as const,
    resolution,
    note,
    version: resolvedVersion,
  }));
  await recordDecisionEvents(tx, change, events);
}

/** Returns whether `changeId` had set a version that is still the current one. */
async function restoreVersion(tx: Transaction, listId: string, changeId: string): Promise<boolean> {
  const { rowCount } = await tx
    .update(followedProducts)
    .set({
      version: sql`${followedProducts.previousVersion}`,
      versionChangeId: null,
      areTasksOutdated: true,
    })
    .where(
      and(eq(followedProducts.listId, listId), eq(followedProducts.versionChangeId, changeId)),
    );
  return rowCount !== 0;
}

/** Reverts a write by appending to the history. A task that was decided again since is skipped. */
export function undoChange(
  context: Context,
  user: Follower,
  changeId: string,
): Promise<TaskChange> {
  return changeTaskList(context, user, async (tx, list) => {
    const hasVersion = await restoreVersion(tx, list.id, changeId);
    const affectedCount = await tx.$count(
      decisionEvents,
      and(
        eq(decisionEvents.listId, list.id),
        eq(decisionEvents.changeId, changeId),
        sql`${decisionEvents.taskId} is not null`,
      ),
    );
    if (affectedCount === 0 && !hasVersion) throw createNotFoundError("change");

    const rows = await tx
      .select()
      .from(tasks)
      .where(and(eq(tasks.listId, list.id), eq(tasks.changeId, changeId)));
    const events = await listDecisionEvents(tx, list.id, { taskIds: rows.map(({ id }) => id) });
    const historiesByTaskId = groupBy(events, ({ taskId }) => taskId ?? "");
    const restorations = rows.flatMap((row) => {
      const decision = findReplacedDecision(row, historiesByTaskId[row.id] ?? []);
      return decision ? { row, decision } : [];
    });
    const restoredIds = new Set(restorations.map(({ row }) => row.id));
    const change = createChange(context, list);
    await restoreDecisions(tx, change, restorations);
    await reopenTaskRows(
      tx,
      change,
      rows.filter(({ id }) => !restoredIds.has(id)),
      "undo",
    );
    return {
      changeId: change.changeId,
      changedCount: rows.length,
      skippedCount: affectedCount - rows.length,
    };
  });
}
