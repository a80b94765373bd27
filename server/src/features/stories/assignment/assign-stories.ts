import type { Context } from "../../../context.ts";
import type { Transaction } from "../../../db/database.ts";
import { enqueueJobs } from "../../../jobs/job-queue.ts";
import { getBatchPriority, matchItemsJob } from "../../alerts/jobs.ts";
import type { AssignmentRequest } from "../jobs.ts";
import { groupItems } from "./group-items.ts";
import { withStoryIndex } from "./index-cache.ts";
import { loadRelatedItems, loadStoryItems } from "./load-story-items.ts";
import { saveGrouping } from "./save-grouping.ts";
import type { StoryIndex } from "./story-index.ts";

/** Call it inside `withStoryIndex`. */
export async function assignStories(
  context: Context,
  tx: Transaction,
  index: StoryIndex,
  itemIds: string[],
): Promise<void> {
  const storyItems = await loadStoryItems(context, tx, itemIds);
  const relatedItems = await loadRelatedItems(context, tx, storyItems);
  await saveGrouping(context, tx, index, await groupItems(index, storyItems, relatedItems));
}

export function assignAndMatchItems(
  context: Context,
  { itemIds, changes }: AssignmentRequest,
): Promise<void> {
  return withStoryIndex(context, async (tx, index) => {
    await assignStories(context, tx, index, itemIds);
    if (changes.length === 0) return;
    const request = { data: { changes }, priority: getBatchPriority(changes) };
    await enqueueJobs(context.jobQueue, tx, matchItemsJob, [request]);
  });
}
