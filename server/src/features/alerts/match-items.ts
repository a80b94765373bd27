import { partition } from "es-toolkit";

import type { Context } from "../../context.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { chunkBySize } from "../../lib/chunk-by-size.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import type { ItemChange } from "../items/item-change.ts";
import { type ActiveRule, getActiveRuleMatcher } from "../rules/active-rules.ts";
import { createAlerts, createFirstAlerts } from "./create-alerts.ts";
import { listEscalationCandidates } from "./find-escalated-rules.ts";
import { findFiredRules, type FiredRule } from "./find-fired-rules.ts";
import { type AlertRequest, createAlertsJob, isBurst, PRIORITIES, type Priority } from "./jobs.ts";
import { scheduleRelease } from "./schedule-pushes.ts";

/** Each job validates the rule cache, which costs as much as inserting thousands of alerts. */
const MAX_FIRED_RULES_PER_JOB = 100_000;
/**
 * An import commits in batches. These delays allow the first pushes of its later batches to be sent
 * first.
 */
const URGENT_BURST_DELAY_SECONDS = 7;
const OTHER_BURST_DELAY_SECONDS = 10;

interface FiringChange {
  change: ItemChange;
  ruleCount: number;
}

interface BurstMatches {
  firingChanges: FiringChange[];
  /** The first urgent item that fires each rule, in the order of the changes. */
  firstFiredRules: FiredRule[];
}

function isUrgent({ current }: ItemChange): boolean {
  return current.severity === "critical" || current.kev;
}

async function matchBurst(context: Context, changes: ItemChange[]): Promise<BurstMatches> {
  const matchRules = await getActiveRuleMatcher(context);
  const firstFiredRules = new Map<ActiveRule, FiredRule>();
  const countedChanges = await mapInSlices(changes, (change) => {
    const firedRules = findFiredRules(context.sources, matchRules, change);
    for (const firedRule of isUrgent(change) ? firedRules : []) {
      if (!firstFiredRules.has(firedRule.rule)) firstFiredRules.set(firedRule.rule, firedRule);
    }
    return {
      change,
      ruleCount: firedRules.length + listEscalationCandidates(matchRules, change).length,
    };
  });
  return {
    firingChanges: countedChanges.filter(({ ruleCount }) => ruleCount > 0),
    firstFiredRules: [...firstFiredRules.values()],
  };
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

/** Creates the alerts of a few changes immediately, and splits a burst into bounded jobs. */
export async function matchItems(context: Context, changes: ItemChange[]): Promise<void> {
  if (!isBurst(changes)) {
    return createAlerts(context, { changes, priority: PRIORITIES.immediate });
  }
  const kevFirstChanges = partition(changes, ({ current }) => current.kev).flat();
  const { firingChanges, firstFiredRules } = await matchBurst(context, kevFirstChanges);
  const [urgentChanges, otherChanges] = partition(firingChanges, ({ change }) => isUrgent(change));
  if (urgentChanges.length > 0) await createFirstAlerts(context, firstFiredRules);
  await enqueueJobs(context.jobQueue, context.db, createAlertsJob, [
    ...buildJobs(urgentChanges, PRIORITIES.urgentBurst, URGENT_BURST_DELAY_SECONDS),
    ...buildJobs(otherChanges, PRIORITIES.otherBurst, OTHER_BURST_DELAY_SECONDS),
  ]);
  if (urgentChanges.length > 0) await scheduleRelease(context, context.db, PRIORITIES.urgentBurst);
}
