import { useMutation, useQueryClient, type QueryClient } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import type { AlertPages } from "@/hooks/alerts/use-alerts";
import { useApi } from "@/hooks/use-api";
import {
  applyReadStateChange,
  predictUnreadCount,
  type ReadStateChange,
} from "@/lib/alerts/read-state";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { flattenPages } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";

const MUTATION_KEY = ["changeReadState"];

async function sendChange(api: ApiClient, change: ReadStateChange): Promise<void> {
  if (change.scope === "alert") {
    const params = { path: { id: change.alertId } };
    await unwrapData(api.PATCH("/alerts/{id}", { params, body: { read: change.read } }));
    return;
  }
  const itemId = change.scope === "item" ? change.itemId : undefined;
  await unwrapData(api.POST("/alerts/read-all", { params: { query: { itemId } } }));
}

function updateCache(queryClient: QueryClient, change: ReadStateChange): void {
  const listFilter = { queryKey: queryKeys.alerts.lists };
  const loadedAlerts = queryClient
    .getQueriesData<AlertPages>(listFilter)
    .flatMap(([, data]) => flattenPages(data) ?? []);

  queryClient.setQueryData<number>(queryKeys.alerts.unreadCount, (unreadCount) =>
    unreadCount === undefined ? undefined : predictUnreadCount(unreadCount, loadedAlerts, change),
  );
  queryClient.setQueriesData<AlertPages>(
    listFilter,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: applyReadStateChange(page.items, change),
        })),
      },
  );
}

/** Returns a function that changes read state optimistically, and rolls it back on failure. */
export function useChangeReadState(): (change: ReadStateChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  const alertsFilter = { queryKey: queryKeys.alerts.all };

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Changes that share a scope are sent in order.
    scope: { id: "changeReadState" },
    mutationFn: (change: ReadStateChange) => sendChange(api, change),
    async onMutate(change) {
      await queryClient.cancelQueries(alertsFilter);
      const snapshot = queryClient.getQueriesData(alertsFilter);
      updateCache(queryClient, change);
      return snapshot;
    },
    onError(error, _change, snapshot) {
      for (const [queryKey, data] of snapshot ?? []) queryClient.setQueryData(queryKey, data);
      showErrorToast(error);
    },
    onSettled() {
      // A refetch would overwrite the optimistic state of a change that is still pending.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      void queryClient.invalidateQueries(alertsFilter);
    },
  }).mutate;
}
