import { useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useUnreadCount } from "@/hooks/alerts/use-unread-count";
import { openTask, openTaskList } from "@/hooks/tasks/open-task";
import { getPushItemId, parseAssignmentPush } from "@/lib/alerts/push-data";
import { queryKeys } from "@/lib/api/query-keys";
import { useServices } from "@/services/services";

/** Opens a tapped notification's task or item; any other tap opens the inbox. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  // "/" forwards to the feed by dismissing every screen above it, which would include the item.
  const isLaunching = usePathname() === "/";

  const handleTap = useEffectEvent((data: unknown) => {
    const assignment = parseAssignmentPush(data);
    if (assignment) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.tasks.all });
      if (assignment.taskId) openTask(assignment.taskId);
      else openTaskList({ status: "open", assignee: "me" });
      return;
    }
    const itemId = getPushItemId(data);
    if (itemId === null) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.alerts.all });
      router.navigate("/inbox");
      return;
    }
    router.push({ pathname: "/items/[id]", params: { id: itemId } });
  });

  useEffect(() => {
    if (isLaunching) return undefined;
    return notifications.addTapListener((data) => handleTap(data));
  }, [isLaunching, notifications]);
}

/** Refreshes the inbox, tasks and the rules' last matches when a push arrives in the foreground. */
export function useNotificationReceipts(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      notifications.addReceiptListener(() => {
        void queryClient.invalidateQueries({ queryKey: queryKeys.alerts.all });
        void queryClient.invalidateQueries({ queryKey: queryKeys.rules.list });
        void queryClient.invalidateQueries({ queryKey: queryKeys.tasks.all });
      }),
    [notifications, queryClient],
  );
}

export function useAppIconBadge(): void {
  const { notifications } = useServices();
  const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useUnreadCount();
  // The count stored at the last launch is older than the badge that a push has set since.
  const unreadCount = isFetchedAfterMount && isSuccess ? data : undefined;
  // A push sets the badge too, so an unchanged count is still written after each fetch.
  useEffect(() => {
    if (unreadCount !== undefined) void notifications.setBadgeCount(unreadCount);
  }, [unreadCount, dataUpdatedAt, notifications]);
}
