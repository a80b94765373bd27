import { captureLoadedScreen, captureScreen } from "../support/capture-screen";
import { publishItem } from "../support/dev-controls";
import { API_URL } from "../support/environment";
import {
  enlargeViewport,
  getGatewayCard,
  getRecordGroupCard,
  advanceClockToNextPoll,
} from "../support/feed-steps";
import { expect, test } from "../support/fixtures";
import { goOffline } from "../support/offline";
import { clickButton, getButton } from "../support/page-steps";

const BRIEFING_URL = `${API_URL}/briefing?*`;

test("briefing", async ({ page, signInAs }) => {
  await signInAs("Pro", "/briefing");
  await captureLoadedScreen(page, "briefing");
  await goOffline(page);
  await page.reload();
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
  await captureScreen(page, "briefing-offline");
});

test("briefing states", async ({ page, signInAs }) => {
  await page.route(BRIEFING_URL, () => {});
  await signInAs("Free", "/briefing");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "briefing-loading");

  await page.route(BRIEFING_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await captureLoadedScreen(page, "briefing-error");

  const totals = { newlyExploitedCount: 0, followedCount: 0, newCveCount: 0 };
  await page.route(BRIEFING_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, totals } }),
  );
  await page.reload();
  await captureLoadedScreen(page, "briefing-empty");
});

test("coverage", async ({ page, signInAs }) => {
  await enlargeViewport(page);
  await signInAs("Pro");
  await getGatewayCard(page).click();
  await clickButton(page, "See all coverage");
  await captureLoadedScreen(page, "coverage");
});

test("record group", async ({ page, signInAs }) => {
  await enlargeViewport(page);
  await signInAs("Pro");
  await getRecordGroupCard(page).click();
  await captureLoadedScreen(page, "record-group");
});

test("card menu, new-stories button and read state", async ({ page, signUp }) => {
  await page.clock.install();
  await enlargeViewport(page);
  await signUp();
  await getGatewayCard(page).click({ delay: 800 });
  await captureScreen(page, "card-menu");
  await page.getByTestId("dialog").getByText("Mark read").click();

  await publishItem({ title: "Quillon scheduler leaks its job tokens", severity: "medium" });
  await advanceClockToNextPoll(page);
  await expect(getButton(page, /^\d+ new stor/)).toBeVisible();
  await captureScreen(page, "feed-pill");
  await clickButton(page, /^\d+ new stor/);
  await captureLoadedScreen(page, "feed-visit-line");
});
