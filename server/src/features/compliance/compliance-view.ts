import type { SQL } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { loadPinnedFrameworkIds } from "../frameworks/pins.ts";
import { loadScopeCondition } from "../frameworks/product-scope.ts";
import type { ProductScope } from "../frameworks/schemas.ts";
import { type Membership, requireMembership } from "../orgs/membership.ts";

/** What decides which items an organisation's counts, lists and exports cover. */
export interface ComplianceView {
  orgId: string;
  now: Date;
  pinnedIds: string[];
  scopeCondition: SQL | undefined;
}

export function requireDashboardAccess(context: Context, user: CurrentUser): Promise<Membership> {
  requireFeature(user.tier, "compliance_dashboard");
  return requireMembership(context.db, user.id);
}

export async function loadComplianceView(
  context: Context,
  user: CurrentUser,
  productScope: ProductScope,
): Promise<ComplianceView> {
  const { orgId } = await requireDashboardAccess(context, user);
  const [pinnedIds, scopeCondition] = await Promise.all([
    loadPinnedFrameworkIds(context.db, user.id),
    loadScopeCondition(context.db, user, productScope),
  ]);
  return { orgId, now: context.clock.now(), pinnedIds, scopeCondition };
}
