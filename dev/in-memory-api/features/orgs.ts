import { addDays } from "date-fns";

import type { Organisation, Schemas, Team, TeamWebhook } from "@/lib/api/types";

import { findById, getPage, ProblemError, type Handlers } from "../handler";
import type { SessionState } from "./session";

export function buildWebhook(overrides: Partial<TeamWebhook> = {}): TeamWebhook {
  return {
    channel: "slack",
    state: "not_configured",
    connectedAt: null,
    stoppedAt: null,
    missedPostCount: 0,
    lastResult: null,
    ...overrides,
  };
}

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: "team-1",
    name: "Security operations",
    memberIds: ["user-1"],
    webhooks: [buildWebhook(), buildWebhook({ channel: "teams" })],
    rules: [],
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<Schemas["OrgInvite"]> = {}): Schemas["OrgInvite"] {
  const now = new Date();
  return {
    id: "invite-1",
    email: "auditor@example.com",
    role: "member",
    mailStatus: "sent",
    sentAt: now.toISOString(),
    expiresAt: addDays(now, 7).toISOString(),
    ...overrides,
  };
}

export function buildFailedDelivery(
  overrides: Partial<Schemas["FailedDelivery"]> = {},
): Schemas["FailedDelivery"] {
  return {
    id: "delivery-1",
    channel: "slack",
    itemId: "item-1",
    itemTitle: "Command injection in a VPN gateway is exploited in the wild",
    ruleName: "Edge devices",
    error: "The Slack channel is archived.",
    attemptCount: 1,
    nextAttemptAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** The signed-in user has `overrides.role`; the other member has the opposite role. */
export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  const { role = "admin" } = overrides;
  const isAdmin = role === "admin";
  const joinedAt = "2026-01-05T09:00:00.000Z";
  return {
    id: "org-1",
    name: "Example Corp",
    createdAt: joinedAt,
    role,
    isEntitlementInForce: true,
    seats: { total: 10, used: 2, invited: 0, available: 8 },
    members: [
      { id: "user-1", email: "analyst@example.com", role, joinedAt, isEntitlementHolder: isAdmin },
      {
        id: "user-2",
        email: "responder@example.com",
        role: isAdmin ? "member" : "admin",
        joinedAt,
        isEntitlementHolder: !isAdmin,
      },
    ],
    invites: [],
    teams: [buildTeam()],
    maxTeamRules: 10,
    ...overrides,
  };
}

export interface OrgsState {
  organisation: Organisation | null;
  failedDeliveries: Schemas["FailedDelivery"][];
}

export function createOrgsState(): OrgsState {
  return { organisation: null, failedDeliveries: [] };
}

/** Stores `organisation` and the user's membership of it. */
export function storeOrganisation(
  state: OrgsState & SessionState,
  organisation: Organisation | null,
): void {
  state.organisation = organisation;
  state.me = {
    ...state.me,
    orgId: organisation?.id ?? null,
    orgRole: organisation?.role ?? null,
  };
}

function getOrganisation(state: OrgsState): Organisation {
  if (state.organisation) return state.organisation;
  const detail = "You are not in an organisation.";
  throw new ProblemError({ status: 404, code: "no_organisation", detail });
}

function updateWebhook(
  state: OrgsState,
  params: { id: string; channel: TeamWebhook["channel"] },
  changes: Partial<TeamWebhook>,
): Team {
  const team = findById(getOrganisation(state).teams, params.id);
  team.webhooks = team.webhooks.map((webhook) =>
    webhook.channel === params.channel ? { ...webhook, ...changes } : webhook,
  );
  return team;
}

export const orgHandlers: Handlers<OrgsState & SessionState> = {
  "POST /orgs": ({ state, body }) => {
    storeOrganisation(state, buildOrganisation({ ...body, teams: [] }));
    return getOrganisation(state);
  },
  "POST /orgs/join": ({ state }) => {
    storeOrganisation(state, buildOrganisation({ role: "member" }));
    return getOrganisation(state);
  },
  "GET /orgs/current": ({ state }) => getOrganisation(state),
  "PATCH /orgs/current": ({ state, body: { name } }) =>
    Object.assign(getOrganisation(state), { name }),
  "DELETE /orgs/current": ({ state }) => storeOrganisation(state, null),
  "POST /orgs/current/leave": ({ state }) => storeOrganisation(state, null),
  "PATCH /orgs/current/members/{id}": ({ state, params, body }) => {
    Object.assign(findById(getOrganisation(state).members, params.id), body);
    return getOrganisation(state);
  },
  "DELETE /orgs/current/members/{id}": ({ state, params }) => {
    const organisation = getOrganisation(state);
    organisation.members = organisation.members.filter(({ id }) => id !== params.id);
  },
  "POST /orgs/current/invites": ({ state, body }) => {
    const { invites } = getOrganisation(state);
    const invite = buildInvite({ id: `created-invite-${invites.length + 1}`, ...body });
    invites.push(invite);
    return invite;
  },
  "POST /orgs/current/invites/{id}/resend": ({ state, params }) =>
    findById(getOrganisation(state).invites, params.id),
  "DELETE /orgs/current/invites/{id}": ({ state, params }) => {
    const organisation = getOrganisation(state);
    organisation.invites = organisation.invites.filter(({ id }) => id !== params.id);
  },
  "POST /orgs/current/teams": ({ state, body }) => {
    const { teams } = getOrganisation(state);
    const team = buildTeam({ id: `created-team-${teams.length + 1}`, ...body });
    teams.push(team);
    return team;
  },
  "PATCH /orgs/current/teams/{id}": ({
    state,
    params,
    body: { expected: _expected, ...changes },
  }) => Object.assign(findById(getOrganisation(state).teams, params.id), changes),
  "DELETE /orgs/current/teams/{id}": ({ state, params }) => {
    const organisation = getOrganisation(state);
    organisation.teams = organisation.teams.filter(({ id }) => id !== params.id);
  },
  "PUT /orgs/current/teams/{id}/webhooks/{channel}": ({ state, params }) =>
    updateWebhook(state, params, { state: "active", stoppedAt: null, lastResult: null }),
  "DELETE /orgs/current/teams/{id}/webhooks/{channel}": ({ state, params }) => {
    updateWebhook(state, params, { state: "not_configured", lastResult: null });
  },
  "POST /orgs/current/teams/{id}/webhooks/{channel}/test": ({ state, params }) =>
    updateWebhook(state, params, {
      lastResult: { status: "sent", at: new Date().toISOString(), error: null },
    }),
  "POST /orgs/current/teams/{id}/webhooks/{channel}/missed-posts": ({ state, params }) => {
    updateWebhook(state, params, { missedPostCount: 0 });
  },
  "DELETE /orgs/current/teams/{id}/webhooks/{channel}/missed-posts": ({ state, params }) => {
    updateWebhook(state, params, { missedPostCount: 0 });
  },
  "GET /orgs/current/teams/{id}/failed-deliveries": ({ state, query }) =>
    getPage(state.failedDeliveries, query),
};
