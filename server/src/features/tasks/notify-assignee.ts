import { and, eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { renderNoticeEmail } from "../../lib/email-layout.ts";
import { truncateText } from "../../lib/plain-text.ts";
import { sendPushes } from "../alerts/send-pushes.ts";
import { enqueueAccountMail } from "../auth/account-mail.ts";
import { users } from "../auth/tables.ts";
import { selectListId } from "../follows/effective-follows.ts";
import type { AssignmentNotice } from "./jobs.ts";
import { loadTasks } from "./read-tasks.ts";
import type { Task } from "./schemas.ts";
import { tasks } from "./tables.ts";

/** Keeps a payload under the 4,096-byte limit of APNs. */
const MAX_SUBJECT_LENGTH = 200;

function describeTasks(firstTask: Task, taskCount: number): string {
  const { productName, title, cveId, reason } = firstTask;
  const subject = truncateText(`${productName}: ${title}`, MAX_SUBJECT_LENGTH);
  return `${subject} (${cveId})\n${taskCount === 1 ? reason : `and ${taskCount - 1} more`}`;
}

/**
 * Sends one push for the tasks that are still open and assigned to the user, or mail if no push is
 * delivered.
 */
export async function notifyAssignee(
  context: Context,
  { assigneeId, assignerId, taskIds }: AssignmentNotice,
): Promise<void> {
  const { db } = context;
  const isPending = and(
    equalsAny(tasks.id, taskIds),
    eq(tasks.listId, selectListId(assigneeId)),
    eq(tasks.assigneeId, assigneeId),
    eq(tasks.status, "open"),
  );
  const [firstTask] = await loadTasks(db, isPending, 1);
  if (!firstTask?.assignee) return;
  const taskCount = await db.$count(tasks, isPending);
  const [assigner] = await db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, assignerId));
  const amount = taskCount === 1 ? "a task" : `${taskCount} tasks`;
  const title = `${assigner?.email ?? "A colleague"} assigned you ${amount}`;
  const body = describeTasks(firstTask, taskCount);

  const data = {
    type: "assignment",
    taskId: taskCount === 1 ? firstTask.id : undefined,
  } as const;
  const [outcome] = await sendPushes(context, [
    { userId: assigneeId, payload: { title, body, collapseId: `task-${firstTask.id}`, data } },
  ]);
  if (outcome?.status === "sent") return;
  await enqueueAccountMail(context, db, {
    to: firstTask.assignee.email,
    subject: title,
    ...renderNoticeEmail({
      heading: title,
      introduction: body.replace("\n", taskCount === 1 ? ". " : " "),
      message: "In Sevline, open Products, then your to-do list, and choose Mine.",
      footnote: "You get this email because a notification could not reach your phone.",
    }),
  });
}
