import { and, eq, inArray, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import type { Executor, Transaction } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { orgMembers, teams, WEBHOOK_CHANNELS, type WebhookChannel } from "../orgs/tables.ts";
import { alertRules } from "./tables.ts";

export const MAX_TEAM_RULES = 10;

/** The ids of all teams of the organisation in which `userId` is an admin. */
export function selectAdminTeamIds(userId: string): SQL {
  return sql`(
    select ${teams.id} from ${teams} join ${orgMembers} on ${orgMembers.orgId} = ${teams.orgId}
    where ${orgMembers.userId} = ${userId} and ${orgMembers.role} = 'admin'
  )`;
}

export function isPersonalRuleOf(userId: string): SQL {
  return sql`(${eq(alertRules.ownerId, userId)} and ${isNull(alertRules.orgTeamId)})`;
}

/** True for the user's personal rules and, for an admin, the rules of the organisation's teams. */
export function isRuleEditableBy(userId: string): SQL {
  // Unlike `in (subquery)`, an array lets both sides of the `or` use an index.
  return sql`(${isPersonalRuleOf(userId)}
    or ${alertRules.orgTeamId} = any(array${selectAdminTeamIds(userId)}))`;
}

/**
 * Throws unless `userId` is an admin of the team's organisation and the team is below its rule
 * limit.
 */
export async function requireRoutableTeam(
  executor: Executor,
  userId: string,
  teamId: string,
): Promise<void> {
  const [team] = await executor
    .select({ name: teams.name, role: orgMembers.role })
    .from(teams)
    .innerJoin(orgMembers, eq(orgMembers.orgId, teams.orgId))
    .where(and(eq(teams.id, teamId), eq(orgMembers.userId, userId)));
  if (team === undefined) throw createNotFoundError("team");
  if (team.role !== "admin") {
    throw new ApiError(403, "admin_only", "Only an admin can send alerts to a team.");
  }
  if ((await executor.$count(alertRules, eq(alertRules.orgTeamId, teamId))) >= MAX_TEAM_RULES) {
    const detail = `${team.name} has reached the limit of ${MAX_TEAM_RULES} rules. Delete one to add another.`;
    throw new ApiError(409, "limit_reached", detail);
  }
}

export async function removeChannelFromRules(
  tx: Transaction,
  teamIds: string[],
  channel: WebhookChannel,
): Promise<void> {
  await tx
    .update(alertRules)
    .set({ channels: sql`array_remove(${alertRules.channels}, ${channel})` })
    .where(inArray(alertRules.orgTeamId, teamIds));
}

/** Makes the rules of teams that are about to be deleted personal: their author's, else `adminId`'s. */
export async function unrouteRules(
  tx: Transaction,
  teamIds: string[],
  adminId: string,
): Promise<void> {
  for (const channel of WEBHOOK_CHANNELS) await removeChannelFromRules(tx, teamIds, channel);
  await tx
    .update(alertRules)
    .set({ orgTeamId: null, ownerId: sql`coalesce(${alertRules.ownerId}, ${adminId})` })
    .where(inArray(alertRules.orgTeamId, teamIds));
}

/**
 * Clears `ownerId` on the rules that `userId` routed, which stay with their teams, when that user
 * stops being an admin.
 */
export async function releaseRoutedRules(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(alertRules)
    .set({ ownerId: null })
    .where(and(eq(alertRules.ownerId, userId), isNotNull(alertRules.orgTeamId)));
}
