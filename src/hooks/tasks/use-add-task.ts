import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Task, TaskDetail } from "@/lib/api/types";

type NewTask = Pick<Task, "cveId" | "productId">;

/** Adds a CVE of a followed product to the list manually, and shows the outcome. */
export function useAddTask(): UseMutationResult<TaskDetail, Error, NewTask> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: (body: NewTask) => unwrapData(api.POST("/tasks", { body })),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.tasks.all });
      showToast("Added to your to-do list");
    },
    onError: (error) => showErrorToast(error),
  });
}
