import { and, desc, eq, gt, isNull, not, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { ApiError } from "../../http/api-error.ts";
import { hashSecret } from "../../lib/secrets.ts";
import { entitlements } from "../entitlements/tables.ts";
import { hasOrgEntitlement, isEntitlementInForce } from "../entitlements/tier.ts";
import type { Seats } from "./schemas.ts";
import { orgInvites, orgMembers } from "./tables.ts";

/** The buyer's own seat, for an entitlement whose billing event named no seat count. */
const DEFAULT_SEAT_COUNT = 1;

export interface OrgEntitlement {
  /** Null once the buyer is not a member. */
  buyerId: string | null;
  isInForce: boolean;
  seats: Seats;
}

export async function getOrgEntitlement(
  db: Executor,
  orgId: string,
  now: Date,
): Promise<OrgEntitlement> {
  const [entitlement] = await db
    .select({
      buyerId: entitlements.userId,
      seats: entitlements.seats,
      isInForce: sql<boolean>`${isEntitlementInForce(now)}`,
    })
    .from(entitlements)
    .where(eq(entitlements.orgId, orgId))
    .orderBy(desc(isEntitlementInForce(now)), desc(entitlements.expiresAt))
    .limit(1);
  const total = entitlement ? (entitlement.seats ?? DEFAULT_SEAT_COUNT) : 0;
  const used = await db.$count(orgMembers, eq(orgMembers.orgId, orgId));
  const invited = await db.$count(
    orgInvites,
    and(eq(orgInvites.orgId, orgId), gt(orgInvites.expiresAt, now)),
  );

  return {
    buyerId: entitlement?.buyerId ?? null,
    isInForce: entitlement?.isInForce ?? false,
    seats: { total, used, invited, available: Math.max(0, total - used - invited) },
  };
}

export async function requireOrgEntitlement(
  db: Executor,
  orgId: string,
  now: Date,
): Promise<OrgEntitlement> {
  const entitlement = await getOrgEntitlement(db, orgId, now);
  if (!entitlement.isInForce) {
    throw new ApiError(403, "tier_limit", "Your organisation’s Enterprise plan has ended.", {
      featureId: "organisation",
    });
  }
  return entitlement;
}

/**
 * Transfers the admins' personal Enterprise entitlements to each organisation that has no
 * entitlement in force. `orgId` limits it to one organisation.
 */
export async function transferAdminEntitlements(
  db: Executor,
  now: Date,
  orgId?: string,
): Promise<void> {
  await db
    .update(entitlements)
    .set({ orgId: orgMembers.orgId })
    .from(orgMembers)
    .where(
      and(
        orgId === undefined ? undefined : eq(orgMembers.orgId, orgId),
        eq(orgMembers.userId, entitlements.userId),
        eq(orgMembers.role, "admin"),
        isNull(entitlements.orgId),
        eq(entitlements.product, "enterprise"),
        isEntitlementInForce(now),
        not(hasOrgEntitlement(orgMembers.orgId, now)),
      ),
    );
}

/**
 * Detaches a departing member from the entitlements that they bought, which stay with the
 * organisation.
 */
export async function releaseEntitlements(
  context: Context,
  tx: Transaction,
  { orgId, userId }: { orgId: string; userId: string },
): Promise<void> {
  await tx
    .update(entitlements)
    .set({ userId: null, buyerIdHash: hashSecret(context.keys, userId) })
    .where(and(eq(entitlements.orgId, orgId), eq(entitlements.userId, userId)));
}

/** Makes an organisation's entitlements personal: their buyer's if a member, else `adminId`'s. */
export async function returnEntitlements(
  tx: Transaction,
  orgId: string,
  adminId: string,
): Promise<void> {
  await tx
    .update(entitlements)
    .set({ orgId: null, userId: sql`coalesce(${entitlements.userId}, ${adminId})` })
    .where(eq(entitlements.orgId, orgId));
}
