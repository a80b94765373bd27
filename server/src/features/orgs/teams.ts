import { and, eq, inArray, ne, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { type Executor, getOnlyRow, type Transaction } from "../../db/database.ts";
import { ApiError, createFieldError, createNotFoundError } from "../../http/api-error.ts";
import { alertRules } from "../rules/tables.ts";
import { unrouteRules } from "../rules/team-routing.ts";
import { changeAsAdmin } from "./membership.ts";
import { requireOrgEntitlement } from "./org-entitlement.ts";
import type { Team, Webhook } from "./schemas.ts";
import {
  orgMembers,
  teamMembers,
  teams,
  type TeamWebhookRow,
  teamWebhooks,
  WEBHOOK_CHANNELS,
  type WebhookChannel,
} from "./tables.ts";

const MAX_TEAMS = 100;

function toWebhook(channel: WebhookChannel, row: TeamWebhookRow | undefined): Webhook {
  if (row === undefined) return { channel, state: "not_configured", lastResult: null };
  const { lastAttemptAt: at, lastError: error } = row;
  return {
    channel,
    state: row.isDisabled ? "disabled" : "active",
    lastResult: at && { status: error === null ? "sent" : "failed", at, error },
  };
}

async function addTeamDetails(
  db: Executor,
  teamRows: { id: string; name: string }[],
): Promise<Team[]> {
  const teamIds = teamRows.map((team) => team.id);
  const members = await db.select().from(teamMembers).where(inArray(teamMembers.teamId, teamIds));
  const webhooks = await db
    .select()
    .from(teamWebhooks)
    .where(inArray(teamWebhooks.teamId, teamIds));
  const routedRules = await db
    .select()
    .from(alertRules)
    .where(inArray(alertRules.orgTeamId, teamIds))
    .orderBy(alertRules.name);

  return teamRows.map(({ id, name }) => ({
    id,
    name,
    memberIds: members.filter(({ teamId }) => teamId === id).map(({ userId }) => userId),
    webhooks: WEBHOOK_CHANNELS.map((channel) =>
      toWebhook(
        channel,
        webhooks.find((row) => row.teamId === id && row.channel === channel),
      ),
    ),
    rules: routedRules.filter(({ orgTeamId }) => orgTeamId === id),
  }));
}

export async function listTeams(db: Executor, orgId: string): Promise<Team[]> {
  const rows = await db
    .select()
    .from(teams)
    .where(eq(teams.orgId, orgId))
    .orderBy(sql`lower(${teams.name})`);
  return addTeamDetails(db, rows);
}

/** Throws a 404 unless the team belongs to the organisation. */
export async function requireTeam(db: Executor, orgId: string, teamId: string): Promise<void> {
  const teamCount = await db.$count(teams, and(eq(teams.id, teamId), eq(teams.orgId, orgId)));
  if (teamCount === 0) throw createNotFoundError("team");
}

export async function getTeam(db: Executor, teamId: string): Promise<Team> {
  const rows = await db.select().from(teams).where(eq(teams.id, teamId));
  return getOnlyRow(await addTeamDetails(db, rows));
}

async function requireUnusedName(
  tx: Transaction,
  orgId: string,
  name: string,
  teamId?: string,
): Promise<void> {
  const teamCount = await tx.$count(
    teams,
    and(
      eq(teams.orgId, orgId),
      sql`lower(${teams.name}) = lower(${name})`,
      teamId === undefined ? undefined : ne(teams.id, teamId),
    ),
  );
  if (teamCount > 0) throw createFieldError("name", "Another team already has this name.");
}

async function replaceTeamMembers(
  tx: Transaction,
  orgId: string,
  teamId: string,
  memberIds: string[],
): Promise<void> {
  const members = await tx
    .select({ userId: orgMembers.userId })
    .from(orgMembers)
    .where(and(eq(orgMembers.orgId, orgId), inArray(orgMembers.userId, memberIds)));
  if (members.length !== uniq(memberIds).length) {
    throw createFieldError("memberIds", "Choose only people who are in your organisation.");
  }

  await tx.delete(teamMembers).where(eq(teamMembers.teamId, teamId));
  if (members.length === 0) return;
  await tx.insert(teamMembers).values(members.map(({ userId }) => ({ teamId, userId })));
}

export function createTeam(
  context: Context,
  adminId: string,
  { name, memberIds }: { name: string; memberIds: string[] },
): Promise<Team> {
  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireOrgEntitlement(tx, orgId, context.clock.now());
    await requireUnusedName(tx, orgId, name);
    if ((await tx.$count(teams, eq(teams.orgId, orgId))) >= MAX_TEAMS) {
      throw new ApiError(409, "team_limit", `An organisation can have up to ${MAX_TEAMS} teams.`);
    }
    const team = getOnlyRow(await tx.insert(teams).values({ orgId, name }).returning());
    await replaceTeamMembers(tx, orgId, team.id, memberIds);
    return getTeam(tx, team.id);
  });
}

export function updateTeam(
  context: Context,
  adminId: string,
  teamId: string,
  { name, memberIds }: { name?: string; memberIds?: string[] },
): Promise<Team> {
  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, teamId);
    await requireOrgEntitlement(tx, orgId, context.clock.now());
    if (name !== undefined) {
      await requireUnusedName(tx, orgId, name, teamId);
      await tx.update(teams).set({ name }).where(eq(teams.id, teamId));
    }
    if (memberIds !== undefined) await replaceTeamMembers(tx, orgId, teamId, memberIds);
    return getTeam(tx, teamId);
  });
}

export async function deleteTeam(context: Context, adminId: string, teamId: string): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, teamId);
    await unrouteRules(tx, [teamId], adminId);
    await tx.delete(teams).where(eq(teams.id, teamId));
  });
}
