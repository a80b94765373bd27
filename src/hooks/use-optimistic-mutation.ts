import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";

/**
 * A mutation whose variables are merged into the object cached at `queryKey` at once. A failure
 * restores the object and shows its cause. Requests are sent in order, one at a time.
 */
export function useOptimisticUpdate<Changes extends object>(
  queryKey: QueryKey,
  saveChanges: (changes: Changes) => Promise<void>,
): UseMutationResult<void, Error, Changes> {
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationKey: queryKey,
    scope: { id: queryKey.join("/") },
    mutationFn: saveChanges,
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey });
      const previousData = queryClient.getQueryData<object>(queryKey);
      queryClient.setQueryData(queryKey, previousData && { ...previousData, ...changes });
      return previousData;
    },
    onError: (error, _changes, previousData) => {
      queryClient.setQueryData(queryKey, previousData);
      showErrorToast(error);
    },
    onSettled: async () => {
      // An earlier refetch would overwrite the changes that are still queued.
      const isLastMutation = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastMutation) await queryClient.invalidateQueries({ queryKey });
    },
  });
}
