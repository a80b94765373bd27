import { and, eq } from "drizzle-orm";
import { partition, pick, uniq, uniqBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny, upsertRows } from "../../db/bulk-rows.ts";
import { type Executor, getOnlyRow, type Transaction } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import { recordDecisionEvents } from "../decisions/decision-events.ts";
import type { EventReason, Resolution } from "../decisions/schemas.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { items } from "../items/tables.ts";
import { createNoOrganisationError } from "../orgs/membership.ts";
import {
  createChange,
  markManuallyReopened,
  reopenTaskRows,
  resolveTaskRows,
  type UndoableChange,
} from "../tasks/resolve-tasks.ts";
import type { TaskRow } from "../tasks/tables.ts";
import { changeTaskList, type TaskList } from "../tasks/task-list.ts";
import {
  deriveAcknowledgement,
  type ItemDecisions,
  listLinkedTasks,
  loadItemDecisions,
} from "./item-decisions.ts";
import type { Acknowledgement } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

interface Decision {
  resolution: Resolution;
  note?: string;
}

/** A write in progress, under the lock of the organisation's list. */
interface AcknowledgementWrite {
  tx: Transaction;
  list: TaskList;
  change: UndoableChange;
}

/** Throws a 404 error unless all of `itemIds` exist. */
async function requireItemDecisions(
  executor: Executor,
  list: TaskList,
  itemIds: string[],
): Promise<ItemDecisions[]> {
  const rows = await executor
    .select({ id: items.id, cveIds: items.cveIds })
    .from(items)
    .where(equalsAny(items.id, itemIds));
  if (rows.length < uniq(itemIds).length) throw createNotFoundError("item");
  return loadItemDecisions(executor, list, rows);
}

export async function getAcknowledgement(
  executor: Executor,
  list: TaskList,
  itemId: string,
): Promise<Acknowledgement | null> {
  return deriveAcknowledgement(getOnlyRow(await requireItemDecisions(executor, list, [itemId])));
}

function changeItems<Result>(
  context: Context,
  user: Follower,
  itemIds: string[],
  run: (write: AcknowledgementWrite, itemDecisions: ItemDecisions[]) => Promise<Result>,
): Promise<Result> {
  return changeTaskList(context, user, async (tx, list) => {
    // The user may have left the organisation since the route's check, and `list` is then their
    // personal list.
    if (list.membership === null) throw createNoOrganisationError();
    const write = { tx, list, change: createChange(context, list) };
    return run(write, await requireItemDecisions(tx, list, itemIds));
  });
}

async function deleteStoredRows(
  { tx, list }: AcknowledgementWrite,
  itemIds: string[],
): Promise<void> {
  await tx
    .delete(acknowledgements)
    .where(and(eq(acknowledgements.orgId, list.id), equalsAny(acknowledgements.itemId, itemIds)));
}

/**
 * A decision that resolves an item's tasks is stored only on those tasks, so that reopening any of
 * them reopens the item.
 */
async function saveDecision(
  write: AcknowledgementWrite,
  itemDecisions: ItemDecisions[],
  { resolution, note = "" }: Decision,
): Promise<void> {
  const { tx, list, change } = write;
  const [linked, unlinked] = partition(
    itemDecisions,
    (decisions) => resolution !== "reviewed" && listLinkedTasks(decisions).length > 0,
  );
  if (resolution !== "reviewed") {
    const taskRows = uniqBy(linked.flatMap(listLinkedTasks), ({ id }) => id);
    await resolveTaskRows(tx, change, taskRows, { resolution, note, reason: "acknowledgement" });
    await deleteStoredRows(
      write,
      linked.map(({ item }) => item.id),
    );
  }

  const decisions = unlinked.map(({ item }) => ({ itemId: item.id, resolution, note }));
  const authorship = { orgId: list.id, userId: change.authorId, at: change.at };
  await upsertRows(
    tx,
    acknowledgements,
    ["orgId", "itemId"],
    decisions.map((decision) => ({ ...decision, ...authorship })),
  );
  await recordDecisionEvents(
    tx,
    change,
    decisions.map((decision) => ({ ...decision, type: "resolved" })),
  );
}

