import { and, type Column, eq, type SQL, sql } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { orgMembers, teams } from "../orgs/tables.ts";

/** True if the user in `userIdColumn` is an admin of the organisation of `teamIdColumn`. */
export function selectIsTeamAdmin(userIdColumn: Column, teamIdColumn: Column): SQL<boolean> {
  const isTeamAdmin = sql`(${teamIdColumn} is not null and exists (
    select from ${teams} join ${orgMembers} on ${orgMembers.orgId} = ${teams.orgId}
    where ${teams.id} = ${teamIdColumn}
      and ${orgMembers.userId} = ${userIdColumn} and ${orgMembers.role} = 'admin'
  ))`;
  // Nested for the same reason as in `selectTier`.
  return sql<boolean>`${isTeamAdmin}`;
}

export async function requireTeamAdmin(
  executor: Executor,
  userId: string,
  teamId: string,
): Promise<void> {
  const [membership] = await executor
    .select({ role: orgMembers.role })
    .from(teams)
    .innerJoin(orgMembers, eq(orgMembers.orgId, teams.orgId))
    .where(and(eq(teams.id, teamId), eq(orgMembers.userId, userId)));
  if (membership === undefined) throw createNotFoundError("team");
  if (membership.role !== "admin") {
    throw new ApiError(403, "admin_only", "Only an admin can send alerts to a team.");
  }
}
