import { expect, test } from "./support/fixtures";
import { goOffline, goOnline, waitForStoredItems } from "./support/offline";

const HEADLINE = "Command injection in Norvane VPN Gateway is under active attack";

test("Acceptance check 10: The device goes offline and the app is opened. The cached feed shows with an offline banner.", async ({
  page,
  signUp,
}) => {
  await signUp("/feed");
  await waitForStoredItems(page);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText(HEADLINE)).toBeVisible();
});

test("an item that was never opened shows its CVE offline, until the connection returns", async ({
  page,
  signUp,
}) => {
  await signUp("/feed");
  await waitForStoredItems(page);
  await goOffline(page);
  await page.reload();

  await page.getByText(HEADLINE).click();
  await expect(page.getByText("Known exploited", { exact: true })).toBeVisible();

  await goOnline(page);
  await expect(page.getByText("You're offline")).toHaveCount(0);
});
