import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { eq, lte, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { hashSecret } from "../../lib/secrets.ts";
import { users } from "../auth/tables.ts";
import { entitlements } from "../entitlements/tables.ts";
import { enforceRuleLimitsJob } from "../rules/jobs.ts";
import type { BillingEvent, BillingOutcome } from "./schemas.ts";
import { billingEvents, storeTrials } from "./tables.ts";

const TRIAL_HOURS = 7 * 24;

/** Returns the end of the event's trial, or null when its store account has had another one. */
async function claimTrial(
  context: Context,
  tx: Transaction,
  event: BillingEvent,
): Promise<Date | null> {
  const storeAccountHash = hashSecret(context.keys, event.storeAccountId);
  const endsAt = min([event.expiresAt, addHours(event.occurredAt, TRIAL_HOURS)]);
  await tx
    .insert(storeTrials)
    .values({ storeAccountHash, userId: event.userId, endsAt })
    .onConflictDoNothing();

  const trial = getOnlyRow(
    await tx.select().from(storeTrials).where(eq(storeTrials.storeAccountHash, storeAccountHash)),
  );
  const isSameTrial = trial.userId === event.userId && event.occurredAt < trial.endsAt;
  return isSameTrial ? trial.endsAt : null;
}

/** Returns false when a later event for the same product has already been applied. */
async function storeEntitlement(tx: Transaction, event: BillingEvent): Promise<boolean> {
  const { userId, product, state, expiresAt, occurredAt, seats } = event;
  const storedRows = await tx
    .insert(entitlements)
    .values({ userId, product, state, expiresAt, occurredAt, seats })
    .onConflictDoUpdate({
      target: [entitlements.userId, entitlements.product],
      set: {
        state,
        expiresAt,
        occurredAt,
        seats: sql`coalesce(excluded.seats, ${entitlements.seats})`,
      },
      setWhere: lte(entitlements.occurredAt, occurredAt),
    })
    .returning();
  return storedRows.length > 0;
}

/** The only writer of entitlements. Events may repeat and may arrive in any order. */
export function applyBillingEvent(context: Context, event: BillingEvent): Promise<BillingOutcome> {
  return context.db.transaction(async (tx) => {
    if ((await tx.$count(users, eq(users.id, event.userId))) === 0)
      throw createNotFoundError("user");

    const newEvents = await tx
      .insert(billingEvents)
      .values({ id: event.eventId, userId: event.userId })
      .onConflictDoNothing()
      .returning();
    if (newEvents.length === 0) return "duplicate";

    const expiresAt =
      event.state === "trial" ? await claimTrial(context, tx, event) : event.expiresAt;
    if (expiresAt === null) return "trial_refused";
    if (!(await storeEntitlement(tx, { ...event, expiresAt }))) return "superseded";

    await enqueueJobs(context.jobQueue, tx, enforceRuleLimitsJob, [{ data: {} }]);
    return "applied";
  });
}
