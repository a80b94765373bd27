import { skipToken, useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import DataLoader from "dataloader";

import { useApi } from "@/hooks/use-api";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { TaskState } from "@/lib/api/types";

/** Selects the CVEs: the item's own, or those of its whole story. */
type StateScope = "item" | "story";

type StateLoader = DataLoader<string, TaskState | null>;

/** The server's limit for one request. */
const MAX_BATCH_SIZE = 100;
/** A list mounts its cards over several frames. */
const BATCH_WINDOW_MS = 30;
const MAX_STORED_STATE_COUNT = 200;

const loadersByClient = new WeakMap<QueryClient, Record<StateScope, StateLoader>>();

function createStateLoader(
  api: ApiClient,
  queryClient: QueryClient,
  scope: StateScope,
): StateLoader {
  async function fetchStates(itemIds: readonly string[]): Promise<(TaskState | null)[]> {
    const params = { query: { itemId: [...itemIds], scope } };
    const { items: states } = await unwrapData(api.GET("/tasks/states", { params }));
    // Unlike `setQueryData`, this does not recreate a query that a sign-out has removed.
    queryClient.setQueriesData<TaskState[]>(
      { queryKey: queryKeys.tasks.offlineStates(scope) },
      (stored = []) => {
        const otherStates = stored.filter(({ itemId }) => !itemIds.includes(itemId));
        return [...states, ...otherStates].slice(0, MAX_STORED_STATE_COUNT);
      },
    );
    return itemIds.map((itemId) => states.find((state) => state.itemId === itemId) ?? null);
  }

  return new DataLoader(fetchStates, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, BATCH_WINDOW_MS),
  });
}

function getStateLoaders(
  api: ApiClient,
  queryClient: QueryClient,
): Record<StateScope, StateLoader> {
  const loaders = loadersByClient.get(queryClient) ?? {
    item: createStateLoader(api, queryClient, "item"),
    story: createStateLoader(api, queryClient, "story"),
  };
  loadersByClient.set(queryClient, loaders);
  return loaders;
}

/**
 * The state of an item's tasks, or null without any. The cards of a screen share one request, and
 * the cached state is the offline fallback. Enable it only for an item of a followed product.
 */
export function useItemTaskState(
  itemId: string,
  scope: StateScope,
  isEnabled: boolean,
): TaskState | null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: storedState } = useQuery<TaskState[], Error, TaskState | undefined>({
    queryKey: queryKeys.tasks.offlineStates(scope),
    queryFn: skipToken,
    enabled: false,
    select: (states) => states.find((state) => state.itemId === itemId),
  });
  const { data: state = storedState } = useQuery({
    queryKey: queryKeys.tasks.itemState(scope, itemId),
    queryFn: () => getStateLoaders(api, queryClient)[scope].load(itemId),
    enabled: isEnabled,
  });
  return isEnabled && state ? state : null;
}
