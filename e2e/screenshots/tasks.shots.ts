import { unwrapData } from "@/lib/api/client";

import {
  captureLoadedScreen,
  captureScreen,
  captureScreenWithText,
} from "../support/capture-screen";
import { setSubscription } from "../support/dev-controls";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { goOffline, injectFault } from "../support/offline";
import { clickButton, fillField, getButton } from "../support/page-steps";

const FOLLOWED_PRODUCTS = [
  { id: "norvane.vpngateway", version: "10.2.6" },
  { id: "halvern.mailserver", version: null },
  { id: "sorvex.buildserver", version: "3.12.4" },
  { id: "fortios", version: "7.4.2" },
  { id: "openssl", version: null },
];

test("a task from open to resolved", async ({ page, signUp }) => {
  test.slow();
  const { api, email } = await signUp();
  await setSubscription(email, "enterprise", "active");
  await unwrapData(api.POST("/orgs", { body: { name: "Example Corp" } }));
  await unwrapData(api.POST("/me/products", { body: { products: FOLLOWED_PRODUCTS } }));
  const query = { productId: "norvane.vpngateway" };
  const task = (await unwrapData(api.GET("/tasks", { params: { query } }))).items[0]!;

  await page.goto("/products");
  await captureLoadedScreen(page, "tasks-products", 1200);
  await page.goto(`/products/${task.productId}`);
  await captureLoadedScreen(page, "tasks-product", 1100);
  await page.goto(`/cves/${task.cveId}`);
  await captureLoadedScreen(page, "tasks-cve");
  await clickButton(page, "Resolve");
  await clickButton(page, /^Assign,/);
  await page.getByTestId("dialog").getByText("Me", { exact: true }).click();
  await captureScreenWithText(page, `Assigned to ${email}`, "tasks-sheet");

  await page.goto(`/tasks/${task.id}`);
  await captureLoadedScreen(page, "tasks-task");
  await clickButton(page, "I've updated");
  await captureScreenWithText(page, /^Enter it in full/, "tasks-version");
  await fillField(page, "Version", task.fixedVersion!);
  await clickButton(page, "Save");
  await captureScreenWithText(page, "Only correct the version", "tasks-version-preview");
  await clickButton(page, /^Mark .* remediated$/);
  await captureScreenWithText(page, /^Remediated: updated/, "tasks-task-resolved");
  await page.goto(`/cves/${task.cveId}`);
  await captureLoadedScreen(page, "tasks-cve-resolved");
  await page.goto("/feed?view=my_products");
  await captureLoadedScreen(page, "tasks-feed");
  await page.goto("/tasks?status=resolved");
  await captureLoadedScreen(page, "tasks-resolved");
});

test("the task list", async ({ page, signInAs }) => {
  await signInAs("Enterprise admin", "/tasks");
  await captureLoadedScreen(page, "tasks");
  await clickButton(page, "Select tasks");
  await page.getByRole("checkbox", { name: /VPN Gateway/ }).click();
  await captureScreen(page, "tasks-selection");
  await clickButton(page, "Done");
  await goOffline(page);
  await page.goto("/tasks?productId=norvane.vpngateway");
  await captureScreenWithText(page, "You're offline", "tasks-offline");
});

test("the empty task list", async ({ page, signUp }) => {
  await page.route(`${API_URL}/tasks/groups*`, () => {});
  await signUp("/tasks");
  await captureScreen(page, "tasks-loading");
  await page.unrouteAll();
  await page.reload();
  await captureScreenWithText(page, "Nothing to do", "tasks-empty");
  await injectFault(page, "an HTTP 500");
  await page.getByRole("radio", { name: "Resolved" }).click();
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "tasks-error");
});
