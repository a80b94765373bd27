import { setSubscription, shareStoreAccount } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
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

test("restoring moves a running trial to this account and resumes its paused rules", async ({
  page,
  signUp,
}) => {
  const previousHolder = await signUp();
  await setSubscription(previousHolder.email, "pro_yearly", "trial");
  const { email, api } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  await createRules(api, buildRuleInputs(3));
  await setSubscription(email, "pro_monthly", "expired");
  await shareStoreAccount(email, previousHolder.email);
  await page.goto("/alerts");
  await expect(page.getByRole("switch", { name: "Rule 3" })).not.toBeChecked();

  await clickButton(page, "Upgrade");
  await clickButton(page, "Restore purchases");

  await expect(page.getByRole("switch", { name: "Rule 3" })).toBeChecked();
  expect((await previousHolder.api.GET("/me")).data?.tier).toBe("free");
});
