import { z } from "zod";

import { prepareCsvDownload } from "../../http/csv-download.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { EXPORT_LIMIT, SEARCH_LIMIT } from "../../http/usage-limits.ts";
import { exportItems } from "./export-items.ts";
import { savedSearchRoutes } from "./saved-search-routes.ts";
import { searchRequestSchema } from "./schemas.ts";
import { searchItems, searchPageSchema } from "./search-items.ts";

const searchItemsRoute = defineRoute({
  method: "get",
  path: "/items/search",
  operationId: "searchItems",
  summary: "Search the items within the tier's window",
  usageLimit: SEARCH_LIMIT,
  query: searchRequestSchema.extend(pageQuerySchema.shape),
  response: searchPageSchema,
  handle: ({ context, user, query }) => searchItems(context, user, query),
});

const exportItemsRoute = defineRoute({
  method: "get",
  path: "/items/export",
  operationId: "exportItems",
  summary: "Export up to 5,000 results; the X-Row-Count and X-Truncated headers describe the file",
  usageLimit: EXPORT_LIMIT,
  query: searchRequestSchema,
  response: z.string(),
  contentType: "text/csv",
  async handle({ context, user, query, response }) {
    const csvExport = await exportItems(context, user, query);
    return prepareCsvDownload(response, csvExport, "sevline", context.clock.now());
  },
});

export const searchRoutes: Route[] = [searchItemsRoute, exportItemsRoute, ...savedSearchRoutes];
