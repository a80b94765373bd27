import { and, type Column, eq, exists, gt, not, type SQL, sql } from "drizzle-orm";

import type { Executor } from "../../db/database.ts";
import { ApiError } from "../../http/api-error.ts";
import { entitlements } from "../entitlements/tables.ts";
import { isEntitlementInForce } from "../entitlements/tier.ts";
import type { Seats } from "./schemas.ts";
import { orgInvites, orgMembers, organisations } from "./tables.ts";

/** The holder's own seat, for an entitlement whose billing event named no seat count. */
const DEFAULT_SEAT_COUNT = 1;

export interface OrgEntitlement {
  holderId: string | null;
  isInForce: boolean;
  seats: Seats;
}

function isEnterpriseEntitlementOf(userIdColumn: Column): SQL | undefined {
  return and(eq(entitlements.userId, userIdColumn), eq(entitlements.product, "enterprise"));
}

function hasEnterpriseEntitlement(db: Executor, userIdColumn: Column, now: Date): SQL {
  return exists(
    db
      .select({ userId: entitlements.userId })
      .from(entitlements)
      .where(and(isEnterpriseEntitlementOf(userIdColumn), isEntitlementInForce(now))),
  );
}

export async function getOrgEntitlement(
  db: Executor,
  orgId: string,
  now: Date,
): Promise<OrgEntitlement> {
  const [entitlement] = await db
    .select({
      holderId: entitlements.userId,
      seats: entitlements.seats,
      isInForce: sql<boolean>`${isEntitlementInForce(now)}`,
    })
    .from(organisations)
    .innerJoin(entitlements, isEnterpriseEntitlementOf(organisations.entitlementHolderId))
    .where(eq(organisations.id, orgId));
  const total = entitlement ? (entitlement.seats ?? DEFAULT_SEAT_COUNT) : 0;
  const used = await db.$count(orgMembers, eq(orgMembers.orgId, orgId));
  const invited = await db.$count(
    orgInvites,
    and(eq(orgInvites.orgId, orgId), gt(orgInvites.expiresAt, now)),
  );

  return {
    holderId: entitlement?.holderId ?? null,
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
 * Makes an admin who has an Enterprise entitlement the holder of each organisation whose holder has
 * left or lapsed. `orgId` limits it to one organisation.
 */
export async function reassignEntitlementHolders(
  db: Executor,
  now: Date,
  orgId?: string,
): Promise<void> {
  await db
    .update(organisations)
    .set({ entitlementHolderId: orgMembers.userId })
    .from(orgMembers)
    .where(
      and(
        orgId === undefined ? undefined : eq(organisations.id, orgId),
        eq(orgMembers.orgId, organisations.id),
        eq(orgMembers.role, "admin"),
        hasEnterpriseEntitlement(db, orgMembers.userId, now),
        not(hasEnterpriseEntitlement(db, organisations.entitlementHolderId, now)),
      ),
    );
}
