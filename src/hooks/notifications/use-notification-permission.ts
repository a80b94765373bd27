import { useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/lib/api/query-keys";
import type { PermissionStatus } from "@/services/notification-service";
import { useServices } from "@/services/services";

interface NotificationPermission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  /** The time of the last check, in milliseconds since the epoch. */
  checkedAt: number;
  /** Shows the system prompt only while the status is "undetermined". */
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
}

/** The system's notification permission, checked again on each return to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermissionStatus(),
    staleTime: Infinity,
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
  });

  return {
    status: data,
    checkedAt: dataUpdatedAt,
    async requestPermission() {
      const status = await notifications.requestPermission();
      queryClient.setQueryData(queryKeys.notificationPermission, status);
    },
    async openSettings() {
      await notifications.openSettings();
      await refetch();
    },
  };
}
