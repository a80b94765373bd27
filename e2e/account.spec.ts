import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { unwrapData } from "@/lib/api/client";

import {
  confirmEmail,
  enterWrongTotpCode,
  generateTotpCode,
  getMails,
  openSignIn,
  submitSignIn,
  waitForMail,
  waitForMailedCode,
} from "./support/account-steps";
import { publishItem, runDigests, setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
import { clickButton, fillField } from "./support/page-steps";

async function signOut(page: Page): Promise<void> {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByTestId("dialog").getByRole("button", { name: "Sign out" }).click();
  await clickButton(page, "Sign in");
}

async function submitBackupCode(page: Page, code: string): Promise<void> {
  await page.getByRole("button", { name: "Use a backup code" }).click();
  await fillField(page, "Backup code", code);
  await page.getByRole("button", { name: "Continue" }).click();
}

test("Acceptance check 9: A user enables 2FA and signs out. Signing in with the wrong code 5 times locks the account, and a valid backup code works once only.", async ({
  page,
  signUp,
}) => {
  const account = await signUp("/settings");
  await page.getByRole("button", { name: "Two-factor sign-in, Off" }).click();
  await page.getByRole("button", { name: "Set up two-factor" }).click();
  const secret = await page.getByTestId("totp-secret").innerText();
  await page.getByLabel("6-digit code").fill(generateTotpCode(secret));
  await expect(page.getByTestId("backup-code")).toHaveCount(10);
  const backupCode = await page.getByTestId("backup-code").first().innerText();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "I've saved them" }).click();
  await expect(page.getByRole("heading", { name: "Two-factor is on" })).toBeVisible();

  await test.step("the backup code signs in", async () => {
    await signOut(page);
    await submitSignIn(page, account);
    await submitBackupCode(page, backupCode);
    await expect(page).toHaveURL("/feed");
  });

  await test.step("the same backup code is refused, as the first wrong code", async () => {
    await signOut(page);
    await submitSignIn(page, account);
    await submitBackupCode(page, backupCode);
    await expect(page.getByText("This code is not right. 4 tries left.")).toBeVisible();
  });

  await test.step("the fifth wrong code locks the account", async () => {
    await page.getByRole("button", { name: "Use your authenticator app" }).click();
    for (let attemptNumber = 2; attemptNumber <= 5; attemptNumber += 1) {
      await enterWrongTotpCode(page);
    }
    await expect(page.getByRole("timer")).toHaveText(/^1[45]:\d\d$/);
  });

  await test.step("the right password does not lift the lock", async () => {
    await page.getByRole("button", { name: "Back to sign in" }).click();
    await submitSignIn(page, account);
    await expect(page.getByRole("heading", { name: "Sign-in is locked" })).toBeVisible();
  });
});

test("Acceptance check 11: A Pro user sets the digest to daily at hour 8. At the next 08:00 local time, one email lists the matched items from the last 24 hours.", async ({
  page,
  signUp,
}) => {
  const { email, api } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  await confirmEmail(api, email);
  const keyword = `product-${randomUUID().slice(0, 8)}`;
  await unwrapData(api.POST("/rules", { body: { name: "My product", keywords: [keyword] } }));
  await page.goto("/settings");
  await page.getByRole("button", { name: "Email digest, Off" }).click();
  await page.getByRole("radio", { name: "Daily" }).click();
  await page.getByRole("button", { name: /^Time, / }).click();
  await page.getByRole("radio", { name: "08:00" }).click();
  await page.getByRole("button", { name: "Time zone, UTC" }).click();
  await page.getByPlaceholder("City or country").fill("mumbai");
  await page.getByRole("checkbox", { name: /^Kolkata/ }).click();
  const getNextSendTime = async () => (await unwrapData(api.GET("/digest"))).nextSendAt ?? "";
  // 08:00 in Kolkata is 02:30 UTC.
  await expect.poll(getNextSendTime).toMatch(/T02:30:00/);
  const sendTime = await getNextSendTime();

  await publishItem({ title: `Unrelated flaw ${randomUUID()}`, severity: "critical" });
  await publishItem({ title: `Remote code execution in ${keyword}`, severity: "critical" });
  await expect.poll(async () => (await unwrapData(api.GET("/alerts"))).items).toHaveLength(1);
  await runDigests(sendTime);
  await runDigests(sendTime);

  const mail = await waitForMail(email, "daily digest");
  expect(mail.text).toContain(`Remote code execution in ${keyword}`);
  expect(mail.text).not.toContain("Unrelated flaw");
  const subjects = (await getMails(email)).map(({ subject }) => subject);
  expect(subjects.filter((subject) => subject.includes("digest"))).toHaveLength(1);
});

test.describe("in New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("creating an account opens the feed and stores the device's time zone", async ({ page }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Create account" }).click();
    await fillField(page, "Email", ` New-${randomUUID()}@Example.com `);
    await fillField(page, "Password", randomUUID());
    await page.keyboard.press("Enter");
    await page.getByRole("button", { name: "Skip" }).click();

    await expect(page).toHaveURL("/feed");
    await page.getByRole("button", { name: "Settings" }).click();
    await expect(page.getByRole("button", { name: "Time zone, New York" })).toBeVisible();
  });
});

test("the emailed code sets a new password that signs in", async ({ page, signUp }) => {
  const { email } = await signUp();
  const password = randomUUID();
  await openSignIn(page);
  await fillField(page, "Email", email);
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "Send code" }).click();

  await fillField(page, "Code", await waitForMailedCode(email, "reset code"));
  await fillField(page, "New password", password);
  await page.getByRole("button", { name: "Set new password" }).click();
  await expect(page).toHaveURL("/feed");

  await signOut(page);
  await submitSignIn(page, { email, password });
  await expect(page).toHaveURL("/feed");
});
