import { setImmediate } from "node:timers/promises";

import { chunk, partition } from "es-toolkit";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { chunkBySize } from "../../lib/chunk-by-size.ts";
import type { ItemChange } from "../items/item-change.ts";
import { getActiveRuleMatcher } from "../rules/active-rules.ts";
import { createAlerts } from "./create-alerts.ts";
import { findFiredRules } from "./find-fired-rules.ts";
import { type AlertRequest, createAlertsJob, PRIORITIES, type Priority } from "./jobs.ts";
import { scheduleEarlyRelease } from "./schedule-pushes.ts";

/** More changes than this in one job are a burst. */
const MAX_IMMEDIATE_CHANGE_COUNT = 20;
/** The process serves requests between ticks. */
const CHANGES_PER_TICK = 50;
const MAX_FIRED_RULES_PER_JOB = 30_000;
/** An import commits in batches. This lets the urgent items of its later batches go first. */
const OTHER_BURST_DELAY_SECONDS = 3;

interface FiringChange {
  change: ItemChange;
  ruleCount: number;
}

async function findFiringChanges(context: Context, changes: ItemChange[]): Promise<FiringChange[]> {
  const matchRules = await getActiveRuleMatcher(context);
  const firingChanges: FiringChange[] = [];
  for (const batch of chunk(changes, CHANGES_PER_TICK)) {
    for (const change of batch) {
      const ruleCount = findFiredRules(context.sources, matchRules, change).length;
      if (ruleCount > 0) firingChanges.push({ change, ruleCount });
    }
    await setImmediate();
  }
  return firingChanges;
}

function buildJobs(
  firingChanges: FiringChange[],
  priority: Priority,
  startAfter: number,
): { data: AlertRequest; priority: Priority; startAfter: number }[] {
  return chunkBySize(firingChanges, ({ ruleCount }) => ruleCount, MAX_FIRED_RULES_PER_JOB).map(
    (batch) => ({
      data: { changes: batch.map(({ change }) => change), priority },
      priority,
      startAfter,
    }),
  );
}

/** Creates the alerts of a few changes at once, and splits a burst into bounded jobs. */
export async function matchItems(context: Context, changes: ItemChange[]): Promise<void> {
  if (changes.length <= MAX_IMMEDIATE_CHANGE_COUNT) {
    return createAlerts(context, { changes, priority: PRIORITIES.immediate });
  }
  const [urgentChanges, otherChanges] = partition(
    await findFiringChanges(context, changes),
    ({ change: { current } }) => current.severity === "critical" || current.kev,
  );
  await enqueueJobs(context.jobQueue, context.db, createAlertsJob, [
    ...buildJobs(urgentChanges, PRIORITIES.urgentBurst, 0),
    ...buildJobs(otherChanges, PRIORITIES.otherBurst, OTHER_BURST_DELAY_SECONDS),
  ]);
  if (urgentChanges.length > 0) await scheduleEarlyRelease(context);
}
