import { setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";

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