async function removeDecisions(
  write: AcknowledgementWrite,
  { itemIds, taskRows }: { itemIds: string[]; taskRows: TaskRow[] },
  reason: EventReason | null,
): Promise<void> {
  const { tx, change } = write;
  await deleteStoredRows(write, itemIds);
  await recordDecisionEvents(
    tx,
    change,
    itemIds.map((itemId) => ({ itemId, type: "reopened", reason })),
  );
  await reopenTaskRows(
    tx,
    change,
    uniqBy(taskRows, ({ id }) => id),
    reason,
  );
}

/** Replaces the item's acknowledgement. The earlier one remains in its history. */
export function setAcknowledgement(
  context: Context,
  user: Follower,
  itemId: string,
  { resolution, note = "" }: Decision,
  expected: ExpectedValues,
): Promise<Acknowledgement> {
  return changeItems(context, user, [itemId], async (write, itemDecisions) => {
    const current = deriveAcknowledgement(getOnlyRow(itemDecisions));
    const decision = { resolution, note };
    requireExpectedValues(
      { decision: current && pick(current, ["resolution", "note"]) },
      { decision },
      expected,
    );
    await saveDecision(write, itemDecisions, decision);
    const saved = await getAcknowledgement(write.tx, write.list, itemId);
    if (saved === null)
      throw new Error(`Item ${itemId} is open after its acknowledgement was saved`);
    return saved;
  });
}

function isDecidedBy(
  userId: string,
  at: Date | undefined,
  record: { userId: string | null; at: Date | null },
): boolean {
  return record.userId === userId && record.at?.getTime() === at?.getTime();
}

/**
 * Keeps existing acknowledgements, so that a stale selection overwrites no note, except those that
 * the caller made at `replacesAt`.
 */
export function acknowledgeOpenItems(
  context: Context,
  user: Follower,
  itemIds: string[],
  { replacesAt, ...decision }: Decision & { replacesAt?: Date },
): Promise<{ acknowledgedCount: number; at: Date }> {
  return changeItems(context, user, itemIds, async (write, itemDecisions) => {
    const changeableDecisions = itemDecisions.filter((decisions) => {
      const current = deriveAcknowledgement(decisions);
      return current === null || isDecidedBy(user.id, replacesAt, current);
    });
    await saveDecision(write, changeableDecisions, decision);
    return { acknowledgedCount: changeableDecisions.length, at: write.change.at };
  });
}

/**
 * Reverts the decisions that the caller made at `at`, except those that have been replaced since.
 */
export function undoAcknowledgements(
  context: Context,
  user: Follower,
  itemIds: string[],
  at: Date,
): Promise<void> {
  return changeItems(context, user, itemIds, (write, itemDecisions) => {
    const undoneItemIds = itemDecisions
      .filter(({ stored }) => stored && isDecidedBy(user.id, at, stored))
      .map(({ item }) => item.id);
    const taskRows = itemDecisions
      .flatMap(({ tasks }) => tasks)
      .filter((task) =>
        isDecidedBy(user.id, at, { userId: task.resolvedById, at: task.resolvedAt }),
      );
    return removeDecisions(write, { itemIds: undoneItemIds, taskRows }, "undo");
  });
}

/** Throws an edit conflict if `expectedAt` is given and the acknowledgement has another time. */
export function reopenItem(
  context: Context,
  user: Follower,
  itemId: string,
  expectedAt: Date | undefined,
): Promise<void> {
  return changeItems(context, user, [itemId], (write, itemDecisions) => {
    const decisions = getOnlyRow(itemDecisions);
    const current = deriveAcknowledgement(decisions);
    requireExpectedValues({ at: current?.at ?? null }, { at: null }, { at: expectedAt });
    if (current?.canReopen === false) {
      throw new ApiError(
        409,
        "resolved_by_tasks",
        "All of this item's tasks are resolved. Reopen one of them to reopen it.",
      );
    }
    const taskRows = listLinkedTasks(decisions)
      .filter(({ status }) => status === "resolved")
      .map(markManuallyReopened);
    return removeDecisions(write, { itemIds: decisions.stored ? [itemId] : [], taskRows }, null);
  });
}
