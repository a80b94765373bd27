import {
  BackgroundNotificationTaskResult,
  registerTaskAsync,
  setNotificationHandler,
  type NotificationTaskPayload,
} from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { getPushBadgeCount } from "@/lib/alerts/push-data";
import { deviceNotifications } from "@/services/device/device-notifications";

const PUSH_TASK_NAME = "receive-push";

/**
 * Shows pushes that arrive in the foreground, and updates the badge for those that arrive in the
 * background. Call it at the entry's module scope: a background launch mounts no component.
 */
export function registerNotificationHandlers(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: true,
    }),
  });

  defineTask<NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data: payload, error }) => {
    if (error) return BackgroundNotificationTaskResult.Failed;
    // Android also runs the task for a tap, whose payload has no `data`.
    const badgeCount = "data" in payload ? getPushBadgeCount(payload.data.dataString) : null;
    if (badgeCount === null) return BackgroundNotificationTaskResult.NoData;
    await deviceNotifications.setBadgeCount(badgeCount);
    return BackgroundNotificationTaskResult.NewData;
  });
  void registerTaskAsync(PUSH_TASK_NAME);
}
