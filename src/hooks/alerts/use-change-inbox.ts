import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/components/ui/toast";
import type { InboxPages } from "@/hooks/alerts/use-alerts";
import { useApi } from "@/hooks/use-api";
import { useIsOnline } from "@/hooks/use-is-online";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import { applyInboxChange, predictUnreadCount, type InboxChange } from "@/lib/alerts/inbox-changes";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { flattenPages, updatePageItems } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { InboxEntry, ItemSummary } from "@/lib/api/types";

export const INBOX_QUEUE_NAME = "changeInbox";

function sendChange(api: ApiClient, change: InboxChange): Promise<unknown> {
  if (change.type === "readAll" || change.type === "itemOpened") {
    const query =
      change.type === "readAll"
        ? { newestAlertId: change.newestAlert.id, seenAt: change.newestAlert.createdAt }
        : { itemId: change.itemId };
    return unwrapData(api.POST("/alerts/read-all", { params: { query } }));
  }
  const params = { path: { id: change.alertId }, query: { seenAt: change.seenAt } };
  if (change.type === "delete") return unwrapData(api.DELETE("/alerts/{id}", { params }));
  return unwrapData(api.PATCH("/alerts/{id}", { params, body: { read: change.type === "read" } }));
}

function listLoadedEntries(queryClient: QueryClient): InboxEntry[] {
  return queryClient
    .getQueriesData<InboxPages>({ queryKey: queryKeys.alerts.lists })
    .flatMap(([, data]) => flattenPages(data) ?? []);
}

function updateCache(queryClient: QueryClient, change: InboxChange): void {
  const loadedEntries = listLoadedEntries(queryClient);
  queryClient.setQueryData<number>(queryKeys.alerts.unreadCount, (unreadCount) =>
    unreadCount === undefined ? undefined : predictUnreadCount(unreadCount, loadedEntries, change),
  );
  queryClient.setQueriesData<InboxPages>({ queryKey: queryKeys.alerts.lists }, (data) =>
    updatePageItems(data, (entries) => applyInboxChange(entries, change)),
  );
}

function useInboxMutation(onError?: (error: Error) => void): (change: InboxChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOptimisticMutation({
    queueName: INBOX_QUEUE_NAME,
    queryKeys: [queryKeys.alerts.lists, queryKeys.alerts.unreadCount],
    sendChange: (change: InboxChange) => sendChange(api, change),
    updateCache: (change) => updateCache(queryClient, change),
    onError,
  }).mutate;
}

/** Returns a function that changes the inbox optimistically, and rolls it back on failure. */
export function useChangeInbox(): (change: InboxChange) => void {
  return useInboxMutation(useToast().showErrorToast);
}

/**
 * Marks the alerts of `item`'s story as read. A failure shows no error, since the story stays
 * unread.
 */
export function useReadItemAlerts(item: Pick<ItemSummary, "id" | "storyId"> | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const changeInbox = useInboxMutation();
  const isOnline = useIsOnline();

  const readAlerts = useEffectEvent(() => {
    if (!item) return;
    const change = { type: "itemOpened", itemId: item.id, storyId: item.storyId } as const;
    const entries = listLoadedEntries(queryClient);
    if (entries.some(({ storyId, read }) => storyId === item.storyId && !read)) {
      changeInbox(change);
      return;
    }
    // Most items have no alert, so the inbox is not reloaded; but it may lack the newest alerts.
    sendChange(api, change).then(
      () => queryClient.invalidateQueries({ queryKey: queryKeys.alerts.unreadCount }),
      () => {},
    );
  });

  const itemId = item?.id;
  useEffect(() => {
    if (itemId !== undefined && isOnline) readAlerts();
  }, [itemId, isOnline]);
}
