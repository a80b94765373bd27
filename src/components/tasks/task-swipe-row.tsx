import type { ReactElement } from "react";

import { SwipeRow, type SwipeAction, type SwipeRowChildProps } from "@/components/ui/swipe-row";
import type { TaskActions } from "@/hooks/tasks/use-task-actions";
import type { TaskRow } from "@/lib/tasks/task-rows";

interface TaskSwipeRowProps {
  row: TaskRow;
  actions: TaskActions;
  children: (childProps: SwipeRowChildProps) => ReactElement;
}

function listSwipeActions(row: TaskRow, actions: TaskActions): SwipeAction[] {
  if (row.leadingTask.status === "resolved") {
    return [{ label: "Reopen", icon: "undo", onPress: () => actions.reopenRows([row]) }];
  }
  const { assignRows } = actions;
  const resolveActions: SwipeAction[] = [
    { label: "Remediated", icon: "check", onPress: () => actions.markRemediated(row) },
    { label: "Resolve", icon: "edit", onPress: () => actions.openResolveSheet([row]) },
  ];
  return assignRows
    ? [...resolveActions, { label: "Assign", icon: "person", onPress: () => assignRows([row]) }]
    : resolveActions;
}

export function TaskSwipeRow({ row, actions, children }: TaskSwipeRowProps): ReactElement {
  return <SwipeRow actions={listSwipeActions(row, actions)}>{children}</SwipeRow>;
}
