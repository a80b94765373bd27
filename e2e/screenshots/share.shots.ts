import type { Page } from "@playwright/test";

import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

const PAGE_HEIGHT = 1400;

async function openCvePage(page: Page): Promise<void> {
  await page.goto(`${API_URL}/share/cves/CVE-2026-900101`);
  await expect(page.getByRole("link", { name: "Open in Sevline" })).toBeVisible();
}

test("a CVE's public page", async ({ page }) => {
  await openCvePage(page);
  await captureScreen(page, "share-cve", PAGE_HEIGHT);
});

test("an item's public page", async ({ page }) => {
  await openCvePage(page);
  await page.getByRole("listitem").first().click();
  await expect(page.getByRole("link", { name: "Read the original" })).toBeVisible();
  await captureScreen(page, "share-item", PAGE_HEIGHT);
});

test("the public page of an unknown id", async ({ page }) => {
  await page.goto(`${API_URL}/share/items/unknown`);
  await expect(page.getByText("Nothing at this link")).toBeVisible();
  await captureScreen(page, "share-not-found");
});
