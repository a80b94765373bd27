import type { ItemDetail, ProductRef } from "@/lib/api/types";

import { buildFollowedProduct, buildProduct } from "../../dev/in-memory-api/features/products";
import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";

export const FORTIOS: ProductRef = { id: "fortios", name: "FortiOS" };
export const JENKINS: ProductRef = { id: "jenkins", name: "Jenkins" };
export const OPENSSL: ProductRef = { id: "openssl", name: "OpenSSL" };

/** Stores the three products, of which the user follows `followedProducts`. */
export function seedProducts(api: InMemoryApi, followedProducts: ProductRef[] = []): void {
  api.state.products = [FORTIOS, JENKINS, OPENSSL].map((product) => buildProduct(product));
  api.state.followList.items = followedProducts.map((product) => buildFollowedProduct(product));
}

/** Seeds each key of `productsByText` as a name of its product. */
export function seedProductNames(
  api: InMemoryApi,
  productsByText: Record<string, ProductRef>,
): void {
  api.state.resolvedList.recognised = Object.entries(productsByText).map(([text, product]) => ({
    text,
    product: buildProduct(product),
    version: null,
  }));
}

export function toProductFields(
  products: ProductRef[],
): Pick<ItemDetail, "products" | "productIds"> {
  return { products, productIds: products.map(({ id }) => id) };
}
