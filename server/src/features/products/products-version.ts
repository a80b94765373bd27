import { hash } from "node:crypto";

import { CURATED_PRODUCTS, VENDOR_SPELLINGS } from "./curated-products.ts";
import { PRODUCT_TERMS } from "./product-terms.ts";

function serializeValue(_key: string, value: unknown): unknown {
  if (value instanceof Set) return [...value];
  return value instanceof RegExp ? value.source : value;
}

/** Changes with the data in `data/products`. What was derived under another version is outdated. */
export const PRODUCTS_VERSION = hash(
  "sha256",
  JSON.stringify([CURATED_PRODUCTS, VENDOR_SPELLINGS, PRODUCT_TERMS], serializeValue),
).slice(0, 16);
