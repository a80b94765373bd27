import { uniq } from "es-toolkit";
import { z } from "zod";

import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { listFailedDeliveries } from "./failed-deliveries.ts";
import { dismissMissedPosts, sendMissedPosts } from "./missed-posts.ts";
import { failedDeliverySchema, nameSchema, teamSchema, webhookChannelSchema } from "./schemas.ts";
import { createTeam, deleteTeam, updateTeam } from "./teams.ts";
import { deleteWebhook, setWebhook, testWebhook } from "./webhooks.ts";

const memberIdsSchema = z
  .array(z.uuid())
  .max(2000)
  .overwrite((ids) => uniq(ids).toSorted())
  .describe("Replaces the team's members.");

const webhookParamsSchema = idParamsSchema.extend({ channel: webhookChannelSchema });

const createTeamRoute = defineRoute({
  method: "post",
  path: "/orgs/current/teams",
  operationId: "createTeam",
  summary: "Create a team (admin)",
  body: z.object({ name: nameSchema, memberIds: memberIdsSchema.optional() }),
  response: teamSchema,
  status: 201,
  handle: ({ context, user, body: { name, memberIds = [] } }) =>
    createTeam(context, user.id, { name, memberIds }),
});

const updateTeamRoute = defineRoute({
  method: "patch",
  path: "/orgs/current/teams/{id}",
  operationId: "updateTeam",
  summary: "Rename a team or replace its members (admin)",
  params: idParamsSchema,
  body: z.object({
    name: nameSchema.optional(),
    memberIds: memberIdsSchema.optional(),
    expected: expectedValuesSchema,
  }),
  response: teamSchema,
  handle: ({ context, user, params, body }) => updateTeam(context, user.id, params.id, body),
});

const deleteTeamRoute = defineRoute({
  method: "delete",
  path: "/orgs/current/teams/{id}",
  operationId: "deleteTeam",
  summary: "Delete a team; each rule becomes its author's, else the caller's (admin)",
  params: idParamsSchema,
  handle: ({ context, user, params }) => deleteTeam(context, user.id, params.id),
});

const setWebhookRoute = defineRoute({
  method: "put",
  path: "/orgs/current/teams/{id}/webhooks/{channel}",
  operationId: "setTeamWebhook",
  summary: "Store a webhook URL, which no route returns (admin)",
  params: webhookParamsSchema,
  body: z.object({
    url: z.string().trim().min(1, "Paste the webhook URL.").max(2000, "This URL is too long."),
    expected: expectedValuesSchema.describe(
      "The webhook's `connectedAt` as the caller last saw it.",
    ),
  }),
  response: teamSchema,
  handle: ({ context, user, params: { id, channel }, body }) =>
    setWebhook(context, user.id, { teamId: id, channel }, body),
});

const deleteWebhookRoute = defineRoute({
  method: "delete",
  path: "/orgs/current/teams/{id}/webhooks/{channel}",
  operationId: "deleteTeamWebhook",
  summary: "Delete a webhook URL, and its channel from the team's rules (admin)",
  params: webhookParamsSchema,
  handle: ({ context, user, params: { id, channel } }) =>
    deleteWebhook(context, user.id, { teamId: id, channel }),
});

const testWebhookRoute = defineRoute({
  method: "post",
  path: "/orgs/current/teams/{id}/webhooks/{channel}/test",
  operationId: "testTeamWebhook",
  summary: "Post a test message; the outcome is the webhook's `lastResult` (admin)",
  params: webhookParamsSchema,
  response: teamSchema,
  handle: ({ context, user, params: { id, channel } }) =>
    testWebhook(context, user.id, { teamId: id, channel }),
});

const sendMissedPostsRoute = defineRoute({
  method: "post",
  path: "/orgs/current/teams/{id}/webhooks/{channel}/missed-posts",
  operationId: "sendMissedPosts",
  summary: "Send the posts that a repaired webhook missed in the last 30 days (admin)",
  params: webhookParamsSchema,
  handle: ({ context, user, params: { id, channel } }) =>
    sendMissedPosts(context, user.id, { teamId: id, channel }),
});

const dismissMissedPostsRoute = defineRoute({
  method: "delete",
  path: "/orgs/current/teams/{id}/webhooks/{channel}/missed-posts",
  operationId: "dismissMissedPosts",
  summary: "Decline to send the posts that a webhook missed (admin)",
  params: webhookParamsSchema,
  handle: ({ context, user, params: { id, channel } }) =>
    dismissMissedPosts(context, user.id, { teamId: id, channel }),
});

const listFailedDeliveriesRoute = defineRoute({
  method: "get",
  path: "/orgs/current/teams/{id}/failed-deliveries",
  operationId: "listFailedDeliveries",
  summary: "List a team's failed posts of the last 30 days, newest first (admin)",
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(failedDeliverySchema),
  handle: ({ context, user, params, query }) =>
    listFailedDeliveries(context, user.id, params.id, query),
});

export const teamRoutes: Route[] = [
  createTeamRoute,
  updateTeamRoute,
  deleteTeamRoute,
  setWebhookRoute,
  deleteWebhookRoute,
  testWebhookRoute,
  sendMissedPostsRoute,
  dismissMissedPostsRoute,
  listFailedDeliveriesRoute,
];
