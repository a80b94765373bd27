import { randomUUID } from "node:crypto";

import { submitSignIn, submitSignUp, waitForMailedCode } from "./support/account-steps";
import { createAccount, expect, test, type Account } from "./support/fixtures";
import { clickButton, fillField, getButton } from "./support/page-steps";

test.describe("on a device in New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("a new account stores the device's time zone", async ({ page }) => {
    await submitSignUp(page);
    await clickButton(page, "Skip");

    await clickButton(page, "Settings");

    await expect(getButton(page, "Time zone, New York")).toBeVisible();
  });
});

test("a sign-up from the welcome screen opens the feed", async ({ page }) => {
  await page.goto("/");
  await clickButton(page, "Create account");
  await fillField(page, "Email", ` New-${randomUUID()}@Example.com `);
  await fillField(page, "Password", randomUUID());

  await page.keyboard.press("Enter");
  await clickButton(page, "Skip");

  await expect(page).toHaveURL("/feed");
});

test.describe.serial("a password reset", () => {
  const newPassword = randomUUID();
  let account: Account;

  test("accepts the emailed code and opens the feed", async ({ page }) => {
    account = await createAccount();
    await page.goto("/sign-in");
    await fillField(page, "Email", account.email);
    await clickButton(page, "Forgot password?");
    await clickButton(page, "Send code");
    await fillField(page, "Code", await waitForMailedCode(account.email, "reset code"));
    await fillField(page, "New password", newPassword);

    await clickButton(page, "Set new password");

    await expect(page).toHaveURL("/feed");
  });

  test("sets the password of later sign-ins", async ({ page }) => {
    await page.goto("/sign-in");

    await submitSignIn(page, { email: account.email, password: newPassword });

    await expect(page).toHaveURL("/feed");
  });
});
