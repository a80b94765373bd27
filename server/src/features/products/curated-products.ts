import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const namesSchema = z.array(z.string().min(1)).default([]);

const productSchema = z.strictObject({
  id: idSchema,
  /** Identifies the product without its vendor. */
  name: z.string().min(1),
  vendor: z.string().min(1),
  /** Former and parent owners, and the accounts under which records list it. */
  otherVendors: namesSchema,
  /** Common names, which identify the product without its vendor. */
  aliases: namesSchema,
  /**
   * Names in CNA, CPE and KEV data, which match only under one of its vendors. `*` ends a prefix.
   */
  recordNames: namesSchema,
  /** Shared by products that KEV lists under one name. */
  family: idSchema.optional(),
  /** Records list it for the flaws of the packages that it ships. */
  isDistribution: z.boolean().default(false),
  /** Set for a plug-in: the id of the product that it extends. */
  hostId: idSchema.optional(),
});

export type CuratedProduct = z.infer<typeof productSchema> & { category: string };

/** In display order, as are `suggestedProductIds`. */
export const PRODUCT_CATEGORIES = readDataFile(
  "products/categories.json",
  z.array(
    z.strictObject({ id: idSchema, name: z.string(), suggestedProductIds: z.array(idSchema) }),
  ),
);

export const CURATED_PRODUCTS: CuratedProduct[] = PRODUCT_CATEGORIES.flatMap(({ id: category }) =>
  readDataFile(`products/${category}.json`, z.array(productSchema)).map((product) => ({
    ...product,
    category,
  })),
);

/** Each vendor's other spellings, where they differ by more than a legal suffix. */
export const VENDOR_SPELLINGS = readDataFile(
  "products/vendors.json",
  z.record(z.string(), z.array(z.string())),
);

const productsById = new Map(CURATED_PRODUCTS.map((product) => [product.id, product]));

export function findCuratedProduct(productId: string): CuratedProduct | undefined {
  return productsById.get(productId);
}
