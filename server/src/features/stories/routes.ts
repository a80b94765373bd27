import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { BRIEFING_LIMIT } from "../../http/usage-limits.ts";
import { getItem } from "../items/item-detail.ts";
import { itemSummarySchema } from "../items/item-summary.ts";
import { listCoverage } from "../items/list-items.ts";
import { briefingSchema, getBriefing } from "./briefing.ts";

const getBriefingRoute = defineRoute({
  method: "get",
  path: "/briefing",
  operationId: "getBriefing",
  summary: "Rank the stories of the last day or week for the user",
  query: pageQuerySchema.extend({
    hours: z.coerce
      .number()
      .refine((hours) => hours === 24 || hours === 168, "The briefing covers 24 or 168 hours.")
      .default(24)
      .describe("24 or 168."),
  }),
  response: briefingSchema,
  usageLimit: BRIEFING_LIMIT,
  handle: ({ context, user, query }) => getBriefing(context, user, query),
});

const listCoverageRoute = defineRoute({
  method: "get",
  path: "/items/{id}/coverage",
  operationId: "listCoverage",
  summary: "List the other items of an item's story, newest first",
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(itemSummarySchema),
  handle: async ({ context, params, query }) =>
    listCoverage(context, await getItem(context, params.id), query),
});

export const storyRoutes: Route[] = [getBriefingRoute, listCoverageRoute];
