import { randomUUID } from "node:crypto";

import { upsertRows } from "../src/db/bulk-rows.ts";
import { getOnlyRow } from "../src/db/database.ts";
import { refreshStories } from "../src/features/items/cards/refresh-stories.ts";
import type { Entry } from "../src/features/items/entry.ts";
import { indexItems } from "../src/features/items/index-items.ts";
import type { ItemChange } from "../src/features/items/item-change.ts";
import { withItemWriteLock } from "../src/features/items/item-lock.ts";
import { storeEntries } from "../src/features/items/store-entries.ts";
import { itemCves, items } from "../src/features/items/tables.ts";
import { assignStoriesJob } from "../src/features/stories/jobs.ts";
import type { TestServer } from "./test-server.ts";

/** Inserts an item row as given, without the pipeline's merging, classification or matching. */
export async function insertItem(
  { context }: TestServer,
  fields: Partial<typeof items.$inferInsert> = {},
) {
  const id = randomUUID();
  const sourceId = fields.sourceId ?? "news";
  const rows = await context.db
    .insert(items)
    .values({
      id,
      storyId: fields.id ?? id,
      kind: "article",
      sourceId,
      sourceIds: [sourceId],
      title: "Gateway firmware update released",
      summary: "",
      url: `https://news.example/${id}`,
      contentHash: id,
      publishedAt: context.clock.now(),
      fetchedAt: context.clock.now(),
      severity: "unknown",
      feedViews: fields.isHidden ? [] : ["latest"],
      ...fields,
    })
    .returning();
  await indexItems(context.db, rows, context.clock.now());
  const item = getOnlyRow(rows);
  await withItemWriteLock(context, (tx) => refreshStories(context, tx, [item.storyId]));
  const links = item.cveIds.map((cveId) => ({ cveId, itemId: item.id }));
  await upsertRows(context.db, itemCves, ["cveId", "itemId"], links);
  return item;
}

/** By default every entry is a different article, dated at its fetch time. */
export function buildEntry(fields: Partial<Entry> = {}): Entry {
  const externalId = fields.externalId ?? randomUUID();
  return {
    externalId,
    kind: "article",
    title: "Gateway firmware update released",
    summary: `Article ${externalId}.`,
    url: `https://news.example/${externalId}`,
    publishedAt: null,
    cveIds: [],
    statedSeverity: null,
    ...fields,
  };
}

/** Stores entries through the real pipeline. Call `server.runJobs()` to match them to rules. */
export function storeTestEntries(
  { context }: TestServer,
  entries: Partial<Entry>[],
  { sourceId = "news", shouldAlert = true } = {},
) {
  return storeEntries(context, context.sources.get(sourceId)!, entries.map(buildEntry), {
    shouldAlert,
  });
}

/** Every stored item, hidden ones included, by title. */
export function listStoredItems({ context }: TestServer) {
  return context.db.select().from(items).orderBy(items.title);
}

/** Removes the queued assignment jobs and returns the changes that they carry for matching. */
export async function takeItemChanges({ context }: TestServer) {
  const jobs = await context.jobQueue.fetch<{ changes: ItemChange[] }>(assignStoriesJob.name, {
    batchSize: 100,
  });
  return jobs.flatMap((job) => job.data.changes);
}
