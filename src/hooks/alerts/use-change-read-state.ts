import { useQueryClient, type QueryClient } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import type { AlertPages } from "@/hooks/alerts/use-alerts";
import { useApi } from "@/hooks/use-api";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import {
  applyReadStateChange,
  predictUnreadCount,
  type ReadStateChange,
} from "@/lib/alerts/read-state";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { flattenPages, updatePageItems } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";

async function sendChange(api: ApiClient, change: ReadStateChange): Promise<void> {
  if (change.scope === "alert") {
    const params = { path: { id: change.alertId } };
    await unwrapData(api.PATCH("/alerts/{id}", { params, body: { read: change.read } }));
    return;
  }
  const query =
    change.scope === "item" ? { itemId: change.itemId } : { newestAlertId: change.newestAlert.id };
  await unwrapData(api.POST("/alerts/read-all", { params: { query } }));
}

function updateCache(queryClient: QueryClient, change: ReadStateChange): void {
  const listFilter = { queryKey: queryKeys.alerts.lists };
  const loadedAlerts = queryClient
    .getQueriesData<AlertPages>(listFilter)
    .flatMap(([, data]) => flattenPages(data) ?? []);

  queryClient.setQueryData<number>(queryKeys.alerts.unreadCount, (unreadCount) =>
    unreadCount === undefined ? undefined : predictUnreadCount(unreadCount, loadedAlerts, change),
  );
  queryClient.setQueriesData<AlertPages>(listFilter, (data) =>
    updatePageItems(data, (alerts) => applyReadStateChange(alerts, change)),
  );
}

/** Returns a function that changes read state optimistically, and rolls it back on failure. */
export function useChangeReadState(): (change: ReadStateChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();

  return useOptimisticMutation({
    queueName: "changeReadState",
    queryKeys: [queryKeys.alerts.all],
    sendChange: (change: ReadStateChange) => sendChange(api, change),
    updateCache: (change) => updateCache(queryClient, change),
    onError: showErrorToast,
  }).mutate;
}
