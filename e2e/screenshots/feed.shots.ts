import type { Page } from "@playwright/test";

import { captureLoadedScreen, captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

const FEED_URL = `${API_URL}/items?*`;
const LONG_SCREEN_HEIGHT = 1700;

async function selectView(page: Page, title: string): Promise<void> {
  await page.getByRole("button", { name: "Views" }).click();
  await page.getByTestId("dialog").getByText(title).click();
}

test("feed views", async ({ page, signInAs }) => {
  await signInAs("Free");
  await captureLoadedScreen(page, "feed");
  await page.getByRole("button", { name: "Views" }).click();
  await captureScreen(page, "feed-menu");
  await page.getByTestId("dialog").getByText("Exploited").click();
  await captureLoadedScreen(page, "feed-exploited");
  await selectView(page, "Regulatory");
  await captureLoadedScreen(page, "feed-regulatory");
  await selectView(page, "Rising EPSS");
  await captureLoadedScreen(page, "rising-epss");
  await page.getByRole("button", { name: "About EPSS" }).click();
  await expect(page.getByRole("button", { name: "Read more at first.org" })).toBeInViewport();
  await captureScreen(page, "epss-info");
});

test("feed states", async ({ page, signInAs }) => {
  await page.route(FEED_URL, () => {});
  await signInAs("Free");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "feed-loading");

  await page.route(FEED_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.getByRole("checkbox", { name: "Low" }).click();
  await captureLoadedScreen(page, "feed-empty");

  await page.route(FEED_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await page.getByRole("checkbox", { name: "High" }).click();
  await captureLoadedScreen(page, "feed-error");
});

test("item detail", async ({ page, signInAs }) => {
  await signInAs("Pro", "/cves/CVE-2026-900101");
  await captureLoadedScreen(page, "cve", LONG_SCREEN_HEIGHT);
  await page.getByRole("button", { name: /CISA KEV/ }).click();
  await captureLoadedScreen(page, "item");
  await captureScreen(page, "item-whole", LONG_SCREEN_HEIGHT);
});

test("item with many CVEs", async ({ page, signInAs }) => {
  const { api } = await signInAs("Free");
  const { data } = await api.GET("/items", { params: { query: { limit: 100 } } });
  const item = data?.items.find(({ cveIds }) => cveIds.length > 5);
  await page.goto(`/items/${item?.id}`);
  await captureLoadedScreen(page, "item-many-cves", LONG_SCREEN_HEIGHT);
});

test("item that matches frameworks", async ({ page, signInAs }) => {
  await signInAs("Free");
  await selectView(page, "Regulatory");
  await page
    .getByRole("button", { name: /Unrated/ })
    .first()
    .click();
  await captureLoadedScreen(page, "item-regulatory");
});

test("item states", async ({ page, signInAs }) => {
  await signInAs("Free", "/items/missing");
  await captureLoadedScreen(page, "item-missing");

  await page.route(`${API_URL}/items/*`, () => {});
  await page.reload();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "item-loading");
});

test("chart with a selected day", async ({ page, signInAs }) => {
  await signInAs("Free", "/cves/CVE-2026-900102");
  await page.getByRole("radio", { name: "90 days" }).click();
  await page.getByRole("slider").hover({ position: { x: 150, y: 50 } });
  await page.mouse.down();
  await page.getByRole("slider").hover({ position: { x: 200, y: 50 } });
  await page.getByRole("slider").hover({ position: { x: 240, y: 50 } });
  await captureScreen(page, "cve-scrubbed");
});

test("stale score", async ({ page, signInAs }) => {
  await page.route(`${API_URL}/cves/CVE-2021-22506`, async (route) => {
    const cve = await (await route.fetch()).json();
    await route.fulfill({ json: { ...cve, epssDate: "2026-03-01" } });
  });
  await signInAs("Free", "/cves/CVE-2021-22506");
  await captureLoadedScreen(page, "cve-stale", 1100);
});

test("severity raised above the score", async ({ page, signInAs }) => {
  await page.route(`${API_URL}/cves/CVE-2021-22506`, async (route) => {
    const cve = await (await route.fetch()).json();
    const severityBasis = "Raised to High: known exploited";
    await route.fulfill({
      json: { ...cve, cvssScore: 5.3, cvssSeverity: "medium", severityBasis },
    });
  });
  await signInAs("Free", "/cves/CVE-2021-22506");
  await captureLoadedScreen(page, "cve-raised");
});

for (const [name, cveId] of Object.entries({
  "cve-one-point": "CVE-2026-900106",
  "cve-not-scored": "CVE-2026-900108",
  "cve-rejected": "CVE-2026-900109",
  "cve-no-record": "CVE-1999-9999999",
})) {
  test(name, async ({ page, signInAs }) => {
    await signInAs("Free", `/cves/${cveId}`);
    await captureLoadedScreen(page, name);
  });
}
