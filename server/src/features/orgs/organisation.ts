import { and, eq, gt } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { copyPinsToOrganisation } from "../frameworks/pins.ts";
import { enqueueRuleLimitCheck } from "../rules/enforce-limits.ts";
import { MAX_TEAM_RULES, unrouteRules } from "../rules/team-routing.ts";
import {
  addMember,
  changeAsAdmin,
  createAlreadyMemberError,
  findMembership,
  requireMembership,
} from "./membership.ts";
import {
  transferAdminEntitlements,
  getOrgEntitlement,
  returnEntitlements,
} from "./org-entitlement.ts";
import type { Organisation } from "./schemas.ts";
import { orgInvites, orgMembers, organisations, teams } from "./tables.ts";
import { listTeams } from "./teams.ts";

export async function getOrganisation(context: Context, userId: string): Promise<Organisation> {
  const { db } = context;
  const now = context.clock.now();
  const { orgId, role } = await requireMembership(db, userId);
  const [orgRows, entitlement, members, invites, teamDetails] = await Promise.all([
    db.select().from(organisations).where(eq(organisations.id, orgId)),
    getOrgEntitlement(db, orgId, now),
    db
      .select({
        id: users.id,
        email: users.email,
        role: orgMembers.role,
        joinedAt: orgMembers.joinedAt,
      })
      .from(orgMembers)
      .innerJoin(users, eq(users.id, orgMembers.userId))
      .where(eq(orgMembers.orgId, orgId))
      .orderBy(orgMembers.role, users.email),
    db
      .select()
      .from(orgInvites)
      .where(and(eq(orgInvites.orgId, orgId), gt(orgInvites.expiresAt, now)))
      .orderBy(orgInvites.email),
    listTeams(db, orgId, now),
  ]);

  return {
    ...getOnlyRow(orgRows),
    role,
    isEntitlementInForce: entitlement.isInForce,
    seats: entitlement.seats,
    members: members.map((member) => ({
      ...member,
      isEntitlementHolder: member.id === entitlement.buyerId,
    })),
    invites: role === "admin" ? invites : [],
    teams: teamDetails,
    maxTeamRules: MAX_TEAM_RULES,
  };
}

export async function createOrganisation(
  context: Context,
  user: CurrentUser,
  name: string,
): Promise<void> {
  await context.db.transaction(async (tx) => {
    if ((await findMembership(tx, user.id)) !== null) throw createAlreadyMemberError();
    // Outside an organisation, the Enterprise tier can come only from the user's own entitlement.
    requireFeature(user.tier, "organisation");

    const now = context.clock.now();
    const { id: orgId } = getOnlyRow(
      await tx.insert(organisations).values({ name, createdAt: now }).returning(),
    );
    await addMember(context, tx, { orgId, userId: user.id, role: "admin" });
    await transferAdminEntitlements(tx, now, orgId);
    await copyPinsToOrganisation(tx, user.id, orgId);
  });
}

export async function renameOrganisation(
  context: Context,
  adminId: string,
  { name, expected }: { name: string; expected?: ExpectedValues },
): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    const isOrganisation = eq(organisations.id, orgId);
    const stored = getOnlyRow(await tx.select().from(organisations).where(isOrganisation));
    requireExpectedValues(stored, { name }, expected);
    await tx.update(organisations).set({ name }).where(isOrganisation);
  });
}

/** Deletes the organisation but not its entitlements or rules, of which `adminId` is the fallback owner. */
export async function deleteOrganisationRows(
  context: Context,
  tx: Transaction,
  orgId: string,
  adminId: string,
): Promise<void> {
  const teamRows = await tx.select({ id: teams.id }).from(teams).where(eq(teams.orgId, orgId));
  const teamIds = teamRows.map(({ id }) => id);
  await unrouteRules(tx, teamIds, adminId);
  await returnEntitlements(tx, orgId, adminId);
  await tx.delete(organisations).where(eq(organisations.id, orgId));
  await enqueueRuleLimitCheck(context, tx);
}

export function deleteOrganisation(context: Context, adminId: string): Promise<void> {
  return changeAsAdmin(context, adminId, (tx, orgId) =>
    deleteOrganisationRows(context, tx, orgId, adminId),
  );
}
