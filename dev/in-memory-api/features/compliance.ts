import type {
  Acknowledgement,
  ComplianceCounts,
  ComplianceItem,
  Resolution,
  Schemas,
} from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";
import type { FrameworksState } from "./frameworks";
import type { ItemsState } from "./items";
import type { SessionState } from "./session";

interface DashboardCounts {
  totals: ComplianceCounts;
  overdueCount: number;
}

const ZERO_COUNTS: DashboardCounts = {
  totals: { total: 0, open: 0, acknowledged: 0 },
  overdueCount: 0,
};

export interface ComplianceState {
  acknowledgements: Acknowledgement[];
  /** Returned for every period and product scope. */
  dashboardCounts: DashboardCounts;
  /** By framework id. A framework without an entry has counts of 0. */
  frameworkCounts: Record<string, DashboardCounts>;
  /** The items of `GET /compliance/items?status=overdue`. */
  overdueItemIds: string[];
  /** Returned for every item id. */
  itemHistory: Schemas["ItemHistory"];
  taskClosures: Schemas["TaskClosures"];
}

type State = ComplianceState & FrameworksState & ItemsState & SessionState;

export function createComplianceState(): ComplianceState {
  return {
    acknowledgements: [],
    dashboardCounts: ZERO_COUNTS,
    frameworkCounts: {},
    overdueItemIds: [],
    itemHistory: { events: [], linkedTaskCount: 0 },
    taskClosures: { itemCount: 0, frameworks: [] },
  };
}

function findAcknowledgement(state: State, itemId: string): Acknowledgement | null {
  return state.acknowledgements.find((candidate) => candidate.itemId === itemId) ?? null;
}

function deleteAcknowledgement(state: State, itemId: string): void {
  state.acknowledgements = state.acknowledgements.filter((other) => other.itemId !== itemId);
}

function saveAcknowledgement(
  state: State,
  itemId: string,
  { resolution, note = "" }: { resolution: Resolution; note?: string },
): Acknowledgement {
  const author = { userId: state.me.id, userEmail: state.me.email };
  const acknowledgement = {
    itemId,
    resolution,
    note,
    at: new Date().toISOString(),
    taskCount: 0,
    canReopen: true,
    ...author,
  };
  deleteAcknowledgement(state, itemId);
  state.acknowledgements.push(acknowledgement);
  return acknowledgement;
}

/** Lists every stored item with its acknowledgement, filtered only by the `status` parameter. */
function listEntries(state: State, status: string | null): ComplianceItem[] {
  const entries = state.items.map((item) => ({
    item,
    matches: item.frameworkMatches,
    acknowledgement: findAcknowledgement(state, item.id),
  }));
  switch (status) {
    case "open":
      return entries.filter(({ acknowledgement }) => acknowledgement === null);
    case "acknowledged":
      return entries.filter(({ acknowledgement }) => acknowledgement !== null);
    case "overdue":
      return entries.filter(({ item }) => state.overdueItemIds.includes(item.id));
    default:
      return entries;
  }
}

export const complianceHandlers: Handlers<State> = {
  "GET /compliance/dashboard": ({ state, query }) => ({
    days: Number(query.get("days")),
    ...state.dashboardCounts,
    frameworks: state.frameworks.map((framework) => {
      const { totals, overdueCount } = state.frameworkCounts[framework.id] ?? ZERO_COUNTS;
      return { ...framework, last30Days: totals, last90Days: totals, overdueCount };
    }),
  }),
  "GET /compliance/items": ({ state, query }) =>
    getPage(listEntries(state, query.get("status")), query),
  "GET /compliance/export": ({ state }) =>
    ["title", ...state.items.map(({ title }) => title)].join("\r\n"),
  "GET /compliance/items/{id}/acknowledgement": ({ state, params }) => ({
    acknowledgement: findAcknowledgement(state, findById(state.items, params.id).id),
  }),
  "PUT /compliance/items/{id}/acknowledgement": ({ state, params, body }) =>
    saveAcknowledgement(state, params.id, body),
  "DELETE /compliance/items/{id}/acknowledgement": ({ state, params }) =>
    deleteAcknowledgement(state, params.id),
  "GET /compliance/items/{id}/history": ({ state }) => state.itemHistory,
  "POST /compliance/closure-preview": ({ state }) => state.taskClosures,
  "POST /compliance/undo": ({ state, body }) => {
    for (const itemId of body.itemIds) deleteAcknowledgement(state, itemId);
  },
  "POST /compliance/acknowledgements": ({ state, body }) => {
    for (const itemId of body.itemIds) saveAcknowledgement(state, itemId, body);
    return { acknowledgedCount: body.itemIds.length, at: new Date().toISOString() };
  },
};
