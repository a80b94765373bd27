import type { ItemDetail, ItemSummary, OfflineItem, Schemas } from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";

/** Returns an unscored article, which is also a valid `ItemSummary`. */
export function buildItem(overrides: Partial<ItemDetail> = {}): ItemDetail {
  const url = "https://advisories.example.com/gateway";
  const publishedAt = new Date(Date.now() - 12 * 60_000).toISOString();
  return {
    id: "item-1",
    storyId: overrides.id ?? "item-1",
    story: null,
    kind: "article",
    isPromotional: false,
    sourceId: "cert-eu",
    sources: [{ id: "cert-eu", name: "CERT-EU", url }],
    title: "Command injection in a VPN gateway",
    headline: null,
    titleCveId: null,
    summary: "An unauthenticated request runs commands as root.",
    url,
    publishedAt,
    publishedDate: null,
    fetchedAt: publishedAt,
    severity: "critical",
    tags: [],
    cveIds: [],
    products: [],
    frameworks: [],
    frameworkNames: [],
    kev: false,
    kevDueDates: [],
    kevDueDate: null,
    cvssScore: null,
    epss: null,
    epssChange: null,
    fixedVersion: null,
    exploitation: "none",
    severityBasis: "Stated by CERT-EU",
    isHidden: false,
    frameworkMatches: [],
    cves: [],
    cveCount: 0,
    cvesNextCursor: null,
    relatedItems: [],
    feedViews: ["latest"],
    sourceTypes: ["international"],
    productNames: [],
    productIds: overrides.products?.map(({ id }) => id) ?? [],
    ...overrides,
  };
}

export function buildOfflineItem(overrides: Partial<OfflineItem> = {}): OfflineItem {
  const item = buildItem(overrides);
  return { ...item, version: item.id, ...overrides };
}

export interface ItemsState {
  items: ItemDetail[];
  offlineItems: OfflineItem[];
  tags: Schemas["Tag"][];
}

export function createItemsState(): ItemsState {
  return {
    items: [],
    offlineItems: [],
    tags: [
      { id: "ransomware", name: "Ransomware" },
      { id: "zero-day", name: "Zero-day" },
      { id: "supply-chain", name: "Supply chain" },
    ],
  };
}

function filterBySeverity(items: ItemSummary[], severities: string[]): ItemSummary[] {
  return items.filter((item) => severities.length === 0 || severities.includes(item.severity));
}

export const itemHandlers: Handlers<ItemsState> = {
  "GET /items": ({ state, query }) =>
    getPage(filterBySeverity(state.items, query.getAll("severity")), query),
  "POST /items/offline": ({ state, body }) => ({
    versions: state.offlineItems.map((item) => item.version),
    items: state.offlineItems.filter((item) => !body.storedVersions.includes(item.version)),
  }),
  "GET /items/{id}": ({ state, params }) => findById(state.items, params.id),
  "GET /cves/{id}/items": ({ state, params, query }) =>
    getPage(
      state.items.filter((item) => item.cveIds.includes(params.id)),
      query,
    ),
  "GET /tags": ({ state }) => ({ items: state.tags, nextCursor: null }),
};
