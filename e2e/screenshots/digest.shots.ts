import { unwrapData } from "@/lib/api/client";

import { confirmEmail, waitForMail } from "../support/account-steps";
import { captureScreen } from "../support/capture-screen";
import { publishItem, runDigests, setSubscription } from "../support/dev-controls";
import { expect, test } from "../support/fixtures";

test("digest", async ({ page, signUp }) => {
  const { email, api } = await signUp("/digest");
  await expect(page.getByText("Your alerts in one email")).toBeVisible();
  await captureScreen(page, "digest-locked");

  await setSubscription(email, "pro_monthly", "active");
  await page.reload();
  await expect(page.getByText("Not scheduled")).toBeVisible();
  await captureScreen(page, "digest-off");

  for (const name of ["Edge devices", "OpenSSL"]) {
    await unwrapData(api.POST("/rules", { body: { name, keywords: [name] } }));
  }
  await page.getByRole("radio", { name: "Weekly" }).click();
  await expect(page.getByText("Confirm your address first")).toBeVisible();
  await captureScreen(page, "digest-unconfirmed");

  await confirmEmail(api, email);
  await page.reload();
  await expect(page.getByText(/^Mon \d+/)).toBeVisible();
  await captureScreen(page, "digest");

  await page.getByRole("button", { name: "Time, 08:00" }).click();
  await captureScreen(page, "digest-hour");

  await page.getByRole("radio", { name: "09:00" }).click();
  await page.getByRole("button", { name: "Day, Monday" }).click();
  await captureScreen(page, "digest-day");
});

test("digest of a team member", async ({ page, signInAs }) => {
  await signInAs("Enterprise member", "/digest");
  await expect(page.getByText(/^Team: /).first()).toBeVisible();
  await captureScreen(page, "digest-team");
});

test("time zone search", async ({ page, signUp }) => {
  await signUp("/time-zone");
  await page.getByPlaceholder("City or country").fill("portland");
  await captureScreen(page, "time-zone-search");
});

test("long digest email", async ({ page, signUp }) => {
  const { email, api } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  await confirmEmail(api, email);
  const body = { name: "Quillgate", keywords: ["quillgate"], severities: [] };
  await unwrapData(api.POST("/rules", { body }));
  const { nextSendAt } = await unwrapData(api.PUT("/digest", { body: { frequency: "daily" } }));
  for (let index = 0; index < 26; index += 1) {
    const title = `Quillgate ${index + 1}.2 lets a remote user read another tenant's files`;
    await publishItem({ title, severity: index < 23 ? "high" : "low" });
  }
  await runDigests(nextSendAt!);

  const { html } = await waitForMail(email, "digest");
  await page.goto("about:blank");
  await page.setContent(html);
  await page.getByText("unsubscribe").scrollIntoViewIfNeeded();
  await captureScreen(page, "email-digest-end");
});

test("digest email", async ({ page, signInAs }) => {
  const { email, api } = await signInAs("Pro");
  const { nextSendAt } = await unwrapData(api.GET("/digest"));
  await runDigests(nextSendAt!);

  const { html } = await waitForMail(email, "digest");
  await page.goto("about:blank");
  await page.setContent(html);
  await captureScreen(page, "email-digest", 1300);
});
