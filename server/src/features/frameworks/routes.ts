import { and, eq } from "drizzle-orm";
import { z } from "zod";

import { getOnlyRow } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { COMPLIANCE_LIMIT } from "../../http/usage-limits.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { FRAMEWORKS } from "./frameworks.ts";
import { frameworkSchema, listFrameworks } from "./list-frameworks.ts";
import { frameworkPins } from "./tables.ts";

const frameworkParamsSchema = z.object({ id: z.string() });

function requireFramework(frameworkId: string): (typeof FRAMEWORKS)[number] {
  const framework = FRAMEWORKS.find(({ id }) => id === frameworkId);
  if (framework === undefined) throw createNotFoundError("framework");
  return framework;
}

const listFrameworksRoute = defineRoute({
  method: "get",
  path: "/frameworks",
  operationId: "listFrameworks",
  summary: "List all compliance frameworks, in display order",
  usageLimit: COMPLIANCE_LIMIT,
  response: createPageSchema(frameworkSchema),
  async handle({ context, user }) {
    return { items: await listFrameworks(context, user, FRAMEWORKS), nextCursor: null };
  },
});

const getFrameworkRoute = defineRoute({
  method: "get",
  path: "/frameworks/{id}",
  operationId: "getFramework",
  summary: "Get a framework; its items come from /items/search",
  usageLimit: COMPLIANCE_LIMIT,
  params: frameworkParamsSchema,
  response: frameworkSchema,
  async handle({ context, user, params }) {
    return getOnlyRow(await listFrameworks(context, user, [requireFramework(params.id)]));
  },
});

const pinFrameworkRoute = defineRoute({
  method: "put",
  path: "/frameworks/{id}/pin",
  operationId: "pinFramework",
  summary: "Pin a framework",
  params: frameworkParamsSchema,
  async handle({ context, user, params }) {
    requireFeature(user.tier, "frameworks");
    await context.db
      .insert(frameworkPins)
      .values({ userId: user.id, frameworkId: requireFramework(params.id).id })
      .onConflictDoNothing();
  },
});

const unpinFrameworkRoute = defineRoute({
  method: "delete",
  path: "/frameworks/{id}/pin",
  operationId: "unpinFramework",
  summary: "Unpin a framework",
  params: frameworkParamsSchema,
  async handle({ context, user, params }) {
    requireFeature(user.tier, "frameworks");
    const { id } = requireFramework(params.id);
    await context.db
      .delete(frameworkPins)
      .where(and(eq(frameworkPins.userId, user.id), eq(frameworkPins.frameworkId, id)));
  },
});

export const frameworkRoutes: Route[] = [
  listFrameworksRoute,
  getFrameworkRoute,
  pinFrameworkRoute,
  unpinFrameworkRoute,
];
