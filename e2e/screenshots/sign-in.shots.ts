import { unwrapData } from "@/lib/api/client";

import {
  enableTwoFactor,
  enterWrongTotpCode,
  openSignIn,
  submitSignIn,
  waitForMail,
  waitForMailedCode,
} from "../support/account-steps";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { clickButton, fillField } from "../support/page-steps";

test("welcome and its forms", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("Hear about what affects you")).toBeVisible();
  await captureScreen(page, "welcome");

  await page.getByRole("button", { name: "Create account" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill("analyst@");
  await page.getByRole("textbox", { name: "Password" }).fill("short");
  await page.keyboard.press("Enter");
  await captureScreen(page, "sign-up-errors");

  await page.getByRole("button", { name: "Have an account? Sign in" }).click();
  await captureScreen(page, "sign-in");
  await submitSignIn(page, { email: "nobody@example.com", password: "wrong password" });
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-error");
});

test("password reset and its email", async ({ page, signUp }) => {
  const { email } = await signUp();
  await openSignIn(page);
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await captureScreen(page, "reset-request");
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "reset-code");

  const { html } = await waitForMail(email, "reset code");
  await page.goto("about:blank");
  await page.setContent(html);
  await captureScreen(page, "email-code");
});

test("two-factor challenge", async ({ page, signUp }) => {
  const account = await signUp();
  await enableTwoFactor(account.api);
  await openSignIn(page);
  await submitSignIn(page, account);
  await page.getByLabel("6-digit code").fill("481");
  await captureScreen(page, "challenge");

  await page.getByRole("button", { name: "Use a backup code" }).click();
  await captureScreen(page, "challenge-backup");

  await page.getByRole("button", { name: "Use your authenticator app" }).click();
  await enterWrongTotpCode(page);
  await captureScreen(page, "challenge-error");

  for (let attemptNumber = 2; attemptNumber <= 5; attemptNumber += 1)
    await enterWrongTotpCode(page);
  await expect(page.getByRole("timer")).toBeVisible();
  await captureScreen(page, "challenge-locked");

  await page.goto("/challenge");
  await expect(page.getByText("That took too long")).toBeVisible();
  await captureScreen(page, "challenge-expired");
});

test("password reset with two-factor on", async ({ page, signUp }) => {
  const { email, password, api } = await signUp();
  await enableTwoFactor(api);
  await unwrapData(api.POST("/auth/reset/request", { body: { email } }));
  await openSignIn(page);
  await page.goto(`/reset-password?email=${email}`);
  await clickButton(page, "I already have a code");
  await fillField(page, "Code", await waitForMailedCode(email, "reset code"));
  await fillField(page, "New password", password);
  await clickButton(page, "Set new password");
  await expect(page.getByText("Your password was changed")).toBeVisible();
  await captureScreen(page, "challenge-after-reset");

  for (let attemptNumber = 1; attemptNumber <= 5; attemptNumber += 1)
    await enterWrongTotpCode(page);
  await expect(page.getByRole("timer")).toBeVisible();
  await captureScreen(page, "locked-after-reset");
});

test("revoked session", async ({ page, signUp }) => {
  const { email, password, api } = await signUp();
  await openSignIn(page);
  await submitSignIn(page, { email, password });
  await expect(page).toHaveURL("/feed");
  await unwrapData(api.POST("/me/password", { body: { password, newPassword: `${password}!` } }));
  await page.reload();
  await expect(page.getByText("You were signed out")).toBeVisible();
  await captureScreen(page, "welcome-signed-out");
});
