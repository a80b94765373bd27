import { subHours } from "date-fns/subHours";
import { and, type Column, eq, isNull, lt, type SQL } from "drizzle-orm";

import { toUtcDate } from "../../lib/utc-date.ts";
import { items } from "../items/tables.ts";
import { acknowledgements } from "./tables.ts";

export function getPeriodStart(now: Date, days: number): Date {
  return subHours(now, days * 24);
}

export function isAcknowledgementOf(orgId: string, itemIdColumn: Column): SQL | undefined {
  return and(eq(acknowledgements.orgId, orgId), eq(acknowledgements.itemId, itemIdColumn));
}

/** For `items` left-joined with `acknowledgements`: open, and due before the current UTC day. */
export function isOverdue(now: Date): SQL | undefined {
  return and(isNull(acknowledgements.itemId), lt(items.kevDueDate, toUtcDate(now)));
}
