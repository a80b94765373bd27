import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { endOfDay, startOfDay, subDays, subHours } from "date-fns";
import { router } from "expo-router";

import type { Tier } from "@/lib/api/types";

import { buildSearchResult } from "../dev/in-memory-api/features/search";
import { renderApp } from "./support/render-app";
import { findButton, findChip } from "./support/screen-queries";
import { getLastSearch } from "./support/search-screen";

const APPLY_BUTTON_NAME = /^Show .*results?$/;

async function renderFilterSheet(tier: Tier, route = "/search") {
  const app = await renderApp({
    route,
    tier,
    seed: (api) => {
      api.state.searchResults = [
        buildSearchResult({ id: "item-1", severity: "critical" }),
        buildSearchResult({ id: "item-2", severity: "high" }),
        buildSearchResult({ id: "item-3", severity: "low" }),
      ];
    },
  });
  await app.user.press(await findButton("Filters"));
  return app;
}

test("the button counts the results of the draft", async () => {
  const { user } = await renderFilterSheet("pro");

  await user.press(await findChip("Critical"));
  await user.press(await findChip("High"));

  expect(await findButton("Show 2 results")).toBeOnTheScreen();
});

test("applied filters become removable chips", async () => {
  const { user } = await renderFilterSheet("pro");
  await user.press(await findChip("Vendor"));
  await user.press(await findChip("10%"));

  await user.press(await findButton(APPLY_BUTTON_NAME));

  expect(await findButton("Remove Vendor")).toBeOnTheScreen();
  expect(await findButton("Remove EPSS 10%+")).toBeOnTheScreen();
});

test("closing the sheet discards the draft", async () => {
  const { user } = await renderFilterSheet("free", "/search?q=vpn");
  await user.press(await findChip("Critical"));

  await user.press(await findButton("Close"));

  expect(await screen.findByText("3 results")).toBeOnTheScreen();
});

test("Reset clears the draft", async () => {
  const { user } = await renderFilterSheet("free", "/search?tag=ransomware");
  expect(await findChip("Ransomware")).toBeChecked();

  await user.press(await findButton("Reset"));

  expect(await findChip("Ransomware")).not.toBeChecked();
});

test("applying no filter lists the whole window", async () => {
  const { user } = await renderFilterSheet("free");

  await user.press(await findButton("Show 3 results"));

  expect(await screen.findByText("3 results")).toBeOnTheScreen();
});

test("on Free, a second severity replaces the first", async () => {
  const { user } = await renderFilterSheet("free");

  await user.press(await findChip("Critical"));
  await user.press(await findChip("High"));

  expect(await findChip("High")).toBeChecked();
  expect(await findChip("Critical")).not.toBeChecked();
});

test.each([
  ["Pick several", "multiple_severities"],
  ["90 days", "search_history"],
  ["10%", "min_epss"],
  ["Public exploit", "min_exploitation"],
  ["HIPAA", "frameworks"],
  ["Exclude words", "exclusions"],
])("on Free, %s opens the paywall for %s", async (label, featureId) => {
  const { user, getSearchParams } = await renderFilterSheet("free");

  await user.press(await screen.findByLabelText(`${label}, locked`));

  expect(getSearchParams()).toEqual({ featureId });
});

test("the draft is preserved across the paywall", async () => {
  const { user } = await renderFilterSheet("free");
  await user.press(await findChip("Vendor"));
  await user.press(await findChip("90 days, locked"));

  act(() => router.back());

  expect(await findChip("Vendor")).toBeChecked();
});

test("a custom range is sent as whole local days", async () => {
  const { api, user } = await renderFilterSheet("free");
  const day = subDays(new Date(), 5);
  await user.press(await findChip("Custom"));

  fireEvent(screen.getByLabelText("From"), "change", day);
  fireEvent(screen.getByLabelText("To"), "change", day);

  await waitFor(() => expect(getLastSearch(api)?.get("to")).toBe(endOfDay(day).toISOString()));
  expect(getLastSearch(api)?.get("from")).toBe(startOfDay(day).toISOString());
});

test("a custom range that ends today is sent without an end", async () => {
  const { api, user } = await renderFilterSheet("free");

  await user.press(await findChip("Custom"));

  await waitFor(() => expect(getLastSearch(api)?.has("from")).toBe(true));
  expect(getLastSearch(api)?.has("to")).toBe(false);
});

test("applying the sheet keeps a locked filter without sending it", async () => {
  const { api, user } = await renderFilterSheet("free", "/search?q=vpn&framework=hipaa");
  await user.press(await findChip("Vendor"));

  await user.press(await findButton(APPLY_BUTTON_NAME));

  expect(await findButton("Remove HIPAA, locked")).toBeOnTheScreen();
  expect(String(getLastSearch(api))).toBe("sourceType=vendor&sort=relevance&q=vpn");
});

test("a date before the window moves to the window's start, with a notice", async () => {
  const { api, user } = await renderFilterSheet("free");
  const expectedStart = startOfDay(subHours(new Date(), 30 * 24)).toISOString();
  await user.press(await findChip("7 days"));
  await user.press(await findChip("Custom"));

  fireEvent(screen.getByLabelText("From"), "change", subDays(new Date(), 60));

  expect(await screen.findByText(/last 30 days, so results start on/)).toBeOnTheScreen();
  await waitFor(() => expect(getLastSearch(api)?.get("from")).toBe(expectedStart));
});

test("a framework can be filtered by match type", async () => {
  const { api, user } = await renderFilterSheet("pro");

  await user.press(await findChip("HIPAA"));
  await user.press(await findChip(/^In scope/));

  await waitFor(() => expect(getLastSearch(api)?.get("matchType")).toBe("scope"));
  expect(getLastSearch(api)?.get("framework")).toBe("hipaa");
});

test("an exclusion that is still being typed is applied", async () => {
  const { user } = await renderFilterSheet("pro");

  await user.type(screen.getByLabelText("Exclude words"), "webinar");
  await user.press(await findButton(APPLY_BUTTON_NAME));

  expect(await findButton("Remove Not “webinar”")).toBeOnTheScreen();
});

test("a rejected exclusion shows the reason beside the field", async () => {
  const { api } = await renderFilterSheet("pro");
  await findButton("Show 3 results");
  const detail = "Keep each exclusion to 80 characters or fewer.";
  const fieldErrors = { "excludeKeyword.0": detail };
  api.failNext("GET /items/search", { status: 400, code: "invalid_request", detail, fieldErrors });

  fireEvent.changeText(screen.getByLabelText("Exclude words"), "x".repeat(81));

  expect(await screen.findByRole("alert")).toHaveTextContent(detail);
});
