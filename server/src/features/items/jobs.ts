import { defineJob } from "../../jobs/job.ts";

/** Applies changed classifier data or source settings to the stored items. */
export const reclassifyItemsJob = defineJob({ name: "reclassify-items", policy: "stately" });

export const pruneStoryCardsJob = defineJob({ name: "prune-story-cards", policy: "stately" });
