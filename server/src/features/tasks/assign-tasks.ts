import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { and, eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { createFieldError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { loadQuietPeriods } from "../alerts/quiet-hours.ts";
import { type NewDecisionEvent, recordDecisionEvents } from "../decisions/decision-events.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { createNoOrganisationError, findMembership } from "../orgs/membership.ts";
import { type ReleaseAssignmentsRequest, notifyAssigneeJob } from "./jobs.ts";
import { lockLists } from "./sync-follows.ts";
import { type TaskRow, tasks } from "./tables.ts";
import { changeTaskList, requireTaskRows } from "./task-list.ts";

interface Assignment {
  taskIds: string[];
  /** Null removes the assignee. */
  assigneeId: string | null;
  expected?: ExpectedValues;
}

/** A notice waits for the end of quiet hours, as an alert does. */
async function getNoticeDelaySeconds(
  tx: Transaction,
  assigneeId: string,
  rows: TaskRow[],
  now: Date,
): Promise<number> {
  const period = (await loadQuietPeriods(tx, [assigneeId], now)).get(assigneeId);
  const isExploited = rows.some(({ exploitation }) => exploitation === "active");
  if (period === undefined || (isExploited && period.allowsExploited)) return 0;
  return differenceInSeconds(period.endsAt, now);
}

export function assignTasks(
  context: Context,
  user: Follower,
  { taskIds, assigneeId, expected }: Assignment,
): Promise<void> {
  return changeTaskList(context, user, async (tx, list) => {
    const rows = await requireTaskRows(tx, list, taskIds);
    if (list.membership === null) throw createNoOrganisationError();
    if (assigneeId !== null && (await findMembership(tx, assigneeId))?.orgId !== list.id) {
      throw createFieldError("assigneeId", "Choose a member of your organisation.");
    }
    for (const row of rows) {
      requireExpectedValues({ assigneeId: row.assigneeId }, { assigneeId }, expected);
    }

    const changedRows = rows.filter((row) => row.assigneeId !== assigneeId);
    const changedIds = changedRows.map(({ id }) => id);
    await tx.update(tasks).set({ assigneeId }).where(equalsAny(tasks.id, changedIds));
    const events = changedRows.map((row): NewDecisionEvent =>
      assigneeId === null
        ? { taskId: row.id, type: "unassigned", assigneeId: row.assigneeId }
        : { taskId: row.id, type: "assigned", assigneeId },
    );
    const change = { listId: list.id, authorId: user.id, at: context.clock.now() };
    await recordDecisionEvents(tx, change, events);
    if (assigneeId === null || assigneeId === user.id || changedIds.length === 0) return;
    const startAfter = await getNoticeDelaySeconds(tx, assigneeId, changedRows, change.at);
    await enqueueJobs(context.jobQueue, tx, notifyAssigneeJob, [
      { data: { assigneeId, assignerId: user.id, taskIds: changedIds }, startAfter },
    ]);
  });
}

/**
 * Unassigns a former member from the organisation's tasks. Their histories keep the assignments.
 */
export async function releaseAssignments(
  { db, clock }: Context,
  { orgId, userId }: ReleaseAssignmentsRequest,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockLists(tx, [orgId]);
    if ((await findMembership(tx, userId))?.orgId === orgId) return;
    const rows = await tx
      .update(tasks)
      .set({ assigneeId: null })
      .where(and(eq(tasks.listId, orgId), eq(tasks.assigneeId, userId)))
      .returning({ id: tasks.id, status: tasks.status });
    const events = rows
      .filter(({ status }) => status !== "resolved")
      .map(({ id }): NewDecisionEvent => ({
        taskId: id,
        type: "unassigned",
        reason: "assignee_left",
        assigneeId: userId,
      }));
    await recordDecisionEvents(tx, { listId: orgId, authorId: null, at: clock.now() }, events);
  });
}
