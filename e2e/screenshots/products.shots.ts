import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { unwrapData } from "@/lib/api/client";

import { captureScreen } from "../support/capture-screen";
import { setSubscription } from "../support/dev-controls";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { goOffline, waitForStoredItems } from "../support/offline";
import { clickButton, fillField } from "../support/page-steps";
import { EVERYDAY_NAMES, followNamedProducts, pasteProductList } from "../support/product-steps";

async function captureWithText(page: Page, text: string | RegExp, name: string, height?: number) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, height);
}

test("the picker after a sign-up", async ({ page }) => {
  await page.goto("/sign-up");
  await fillField(page, "Email", `${randomUUID()}@example.com`);
  await fillField(page, "Password", randomUUID());
  await clickButton(page, "Create account");
  for (const name of ["FortiOS", "Windows Server", "Confluence"]) {
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
  await page.getByRole("searchbox").scrollIntoViewIfNeeded();
  await captureWithText(page, /for your products$/, "picker");

  await page.getByRole("searchbox").fill("forti");
  await captureWithText(page, /^Not here/, "picker-search");
  await page.getByRole("searchbox").fill("Zzyzx Portal");
  await captureWithText(page, "Make a keyword rule", "picker-unknown");
  await clickButton(page, "Clear search");
  await clickButton(page, "More in Operating systems");
  await captureWithText(page, /^Microsoft · /, "picker-category");
});

test("the picker with a pasted list", async ({ page, signUp }) => {
  await signUp("/add-products");
  await clickButton(page, "Paste a list");
  await captureWithText(page, "Find these products", "picker-paste");
  await page.reload();
  await pasteProductList(page, `${EVERYDAY_NAMES}, Zzyzx Portal 2.1, cisco`);
  await captureWithText(page, /for your products$/, "picker-pasted", 1400);
});

test("the Products tab", async ({ page, signUp }) => {
  const { api, email } = await signUp("/products");
  await captureWithText(page, "Choose products", "products-empty");

  await setSubscription(email, "pro_yearly", "active");
  await followNamedProducts(api, EVERYDAY_NAMES);
  await setSubscription(email, "pro_yearly", "expired");
  await page.reload();
  await captureWithText(page, "12/10", "products-downgraded", 1600);
});

test("the Products tab of an organisation", async ({ page, signInAs }) => {
  await signInAs("Enterprise member", "/products");
  await page.route(`${API_URL}/me/products`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), copyableCount: 3 } });
  });
  await page.reload();
  await captureWithText(page, "Copy in", "products-shared", 1200);
});

test("a followed product", async ({ page, signInAs }) => {
  const { api } = await signInAs("Pro", "/products");
  await captureWithText(page, / open$/, "products", 1200);

  const { items } = await unwrapData(api.GET("/me/products"));
  await page.goto(`/products/${items.find(({ version }) => version)!.id}`);
  await captureWithText(page, /in 12 months$/, "product", 1100);
  await page.getByRole("radio", { name: "News" }).click();
  await captureScreen(page, "product-news");
  await clickButton(page, "I've updated");
  await captureWithText(page, /^Enter it in full/, "product-version");
});

test("a long name and version", async ({ page, signInAs }) => {
  const name = "Contact Form, Survey and Payment Builder for Enterprise Portals ".repeat(3).trim();
  await page.route(new RegExp(`^${API_URL}/(me/products|products/fortios)$`), async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll("FortiOS", name)
      .replaceAll("7.4.2", "7.4.2-build2571-GA.M.240312");
    await route.fulfill({ response, body });
  });
  await signInAs("Pro", "/products");
  await captureWithText(page, name, "products-long", 1200);
  await page.goto("/products/fortios");
  await captureWithText(page, /in 12 months$/, "product-long");
});

test("a product's other states", async ({ page, signInAs }) => {
  await signInAs("Free", "/products/ivanti-connect-secure");
  await captureWithText(page, /in 12 months$/, "product-unfollowed");

  await page.goto("/products/openssl");
  await captureWithText(page, "Add your version", "product-no-version");
  await waitForStoredItems(page);
  await goOffline(page);
  await page.reload();
  await captureWithText(page, "You're offline", "product-offline");
});
