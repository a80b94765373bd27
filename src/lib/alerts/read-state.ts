import type { Alert } from "@/lib/api/types";

export type ReadStateChange =
  | { scope: "alert"; alertId: string; read: boolean }
  | { scope: "item"; itemId: string; read: true }
  | { scope: "all"; newestAlert: Pick<Alert, "id" | "createdAt">; read: true };

/** The server stops counting here, so this count stands for any larger one. */
export const MAX_UNREAD_COUNT = 100;

function isAffected(alert: Alert, change: ReadStateChange): boolean {
  if (alert.read === change.read) return false;
  if (change.scope === "alert") return alert.id === change.alertId;
  if (change.scope === "item") return alert.itemId === change.itemId;
  return Date.parse(alert.createdAt) <= Date.parse(change.newestAlert.createdAt);
}

export function applyReadStateChange(alerts: Alert[], change: ReadStateChange): Alert[] {
  return alerts.map((alert) =>
    isAffected(alert, change) ? { ...alert, read: change.read } : alert,
  );
}

/** Predicts the count after `change`. `loadedAlerts` may hold an alert more than once. */
export function predictUnreadCount(
  unreadCount: number,
  loadedAlerts: Alert[],
  change: ReadStateChange,
): number {
  if (change.scope === "all") return 0;
  if (unreadCount >= MAX_UNREAD_COUNT) return unreadCount;
  const affectedAlerts = loadedAlerts.filter((alert) => isAffected(alert, change));
  const affectedCount = new Set(affectedAlerts.map(({ id }) => id)).size;
  return Math.max(0, unreadCount + (change.read ? -affectedCount : affectedCount));
}
