import type { Context } from "../../../context.ts";
import type { Transaction } from "../../../db/database.ts";
import { enqueueJobs } from "../../../jobs/job-queue.ts";
import { getBatchPriority, matchItemsJob, PRIORITIES } from "../../alerts/jobs.ts";
import type { ItemChange } from "../../items/item-change.ts";
import { type AssignmentRequest, assignStoriesJob } from "../jobs.ts";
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

async function enqueueMatching(
  context: Context,
  tx: Transaction,
  changes: ItemChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const request = { data: { changes }, priority: getBatchPriority(changes) };
  await enqueueJobs(context.jobQueue, tx, matchItemsJob, [request]);
}

/** A failed assignment must not delay alerts, so it is retried in a job without `changes`. */
export async function assignAndMatchItems(
  context: Context,
  { itemIds, changes }: AssignmentRequest,
): Promise<void> {
  try {
    await withStoryIndex(context, async (tx, index) => {
      await assignStories(context, tx, index, itemIds);
      await enqueueMatching(context, tx, changes);
    });
  } catch (error) {
    if (changes.length === 0) throw error;
    context.logger.error({ error }, "Story assignment failed; matching continues without it");
    await context.db.transaction(async (tx) => {
      await enqueueMatching(context, tx, changes);
      const retry = { data: { itemIds, changes: [] }, priority: PRIORITIES.otherBurst };
      await enqueueJobs(context.jobQueue, tx, assignStoriesJob, [retry]);
    });
  }
}
