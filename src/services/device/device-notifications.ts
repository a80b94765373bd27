import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationService, PermissionStatus } from "@/services/notification-service";

/** Equals `defaultChannel` in app.json. */
export const ALERTS_CHANNEL_ID = "alerts";

/** Android 13 and later show no prompt and issue no token until a channel exists. */
async function createAlertsChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ALERTS_CHANNEL_ID, {
    name: "Alerts",
    description: "Items that match your alert rules",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Android derives the badge from the delivered notifications. There, `setBadgeCountAsync(0)` would
 * cancel all of them.
 */
async function setBadgeCount(count: number): Promise<void> {
  if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
}

/** Uses `canAskAgain` because Android reports "denied" before the first prompt. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const deviceNotifications: NotificationService = {
  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAlertsChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  openSettings,

  async getDeviceToken() {
    await createAlertsChannel();
    return (await Notifications.getDevicePushTokenAsync()).data;
  },

  unregisterDevice: () => Notifications.unregisterForNotificationsAsync(),

  setBadgeCount,

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await setBadgeCount(0);
  },

  addTokenListener(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },

  addReceiptListener(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  addTapListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The next subscriber would otherwise receive this response again.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }

    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
