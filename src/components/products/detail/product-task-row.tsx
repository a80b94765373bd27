import type { ReactElement } from "react";

import { ProductCveRow } from "@/components/products/detail/product-cve-row";
import { TaskSwipeRow } from "@/components/tasks/task-swipe-row";
import { openTask } from "@/hooks/tasks/open-task";
import type { TaskActions } from "@/hooks/tasks/use-task-actions";
import { useNow } from "@/hooks/use-now";
import { formatTaskDeadline } from "@/lib/tasks/task-labels";
import type { TaskRow } from "@/lib/tasks/task-rows";

interface ProductTaskRowProps {
  row: TaskRow;
  actions: TaskActions;
}

export function ProductTaskRow({ row, actions }: ProductTaskRowProps): ReactElement {
  const task = row.leadingTask;
  const deadline = formatTaskDeadline(task, useNow());
  return (
    <TaskSwipeRow row={row} actions={actions}>
      {(swipeProps) => (
        <ProductCveRow
          {...swipeProps}
          cve={{ ...task, id: task.cveId }}
          productName={task.productName}
          detailText={deadline ?? (task.priority === "now" ? task.reason : null)}
          isUrgent={deadline !== null}
          onPress={() => openTask(task.id)}
        />
      )}
    </TaskSwipeRow>
  );
}
