import { z } from "zod";

import { getOnlyRow } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { COMPLIANCE_LIMIT } from "../../http/usage-limits.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { FRAMEWORKS } from "./frameworks.ts";
import { frameworkSchema, listFrameworks } from "./list-frameworks.ts";
import { pinFramework, unpinFramework } from "./pins.ts";
import { scopeQuerySchema } from "./schemas.ts";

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
  query: scopeQuerySchema,
  response: createPageSchema(frameworkSchema),
  async handle({ context, user, query }) {
    const items = await listFrameworks(context, user, FRAMEWORKS, query.productScope);
    return { items, nextCursor: null };
  },
});

const getFrameworkRoute = defineRoute({
  method: "get",
  path: "/frameworks/{id}",
  operationId: "getFramework",
  summary: "Get a framework; its items come from /items/search",
  usageLimit: COMPLIANCE_LIMIT,
  params: frameworkParamsSchema,
  query: scopeQuerySchema,
  response: frameworkSchema,
  async handle({ context, user, params, query }) {
    const frameworks = [requireFramework(params.id)];
    return getOnlyRow(await listFrameworks(context, user, frameworks, query.productScope));
  },
});

const pinFrameworkRoute = defineRoute({
  method: "put",
  path: "/frameworks/{id}/pin",
  operationId: "pinFramework",
  summary: "Pin a framework, for the whole organisation if the caller is in one",
  params: frameworkParamsSchema,
  async handle({ context, user, params }) {
    requireFeature(user.tier, "frameworks");
    await pinFramework(context.db, user.id, requireFramework(params.id).id);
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
    await unpinFramework(context.db, user.id, requireFramework(params.id).id);
  },
});

export const frameworkRoutes: Route[] = [
  listFrameworksRoute,
  getFrameworkRoute,
  pinFrameworkRoute,
  unpinFrameworkRoute,
];
