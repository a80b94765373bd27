import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { unwrapData, type ApiClient } from "@/lib/api/client";

import { publishItem, setPushFailing, setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
import { setNotificationPermission } from "./support/notification-permission";
import { swipeLeft } from "./support/swipe";

const PUSH_TIMEOUT_MS = 120_000;
const STEP_TIMEOUT_MS = 45_000;

async function createPushRule(api: ApiClient, keyword: string): Promise<void> {
  await unwrapData(
    api.POST("/rules", {
      body: {
        name: "Watchlist",
        keywords: [keyword],
        severities: ["critical"],
        channels: ["push"],
      },
    }),
  );
}

/** Publishes a critical item that matches only this account's new rule, and returns its title. */
async function publishMatchingItem(api: ApiClient): Promise<string> {
  const productName = `Product${randomUUID().slice(0, 8)}`;
  const title = `Authentication bypass in ${productName}`;
  await createPushRule(api, productName);
  await publishItem({ title, severity: "critical" });
  return title;
}

async function getUnreadCount(api: ApiClient): Promise<number> {
  return (await unwrapData(api.GET("/alerts/unread-count"))).count;
}

async function waitForPushStatus(api: ApiClient, expectedStatus: string): Promise<void> {
  const getStatus = async () =>
    (await unwrapData(api.GET("/alerts"))).items[0]?.deliveries[0]?.status;
  await expect.poll(getStatus, { timeout: STEP_TIMEOUT_MS }).toBe(expectedStatus);
}

/** Call it before the page loads, because the app registers as it starts. */
function waitForRegistration(page: Page): Promise<unknown> {
  return page.waitForResponse((response) => response.url().endsWith("/devices") && response.ok(), {
    timeout: STEP_TIMEOUT_MS,
  });
}

test('Acceptance check 4: A Pro user has a push rule for the keyword "openssl". A new critical item containing "OpenSSL" is ingested. A push arrives within 2 minutes and the item appears in the inbox.', async ({
  page,
  signUp,
}) => {
  test.setTimeout(PUSH_TIMEOUT_MS + STEP_TIMEOUT_MS);
  const [{ email, api }] = await Promise.all([signUp("/inbox"), waitForRegistration(page)]);
  await setSubscription(email, "pro_monthly", "active");
  await createPushRule(api, "openssl");
  await expect(page.getByText("No alerts yet")).toBeVisible();
  const title = `Heap overflow in OpenSSL build ${randomUUID().slice(0, 8)}`;

  await publishItem({ title, severity: "critical" });

  const notification = page.getByRole("button", { name: new RegExp(`^Notification: .*${title}`) });
  await expect(notification).toBeVisible({ timeout: PUSH_TIMEOUT_MS });
  await expect(page.getByRole("button", { name: new RegExp(`^Unread, .*${title}`) })).toBeVisible();
  await expect(page.getByText("“openssl” in the title", { exact: true })).toBeVisible();
  await expect(page.getByText("Pushed", { exact: true })).toBeVisible();
});

test("tapping a push opens its item and marks the alert read", async ({ page, signUp }) => {
  const [{ api }] = await Promise.all([signUp("/feed"), waitForRegistration(page)]);
  const title = await publishMatchingItem(api);

  await page.getByRole("button", { name: /^Notification: / }).click({ timeout: STEP_TIMEOUT_MS });

  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await expect.poll(() => getUnreadCount(api)).toBe(0);
});

test("a denied permission still fills the inbox", async ({ page, signUp }) => {
  await setNotificationPermission(page, "denied");
  const { api } = await signUp();
  const title = await publishMatchingItem(api);
  await waitForPushStatus(api, "failed");

  await page.goto("/inbox");

  await expect(page.getByRole("button", { name: title })).toBeVisible();
  await page.getByRole("button", { name: "Push not delivered" }).click();
  await expect(page.getByText("None of your devices allows notifications")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
});

test.describe("while the push gateway fails", () => {
  test.beforeEach(() => setPushFailing(true));
  test.afterEach(() => setPushFailing(false));

  test("the inbox still fills and the push awaits a retry", async ({ page, signUp }) => {
    const [{ api }] = await Promise.all([signUp(), waitForRegistration(page)]);
    const title = await publishMatchingItem(api);
    await waitForPushStatus(api, "pending");

    await page.goto("/inbox");

    await expect(page.getByRole("button", { name: title })).toBeVisible();
    await expect(page.getByText("Sending push")).toBeVisible();
  });
});

test("a swipe marks an alert read without opening it", async ({ page, signUp }) => {
  const { api } = await signUp();
  const title = await publishMatchingItem(api);
  await expect.poll(() => getUnreadCount(api), { timeout: STEP_TIMEOUT_MS }).toBe(1);
  await page.goto("/inbox");

  await swipeLeft(page.getByRole("button", { name: title }));
  await page.getByText("Mark read").click();

  await expect.poll(() => getUnreadCount(api)).toBe(0);
  await expect(page).toHaveURL(/\/inbox$/);
});
