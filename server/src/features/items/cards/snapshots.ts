import { subHours } from "date-fns/subHours";
import { lte, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import { getOnlyRow, type Executor } from "../../../db/database.ts";
import { storyCardProducts, storyCards, storySnapshots } from "./tables.ts";

/** How long a list can be paged from one snapshot. */
const RETENTION_HOURS = 24;

function getRetentionStart({ clock }: Context): Date {
  return subHours(clock.now(), RETENTION_HOURS);
}

/** Starts a snapshot. Its row stays locked until the transaction ends, so snapshots commit in order. */
export async function advanceSnapshot(executor: Executor, now: Date): Promise<Date> {
  const { takenAt } = storySnapshots;
  const rows = await executor
    .insert(storySnapshots)
    .values({ takenAt: now })
    .onConflictDoUpdate({
      target: storySnapshots.id,
      set: { takenAt: sql`greatest(${takenAt} + interval '1 millisecond', excluded.taken_at)` },
    })
    .returning();
  return getOnlyRow(rows).takenAt;
}

/** The snapshot from which to continue a list: the cursor's own, else the oldest that is kept. */
export function getRetainedSnapshot(context: Context, cursorSnapshot: Date): string {
  const retentionStart = getRetentionStart(context);
  return (cursorSnapshot > retentionStart ? cursorSnapshot : retentionStart).toISOString();
}

/** `requestedSnapshot`, or the newest snapshot when that is null. */
export function selectSnapshot(requestedSnapshot: SQLWrapper | string | null): SQL<Date> {
  return sql`coalesce(${requestedSnapshot}::timestamptz, (select taken_at from ${storySnapshots}))`.mapWith(
    storySnapshots.takenAt,
  );
}

export function isInSnapshot(
  { validFrom, validTo }: typeof storyCards | typeof storyCardProducts,
  snapshot: SQL,
): SQL {
  return sql`(${validFrom} <= ${snapshot} and (${validTo} is null or ${validTo} > ${snapshot}))`;
}

/** Deletes the versions that no retained snapshot contains. */
export async function pruneStoryCards(context: Context): Promise<void> {
  const retentionStart = getRetentionStart(context);
  for (const table of [storyCardProducts, storyCards])
    await context.db.delete(table).where(lte(table.validTo, retentionStart));
}
