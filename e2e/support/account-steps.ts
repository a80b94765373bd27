import { expect, type Page } from "@playwright/test";
import { TOTP } from "otpauth";

import { unwrapData, type ApiClient } from "@/lib/api/client";

import { getDevState } from "./dev-controls";
import { clickButton, fillField } from "./page-steps";

type Mail = Awaited<ReturnType<typeof getDevState>>["mails"][number];

/** Returns the code that an authenticator app shows now for `secret`, which may hold spaces. */
export function generateTotpCode(secret: string): string {
  return new TOTP({ secret: secret.replaceAll(" ", "") }).generate();
}

/** Turns two-factor sign-in on through the API and returns the backup codes. */
export async function enableTwoFactor(api: ApiClient): Promise<string[]> {
  const { secret } = await unwrapData(api.POST("/me/totp/setup"));
  const body = { code: generateTotpCode(secret) };
  return (await unwrapData(api.POST("/me/totp/confirm", { body }))).backupCodes;
}

/** Drops the device's session and opens the sign-in form. */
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

/** Enters a wrong code and waits for the server's refusal. */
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

/** Waits until `email` has a message whose subject holds `subjectText`, and returns it. */
export async function waitForMail(email: string, subjectText: string): Promise<Mail> {
  const findMail = async () =>
    (await getMails(email)).findLast((mail) => mail.subject.includes(subjectText));
  await expect.poll(findMail, { timeout: 45_000 }).toBeDefined();
  return (await findMail())!;
}

/** Waits for a message to `email` whose subject holds `subjectText`, and returns its code. */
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
