import { z } from "zod";

import type { Context } from "../../context.ts";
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
import type { CurrentUser } from "../auth/current-user.ts";
import { noteSchema, resolutionSchema } from "../decisions/schemas.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { type Membership, requireMembership } from "../orgs/membership.ts";
import {
  acknowledgeOpenItems,
  findAcknowledgement,
  reopenItem,
  setAcknowledgement,
} from "./acknowledgements.ts";
import { listComplianceItems } from "./compliance-items.ts";
import { getDashboard } from "./dashboard.ts";
import { exportEvidence } from "./evidence-csv.ts";
import {
  acknowledgementSchema,
  complianceFilterSchema,
  complianceItemSchema,
  dashboardSchema,
  periodQuerySchema,
} from "./schemas.ts";

const decisionSchema = z.object({
  resolution: resolutionSchema,
  note: noteSchema.optional(),
});

const itemIdsSchema = z
  .array(z.uuid())
  .min(1, "Select at least one item.")
  .max(500, "Select at most 500 items at a time.");

function requireDashboardAccess(context: Context, user: CurrentUser): Promise<Membership> {
  requireFeature(user.tier, "compliance_dashboard");
  return requireMembership(context.db, user.id);
}

const getDashboardRoute = defineRoute({
  method: "get",
  path: "/compliance/dashboard",
  operationId: "getComplianceDashboard",
  summary:
    "Count the organisation's open and acknowledged items; 404 `no_organisation` without one",
  usageLimit: COMPLIANCE_LIMIT,
  query: periodQuerySchema,
  response: dashboardSchema,
  async handle({ context, user, query }) {
    return getDashboard(context, await requireDashboardAccess(context, user), query.days);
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
    const { orgId } = await requireDashboardAccess(context, user);
    const after = decodeCursor(query.cursor, timeKeySchema);
    const rows = await listComplianceItems(context, orgId, query, {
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
    const { orgId } = await requireDashboardAccess(context, user);
    const csvExport = await exportEvidence(context, orgId, query);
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
