import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { deliverPushesJob, type PushRequest } from "./jobs.ts";
import {
  addToHistory,
  type DueItem,
  getSkipCode,
  planPushes,
  type PushHistory,
} from "./plan-pushes.ts";
import { buildPushPayload } from "./push-payload.ts";
import {
  type DeliveryState,
  loadPushHistories,
  loadDueItems,
  lockPendingPushes,
  saveDeliveryStates,
} from "./push-queries.ts";
import { type Push, sendPushes } from "./send-pushes.ts";
import type { DeliveryReasonCode } from "./tables.ts";

/** A brief failure costs seconds, and the last retry outlasts a 2-minute outage of the relay. */
const RETRY_DELAYS_SECONDS = [5, 35, 80];

interface UserPlan {
  dueItems: DueItem[];
  pushes: (Push & { group: DueItem[] })[];
  history: PushHistory;
}

/** The state of each of one user's alerts, by alert id, after `pushes` were attempted. */
function getDeliveryStates(
  { dueItems, pushes, history }: UserPlan,
  failureCodes: Map<Push, DeliveryReasonCode>,
): [string, DeliveryState][] {
  const sentStates = new Map<DueItem, DeliveryState>();
  for (const { group } of pushes.filter((push) => !failureCodes.has(push))) {
    for (const dueItem of group) {
      addToHistory(history, dueItem.item);
      sentStates.set(dueItem, {
        status: "sent",
        reasonCode: group.length > 1 ? "summarised" : null,
      });
    }
  }

  // An item that the plan left out as a duplicate of a push that then failed shares its failure.
  const pushFailureCodes = pushes.flatMap((push) => failureCodes.get(push) ?? []);
  const failureCode = pushFailureCodes[0] ?? "gateway_error";
  function getUnsentState({ item }: DueItem): DeliveryState {
    const skipCode = getSkipCode(history, item);
    if (skipCode !== null) return { status: "skipped", reasonCode: skipCode };
    if (failureCode === "gateway_error") return { status: "pending", reasonCode: null };
    return { status: "failed", reasonCode: failureCode };
  }

  return dueItems.flatMap((dueItem) => {
    const state = sentStates.get(dueItem) ?? getUnsentState(dueItem);
    return dueItem.alertIds.map((alertId): [string, DeliveryState] => [alertId, state]);
  });
}

async function attemptPushes(
  context: Context,
  tx: Transaction,
  alertIds: string[],
): Promise<Map<string, DeliveryState>> {
  const dueItemsByUserId = await loadDueItems(tx, await lockPendingPushes(tx, alertIds));
  const getHistory = await loadPushHistories(tx, dueItemsByUserId, context.clock.now());
  const plans = Object.entries(dueItemsByUserId).map(([userId, dueItems]): UserPlan => {
    const history = getHistory(userId);
    const pushes = planPushes(dueItems, history).map((group) => ({
      userId,
      group,
      payload: buildPushPayload(group),
    }));
    return { dueItems, pushes, history };
  });

  const allPushes = plans.flatMap(({ pushes }) => pushes);
  const failureCodes = await sendPushes(context, tx, allPushes);
  return new Map(plans.flatMap((plan) => getDeliveryStates(plan, failureCodes)));
}

/** Sends everything that is pending for the users of `alertIds`, and schedules a retry of the rest. */
export async function deliverPushes(
  context: Context,
  { alertIds, failureCount = 0 }: PushRequest,
): Promise<void> {
  await context.db.transaction(async (tx) => {
    const states = await attemptPushes(context, tx, alertIds);
    const pendingIds = alertIds.filter((alertId) => states.get(alertId)?.status === "pending");
    const startAfter = RETRY_DELAYS_SECONDS[failureCount];
    if (startAfter === undefined) {
      for (const id of pendingIds)
        states.set(id, { status: "failed", reasonCode: "gateway_error" });
    } else if (pendingIds.length > 0) {
      const data = { alertIds: pendingIds, failureCount: failureCount + 1 };
      await enqueueJobs(context.jobQueue, tx, deliverPushesJob, [{ data, startAfter }]);
    }
    await saveDeliveryStates(tx, states, context.clock.now());
  });
}
