import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { goOffline, waitForStoredItems } from "../support/offline";

test("offline", async ({ page, signInAs }) => {
  await signInAs("Pro", "/alerts");
  await waitForStoredItems(page);
  await goOffline(page);

  const routes = {
    alerts: "/alerts",
    settings: "/settings",
    search: "/search?q=gateway",
    feed: "/feed",
  };
  for (const [name, route] of Object.entries(routes)) {
    await page.goto(route);
    await expect(page.getByText(/offline/).first()).toBeVisible();
    await captureScreen(page, `offline-${name}`);
  }

  await page.getByText("Norvane VPN Gateway is under active attack").click();
  await expect(page.getByText("Known exploited", { exact: true })).toBeVisible();
  await captureScreen(page, "offline-item", 1400);
});
