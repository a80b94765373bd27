import { z } from "zod";

import { prepareCsvDownload } from "../../http/csv-download.ts";
import {
  buildPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
  timeKeySchema,
} from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { COMPLIANCE_LIMIT, EXPORT_LIMIT } from "../../http/usage-limits.ts";
import { taskIdsSchema } from "../tasks/schemas.ts";
import { acknowledgementRoutes } from "./acknowledgement-routes.ts";
import { listCountedItemIds, loadComplianceItems } from "./compliance-items.ts";
import { loadComplianceView } from "./compliance-view.ts";
import { getDashboard } from "./dashboard.ts";
import { exportEvidence } from "./evidence-csv.ts";
import {
  complianceFilterSchema,
  complianceItemSchema,
  dashboardQuerySchema,
  dashboardSchema,
  evidenceQuerySchema,
  taskClosuresSchema,
} from "./schemas.ts";
import { previewTaskClosures } from "./task-closures.ts";

const getDashboardRoute = defineRoute({
  method: "get",
  path: "/compliance/dashboard",
  operationId: "getComplianceDashboard",
  summary:
    "Count the organisation's open and acknowledged items; 404 `no_organisation` without one",
  usageLimit: COMPLIANCE_LIMIT,
  query: dashboardQuerySchema,
  response: dashboardSchema,
  async handle({ context, user, query }) {
    const view = await loadComplianceView(context, user, query.productScope);
    return getDashboard(context, view, query.days);
  },
});

const listItemsRoute = defineRoute({
  method: "get",
  path: "/compliance/items",
  operationId: "listComplianceItems",
  summary: "List the items behind a dashboard count, newest first",
  usageLimit: COMPLIANCE_LIMIT,
  query: complianceFilterSchema.extend(pageQuerySchema.shape),
  response: createPageSchema(complianceItemSchema),
  async handle({ context, user, query }) {
    const view = await loadComplianceView(context, user, query.productScope);
    const bounds = { limit: query.limit + 1, after: decodeCursor(query.cursor, timeKeySchema) };
    const itemIds = await listCountedItemIds(context, view, query, bounds);
    const rows = await loadComplianceItems(context, view, query, itemIds);
    return buildPage(rows, query.limit, ({ item }) => [item.publishedAt, item.id]);
  },
});

const exportEvidenceRoute = defineRoute({
  method: "get",
  path: "/compliance/export",
  operationId: "exportComplianceEvidence",
  summary:
    "Export the items published or decided between `from` and `to`, or else those behind a count; after 5,000, the X-Next-Cursor header continues",
  usageLimit: EXPORT_LIMIT,
  query: evidenceQuerySchema,
  response: z.string(),
  contentType: "text/csv",
  async handle({ context, user, query, response }) {
    const view = await loadComplianceView(context, user, query.productScope);
    const csvExport = await exportEvidence(context, view, query);
    return prepareCsvDownload(response, csvExport, "sevline-evidence", context.clock.now());
  },
});

const previewTaskClosuresRoute = defineRoute({
  method: "post",
  path: "/compliance/closure-preview",
  operationId: "previewTaskClosures",
  summary: "Count the open items that resolving `taskIds` would close; it changes nothing",
  usageLimit: COMPLIANCE_LIMIT,
  body: z.object({ taskIds: taskIdsSchema }),
  response: taskClosuresSchema,
  async handle({ context, user, body }) {
    const view = await loadComplianceView(context, user, "all");
    return previewTaskClosures(context, view, body.taskIds);
  },
});

export const complianceRoutes: Route[] = [
  getDashboardRoute,
  listItemsRoute,
  exportEvidenceRoute,
  previewTaskClosuresRoute,
  ...acknowledgementRoutes,
];
