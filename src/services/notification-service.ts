/** "undetermined" means that the system prompt can still be shown. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

type Unsubscribe = () => void;

/** The operating system's notifications. */
export interface NotificationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is "undetermined", and resolves to the new status. */
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Registers with APNs or FCM, and resolves to the token. */
  getDeviceToken(): Promise<string>;
  /** Stops pushes until the next `getDeviceToken`. On Android it rejects without a connection. */
  unregisterDevice(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
  addTokenListener(listener: (token: string) => void): Unsubscribe;
  /** `listener` runs for each notification that arrives in the foreground. */
  addReceiptListener(listener: () => void): Unsubscribe;
  /**
   * `listener` receives the unvalidated data of each tapped notification once. A tap that preceded
   * the subscription, such as the one that launched the app, is delivered immediately.
   */
  addTapListener(listener: (data: unknown) => void): Unsubscribe;
}
