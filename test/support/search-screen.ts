import { screen } from "@testing-library/react-native";

import { TYPING_DEBOUNCE_MS } from "@/hooks/search/use-search-bar";

import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";
import { advanceTime } from "./user-steps";

export function getSearchBox() {
  return screen.getByPlaceholderText("CVE, product or keyword");
}

export function waitForDebounce() {
  return advanceTime(TYPING_DEBOUNCE_MS + 50);
}

/** Returns the parameters of the latest search request. */
export function getLastSearch(api: InMemoryApi) {
  return api.getRequests("GET /items/search").at(-1)?.query;
}
