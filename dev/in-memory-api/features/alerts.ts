import type { Alert, InboxEntry } from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";
import { buildItem } from "./items";

/** Returns an unread alert whose push was sent and whose story has no other alert. */
export function buildAlert(overrides: Partial<InboxEntry> = {}): InboxEntry {
  const item = overrides.item ?? buildItem();
  const createdAt = new Date().toISOString();
  const deliveries = overrides.deliveries ?? [
    { channel: "push", status: "sent", reason: null, deliveredAt: createdAt },
  ];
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
    deliveries,
    escalation: null,
    storyId: item.storyId,
    earlierAlerts: [],
    alertCount: 1,
    itemCount: 1,
    ruleCount: 1,
    leadAlert: null,
    latestEscalation: null,
    push: deliveries.find(({ channel }) => channel === "push") ?? null,
    ...overrides,
  };
}

export interface AlertsState {
  alerts: InboxEntry[];
  /** The rows of `GET /alerts/{id}/earlier`. */
  earlierAlerts: Alert[];
}

export function createAlertsState(): AlertsState {
  return { alerts: [], earlierAlerts: [] };
}

function getUnreadAlerts({ alerts }: AlertsState): InboxEntry[] {
  return alerts.filter((alert) => !alert.read);
}

export const alertHandlers: Handlers<AlertsState> = {
  "GET /alerts": ({ state, query }) =>
    getPage(query.get("unread") === "true" ? getUnreadAlerts(state) : state.alerts, query),
  "GET /alerts/unread-count": ({ state }) => ({ count: getUnreadAlerts(state).length }),
  "PATCH /alerts/{id}": ({ state, params, body }) =>
    Object.assign(findById(state.alerts, params.id), body),
  "GET /alerts/{id}/earlier": ({ state, query }) => getPage(state.earlierAlerts, query),
  "DELETE /alerts/{id}": ({ state, params }) => {
    state.alerts = state.alerts.filter(({ id }) => id !== params.id);
  },
  "POST /alerts/read-all": ({ state, query }) => {
    const itemId = query.get("itemId");
    for (const alert of state.alerts) {
      if (itemId === null || alert.itemId === itemId) alert.read = true;
    }
  },
  "POST /devices": () => {},
  "DELETE /devices/{token}": () => {},
};
