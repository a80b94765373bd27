import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { unwrapData } from "@/lib/api/client";

import {
  enableTwoFactor,
  generateTotpCode,
  openSignIn,
  signOut,
  submitSignIn,
  waitForMailedCode,
} from "./support/account-steps";
import { expect, test } from "./support/fixtures";
import { goOffline, goOnline, dropNextResponse } from "./support/offline";
import { clickButton, fillField, getButton } from "./support/page-steps";

async function signOutOffline(page: Page): Promise<void> {
  await expect(getButton(page, "Change password")).toBeVisible();
  await goOffline(page);
  await signOut(page);
}

/** Runs `submit` with its response dropped, then a second time. */
async function submitTwice(page: Page, path: string, submit: () => Promise<void>): Promise<void> {
  await dropNextResponse(page, path);
  await submit();
  await expect(page.getByText(/^Sevline can't be reached/).last()).toBeVisible();
  await submit();
}

test.describe("an offline sign-out ends the session on the server", () => {
  test("when the connection returns", async ({ page, signUp }) => {
    const { api } = await signUp("/settings");
    await signOutOffline(page);
    expect((await api.GET("/me")).response.status).toBe(200);

    await goOnline(page);

    await expect.poll(async () => (await api.GET("/me")).response.status).toBe(401);
  });

  test("at the next launch", async ({ page, signUp }) => {
    const { api } = await signUp("/settings");
    await signOutOffline(page);
    await page.goto("/metadata.json");
    await goOnline(page);

    await page.goto("/");

    await expect.poll(async () => (await api.GET("/me")).response.status).toBe(401);
  });
});

test("a sign-in redirects to the link that was opened while signed out", async ({
  page,
  signUp,
}) => {
  const account = await signUp();
  const [item] = (await unwrapData(account.api.GET("/items"))).items;
  await openSignIn(page);
  await page.goto(`/share/items/${item!.id}`);

  await clickButton(page, "Sign in");
  await submitSignIn(page, account);

  await expect(page).toHaveURL(`/share/items/${item!.id}`);
});

test("a session revoked by a password change shows the reason", async ({ page, signUp }) => {
  const { email, password, api } = await signUp();
  await openSignIn(page);
  await submitSignIn(page, { email, password });
  await expect(page).toHaveURL("/feed");

  await unwrapData(api.POST("/me/password", { body: { password, newPassword: randomUUID() } }));
  await page.reload();

  await expect(page.getByText(/^Your password was changed/)).toBeVisible();
});

test.describe("after a dropped response, a retry", () => {
  test("finishes a sign-up", async ({ page }) => {
    await page.goto("/sign-up");
    await fillField(page, "Email", `${randomUUID()}@example.com`);
    await fillField(page, "Password", randomUUID());

    await submitTwice(page, "/auth/signup", () => clickButton(page, "Create account"));

    await expect(page.getByRole("heading", { name: "What do you run?" })).toBeVisible();
  });

  test("finishes a password reset", async ({ page, signUp }) => {
    const { email } = await signUp();
    await openSignIn(page);
    await page.goto(`/reset-password?email=${email}`);
    await clickButton(page, "Send code");
    await fillField(page, "Code", await waitForMailedCode(email, "reset code"));
    await fillField(page, "New password", randomUUID());

    await submitTwice(page, "/auth/reset/confirm", () => clickButton(page, "Set new password"));

    await expect(page).toHaveURL("/feed");
  });

  test("with any code shows the backup codes of a two-factor setup", async ({ page, signUp }) => {
    await signUp("/two-factor-setup");
    const codes = [generateTotpCode(await page.getByTestId("totp-secret").innerText()), "000000"];

    await submitTwice(page, "/me/totp/confirm", () =>
      page.getByLabel("6-digit code").fill(codes.shift()!),
    );

    await expect(page.getByTestId("backup-code")).toHaveCount(10);
  });

  test("shows regenerated backup codes", async ({ page, signUp }) => {
    const { password, api } = await signUp("/backup-codes");
    await enableTwoFactor(api);
    await fillField(page, "Your password", password);

    await submitTwice(page, "/me/backup-codes", () => clickButton(page, "Replace my codes"));

    await expect(page.getByTestId("backup-code")).toHaveCount(10);
  });
});
