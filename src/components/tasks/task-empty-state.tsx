import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { openProductPicker } from "@/hooks/products/open-product";
import type { TaskFilter, TaskListStatus } from "@/lib/tasks/task-filter";

interface TaskEmptyStateProps {
  filter: TaskFilter;
  onChange: (change: Partial<TaskFilter>) => void;
}

const TEXTS: Record<TaskListStatus, { title: string; message: string }> = {
  open: {
    title: "Nothing to do",
    message: "A task opens when a product you follow has a Critical, High or exploited flaw.",
  },
  resolved: {
    title: "Nothing resolved yet",
    message: "Tasks that you resolve stay here, with who did it and when.",
  },
  not_listed: {
    title: "Nothing set aside",
    message: "Flaws that don't list your version as affected appear here.",
  },
};

export function TaskEmptyState({ filter, onChange }: TaskEmptyStateProps): ReactElement {
  const { status, priority, productId, assignee } = filter;
  if (priority || productId || assignee) {
    return (
      <EmptyState
        icon="filter"
        tone="neutral"
        title="No tasks match"
        message="Nothing on this list fits the filters."
        action={{
          label: "Clear filters",
          onPress: () =>
            onChange({ priority: undefined, productId: undefined, assignee: undefined }),
        }}
      />
    );
  }
  const action =
    status === "open"
      ? { label: "Add products", onPress: openProductPicker }
      : { label: "See open tasks", onPress: () => onChange({ status: "open" }) };
  return <EmptyState icon="checkCircle" {...TEXTS[status]} action={action} />;
}
