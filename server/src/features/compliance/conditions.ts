import { lt, type SQL, sql } from "drizzle-orm";

import { toUtcDate } from "../../lib/utc-date.ts";
import { FRAMEWORK_IDS } from "../frameworks/frameworks.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { acknowledgements } from "./tables.ts";

/** The frameworks that totals cover: the pinned ones, or all while none is pinned. */
export function listCoveredFrameworkIds({ pinnedIds }: ComplianceView): string[] {
  return pinnedIds.length > 0 ? pinnedIds : FRAMEWORK_IDS;
}

export function isAcknowledged({ orgId }: ComplianceView): SQL {
  return sql`exists (select from ${acknowledgements}
    where ${acknowledgements.orgId} = ${orgId} and ${acknowledgements.itemId} = ${frameworkItems.itemId})`;
}

/** Due before the current UTC day. */
export function isPastDueDate({ now }: ComplianceView): SQL {
  return lt(frameworkItems.kevDueDate, toUtcDate(now));
}
