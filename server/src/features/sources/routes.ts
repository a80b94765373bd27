import { eq } from "drizzle-orm";
import { z } from "zod";

import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { feedKindSchema, sourceTypeSchema } from "./source-definition.ts";
import { describeFailure, getSourceStatus, sourceStatusSchema } from "./source-health.ts";
import { type SourceRow, sources } from "./tables.ts";

const sourceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    type: sourceTypeSchema,
    feedKind: feedKindSchema,
    homepage: z.string().nullable(),
    status: sourceStatusSchema,
    lastFetchedAt: z.date().nullable(),
    lastSuccessAt: z.date().nullable(),
    lastError: z.string().nullable(),
  })
  .meta({ id: "Source" });

function toSource(row: SourceRow): z.infer<typeof sourceSchema> {
  const { id, name, shortName = name, type, feedKind, homepage = null } = row.definition;
  return {
    id,
    name,
    shortName,
    type,
    feedKind,
    homepage,
    status: getSourceStatus(row),
    lastFetchedAt: row.lastFetchedAt,
    lastSuccessAt: row.lastSuccessAt,
    lastError: row.lastError === null ? null : describeFailure(row.lastError),
  };
}

const listSourcesRoute = defineRoute({
  method: "get",
  path: "/sources",
  operationId: "listSources",
  summary: "List every active source with its health, by name and in one page",
  response: createPageSchema(sourceSchema),
  async handle({ context }) {
    const rows = await context.db.select().from(sources).where(eq(sources.active, true));
    const items = rows
      .map(toSource)
      .sort((first, second) => first.name.localeCompare(second.name, "en"));
    return { items, nextCursor: null };
  },
});

export const sourceRoutes: Route[] = [listSourcesRoute];
