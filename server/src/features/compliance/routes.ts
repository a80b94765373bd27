import { z } from "zod";

import { prepareCsvDownload } from "../../http/csv-download.ts";
import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import {
  buildPage,
  createPageSchema,
  decodeCursor,
  pageQuerySchema,
  timeKeySchema,
} from "../../http/pagination.ts";
import { idParamsSchema, timestampSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { COMPLIANCE_LIMIT, EXPORT_LIMIT } from "../../http/usage-limits.ts";
import { noteSchema, resolutionSchema } from "../decisions/schemas.ts";
import {
  acknowledgeOpenItems,
  findAcknowledgement,
  reopenItem,
  setAcknowledgement,
} from "./acknowledgements.ts";
import { listComplianceItems } from "./compliance-items.ts";
import { loadComplianceView, requireDashboardAccess } from "./compliance-view.ts";
import { getDashboard } from "./dashboard.ts";
import { exportEvidence } from "./evidence-csv.ts";
import {
  acknowledgementSchema,
  complianceFilterSchema,
  complianceItemSchema,
  dashboardSchema,
  dashboardQuerySchema,
} from "./schemas.ts";

const decisionSchema = z.object({
  resolution: resolutionSchema,
  note: noteSchema.optional(),
});

const itemIdsSchema = z
  .array(z.uuid())
  .min(1, "Select at least one item.")
  .max(500, "Select at most 500 items at a time.");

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
    const after = decodeCursor(query.cursor, timeKeySchema);
    const rows = await listComplianceItems(context, view, query, {
      limit: query.limit + 1,
      after,
    });
    return buildPage(rows, query.limit, ({ item }) => [item.publishedAt, item.id]);
  },
});

const exportEvidenceRoute = defineRoute({
  method: "get",
  path: "/compliance/export",
  operationId: "exportComplianceEvidence",
  summary: "Export up to 5,000 items; the X-Row-Count and X-Truncated headers describe the file",
  usageLimit: EXPORT_LIMIT,
  query: complianceFilterSchema,
  response: z.string(),
  contentType: "text/csv",
  async handle({ context, user, query, response }) {
    const view = await loadComplianceView(context, user, query.productScope);
    const csvExport = await exportEvidence(context, view, query);
    return prepareCsvDownload(response, csvExport, "sevline-evidence", context.clock.now());
  },
});

const getAcknowledgementRoute = defineRoute({
  method: "get",
  path: "/compliance/items/{id}/acknowledgement",
  operationId: "getAcknowledgement",
  summary: "Get the organisation's acknowledgement of an item, which is null while it is open",
  params: idParamsSchema,
  response: z.object({ acknowledgement: z.union([acknowledgementSchema, z.null()]) }),
  async handle({ context, user, params }) {
    const { orgId } = await requireDashboardAccess(context, user);
    return { acknowledgement: await findAcknowledgement(context.db, orgId, params.id) };
  },
});

const setAcknowledgementRoute = defineRoute({
  method: "put",
  path: "/compliance/items/{id}/acknowledgement",
  operationId: "acknowledgeItem",
  summary: "Acknowledge an item for all frameworks, or replace its acknowledgement",
  params: idParamsSchema,
  body: decisionSchema.extend({
    expected: expectedValuesSchema.describe(
      "`{decision}`: the resolution and note as the caller last saw them, or null for an open item.",
    ),
  }),
  response: acknowledgementSchema,
  async handle({ context, user, params, body }) {
    const membership = await requireDashboardAccess(context, user);
    return setAcknowledgement(context, membership, params.id, body, body.expected);
  },
});

const reopenItemRoute = defineRoute({
  method: "delete",
  path: "/compliance/items/{id}/acknowledgement",
  operationId: "reopenItem",
  summary: "Reopen an item",
  params: idParamsSchema,
  query: z.object({
    expectedAt: timestampSchema
      .optional()
      .describe("The `at` that the caller last saw. Another gives 409 `edit_conflict`."),
  }),
  async handle({ context, user, params, query }) {
    const { orgId } = await requireDashboardAccess(context, user);
    await reopenItem(context, orgId, params.id, query.expectedAt);
  },
});

const acknowledgeItemsRoute = defineRoute({
  method: "post",
  path: "/compliance/acknowledgements",
  operationId: "acknowledgeItems",
  summary: "Acknowledge the open items among `itemIds`; existing acknowledgements are kept",
  body: decisionSchema.extend({
    itemIds: itemIdsSchema,
    replacesAt: timestampSchema
      .optional()
      .describe("The `at` of the caller's earlier request, whose acknowledgements are replaced."),
  }),
  response: z.object({ acknowledgedCount: z.int(), at: z.date() }),
  async handle({ context, user, body }) {
    const membership = await requireDashboardAccess(context, user);
    return acknowledgeOpenItems(context, membership, body.itemIds, body);
  },
});

export const complianceRoutes: Route[] = [
  getDashboardRoute,
  listItemsRoute,
  exportEvidenceRoute,
  getAcknowledgementRoute,
  setAcknowledgementRoute,
  reopenItemRoute,
  acknowledgeItemsRoute,
];
