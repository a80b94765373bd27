import { defineJob } from "../../jobs/job.ts";
import type { ItemChange } from "../items/item-change.ts";

export interface AssignmentRequest {
  itemIds: string[];
  /** Passed on to `matchItemsJob`, so that alerts see the assigned stories. */
  changes: ItemChange[];
}

export const assignStoriesJob = defineJob<AssignmentRequest>({ name: "assign-stories" });

/** Assigns the items in `storyBacklog`, and deletes expired documents. */
export const maintainStoriesJob = defineJob({ name: "maintain-stories", policy: "stately" });
