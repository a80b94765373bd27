import { unwrapData } from "@/lib/api/client";

import { setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
import { fillField } from "./support/page-steps";
import { buildRuleInputs, createRules } from "./support/rule-steps";
import { swipeLeft } from "./support/swipe";

test("a Free user's first critical keyword rule is saved and counted as 1/2", async ({
  page,
  signUp,
}) => {
  const { api } = await signUp("/alerts");
  await expect(page.getByText("0/2 used")).toBeVisible();

  await page.getByRole("button", { name: "New rule" }).click();
  await fillField(page, "Rule name", "OpenSSL");
  await fillField(page, "Add a keyword", "openssl");
  await expect(page.getByRole("checkbox", { name: "Critical" })).toBeChecked();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("1/2 used")).toBeVisible();
  expect((await unwrapData(api.GET("/rules"))).items).toMatchObject([
    { name: "OpenSSL", keywords: ["openssl"], severities: ["critical"], enabled: true },
  ]);
});

test("New rule opens the paywall for a Free user with 2 rules", async ({ page, signUp }) => {
  const { api } = await signUp();
  await createRules(api, buildRuleInputs(2));
  await page.goto("/alerts");
  await expect(page.getByText("2/2 used")).toBeVisible();

  await page.getByRole("button", { name: "New rule" }).click();

  await expect(page.getByRole("heading", { name: "Make room for more rules" })).toBeVisible();
});

test("the High severity is locked for a Free user and opens the paywall", async ({
  page,
  signUp,
}) => {
  await signUp("/alerts");
  await page.getByRole("button", { name: "New rule" }).click();
  const highOption = page.getByRole("checkbox", { name: "High, locked" });

  await highOption.click();

  await expect(page.getByRole("heading", { name: "Alert on every severity" })).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(highOption).not.toBeChecked();
});

test("an expired Pro subscription keeps the oldest 2 of 6 rules enabled", async ({
  page,
  signUp,
}) => {
  const { api, email } = await signUp("/feed", "pro_monthly");
  await createRules(api, buildRuleInputs(6));
  await page.goto("/alerts");
  await expect(page.getByRole("switch", { checked: true })).toHaveCount(6);

  await setSubscription(email, "pro_monthly", "expired");
  await page.reload();

  await expect(page.getByRole("switch", { name: /^Rule [12]$/, checked: true })).toHaveCount(2);
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(4);
  await expect(page.getByText("Free runs 2 rules at a time")).toBeVisible();
});

test("a comma or Enter turns the typed keyword into a chip", async ({ page, signUp }) => {
  await signUp("/rule");
  const keywordInput = page.getByRole("textbox", { name: "Add a keyword" });

  await keywordInput.pressSequentially("openssl,gateway");
  await keywordInput.press("Enter");

  await expect(page.getByRole("button", { name: /^Remove / })).toHaveCount(2);
});

test("the preview updates when a keyword is added", async ({ page, signUp }) => {
  await signUp("/rule");
  await fillField(page, "Add a keyword", "no such product,");
  await expect(page.getByText("No matches", { exact: true })).toBeVisible();

  await fillField(page, "Add a keyword", "gateway,");

  await expect(
    page.getByRole("img", { name: /^Matches on \d+ of the last 30 days/ }),
  ).toBeVisible();
});

test("a swipe to the left deletes a rule after a confirmation", async ({ page, signUp }) => {
  const { api } = await signUp();
  await createRules(api, buildRuleInputs(1));
  await page.goto("/alerts");

  await swipeLeft(page.getByRole("button", { name: /^Rule 1/ }));
  await page.getByText("Delete", { exact: true }).click();
  await page.getByTestId("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("Create your first alert")).toBeVisible();
});
