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
