import { setSubscription, shareStoreAccount } from "./support/dev-controls";
import { createAccount, expect, openSession, test, type Account } from "./support/fixtures";
import { clickButton } from "./support/page-steps";
import { buildRuleInputs, createRules } from "./support/rule-steps";

test("a purchase unlocks Pro and returns to the locked screen", async ({ page, signUp }) => {
  await signUp("/alerts");
  await page.getByRole("button", { name: /^Email digest.*locked/ }).click();
  await expect(page.getByRole("heading", { name: "Get an email digest" })).toBeVisible();

  await page.getByRole("button", { name: "Start 7-day free trial" }).click();

  await expect(page.getByText("Welcome to Sevline Pro")).toBeVisible();
  await expect(page).toHaveURL(/\/alerts$/);
  await page.getByRole("button", { name: /^Email digest(?!.*locked)/ }).click();
  await expect(page).toHaveURL(/\/digest$/);
});

test("a store account whose trial has expired is offered no second trial", async ({
  page,
  signUp,
}) => {
  const { email } = await signUp();
  await setSubscription(email, "pro_monthly", "expired");

  await page.goto("/paywall");

  await expect(page.getByRole("button", { name: "Subscribe" })).toBeVisible();
});

test.describe.serial("restoring another account's running trial", () => {
  let previousSubscriber: Account;

  test("resumes this account's paused rules", async ({ page }) => {
    previousSubscriber = await createAccount();
    await setSubscription(previousSubscriber.email, "pro_yearly", "trial");
    const { email, api, tokens } = await createAccount("pro_monthly");
    await createRules(api, buildRuleInputs(3));
    await setSubscription(email, "pro_monthly", "expired");
    await shareStoreAccount(email, previousSubscriber.email);
    await openSession(page, tokens, "/alerts");
    await expect(page.getByRole("switch", { name: "Rule 3" })).not.toBeChecked();

    await clickButton(page, "Upgrade");
    await clickButton(page, "Restore purchases");

    await expect(page.getByRole("switch", { name: "Rule 3" })).toBeChecked();
  });

  test("downgrades the other account", async () => {
    expect((await previousSubscriber.api.GET("/me")).data?.tier).toBe("free");
  });
});
