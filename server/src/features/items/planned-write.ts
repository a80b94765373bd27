import { isEqual, limitAsync } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { withItemWriteLock } from "./item-lock.ts";

/**
 * More writes would plan concurrently, and delay each statement of the write that holds the lock.
 */
const MAX_CONCURRENT_WRITE_COUNT = 3;

interface PlannedWrite<Inputs, Plan> {
  loadInputs: (executor: Executor) => Promise<Inputs>;
  /** Must depend on `inputs` alone, and not modify them. */
  buildPlan: (inputs: Inputs) => Promise<Plan>;
  applyPlan: (tx: Transaction, plan: Plan) => Promise<void>;
}

async function planAndWrite<Inputs, Plan>(
  context: Context,
  { loadInputs, buildPlan, applyPlan }: PlannedWrite<Inputs, Plan>,
): Promise<Plan> {
  const earlyInputs = await loadInputs(context.db);
  const earlyPlan = await buildPlan(earlyInputs);
  return withItemWriteLock(context, async (tx) => {
    const inputs = await loadInputs(tx);
    const plan = isEqual(inputs, earlyInputs) ? earlyPlan : await buildPlan(inputs);
    await applyPlan(tx, plan);
    return plan;
  });
}

/**
 * Plans a write before it takes the item write lock, so that the server plans one batch while the
 * database stores another. It plans again under the lock if the inputs have changed meanwhile.
 */
export const runPlannedWrite = limitAsync(planAndWrite, MAX_CONCURRENT_WRITE_COUNT);
