import { randomUUID } from "node:crypto";

import { unwrapData } from "@/lib/api/client";

import { openSignIn, submitSignIn, waitForMail, waitForMailedCode } from "./support/account-steps";
import { publishItem, runDigests, setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
import { loseNextResponse } from "./support/offline";
import { clickButton, fillField } from "./support/page-steps";

test("the first digest is sent once the emailed code confirms the address", async ({
  page,
  signUp,
}) => {
  const { email, api } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  const keyword = `product-${randomUUID().slice(0, 8)}`;
  await unwrapData(api.POST("/rules", { body: { name: "My product", keywords: [keyword] } }));
  await page.goto("/digest");
  await page.getByRole("radio", { name: "Daily" }).click();

  await clickButton(page, "Confirm email address");
  await clickButton(page, "Send code");
  await fillField(page, "Code", await waitForMailedCode(email, "confirmation code"));
  await clickButton(page, "Confirm address");
  await expect(page.getByText(/^\w{3} \d+ \w{3}, 08:00$/)).toBeVisible();

  await publishItem({ title: `Remote code execution in ${keyword}`, severity: "critical" });
  await expect.poll(async () => (await unwrapData(api.GET("/alerts"))).items).toHaveLength(1);
  await runDigests((await unwrapData(api.GET("/digest"))).nextSendAt!);
  expect((await waitForMail(email, "daily digest")).text).toContain(keyword);
});

test("a changed address signs in, even if the confirmation's response was lost", async ({
  page,
  signUp,
}) => {
  const { email, password } = await signUp("/settings");
  const newEmail = `new-${email}`;
  await clickButton(page, "Change email address");
  await fillField(page, "New email", newEmail);
  await fillField(page, "Your password", password);
  await clickButton(page, "Send code");
  await fillField(page, "Code", await waitForMailedCode(newEmail, "confirmation code"));

  await loseNextResponse(page, "/me/email/confirm");
  await clickButton(page, "Confirm address");
  await expect(page.getByRole("alert")).toContainText("can't be reached");
  await clickButton(page, "Confirm address");

  await expect(page.getByText(newEmail, { exact: true })).toBeVisible();
  await waitForMail(email, "address was changed");
  await openSignIn(page);
  await submitSignIn(page, { email: newEmail, password });
  await expect(page).toHaveURL("/feed");
});
