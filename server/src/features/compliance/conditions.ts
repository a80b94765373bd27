import { and, type Column, lt, not, type SQL, sql } from "drizzle-orm";

import { toUtcDate } from "../../lib/utc-date.ts";
import { FRAMEWORK_IDS } from "../frameworks/frameworks.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { tasks } from "../tasks/tables.ts";
import { isTaskCounted } from "../tasks/task-list.ts";
import type { ComplianceView } from "./compliance-view.ts";
import type { ComplianceFilter } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

interface ItemColumns {
  itemId: Column;
  cveIds: Column;
}

/** The frameworks that totals cover: the pinned ones, or all while none is pinned. */
export function listCoveredFrameworkIds({ pinnedIds }: ComplianceView): string[] {
  return pinnedIds.length > 0 ? pinnedIds : FRAMEWORK_IDS;
}

/** The item has a stored acknowledgement, or it has tasks and all of them are resolved. */
function isAcknowledged(
  { list }: ComplianceView,
  { itemId, cveIds }: ItemColumns = frameworkItems,
): SQL {
  const isStored = sql`exists (select from ${acknowledgements}
    where ${acknowledgements.orgId} = ${list.id} and ${acknowledgements.itemId} = ${itemId})`;
  const areTasksResolved = sql`(select bool_and(${tasks.status} = 'resolved') from ${tasks}
    where ${tasks.cveId} = any(${cveIds}) and ${isTaskCounted(list)})`;
  return sql`(${isStored} or (${cveIds} <> '{}' and ${areTasksResolved} is true))`;
}

/** Due before the current UTC day. */
export function isPastDueDate({ now }: ComplianceView): SQL {
  return lt(frameworkItems.kevDueDate, toUtcDate(now));
}

export function buildStatusCondition(
  view: ComplianceView,
  status: ComplianceFilter["status"],
  columns?: ItemColumns,
): SQL | undefined {
  const isOpen = not(isAcknowledged(view, columns));
  const conditions = {
    all: undefined,
    open: isOpen,
    acknowledged: isAcknowledged(view, columns),
    overdue: and(isPastDueDate(view), isOpen),
  };
  return conditions[status];
}
