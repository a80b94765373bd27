import { TransactionRollbackError } from "drizzle-orm";
import { isEqual, limitAsync } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { lockItemWrites, withItemWriteLock } from "./item-lock.ts";

/**
 * More writes would plan concurrently, and delay each statement of the write that holds the lock.
 */
const MAX_CONCURRENT_WRITE_COUNT = 4;

interface PlannedWrite<Inputs, Plan> {
  loadInputs: (executor: Executor) => Promise<Inputs>;
  /** Must depend on `inputs` alone, and not modify them. */
  buildPlan: (inputs: Inputs) => Promise<Plan>;
  /** Runs before the lock is taken, so it may only insert rows that no other write can conflict with. */
  insertNewRows?: (tx: Transaction, plan: Plan) => Promise<void>;
  applyPlan: (tx: Transaction, plan: Plan) => Promise<void>;
}

async function writeOptimistically<Inputs, Plan>(
  { db }: Context,
  { loadInputs, buildPlan, insertNewRows, applyPlan }: PlannedWrite<Inputs, Plan>,
): Promise<Plan> {
  const inputs = await loadInputs(db);
  const plan = await buildPlan(inputs);
  await db.transaction(async (tx) => {
    await insertNewRows?.(tx, plan);
    await lockItemWrites(tx);
    if (!isEqual(await loadInputs(tx), inputs)) tx.rollback();
    await applyPlan(tx, plan);
  });
  return plan;
}

function writeUnderLock<Inputs, Plan>(
  context: Context,
  { loadInputs, buildPlan, insertNewRows, applyPlan }: PlannedWrite<Inputs, Plan>,
): Promise<Plan> {
  return withItemWriteLock(context, async (tx) => {
    const plan = await buildPlan(await loadInputs(tx));
    await insertNewRows?.(tx, plan);
    await applyPlan(tx, plan);
    return plan;
  });
}

async function planAndWrite<Inputs, Plan>(
  context: Context,
  write: PlannedWrite<Inputs, Plan>,
): Promise<Plan> {
  try {
    return await writeOptimistically(context, write);
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
    return writeUnderLock(context, write);
  }
}

/**
 * Takes the item write lock as late as possible, so that batches overlap. If the inputs have changed
 * by then, it rolls back and repeats the whole write under the lock.
 */
export const runPlannedWrite = limitAsync(planAndWrite, MAX_CONCURRENT_WRITE_COUNT);
