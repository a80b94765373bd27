import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { format } from "date-fns";

import type { Tier } from "@/lib/api/types";

import { buildSearchResult } from "../dev/in-memory-api/features/search";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";

const CSV_TEXT = "title\r\nGateway flaw\r\n";

function renderResults(tier: Tier, seed?: (api: InMemoryApi) => void) {
  return renderApp({
    route: "/search?q=vpn&tag=zero-day",
    tier,
    seed: (api) => {
      api.state.searchResults = [buildSearchResult()];
      api.state.exportedCsv = CSV_TEXT;
      seed?.(api);
    },
  });
}

function addTruncationHeaders(api: InMemoryApi) {
  const originalFetch = api.fetch;
  api.fetch = async (url, init) => {
    const response = await originalFetch(url, init);
    response.headers.set("X-Truncated", "true");
    response.headers.set("X-Row-Count", "5000");
    return response;
  };
}

test.each([
  ["with", `\uFEFF${CSV_TEXT}`],
  ["without", CSV_TEXT],
])("a response %s a byte order mark is shared as a dated file with one", async (_, csvText) => {
  const { user, services } = await renderResults("pro", (api) => (api.state.exportedCsv = csvText));

  await user.press(await findButton("Export CSV"));

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: `sevline-search-${format(new Date(), "yyyy-MM-dd")}.csv`,
      mimeType: "text/csv",
      content: `\uFEFF${CSV_TEXT}`,
    }),
  );
});

test("the export uses the query and filters of the results", async () => {
  const { api, user } = await renderResults("pro");

  await user.press(await findButton("Export CSV"));

  await waitFor(() =>
    expect(String(api.getRequests("GET /items/export")[0]?.query)).toBe(
      "tag=zero-day&sort=relevance&q=vpn",
    ),
  );
});

test("the button is busy while the file downloads", async () => {
  const { api, user } = await renderResults("pro");
  api.setHandler("GET /items/export", () => new Promise(() => {}));

  await user.press(await findButton("Export CSV"));

  expect(await findButton("Exporting…")).toBeBusy();
});

test("a double tap exports once", async () => {
  const { api, services } = await renderResults("pro");
  const button = await findButton("Export CSV");

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  expect(api.getRequests("GET /items/export")).toHaveLength(1);
});

test("a truncated file requires confirmation before it is shared", async () => {
  const { user, services } = await renderResults("pro", addTruncationHeaders);

  await user.press(await findButton("Export CSV"));
  await screen.findByText("The file stops at 5,000 rows");
  await user.press(await findButton("Share file"));

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
});

test("a failed export shows the cause and shares nothing", async () => {
  const { user, services } = await renderResults("pro", (api) => api.failNext("GET /items/export"));

  await user.press(await findButton("Export CSV"));

  expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test("on Free, exporting opens the paywall", async () => {
  const { user, getSearchParams } = await renderResults("free");

  await user.press(await findButton("Export CSV, locked"));

  expect(getSearchParams()).toEqual({ featureId: "csv_export" });
});
