import { and, eq, getTableColumns, inArray, type SQL, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { type Executor, getOnlyRow, type Transaction } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import { users } from "../auth/tables.ts";
import type { Resolution } from "../decisions/schemas.ts";
import { items } from "../items/tables.ts";
import type { Membership } from "../orgs/membership.ts";
import { organisations } from "../orgs/tables.ts";
import type { Acknowledgement } from "./schemas.ts";
import { acknowledgements } from "./tables.ts";

const PRIMARY_KEY_COLUMNS = [acknowledgements.orgId, acknowledgements.itemId];

interface Decision {
  resolution: Resolution;
  note?: string;
}

function isForItem(orgId: string, itemId: string): SQL | undefined {
  return and(eq(acknowledgements.orgId, orgId), eq(acknowledgements.itemId, itemId));
}

export async function findAcknowledgement(
  executor: Executor,
  orgId: string,
  itemId: string,
): Promise<Acknowledgement | null> {
  const [acknowledgement] = await executor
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

/** Serialises an organisation's acknowledgement writes, including those of items without a row. */
function withOrganisationLock<Result>(
  { db }: Context,
  orgId: string,
  write: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.select().from(organisations).where(eq(organisations.id, orgId)).for("no key update");
    return write(tx);
  });
}

/** Replaces the item's acknowledgement, author and time included. */
export async function setAcknowledgement(
  context: Context,
  { orgId, userId }: Membership,
  itemId: string,
  { resolution, note = "" }: Decision,
  expected: ExpectedValues,
): Promise<Acknowledgement> {
  await requireItems(context, [itemId]);
  const fields = { userId, resolution, note, at: context.clock.now() };
  return withOrganisationLock(context, orgId, async (tx) => {
    const stored = await findAcknowledgement(tx, orgId, itemId);
    const storedDecision = stored && { resolution: stored.resolution, note: stored.note };
    requireExpectedValues(
      { decision: storedDecision },
      { decision: { resolution, note } },
      expected,
    );
    await tx
      .insert(acknowledgements)
      .values({ orgId, itemId, ...fields })
      .onConflictDoUpdate({ target: PRIMARY_KEY_COLUMNS, set: fields });
    const author = getOnlyRow(
      await tx.select({ email: users.email }).from(users).where(eq(users.id, userId)),
    );
    return { itemId, ...fields, userEmail: author.email };
  });
}

/**
 * Keeps existing acknowledgements, so that a stale selection overwrites no note, except those that
 * the caller made at `replacesAt`.
 */
export async function acknowledgeOpenItems(
  context: Context,
  { orgId, userId }: Membership,
  itemIds: string[],
  { resolution, note = "", replacesAt }: Decision & { replacesAt?: Date },
): Promise<{ acknowledgedCount: number; at: Date }> {
  await requireItems(context, itemIds);
  const fields = { userId, resolution, note, at: context.clock.now() };
  const isReplaced =
    replacesAt && and(eq(acknowledgements.userId, userId), eq(acknowledgements.at, replacesAt));
  const { rowCount } = await withOrganisationLock(context, orgId, (tx) =>
    tx
      .insert(acknowledgements)
      .values(uniq(itemIds).map((itemId) => ({ orgId, itemId, ...fields })))
      .onConflictDoUpdate({
        target: PRIMARY_KEY_COLUMNS,
        set: fields,
        setWhere: isReplaced ?? sql`false`,
      }),
  );
  return { acknowledgedCount: rowCount ?? 0, at: fields.at };
}

/** Throws an edit conflict if `expectedAt` is given and the acknowledgement has another time. */
export function reopenItem(
  context: Context,
  orgId: string,
  itemId: string,
  expectedAt: Date | undefined,
): Promise<void> {
  return withOrganisationLock(context, orgId, async (tx) => {
    const stored = await findAcknowledgement(tx, orgId, itemId);
    requireExpectedValues({ at: stored?.at ?? null }, { at: null }, { at: expectedAt });
    await tx.delete(acknowledgements).where(isForItem(orgId, itemId));
  });
}
