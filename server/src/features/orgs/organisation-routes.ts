import { z } from "zod";

import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { idParamsSchema } from "../../http/request-schemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { changeRole, leaveOrganisation, removeMember } from "./members.ts";
import {
  createOrganisation,
  deleteOrganisation,
  getOrganisation,
  renameOrganisation,
} from "./organisation.ts";
import { nameSchema, organisationSchema, orgRoleSchema } from "./schemas.ts";

const createOrganisationRoute = defineRoute({
  method: "post",
  path: "/orgs",
  operationId: "createOrganisation",
  summary: "Create an organisation on the caller's Enterprise entitlement",
  body: z.object({ name: nameSchema }),
  response: organisationSchema,
  status: 201,
  async handle({ context, user, body }) {
    await createOrganisation(context, user, body.name);
    return getOrganisation(context, user.id);
  },
});

const getOrganisationRoute = defineRoute({
  method: "get",
  path: "/orgs/current",
  operationId: "getOrganisation",
  summary: "Get the caller's organisation; 404 `no_organisation` without one",
  response: organisationSchema,
  handle: ({ context, user }) => getOrganisation(context, user.id),
});

const renameOrganisationRoute = defineRoute({
  method: "patch",
  path: "/orgs/current",
  operationId: "renameOrganisation",
  summary: "Rename the organisation (admin)",
  body: z.object({ name: nameSchema, expected: expectedValuesSchema }),
  response: organisationSchema,
  async handle({ context, user, body }) {
    await renameOrganisation(context, user.id, body);
    return getOrganisation(context, user.id);
  },
});

const deleteOrganisationRoute = defineRoute({
  method: "delete",
  path: "/orgs/current",
  operationId: "deleteOrganisation",
  summary: "Delete the organisation with its teams, products, tasks and acknowledgements (admin)",
  handle: ({ context, user }) => deleteOrganisation(context, user.id),
});

const leaveOrganisationRoute = defineRoute({
  method: "post",
  path: "/orgs/current/leave",
  operationId: "leaveOrganisation",
  summary: "Leave the organisation, which is deleted if no member remains",
  handle: ({ context, user }) => leaveOrganisation(context, user.id),
});

const changeRoleRoute = defineRoute({
  method: "patch",
  path: "/orgs/current/members/{id}",
  operationId: "changeMemberRole",
  summary: "Change a member's role (admin)",
  params: idParamsSchema,
  body: z.object({ role: orgRoleSchema }),
  response: organisationSchema,
  async handle({ context, user, params, body }) {
    await changeRole(context, user.id, { userId: params.id, role: body.role });
    return getOrganisation(context, user.id);
  },
});

const removeMemberRoute = defineRoute({
  method: "delete",
  path: "/orgs/current/members/{id}",
  operationId: "removeMember",
  summary: "Remove a member (admin)",
  params: idParamsSchema,
  handle: ({ context, user, params }) => removeMember(context, user.id, params.id),
});

export const organisationRoutes: Route[] = [
  createOrganisationRoute,
  getOrganisationRoute,
  renameOrganisationRoute,
  deleteOrganisationRoute,
  leaveOrganisationRoute,
  changeRoleRoute,
  removeMemberRoute,
];
