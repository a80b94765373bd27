import { subHours } from "date-fns";
import {
  and,
  between,
  type Column,
  eq,
  inArray,
  isNotNull,
  isNull,
  lt,
  type SQL,
} from "drizzle-orm";

import { FRAMEWORK_IDS } from "../frameworks/frameworks.ts";
import { itemFrameworks } from "../frameworks/tables.ts";
import { items } from "../items/tables.ts";
import type { ComplianceFilter } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

export function getPeriodStart(now: Date, days: number): Date {
  return subHours(now, days * 24);
}

/** The condition on `item_frameworks` that the dashboard, the drill-down and the CSV share. */
export function buildMatchCondition(
  { days, framework, matchType }: Omit<ComplianceFilter, "status" | "days"> & { days: number },
  now: Date,
): SQL | undefined {
  return and(
    framework === undefined
      ? inArray(itemFrameworks.frameworkId, FRAMEWORK_IDS)
      : eq(itemFrameworks.frameworkId, framework),
    between(itemFrameworks.publishedAt, getPeriodStart(now, days), now),
    matchType === undefined ? undefined : eq(itemFrameworks.matchType, matchType),
  );
}

/** The condition on `items`, left-joined with the organisation's `acknowledgements`. */
export function buildStatusCondition(
  status: ComplianceFilter["status"],
  now: Date,
): SQL | undefined {
  const isOpen = isNull(acknowledgements.itemId);
  const conditions = {
    all: undefined,
    open: isOpen,
    acknowledged: isNotNull(acknowledgements.itemId),
    overdue: and(isOpen, lt(items.kevDueDate, now.toISOString().slice(0, 10))),
  };
  return conditions[status];
}

export function isAcknowledgementOf(orgId: string, itemIdColumn: Column): SQL | undefined {
  return and(eq(acknowledgements.orgId, orgId), eq(acknowledgements.itemId, itemIdColumn));
}
