import { act, screen, within } from "@testing-library/react-native";

import { TYPING_DEBOUNCE_MS } from "@/hooks/search/use-search-bar";

import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";

export function getSearchBox() {
  return screen.getByPlaceholderText("CVE, product or keyword");
}

export function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

export function findChip(name: string | RegExp) {
  return screen.findByRole("checkbox", { name });
}

export async function findDialog() {
  return within(await screen.findByTestId("dialog"));
}

export function waitForDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(TYPING_DEBOUNCE_MS + 50));
}

/** Returns the parameters of the latest search request. */
export function getLastSearch(api: InMemoryApi) {
  return api.getRequests("GET /items/search").at(-1)?.query;
}
