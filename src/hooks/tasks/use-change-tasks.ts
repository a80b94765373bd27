import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { omit } from "es-toolkit";

import { useToast } from "@/components/ui/toast";
import type { TaskRowPages } from "@/hooks/tasks/use-task-rows";
import { useApi } from "@/hooks/use-api";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { updatePageItems } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { TaskChange, TaskResolution } from "@/lib/api/types";
import { formatChangeMessage } from "@/lib/tasks/task-labels";

export type TaskCommand =
  | {
      kind: "resolve";
      taskIds: string[];
      resolution: TaskResolution;
      note: string;
      seenChangeIds: string[];
    }
  | { kind: "reopen"; taskIds: string[]; seenChangeIds?: string[] }
  | {
      kind: "update";
      productId: string;
      version: string;
      taskIds: string[];
      note: string;
      expected: { version?: string | null };
    }
  | { kind: "undo"; changeId: string };

interface TaskChanges {
  sendCommand: (command: TaskCommand) => Promise<TaskChange>;
  /** Shows "3 tasks <participle>", with an Undo button if anything changed. */
  reportChange: (change: TaskChange, participle: string) => void;
}

function sendRequest(api: ApiClient, command: TaskCommand): Promise<TaskChange> {
  switch (command.kind) {
    case "resolve":
      return unwrapData(api.POST("/tasks/resolutions", { body: omit(command, ["kind"]) }));
    case "reopen":
      return unwrapData(api.POST("/tasks/reopenings", { body: omit(command, ["kind"]) }));
    case "update":
      return unwrapData(api.POST("/tasks/version-updates", { body: omit(command, ["kind"]) }));
    case "undo":
      return unwrapData(api.POST("/tasks/undo", { body: omit(command, ["kind"]) }));
  }
}

/** Removes the rows that leave a list. The refetch adds them to the other list. */
function removeChangedRows(queryClient: QueryClient, command: TaskCommand): void {
  if (command.kind !== "resolve" && command.kind !== "reopen") return;
  const taskIds = new Set(command.taskIds);
  const queryKey = queryKeys.tasks.listsByStatus(command.kind === "resolve" ? "open" : "resolved");
  queryClient.setQueriesData<TaskRowPages>({ queryKey }, (pages) =>
    updatePageItems(pages, (rows) =>
      rows.filter((row) => !row.taskIds.every((id) => taskIds.has(id))),
    ),
  );
}

export function useChangeTasks(): TaskChanges {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showUndoToast, showWarningToast, showErrorToast } = useToast();
  const { mutateAsync: sendCommand } = useOptimisticMutation({
    queueName: "changeTasks",
    queryKeys: [queryKeys.tasks.lists],
    // A version update and its undo change the follow's version.
    dependentQueryKeys: [
      queryKeys.tasks.all,
      queryKeys.compliance.all,
      queryKeys.products.followed,
    ],
    sendChange: (command: TaskCommand) => sendRequest(api, command),
    updateCache: (command) => removeChangedRows(queryClient, command),
  });

  async function undoChange(changeId: string): Promise<void> {
    const change = await sendCommand({ kind: "undo", changeId });
    showToast(formatChangeMessage(change, "restored"));
  }

  function reportChange(change: TaskChange, participle: string): void {
    const message = formatChangeMessage(change, participle);
    if (change.changedCount === 0) showWarningToast(message);
    else showUndoToast(message, () => void undoChange(change.changeId).catch(showErrorToast));
  }

  return { sendCommand, reportChange };
}
