import { desc, eq } from "drizzle-orm";
import { z } from "zod";

import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { SAVED_SEARCH_LIMIT } from "../../http/usage-limits.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { checkFilters } from "./check-filters.ts";
import {
  createSavedSearch,
  isOwnedSearch,
  markSavedSearchRun,
  renameSavedSearch,
  requireSavedSearchRow,
  savedSearchSchema,
  toSavedSearch,
} from "./saved-searches.ts";
import { queryTextSchema, searchFiltersSchema } from "./schemas.ts";
import { savedSearches } from "./tables.ts";

const nameSchema = z
  .string("Give this search a name.")
  .trim()
  .min(1, "Give this search a name.")
  .max(60, "Keep the name to 60 characters or fewer.");

const listSavedSearchesRoute = defineRoute({
  method: "get",
  path: "/searches",
  operationId: "listSavedSearches",
  summary: "List all of the user's saved searches, newest first",
  usageLimit: SAVED_SEARCH_LIMIT,
  response: createPageSchema(savedSearchSchema),
  async handle({ context, user }) {
    const rows = await context.db
      .select()
      .from(savedSearches)
      .where(eq(savedSearches.userId, user.id))
      .orderBy(desc(savedSearches.createdAt), savedSearches.id);
    // One count at a time, so that a request holds one database connection.
    const items = [];
    for (const row of rows) items.push(await toSavedSearch(context, user.tier, row));
    return { items, nextCursor: null };
  },
});

const createSavedSearchRoute = defineRoute({
  method: "post",
  path: "/searches",
  operationId: "createSavedSearch",
  summary: "Save a search; the limit gives a 409 with the code saved_search_limit",
  usageLimit: SAVED_SEARCH_LIMIT,
  body: z.object({
    name: nameSchema,
    query: queryTextSchema.default(""),
    filters: z.strictObject(searchFiltersSchema.shape).default(searchFiltersSchema.parse({})),
  }),
  response: savedSearchSchema,
  status: 201,
  async handle({ context, user, body }) {
    requireFeature(user.tier, "saved_searches");
    checkFilters(body.filters, user.tier);
    return toSavedSearch(context, user.tier, await createSavedSearch(context, user, body));
  },
});

const getSavedSearchRoute = defineRoute({
  method: "get",
  path: "/searches/{id}",
  operationId: "getSavedSearch",
  summary: "Get a saved search",
  usageLimit: SAVED_SEARCH_LIMIT,
  params: idParamsSchema,
  response: savedSearchSchema,
  async handle({ context, user, params }) {
    const rows = await context.db
      .select()
      .from(savedSearches)
      .where(isOwnedSearch(user.id, params.id));
    return toSavedSearch(context, user.tier, requireSavedSearchRow(rows));
  },
});

const renameSavedSearchRoute = defineRoute({
  method: "patch",
  path: "/searches/{id}",
  operationId: "renameSavedSearch",
  summary: "Rename a saved search",
  usageLimit: SAVED_SEARCH_LIMIT,
  params: idParamsSchema,
  body: z.object({ name: nameSchema, expected: expectedValuesSchema }),
  response: savedSearchSchema,
  async handle({ context, user, params, body }) {
    requireFeature(user.tier, "saved_searches");
    return toSavedSearch(
      context,
      user.tier,
      await renameSavedSearch(context, user.id, params.id, body),
    );
  },
});

const markSavedSearchRunRoute = defineRoute({
  method: "post",
  path: "/searches/{id}/run",
  operationId: "markSavedSearchRun",
  summary: "Reset the new-match count, once the results have come from /items/search",
  usageLimit: SAVED_SEARCH_LIMIT,
  params: idParamsSchema,
  response: savedSearchSchema,
  async handle({ context, user, params }) {
    return toSavedSearch(context, user.tier, await markSavedSearchRun(context, user.id, params.id));
  },
});

const deleteSavedSearchRoute = defineRoute({
  method: "delete",
  path: "/searches/{id}",
  operationId: "deleteSavedSearch",
  summary: "Delete a saved search",
  params: idParamsSchema,
  async handle({ context, user, params }) {
    requireSavedSearchRow(
      await context.db.delete(savedSearches).where(isOwnedSearch(user.id, params.id)).returning(),
    );
  },
});

export const savedSearchRoutes: Route[] = [
  listSavedSearchesRoute,
  createSavedSearchRoute,
  getSavedSearchRoute,
  renameSavedSearchRoute,
  markSavedSearchRunRoute,
  deleteSavedSearchRoute,
];
