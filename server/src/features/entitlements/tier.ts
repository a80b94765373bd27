import { type Column, type Placeholder, type SQL, sql } from "drizzle-orm";

import { orgMembers, organisations } from "../orgs/tables.ts";
import { entitlements } from "./tables.ts";
import type { Tier } from "./tier-limits.ts";

/** True for the `entitlements` rows that grant their product at `now`. */
export function isEntitlementInForce(now: Date | Placeholder): SQL {
  return sql`(${entitlements.state} <> 'expired' and ${entitlements.expiresAt} > ${now})`;
}

/**
 * The tier at `now` of the user in `userIdColumn`: from the user's own entitlements, or from the
 * Enterprise entitlement of the organisation that the user belongs to.
 */
export function selectTier(userIdColumn: Column, now: Date | Placeholder): SQL<Tier> {
  const holderId = sql`(
    select ${organisations.entitlementHolderId} from ${organisations}
    join ${orgMembers} on ${orgMembers.orgId} = ${organisations.id}
    where ${orgMembers.userId} = ${userIdColumn}
  )`;
  const tier = sql`(
    select case when bool_or(${entitlements.product} = 'enterprise') then 'enterprise'
                when bool_or(${entitlements.userId} = ${userIdColumn}) then 'pro'
                else 'free' end
    from ${entitlements}
    where ${entitlements.userId} in (${userIdColumn}, ${holderId}) and ${isEntitlementInForce(now)}
  )`;
  // Drizzle omits table names from a selection's top-level columns; nesting keeps them qualified.
  return sql<Tier>`${tier}`;
}
