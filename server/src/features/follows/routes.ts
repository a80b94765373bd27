import { z } from "zod";

import { createNotFoundError } from "../../http/api-error.ts";
import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { cveParamsSchema } from "../cves/schemas.ts";
import { productIdSchema } from "../products/schemas.ts";
import { listCveFollows } from "./check-version.ts";
import { getProduct } from "./load-products.ts";
import { productRoutes } from "./product-routes.ts";
import { findFollowedProduct, getFollowList } from "./read-follows.ts";
import {
  cveFollowSchema,
  followedProductSchema,
  followListSchema,
  MAX_LIST_LENGTH,
  productParamsSchema,
  versionSchema,
} from "./schemas.ts";
import { copyOwnFollows, followProduct, followProducts, unfollowProduct } from "./write-follows.ts";

const listFollowsRoute = defineRoute({
  method: "get",
  path: "/me/products",
  operationId: "listFollowedProducts",
  summary: "List the products that the user, or else their organisation, follows",
  response: followListSchema,
  handle: ({ context, user }) => getFollowList(context, user),
});

const followProductsRoute = defineRoute({
  method: "post",
  path: "/me/products",
  operationId: "followProducts",
  summary: "Follow several products: all of them, or none if they exceed the limit",
  body: z.object({
    products: z
      .array(
        z.object({
          id: productIdSchema,
          version: versionSchema.nullish().describe("Without one, a stored version is kept."),
        }),
      )
      .max(MAX_LIST_LENGTH, "That is more products than any plan can follow."),
  }),
  response: followListSchema,
  async handle({ context, user, body }) {
    const inputs = body.products.map(({ id, version }) => ({
      productId: id,
      version: version || undefined,
    }));
    await followProducts(context, user, inputs);
    return getFollowList(context, user);
  },
});

const copyOwnFollowsRoute = defineRoute({
  method: "post",
  path: "/me/products/copy",
  operationId: "copyOwnProducts",
  summary: "Add the products on a member's own list to their organisation's",
  response: followListSchema,
  async handle({ context, user }) {
    await copyOwnFollows(context, user);
    return getFollowList(context, user);
  },
});

const followProductRoute = defineRoute({
  method: "put",
  path: "/me/products/{id}",
  operationId: "followProduct",
  summary: "Follow a product, or change its version",
  params: productParamsSchema,
  body: z.object({
    version: versionSchema.nullish().describe("Null or empty clears it. Omitted, it is kept."),
    expected: expectedValuesSchema,
  }),
  response: followedProductSchema,
  async handle({ context, user, params, body }) {
    const { id: productId } = await getProduct(context.db, params.id);
    const version = body.version === "" ? null : body.version;
    await followProduct(context, user, { productId, version }, body.expected);
    const followedProduct = await findFollowedProduct(context, user, productId);
    if (followedProduct === null) throw createNotFoundError("followed product");
    return followedProduct;
  },
});

const unfollowProductRoute = defineRoute({
  method: "delete",
  path: "/me/products/{id}",
  operationId: "unfollowProduct",
  summary: "Stop following a product",
  params: productParamsSchema,
  handle: ({ context, user, params }) => unfollowProduct(context, user, params.id),
});

const listCveFollowsRoute = defineRoute({
  method: "get",
  path: "/cves/{id}/followed-products",
  operationId: "listCveFollowedProducts",
  summary: "List the caller's products that a CVE names, with the status of their versions",
  params: cveParamsSchema,
  response: createPageSchema(cveFollowSchema),
  handle: async ({ context, user, params }) => ({
    items: await listCveFollows(context.db, user, params.id),
    nextCursor: null,
  }),
});

export const followRoutes: Route[] = [
  ...productRoutes,
  listFollowsRoute,
  followProductsRoute,
  copyOwnFollowsRoute,
  followProductRoute,
  unfollowProductRoute,
  listCveFollowsRoute,
];
