import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { loadRecentQueries, saveRecentQueries } from "@/lib/search/recent-queries";

import { buildItem } from "../dev/in-memory-api/features/items";
import { buildSearchResult } from "../dev/in-memory-api/features/search";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { createMe } from "./support/account-samples";
import { renderApp } from "./support/render-app";
import { findButton, findChip } from "./support/screen-queries";
import { getLastSearch, getSearchBox, waitForDebounce } from "./support/search-screen";

const RESULT_NAME = /^Command injection in a VPN gateway/;

function seedResult(api: InMemoryApi) {
  api.state.searchResults = [buildSearchResult()];
}

describe("results", () => {
  test("typing sends one request after a pause", async () => {
    const { api, user } = await renderApp({ route: "/search", seed: seedResult });

    await user.type(getSearchBox(), "vpn");
    await waitForDebounce();

    expect(await findButton(RESULT_NAME)).toBeOnTheScreen();
    expect(api.getRequests("GET /items/search").map(({ query }) => query.get("q"))).toEqual([
      "vpn",
    ]);
  });

  test("the header has the count and the range that the server searched", async () => {
    await renderApp({ route: "/search?q=vpn", seed: seedResult });

    expect(await screen.findByText("1 result")).toBeOnTheScreen();
    expect(screen.getByText(/Mar 2025 – .* 2025/)).toBeOnTheScreen();
  });

  test("the previous results stay while new ones load", async () => {
    const { api } = await renderApp({ route: "/search?q=vpn", seed: seedResult });
    await findButton(RESULT_NAME);
    api.setHandler("GET /items/search", () => new Promise(() => {}));

    fireEvent.changeText(getSearchBox(), "router");
    await waitForDebounce();

    expect(getLastSearch(api)?.get("q")).toBe("router");
    expect(screen.getByRole("button", { name: RESULT_NAME })).toBeOnTheScreen();
  });

  test("a match outside the title shows the summary", async () => {
    await renderApp({
      route: "/search?q=root",
      seed(api) {
        seedResult(api);
        api.state.searchPageOverrides = { terms: [{ words: ["root"], isPrefix: true }] };
      },
    });

    expect(await screen.findByText(/runs commands as root/)).toBeOnTheScreen();
  });

  test("a framework match shows the words that caused it", async () => {
    const match = { id: "hipaa", matchType: "scope" as const, evidence: "hospital", control: null };
    await renderApp({
      route: "/search?framework=hipaa",
      tier: "pro",
      seed: (api) => (api.state.searchResults = [buildSearchResult({ frameworkMatches: [match] })]),
    });

    expect(await screen.findByText("In scope: hospital")).toBeOnTheScreen();
  });

  test("the sort menu changes the order", async () => {
    const { api, user } = await renderApp({ route: "/search?q=vpn", seed: seedResult });

    await user.press(await findButton("Sort by, Best match"));
    await user.press(await findChip("Highest EPSS"));

    await waitFor(() => expect(getLastSearch(api)?.get("sort")).toBe("epss"));
  });

  test("without a query, the sort menu does not offer the best match", async () => {
    const { user } = await renderApp({ route: "/search?tag=zero-day", seed: seedResult });

    await user.press(await findButton("Sort by, Newest"));

    expect(await findChip("Highest EPSS")).toBeOnTheScreen();
    expect(screen.queryByText("Best match")).toBeNull();
  });

  test("no results offers to clear the filters and keeps the query", async () => {
    const { api, user } = await renderApp({ route: "/search?q=vpn&tag=ransomware" });
    await screen.findByText("Widen dates or severities");

    await user.press(await findButton("Clear filters"));

    await waitFor(() => expect(String(getLastSearch(api))).toBe("sort=relevance&q=vpn"));
  });

  test("no results without a filter does not advise widening one", async () => {
    await renderApp({ route: "/search?q=vpn" });

    expect(await screen.findByText("No results")).toBeOnTheScreen();
    expect(screen.queryByText("Widen dates or severities")).toBeNull();
  });

  test("a search past the usage limit shows the server's explanation", async () => {
    const detail = "Too many searches in a short time. Wait a moment, then try again.";
    await renderApp({
      route: "/search?q=vpn",
      seed: (api) =>
        api.failNext("GET /items/search", { status: 429, code: "rate_limited", detail }),
    });

    expect(await screen.findByText(detail)).toBeOnTheScreen();
  });

  test("a rejected query shows the reason instead of a retry", async () => {
    const detail = "Keep your search to 300 characters or fewer.";
    await renderApp({
      route: "/search?q=vpn",
      seed: (api) =>
        api.failNext("GET /items/search", { status: 400, code: "invalid_request", detail }),
    });

    expect(await screen.findByText(detail)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  test("a failed search can be retried", async () => {
    const { user } = await renderApp({
      route: "/search?q=vpn",
      seed: (api) => {
        seedResult(api);
        api.failNext("GET /items/search");
      },
    });

    await user.press(await findButton("Try again"));

    expect(await findButton(RESULT_NAME)).toBeOnTheScreen();
  });
});

describe("links", () => {
  test("the same link works again after its filter was removed", async () => {
    const { user } = await renderApp({ route: "/search?tag=zero-day" });
    await user.press(await findButton("Remove Zero-day"));
    await screen.findByText("Suggested");

    act(() => router.navigate("/search?tag=zero-day"));

    expect(await findButton("Remove Zero-day")).toBeOnTheScreen();
  });

  test("a tag on an opened result replaces the search", async () => {
    const { api, user } = await renderApp({ route: "/search?q=vpn", seed: seedResult });
    api.state.items = [buildItem({ tags: ["zero-day"] })];
    await user.press(await findButton(RESULT_NAME));

    await user.press(await findButton("Zero-day"));

    await waitFor(() => expect(String(getLastSearch(api))).toBe("tag=zero-day&sort=date&q="));
  });

  test("a locked filter is shown but not sent", async () => {
    const { api } = await renderApp({ route: "/search?framework=hipaa", seed: seedResult });

    await findButton(RESULT_NAME);

    expect(await findButton("Remove HIPAA, locked")).toBeOnTheScreen();
    expect(getLastSearch(api)?.has("framework")).toBe(false);
  });

  test("a downgrade that is not cached yet reloads the tier and shows results", async () => {
    const { api } = await renderApp({ route: "/search", tier: "pro", seed: seedResult });
    api.state.me = createMe("free");
    api.failNext("GET /items/search", { status: 403, code: "tier_limit", detail: "Needs Pro." });

    act(() => router.navigate("/search?framework=hipaa"));

    expect(await findButton(RESULT_NAME)).toBeOnTheScreen();
    expect(screen.getByText(/Locked filters need Pro/)).toBeOnTheScreen();
  });
});

describe("recent queries", () => {
  test("a submitted query is listed in the initial state", async () => {
    const { user } = await renderApp({ route: "/search" });

    await user.type(getSearchBox(), "openssl", { submitEditing: true });
    await user.clear(getSearchBox());

    expect(await findButton("openssl")).toBeOnTheScreen();
  });

  test("opening a result records the query", async () => {
    const { user } = await renderApp({ route: "/search?q=vpn", seed: seedResult });

    await user.press(await findButton(RESULT_NAME));

    await waitFor(async () => expect(await loadRecentQueries("user-1")).toEqual(["vpn"]));
  });

  test("removing a query keeps the others", async () => {
    await saveRecentQueries("user-1", ["openssl", "log4j"]);
    const { user } = await renderApp({ route: "/search" });

    await user.press(await findButton("Remove openssl"));

    await waitFor(() => expect(screen.queryByText("openssl")).toBeNull());
    expect(await loadRecentQueries("user-1")).toEqual(["log4j"]);
  });

  test("another account's queries are not listed", async () => {
    await saveRecentQueries("user-1", ["log4j"]);
    await saveRecentQueries("user-2", ["openssl"]);
    await renderApp({ route: "/search" });

    await findButton("log4j");

    expect(screen.queryByText("openssl")).toBeNull();
  });

  test("the end of the session removes the queries from the device", async () => {
    await saveRecentQueries("user-1", ["openssl"]);
    const unauthorized = { status: 401, code: "unauthorized", detail: "Sign in again." };

    await renderApp({
      route: "/search",
      seed: (api) => {
        api.failNext("GET /searches", unauthorized);
        api.failNext("POST /auth/refresh", unauthorized);
      },
    });

    await waitFor(async () => expect(await loadRecentQueries("user-1")).toEqual([]));
  });
});
