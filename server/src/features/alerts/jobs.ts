import { defineJob } from "../../jobs/job.ts";
import type { ItemChange } from "../items/item-change.ts";

export const matchItemsJob = defineJob<{ changes: ItemChange[] }>({ name: "match-items" });

/** The handler gives up on a push after 3 retries; the queue's other retries cover its own faults. */
export const deliverPushesJob = defineJob<{ alertIds: string[] }>({
  name: "deliver-pushes",
  retryDelay: 5,
});
