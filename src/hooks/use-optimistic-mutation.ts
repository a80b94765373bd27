import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { buildOptimisticOptions, type OptimisticMutation } from "@/lib/api/optimistic-mutation";

/** A mutation that updates the cache at once and rolls its change back if the request fails. */
export function useOptimisticMutation<Change, Result>(
  mutation: OptimisticMutation<Change, Result>,
): UseMutationResult<Result, Error, Change> {
  return useMutation(buildOptimisticOptions(useQueryClient(), mutation));
}

/** Merges the variables into the object cached at `queryKey`, and shows the cause of a failure. */
export function useOptimisticUpdate<Changes extends object>(
  queryKey: QueryKey,
  sendChange: (changes: Changes) => Promise<void>,
): UseMutationResult<void, Error, Changes> {
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  return useOptimisticMutation({
    queueName: queryKey.join("/"),
    queryKeys: [queryKey],
    shouldAwaitRefetch: true,
    sendChange,
    updateCache: (changes) =>
      queryClient.setQueryData<object>(queryKey, (data) => data && { ...data, ...changes }),
    onError: showErrorToast,
  });
}
