import type { Me, Organisation } from "@/lib/api/types";

/** True when `organisation`, the newer response, contradicts the membership or the tier in `me`. */
export function isMembershipStale(me: Me, organisation: Organisation | null): boolean {
  if (organisation === null) return me.orgId !== null;
  return (
    me.orgId !== organisation.id ||
    me.orgRole !== organisation.role ||
    (me.tier === "enterprise") !== organisation.isEntitlementInForce
  );
}

export const LAST_ADMIN_MESSAGE = "You're the only admin. Make someone else an admin first.";

/** True when demoting or removing the user would leave the organisation without an admin. */
export function isLastAdmin({ role, members }: Organisation): boolean {
  return role === "admin" && members.filter((member) => member.role === "admin").length === 1;
}
