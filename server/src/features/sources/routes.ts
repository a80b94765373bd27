import { eq } from "drizzle-orm";
import { z } from "zod";

import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { feedKindSchema, sourceTypeSchema } from "./source-definition.ts";
import { delayKindSchema, getSourceHealth, sourceStatusSchema } from "./source-health.ts";
import { type SourceRow, sources } from "./tables.ts";

const sourceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    shortName: z.string(),
    type: sourceTypeSchema,
    feedKind: feedKindSchema,
    homepage: z.string().nullable(),
    publishesItems: z.boolean().describe("False for a source that only adds facts to CVEs."),
    status: sourceStatusSchema,
    lastFetchedAt: z.date().nullable(),
    lastSuccessAt: z.date().nullable(),
    delayKind: delayKindSchema.nullable(),
    lastError: z.string().nullable().describe("Why the source is delayed, in words for users"),
  })
  .meta({ id: "Source" });

function toSource(row: SourceRow, now: Date): z.infer<typeof sourceSchema> {
  const { id, name, shortName = name, type, feedKind, homepage = null } = row.definition;
  const { status, delay } = getSourceHealth(row, now);
  return {
    id,
    name,
    shortName,
    type,
    feedKind,
    homepage,
    publishesItems: row.definition.parserId !== "metasploit",
    status,
    lastFetchedAt: row.lastFetchedAt,
    lastSuccessAt: row.lastSuccessAt,
    delayKind: delay?.kind ?? null,
    lastError: delay?.reason ?? null,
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
      .map((row) => toSource(row, context.clock.now()))
      .sort((first, second) => first.name.localeCompare(second.name, "en"));
    return { items, nextCursor: null };
  },
});

export const sourceRoutes: Route[] = [listSourcesRoute];
