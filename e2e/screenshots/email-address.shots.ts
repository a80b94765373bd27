import { waitForMail, waitForMailedCode } from "../support/account-steps";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { clickButton, fillField } from "../support/page-steps";

test("email address", async ({ page, signUp }) => {
  const { email, password } = await signUp("/settings");
  await expect(page.getByText("Confirm email address")).toBeVisible();
  await captureScreen(page, "settings-unconfirmed", 1300);
  await page.getByRole("button", { name: "Confirm email address" }).click();
  await captureScreen(page, "confirm-email");

  await clickButton(page, "Use another address");
  await fillField(page, "New email", "someone@gmail");
  await fillField(page, "Your password", password);
  await clickButton(page, "Send code");
  await captureScreen(page, "change-email");

  await fillField(page, "New email", `new-${email}`);
  await clickButton(page, "Send code");
  await expect(page.getByText("Check your email")).toBeVisible();
  await captureScreen(page, "change-email-code");

  await fillField(page, "Code", await waitForMailedCode(`new-${email}`, "confirmation code"));
  await clickButton(page, "Confirm address");
  const { html } = await waitForMail(email, "address was changed");
  await page.goto("about:blank");
  await page.setContent(html);
  await captureScreen(page, "email-address-changed");
});
