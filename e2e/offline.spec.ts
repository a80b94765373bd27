import type { Page } from "@playwright/test";

import { publishItem } from "./support/dev-controls";
import { API_URL } from "./support/environment";
import { getGatewayCard } from "./support/feed-steps";
import { expect, test } from "./support/fixtures";
import {
  goOffline,
  goOnline,
  injectFault,
  scrollToText,
  waitForStoredItems,
} from "./support/offline";

test("Acceptance check 10: The device goes offline and the app is opened. The cached feed shows with an offline banner.", async ({
  page,
  signUp,
}) => {
  await signUp("/feed");
  await waitForStoredItems(page);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getGatewayCard(page)).toBeVisible();
});

test("an item that was never opened shows its CVE offline, until the connection returns", async ({
  page,
  signUp,
}) => {
  await signUp("/feed");
  await waitForStoredItems(page);
  await goOffline(page);
  await page.reload();

  await getGatewayCard(page).click();
  await expect(page.getByText("Known exploited", { exact: true })).toBeVisible();

  await goOnline(page);
  await expect(page.getByText("You're offline")).toHaveCount(0);
});

for (const [fault, bannerTitle] of [
  ["a hanging server", "This may be out of date"],
  ["a 500", "This may be out of date"],
  ["a login page", "You're offline"],
] as const) {
  test(`against ${fault} the feed shows the stored items, says so and recovers`, async ({
    page,
    signUp,
  }) => {
    await signUp("/feed");
    await waitForStoredItems(page);

    await injectFault(page, fault);
    await page.reload();

    await expect(getGatewayCard(page)).toBeVisible();
    await expect(page.getByText(bannerTitle)).toBeVisible();
    await goOnline(page);
    await expect(page.getByText(/out of date|You're offline/)).toHaveCount(0, { timeout: 30_000 });
  });
}

test("a cut while scrolling ends the list with a notice", async ({ page, signUp }) => {
  await page.route(`${API_URL}/items/offline`, (route) => route.abort());
  await signUp("/feed");
  await expect(getGatewayCard(page)).toBeVisible();

  await goOffline(page);

  await scrollToText(page, "The rest of this list loads when you're back online.");
});

/** Serves Latest ten items a page, so that the stored items span several pages. */
async function shortenPages(page: Page): Promise<void> {
  await page.route(`${API_URL}/items?*`, (route) =>
    route.continue({ url: `${route.request().url()}&limit=10` }),
  );
}

test("a reader among the stored items stays there on reconnecting", async ({ page, signUp }) => {
  const { api } = await signUp("/feed");
  const { data: feed } = await api.GET("/items", { params: { query: { limit: 35 } } });
  const title = feed!.items.at(-1)!.title;
  await waitForStoredItems(page);
  await shortenPages(page);
  await goOffline(page);
  await page.reload();
  await scrollToText(page, title);
  for (let number = 1; number <= 8; number += 1) {
    await publishItem({ title: `Flaw ${number} was published during the flight`, severity: "low" });
  }

  const getRowTop = async () => (await page.getByText(title).first().boundingBox())!.y;
  const offlineRowTop = await getRowTop();

  const pageWithRow = page.waitForResponse(
    async (response) =>
      response.url().includes("cursor=") && (await response.text()).includes(title),
  );
  await goOnline(page);
  await pageWithRow;

  await expect(page.getByText("You're offline")).toHaveCount(0);
  // The banner's removal moves the rows by its own height.
  await expect.poll(async () => Math.abs((await getRowTop()) - offlineRowTop)).toBeLessThan(100);
});

test("returning to the top of the feed shows an item published meanwhile", async ({
  page,
  signUp,
}) => {
  await signUp("/feed");
  await waitForStoredItems(page);
  await page.getByRole("tab", { name: "Products" }).click();
  await publishItem({ title: "Flaw published behind another tab", severity: "low" });

  await expect(async () => {
    await page.getByRole("tab", { name: "Products" }).click();
    await page.getByRole("tab", { name: "Feed" }).click();
    await expect(page.getByText("Flaw published behind another tab")).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test("Back from an item returns to its row", async ({ page, signUp }) => {
  const { api } = await signUp("/feed");
  const { data: feed } = await api.GET("/items", { params: { query: { limit: 10 } } });
  const row = page.getByText(feed!.items.at(-1)!.title).first();
  await scrollToText(page, feed!.items.at(-1)!.title);
  await row.click();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(row).toBeInViewport();
});
