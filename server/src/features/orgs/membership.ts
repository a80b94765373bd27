import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { ApiError } from "../../http/api-error.ts";
import { lockOrganisationOfUser } from "../entitlements/organisation-lock.ts";
import { enqueueRuleLimitCheck } from "../rules/enforce-limits.ts";
import type { OrgRole } from "./schemas.ts";
import { orgMembers } from "./tables.ts";

export type Membership = typeof orgMembers.$inferSelect;

export async function findMembership(db: Executor, userId: string): Promise<Membership | null> {
  const [membership] = await db.select().from(orgMembers).where(eq(orgMembers.userId, userId));
  return membership ?? null;
}

export function createNoOrganisationError(): ApiError {
  return new ApiError(404, "no_organisation", "You are not in an organisation.");
}

export async function requireMembership(db: Executor, userId: string): Promise<Membership> {
  const membership = await findMembership(db, userId);
  if (membership === null) throw createNoOrganisationError();
  return membership;
}

export async function requireAdmin(db: Executor, userId: string): Promise<Membership> {
  const membership = await requireMembership(db, userId);
  if (membership.role !== "admin") {
    throw new ApiError(403, "admin_only", "Only an admin of your organisation can do this.");
  }
  return membership;
}

/** Runs `change` under the organisation's lock. The role is read after the lock is granted. */
export function changeAsAdmin<Result>(
  context: Context,
  userId: string,
  change: (tx: Transaction, orgId: string) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (tx) => {
    await lockOrganisationOfUser(tx, userId);
    const { orgId } = await requireAdmin(tx, userId);
    return change(tx, orgId);
  });
}

export function createAlreadyMemberError(): ApiError {
  return new ApiError(409, "already_member", "You are already in an organisation. Leave it first.");
}

export async function addMember(
  context: Context,
  tx: Transaction,
  member: { orgId: string; userId: string; role: OrgRole },
): Promise<void> {
  const { rowCount } = await tx
    .insert(orgMembers)
    .values({ ...member, joinedAt: context.clock.now() })
    .onConflictDoNothing();
  if (rowCount === 0) throw createAlreadyMemberError();
  await enqueueRuleLimitCheck(context, tx);
}
