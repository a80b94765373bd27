import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import {
  alertSchema,
  countUnreadAlerts,
  listAlerts,
  markAlertsRead,
  MAX_UNREAD_COUNT,
  setAlertRead,
} from "./inbox.ts";

const listAlertsRoute = defineRoute({
  method: "get",
  path: "/alerts",
  operationId: "listAlerts",
  summary: "List the user's alerts, newest first",
  query: pageQuerySchema.extend({
    unread: z.enum(["true", "false"]).optional().describe("`true` lists only unread alerts."),
  }),
  response: createPageSchema(alertSchema),
  handle: ({ context, user, query }) =>
    listAlerts(context, user.id, { ...query, unread: query.unread === "true" }),
});

const getUnreadCountRoute = defineRoute({
  method: "get",
  path: "/alerts/unread-count",
  operationId: "getUnreadAlertCount",
  summary: `Count the user's unread alerts, up to ${MAX_UNREAD_COUNT}`,
  response: z.object({ count: z.int() }),
  async handle({ context, user }) {
    const unreadCounts = await countUnreadAlerts(context.db, [user.id]);
    return { count: unreadCounts.get(user.id) ?? 0 };
  },
});

const markAlertsReadRoute = defineRoute({
  method: "post",
  path: "/alerts/read-all",
  operationId: "markAlertsRead",
  summary: "Mark all of the user's alerts as read, or all for one item",
  query: z.object({
    itemId: z.uuid().optional(),
    newestAlertId: z.uuid().optional().describe("Alerts created after this one stay unread."),
  }),
  handle: ({ context, user, query }) => markAlertsRead(context.db, user.id, query),
});

const updateAlertRoute = defineRoute({
  method: "patch",
  path: "/alerts/{id}",
  operationId: "updateAlert",
  summary: "Mark an alert as read or unread",
  params: idParamsSchema,
  body: z.object({ read: z.boolean() }),
  response: alertSchema,
  handle: ({ context, user, params, body }) => setAlertRead(context, user.id, params.id, body.read),
});

export const inboxRoutes: Route[] = [
  listAlertsRoute,
  getUnreadCountRoute,
  markAlertsReadRoute,
  updateAlertRoute,
];
