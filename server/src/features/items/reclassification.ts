import { addHours } from "date-fns/addHours";
import { and, eq, gte } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { upsertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { DERIVATION_REVISION } from "./derive-item.ts";
import { withItemWriteLock } from "./item-lock.ts";
import { reclassifications } from "./tables.ts";

/** The second pass corrects the rows that old workers wrote during a rolling deploy. */
const PASS_DELAYS_HOURS = [0, 1];

type ProgressRow = typeof reclassifications.$inferSelect;

/** Describes how the stored rows of one table are derived again, without alerts. */
export interface Reclassification {
  subject: ProgressRow["subject"];
  computeVersion(context: Context): string;
  /** Updates some rows that follow `lastId` and returns the last one's id, or null at the end. */
  applyNextBatch(context: Context, tx: Transaction, lastId: string | null): Promise<string | null>;
}

/**
 * Makes this process's version the one to apply; call it when a worker starts. A process of a lower
 * revision only requests the stored version again, because it is about to write outdated rows.
 */
export async function requestVersion(
  context: Context,
  { subject, computeVersion }: Reclassification,
): Promise<void> {
  const processVersion = { version: computeVersion(context), revision: DERIVATION_REVISION };
  await withItemWriteLock(context, async (tx) => {
    const [stored] = await tx
      .select()
      .from(reclassifications)
      .where(eq(reclassifications.subject, subject));
    if (stored?.version === processVersion.version) return;
    const { version, revision } =
      stored && stored.revision > processVersion.revision ? stored : processVersion;
    const start = { requestedAt: context.clock.now(), completedPassCount: 0, lastId: null };
    await upsertRows(
      tx,
      reclassifications,
      ["subject"],
      [{ subject, version, revision, ...start }],
    );
  });
}

/** Makes the last pass over `subject` start again after its delay, unless an earlier one is pending. */
export async function scheduleRepeatPass(
  context: Context,
  subject: ProgressRow["subject"],
): Promise<void> {
  const { completedPassCount } = reclassifications;
  const lastPassIndex = PASS_DELAYS_HOURS.length - 1;
  await withItemWriteLock(context, (tx) =>
    tx
      .update(reclassifications)
      .set({ requestedAt: context.clock.now(), completedPassCount: lastPassIndex, lastId: null })
      .where(and(eq(reclassifications.subject, subject), gte(completedPassCount, lastPassIndex))),
  );
}

function isPassDue(progress: ProgressRow, now: Date): boolean {
  const delayHours = PASS_DELAYS_HOURS[progress.completedPassCount];
  return delayHours !== undefined && addHours(progress.requestedAt, delayHours) <= now;
}

/** Applies the requested version, if this process has it. After `signal` aborts, a run resumes. */
export async function runDuePasses(
  context: Context,
  { subject, computeVersion, applyNextBatch }: Reclassification,
  signal: AbortSignal,
): Promise<void> {
  const version = computeVersion(context);
  const isSubject = eq(reclassifications.subject, subject);

  /** Returns false when no pass of `version` is due. */
  async function advancePass(tx: Transaction): Promise<boolean> {
    const [progress] = await tx.select().from(reclassifications).where(isSubject);
    if (progress?.version !== version || !isPassDue(progress, context.clock.now())) return false;
    const lastId = await applyNextBatch(context, tx, progress.lastId);
    const completedPassCount = progress.completedPassCount + (lastId === null ? 1 : 0);
    await tx.update(reclassifications).set({ lastId, completedPassCount }).where(isSubject);
    return true;
  }

  let hasWork = true;
  while (hasWork && !signal.aborted) hasWork = await withItemWriteLock(context, advancePass);
}
