import { randomUUID } from "node:crypto";

import { unwrapData } from "@/lib/api/client";

import { submitSignUp } from "./support/account-steps";
import { waitForDeviceRegistration } from "./support/alert-steps";
import { getDevState, publishCve } from "./support/dev-controls";
import { JOB_TIMEOUT_MS } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { clickButton, fillField, getButton } from "./support/page-steps";
import {
  INFORMAL_PRODUCT_NAMES,
  followNamedProducts,
  pasteProductList,
} from "./support/product-steps";
import { swipeLeft } from "./support/swipe";

test("a CVE in a product selected at sign-up sends a push that names the product", async ({
  page,
}) => {
  const title = `Heap overflow in portal ${randomUUID().slice(0, 8)}`;
  const meResponse = page.waitForResponse((response) => response.url().endsWith("/me"));
  const registration = waitForDeviceRegistration(page);
  await submitSignUp(page);
  await page.getByRole("searchbox").fill("fortigate");
  await page.getByRole("checkbox", { name: /^FortiOS, Fortinet/ }).click();
  await clickButton(page, "Follow 1 product");
  await expect(page).toHaveURL("/products");
  await registration;
  const { id: userId } = await (await meResponse).json();

  await publishCve({
    vendor: "Fortinet",
    product: "FortiOS",
    title,
    fixedVersion: "7.4.9",
    score: 9.8,
  });

  const getPushTexts = async () =>
    (await getDevState()).pushes
      .filter((push) => push.userId === userId)
      .map((push) => `${push.title} ${push.body}`)
      .filter((text) => text.includes(title));
  await expect
    .poll(getPushTexts, { timeout: JOB_TIMEOUT_MS })
    .toContainEqual(expect.stringContaining("You follow FortiOS"));
});

test("skipping the product picker persists and creates no rule", async ({ page }) => {
  await submitSignUp(page);
  await clickButton(page, "Skip");

  await page.reload();
  await page.getByRole("tab", { name: "Alerts" }).click();

  await expect(page.getByText("Create your first alert")).toBeVisible();
});

test("twelve informal product names are followed from one pasted list", async ({
  page,
  signUp,
}) => {
  await signUp("/products", "pro_yearly");
  await clickButton(page, "Add products");
  await pasteProductList(page, INFORMAL_PRODUCT_NAMES);

  await clickButton(page, "Follow 12 products");

  await expect(page.getByText("12/200")).toBeVisible();
});

test("a saved version marks a CVE as affected and shows its fixed version", async ({
  page,
  signUp,
}) => {
  const { api } = await signUp();
  await publishCve({
    vendor: "Jenkins",
    product: "Jenkins",
    title: "Path traversal",
    fixedVersion: "2.999",
    score: 5,
  });
  await followNamedProducts(api, "Jenkins");
  await page.goto("/products/jenkins");
  await clickButton(page, "Add your version");
  await fillField(page, "Version", "2.998");

  await clickButton(page, "Save");

  await page.getByRole("radio", { name: "All CVEs" }).click();
  await expect(getButton(page, /Affected · fixed in 2\.999/)).toBeVisible();
});

test("a swipe unfollows a product", async ({ page, signUp }) => {
  const { api } = await signUp();
  await followNamedProducts(api, "nginx");
  await page.goto("/products");
  const row = getButton(page, /^nginx, No version/i);
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await swipeLeft(row);
  await page.getByText("Unfollow", { exact: true }).click();

  await page.getByTestId("dialog").getByRole("button", { name: "Unfollow" }).click();

  await expect(page.getByText(/^Unfollowed/)).toBeVisible();
  expect((await unwrapData(api.GET("/me/products"))).items).toEqual([]);
});
