import { compact } from "es-toolkit";

import { useToast } from "@/components/ui/toast";
import {
  useDecisionSheet,
  type DecisionTarget,
  type SheetState,
} from "@/hooks/decisions/use-decision-sheet";
import { useChangeTasks, type TaskCommand } from "@/hooks/tasks/use-change-tasks";
import { useChooseAssignee } from "@/hooks/tasks/use-choose-assignee";
import { useIsTaskListShared } from "@/hooks/tasks/use-tasks";
import { createRetrySafeSave } from "@/lib/api/retry-safe-save";
import type { TaskChange, TaskResolution } from "@/lib/api/types";
import type { Decision } from "@/lib/decisions/decision-form";
import { describeSheetRows } from "@/lib/tasks/task-labels";
import { findOnlyTask, listTaskIds, type TaskRow } from "@/lib/tasks/task-rows";

type TaskDecisionValues = Decision<TaskResolution>;

interface TaskSheetTarget extends DecisionTarget<TaskResolution> {
  rows: TaskRow[];
}

export type TaskSheetProps = TaskSheetTarget & SheetState;

type RowsAction = (rows: TaskRow[], onSaved?: () => void) => void;

export interface TaskActions {
  markRemediated: (row: TaskRow) => void;
  reopenRows: RowsAction;
  /** Null outside an organisation. */
  assignRows: RowsAction | null;
  /** Opens the sheet to resolve the tasks, or to edit the decision of one. */
  openResolveSheet: RowsAction;
  /** Render a `TaskSheet` with these while they are not null. */
  sheetProps: TaskSheetProps | null;
}

const DEFAULT_DECISION: TaskDecisionValues = { resolution: "remediated", note: "" };

export function useTaskActions(): TaskActions {
  const { showErrorToast } = useToast();
  const { sendCommand, reportChange } = useChangeTasks();
  const chooseAssignee = useChooseAssignee();
  const isShared = useIsTaskListShared();
  const { openSheet, sheetProps } = useDecisionSheet<TaskResolution, TaskSheetTarget>();

  function runCommand(command: TaskCommand, participle: string, onSaved?: () => void): void {
    void sendCommand(command).then((change) => {
      reportChange(change, participle);
      onSaved?.();
    }, showErrorToast);
  }

  function openResolveSheet(rows: TaskRow[], onSaved?: () => void): void {
    const taskIds = listTaskIds(rows);
    const previous = findOnlyTask(rows)?.decision;
    const saveDecision = createRetrySafeSave<TaskDecisionValues, TaskChange>(
      (decision, earlier) => {
        const seenChangeIds = compact([previous?.changeId, earlier?.changeId]);
        return sendCommand({ kind: "resolve", taskIds, ...decision, seenChangeIds });
      },
    );
    openSheet({
      ...describeSheetRows(rows),
      rows,
      draftKey: [...rows.map(({ id }) => id), previous?.changeId].join(" "),
      initialDecision: previous
        ? { resolution: previous.resolution, note: previous.note }
        : DEFAULT_DECISION,
      onSubmit: async (decision) => {
        reportChange(await saveDecision(decision), previous ? "updated" : "resolved");
        onSaved?.();
      },
    });
  }

  function reopenRows(rows: TaskRow[], onSaved?: () => void): void {
    const decision = findOnlyTask(rows)?.decision;
    const seenChangeIds = decision ? [decision.changeId] : undefined;
    runCommand({ kind: "reopen", taskIds: listTaskIds(rows), seenChangeIds }, "reopened", onSaved);
  }

  function assignRows(rows: TaskRow[], onAssigned?: () => void): void {
    chooseAssignee({
      taskIds: listTaskIds(rows),
      assignee: findOnlyTask(rows)?.assignee,
      onAssigned,
    });
  }

  return {
    markRemediated: ({ taskIds }) =>
      runCommand(
        { kind: "resolve", taskIds, ...DEFAULT_DECISION, seenChangeIds: [] },
        "remediated",
      ),
    reopenRows,
    assignRows: isShared ? assignRows : null,
    openResolveSheet,
    sheetProps,
  };
}
