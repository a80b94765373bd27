import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";
import { TOTP } from "otpauth";

import { unwrapData, type ApiClient } from "@/lib/api/client";

import { getDevState } from "./dev-controls";
import { JOB_TIMEOUT_MS } from "./environment";
import { clickButton, fillField } from "./page-steps";

type Mail = Awaited<ReturnType<typeof getDevState>>["mails"][number];

/** Returns the current TOTP code for `secret`, which may contain spaces. */
export function generateTotpCode(secret: string): string {
  return new TOTP({ secret: secret.replaceAll(" ", "") }).generate();
}

/** Turns two-factor sign-in on through the API and returns the backup codes. */
export async function enableTwoFactor(api: ApiClient): Promise<string[]> {
  const { secret } = await unwrapData(api.POST("/me/totp/setup"));
  const body = { code: generateTotpCode(secret) };
  return (await unwrapData(api.POST("/me/totp/confirm", { body }))).backupCodes;
}

/** Deletes the stored tokens and opens the sign-in form. */
export async function openSignIn(page: Page): Promise<void> {
  await page.goto("/metadata.json");
  await page.evaluate(() => localStorage.removeItem("sevline.tokens"));
  await page.goto("/sign-in");
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await clickButton(page, "Sign in");
}

/** Opens the sign-up form and submits it with new credentials. */
export async function submitSignUp(page: Page): Promise<void> {
  await page.goto("/sign-up");
  await fillField(page, "Email", `${randomUUID()}@example.com`);
  await fillField(page, "Password", randomUUID());
  await clickButton(page, "Create account");
}

/** Signs out from the open Settings screen. */
export async function signOut(page: Page): Promise<void> {
  await clickButton(page, "Sign out");
  await page.getByTestId("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL("/welcome");
}

/** Enters an invalid code and waits for the error response. */
export async function enterWrongTotpCode(page: Page): Promise<void> {
  const field = page.getByLabel("6-digit code");
  await expect(field).toHaveValue("");
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith("/auth/totp") && !response.ok()),
    field.fill("000000"),
  ]);
}

export async function getMails(email: string): Promise<Mail[]> {
  return (await getDevState()).mails.filter((mail) => mail.to.includes(email));
}

/** Waits until `email` has a message whose subject contains `subjectText`, and returns it. */
export async function waitForMail(email: string, subjectText: string): Promise<Mail> {
  const findMail = async () =>
    (await getMails(email)).findLast((mail) => mail.subject.includes(subjectText));
  await expect.poll(findMail, { timeout: JOB_TIMEOUT_MS }).toBeDefined();
  return (await findMail())!;
}

/** Waits for a message to `email` whose subject contains `subjectText`, and returns its code. */
export async function waitForMailedCode(email: string, subjectText: string): Promise<string> {
  const { text } = await waitForMail(email, subjectText);
  return /^\w{5}-\w{5}$/m.exec(text)![0];
}

/** Confirms the account's address through the API. */
export async function confirmEmail(api: ApiClient, email: string): Promise<void> {
  await unwrapData(api.POST("/me/email/code"));
  const code = await waitForMailedCode(email, "confirmation code");
  await unwrapData(api.POST("/me/email/confirm", { body: { code } }));
}
