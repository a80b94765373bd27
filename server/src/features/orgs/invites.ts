import { addHours } from "date-fns/addHours";
import { and, eq, gt } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { ApiError, createFieldError, createNotFoundError } from "../../http/api-error.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { generateOneTimeCode, normalizeOneTimeCode } from "../../lib/one-time-code.ts";
import { encryptSecret, hashSecret } from "../../lib/secrets.ts";
import { consumeRateLimit } from "../auth/rate-limit.ts";
import { users } from "../auth/tables.ts";
import { sendInviteMailJob } from "./jobs.ts";
import {
  addMember,
  changeAsAdmin,
  createAlreadyMemberError,
  findMembership,
  requireAdmin,
} from "./membership.ts";
import { getOrgEntitlement, requireOrgEntitlement } from "./org-entitlement.ts";
import type { Invite, OrgRole } from "./schemas.ts";
import { orgInvites, orgMembers, organisations } from "./tables.ts";

export const INVITE_LIFETIME_DAYS = 7;

const ADMIN_INVITE_LIMIT = { name: "invite-admin", maxAttempts: 200, windowSeconds: 3600 };
const RECIPIENT_INVITE_LIMIT = { name: "invite-recipient", maxAttempts: 5, windowSeconds: 3600 };
const ACCEPT_LIMIT = { name: "invite-accept", maxAttempts: 10, windowSeconds: 900 };

function hashInviteCode(context: Context, code: string): string {
  return hashSecret(context.keys, normalizeOneTimeCode(code));
}

async function isMemberAddress(tx: Transaction, orgId: string, email: string): Promise<boolean> {
  const members = await tx
    .select({ id: users.id })
    .from(orgMembers)
    .innerJoin(users, eq(users.id, orgMembers.userId))
    .where(and(eq(orgMembers.orgId, orgId), eq(users.email, email)));
  return members.length > 0;
}

/** Replaces an earlier invite to the same address, whose code then stops working. */
export async function sendInvite(
  context: Context,
  adminId: string,
  { email, role }: { email: string; role: OrgRole },
): Promise<Invite> {
  await consumeRateLimit(context, ADMIN_INVITE_LIMIT, adminId);
  await consumeRateLimit(context, RECIPIENT_INVITE_LIMIT, `${adminId} ${email}`);
  const now = context.clock.now();
  const code = generateOneTimeCode();

  return changeAsAdmin(context, adminId, async (tx, orgId) => {
    await tx
      .delete(orgInvites)
      .where(and(eq(orgInvites.orgId, orgId), eq(orgInvites.email, email)));
    const { seats } = await requireOrgEntitlement(tx, orgId, now);
    if (await isMemberAddress(tx, orgId, email)) {
      throw createFieldError("email", "This person is already a member.");
    }
    if (seats.available === 0) {
      throw new ApiError(
        409,
        "no_seats",
        "Every seat is taken. Remove a member, revoke an invite or contact sales for more seats.",
      );
    }

    const rows = await tx
      .insert(orgInvites)
      .values({
        orgId,
        email,
        role,
        codeHash: hashInviteCode(context, code),
        mailStatus: "pending",
        sentAt: now,
        expiresAt: addHours(now, INVITE_LIFETIME_DAYS * 24),
      })
      .returning();
    const invite = getOnlyRow(rows);
    await enqueueJobs(context.jobQueue, tx, sendInviteMailJob, [
      { data: { inviteId: invite.id, encryptedCode: encryptSecret(context.keys, code) } },
    ]);
    return invite;
  });
}

export async function resendInvite(
  context: Context,
  adminId: string,
  inviteId: string,
): Promise<Invite> {
  const { orgId } = await requireAdmin(context.db, adminId);
  const [invite] = await context.db
    .select()
    .from(orgInvites)
    .where(and(eq(orgInvites.id, inviteId), eq(orgInvites.orgId, orgId)));
  if (invite === undefined) throw createNotFoundError("invite");
  return sendInvite(context, adminId, invite);
}

export async function revokeInvite(
  context: Context,
  adminId: string,
  inviteId: string,
): Promise<void> {
  await changeAsAdmin(context, adminId, async (tx, orgId) => {
    const { rowCount } = await tx
      .delete(orgInvites)
      .where(and(eq(orgInvites.id, inviteId), eq(orgInvites.orgId, orgId)));
    if (rowCount === 0) throw createNotFoundError("invite");
  });
}

function createInvalidCodeError(): ApiError {
  return createFieldError(
    "code",
    "This code is wrong, has expired or was sent to another email address.",
  );
}

export async function acceptInvite(context: Context, userId: string, code: string): Promise<void> {
  await consumeRateLimit(context, ACCEPT_LIMIT, userId);
  const now = context.clock.now();

  await context.db.transaction(async (tx) => {
    if ((await findMembership(tx, userId)) !== null) throw createAlreadyMemberError();
    const [invite] = await tx
      .select({ id: orgInvites.id, orgId: orgInvites.orgId, role: orgInvites.role })
      .from(orgInvites)
      .innerJoin(users, eq(users.email, orgInvites.email))
      .innerJoin(organisations, eq(organisations.id, orgInvites.orgId))
      .where(
        and(
          eq(users.id, userId),
          eq(orgInvites.codeHash, hashInviteCode(context, code)),
          gt(orgInvites.expiresAt, now),
        ),
      )
      .for("no key update", { of: organisations });
    if (invite === undefined) throw createInvalidCodeError();
    // The invite may have been revoked while this transaction waited for the organisation's lock.
    const { rowCount } = await tx.delete(orgInvites).where(eq(orgInvites.id, invite.id));
    if (rowCount === 0) throw createInvalidCodeError();

    const { isInForce, seats } = await getOrgEntitlement(tx, invite.orgId, now);
    if (!isInForce || seats.used >= seats.total) {
      throw new ApiError(
        409,
        "no_seats",
        "This organisation has no free seat right now. Ask its admin, then try the code again.",
      );
    }
    await addMember(context, tx, { orgId: invite.orgId, userId, role: invite.role });
  });
}
