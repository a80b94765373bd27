import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { OverviewSkeleton } from "@/components/items/overview-skeleton";
import { TaskDetails } from "@/components/tasks/task-details";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useListedTask } from "@/hooks/tasks/use-task-rows";
import { useTask } from "@/hooks/tasks/use-tasks";
import { isUnknownIdError } from "@/lib/api/errors";

export default function TaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  const listedTask = useListedTask(id);
  const task = query.data ?? listedTask;

  function renderContent(): ReactElement {
    if (isUnknownIdError(query.error)) {
      return (
        <EmptyState
          icon="checkAll"
          tone="neutral"
          title="This task isn't on your list"
          message="It may belong to an organisation that you have left, or to another account."
          action={{ label: "Go to Products", onPress: () => router.dismissTo("/products") }}
        />
      );
    }
    if (task) return <TaskDetails task={task} query={query} />;
    return (
      <QueryPlaceholder query={query}>
        <OverviewSkeleton />
      </QueryPlaceholder>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: "Task" }} />
      <ScrollPage hasServerData={task !== undefined} onRefresh={query.refetch}>
        {renderContent()}
      </ScrollPage>
    </>
  );
}
