import { z } from "zod";

import { idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { emailSchema } from "../auth/schemas.ts";
import { acceptInvite, resendInvite, revokeInvite, sendInvite } from "./invites.ts";
import { getOrganisation } from "./organisation.ts";
import { inviteSchema, organisationSchema, orgRoleSchema } from "./schemas.ts";

const sendInviteRoute = defineRoute({
  method: "post",
  path: "/orgs/current/invites",
  operationId: "sendInvite",
  summary: "Reserve a seat and email an invite code (admin)",
  body: z.object({ email: emailSchema, role: orgRoleSchema.optional() }),
  response: inviteSchema,
  status: 201,
  handle: ({ context, user, body: { email, role = "member" } }) =>
    sendInvite(context, user.id, { email, role }),
});

const resendInviteRoute = defineRoute({
  method: "post",
  path: "/orgs/current/invites/{id}/resend",
  operationId: "resendInvite",
  summary: "Replace an invite with one that has a new id, code and expiry (admin)",
  params: idParamsSchema,
  response: inviteSchema,
  handle: ({ context, user, params }) => resendInvite(context, user.id, params.id),
});

const revokeInviteRoute = defineRoute({
  method: "delete",
  path: "/orgs/current/invites/{id}",
  operationId: "revokeInvite",
  summary: "Revoke an invite and free its seat (admin)",
  params: idParamsSchema,
  handle: ({ context, user, params }) => revokeInvite(context, user.id, params.id),
});

const acceptInviteRoute = defineRoute({
  method: "post",
  path: "/orgs/join",
  operationId: "acceptInvite",
  summary: "Join an organisation with a code that was sent to the caller's address",
  body: z.object({
    code: z
      .string()
      .trim()
      .min(1, "Enter the code from your invite.")
      .max(64, "This code is too long."),
  }),
  response: organisationSchema,
  async handle({ context, user, body }) {
    await acceptInvite(context, user.id, body.code);
    return getOrganisation(context, user.id);
  },
});

export const inviteRoutes: Route[] = [
  sendInviteRoute,
  resendInviteRoute,
  revokeInviteRoute,
  acceptInviteRoute,
];
