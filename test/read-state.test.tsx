import { screen } from "@testing-library/react-native";

import type { ItemDetail } from "@/lib/api/types";

import { buildItem } from "../dev/in-memory-api/features/items";
import { buildLeadItem } from "../dev/in-memory-api/features/stories";
import { chooseCardMenuItem, getTimeMinutesAgo } from "./support/feed-steps";
import { renderApp, type RenderAppOptions } from "./support/render-app";
import { findButton } from "./support/screen-queries";
import { advanceTime, pressButton, pullToRefresh } from "./support/user-steps";

const LEAD = buildLeadItem({ id: "lead", storyId: "story", title: "Gateway flaw" });
const CARD_NAME = /^Gateway flaw/;

function renderItems(items: ItemDetail[], options?: RenderAppOptions) {
  return renderApp({ ...options, seed: (api) => void (api.state.items = items) });
}

/** Waits until the cache is written, then closes the app. */
async function closeApp(): Promise<void> {
  await advanceTime(1500);
  screen.unmount();
}

function queryReadCard() {
  return screen.queryByRole("button", { name: /, read$/ });
}

test("an opened story is read", async () => {
  await renderItems([LEAD]);
  await pressButton(CARD_NAME);

  await pressButton("Back");

  expect(queryReadCard()).toBeOnTheScreen();
});

test("a story that a link opened is read after a restart", async () => {
  await renderItems([LEAD], { route: "/items/lead" });
  await closeApp();

  await renderItems([LEAD]);

  expect(queryReadCard()).toBeOnTheScreen();
});

test("Mark unread undoes the read state", async () => {
  await renderItems([LEAD]);
  await chooseCardMenuItem(CARD_NAME, "Mark read");

  await chooseCardMenuItem(CARD_NAME, "Mark unread");

  expect(queryReadCard()).toBeNull();
});

test("a story stays read when another item becomes its lead item", async () => {
  const { api } = await renderItems([LEAD]);
  await chooseCardMenuItem(CARD_NAME, "Mark read");
  api.state.items = [buildLeadItem({ id: "later", storyId: "story", title: "Later report" })];

  await pullToRefresh();

  expect(await findButton(/^Later report.*, read$/)).toBeOnTheScreen();
});

test("a KEV listing makes a read story unread", async () => {
  const { api } = await renderItems([LEAD]);
  await chooseCardMenuItem(CARD_NAME, "Mark read");
  api.state.items = [buildLeadItem(LEAD, { kev: true })];

  await pullToRefresh();

  expect(queryReadCard()).toBeNull();
});

test("an opened record leaves the other records of its story unread in All CVEs", async () => {
  const otherRecord = buildItem({ id: "other", storyId: "story", title: "Other flaw" });
  await renderItems([LEAD, otherRecord], { route: "/feed?view=all_cves" });
  await pressButton(CARD_NAME);

  await pressButton("Back");

  expect(queryReadCard()).toHaveAccessibleName(CARD_NAME);
});

describe("the line of the previous visit", () => {
  const seenItem = buildItem({
    id: "seen",
    title: "Seen flaw",
    publishedAt: getTimeMinutesAgo(90),
  });
  const newItem = buildItem({ id: "new", title: "New flaw", publishedAt: getTimeMinutesAgo(5) });

  beforeEach(async () => {
    await renderItems([seenItem]);
    await closeApp();
    await advanceTime(30 * 60_000);
  });

  test("separates the new cards from those already seen", async () => {
    await renderItems([newItem, seenItem]);

    expect(screen.getAllByText(/^(New flaw|Seen flaw|You were here)/)).toEqual([
      screen.getByText("New flaw"),
      screen.getByText(/^You were here/),
      screen.getByText("Seen flaw"),
    ]);
  });

  test("is absent when nothing is new", async () => {
    await renderItems([seenItem]);

    expect(screen.getByText("Seen flaw")).toBeOnTheScreen();
    expect(screen.queryByText(/^You were here/)).toBeNull();
  });
});
