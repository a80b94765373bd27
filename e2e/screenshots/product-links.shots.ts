import { unwrapData, type ApiClient } from "@/lib/api/client";

import { captureScreen } from "../support/capture-screen";
import { publishItem } from "../support/dev-controls";
import { expect, test } from "../support/fixtures";
import { createRules } from "../support/rule-steps";

const FOLLOWED_IDS = [
  "fortios",
  "netscaler",
  "windows",
  "exchange-server",
  "openssl",
  "chrome",
  "jenkins",
];

async function followProducts(api: ApiClient): Promise<void> {
  const products = FOLLOWED_IDS.map((id) => ({ id }));
  await unwrapData(api.POST("/me/products", { body: { products } }));
}

test("rules and the feed before any follow", async ({ page, signUp }) => {
  await signUp("/feed?view=my_products");
  await expect(page.getByText("What do you run?")).toBeVisible();
  await captureScreen(page, "my-products-empty");

  await page.goto("/alerts");
  await expect(page.getByText("Create your first alert")).toBeVisible();
  await captureScreen(page, "rule-templates", 1250);

  await page.getByRole("button", { name: /^Critical flaws in my products/ }).click();
  await expect(page.getByText("Nothing followed yet")).toBeVisible();
  await captureScreen(page, "rule-no-follows");
});

test("products in the rule editor", async ({ page, signUp }) => {
  const { api } = await signUp();
  await followProducts(api);
  await page.goto("/rule");
  const keywordInput = page.getByRole("textbox", { name: "Add a keyword" });

  await keywordInput.fill("fortig");
  await expect(page.getByRole("button", { name: "Use the product FortiOS" })).toBeVisible();
  await captureScreen(page, "rule-product-offer");

  await keywordInput.fill("FortiGate, Cisco ASA, vCenter, bypass");
  await expect(page.getByText("3 keywords are products")).toBeVisible();
  await captureScreen(page, "rule-pasted-products");

  await page.getByRole("button", { name: "Use them" }).click();
  await captureScreen(page, "rule-products-and-keywords");

  await page.getByRole("button", { name: /^Choose products/ }).click();
  await captureScreen(page, "rule-products");
});

test("products on cards and item detail", async ({ page, signUp }) => {
  const { api } = await signUp();
  await followProducts(api);
  await page.reload();
  await expect(page.getByRole("link").first()).toBeVisible();
  await captureScreen(page, "feed-products", 1500);

  await page.goto("/feed?view=my_products");
  const firstCard = page.getByRole("button", { name: /you run/ }).first();
  await expect(firstCard).toBeVisible();
  await captureScreen(page, "my-products", 1500);

  await firstCard.click();
  await expect(page.getByRole("heading", { name: /^Products?$/ })).toBeVisible();
  await captureScreen(page, "item-products", 1100);
});

test("products in search", async ({ page, signUp }) => {
  const { api } = await signUp();
  await followProducts(api);
  await page.goto("/search?q=netscaler");
  const filterRow = page.getByRole("button", { name: /^Show only what affects it/ });
  await expect(filterRow).toBeVisible();
  await captureScreen(page, "search-named-product");

  await filterRow.click();
  await page.getByRole("button", { name: "Filters", exact: true }).click();
  await page.getByRole("searchbox", { name: "Find a product" }).fill("cisco");
  await expect(page.getByRole("button", { name: "Cisco ASA" })).toBeVisible();
  await captureScreen(page, "search-product-filter");
});

test("a product's alert in the inbox", async ({ page, signUp }) => {
  const { api } = await signUp();
  await followProducts(api);
  await createRules(api, [{ name: "My products", includesFollowedProducts: true }]);
  await publishItem({ title: "FortiOS flaw lets attackers run commands", severity: "critical" });
  await expect
    .poll(async () => (await unwrapData(api.GET("/alerts/unread-count"))).count)
    .toBeGreaterThan(0);
  await page.goto("/inbox");
  await expect(page.getByText(/^You follow/).first()).toBeVisible();
  await captureScreen(page, "inbox-product");
});
