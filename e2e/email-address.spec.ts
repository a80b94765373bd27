import { submitSignIn, waitForMail, waitForMailedCode } from "./support/account-steps";
import { expect, test, type Account } from "./support/fixtures";
import { dropNextResponse } from "./support/offline";
import { clickButton, fillField } from "./support/page-steps";

test.describe.serial("a change of email address", () => {
  let account: Account;
  let newEmail: string;

  test("completes on a retry after a dropped response", async ({ page, signUp }) => {
    account = await signUp("/settings");
    newEmail = `new-${account.email}`;
    await clickButton(page, "Change email address");
    await fillField(page, "New email", newEmail);
    await fillField(page, "Your password", account.password);
    await clickButton(page, "Send code");
    await fillField(page, "Code", await waitForMailedCode(newEmail, "confirmation code"));
    await dropNextResponse(page, "/me/email/confirm");
    await clickButton(page, "Confirm address");
    await expect(page.getByRole("alert")).toContainText("can't be reached");

    await clickButton(page, "Confirm address");

    await expect(page.getByText(newEmail, { exact: true })).toBeVisible();
  });

  test("is reported to the previous address", async () => {
    const mail = await waitForMail(account.email, "address was changed");

    expect(mail.to).not.toContain(newEmail);
  });

  test("sets the address of later sign-ins", async ({ page }) => {
    await page.goto("/sign-in");

    await submitSignIn(page, { email: newEmail, password: account.password });

    await expect(page).toHaveURL("/feed");
  });
});
