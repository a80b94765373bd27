import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { useServices } from "@/services/services";

/**
 * Keeps the server's record of this device equal to the permission and the current token. It runs
 * after every permission check, so the next return to the foreground retries a failure.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications, createPushRegistry } = useServices();
  const { status, checkedAt } = useNotificationPermission();

  const { mutate: syncToken } = useMutation({
    mutationFn: async (changedToken: string | null) => {
      const token = changedToken ?? (await notifications.getDeviceToken());
      if (status === "granted") await createPushRegistry(api).register(token);
      // With the token still registered, the inbox would report suppressed pushes as sent.
      else await unwrapData(api.DELETE("/devices/{token}", { params: { path: { token } } }));
    },
  });

  useEffect(() => {
    if (status === undefined || status === "undetermined") return undefined;
    syncToken(null);
    return notifications.addTokenListener(syncToken);
  }, [status, checkedAt, notifications, syncToken]);
}
