import { and, desc, eq, isNull, ne, or } from "drizzle-orm";

import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { hashSecret } from "../../lib/secrets.ts";
import { type EntitlementRow, entitlements } from "../entitlements/tables.ts";
import type { BillingEvent } from "./schemas.ts";

export type HashedEvent = BillingEvent & { storeAccountHash: string };

/** Locks the row of the event's store account and product, else the user's row that has no account. */
export async function lockEntitlement(
  context: Context,
  tx: Transaction,
  { storeAccountHash, product, userId }: HashedEvent,
): Promise<EntitlementRow | undefined> {
  const isBoughtByUser = or(
    eq(entitlements.userId, userId),
    eq(entitlements.buyerIdHash, hashSecret(context.keys, userId)),
  );
  const [entitlement] = await tx
    .select()
    .from(entitlements)
    .where(
      and(
        eq(entitlements.product, product),
        or(
          eq(entitlements.storeAccountHash, storeAccountHash),
          and(isNull(entitlements.storeAccountHash), isBoughtByUser),
        ),
      ),
    )
    .orderBy(isNull(entitlements.storeAccountHash))
    .limit(1)
    .for("update");
  return entitlement;
}

/**
 * Transfers all personal entitlements of a store account to the user of its latest unexpired one.
 */
async function transferToLatestHolder(
  tx: Transaction,
  { storeAccountHash, userId }: HashedEvent,
): Promise<void> {
  const isPersonal = and(
    eq(entitlements.storeAccountHash, storeAccountHash),
    isNull(entitlements.orgId),
  );
  const [latest] = await tx
    .select({ userId: entitlements.userId })
    .from(entitlements)
    .where(and(isPersonal, ne(entitlements.state, "expired")))
    .orderBy(desc(entitlements.occurredAt), desc(eq(entitlements.userId, userId)))
    .limit(1);
  if (latest !== undefined) await tx.update(entitlements).set(latest).where(isPersonal);
}

/**
 * Updates `stored`, or inserts a row. An event never transfers an entitlement away from an
 * organisation.
 */
export async function storeEntitlement(
  tx: Transaction,
  stored: EntitlementRow | undefined,
  event: HashedEvent,
): Promise<void> {
  const { storeAccountHash, product, state, expiresAt, occurredAt } = event;
  const fields = {
    storeAccountHash,
    product,
    state,
    expiresAt,
    occurredAt,
    seats: event.seats ?? stored?.seats,
    userId: stored?.orgId ? stored.userId : event.userId,
    buyerIdHash: null,
  };
  await tx
    .insert(entitlements)
    .values({ id: stored?.id, ...fields })
    .onConflictDoUpdate({ target: entitlements.id, set: fields });
  await transferToLatestHolder(tx, event);
}
