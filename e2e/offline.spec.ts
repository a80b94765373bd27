import type { Page } from "@playwright/test";

import { publishItem } from "./support/dev-controls";
import { API_URL } from "./support/environment";
import { getGatewayCard } from "./support/feed-steps";
import { expect, test } from "./support/fixtures";
import { buildUniqueTitle } from "./support/item-steps";
import {
  goOffline,
  goOnline,
  injectFault,
  scrollToText,
  waitForStoredItems,
} from "./support/offline";

test("an offline launch shows the cached feed with an offline banner", async ({ page, signUp }) => {
  await signUp("/feed");
  await waitForStoredItems(page);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getGatewayCard(page)).toBeVisible();
});

test("an item that was never opened shows its CVE offline", async ({ page, signUp }) => {
  await signUp("/feed");
  await waitForStoredItems(page);
  await goOffline(page);
  await page.reload();

  await getGatewayCard(page).click();

  await expect(page.getByText("Known exploited", { exact: true })).toBeVisible();
});

for (const [fault, bannerTitle] of [
  ["a timeout", "This may be out of date"],
  ["an HTTP 500", "This may be out of date"],
  ["a captive portal", "You're offline"],
] as const) {
  test(`the cached feed has a banner only during ${fault}`, async ({ page, signUp }) => {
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

test("a disconnection while scrolling ends the list with a notice", async ({ page, signUp }) => {
  await page.route(`${API_URL}/items/offline`, (route) => route.abort());
  await signUp("/feed");
  await expect(getGatewayCard(page)).toBeVisible();

  await goOffline(page);

  await scrollToText(page, "The rest of this list loads when you're back online.");
});

/** Limits the feed to 10 items per page, so that the stored items span several pages. */
async function limitPageSize(page: Page): Promise<void> {
  await page.route(`${API_URL}/items?*`, (route) =>
    route.continue({ url: `${route.request().url()}&limit=10` }),
  );
}

test("a reconnection keeps the scroll position among the stored items", async ({
  page,
  signUp,
}) => {
  const { api } = await signUp("/feed");
  const { data: feed } = await api.GET("/items", { params: { query: { limit: 35 } } });
  const title = feed!.items.at(-1)!.title;
  await waitForStoredItems(page);
  await limitPageSize(page);
  await goOffline(page);
  await page.reload();
  await scrollToText(page, title);
  for (let index = 0; index < 8; index += 1) {
    await publishItem({ title: buildUniqueTitle("Published while offline"), severity: "low" });
  }

  const getRowTop = async () => (await page.getByText(title).first().boundingBox())!.y;
  const offlineRowTop = await getRowTop();

  const responseWithRow = page.waitForResponse(
    async (response) =>
      response.url().includes("cursor=") && (await response.text()).includes(title),
  );
  await goOnline(page);
  await responseWithRow;

  await expect(page.getByText("You're offline")).toHaveCount(0);
  // Removing the banner shifts the rows by its height.
  await expect.poll(async () => Math.abs((await getRowTop()) - offlineRowTop)).toBeLessThan(100);
});

test("the feed refetches on focus when it is scrolled to the top", async ({ page, signUp }) => {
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

test("Back from an item restores the scroll position", async ({ page, signUp }) => {
  const { api } = await signUp("/feed");
  const { data: feed } = await api.GET("/items", { params: { query: { limit: 10 } } });
  const row = page.getByText(feed!.items.at(-1)!.title).first();
  await scrollToText(page, feed!.items.at(-1)!.title);
  await row.click();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(row).toBeInViewport();
});
