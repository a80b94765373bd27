import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { TaskCard } from "@/components/tasks/task-card";
import { TaskCardSkeleton } from "@/components/tasks/task-card-skeleton";
import { TaskSheet } from "@/components/tasks/task-sheet";
import { TaskSummaryCard } from "@/components/tasks/task-summary-card";
import { TaskSwipeRow } from "@/components/tasks/task-swipe-row";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SectionHeading } from "@/components/ui/section-heading";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { openTaskList, openTaskRow } from "@/hooks/tasks/open-task";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useTaskRows } from "@/hooks/tasks/use-task-rows";
import { useTaskSummary } from "@/hooks/tasks/use-tasks";
import { getErrorMessage } from "@/lib/api/errors";
import { OPEN_TASKS_FILTER } from "@/lib/tasks/task-filter";

const VISIBLE_ROW_COUNT = 3;

/** The top of the Products tab: the counts and the most urgent rows of the task list. */
export function TaskOverview(): ReactElement {
  const summaryQuery = useTaskSummary();
  const { query, rows } = useTaskRows(OPEN_TASKS_FILTER);
  const actions = useTaskActions();
  const summary = summaryQuery.data;
  const openCount = summary ? summary.actNowCount + summary.plannedCount : 0;

  function renderRows(): ReactNode {
    if (rows?.length) {
      return rows.slice(0, VISIBLE_ROW_COUNT).map((row) => (
        <TaskSwipeRow key={row.id} row={row} actions={actions}>
          {(swipeProps) => (
            <TaskCard
              {...swipeProps}
              row={row}
              onPress={() => openTaskRow(row, OPEN_TASKS_FILTER)}
            />
          )}
        </TaskSwipeRow>
      ));
    }
    if (query.isPending) {
      return (
        <SkeletonGroup>
          <TaskCardSkeleton />
        </SkeletonGroup>
      );
    }
    return (
      <ListSection>
        {rows ? (
          <ListRow
            icon="checkCircle"
            title="Nothing to do"
            subtitle="Critical, High and exploited flaws in your products land here."
          />
        ) : (
          <ListRow
            icon="refresh"
            iconTone="high"
            title="This didn't load. Try again"
            subtitle={getErrorMessage(query.error)}
            hasChevron={false}
            onPress={() => void Promise.all([query.refetch(), summaryQuery.refetch()])}
          />
        )}
      </ListSection>
    );
  }

  return (
    <>
      {summary && <TaskSummaryCard summary={summary} />}
      {summaryQuery.isPending && <Skeleton height={80} radius={24} />}
      <View>
        <SectionHeading
          title="To do"
          accessory={
            <Button
              variant="plain"
              size="small"
              label={openCount > 0 ? `See all ${openCount.toLocaleString("en")}` : "See all"}
              onPress={() => openTaskList(OPEN_TASKS_FILTER)}
            />
          }
        />
        <View style={styles.rows}>{renderRows()}</View>
      </View>
      {actions.sheetProps && <TaskSheet {...actions.sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ rows: { gap: theme.spacing.cardGap } }));
