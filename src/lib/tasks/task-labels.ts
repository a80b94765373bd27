import { compact, uniq } from "es-toolkit";

import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import { SEVERITY_LABELS } from "@/constants/severities";
import type { Task, TaskChange, TaskDecision } from "@/lib/api/types";
import type { FixStatus } from "@/lib/cves/fix-status";
import type { DecisionRecord } from "@/lib/decisions/decision-form";
import { formatAuthorship } from "@/lib/decisions/decision-labels";
import { formatCount } from "@/lib/format/counts";
import { formatShortDate } from "@/lib/format/dates";
import { getKevDeadline } from "@/lib/items/kev-deadline";
import { findOnlyTask, listTaskIds, type TaskRow } from "@/lib/tasks/task-rows";

export const PRIORITY_LABELS: Record<Task["priority"], string> = {
  now: "Act now",
  planned: "Plan a fix",
};

const MAX_NAMED_PRODUCT_COUNT = 3;

export function convertToDecisionRecord({ author, ...decision }: TaskDecision): DecisionRecord {
  return { ...decision, userEmail: author?.email ?? null };
}

/** Returns a task's line on its CVE's screen: "Remediated · FortiOS", with who and when. */
export function describeTaskStatus({ decision, productName, priority }: Task): FixStatus {
  if (!decision)
    return {
      icon: "checkAll",
      tone: "accent",
      title: `To do · ${productName}`,
      detail: PRIORITY_LABELS[priority],
    };
  const { label, icon, tone } = RESOLUTION_DETAILS[decision.resolution];
  const detail = formatAuthorship(convertToDecisionRecord(decision));
  return { icon, tone, title: `${label} · ${productName}`, detail };
}

/** Unlike on a card, an open task's deadline is shown however long it is overdue. */
export function formatTaskDeadline({ status, kevDueDate }: Task, now: Date): string | null {
  if (status !== "open" || kevDueDate === null) return null;
  return getKevDeadline(kevDueDate, now)?.label ?? `Was due ${formatShortDate(kevDueDate, now)}`;
}

/** Returns the task's title, or one such as "12 flaws, 2 exploited" for several. */
export function formatRowTitle(row: TaskRow): string {
  const { taskCount, exploitedCount, actNowCount, leadingTask } = row;
  if (taskCount === 1) return leadingTask.title;
  const flawText = formatCount(taskCount, "flaw");
  if (leadingTask.status === "resolved") return `${flawText} resolved`;
  if (exploitedCount === taskCount) return formatCount(taskCount, "exploited flaw");
  if (exploitedCount > 0) return `${flawText}, ${exploitedCount} exploited`;
  return actNowCount > 0 ? `${flawText}, ${actNowCount} likely to be exploited` : flawText;
}

/** Returns why the row has its priority, or who resolved it. */
export function formatRowReason({ taskCount, leadingTask }: TaskRow): string {
  const { decision, reason, title } = leadingTask;
  if (decision) return formatAuthorship(convertToDecisionRecord(decision), taskCount);
  return taskCount > 1 ? `First: ${title}` : reason;
}

export function formatRowFix({ taskCount, fixedVersion }: TaskRow): string | null {
  return fixedVersion && `${taskCount === 1 ? "Fixed" : "All fixed"} in ${fixedVersion}`;
}

/** Returns everything on a row's card as one phrase for screen readers. */
export function describeTaskRow(row: TaskRow, now: Date): string {
  const task = findOnlyTask([row]);
  return compact([
    row.productName,
    formatRowTitle(row),
    task?.cveId,
    task?.decision && RESOLUTION_DETAILS[task.decision.resolution].label,
    SEVERITY_LABELS[row.severity],
    formatRowReason(row),
    formatTaskDeadline(row.leadingTask, now),
    formatRowFix(row),
    task?.assignee && `assigned to ${task.assignee.email}`,
  ]).join(", ");
}

/** Returns the resolve sheet's subtitle for the tasks of `rows`. */
export function describeSheetRows(rows: TaskRow[]): { title: string; subject: string } {
  const task = findOnlyTask(rows);
  if (task) return { title: task.title, subject: `${task.cveId} · ${task.productName}` };
  const names = uniq(rows.map(({ productName }) => productName));
  return {
    title: `Resolve ${formatCount(listTaskIds(rows).length, "task")}`,
    subject:
      names.length > MAX_NAMED_PRODUCT_COUNT
        ? formatCount(names.length, "product")
        : names.join(", "),
  };
}

/** Returns "3 tasks resolved", with the number skipped because of a concurrent decision. */
export function formatChangeMessage(
  { changedCount, skippedCount }: TaskChange,
  participle: string,
): string {
  if (changedCount === 0)
    return skippedCount > 0
      ? "Already changed by someone else, whose decision was kept"
      : "Nothing needed changing";
  const message = `${formatCount(changedCount, "task")} ${participle}`;
  return skippedCount > 0
    ? `${message}. Someone else had already changed ${skippedCount}.`
    : message;
}
