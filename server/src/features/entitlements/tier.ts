import { type Column, type Placeholder, type SQL, sql } from "drizzle-orm";

import { orgMembers } from "../orgs/tables.ts";
import { entitlements } from "./tables.ts";
import type { Tier } from "./tier-limits.ts";

/** Stores report a renewal up to a day late. A grace period is not extended. */
const RENEWAL_TOLERANCE = sql`interval '48 hours'`;

/** True for the `entitlements` rows that grant their product at `now`. */
export function isEntitlementInForce(now: Date | Placeholder): SQL {
  return sql`(case ${entitlements.state}
    when 'expired' then false
    when 'grace' then ${entitlements.expiresAt} > ${now}
    else ${entitlements.expiresAt} + ${RENEWAL_TOLERANCE} > ${now}
  end)`;
}

/** True if the organisation in `orgIdColumn` has an entitlement in force at `now`. */
export function hasOrgEntitlement(orgIdColumn: Column, now: Date): SQL {
  return sql`exists (
    select from ${entitlements}
    where ${entitlements.orgId} = ${orgIdColumn} and ${isEntitlementInForce(now)}
  )`;
}

/**
 * The tier at `now` of the user in `userIdColumn`: from the user's own entitlements, or from those
 * of the organisation that the user belongs to.
 */
export function selectTier(userIdColumn: Column, now: Date | Placeholder): SQL<Tier> {
  const orgId = sql`(
    select ${orgMembers.orgId} from ${orgMembers} where ${orgMembers.userId} = ${userIdColumn}
  )`;
  const tier = sql`(
    select case when bool_or(${entitlements.product} = 'enterprise') then 'enterprise'
                when count(*) > 0 then 'pro'
                else 'free' end
    from ${entitlements}
    where (${entitlements.userId} = ${userIdColumn} or ${entitlements.orgId} = ${orgId})
      and ${isEntitlementInForce(now)}
  )`;
  // Drizzle omits table names from a selection's top-level columns; nesting keeps them qualified.
  return sql<Tier>`${tier}`;
}
