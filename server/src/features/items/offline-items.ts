import { hash } from "node:crypto";

import { sql } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { toUtcDate } from "../../lib/utc-date.ts";
import { listLatestCards } from "./cards/list-cards.ts";
import { getItemDetail, itemDetailSchema } from "./item-detail.ts";
import { listFeedItems } from "./list-items.ts";
import { items } from "./tables.ts";

const STORY_COUNT = 200;

/**
 * Most exploited stories have an article as lead item, so the Exploited view needs additional
 * listings.
 */
const KEV_LISTING_COUNT = 30;

export const OFFLINE_ITEM_COUNT = STORY_COUNT + KEV_LISTING_COUNT;

/** Keeps a response small enough to arrive within the app's timeout on a slow connection. */
const ITEMS_PER_RESPONSE = 40;

const offlineItemSchema = z
  .object({ ...itemDetailSchema.shape, version: z.string() })
  .meta({ id: "OfflineItem" });

export const offlineItemsSchema = z.object({
  versions: z
    .array(z.string())
    .describe("The version of each item to keep: the cards of Latest, then other KEV listings."),
  items: z
    .array(offlineItemSchema)
    .describe(`Up to ${ITEMS_PER_RESPONSE} of the items whose version the caller lacks.`),
});

async function listItemVersions(context: Context): Promise<{ id: string; version: string }[]> {
  const pages = await Promise.all([
    listLatestCards(context, { severity: [], limit: STORY_COUNT }),
    listFeedItems(context, { feedView: "exploited", severity: [], limit: KEV_LISTING_COUNT }),
  ]);
  const summaries = uniqBy(
    pages.flatMap((page) => page.items),
    ({ id }) => id,
  );
  const itemIds = summaries.map(({ id }) => id);
  const rows = await context.db
    .select({ id: items.id, rowHash: sql<string>`md5(${items}::text)` })
    .from(items)
    .where(equalsAny(items.id, itemIds));
  const rowHashes = new Map(rows.map(({ id, rowHash }) => [id, rowHash]));
  // The date makes each item's version change daily, because its CVE records can change without
  // changing its row.
  const today = toUtcDate(context.clock.now());
  return summaries.map(({ id, story }) => ({
    id,
    version: hash("md5", JSON.stringify([rowHashes.get(id), story, today])).slice(0, 16),
  }));
}

/** Compares the newest stories and KEV listings with the versions that a device has stored. */
export async function getOfflineItems(
  context: Context,
  storedVersions: string[],
): Promise<z.infer<typeof offlineItemsSchema>> {
  const rows = await listItemVersions(context);
  const missingRows = rows.filter(({ version }) => !storedVersions.includes(version));
  const offlineItems: z.infer<typeof offlineItemSchema>[] = [];
  // One at a time, so that a first synchronisation does not occupy the whole connection pool.
  for (const row of missingRows.slice(0, ITEMS_PER_RESPONSE)) {
    offlineItems.push({ ...(await getItemDetail(context, row.id)), version: row.version });
  }
  return { versions: rows.map(({ version }) => version), items: offlineItems };
}
