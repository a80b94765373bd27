import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";

test("not found", async ({ page, signInAs }) => {
  await signInAs("Free", "/no/such/route");
  await expect(page.getByText("Nothing at this link")).toBeVisible();
  await captureScreen(page, "not-found");
});
