import { expect, test } from "./support/fixtures";

test("the tabs are not shown without a session", async ({ page }) => {
  await page.goto("/settings");

  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("tablist")).toBeHidden();
});

test("a new account opens on the feed", async ({ page, signUp }) => {
  await signUp("/");

  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
});

test("the session persists across a reload", async ({ page, signInAs }) => {
  await signInAs("Free");
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(page).toHaveURL("/settings");

  await page.reload();

  await expect(page.getByRole("heading", { name: "Settings", exact: true })).toBeVisible();
});
