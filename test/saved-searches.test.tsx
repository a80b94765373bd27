import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas, Tier } from "@/lib/api/types";
import { EMPTY_FILTERS } from "@/lib/search/filters";

import { buildSavedSearch } from "../dev/in-memory-api/features/search";
import { renderApp } from "./support/render-app";
import { findButton, findDialog } from "./support/screen-queries";
import { getLastSearch, getSearchBox } from "./support/search-screen";

function renderSavedSearch(tier: Tier, overrides?: Partial<Schemas["SavedSearch"]>) {
  return renderApp({
    route: "/search/saved",
    tier,
    seed: (api) => (api.state.savedSearches = [buildSavedSearch(overrides)]),
  });
}

describe("saving", () => {
  async function renderNamePrompt() {
    const app = await renderApp({ route: "/search?q=vpn&tag=zero-day", tier: "pro" });
    await app.user.press(await findButton("Save search"));
    return app;
  }

  test("a search is saved with its name, query and filters", async () => {
    const { api, user } = await renderNamePrompt();

    await user.type((await findDialog()).getByLabelText("Name"), " flaws");
    await user.press(await findButton("Save"));

    expect(await findButton("Saved")).toBeOnTheScreen();
    expect(api.getRequests("POST /searches")[0]?.body).toEqual({
      name: "vpn flaws",
      query: "vpn",
      filters: { ...EMPTY_FILTERS, tag: ["zero-day"] },
    });
  });

  test("a long query is offered as a name within the length limit", async () => {
    const { user } = await renderApp({ route: `/search?q=${"gateway+".repeat(12)}`, tier: "pro" });

    await user.press(await findButton("Save search"));

    expect((await findDialog()).getByLabelText("Name")).toHaveDisplayValue(
      "gateway ".repeat(7).trim(),
    );
  });

  test("a failed save prompts again with the cause and the typed name", async () => {
    const { api, user } = await renderNamePrompt();
    api.failNext("POST /searches");

    await user.type((await findDialog()).getByLabelText("Name"), " flaws");
    await user.press(await findButton("Save"));

    expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("vpn flaws");
  });

  test("a name edited after a lost response renames the stored search", async () => {
    const { api, user } = await renderNamePrompt();
    api.failNext("POST /searches", { status: 504, code: "unknown", detail: "Gateway timeout." });
    await user.press(await findButton("Save"));
    await screen.findByText("Gateway timeout.");

    await user.type(screen.getByLabelText("Name"), " flaws");
    await user.press(await findButton("Save"));

    await screen.findByText("Search saved");
    const [first, repeat] = api.getRequests("POST /searches");
    expect(repeat.headers.get("idempotency-key")).toBe(first.headers.get("idempotency-key"));
    expect(api.state.savedSearches).toMatchObject([{ name: "vpn flaws" }]);
  });

  test("the limit error navigates to the saved searches", async () => {
    const { api, user, getPathname } = await renderNamePrompt();
    const detail = "Limit reached.";
    api.failNext("POST /searches", { status: 409, code: "saved_search_limit", detail });

    await user.press(await findButton("Save"));
    await screen.findByText(detail);
    await user.press(await findButton("Manage"));

    await waitFor(() => expect(getPathname()).toBe("/search/saved"));
  });

  test("on Free, saving opens the paywall", async () => {
    const { user, getSearchParams } = await renderApp({ route: "/search?q=vpn" });

    await user.press(await findButton("Save search, locked"));

    expect(getSearchParams()).toEqual({ featureId: "saved_searches" });
  });
});

describe("the list", () => {
  test("the counter shows how many of the limit are used", async () => {
    await renderSavedSearch("pro");

    expect(await screen.findByText("1/10 used")).toBeOnTheScreen();
  });

  test("more than 99 new matches are shown as 99+", async () => {
    await renderSavedSearch("pro", { newMatchCount: 100 });

    expect(await screen.findByText("99+ new")).toBeOnTheScreen();
  });

  test("pressing a search runs it in the Search tab", async () => {
    const { api, user } = await renderSavedSearch("pro", {
      filters: { ...EMPTY_FILTERS, days: 7 },
    });

    await user.press(await findButton(/^Gateways/));

    await waitFor(() => expect(getLastSearch(api)?.get("days")).toBe("7"));
    expect(getSearchBox()).toHaveDisplayValue("gateway");
  });

  test("running a search from the initial state resets its new-match count", async () => {
    const { api, user } = await renderApp({
      route: "/search",
      tier: "pro",
      seed: (api) => (api.state.savedSearches = [buildSavedSearch({ newMatchCount: 3 })]),
    });

    await user.press(await findButton(/^Gateways.*3 new$/));

    await waitFor(() => expect(api.getRequests("POST /searches/{id}/run")).toHaveLength(1));
  });

  test("a run whose results fail keeps the new-match count", async () => {
    const { api, user } = await renderSavedSearch("pro", { newMatchCount: 3 });
    const detail = "Too many searches.";
    api.failNext("GET /items/search", { status: 429, code: "rate_limited", detail });

    await user.press(await findButton(/^Gateways/));

    await screen.findByText(detail);
    expect(api.getRequests("POST /searches/{id}/run")).toEqual([]);
  });

  test("a renamed search shows its new name", async () => {
    const { user } = await renderSavedSearch("pro");
    await user.longPress(await findButton(/^Gateways/));
    await user.press((await findDialog()).getByText("Rename"));

    await user.type(await screen.findByLabelText("Name"), " at the edge");
    await user.press(await findButton("Save"));

    expect(await screen.findByText("Gateways at the edge")).toBeOnTheScreen();
  });

  test("a name that was changed elsewhere is shown before it is replaced", async () => {
    const { api, user } = await renderSavedSearch("pro");
    await user.longPress(await findButton(/^Gateways/));
    await user.press((await findDialog()).getByText("Rename"));
    const currentValues = { name: "Edge" };
    api.failNext("PATCH /searches/{id}", { status: 409, code: "edit_conflict", currentValues });

    await user.type(await screen.findByLabelText("Name"), " 2");
    await user.press(await findButton("Save"));

    expect(await screen.findByText(/Name: Edge/)).toBeOnTheScreen();
    expect(api.getRequests("PATCH /searches/{id}")[0]?.body.expected).toEqual({ name: "Gateways" });
  });

  test("deleting the last search, once confirmed, shows the empty state", async () => {
    const { user } = await renderSavedSearch("pro");
    await user.press(await findButton("Options for Gateways"));
    await user.press((await findDialog()).getByText("Delete"));

    await screen.findByText("Delete “Gateways”?");
    await user.press((await findDialog()).getByText("Delete"));

    expect(await screen.findByText("No saved searches")).toBeOnTheScreen();
  });
});

describe("after a downgrade", () => {
  test("renaming opens the paywall", async () => {
    const { user, getSearchParams } = await renderSavedSearch("free", { isReadOnly: true });
    await user.press(await findButton("Options for Gateways"));

    await user.press((await findDialog()).getByText("Rename"));

    await waitFor(() => expect(getSearchParams()).toEqual({ featureId: "saved_searches" }));
  });

  test("a search runs without its locked filters", async () => {
    const filters = { ...EMPTY_FILTERS, minEpss: 0.1 };
    const { api, user } = await renderSavedSearch("free", { isReadOnly: true, filters });

    await user.press(await findButton(/^Gateways/));

    await waitFor(() => expect(String(getLastSearch(api))).toBe("sort=relevance&q=gateway"));
  });
});
