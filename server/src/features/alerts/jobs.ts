import { defineJob } from "../../jobs/job.ts";
import type { ItemChange } from "../items/item-change.ts";

/** pg-boss runs the highest priority first. A burst uses the two lower values. */
export const PRIORITIES = { immediate: 2, urgentBurst: 1, otherBurst: 0 } as const;

export type Priority = (typeof PRIORITIES)[keyof typeof PRIORITIES];

const MAX_IMMEDIATE_CHANGE_COUNT = 20;

export function isBurst(changes: ItemChange[]): boolean {
  return changes.length > MAX_IMMEDIATE_CHANGE_COUNT;
}

export function getBatchPriority(changes: ItemChange[]): Priority {
  return isBurst(changes) ? PRIORITIES.otherBurst : PRIORITIES.immediate;
}

export const matchItemsJob = defineJob<{ changes: ItemChange[] }>({ name: "match-items" });

export interface AlertRequest {
  changes: ItemChange[];
  priority: Priority;
}

/** A part of a burst, or a repeat. It has its own queue, so that it never delays `match-items`. */
export const createAlertsJob = defineJob<AlertRequest>({ name: "create-alerts" });

export interface ReleaseRequest {
  priority: Priority;
}

export const releasePushesJob = defineJob<ReleaseRequest>({ name: "release-pushes" });

export interface PushRequest {
  alertIds: string[];
  /** The default is `immediate`. */
  priority?: Priority;
  /** The alerts were held in quiet hours, so each user gets one push for all of them. */
  isQuietHoursSummary?: boolean;
}

/** The retries start after 15 to 30, 30 to 60 and 60 to 120 seconds. */
export const deliverPushesJob = defineJob<PushRequest>({
  name: "deliver-pushes",
  retryDelay: 15,
  retryDelayMax: 120,
});

export const endQuietHoursJob = defineJob({ name: "end-quiet-hours", policy: "stately" });

export const pruneAlertsJob = defineJob({ name: "prune-alerts", policy: "stately" });
