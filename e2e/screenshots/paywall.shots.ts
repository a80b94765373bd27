import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";

const TRIAL_BUTTON = { name: "Start 7-day free trial" };

test("paywall", async ({ page, signInAs }) => {
  await signInAs("Free", "/paywall?featureId=rule_severities");
  await expect(page.getByRole("button", TRIAL_BUTTON)).toBeVisible();
  await captureScreen(page, "paywall");
});

for (const outcome of ["pending", "cancelled", "failed"]) {
  test(`paywall, purchase ${outcome}`, async ({ page, signInAs }) => {
    await page.route("**/dev/store/purchases", (route) => route.fulfill({ json: { outcome } }));
    await signInAs("Free", "/paywall?featureId=more_rules");
    await page.getByRole("button", TRIAL_BUTTON).click();
    await captureScreen(page, `paywall-${outcome}`);
  });
}

test("paywall, waiting for the server", async ({ page, signInAs }) => {
  const json = { outcome: "purchased" };
  await page.route("**/dev/store/purchases", (route) => route.fulfill({ json }));
  await signInAs("Free", "/paywall?featureId=frameworks");
  await page.getByRole("button", TRIAL_BUTTON).click();
  await captureScreen(page, "paywall-confirming");
  await page.getByText("Sevline Pro is on its way").waitFor();
  await captureScreen(page, "paywall-delayed");
});

test("paywall, loading", async ({ page, signInAs }) => {
  await page.route("**/dev/store", () => {});
  await signInAs("Free", "/paywall");
  await captureScreen(page, "paywall-loading");
});

test("paywall, plans failed to load", async ({ page, signInAs }) => {
  await page.route("**/dev/store", (route) => route.fulfill({ status: 500 }));
  await signInAs("Free", "/paywall?featureId=min_epss");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "paywall-error");
});

test("paywall, purchases unavailable", async ({ page, signInAs }) => {
  await page.route("**/dev/store", (route) => route.fulfill({ json: { isAvailable: false } }));
  await signInAs("Free", "/paywall");
  await expect(page.getByText("Purchases are unavailable")).toBeVisible();
  await captureScreen(page, "paywall-unavailable");
});

test("paywall for a subscriber", async ({ page, signInAs }) => {
  await signInAs("Pro", "/paywall");
  await expect(page.getByText("You have Sevline Pro")).toBeVisible();
  await captureScreen(page, "paywall-subscribed");
});

test("paywall for Enterprise", async ({ page, signInAs }) => {
  await signInAs("Pro", "/paywall?featureId=team_routing");
  await expect(page.getByRole("button", { name: "Contact sales" })).toBeVisible();
  await captureScreen(page, "paywall-enterprise");
});
