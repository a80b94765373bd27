import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";

test("not found", async ({ page, signInAs }) => {
  await signInAs("Free", "/no/such/route");
  await expect(page.getByText("Nothing at this link")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("a push opened over a modal", async ({ page, signInAs }) => {
  await signInAs("Pro", "/rule");
  await page.getByLabel("Rule name").fill("Mail servers");
  await page.getByRole("button", { name: "Send a test notification" }).click();
  await page.getByRole("button", { name: /^Notification:/ }).click();
  await expect(page.getByRole("heading", { name: "Inbox" })).toBeVisible();
  await captureScreen(page, "push-over-modal");

  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByLabel("Rule name")).toHaveValue("Mail servers");
});
