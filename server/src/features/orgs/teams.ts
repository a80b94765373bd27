import { and, count, eq, inArray, ne, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { type Executor, getOnlyRow, type Transaction } from "../../db/database.ts";
import { ApiError, createFieldError, createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import { alertRules } from "../rules/tables.ts";
import { unrouteRules } from "../rules/team-routing.ts";
import { isMissedPost } from "./failed-delivery-conditions.ts";
import type { WebhookKey } from "./jobs.ts";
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
  webhookDeliveries,
} from "./tables.ts";

const MAX_TEAMS = 100;

function toWebhook(
  channel: WebhookChannel,
  row: TeamWebhookRow | undefined,
  missedPostCount = 0,
): Webhook {
  const activeState = row?.isDisabled ? "disabled" : "active";
  const error = row?.lastError ?? null;
  return {
    channel,
    state: row === undefined ? "not_configured" : activeState,
    connectedAt: row?.connectedAt ?? null,
    stoppedAt: row?.stoppedAt ?? null,
    missedPostCount,
    lastResult: row?.lastAttemptAt
      ? { status: error === null ? "sent" : "failed", at: row.lastAttemptAt, error }
      : null,
  };
}

async function addTeamDetails(
  db: Executor,
  teamRows: { id: string; name: string }[],
  now: Date,
): Promise<Team[]> {
  const teamIds = teamRows.map((team) => team.id);
  const members = await db
    .select()
    .from(teamMembers)
    .where(inArray(teamMembers.teamId, teamIds))
    .orderBy(teamMembers.userId);
  const webhooks = await db
    .select()
    .from(teamWebhooks)
    .where(inArray(teamWebhooks.teamId, teamIds));
  const missedCounts = await db
    .select({
      teamId: webhookDeliveries.teamId,
      channel: webhookDeliveries.channel,
      postCount: count(),
    })
    .from(webhookDeliveries)
    .where(and(inArray(webhookDeliveries.teamId, teamIds), isMissedPost(now)))
    .groupBy(webhookDeliveries.teamId, webhookDeliveries.channel);
  const routedRules = await db
    .select()
    .from(alertRules)
    .where(inArray(alertRules.orgTeamId, teamIds))
    .orderBy(alertRules.name);

  return teamRows.map(({ id, name }) => ({
    id,
    name,
    memberIds: members.filter(({ teamId }) => teamId === id).map(({ userId }) => userId),
    webhooks: WEBHOOK_CHANNELS.map((channel) => {
      const hasKey = (row: WebhookKey): boolean => row.teamId === id && row.channel === channel;
      return toWebhook(channel, webhooks.find(hasKey), missedCounts.find(hasKey)?.postCount);
    }),
    rules: routedRules.filter(({ orgTeamId }) => orgTeamId === id),
  }));
}

export async function listTeams(db: Executor, orgId: string, now: Date): Promise<Team[]> {
  const rows = await db
    .select()
    .from(teams)
    .where(eq(teams.orgId, orgId))
    .orderBy(sql`lower(${teams.name})`);
  return addTeamDetails(db, rows, now);
}

/** Throws a 404 unless the team belongs to the organisation. */
export async function requireTeam(db: Executor, orgId: string, teamId: string): Promise<void> {
  const teamCount = await db.$count(teams, and(eq(teams.id, teamId), eq(teams.orgId, orgId)));
  if (teamCount === 0) throw createNotFoundError("team");
}

export async function getTeam(db: Executor, teamId: string, now: Date): Promise<Team> {
  const rows = await db.select().from(teams).where(eq(teams.id, teamId));
  return getOnlyRow(await addTeamDetails(db, rows, now));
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

async function requireOrgMembers(tx: Transaction, orgId: string, userIds: string[]): Promise<void> {
  const isChosenMember = and(eq(orgMembers.orgId, orgId), inArray(orgMembers.userId, userIds));
  if ((await tx.$count(orgMembers, isChosenMember)) === userIds.length) return;
  throw createFieldError(
    "memberIds",
    "Someone you chose is no longer in your organisation. Check the list and save again.",
  );
}

async function replaceTeamMembers(
  tx: Transaction,
  teamId: string,
  userIds: string[],
): Promise<void> {
  await tx.delete(teamMembers).where(eq(teamMembers.teamId, teamId));
  if (userIds.length === 0) return;
  await tx.insert(teamMembers).values(userIds.map((userId) => ({ teamId, userId })));
}

export function createTeam(
  context: Context,
  adminId: string,
  { name, memberIds }: { name: string; memberIds: string[] },
): Promise<Team> {
  const now = context.clock.now();
  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireOrgEntitlement(tx, orgId, now);
    await requireUnusedName(tx, orgId, name);
    await requireOrgMembers(tx, orgId, memberIds);
    if ((await tx.$count(teams, eq(teams.orgId, orgId))) >= MAX_TEAMS) {
      throw new ApiError(409, "team_limit", `An organisation can have up to ${MAX_TEAMS} teams.`);
    }
    const team = getOnlyRow(await tx.insert(teams).values({ orgId, name }).returning());
    await replaceTeamMembers(tx, team.id, memberIds);
    return getTeam(tx, team.id, now);
  });
}

export function updateTeam(
  context: Context,
  adminId: string,
  teamId: string,
  { expected, ...changes }: { name?: string; memberIds?: string[]; expected?: ExpectedValues },
): Promise<Team> {
  const { name, memberIds } = changes;
  const now = context.clock.now();
  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, teamId);
    await requireOrgEntitlement(tx, orgId, now);
    if (name !== undefined) await requireUnusedName(tx, orgId, name, teamId);
    if (memberIds !== undefined) await requireOrgMembers(tx, orgId, memberIds);
    requireExpectedValues(await getTeam(tx, teamId, now), changes, expected);

    if (name !== undefined) await tx.update(teams).set({ name }).where(eq(teams.id, teamId));
    if (memberIds !== undefined) await replaceTeamMembers(tx, teamId, memberIds);
    return getTeam(tx, teamId, now);
  });
}

export async function deleteTeam(context: Context, adminId: string, teamId: string): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    await requireTeam(tx, orgId, teamId);
    await unrouteRules(tx, [teamId], adminId);
    await tx.delete(teams).where(eq(teams.id, teamId));
  });
}
