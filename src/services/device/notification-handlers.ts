import {
  BackgroundNotificationTaskResult,
  registerTaskAsync,
  setNotificationHandler,
  type NotificationTaskPayload,
} from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { downloadAlertedItems } from "@/lib/offline/download-alerted-items";
import type { Runtime } from "@/runtime";

const PUSH_TASK_NAME = "receive-push";

/**
 * Shows pushes that arrive in the foreground, and downloads the items of those that arrive in the
 * background. Call it at the entry's module scope: a background launch mounts no component.
 */
export function registerNotificationHandlers(runtime: Runtime): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: true,
    }),
  });

  defineTask<NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data: payload, error }) => {
    const { Failed, NewData, NoData } = BackgroundNotificationTaskResult;
    if (error) return Failed;
    // Android also runs the task for a tap, whose screen loads the item itself.
    if ("actionIdentifier" in payload) return NoData;
    return downloadAlertedItems(runtime).then(
      (itemCount) => (itemCount > 0 ? NewData : NoData),
      () => Failed,
    );
  });
  void registerTaskAsync(PUSH_TASK_NAME);
}
