import type { Briefing, BriefingItem, ItemDetail, ItemSummary, Story } from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";
import { buildItem, type ItemsState } from "./items";

/** Returns the lead item of a story of two articles. */
export function buildLeadItem(
  overrides: Partial<ItemDetail> = {},
  storyOverrides: Partial<Story> = {},
): ItemDetail {
  const item = buildItem(overrides);
  const story: Story = {
    itemCount: 2,
    sources: [
      { id: "cert-eu", name: "CERT-EU" },
      { id: "the-record", name: "The Record" },
    ],
    cveCount: 0,
    criticalCveCount: 0,
    isRecordGroup: false,
    updatedAt: item.publishedAt,
    kev: false,
    kevDueDates: [],
    exploitation: "none",
    cvssScore: null,
    epss: null,
    products: [],
    productIds: storyOverrides.products?.map(({ id }) => id) ?? [],
    ...storyOverrides,
  };
  return { ...item, story };
}

export interface StoriesState {
  /** By the `hours` parameter. */
  briefingItems: Record<string, BriefingItem[]>;
  briefingTotals: Briefing["totals"];
  /** By item id. */
  coverage: Record<string, ItemSummary[]>;
}

export function createStoriesState(): StoriesState {
  return {
    briefingItems: {},
    briefingTotals: { newlyExploitedCount: 0, followedCount: 0, newCveCount: 0 },
    coverage: {},
  };
}

export const storyHandlers: Handlers<StoriesState & ItemsState> = {
  "GET /briefing": ({ state, query }) => ({
    ...getPage(state.briefingItems[query.get("hours") ?? "24"] ?? [], query),
    totals: state.briefingTotals,
  }),
  "GET /items/{id}/coverage": ({ state, params, query }) =>
    getPage(state.coverage[findById(state.items, params.id).id] ?? [], query),
};
