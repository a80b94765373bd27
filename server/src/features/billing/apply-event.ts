import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { eq, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { ADVISORY_LOCK_KEYS } from "../../db/advisory-locks.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { hashSecret } from "../../lib/secrets.ts";
import { users } from "../auth/tables.ts";
import { transferAdminEntitlements } from "../orgs/org-entitlement.ts";
import { enqueueRuleLimitCheck } from "../rules/enforce-limits.ts";
import type { BillingEvent, BillingOutcome } from "./schemas.ts";
import { type HashedEvent, lockEntitlement, storeEntitlement } from "./store-entitlement.ts";
import { billingEvents, storeTrials } from "./tables.ts";

const TRIAL_HOURS = 7 * 24;

/** Returns the end of the store account's one trial, or null if it ended before the event. */
async function claimTrial(
  tx: Transaction,
  { storeAccountHash, expiresAt, occurredAt }: HashedEvent,
): Promise<Date | null> {
  const endsAt = min([expiresAt, addHours(occurredAt, TRIAL_HOURS)]);
  await tx.insert(storeTrials).values({ storeAccountHash, endsAt }).onConflictDoNothing();

  const trial = getOnlyRow(
    await tx.select().from(storeTrials).where(eq(storeTrials.storeAccountHash, storeAccountHash)),
  );
  return occurredAt < trial.endsAt ? trial.endsAt : null;
}

/** The only writer of an entitlement's state. Events may repeat and may arrive in any order. */
export function applyBillingEvent(context: Context, input: BillingEvent): Promise<BillingOutcome> {
  const event = { ...input, storeAccountHash: hashSecret(context.keys, input.storeAccountId) };
  return context.db.transaction(async (tx) => {
    // Two first events of one store account have no row to lock.
    await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.billingEvents})`);
    const stored = await lockEntitlement(context, tx, event);
    // An organisation's events name its buyer, whose account may have been deleted.
    const userId = stored?.orgId ? null : event.userId;
    if (userId !== null && (await tx.$count(users, eq(users.id, userId))) === 0) {
      throw createNotFoundError("user");
    }

    const newEvents = await tx
      .insert(billingEvents)
      .values({ id: event.eventId, userId })
      .onConflictDoNothing()
      .returning();
    if (newEvents.length === 0) return "duplicate";

    const expiresAt = event.state === "trial" ? await claimTrial(tx, event) : event.expiresAt;
    if (expiresAt === null) return "trial_refused";
    if (stored !== undefined && stored.occurredAt > event.occurredAt) return "superseded";

    await storeEntitlement(tx, stored, { ...event, expiresAt });
    if (event.product === "enterprise") await transferAdminEntitlements(tx, context.clock.now());
    await enqueueRuleLimitCheck(context, tx);
    return "applied";
  });
}
