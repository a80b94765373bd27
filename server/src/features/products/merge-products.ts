import { partition, uniqBy } from "es-toolkit";

import { findCuratedProduct } from "./curated-products.ts";
import type { ProductRef } from "./schemas.ts";

/** The distinct products of `lists`, curated ones first and otherwise in their order. */
export function mergeProducts<Product extends ProductRef>(...lists: Product[][]): Product[] {
  const products = uniqBy(lists.flat(), ({ id }) => id);
  return partition(products, ({ id }) => findCuratedProduct(id) !== undefined).flat();
}
