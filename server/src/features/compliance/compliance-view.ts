import type { SQL } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { loadPinnedFrameworkIds } from "../frameworks/pins.ts";
import { loadScopeCondition } from "../frameworks/product-scope.ts";
import type { ProductScope } from "../frameworks/schemas.ts";
import { requireMembership } from "../orgs/membership.ts";
import { openTaskList, type TaskList } from "../tasks/task-list.ts";

/** The inputs that determine which items an organisation's counts, lists and exports cover. */
export interface ComplianceView {
  /** Its id is the organisation's. */
  list: TaskList;
  now: Date;
  pinnedIds: string[];
  scopeCondition: SQL | undefined;
}

export async function requireDashboardAccess(context: Context, user: CurrentUser): Promise<void> {
  requireFeature(user.tier, "compliance_dashboard");
  await requireMembership(context.db, user.id);
}

export async function loadComplianceView(
  context: Context,
  user: CurrentUser,
  productScope: ProductScope,
): Promise<ComplianceView> {
  await requireDashboardAccess(context, user);
  const [list, pinnedIds, scopeCondition] = await Promise.all([
    openTaskList(context, user),
    loadPinnedFrameworkIds(context.db, user.id),
    loadScopeCondition(context.db, user, productScope),
  ]);
  return { list, now: context.clock.now(), pinnedIds, scopeCondition };
}
