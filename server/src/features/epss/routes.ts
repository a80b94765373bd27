import { z } from "zod";

import { pageQuerySchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { cveParamsSchema } from "../cves/schemas.ts";
import { INCREASE_WINDOWS, listIncreases } from "./increases.ts";
import { epssIncreasePageSchema, epssTrendSchema } from "./schemas.ts";
import { getEpssTrend } from "./trend.ts";

/** One snapshot for all of a request's queries, so that an import cannot commit between them. */
const READ_SNAPSHOT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

function createDaysSchema(dayCounts: readonly number[], defaultCount: number): z.ZodType<number> {
  const choices = dayCounts.join(", ");
  return z.coerce
    .number()
    .refine((dayCount) => dayCounts.includes(dayCount), `Choose one of ${choices} days.`)
    .default(defaultCount)
    .describe(`One of ${choices}.`);
}

const getEpssTrendRoute = defineRoute({
  method: "get",
  path: "/cves/{id}/epss",
  operationId: "getEpssTrend",
  summary: "Get a CVE's current EPSS score and its daily history",
  params: cveParamsSchema,
  query: z.object({ days: createDaysSchema([30, 90], 30) }),
  response: epssTrendSchema,
  handle: ({ context, params, query }) =>
    context.db.transaction(
      (tx) => getEpssTrend(tx, params.id, query.days, context.clock.now()),
      READ_SNAPSHOT,
    ),
});

const listEpssIncreasesRoute = defineRoute({
  method: "get",
  path: "/epss/increases",
  operationId: "listEpssIncreases",
  summary: "List the CVEs whose EPSS score rose most, largest increase first",
  query: pageQuerySchema.extend({ days: createDaysSchema(INCREASE_WINDOWS, 1) }),
  response: epssIncreasePageSchema,
  handle: ({ context, query }) =>
    context.db.transaction((tx) => listIncreases(tx, query, context.clock.now()), READ_SNAPSHOT),
});

export const epssRoutes: Route[] = [getEpssTrendRoute, listEpssIncreasesRoute];
