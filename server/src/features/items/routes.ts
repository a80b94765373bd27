import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { createRepeatedParamSchema, idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { severitySchema } from "../../lib/severity.ts";
import { cveParamsSchema, cveSchema } from "../cves/schemas.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { loadEffectiveFollows } from "../follows/effective-follows.ts";
import { getProduct } from "../follows/load-products.ts";
import { productParamsSchema } from "../follows/schemas.ts";
import { listLatestCards, listProductCards } from "./cards/list-cards.ts";
import { feedViewSchema } from "./feed-views.ts";
import { getItem, getItemDetail, itemDetailSchema, listItemCves } from "./item-detail.ts";
import { itemSummarySchema } from "./item-summary.ts";
import { listFeedItems, listItemsForCves, listProductNews } from "./list-items.ts";
import { getOfflineItems, OFFLINE_ITEM_COUNT, offlineItemsSchema } from "./offline-items.ts";
import { TAGS } from "./tags.ts";

const listItemsRoute = defineRoute({
  method: "get",
  path: "/items",
  operationId: "listItems",
  summary: "List a view of the feed, newest first; Latest and My products have one item a story",
  query: pageQuerySchema.extend({
    feedView: feedViewSchema.default("latest"),
    severity: createRepeatedParamSchema(severitySchema),
  }),
  response: createPageSchema(itemSummarySchema),
  async handle({ context, user, query: { feedView, ...query } }) {
    if (new Set(query.severity).size > 1) requireFeature(user.tier, "multiple_severities");
    if (feedView === "latest") return listLatestCards(context, query);
    if (feedView !== "my_products") return listFeedItems(context, { feedView, ...query });
    const follows = await loadEffectiveFollows(context.db, user);
    const productIds = follows.map(({ productId }) => productId);
    return listProductCards(context, productIds, query);
  },
});

const getItemRoute = defineRoute({
  method: "get",
  path: "/items/{id}",
  operationId: "getItem",
  summary: "Get an item with its worst CVEs and related items",
  params: idParamsSchema,
  response: itemDetailSchema,
  handle: ({ context, params }) => getItemDetail(context, params.id),
});

const listItemCvesRoute = defineRoute({
  method: "get",
  path: "/items/{id}/cves",
  operationId: "listItemCves",
  summary: "List an item's CVEs, worst first",
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(cveSchema),
  handle: async ({ context, params, query }) =>
    listItemCves(context, await getItem(context, params.id), query),
});

const listCveItemsRoute = defineRoute({
  method: "get",
  path: "/cves/{id}/items",
  operationId: "listCveItems",
  summary: "List the items that name a CVE, newest first",
  params: cveParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(itemSummarySchema),
  handle: ({ context, params, query }) => listItemsForCves(context, [params.id], query),
});

const listProductItemsRoute = defineRoute({
  method: "get",
  path: "/products/{id}/items",
  operationId: "listProductItems",
  summary: "List a product's news, advisories and KEV listings, newest first",
  params: productParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(itemSummarySchema),
  async handle({ context, params, query }) {
    const product = await getProduct(context.db, params.id);
    return listProductNews(context, product.id, query);
  },
});

const syncOfflineItemsRoute = defineRoute({
  method: "post",
  path: "/items/offline",
  operationId: "syncOfflineItems",
  summary: `Get the details that a device lacks of the newest stories and KEV listings`,
  body: z.object({ storedVersions: z.array(z.string()).max(OFFLINE_ITEM_COUNT) }),
  response: offlineItemsSchema,
  handle: ({ context, body }) => getOfflineItems(context, body.storedVersions),
});

const listTagsRoute = defineRoute({
  method: "get",
  path: "/tags",
  operationId: "listTags",
  summary: "List the tag vocabulary",
  response: createPageSchema(z.object({ id: z.string(), name: z.string() }).meta({ id: "Tag" })),
  handle: async () => ({ items: TAGS, nextCursor: null }),
});

export const itemRoutes: Route[] = [
  listItemsRoute,
  getItemRoute,
  listItemCvesRoute,
  listCveItemsRoute,
  listProductItemsRoute,
  syncOfflineItemsRoute,
  listTagsRoute,
];
