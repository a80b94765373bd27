import { inAppDialogs } from "@/services/in-app-dialogs";
import type { NotificationService, PermissionStatus } from "@/services/notification-service";
import type { PushPayload } from "@/services/push-gateway";

import { createMemoryNotifications } from "../stand-ins/memory-notifications";

/** Set this local storage entry to "denied" or "undetermined" to preview those states. */
const PERMISSION_KEY = "sevline.notificationPermission";

const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 1000; width: calc(100% - 16px);
  padding: 12px 16px; border: 0; border-radius: 20px; cursor: pointer;
  background: #2b302df5; color: #fff; box-shadow: 0 8px 24px #0005;
  font: 14px/19px system-ui, sans-serif; text-align: left; white-space: pre-line;`;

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

/** Draws `payload` above the app, outside React, in place of a system notification. */
export function presentBrowserNotification({ title, body, data }: PushPayload): void {
  if (getPermissionStatus() !== "granted") return;
  const heading = document.createElement("strong");
  heading.textContent = title;
  const banner = document.createElement("button");
  banner.append(heading, `\n${body}`);
  banner.ariaLabel = `Notification: ${title}, ${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    memoryNotifications.emitTap(data);
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  memoryNotifications.emitReceipt();
}
