import { eq, inArray } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { users } from "../auth/tables.ts";
import { alertRules } from "../rules/tables.ts";
import {
  changeAsAdmin,
  enqueueRuleLimitCheck,
  findMembership,
  lockOrganisationOfUser,
  type Membership,
  requireMembership,
} from "./membership.ts";
import { getOrgEntitlement, reassignEntitlementHolders } from "./org-entitlement.ts";
import type { OrgRole } from "./schemas.ts";
import { orgInvites, orgMembers, organisations } from "./tables.ts";

async function getMember(tx: Transaction, orgId: string, userId: string): Promise<Membership> {
  const member = await findMembership(tx, userId);
  if (member?.orgId !== orgId) throw createNotFoundError("member");
  return member;
}

/** The longest-standing member comes first. */
function listMembers(tx: Transaction, orgId: string): Promise<Membership[]> {
  return tx
    .select()
    .from(orgMembers)
    .where(eq(orgMembers.orgId, orgId))
    .orderBy(orgMembers.joinedAt, orgMembers.userId);
}

function hasAdmin(members: Membership[]): boolean {
  return members.some((member) => member.role === "admin");
}

async function listOtherMembers(tx: Transaction, member: Membership): Promise<Membership[]> {
  const members = await listMembers(tx, member.orgId);
  return members.filter(({ userId }) => userId !== member.userId);
}

function createLastAdminError(): ApiError {
  return new ApiError(
    409,
    "last_admin",
    "An organisation needs an admin. Make someone else an admin first.",
  );
}

async function isActiveHolder(
  context: Context,
  tx: Transaction,
  member: Membership,
): Promise<boolean> {
  const { holderId, isInForce } = await getOrgEntitlement(tx, member.orgId, context.clock.now());
  return isInForce && holderId === member.userId;
}

/** Also deletes an organisation that is left empty, and promotes a member if no admin is left. */
async function deleteMember(context: Context, tx: Transaction, member: Membership): Promise<void> {
  const { orgId, userId } = member;
  await tx.delete(orgMembers).where(eq(orgMembers.userId, userId));
  await tx.update(alertRules).set({ orgTeamId: null }).where(eq(alertRules.ownerId, userId));
  await enqueueRuleLimitCheck(context, tx);

  const remainingMembers = await listMembers(tx, orgId);
  const [longestStanding] = remainingMembers;
  if (longestStanding === undefined) {
    await tx.delete(organisations).where(eq(organisations.id, orgId));
    return;
  }
  if (!hasAdmin(remainingMembers)) {
    await tx
      .update(orgMembers)
      .set({ role: "admin" })
      .where(eq(orgMembers.userId, longestStanding.userId));
  }
  await tx
    .update(organisations)
    .set({ entitlementHolderId: null })
    .where(eq(organisations.entitlementHolderId, userId));
  await reassignEntitlementHolders(tx, context.clock.now(), orgId);
}

/** Refuses a removal that would leave the other members without an admin or without their tier. */
async function deleteMemberIfAllowed(
  context: Context,
  tx: Transaction,
  member: Membership,
): Promise<void> {
  const otherMembers = await listOtherMembers(tx, member);
  if (otherMembers.length === 0) return deleteMember(context, tx, member);
  if (!hasAdmin(otherMembers)) throw createLastAdminError();

  const wasActiveHolder = await isActiveHolder(context, tx, member);
  await deleteMember(context, tx, member);
  const { isInForce } = await getOrgEntitlement(tx, member.orgId, context.clock.now());
  if (wasActiveHolder && !isInForce) {
    throw new ApiError(
      409,
      "entitlement_holder",
      "This account’s plan provides everyone’s seats. It can leave once another admin has an Enterprise plan, or you can delete the organisation.",
    );
  }
}

export async function changeRole(
  context: Context,
  adminId: string,
  { userId, role }: { userId: string; role: OrgRole },
): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    const member = await getMember(tx, orgId, userId);
    if (role === "member") {
      if (!hasAdmin(await listOtherMembers(tx, member))) throw createLastAdminError();
      if (await isActiveHolder(context, tx, member)) {
        throw new ApiError(
          409,
          "entitlement_holder",
          "This account’s plan provides everyone’s seats, so it stays an admin.",
        );
      }
    }
    await tx.update(orgMembers).set({ role }).where(eq(orgMembers.userId, userId));
  });
}

export async function removeMember(
  context: Context,
  adminId: string,
  userId: string,
): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    await deleteMemberIfAllowed(context, tx, await getMember(tx, orgId, userId));
  });
}

export async function leaveOrganisation(context: Context, userId: string): Promise<void> {
  await context.db.transaction(async (tx) => {
    await lockOrganisationOfUser(tx, userId);
    await deleteMemberIfAllowed(context, tx, await requireMembership(tx, userId));
  });
}

/**
 * Ends the user's membership and deletes the invites to their address. It never refuses. Call it in
 * the transaction that deletes the account, before the `users` row is deleted.
 */
export async function releaseMembership(
  context: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await lockOrganisationOfUser(tx, userId);
  const member = await findMembership(tx, userId);
  if (member !== null) await deleteMember(context, tx, member);

  const email = tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await tx.delete(orgInvites).where(inArray(orgInvites.email, email));
}
