import { and, eq, inArray, ne } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { users } from "../auth/tables.ts";
import { lockOrganisationOfUser } from "../entitlements/organisation-lock.ts";
import { enqueueRuleLimitCheck } from "../rules/enforce-limits.ts";
import { releaseRoutedRules } from "../rules/team-routing.ts";
import { releaseAssignmentsJob } from "../tasks/jobs.ts";
import { notifyOfPromotion } from "./admin-notices.ts";
import { changeAsAdmin, findMembership, type Membership, requireMembership } from "./membership.ts";
import { releaseEntitlements } from "./org-entitlement.ts";
import { deleteOrganisationRows } from "./organisation.ts";
import type { OrgRole } from "./schemas.ts";
import { orgInvites, orgMembers } from "./tables.ts";

async function getMember(tx: Transaction, orgId: string, userId: string): Promise<Membership> {
  const member = await findMembership(tx, userId);
  if (member?.orgId !== orgId) throw createNotFoundError("member");
  return member;
}

/** Sorted by join time, oldest first. */
function listOtherMembers(tx: Transaction, { orgId, userId }: Membership): Promise<Membership[]> {
  return tx
    .select()
    .from(orgMembers)
    .where(and(eq(orgMembers.orgId, orgId), ne(orgMembers.userId, userId)))
    .orderBy(orgMembers.joinedAt, orgMembers.userId);
}

function hasAdmin(members: Membership[]): boolean {
  return members.some((member) => member.role === "admin");
}

function createLastAdminError(): ApiError {
  return new ApiError(
    409,
    "last_admin",
    "An organisation needs an admin. Make someone else an admin first.",
  );
}

/**
 * Also deletes an organisation that has no members left, and promotes a member if no admin is left.
 */
async function deleteMember(context: Context, tx: Transaction, member: Membership): Promise<void> {
  const { orgId, userId } = member;
  const otherMembers = await listOtherMembers(tx, member);
  const [earliestMember] = otherMembers;
  if (earliestMember === undefined) return deleteOrganisationRows(context, tx, orgId, userId);

  await releaseRoutedRules(tx, userId);
  await releaseEntitlements(context, tx, member);
  await tx.delete(orgMembers).where(eq(orgMembers.userId, userId));
  await enqueueRuleLimitCheck(context, tx);
  await enqueueJobs(context.jobQueue, tx, releaseAssignmentsJob, [{ data: { orgId, userId } }]);
  if (hasAdmin(otherMembers)) return;
  await tx
    .update(orgMembers)
    .set({ role: "admin" })
    .where(eq(orgMembers.userId, earliestMember.userId));
  await notifyOfPromotion(context, tx, orgId);
}

/** Rejects a removal that would leave the other members without an admin. */
async function deleteMemberIfAllowed(
  context: Context,
  tx: Transaction,
  member: Membership,
): Promise<void> {
  const otherMembers = await listOtherMembers(tx, member);
  if (otherMembers.length > 0 && !hasAdmin(otherMembers)) throw createLastAdminError();
  await deleteMember(context, tx, member);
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
      await releaseRoutedRules(tx, userId);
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
 * Ends the user's membership and deletes the invites to their address. It does not check for a
 * remaining admin. Call it in the transaction that deletes the account, before the `users` row is
 * deleted.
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
