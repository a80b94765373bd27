import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import type { ItemDetail, Tier } from "@/lib/api/types";

import { buildItem } from "../dev/in-memory-api/features/items";
import { renderApp } from "./support/render-app";
import { getChip, getDialog } from "./support/screen-queries";
import { advanceTime } from "./support/user-steps";

const ITEMS = [
  buildItem({ id: "critical", title: "Gateway flaw", severity: "critical" }),
  buildItem({ id: "high", title: "Mail flaw", severity: "high" }),
  buildItem({ id: "low", title: "Printer flaw", severity: "low" }),
];

function renderFeed(items: ItemDetail[] = ITEMS, tier: Tier = "free") {
  return renderApp({ tier, seed: (api) => (api.state.items = items) });
}

function listTitles() {
  return ITEMS.map(({ title }) => title).filter((title) => screen.queryByText(title));
}

test("pressing a card opens its item", async () => {
  const { user, getPathname } = await renderFeed();

  await user.press(await screen.findByRole("button", { name: /^Mail flaw/ }));

  expect(getPathname()).toBe("/items/high");
});

test("the header menu switches the view", async () => {
  const { api, user } = await renderFeed();

  await user.press(screen.getByRole("button", { name: "Views" }));
  await user.press(getDialog().getByText("Exploited"));

  expect(await screen.findByRole("heading", { name: "Exploited" })).toBeOnTheScreen();
  expect(api.getRequests("GET /items").at(-1)?.query.get("feedView")).toBe("exploited");
});

test("a second severity replaces the first for a Free user, without the paywall", async () => {
  const { user, getPathname } = await renderFeed();

  await user.press(getChip("Critical"));
  await user.press(getChip("High"));

  await waitFor(() => expect(listTitles()).toEqual(["Mail flaw"]));
  expect(getChip("Critical")).not.toBeChecked();
  expect(getPathname()).toBe("/feed");
});

test("the locked chip offers a Free user several severities", async () => {
  const { user, getSearchParams } = await renderFeed();

  await user.press(await screen.findByRole("button", { name: "Pick several, locked" }));

  expect(getSearchParams()).toEqual({ featureId: "multiple_severities" });
});

test("a Pro user combines severities", async () => {
  const { user } = await renderFeed(ITEMS, "pro");

  await user.press(getChip("High"));
  await user.press(getChip("Critical"));

  await waitFor(() => expect(listTitles()).toEqual(["Gateway flaw", "Mail flaw"]));
});

test("an expired subscription keeps the highest of several severities", async () => {
  const { api, user } = await renderFeed(ITEMS, "pro");
  await user.press(getChip("High"));
  api.state.me.limits.featureIds = [];
  api.failNext("GET /items", { status: 403, code: "tier_limit", detail: "This needs Pro." });

  await user.press(getChip("Critical"));

  await waitFor(() => expect(listTitles()).toEqual(["Gateway flaw"]));
});

test("an empty severity offers all severities", async () => {
  const { user } = await renderFeed();
  await user.press(getChip("Medium"));

  await user.press(await screen.findByRole("button", { name: "Show all severities" }));

  await waitFor(() => expect(listTitles()).toHaveLength(3));
});

test("a failed load can be retried", async () => {
  const { user } = await renderApp({
    seed: (api) => {
      api.state.items = ITEMS;
      api.failNext("GET /items");
    },
  });

  await user.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Gateway flaw")).toBeOnTheScreen();
});

test("pulling down shows new items", async () => {
  const { api } = await renderFeed();
  api.state.items = [buildItem({ id: "new", title: "New flaw" })];

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("New flaw")).toBeOnTheScreen();
});

test("returning to the foreground shows new items", async () => {
  const { api } = await renderFeed();
  act(() => focusManager.setFocused(false));
  api.state.items = [buildItem({ id: "new", title: "New flaw" })];
  await advanceTime(31_000);

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText("New flaw")).toBeOnTheScreen();
});
