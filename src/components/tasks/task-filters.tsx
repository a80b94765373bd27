import type { ReactElement } from "react";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useTaskSummary } from "@/hooks/tasks/use-tasks";
import type { Task } from "@/lib/api/types";
import type { TaskFilter, TaskListStatus } from "@/lib/tasks/task-filter";
import { PRIORITY_LABELS } from "@/lib/tasks/task-labels";
import { useServices } from "@/services/services";

interface TaskFiltersProps {
  filter: TaskFilter;
  /** The name of `filter.productId`. */
  productName: string;
  onChange: (change: Partial<TaskFilter>) => void;
}

const STATUS_OPTIONS: { value: TaskListStatus; label: string }[] = [
  { value: "open", label: "Open" },
  { value: "resolved", label: "Resolved" },
  { value: "not_listed", label: "Not listed" },
];

export function TaskFilters({ filter, productName, onChange }: TaskFiltersProps): ReactElement {
  const { dialogs } = useServices();
  const { data: summary } = useTaskSummary();
  const follows = useFollowList().data?.items ?? [];
  const hasNotListed = Boolean(summary?.notListedCount) || filter.status === "not_listed";

  function chooseProduct(): void {
    const items = follows
      .map(({ id, name }) => ({ label: name, onPress: () => onChange({ productId: id }) }))
      .sort((first, second) => first.label.localeCompare(second.label));
    dialogs.showActionMenu({ title: "Show one product", items });
  }

  function renderPriorityChip(priority: Task["priority"]): ReactElement {
    const isSelected = filter.priority === priority;
    return (
      <Chip
        label={PRIORITY_LABELS[priority]}
        dotColor={priority === "now" ? "critical" : "high"}
        isSelected={isSelected}
        onPress={() => onChange({ priority: isSelected ? undefined : priority })}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS.filter(({ value }) => value !== "not_listed" || hasNotListed)}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <ChipGroup isScrollable>
        {filter.productId && (
          <Chip
            label={productName}
            icon="product"
            isSelected
            isRemovable
            onPress={() => onChange({ productId: undefined })}
          />
        )}
        {renderPriorityChip("now")}
        {renderPriorityChip("planned")}
        {(summary?.isShared || filter.assignee) && (
          <Chip
            label="Mine"
            icon="person"
            isSelected={filter.assignee === "me"}
            onPress={() => onChange({ assignee: filter.assignee ? undefined : "me" })}
          />
        )}
        {!filter.productId && follows.length > 0 && (
          <Chip label="Product" icon="product" onPress={chooseProduct} />
        )}
      </ChipGroup>
    </>
  );
}
