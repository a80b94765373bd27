import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useAlerts } from "@/hooks/alerts/use-alerts";
import { INBOX_QUEUE_NAME } from "@/hooks/alerts/use-change-inbox";
import { useUnreadCount } from "@/hooks/alerts/use-unread-count";
import { MAX_UNREAD_COUNT } from "@/lib/alerts/inbox-changes";
import { queryKeys } from "@/lib/api/query-keys";

/**
 * Keeps the inbox loaded, so that it is stored on the device before it is opened, and refetches it
 * when the polled count shows an alert for which no push was received.
 */
export function useAlertSync(): void {
  const queryClient = useQueryClient();
  useAlerts();
  const { data: unreadCount, dataUpdatedAt } = useUnreadCount();
  const previousCount = useRef(unreadCount);

  useEffect(() => {
    const mayHaveIncreased =
      unreadCount === MAX_UNREAD_COUNT || (unreadCount ?? 0) > (previousCount.current ?? Infinity);
    previousCount.current = unreadCount;
    // "Mark unread" raises the count too, and a refetch would overwrite its pending change.
    if (!mayHaveIncreased || queryClient.isMutating({ mutationKey: [INBOX_QUEUE_NAME] })) return;
    void queryClient.invalidateQueries({ queryKey: queryKeys.alerts.lists });
    void queryClient.invalidateQueries({ queryKey: queryKeys.rules.list });
  }, [unreadCount, dataUpdatedAt, queryClient]);
}
