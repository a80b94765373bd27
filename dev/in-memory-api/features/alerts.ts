import type { Alert } from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";
import { buildItem } from "./items";

/** Returns an unread alert whose push was sent. */
export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const item = overrides.item ?? buildItem();
  const createdAt = new Date().toISOString();
  return {
    id: "alert-1",
    ruleId: "rule-1",
    ruleName: "Edge devices",
    orgTeamId: null,
    itemId: item.id,
    item,
    matchReason: "“vpn” in the title",
    isProductMatch: false,
    read: false,
    createdAt,
    deliveries: [{ channel: "push", status: "sent", reason: null, deliveredAt: createdAt }],
    ...overrides,
  };
}

export interface AlertsState {
  alerts: Alert[];
}

export function createAlertsState(): AlertsState {
  return { alerts: [] };
}

function getUnreadAlerts({ alerts }: AlertsState): Alert[] {
  return alerts.filter((alert) => !alert.read);
}

export const alertHandlers: Handlers<AlertsState> = {
  "GET /alerts": ({ state, query }) =>
    getPage(query.get("unread") === "true" ? getUnreadAlerts(state) : state.alerts, query),
  "GET /alerts/unread-count": ({ state }) => ({ count: getUnreadAlerts(state).length }),
  "PATCH /alerts/{id}": ({ state, params, body }) =>
    Object.assign(findById(state.alerts, params.id), body),
  "POST /alerts/read-all": ({ state, query }) => {
    const itemId = query.get("itemId");
    const newestIndex = state.alerts.findIndex(({ id }) => id === query.get("newestAlertId"));
    for (const alert of state.alerts.slice(Math.max(newestIndex, 0))) {
      if (itemId === null || alert.itemId === itemId) alert.read = true;
    }
  },
  "POST /devices": () => {},
  "DELETE /devices/{token}": () => {},
};
