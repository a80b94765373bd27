import { captureLoadedScreen, captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";

test("quiet hours", async ({ page, signUp }) => {
  await signUp("/quiet-hours");
  await expect(page.getByText("Pushes arrive at any hour")).toBeVisible();
  await captureLoadedScreen(page, "quiet-hours-off");

  await page.getByRole("switch", { name: "Quiet hours" }).click();
  await captureLoadedScreen(page, "quiet-hours");

  await page.getByRole("button", { name: "From, 22:00" }).click();
  await captureScreen(page, "quiet-hours-time");

  await page.getByRole("radio", { name: "07:00" }).click();
  await expect(page.getByText("Choose different start and end times.")).toBeVisible();
  await captureScreen(page, "quiet-hours-refused");

  await page.goto("/settings");
  await page.getByText("22:00 to 07:00, except exploited flaws").scrollIntoViewIfNeeded();
  await captureLoadedScreen(page, "quiet-hours-row");
});

test("quiet hours that cannot be loaded", async ({ page, signUp }) => {
  await page.route("**/me/quiet-hours", (route) => route.abort());
  await signUp("/quiet-hours");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, "quiet-hours-error");
});
