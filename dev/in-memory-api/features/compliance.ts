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

export interface ComplianceState {
  acknowledgements: Acknowledgement[];
  /** Of every item. */
  itemHistory: Schemas["ItemHistory"];
  taskClosures: Schemas["TaskClosures"];
}

type State = ComplianceState & FrameworksState & ItemsState & SessionState;

export function createComplianceState(): ComplianceState {
  return {
    acknowledgements: [],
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

/** Periods are ignored, and every open item with a KEV due date is overdue. */
function listEntries(
  state: State,
  frameworkId: string | null,
  status: string | null,
): ComplianceItem[] {
  return state.items
    .map((item) => ({
      item,
      matches: item.frameworkMatches.filter(({ id }) => frameworkId === null || id === frameworkId),
      acknowledgement: findAcknowledgement(state, item.id),
    }))
    .filter(({ matches }) => matches.length > 0)
    .filter(({ item }) => status !== "overdue" || item.kevDueDates.length > 0)
    .filter(
      ({ acknowledgement }) =>
        status === "all" || (status === "acknowledged") === (acknowledgement !== null),
    );
}

function countEntries(state: State, frameworkId: string | null): ComplianceCounts {
  const total = listEntries(state, frameworkId, "all").length;
  const open = listEntries(state, frameworkId, "open").length;
  return { total, open, acknowledged: total - open };
}

export const complianceHandlers: Handlers<State> = {
  "GET /compliance/dashboard": ({ state, query }) => ({
    days: Number(query.get("days")),
    totals: countEntries(state, null),
    overdueCount: listEntries(state, null, "overdue").length,
    frameworks: state.frameworks.map((framework) => ({
      ...framework,
      last30Days: countEntries(state, framework.id),
      last90Days: countEntries(state, framework.id),
      overdueCount: listEntries(state, framework.id, "overdue").length,
    })),
  }),
  "GET /compliance/items": ({ state, query }) =>
    getPage(listEntries(state, query.get("framework"), query.get("status")), query),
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
    const openItemIds = body.itemIds.filter((itemId) => !findAcknowledgement(state, itemId));
    for (const itemId of openItemIds) saveAcknowledgement(state, itemId, body);
    return { acknowledgedCount: openItemIds.length, at: new Date().toISOString() };
  },
};
