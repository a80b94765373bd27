import {
  publishMatchingItem,
  waitForDeviceRegistration,
  waitForInboxEntry,
  waitForUnreadCount,
} from "./support/alert-steps";
import { publishItem, setPushFailing } from "./support/dev-controls";
import { JOB_TIMEOUT_MS } from "./support/environment";
import { createAccount, expect, openSession, test, type Account } from "./support/fixtures";
import { buildUniqueTitle, generateCveId, generateKeyword } from "./support/item-steps";
import { setNotificationPermission } from "./support/notification-permission";
import { clickButton, getButton } from "./support/page-steps";
import { createRules } from "./support/rule-steps";
import { swipeLeft } from "./support/swipe";

const PUSH_TIMEOUT_MS = 120_000;

test.describe.serial("a new critical item that contains a Pro rule's keyword", () => {
  const title = buildUniqueTitle("Heap overflow in OpenSSL");
  let account: Account;

  test("is pushed within 2 minutes and appears in the open inbox", async ({ page, signUp }) => {
    test.setTimeout(PUSH_TIMEOUT_MS + JOB_TIMEOUT_MS);
    const registration = waitForDeviceRegistration(page);
    account = await signUp("/inbox", "pro_monthly");
    await registration;
    await createRules(account.api, [{ name: "TLS", keywords: ["openssl"], channels: ["push"] }]);
    await expect(page.getByText("No alerts yet")).toBeVisible();

    await publishItem({ title, severity: "critical" });

    await expect(getButton(page, new RegExp(`^Notification: .*${title}`))).toBeVisible({
      timeout: PUSH_TIMEOUT_MS,
    });
    await expect(getButton(page, new RegExp(`^Unread, .*${title}`))).toBeVisible();
  });

  test("has a card with the match reason and the delivery status", async ({ page }) => {
    await openSession(page, account.tokens, "/inbox");

    await expect(getButton(page, "“openssl” in the title, Pushed")).toBeVisible();
  });
});

test("two rules and three articles about one flaw show one card", async ({ page }) => {
  const { api, tokens } = await createAccount();
  const [cveId, vendor, product] = [generateCveId(), generateKeyword(), generateKeyword()];
  await createRules(api, [
    { name: "Vendor", keywords: [vendor] },
    { name: "Product", keywords: [product] },
  ]);
  for (const event of ["Advisory for", "Root cause of", "Patch released for"]) {
    await publishItem({ title: `${event} ${cveId} in ${vendor} ${product}`, severity: "critical" });
  }
  await waitForInboxEntry(api, { alertCount: 6 });

  await openSession(page, tokens, "/inbox");

  await expect(getButton(page, /^3 updates, .*2 rules/)).toBeVisible();
  await expect(getButton(page, new RegExp(cveId))).toHaveCount(1);
});

test("tapping a push opens its item and marks the alert read", async ({ page, signUp }) => {
  const [{ api }] = await Promise.all([signUp(), waitForDeviceRegistration(page)]);
  const title = await publishMatchingItem(api);

  await getButton(page, /^Notification: /).click({ timeout: JOB_TIMEOUT_MS });

  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await waitForUnreadCount(api, 0);
});

test.describe("with the notification permission denied", () => {
  test.beforeEach(({ page }) => setNotificationPermission(page, "denied"));

  test("the inbox records the alert and why its push failed", async ({ page }) => {
    const { api, tokens } = await createAccount();
    const title = await publishMatchingItem(api);
    await waitForInboxEntry(api, { push: { status: "failed" } });

    await openSession(page, tokens, "/inbox");

    await expect(page.getByRole("button", { name: title })).toBeVisible();
    await clickButton(page, /Push not delivered$/);
    await expect(page.getByText("None of your devices allows notifications")).toBeVisible();
  });

  test("the inbox links to the system settings", async ({ page, signUp }) => {
    await signUp("/inbox");

    await expect(getButton(page, "Open Settings")).toBeVisible();
  });
});

test.describe("while the push gateway fails", () => {
  test.beforeEach(() => setPushFailing(true));
  test.afterEach(() => setPushFailing(false));

  test("the inbox records the alert with a pending push", async ({ page, signUp }) => {
    const [{ api }] = await Promise.all([signUp(), waitForDeviceRegistration(page)]);
    const title = await publishMatchingItem(api);
    await waitForInboxEntry(api, { push: { status: "pending" } });

    await page.goto("/inbox");

    await expect(page.getByRole("button", { name: title })).toBeVisible();
    await expect(page.getByText("Sending push")).toBeVisible();
  });
});

test("a swipe marks an alert read without opening it", async ({ page }) => {
  const { api, tokens } = await createAccount();
  const title = await publishMatchingItem(api);
  await waitForInboxEntry(api, { push: { status: "failed" } });
  await openSession(page, tokens, "/inbox");

  await swipeLeft(page.getByRole("button", { name: title }));
  await page.getByText("Mark read").click();

  await waitForUnreadCount(api, 0);
  await expect(page).toHaveURL(/\/inbox$/);
});
