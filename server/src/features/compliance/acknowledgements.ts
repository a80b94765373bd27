import { and, eq, getTableColumns, inArray, type SQL } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";
import type { Membership } from "../orgs/membership.ts";
import type { Acknowledgement, Resolution } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

interface Decision {
  resolution: Resolution;
  note?: string;
}

function isForItem(orgId: string, itemId: string): SQL | undefined {
  return and(eq(acknowledgements.orgId, orgId), eq(acknowledgements.itemId, itemId));
}

export async function findAcknowledgement(
  context: Context,
  orgId: string,
  itemId: string,
): Promise<Acknowledgement | null> {
  const [acknowledgement] = await context.db
    .select({ ...getTableColumns(acknowledgements), userEmail: users.email })
    .from(acknowledgements)
    .leftJoin(users, eq(users.id, acknowledgements.userId))
    .where(isForItem(orgId, itemId));
  return acknowledgement ?? null;
}

async function requireItems(context: Context, itemIds: string[]): Promise<void> {
  const itemCount = await context.db.$count(items, inArray(items.id, itemIds));
  if (itemCount < uniq(itemIds).length) throw createNotFoundError("item");
}

/** Replaces the item's acknowledgement, author and time included. */
export async function setAcknowledgement(
  context: Context,
  { orgId, userId }: Membership,
  itemId: string,
  { resolution, note = "" }: Decision,
): Promise<Acknowledgement> {
  await requireItems(context, [itemId]);
  const fields = { userId, resolution, note, at: context.clock.now() };
  await context.db
    .insert(acknowledgements)
    .values({ orgId, itemId, ...fields })
    .onConflictDoUpdate({ target: [acknowledgements.orgId, acknowledgements.itemId], set: fields });
  const author = getOnlyRow(
    await context.db.select({ email: users.email }).from(users).where(eq(users.id, userId)),
  );
  return { itemId, ...fields, userEmail: author.email };
}

/** Keeps existing acknowledgements, so that a stale selection overwrites no colleague's note. */
export async function acknowledgeOpenItems(
  context: Context,
  { orgId, userId }: Membership,
  itemIds: string[],
  { resolution, note = "" }: Decision,
): Promise<number> {
  await requireItems(context, itemIds);
  const at = context.clock.now();
  // Concurrent inserts of overlapping keys cannot deadlock if both are sorted.
  const rows = itemIds
    .toSorted()
    .map((itemId) => ({ orgId, itemId, userId, resolution, note, at }));
  const { rowCount } = await context.db.insert(acknowledgements).values(rows).onConflictDoNothing();
  return rowCount ?? 0;
}

export async function reopenItem(context: Context, orgId: string, itemId: string): Promise<void> {
  await context.db.delete(acknowledgements).where(isForItem(orgId, itemId));
}
