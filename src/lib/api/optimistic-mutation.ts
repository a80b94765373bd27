import type { MutationOptions, QueryClient, QueryKey } from "@tanstack/react-query";

export interface OptimisticMutation<Change, Result> {
  /** Changes with the same name are sent in order, one at a time. */
  queueName: string;
  /** The queries that `updateCache` writes. */
  queryKeys: QueryKey[];
  /** Other queries that the change makes stale. */
  dependentQueryKeys?: QueryKey[];
  /** Keeps the last mutation pending until the refetch has finished. */
  shouldAwaitRefetch?: boolean;
  sendChange: (change: Change) => Promise<Result>;
  updateCache: (change: Change) => void;
  onError?: (error: Error) => void;
}

interface CachedChange {
  updateCache: () => void;
  /** The cached data from before the change. */
  snapshot: [QueryKey, unknown][];
}

/**
 * Returns the options of a mutation that updates the cache immediately. A failure rolls back only
 * its own change. The queries are refetched when the queue is empty.
 */
export function buildOptimisticOptions<Change, Result>(
  queryClient: QueryClient,
  mutation: OptimisticMutation<Change, Result>,
): MutationOptions<Result, Error, Change, CachedChange> {
  const { queueName, queryKeys, dependentQueryKeys = [] } = mutation;
  const mutationKey = [queueName];

  function applyChange(change: CachedChange): void {
    change.snapshot = queryKeys.flatMap((queryKey) => queryClient.getQueriesData({ queryKey }));
    change.updateCache();
  }

  function listPendingChanges(): CachedChange[] {
    // `findAll` has no type parameter. Only `onMutate` below sets a context for `mutationKey`.
    return queryClient
      .getMutationCache()
      .findAll({ mutationKey, status: "pending" })
      .flatMap(({ state }) => (state.context as CachedChange | undefined) ?? []);
  }

  /** Applies the queued changes again, because their snapshots contain `failedChange`. */
  function rollBackChange(failedChange: CachedChange): void {
    for (const [queryKey, data] of failedChange.snapshot) {
      // Unlike `setQueryData`, this does not recreate a query that a sign-out has removed.
      queryClient.setQueriesData({ queryKey, exact: true }, data);
    }
    for (const change of listPendingChanges()) {
      if (change !== failedChange) applyChange(change);
    }
  }

  return {
    mutationKey,
    scope: { id: queueName },
    mutationFn: mutation.sendChange,
    async onMutate(change) {
      await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
      const cachedChange = { snapshot: [], updateCache: () => mutation.updateCache(change) };
      applyChange(cachedChange);
      return cachedChange;
    },
    onError(error, _change, cachedChange) {
      if (cachedChange) rollBackChange(cachedChange);
      mutation.onError?.(error);
    },
    async onSettled() {
      // An earlier refetch would overwrite the changes that are still queued.
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      const refetches = [...queryKeys, ...dependentQueryKeys].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      );
      if (mutation.shouldAwaitRefetch) await Promise.all(refetches);
    },
  };
}
