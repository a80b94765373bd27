import type { Page } from "@playwright/test";

import { unwrapData, type ApiClient } from "@/lib/api/client";

import { clickButton, fillField } from "./page-steps";

export const INFORMAL_PRODUCT_NAMES =
  "FortiGate 7.4.2, cisco asa, Exchange, WINDOWS, vCenter, NetScaler\n" +
  "Ivanti Connect Secure\nopenssl, Chrome, Jenkins, WordPress, Confluence";

export async function pasteProductList(page: Page, text: string): Promise<void> {
  await clickButton(page, "Paste a list");
  await fillField(page, "Your products", text);
  await clickButton(page, "Find these products");
}

/** Follows the products that `text` names, through the API. */
export async function followNamedProducts(api: ApiClient, text: string): Promise<void> {
  const { recognised } = await unwrapData(api.POST("/products/resolve", { body: { text } }));
  const products = recognised.map(({ product, version }) => ({ id: product.id, version }));
  await unwrapData(api.POST("/me/products", { body: { products } }));
}
