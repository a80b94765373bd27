import type { Alert } from "@/lib/api/types";

export type ReadStateChange =
  | { scope: "alert"; alertId: string; read: boolean }
  | { scope: "item"; itemId: string; read: true }
  | { scope: "all"; read: true };

function isAffected(alert: Alert, change: ReadStateChange): boolean {
  if (alert.read === change.read) return false;
  if (change.scope === "alert") return alert.id === change.alertId;
  return change.scope === "all" || alert.itemId === change.itemId;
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
  const affectedAlerts = loadedAlerts.filter((alert) => isAffected(alert, change));
  const affectedCount = new Set(affectedAlerts.map(({ id }) => id)).size;
  return Math.max(0, unreadCount + (change.read ? -affectedCount : affectedCount));
}
