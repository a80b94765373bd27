import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { setNotificationPermission } from "../support/notification-permission";

test("inbox", async ({ page, signInAs }) => {
  await signInAs("Pro", "/inbox");
  await expect(page.getByRole("button", { name: /^Unread, / }).first()).toBeVisible();
  await captureScreen(page, "inbox");
  await page.getByRole("button", { expanded: false }).first().click();
  await captureScreen(page, "inbox-expanded");
});

test("inbox with team alerts and a denied permission", async ({ page, signInAs }) => {
  await setNotificationPermission(page, "denied");
  await signInAs("Enterprise member", "/inbox");
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await captureScreen(page, "inbox-denied");
});

test("inbox with unconfirmed pushes and over 99 unread alerts", async ({ page, signInAs }) => {
  const reasons = [
    "The notification service did not answer in time.",
    "The notification service does not report delivery.",
  ];
  await page.route(`${API_URL}/alerts/unread-count`, (route) =>
    route.fulfill({ json: { count: 100 } }),
  );
  await page.route(`${API_URL}/alerts`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const [index, reason] of reasons.entries()) {
      json.items[index].push = { channel: "push", status: "sent", isUnconfirmed: true, reason };
    }
    await route.fulfill({ response, json });
  });
  await signInAs("Pro", "/inbox");
  await expect(page.getByText("push not confirmed").first()).toBeVisible();
  await captureScreen(page, "inbox-unconfirmed");
});

test("inbox, empty", async ({ page, signUp }) => {
  await signUp("/inbox");
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await captureScreen(page, "inbox-empty");
  await page.getByRole("radio", { name: "Unread" }).click();
  await captureScreen(page, "inbox-caught-up");
});

test("inbox, loading", async ({ page, signUp }) => {
  await page.route(`${API_URL}/alerts`, () => {});
  await signUp("/inbox");
  await captureScreen(page, "inbox-loading");
});

test("inbox, error", async ({ page, signUp }) => {
  await page.route(`${API_URL}/alerts`, (route) => route.fulfill({ status: 500, json: {} }));
  await signUp("/inbox");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "inbox-error");
});
