import { z } from "zod";

import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { idParamsSchema, timestampSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { noteSchema, resolutionSchema } from "../decisions/schemas.ts";
import { openTaskList } from "../tasks/task-list.ts";
import {
  acknowledgeOpenItems,
  getAcknowledgement,
  reopenItem,
  setAcknowledgement,
  undoAcknowledgements,
} from "./acknowledgements.ts";
import { requireDashboardAccess } from "./compliance-view.ts";
import { getItemHistory } from "./item-history.ts";
import { acknowledgementSchema, itemHistorySchema } from "./schemas.ts";

const decisionSchema = z.object({
  resolution: resolutionSchema,
  note: noteSchema.optional(),
});

const itemIdsSchema = z
  .array(z.uuid())
  .min(1, "Select at least one item.")
  .max(500, "Select at most 500 items at a time.");

const getAcknowledgementRoute = defineRoute({
  method: "get",
  path: "/compliance/items/{id}/acknowledgement",
  operationId: "getAcknowledgement",
  summary: "Get the organisation's acknowledgement of an item, which is null while it is open",
  params: idParamsSchema,
  response: z.object({ acknowledgement: z.union([acknowledgementSchema, z.null()]) }),
  async handle({ context, user, params }) {
    await requireDashboardAccess(context, user);
    const list = await openTaskList(context, user);
    return { acknowledgement: await getAcknowledgement(context.db, list, params.id) };
  },
});

const setAcknowledgementRoute = defineRoute({
  method: "put",
  path: "/compliance/items/{id}/acknowledgement",
  operationId: "acknowledgeItem",
  summary:
    "Acknowledge an item for all frameworks; with one CVE, all but `reviewed` resolves its tasks",
  params: idParamsSchema,
  body: decisionSchema.extend({
    expected: expectedValuesSchema.describe(
      "`{decision}`: the resolution and note as the caller last saw them, or null for an open item.",
    ),
  }),
  response: acknowledgementSchema,
  async handle({ context, user, params, body }) {
    await requireDashboardAccess(context, user);
    return setAcknowledgement(context, user, params.id, body, body.expected);
  },
});

const reopenItemRoute = defineRoute({
  method: "delete",
  path: "/compliance/items/{id}/acknowledgement",
  operationId: "reopenItem",
  summary: "Reopen an item, and the tasks whose resolution closed it",
  params: idParamsSchema,
  query: z.object({
    expectedAt: timestampSchema
      .optional()
      .describe("The `at` that the caller last saw. Another gives 409 `edit_conflict`."),
  }),
  async handle({ context, user, params, query }) {
    await requireDashboardAccess(context, user);
    await reopenItem(context, user, params.id, query.expectedAt);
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
    await requireDashboardAccess(context, user);
    return acknowledgeOpenItems(context, user, body.itemIds, body);
  },
});

const undoAcknowledgementsRoute = defineRoute({
  method: "post",
  path: "/compliance/undo",
  operationId: "undoAcknowledgements",
  summary: "Take back the caller's acknowledgement of `itemIds` at `at`, and reopen its tasks",
  body: z.object({ itemIds: itemIdsSchema, at: timestampSchema }),
  async handle({ context, user, body }) {
    await requireDashboardAccess(context, user);
    await undoAcknowledgements(context, user, body.itemIds, body.at);
  },
});

const getItemHistoryRoute = defineRoute({
  method: "get",
  path: "/compliance/items/{id}/history",
  operationId: "getItemHistory",
  summary: "Get the history of an item and of its tasks",
  params: idParamsSchema,
  response: itemHistorySchema,
  async handle({ context, user, params }) {
    await requireDashboardAccess(context, user);
    return getItemHistory(context.db, await openTaskList(context, user), params.id);
  },
});

export const acknowledgementRoutes: Route[] = [
  getAcknowledgementRoute,
  setAcknowledgementRoute,
  reopenItemRoute,
  acknowledgeItemsRoute,
  undoAcknowledgementsRoute,
  getItemHistoryRoute,
];
