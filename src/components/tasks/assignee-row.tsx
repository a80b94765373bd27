import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useChooseAssignee } from "@/hooks/tasks/use-choose-assignee";
import type { Task } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface AssigneeRowProps {
  taskIds: string[];
  /** Undefined for several tasks, whose assignees can differ. */
  assignee: Task["assignee"] | undefined;
}

/** Assigns immediately, without resolving. Render it only for an organisation's tasks. */
export function AssigneeRow({ taskIds, assignee }: AssigneeRowProps): ReactElement {
  const chooseAssignee = useChooseAssignee();
  const unassignedTitle =
    taskIds.length === 1 ? "Assign" : `Assign ${formatCount(taskIds.length, "task")}`;
  return (
    <ListRow
      icon="person"
      iconTone="low"
      title={assignee ? "Assigned to" : unassignedTitle}
      subtitle={assignee?.email ?? "Whoever you choose is notified"}
      onPress={() => chooseAssignee({ taskIds, assignee })}
    />
  );
}
