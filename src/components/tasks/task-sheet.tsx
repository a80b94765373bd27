import type { ReactElement } from "react";

import { DecisionHistory } from "@/components/decisions/decision-history";
import { DecisionSheet } from "@/components/decisions/decision-sheet";
import { AssigneeRow } from "@/components/tasks/assignee-row";
import { ListSection } from "@/components/ui/list-section";
import { TASK_RESOLUTIONS } from "@/constants/resolutions";
import { useClosureNote } from "@/hooks/compliance/use-closure-note";
import type { TaskSheetProps } from "@/hooks/tasks/use-task-actions";
import { useIsTaskListShared, useTask } from "@/hooks/tasks/use-tasks";
import { findOnlyTask, listTaskIds } from "@/lib/tasks/task-rows";

const DESCRIPTIONS = { risk_accepted: "Reopens if it becomes exploited" };

/** Resolves one task, with its history, or several. */
export function TaskSheet({ rows, ...sheetProps }: TaskSheetProps): ReactElement {
  const listedTask = findOnlyTask(rows);
  const query = useTask(listedTask?.id);
  const isShared = useIsTaskListShared();
  const closureNote = useClosureNote(listTaskIds(rows));
  const task = query.data ?? listedTask;
  return (
    <DecisionSheet
      {...sheetProps}
      resolutions={TASK_RESOLUTIONS}
      descriptions={task?.exploitation === "active" ? undefined : DESCRIPTIONS}
      submitLabel={listedTask?.decision ? "Save" : "Resolve"}
      details={
        isShared && (
          <ListSection>
            <AssigneeRow taskIds={listTaskIds(rows)} assignee={task?.assignee} />
          </ListSection>
        )
      }
      footnote={closureNote ?? "Recorded with your email address and the time."}
      history={task && <DecisionHistory events={query.data?.history} query={query} />}
    />
  );
}
