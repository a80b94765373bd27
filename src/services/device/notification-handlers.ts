import {
  BackgroundNotificationTaskResult,
  registerTaskAsync,
  setNotificationHandler,
  type NotificationTaskPayload,
} from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { finishSignOuts } from "@/lib/auth/pending-sign-outs";
import { downloadAlertedItems } from "@/lib/offline/download-alerted-items";
import type { Runtime } from "@/runtime";

const PUSH_TASK_NAME = "receive-push";

/**
 * Shows pushes that arrive in the foreground, and downloads the items of those that arrive in the
 * background. Call it at the entry's module scope: a background launch mounts no component. Android
 * cannot unregister offline, so a push can still arrive after a sign-out. It is removed, and since
 * the device is then online, the pending sign-out is sent.
 */
export function registerNotificationHandlers(runtime: Runtime): void {
  const { services } = runtime;
  const hasSession = async (): Promise<boolean> =>
    (await services.tokenStore.loadTokens()) !== null;

  setNotificationHandler({
    async handleNotification() {
      const isShown = await hasSession();
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: isShown,
      };
    },
  });

  defineTask<NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data: payload, error }) => {
    const { Failed, NewData, NoData } = BackgroundNotificationTaskResult;
    if (error) return Failed;
    // Android also runs the task for a tap, whose screen loads the item itself.
    if ("actionIdentifier" in payload) return NoData;
    if (!(await hasSession())) {
      await Promise.all([services.notifications.clearNotifications(), finishSignOuts(services)]);
      return NoData;
    }
    return downloadAlertedItems(runtime).then(
      (itemCount) => (itemCount > 0 ? NewData : NoData),
      () => Failed,
    );
  });
  void registerTaskAsync(PUSH_TASK_NAME);
}
