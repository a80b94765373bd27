import { defineJob } from "../../jobs/job.ts";
import type { ItemChange } from "../items/item-change.ts";

export const matchItemsJob = defineJob<{ changes: ItemChange[] }>({ name: "match-items" });

export interface PushRequest {
  alertIds: string[];
  /** How many earlier attempts the gateway failed. The default is 0. */
  failureCount?: number;
}

/** The handler schedules the gateway's retries, so a crash or a database fault uses none of them. */
export const deliverPushesJob = defineJob<PushRequest>({ name: "deliver-pushes" });
