import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { createRepeatedParamSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { PRODUCT_CVE_LIMIT, PRODUCT_LIST_LIMIT } from "../../http/usage-limits.ts";
import { PRODUCT_CATEGORIES } from "../products/curated-products.ts";
import { checkVersion } from "./check-version.ts";
import { getProduct } from "./load-products.ts";
import { countCvesByMonth } from "./monthly-counts.ts";
import { listProductCves } from "./product-cves.ts";
import { findFollowedProduct } from "./read-follows.ts";
import { resolveProductList } from "./resolve-product-list.ts";
import {
  productCategorySchema,
  productCveSchema,
  productDetailSchema,
  productParamsSchema,
  productSuggestionSchema,
  resolvedListSchema,
  versionCheckSchema,
  versionSchema,
  versionStatusSchema,
} from "./schemas.ts";
import { listCategories, listCategoryProducts, suggestProducts } from "./suggest-products.ts";

const MAX_QUERY_LENGTH = 200;
const MAX_PASTED_LENGTH = 50_000;

const categoryIdSchema = z
  .string()
  .refine((id) => PRODUCT_CATEGORIES.some((known) => known.id === id), "This is not a category.");

const suggestProductsRoute = defineRoute({
  method: "get",
  path: "/products",
  operationId: "suggestProducts",
  summary: "Suggest the products that the typed text could mean, best first, or list a category",
  query: z.object({
    q: z.string().max(MAX_QUERY_LENGTH, "That is too long for a product's name.").default(""),
    category: categoryIdSchema.optional().describe("Lists it whole, whatever `q` and `limit` are."),
    limit: pageQuerySchema.shape.limit,
  }),
  response: createPageSchema(productSuggestionSchema),
  handle: async ({ context: { db }, query: { q, category, limit } }) => ({
    items: await (category ? listCategoryProducts(db, category) : suggestProducts(db, q, limit)),
    nextCursor: null,
  }),
});

const listCategoriesRoute = defineRoute({
  method: "get",
  path: "/products/categories",
  operationId: "listProductCategories",
  summary: "List the product categories, with the commonest products of each",
  response: createPageSchema(productCategorySchema),
  handle: async ({ context }) => ({ items: await listCategories(context.db), nextCursor: null }),
});

const resolveListRoute = defineRoute({
  method: "post",
  path: "/products/resolve",
  operationId: "resolveProductList",
  summary: "Find the products and versions in a pasted list. It follows nothing",
  usageLimit: PRODUCT_LIST_LIMIT,
  body: z.object({
    text: z.string().max(MAX_PASTED_LENGTH, "This list is too long. Paste it in parts."),
  }),
  response: resolvedListSchema,
  handle: ({ context, body }) => resolveProductList(context.db, body.text),
});

const getProductRoute = defineRoute({
  method: "get",
  path: "/products/{id}",
  operationId: "getProduct",
  summary: "Get a product, with 12 months of CVE counts and the caller's follow",
  params: productParamsSchema,
  response: productDetailSchema,
  async handle({ context, user, params }) {
    const product = await getProduct(context.db, params.id);
    return {
      ...product,
      monthlyCounts: await countCvesByMonth(context.db, product.id, context.clock.now()),
      follow: await findFollowedProduct(context, user, product.id),
    };
  },
});

const listProductCvesRoute = defineRoute({
  method: "get",
  path: "/products/{id}/cves",
  operationId: "listProductCves",
  summary: "List a product's CVEs of any age, newest first",
  usageLimit: PRODUCT_CVE_LIMIT,
  params: productParamsSchema,
  query: pageQuerySchema
    .extend({
      version: versionSchema.optional(),
      versionStatus: createRepeatedParamSchema(versionStatusSchema).describe(
        "Keeps only these. A page can then be short or empty and still have a `nextCursor`.",
      ),
    })
    .refine(({ version, versionStatus }) => version || versionStatus.length === 0, {
      path: ["version"],
      error: "Enter a version to filter by.",
    }),
  response: createPageSchema(productCveSchema),
  async handle({ context, params, query }) {
    const product = await getProduct(context.db, params.id);
    return listProductCves(context.db, product.id, query);
  },
});

const checkVersionRoute = defineRoute({
  method: "get",
  path: "/products/{id}/version-check",
  operationId: "checkProductVersion",
  summary: "Count a product's CVEs by their status for a version, and find one fix for them all",
  usageLimit: PRODUCT_CVE_LIMIT,
  params: productParamsSchema,
  query: z.object({ version: versionSchema.min(1, "Enter a version.") }),
  response: versionCheckSchema,
  handle: async ({ context, params, query }) =>
    checkVersion(context.db, await getProduct(context.db, params.id), query.version),
});

export const productRoutes: Route[] = [
  suggestProductsRoute,
  listCategoriesRoute,
  resolveListRoute,
  getProductRoute,
  listProductCvesRoute,
  checkVersionRoute,
];
