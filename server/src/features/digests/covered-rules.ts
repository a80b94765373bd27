import { and, eq, inArray, or } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { teamMembers, teams } from "../orgs/tables.ts";
import { alertRules, type RuleRow } from "../rules/tables.ts";
import type { Digest } from "./schemas.ts";

function hasEmailChannel({ channels }: Pick<RuleRow, "channels">): boolean {
  return channels.includes("email");
}

/**
 * Decides which rules a digest lists and mails: of the enabled rules, those with the email channel,
 * or all when none has it. The user's own rules and each team's are decided separately, because a
 * member cannot change the channels of a team's rules.
 */
export async function getCoveredRules(
  { db }: Context,
  userId: string,
): Promise<Pick<Digest, "coversAllRules" | "coveredRules">> {
  const teamIds = db
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, userId));
  const enabledRules = await db
    .select({
      id: alertRules.id,
      name: alertRules.name,
      channels: alertRules.channels,
      teamId: teams.id,
      teamName: teams.name,
    })
    .from(alertRules)
    .leftJoin(teams, eq(teams.id, alertRules.orgTeamId))
    .where(
      and(
        eq(alertRules.enabled, true),
        or(eq(alertRules.ownerId, userId), inArray(alertRules.orgTeamId, teamIds)),
      ),
    )
    .orderBy(alertRules.sequenceNumber);

  const { own: ownRules = [], ...teamRules } = groupBy(
    enabledRules,
    (rule) => rule.teamId ?? "own",
  );
  return {
    coversAllRules: !ownRules.some(hasEmailChannel),
    coveredRules: [ownRules, ...Object.values(teamRules)].flatMap((rules) =>
      rules.some(hasEmailChannel) ? rules.filter(hasEmailChannel) : rules,
    ),
  };
}
