import { sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { ADVISORY_LOCK_KEYS } from "../../db/advisory-locks.ts";
import type { Transaction } from "../../db/database.ts";

/** Takes the lock of `withItemWriteLock` for the rest of `tx`. */
export async function lockItemWrites(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.itemWrites})`);
}

/**
 * Runs `write` in a transaction that excludes every other write to items and CVEs. Without it two
 * sources could duplicate a URL, or an item could miss a CVSS score that commits concurrently.
 * Keep `write` short, and fetch before calling. An EPSS import takes the `epssImports` lock
 * instead; `applyEpssScores` then copies its scores to items under this one.
 */
export function withItemWriteLock<Result>(
  context: Context,
  write: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (tx) => {
    await lockItemWrites(tx);
    return write(tx);
  });
}
