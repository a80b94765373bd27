import { subDays } from "date-fns/subDays";
import { inArray, lt } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import { storyBacklog, storyDocuments } from "../tables.ts";
import { assignStories } from "./assign-stories.ts";
import { withStoryIndex } from "./index-cache.ts";

const DOCUMENT_RETENTION_DAYS = 14;

/** A new item waits for at most one such batch. */
const BACKLOG_BATCH_SIZE = 250;

/** Returns the number of items that it assigned. */
function assignBacklogBatch(context: Context): Promise<number> {
  return withStoryIndex(context, async (tx, index) => {
    const oldestIds = tx
      .select({ itemId: storyBacklog.itemId })
      .from(storyBacklog)
      .orderBy(storyBacklog.publishedAt)
      .limit(BACKLOG_BATCH_SIZE);
    const rows = await tx
      .delete(storyBacklog)
      .where(inArray(storyBacklog.itemId, oldestIds))
      .returning();
    const itemIds = rows.map(({ itemId }) => itemId);
    await assignStories(context, tx, index, itemIds);
    return itemIds.length;
  });
}

export async function maintainStories(context: Context, signal: AbortSignal): Promise<void> {
  const retentionStart = subDays(context.clock.now(), DOCUMENT_RETENTION_DAYS);
  await context.db.delete(storyDocuments).where(lt(storyDocuments.savedAt, retentionStart));
  // The last batch is empty, and therefore reloads the index before a new item needs it.
  while ((await assignBacklogBatch(context)) > 0) signal.throwIfAborted();
}
