import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SelectionBar } from "@/components/decisions/selection-bar";
import { HeaderActions } from "@/components/navigation/header-actions";
import { TaskCard } from "@/components/tasks/task-card";
import { TaskCardSkeleton } from "@/components/tasks/task-card-skeleton";
import { TaskEmptyState } from "@/components/tasks/task-empty-state";
import { TaskFilters } from "@/components/tasks/task-filters";
import { TaskSheet } from "@/components/tasks/task-sheet";
import { TaskSwipeRow } from "@/components/tasks/task-swipe-row";
import { Banner } from "@/components/ui/banner";
import { QueryList } from "@/components/ui/query-list";
import { SectionHeading } from "@/components/ui/section-heading";
import { useSelection } from "@/hooks/decisions/use-selection";
import { useFollowList } from "@/hooks/products/use-follow-list";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { openTaskRow } from "@/hooks/tasks/open-task";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useTaskRows, type TaskRowPages } from "@/hooks/tasks/use-task-rows";
import { useExportTasks } from "@/hooks/tasks/use-tasks";
import { flattenPages } from "@/lib/api/pagination";
import type { TaskFilter } from "@/lib/tasks/task-filter";
import { PRIORITY_LABELS } from "@/lib/tasks/task-labels";
import { listTaskIds, type TaskRow } from "@/lib/tasks/task-rows";
import type { HeaderAction } from "@/services/navigation-chrome";

const MAX_SELECTED_ROW_COUNT = 500;

/** The full task list. A product's tasks are one row, unless the filter has a `productId`. */
export function TaskList({ initialFilter }: { initialFilter: TaskFilter }): ReactElement {
  const [filter, setFilter] = useState(initialFilter);
  const { query, listQuery, rows } = useTaskRows(filter);
  const actions = useTaskActions();
  const exportTasks = useExportTasks();
  const exportGate = useFeatureGate("csv_export");
  const selection = useSelection({
    query,
    listSelectableItems: (pages: TaskRowPages | undefined) => flattenPages(pages) ?? [],
    maxSize: MAX_SELECTED_ROW_COUNT,
    limitMessage: `You can select ${MAX_SELECTED_ROW_COUNT} rows at a time.`,
  });
  const follow = useFollowList().data?.items.find(({ id }) => id === filter.productId);
  const { selectedItems: selectedRows, endSelection } = selection;
  const { assignRows } = actions;
  const isResolvedList = filter.status === "resolved";

  function changeFilter(change: Partial<TaskFilter>): void {
    endSelection();
    setFilter({ ...filter, ...change });
  }

  function listHeaderActions(): HeaderAction[] {
    if (!selection.isActive) {
      return [
        {
          kind: "icon",
          icon: "checkAll",
          label: "Select tasks",
          isDisabled: !query.data || !rows?.length,
          onPress: selection.startSelection,
        },
        {
          kind: "icon",
          icon: exportGate.isLocked ? "lock" : "export",
          label: exportGate.isLocked ? "Export CSV, locked" : "Export CSV",
          isDisabled: exportTasks.isPending,
          onPress: exportGate.guardAction(() => exportTasks.mutate(filter)),
        },
      ];
    }
    const doneAction: HeaderAction = { kind: "prominent", label: "Done", onPress: endSelection };
    if (!assignRows || isResolvedList) return [doneAction];
    return [
      {
        kind: "icon",
        icon: "personAdd",
        label: "Assign selected tasks",
        isDisabled: selectedRows.length === 0,
        onPress: () => assignRows(selectedRows, endSelection),
      },
      doneAction,
    ];
  }

  function renderCard(row: TaskRow): ReactElement {
    const cardProps = { row, isProductHidden: filter.productId !== undefined };
    if (selection.isActive) {
      const isSelected = selectedRows.includes(row);
      return (
        <TaskCard
          {...cardProps}
          isSelected={isSelected}
          onPress={() => selection.toggleItem(row.id)}
        />
      );
    }
    return (
      <TaskSwipeRow row={row} actions={actions}>
        {(swipeProps) => (
          <TaskCard {...swipeProps} {...cardProps} onPress={() => openTaskRow(row, filter)} />
        )}
      </TaskSwipeRow>
    );
  }

  function renderRow(row: TaskRow, index: number): ReactElement {
    const { priority } = row.leadingTask;
    const startsSection =
      filter.status === "open" && priority !== rows?.[index - 1]?.leadingTask.priority;
    return (
      <>
        {startsSection && (
          <View style={styles.heading(index)}>
            <SectionHeading title={PRIORITY_LABELS[priority]} />
          </View>
        )}
        {renderCard(row)}
      </>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: "To do" }} />
      <HeaderActions right={listHeaderActions()} />
      <QueryList
        query={listQuery}
        items={rows}
        extraData={selection}
        getItemKey={({ id }) => id}
        renderItem={renderRow}
        skeleton={<TaskCardSkeleton />}
        emptyState={<TaskEmptyState filter={filter} onChange={changeFilter} />}
        header={
          <>
            <TaskFilters
              filter={filter}
              productName={follow?.name ?? rows?.[0]?.productName ?? "One product"}
              onChange={changeFilter}
            />
            {filter.status === "not_listed" && Boolean(rows?.length) && (
              <Banner
                tone="neutral"
                message="These don't list your version as affected, so they don't count as open."
              />
            )}
          </>
        }
      />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          selectedCount={listTaskIds(selectedRows).length}
          actionLabel={isResolvedList ? "Reopen" : "Resolve"}
          onAction={() =>
            (isResolvedList ? actions.reopenRows : actions.openResolveSheet)(
              selectedRows,
              endSelection,
            )
          }
        />
      )}
      {actions.sheetProps && <TaskSheet {...actions.sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: (rowIndex: number) => ({ paddingTop: rowIndex === 0 ? 0 : 12, paddingBottom: 6 }),
});
