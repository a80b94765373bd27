import { uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { createFieldError, createNotFoundError } from "../../http/api-error.ts";
import { findCuratedProduct, PRODUCT_CATEGORIES } from "../products/curated-products.ts";
import { findAbsorbingProductId } from "../products/resolve-product.ts";
import type { Product } from "./schemas.ts";
import { products } from "./tables.ts";

type StoredProduct = Pick<Product, "id" | "name" | "vendor" | "cveCount">;

export const productColumns = {
  id: products.id,
  name: products.name,
  vendor: products.vendor,
  cveCount: products.cveCount,
};

/** `productId`, or the curated id that has absorbed it. */
export function getCurrentProductId(productId: string): string {
  return findCuratedProduct(productId)
    ? productId
    : (findAbsorbingProductId(productId) ?? productId);
}

export function toProduct({ id, name, vendor, cveCount }: StoredProduct): Product {
  const curated = findCuratedProduct(id);
  return {
    id,
    name: curated?.name ?? name,
    vendor: curated?.vendor ?? vendor,
    isCurated: curated !== undefined,
    categoryName: PRODUCT_CATEGORIES.find(({ id }) => id === curated?.category)?.name ?? null,
    aliases: curated?.aliases ?? [],
    cveCount,
  };
}

/** Returns the products by id, in the order of `productIds`. An unknown id is omitted. */
export async function loadProducts(
  executor: Executor,
  productIds: string[],
): Promise<Map<string, Product>> {
  if (productIds.length === 0) return new Map();
  const rows = await executor
    .select(productColumns)
    .from(products)
    .where(equalsAny(products.id, productIds));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return new Map(
    productIds.flatMap((id) => {
      const curated = findCuratedProduct(id);
      const row = rowsById.get(id) ?? (curated && { cveCount: 0, ...curated });
      return row ? [[id, toProduct(row)] as const] : [];
    }),
  );
}

/** Throws a 404 error for an unknown id. An absorbed id returns the product that absorbed it. */
export async function getProduct(executor: Executor, productId: string): Promise<Product> {
  const [product] = (await loadProducts(executor, [getCurrentProductId(productId)])).values();
  if (product === undefined) throw createNotFoundError("product");
  return product;
}

/** Returns the distinct current ids of `productIds`. Throws a 400 error for an unknown one. */
export async function requireKnownProductIds(
  executor: Executor,
  field: string,
  productIds: string[],
): Promise<string[]> {
  const currentIds = uniq(productIds.map(getCurrentProductId));
  const productsById = await loadProducts(executor, currentIds);
  const unknownId = currentIds.find((id) => !productsById.has(id));
  if (unknownId === undefined) return currentIds;
  throw createFieldError(field, `“${unknownId}” is not a product that Sevline knows.`);
}
