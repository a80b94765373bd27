import { screen } from "@testing-library/react-native";

import { buildItem } from "../dev/in-memory-api/features/items";
import { getTimeMinutesAgo, scrollToRow } from "./support/feed-steps";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";
import { advanceTime, pressButton, returnToForeground } from "./support/user-steps";

const POLL_INTERVAL_MS = 60_000;

function buildItems(prefix: string, count: number, minutesAgo: number) {
  const publishedAt = getTimeMinutesAgo(minutesAgo);
  return Array.from({ length: count }, (_, index) =>
    buildItem({
      id: `${prefix}-${index}`,
      title: `${prefix} flaw ${index}`,
      publishedAt,
    }),
  );
}

/** Shows the feed, then seeds `newItemCount` newer items. */
async function renderOutdatedFeed(newItemCount: number) {
  const app = await renderApp({
    seed: (api) => void (api.state.items = buildItems("Old", 10, 90)),
  });
  app.api.state.items.unshift(...buildItems("New", newItemCount, 1));
  return app;
}

test("newer stories are counted in the pill and not inserted", async () => {
  await renderOutdatedFeed(2);

  await advanceTime(POLL_INTERVAL_MS);

  expect(await findButton("2 new stories")).toBeOnTheScreen();
  expect(screen.queryByText("New flaw 0")).toBeNull();
});

test("the pill shows the newer stories and disappears", async () => {
  await renderOutdatedFeed(1);
  await advanceTime(POLL_INTERVAL_MS);

  await pressButton("1 new story");

  expect(screen.getByText("New flaw 0")).toBeOnTheScreen();
  expect(screen.queryByText("1 new story")).toBeNull();
});

test("more than a page of newer stories is shown as a lower bound", async () => {
  await renderOutdatedFeed(25);

  await advanceTime(POLL_INTERVAL_MS);

  expect(await findButton("20+ new stories")).toBeOnTheScreen();
});

test("an unchanged feed has no pill", async () => {
  const { api } = await renderOutdatedFeed(0);

  await advanceTime(POLL_INTERVAL_MS + 500);

  expect(api.getRequests("GET /items")).toHaveLength(2);
  expect(screen.queryByRole("button", { name: /new stor/ })).toBeNull();
});

test("a return to the app leaves the rows of a scrolled list unchanged", async () => {
  await renderOutdatedFeed(2);
  await scrollToRow(2);
  await advanceTime(POLL_INTERVAL_MS);

  await returnToForeground();

  expect(await findButton("2 new stories")).toBeOnTheScreen();
  expect(screen.queryByText("New flaw 0")).toBeNull();
});

test("a covered feed is not polled", async () => {
  const { api } = await renderOutdatedFeed(0);
  await pressButton(/^Old flaw 0/);

  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(api.getRequests("GET /items")).toHaveLength(1);
});
