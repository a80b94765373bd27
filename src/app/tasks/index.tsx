import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TaskList } from "@/components/tasks/task-list";
import { parseTaskFilter, type TaskFilter } from "@/lib/tasks/task-filter";

export default function TasksScreen(): ReactElement {
  const params = useLocalSearchParams<Partial<Record<keyof TaskFilter, string>>>();
  return <TaskList initialFilter={parseTaskFilter(params)} />;
}
