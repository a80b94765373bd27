import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, type Href } from "expo-router";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem } from "../dev/in-memory-api/features/items";
import { buildSearchResult } from "../dev/in-memory-api/features/search";
import { createMe } from "./support/account-samples";
import { renderApp } from "./support/render-app";
import { getSearchBox } from "./support/search-screen";
import { advanceTime, pressButton, pullToRefresh } from "./support/user-steps";

const STALE_TITLE = "This may be out of date";

async function navigateTo(route: Href) {
  act(() => router.navigate(route));
  await advanceTime(2000);
}

function renderFeed() {
  const items = [buildItem({ title: "Gateway flaw" })];
  return renderApp({ seed: (api) => void (api.state.items = items) });
}

describe("a screen that regains focus", () => {
  test("shows what changed while another tab was open", async () => {
    const { api } = await renderFeed();
    await navigateTo("/settings");
    api.state.items = [buildItem({ title: "Published meanwhile" })];

    await navigateTo("/feed");

    expect(screen.getByText("Published meanwhile")).toBeOnTheScreen();
  });

  test("shows what changed while a screen covered it", async () => {
    const { api } = await renderFeed();
    await navigateTo("/sources");
    api.state.items = [buildItem({ title: "Published meanwhile" })];

    act(() => router.back());

    expect(await screen.findByText("Published meanwhile")).toBeOnTheScreen();
  });

  test("does not refetch the queries of other screens", async () => {
    const { api } = await renderFeed();

    await navigateTo("/settings");
    await navigateTo("/alerts");

    expect(api.getRequests("GET /items")).toHaveLength(1);
  });
});

test("Organisation opens unlocked when the plan was granted a moment ago", async () => {
  const { api } = await renderApp({ route: "/settings" });
  await advanceTime(2000);
  api.state.me = createMe("enterprise");

  await navigateTo("/organisation");

  expect(await screen.findByRole("button", { name: "Create organisation" })).toBeOnTheScreen();
});

test("a pull refetches every query of the screen", async () => {
  const { api } = await renderApp({ route: "/organisation" });
  await advanceTime();
  api.state.me = createMe("enterprise");

  await pullToRefresh();

  expect(await screen.findByRole("button", { name: "Create organisation" })).toBeOnTheScreen();
});

test("submitting the same search again shows current results", async () => {
  const { api } = await renderApp({ route: "/search?q=vpn" });
  await advanceTime();
  api.state.searchResults = [buildSearchResult()];

  fireEvent(getSearchBox(), "submitEditing");

  expect(await screen.findByText("1 result")).toBeOnTheScreen();
});

describe("a refresh that gets a 500", () => {
  async function failRefresh(failureCount = 1) {
    const app = await renderFeed();
    for (let count = 0; count < failureCount; count += 1) app.api.failNext("GET /items");
    await pullToRefresh();
    return app;
  }

  test("is reported above the loaded items", async () => {
    await failRefresh();

    expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("Gateway flaw")).toBeOnTheScreen();
  });

  test("is repeated by the banner's button", async () => {
    await failRefresh();

    await pressButton("Refresh");

    expect(screen.queryByText(STALE_TITLE)).toBeNull();
  });

  test("is repeated after 2, 4 and 8 seconds, until it succeeds", async () => {
    const { api } = await failRefresh(3);
    const requestCounts = [];

    for (const delayMs of [2000, 2000, 2000, 6000, 2000, 30_000]) {
      await advanceTime(delayMs);
      requestCounts.push(api.getRequests("GET /items").length - 2);
    }

    expect(requestCounts).toEqual([1, 1, 2, 2, 3, 3]);
    expect(screen.queryByText(STALE_TITLE)).toBeNull();
  });

  test("is not reported on another screen", async () => {
    await failRefresh(5);

    await navigateTo("/settings");

    expect(screen.queryByText(STALE_TITLE)).toBeNull();
  });

  test("is reported on a page that is not a list", async () => {
    const { api } = await renderApp({ route: "/settings" });
    api.failNext("GET /me");

    await pullToRefresh();

    expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();
  });
});

test("a rejected request is not repeated", async () => {
  const { api } = await renderApp({ route: "/items/unknown" });

  await advanceTime(10_000);

  expect(api.getRequests("GET /items/{id}")).toHaveLength(1);
});

describe("the Inbox row", () => {
  test("shows an alert that only the polled count reported", async () => {
    const { api } = await renderApp({ route: "/alerts" });
    api.state.alerts = [buildAlert({ item: buildItem({ title: "Gateway flaw" }) })];

    await advanceTime(60_000);

    expect(await screen.findByRole("button", { name: "Inbox, 1 new, Gateway flaw" })).toBeTruthy();
  });

  test("does not show the empty text while it loads", async () => {
    await renderApp({
      route: "/alerts",
      seed: (api) => api.setHandler("GET /alerts", () => new Promise(() => {})),
    });

    expect(screen.getByText("Checking for alerts…")).toBeOnTheScreen();
  });

  test("does not show the empty text after a failed refresh", async () => {
    const { api } = await renderApp({ route: "/alerts" });
    api.failNext("GET /alerts");

    await pullToRefresh();

    expect(screen.getByText("Couldn't check for alerts")).toBeOnTheScreen();
  });
});
