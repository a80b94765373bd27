import { randomUUID } from "node:crypto";

import { unwrapData } from "@/lib/api/client";

import { captureScreen, captureScreenWithText } from "../support/capture-screen";
import { setSubscription } from "../support/dev-controls";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { goOffline, waitForStoredItems } from "../support/offline";
import { clickButton, fillField } from "../support/page-steps";
import {
  INFORMAL_PRODUCT_NAMES,
  followNamedProducts,
  pasteProductList,
} from "../support/product-steps";

test("the picker after a sign-up", async ({ page }) => {
  await page.goto("/sign-up");
  await fillField(page, "Email", `${randomUUID()}@example.com`);
  await fillField(page, "Password", randomUUID());
  await clickButton(page, "Create account");
  for (const name of ["FortiOS", "Windows Server", "Confluence"]) {
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
  await page.getByRole("searchbox").scrollIntoViewIfNeeded();
  await captureScreenWithText(page, /for your products$/, "picker");

  await page.getByRole("searchbox").fill("forti");
  await captureScreenWithText(page, /^Not here/, "picker-search");
  await page.getByRole("searchbox").fill("Zzyzx Portal");
  await captureScreenWithText(page, "Make a keyword rule", "picker-unknown");
  await clickButton(page, "Clear search");
  await clickButton(page, "More in Operating systems");
  await captureScreenWithText(page, /^Microsoft · /, "picker-category");
});

test("the picker with a pasted list", async ({ page, signUp }) => {
  await signUp("/add-products");
  await clickButton(page, "Paste a list");
  await captureScreenWithText(page, "Find these products", "picker-paste");
  await page.reload();
  await pasteProductList(page, `${INFORMAL_PRODUCT_NAMES}, Zzyzx Portal 2.1, cisco`);
  await captureScreenWithText(page, /for your products$/, "picker-pasted", 1400);
});

test("the Products tab", async ({ page, signUp }) => {
  const { api, email } = await signUp("/products");
  await captureScreenWithText(page, "Choose products", "products-empty");

  await setSubscription(email, "pro_yearly", "active");
  await followNamedProducts(api, INFORMAL_PRODUCT_NAMES);
  await setSubscription(email, "pro_yearly", "expired");
  await page.reload();
  await captureScreenWithText(page, "12/10", "products-downgraded", 1600);
});

test("the Products tab of an organisation", async ({ page, signInAs }) => {
  await signInAs("Enterprise member", "/products");
  await page.route(`${API_URL}/me/products`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), copyableCount: 3 } });
  });
  await page.reload();
  await captureScreenWithText(page, "Copy in", "products-shared", 1200);
});

test("a followed product", async ({ page, signInAs }) => {
  const { api } = await signInAs("Pro", "/products");
  await captureScreenWithText(page, / open$/, "products", 1200);

  const { items } = await unwrapData(api.GET("/me/products"));
  await page.goto(`/products/${items.find(({ version }) => version)!.id}`);
  await captureScreenWithText(page, /in 12 months$/, "product", 1100);
  await page.getByRole("radio", { name: "News" }).click();
  await captureScreen(page, "product-news");
  await clickButton(page, "I've updated");
  await captureScreenWithText(page, /^Enter it in full/, "product-version");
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
  await captureScreenWithText(page, name, "products-long", 1200);
  await page.goto("/products/fortios");
  await captureScreenWithText(page, /in 12 months$/, "product-long");
});

test("a product's other states", async ({ page, signInAs }) => {
  await signInAs("Free", "/products/ivanti-connect-secure");
  await captureScreenWithText(page, /in 12 months$/, "product-unfollowed");

  await page.goto("/products/openssl");
  await captureScreenWithText(page, "Add your version", "product-no-version");
  await waitForStoredItems(page);
  await goOffline(page);
  await page.reload();
  await captureScreenWithText(page, "You're offline", "product-offline");
});
