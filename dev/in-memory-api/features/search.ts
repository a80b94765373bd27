import type { Schemas } from "@/lib/api/types";
import { EMPTY_FILTERS } from "@/lib/search/filters";

import { findById, getPage, type Handlers } from "../handler";
import { buildItem } from "./items";

type SearchResult = Schemas["SearchResult"];
type SavedSearch = Schemas["SavedSearch"];

export function buildSearchResult(overrides: Partial<SearchResult> = {}): SearchResult {
  return { ...buildItem(), matchedProducts: [], ...overrides };
}

export function buildSavedSearch(overrides: Partial<SavedSearch> = {}): SavedSearch {
  return {
    id: "search-1",
    name: "Gateways",
    query: "gateway",
    filters: EMPTY_FILTERS,
    createdAt: "2026-01-05T09:00:00.000Z",
    lastRunAt: "2026-01-05T09:00:00.000Z",
    newMatchCount: 0,
    isReadOnly: false,
    lockedFeatureId: null,
    ...overrides,
  };
}

export interface SearchState {
  /** Returned for every query, filtered only by the `severity` parameter. */
  searchResults: SearchResult[];
  /** Replaces fields of every search response. */
  searchPageOverrides: Partial<Schemas["SearchPage"]>;
  exportedCsv: string;
  savedSearches: SavedSearch[];
}

export function createSearchState(): SearchState {
  return { searchResults: [], searchPageOverrides: {}, exportedCsv: "", savedSearches: [] };
}

export const searchHandlers: Handlers<SearchState> = {
  "GET /items/search": ({ state, query }) => {
    const results = state.searchResults.filter(
      ({ severity }) => !query.has("severity") || query.getAll("severity").includes(severity),
    );
    return {
      ...getPage(results, query),
      range: { from: "2025-03-01T12:00:00.000Z", to: "2025-03-31T12:00:00.000Z" },
      isClamped: false,
      terms: [],
      namedCves: [],
      totalCount: results.length,
      isTotalCountCapped: false,
      ...state.searchPageOverrides,
    };
  },
  "GET /items/export": ({ state }) => state.exportedCsv,
  "GET /searches": ({ state }) => ({ items: state.savedSearches, nextCursor: null }),
  "POST /searches": ({ state, body }) => {
    const savedSearch = buildSavedSearch({
      ...body,
      id: `search-${state.savedSearches.length + 1}`,
      filters: { ...EMPTY_FILTERS, ...body.filters },
    });
    state.savedSearches.unshift(savedSearch);
    return savedSearch;
  },
  "PATCH /searches/{id}": ({ state, params, body }) =>
    Object.assign(findById(state.savedSearches, params.id), { name: body.name }),
  "POST /searches/{id}/run": ({ state, params }) =>
    Object.assign(findById(state.savedSearches, params.id), { newMatchCount: 0 }),
  "DELETE /searches/{id}": ({ state, params }) => {
    state.savedSearches = state.savedSearches.filter(({ id }) => id !== params.id);
  },
};
