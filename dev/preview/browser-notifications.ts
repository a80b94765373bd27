import { inAppDialogs } from "@/services/in-app-dialogs";
import type { NotificationService, PermissionStatus } from "@/services/notification-service";

import { createMemoryNotifications } from "../stand-ins/memory-notifications";

/** Set this local storage entry to "denied" or "undetermined" to preview those states. */
const PERMISSION_KEY = "sevline.notificationPermission";

const memoryNotifications = createMemoryNotifications();

function getPermissionStatus(): PermissionStatus {
  const status = localStorage.getItem(PERMISSION_KEY);
  return status === "denied" || status === "undetermined" ? status : "granted";
}

async function promptForPermission(): Promise<void> {
  const isAllowed = await inAppDialogs.confirm({
    title: "Allow notifications from Sevline?",
    message: "This stands in for the phone's own setting.",
    confirmLabel: "Allow",
    cancelLabel: "Don't allow",
  });
  localStorage.setItem(PERMISSION_KEY, isAllowed ? "granted" : "denied");
}

export const browserNotifications: NotificationService = {
  ...memoryNotifications,
  getPermissionStatus: async () => getPermissionStatus(),
  async requestPermission() {
    if (getPermissionStatus() === "undetermined") await promptForPermission();
    return getPermissionStatus();
  },
  openSettings: promptForPermission,
};
