import type { Page } from "@playwright/test";

import { captureScreen } from "../support/capture-screen";
import { setSubscription } from "../support/dev-controls";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { swipeLeft } from "../support/swipe";

async function submitQuery(page: Page, query: string): Promise<void> {
  await page.getByRole("searchbox").fill(query);
  await page.getByRole("searchbox").press("Enter");
}

async function pressControl(page: Page, role: "button" | "checkbox", name: string): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

test("start state and results", async ({ page, signInAs }) => {
  await signInAs("Pro", "/search");
  await submitQuery(page, "CVE-2021-22506");
  await submitQuery(page, "remote code");
  await expect(page.getByText(/\d results/)).toBeVisible();
  await captureScreen(page, "search-results");
  await pressControl(page, "button", "Clear search");
  await captureScreen(page, "search-start", 1100);
  await pressControl(page, "button", "Saved searches");
  await expect(page.getByText("3/10 used")).toBeVisible();
  await swipeLeft(page.getByRole("button", { name: /^Health data/ }));
  await captureScreen(page, "search-saved");
});

test("Pro filters", async ({ page, signInAs }) => {
  await signInAs("Pro", "/search?framework=hipaa&framework=pci-dss");
  await pressControl(page, "button", "Filters");
  await pressControl(page, "checkbox", "Custom");
  await page.getByRole("checkbox", { name: /^In scope/ }).click();
  await page.getByLabel("Exclude words").fill("webinar,");
  await captureScreen(page, "search-filters-pro", 1600);
  await page.getByRole("button", { name: /^Show \d/ }).click();
  await captureScreen(page, "search-frameworks");
});

test("Free filters", async ({ page, signInAs }) => {
  await signInAs("Free", "/search");
  await pressControl(page, "button", "Filters");
  await pressControl(page, "checkbox", "Critical");
  await pressControl(page, "checkbox", "Government");
  await captureScreen(page, "search-filters");
  await pressControl(page, "checkbox", "Custom");
  await page.getByLabel("From", { exact: true }).fill("2020-01-01");
  await captureScreen(page, "search-filters-clamped");
  await page.getByRole("button", { name: /^Show \d/ }).click();
  await submitQuery(page, "nonexistent");
  await expect(page.getByText("Widen dates or severities")).toBeVisible();
  await captureScreen(page, "search-empty");
  await pressControl(page, "button", "Clear filters");
  await expect(page.getByText(/^Nothing in the last 30 days/)).toBeVisible();
  await captureScreen(page, "search-empty-unfiltered");
});

test("loading and errors", async ({ page, signInAs }) => {
  await signInAs("Free", `/search?q=${"long ".repeat(70)}`);
  await expect(page.getByText("Change your search")).toBeVisible();
  await captureScreen(page, "search-refused");
  await page.route(`${API_URL}/items/search?*`, () => {});
  await submitQuery(page, "openssl");
  await captureScreen(page, "search-loading");

  await page.route(`${API_URL}/items/search?*`, (route) =>
    route.fulfill({ status: 500, json: {} }),
  );
  await submitQuery(page, "openldap");
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen(page, "search-error");

  const detail = "Too many searches in a short time. Wait a moment, then try again.";
  await page.route(`${API_URL}/items/search?*`, (route) =>
    route.fulfill({ status: 429, json: { code: "rate_limited", detail } }),
  );
  await submitQuery(page, "openvpn");
  await expect(page.getByText(detail)).toBeVisible();
  await captureScreen(page, "search-rate-limited");
});

test("saved searches without Pro", async ({ page, signUp }) => {
  const { email, api } = await signUp("/search/saved");
  await expect(page.getByText("No saved searches")).toBeVisible();
  await captureScreen(page, "search-saved-empty");
  await setSubscription(email, "pro_monthly", "active");
  await api.POST("/searches", {
    body: {
      name: "Gateways and firewalls that are likely to be exploited soon",
      query: "gateway",
      filters: { severity: ["critical", "high"], minEpss: 0.1, excludeKeyword: ["webinar"] },
    },
  });
  await setSubscription(email, "pro_monthly", "expired");
  await page.reload();
  await expect(page.getByText("Read-only on Free")).toBeVisible();
  await captureScreen(page, "search-saved-read-only");
  await page.getByRole("button", { name: /^Gateways/ }).click();
  await expect(page.getByText(/\d results?$/)).toBeVisible();
  await captureScreen(page, "search-locked");
  await pressControl(page, "button", "Filters");
  await captureScreen(page, "search-filters-locked", 1500);
});
