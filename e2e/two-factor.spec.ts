import type { Page } from "@playwright/test";

import {
  enableTwoFactor,
  enterWrongTotpCode,
  generateTotpCode,
  signOut,
  submitSignIn,
} from "./support/account-steps";
import { createAccount, expect, openSession, test, type Account } from "./support/fixtures";
import { clickButton, fillField } from "./support/page-steps";

const MAX_ATTEMPT_COUNT = 5;

async function submitBackupCode(page: Page, code: string): Promise<void> {
  await clickButton(page, "Use a backup code");
  await fillField(page, "Backup code", code);
  await clickButton(page, "Continue");
}

test.describe.serial("a backup code", () => {
  let account: Account;
  let backupCode: string;

  test("is one of ten that enabling two-factor sign-in shows", async ({ page, signUp }) => {
    account = await signUp("/settings");
    await clickButton(page, "Two-factor sign-in, Off");
    await clickButton(page, "Set up two-factor");
    const secret = await page.getByTestId("totp-secret").innerText();

    await page.getByLabel("6-digit code").fill(generateTotpCode(secret));

    await expect(page.getByTestId("backup-code")).toHaveCount(10);
    backupCode = await page.getByTestId("backup-code").first().innerText();
    await clickButton(page, "Done");
    await clickButton(page, "I've saved them");
    await expect(page.getByRole("heading", { name: "Two-factor is on" })).toBeVisible();
  });

  test("signs in after a sign-out", async ({ page }) => {
    await openSession(page, account.tokens, "/settings");
    await signOut(page);
    await clickButton(page, "Sign in");
    await submitSignIn(page, account);

    await submitBackupCode(page, backupCode);

    await expect(page).toHaveURL("/feed");
  });

  test("is rejected on its second use", async ({ page }) => {
    await page.goto("/sign-in");
    await submitSignIn(page, account);

    await submitBackupCode(page, backupCode);

    await expect(page.getByText("This code is not right. 4 tries left.")).toBeVisible();
  });
});

test.describe.serial("the sign-in lock", () => {
  let account: Account;

  test.beforeAll(async () => {
    account = await createAccount();
    await enableTwoFactor(account.api);
  });

  test("starts at the fifth wrong code and lasts 15 minutes", async ({ page }) => {
    await page.goto("/sign-in");
    await submitSignIn(page, account);

    for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber += 1) {
      await enterWrongTotpCode(page);
    }

    await expect(page.getByRole("timer")).toHaveText(/^1[45]:\d\d$/);
  });

  test("also rejects the correct password", async ({ page }) => {
    await page.goto("/sign-in");

    await submitSignIn(page, account);

    await expect(page.getByRole("heading", { name: "Sign-in is locked" })).toBeVisible();
  });
});
