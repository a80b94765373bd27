import { z } from "zod";

import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, timestampSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { alertSchema, inboxEntrySchema } from "./inbox-schemas.ts";
import { markAlertsRead, markAlertUnread, updateStoryAlerts } from "./inbox-state.ts";
import { getAlertPosition, getInboxEntry, listEarlierAlerts, listInboxEntries } from "./inbox.ts";
import { countUnreadAlerts, MAX_UNREAD_COUNT } from "./unread-count.ts";

const seenAtSchema = timestampSchema
  .optional()
  .describe("The named alert's `createdAt` as listed. An escalation after it is left unchanged.");

const listAlertsRoute = defineRoute({
  method: "get",
  path: "/alerts",
  operationId: "listAlerts",
  summary: "List the newest alert of each story, newest first",
  query: pageQuerySchema.extend({
    unread: z.enum(["true", "false"]).optional().describe("`true` lists only unread stories."),
  }),
  response: createPageSchema(inboxEntrySchema),
  handle: ({ context, user, query }) =>
    listInboxEntries(context, { userId: user.id, isUnreadOnly: query.unread === "true" }, query),
});

const listEarlierAlertsRoute = defineRoute({
  method: "get",
  path: "/alerts/{id}/earlier",
  operationId: "listEarlierAlerts",
  summary: "List the alerts of an alert's story that are older than it, newest first",
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(alertSchema),
  handle: ({ context, user, params, query }) =>
    listEarlierAlerts(context, user.id, params.id, query),
});

const getUnreadCountRoute = defineRoute({
  method: "get",
  path: "/alerts/unread-count",
  operationId: "getUnreadAlertCount",
  summary: `Count the stories that have an unread alert, up to ${MAX_UNREAD_COUNT}`,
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
  summary: "Mark all of the user's alerts as read, or all of one item's story",
  query: z.object({
    itemId: z.uuid().optional(),
    newestAlertId: z.uuid().optional().describe("Alerts created after this one stay unread."),
    seenAt: seenAtSchema,
  }),
  handle: ({ context, user, query }) => markAlertsRead(context.db, user.id, query),
});

const updateAlertRoute = defineRoute({
  method: "patch",
  path: "/alerts/{id}",
  operationId: "updateAlert",
  summary: "Mark an alert as unread, or it and its story's earlier alerts as read",
  params: idParamsSchema,
  query: z.object({ seenAt: seenAtSchema }),
  body: z.object({ read: z.boolean() }),
  response: inboxEntrySchema,
  async handle({ context, user, params, query, body }) {
    const alert = await getAlertPosition(context.db, user.id, params.id);
    const seenAlert = { ...alert, createdAt: query.seenAt ?? alert.createdAt };
    if (body.read) await updateStoryAlerts(context.db, user.id, seenAlert, { read: true });
    else await markAlertUnread(context.db, alert.id);
    return getInboxEntry(context, user.id, alert.storyId);
  },
});

const deleteAlertRoute = defineRoute({
  method: "delete",
  path: "/alerts/{id}",
  operationId: "deleteAlert",
  summary: "Remove an alert and its story's earlier alerts from the inbox",
  params: idParamsSchema,
  query: z.object({ seenAt: seenAtSchema }),
  async handle({ context, user, params, query }) {
    const alert = await getAlertPosition(context.db, user.id, params.id);
    const seenAlert = { ...alert, createdAt: query.seenAt ?? alert.createdAt };
    await updateStoryAlerts(context.db, user.id, seenAlert, { read: true, isDeleted: true });
  },
});

export const inboxRoutes: Route[] = [
  listAlertsRoute,
  getUnreadCountRoute,
  markAlertsReadRoute,
  listEarlierAlertsRoute,
  updateAlertRoute,
  deleteAlertRoute,
];
