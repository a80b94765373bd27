import { screen } from "@testing-library/react-native";

import { EMPTY_FILTERS } from "@/lib/search/filters";

import { buildSavedSearch, buildSearchResult } from "../dev/in-memory-api/features/search";
import { FORTIOS, seedProductNames, seedProducts } from "./support/product-samples";
import { renderApp, type RenderAppOptions } from "./support/render-app";
import { getLastSearch } from "./support/search-screen";
import { advanceTime, enterText, pressButton, pressCheckbox } from "./support/user-steps";

async function renderSearch(route: string, options: RenderAppOptions = {}) {
  const app = await renderApp({
    route,
    ...options,
    seed(api) {
      seedProducts(api, [FORTIOS]);
      seedProductNames(api, { fortigate: FORTIOS });
      api.state.searchResults = [buildSearchResult()];
      options.seed?.(api);
    },
  });
  await advanceTime();
  return app;
}

test("Free filters by a followed product", async () => {
  const { api } = await renderSearch("/search");
  await pressButton("Filters");
  await pressCheckbox("FortiOS");
  await pressButton(/^Show .*results?$/);

  expect(getLastSearch(api)?.getAll("productId")).toEqual(["fortios"]);
});

test("a product found in the sheet becomes a named chip", async () => {
  await renderSearch("/search");
  await pressButton("Filters");
  await enterText("Find a product", "jen");
  await pressButton("Jenkins");
  await pressButton(/^Show .*results?$/);

  expect(screen.getByRole("button", { name: "Remove Jenkins" })).toBeOnTheScreen();
});

test("removing a linked product's chip removes its filter", async () => {
  const { api } = await renderSearch("/search?q=bypass&product=jenkins");
  await pressButton("Remove Jenkins");

  expect(getLastSearch(api)?.has("productId")).toBe(false);
});

test("a saved search shows its products", async () => {
  const filters = { ...EMPTY_FILTERS, productId: ["fortios", "openssl"] };
  await renderSearch("/search/saved", {
    tier: "pro",
    seed: (api) => void (api.state.savedSearches = [buildSavedSearch({ query: "", filters })]),
  });

  expect(await screen.findByText("FortiOS · OpenSSL")).toBeOnTheScreen();
});

test("the export keeps the product filter", async () => {
  const { api } = await renderSearch("/search?product=fortios", { tier: "pro" });
  await pressButton(/^Export/);

  expect(api.getRequests("GET /items/export")[0]?.query.getAll("productId")).toEqual(["fortios"]);
});

test("a query that is a product's name opens it", async () => {
  const { getPathname } = await renderSearch("/search?q=fortigate");
  await pressButton(/^FortiOS, /);

  expect(getPathname()).toBe("/products/fortios");
});

test("the named product's filter replaces the query", async () => {
  const { api } = await renderSearch("/search?q=fortigate");
  await pressButton(/^Show only what affects it/);

  expect(getLastSearch(api)?.getAll("productId")).toEqual(["fortios"]);
  expect(getLastSearch(api)?.get("q")).toBe("");
});

test("a query that only contains a product's name offers none", async () => {
  await renderSearch("/search?q=fortigate%20and%20ransomware");

  expect(screen.queryByText("Show only what affects it")).toBeNull();
});
