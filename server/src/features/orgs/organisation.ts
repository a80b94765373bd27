import { and, eq, gt } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { users } from "../auth/tables.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import {
  addMember,
  changeAsAdmin,
  createAlreadyMemberError,
  enqueueRuleLimitCheck,
  findMembership,
  requireMembership,
} from "./membership.ts";
import { getOrgEntitlement } from "./org-entitlement.ts";
import type { Organisation } from "./schemas.ts";
import { orgInvites, orgMembers, organisations } from "./tables.ts";
import { listTeams } from "./teams.ts";

export async function getOrganisation(context: Context, userId: string): Promise<Organisation> {
  const { db } = context;
  const now = context.clock.now();
  const { orgId, role } = await requireMembership(db, userId);
  const [orgRows, entitlement, members, invites, teams] = await Promise.all([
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
    listTeams(db, orgId),
  ]);

  return {
    ...getOnlyRow(orgRows),
    role,
    isEntitlementInForce: entitlement.isInForce,
    seats: entitlement.seats,
    members: members.map((member) => ({
      ...member,
      isEntitlementHolder: member.id === entitlement.holderId,
    })),
    invites: role === "admin" ? invites : [],
    teams,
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

    const [organisation] = await tx
      .insert(organisations)
      .values({ name, entitlementHolderId: user.id, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (organisation === undefined) throw createAlreadyMemberError();
    await addMember(context, tx, { orgId: organisation.id, userId: user.id, role: "admin" });
  });
}

export async function renameOrganisation(
  context: Context,
  adminId: string,
  name: string,
): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    await tx.update(organisations).set({ name }).where(eq(organisations.id, orgId));
  });
}

export async function deleteOrganisation(context: Context, adminId: string): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    await tx.delete(organisations).where(eq(organisations.id, orgId));
    await enqueueRuleLimitCheck(context, tx);
  });
}
