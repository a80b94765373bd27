import type { NotificationService, PermissionStatus } from "@/services/notification-service";

/** The state of a simulated notification system, with the events that a phone would raise. */
export interface MemoryNotifications extends NotificationService {
  permissionStatus: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus;
  badgeCount: number;
  isRegistered: boolean;
  emitToken(token: string): void;
  emitReceipt(): void;
  emitTap(data: unknown): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Notifications for the browser preview and screen tests. */
export function createMemoryNotifications(
  permissionStatus: PermissionStatus = "granted",
): MemoryNotifications {
  const tokenListeners = new Set<(token: string) => void>();
  const receiptListeners = new Set<() => void>();
  const tapListeners = new Set<(data: unknown) => void>();
  const undeliveredTaps: unknown[] = [];
  let deviceToken = "device-token";

  const notifications: MemoryNotifications = {
    permissionStatus,
    promptResult: "granted",
    badgeCount: 0,
    isRegistered: false,
    getPermissionStatus: async () => notifications.permissionStatus,
    async requestPermission() {
      if (notifications.permissionStatus === "undetermined") {
        notifications.permissionStatus = notifications.promptResult;
      }
      return notifications.permissionStatus;
    },
    openSettings: async () => {},
    async getDeviceToken() {
      notifications.isRegistered = true;
      return deviceToken;
    },
    async unregisterDevice() {
      notifications.isRegistered = false;
    },
    async setBadgeCount(count) {
      notifications.badgeCount = count;
    },
    clearNotifications: () => notifications.setBadgeCount(0),
    addTokenListener: (listener) => addListener(tokenListeners, listener),
    addReceiptListener: (listener) => addListener(receiptListeners, listener),
    addTapListener(listener) {
      for (const data of undeliveredTaps.splice(0)) listener(data);
      return addListener(tapListeners, listener);
    },
    emitToken(token) {
      deviceToken = token;
      for (const listener of tokenListeners) listener(token);
    },
    emitReceipt() {
      for (const listener of receiptListeners) listener();
    },
    emitTap(data) {
      if (tapListeners.size === 0) undeliveredTaps.push(data);
      for (const listener of tapListeners) listener(data);
    },
  };
  return notifications;
}
