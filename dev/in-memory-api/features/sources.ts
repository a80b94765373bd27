import type { Schemas } from "@/lib/api/types";

import type { Handlers } from "../handler";

type Source = Schemas["Source"];

export function buildSource(fields: Pick<Source, "id" | "name"> & Partial<Source>): Source {
  const updatedAt = new Date().toISOString();
  return {
    shortName: fields.name,
    type: "government",
    feedKind: "rss",
    homepage: `https://${fields.id}.example.com/`,
    status: "ok",
    lastFetchedAt: updatedAt,
    lastSuccessAt: updatedAt,
    publishesItems: true,
    delayKind: null,
    lastError: null,
    ...fields,
  };
}

export interface SourcesState {
  sources: Source[];
}

export function createSourcesState(): SourcesState {
  return {
    sources: [
      buildSource({ id: "bleepingcomputer", name: "BleepingComputer", type: "industry" }),
      buildSource({ id: "cert-eu", name: "CERT-EU", type: "international" }),
      buildSource({ id: "cisa-kev", name: "CISA KEV" }),
      buildSource({ id: "cisco-psirt", name: "Cisco", type: "vendor" }),
      buildSource({ id: "sec", name: "SEC", type: "compliance" }),
    ],
  };
}

export const sourceHandlers: Handlers<SourcesState> = {
  "GET /sources": ({ state }) => ({ items: state.sources, nextCursor: null }),
};
