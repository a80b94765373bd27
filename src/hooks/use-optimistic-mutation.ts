import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { buildOptimisticOptions, type OptimisticMutation } from "@/lib/api/optimistic-mutation";

/** A mutation that updates the cache immediately and rolls its change back if the request fails. */
export function useOptimisticMutation<Change, Result>(
  mutation: OptimisticMutation<Change, Result>,
): UseMutationResult<Result, Error, Change> {
  return useMutation(buildOptimisticOptions(useQueryClient(), mutation));
}

/** `original` contains the values that the screen showed when the user chose `edited`. */
export interface SettingsEdit<Fields> {
  original: Fields;
  edited: Partial<Fields>;
}

interface SettingsUpdate<Fields> {
  queryKey: QueryKey;
  sendChanges: (body: Partial<Fields> & { expected: Partial<Fields> }) => Promise<unknown>;
  describeValues: (values: Partial<Fields>) => string[];
}

/**
 * Merges an edit into the object cached at `queryKey`, and saves only the edited fields. It
 * requests confirmation before replacing a value that the screen did not show, and shows the cause
 * of a failure.
 */
export function useOptimisticUpdate<Fields extends object>({
  queryKey,
  ...saveOptions
}: SettingsUpdate<Fields>): UseMutationResult<unknown, Error, SettingsEdit<Fields>> {
  const queryClient = useQueryClient();
  const saveChanges = useSaveChanges();
  const { showErrorToast } = useToast();
  return useOptimisticMutation<SettingsEdit<Fields>, unknown>({
    queueName: queryKey.join("/"),
    queryKeys: [queryKey],
    shouldAwaitRefetch: true,
    sendChange: (edit) => saveChanges<Partial<Fields>, unknown>({ ...edit, ...saveOptions }),
    updateCache: ({ edited }) =>
      queryClient.setQueryData<object>(queryKey, (data) => data && { ...data, ...edited }),
    onError: showErrorToast,
  });
}
