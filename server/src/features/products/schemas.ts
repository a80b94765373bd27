import { z } from "zod";

export const productIdSchema = z
  .string()
  .regex(/^[\p{L}\p{N}._-]{1,300}$/u, "This is not a product that Sevline knows.");

export const productRefSchema = z
  .object({ id: z.string(), name: z.string() })
  .meta({ id: "ProductRef" });

export type ProductRef = z.infer<typeof productRefSchema>;

export const MAX_LISTED_PRODUCT_COUNT = 20;

/** The products of an item or a CVE in a response. */
export const productRefsSchema = z
  .array(productRefSchema)
  .overwrite((products) => products.slice(0, MAX_LISTED_PRODUCT_COUNT))
  .describe(`The first ${MAX_LISTED_PRODUCT_COUNT} affected products, curated ones first.`);

export const allProductIdsSchema = z
  .array(z.string())
  .describe("Of all affected products; `products` is bounded.");
