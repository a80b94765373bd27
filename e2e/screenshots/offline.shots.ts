import { captureScreen } from "../support/capture-screen";
import { getGatewayCard } from "../support/feed-steps";
import { expect, test } from "../support/fixtures";
import { goOffline, injectFault, waitForStoredItems } from "../support/offline";

test("offline", async ({ page, signInAs }) => {
  await signInAs("Pro", "/alerts");
  await waitForStoredItems(page);
  await goOffline(page);

  const routes = {
    alerts: "/alerts",
    inbox: "/inbox",
    cve: "/cves/CVE-2026-900101",
    products: "/products",
    settings: "/settings",
    search: "/search?q=gateway",
    feed: "/feed",
  };
  for (const [name, route] of Object.entries(routes)) {
    await page.goto(route);
    await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
    await captureScreen(page, `offline-${name}`);
  }

  await getGatewayCard(page).click();
  await expect(page.getByText("Known exploited", { exact: true })).toBeVisible();
  await captureScreen(page, "offline-item", 1400);
});

test("offline lists", async ({ page, signInAs }) => {
  await signInAs("Pro");
  await waitForStoredItems(page);
  await goOffline(page);
  await page.reload();

  await page.getByRole("button", { name: "Views" }).click();
  await page.getByTestId("dialog").getByText("All CVEs").click();
  await expect(page.getByText("Not every CVE is here")).toBeVisible();
  await captureScreen(page, "offline-all-cves");
});

test("failed refresh", async ({ page, signInAs }) => {
  await signInAs("Pro", "/alerts");
  await waitForStoredItems(page);
  await injectFault(page, "an HTTP 500");

  for (const name of ["alerts", "feed"]) {
    await page.goto(`/${name}`);
    await expect(page.getByText("This may be out of date")).toBeVisible();
    await captureScreen(page, `failed-refresh-${name}`);
  }
});
