import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { toUtcDate } from "../../lib/utc-date.ts";
import { getItemDetail, itemDetailSchema } from "./item-detail.ts";
import { listFeedItems } from "./list-items.ts";
import { items } from "./tables.ts";

export const OFFLINE_ITEM_COUNT = 200;

/** Keeps a response small enough to arrive within the app's timeout on a slow connection. */
const ITEMS_PER_RESPONSE = 40;

const offlineItemSchema = z
  .object({ ...itemDetailSchema.shape, version: z.string() })
  .meta({ id: "OfflineItem" });

export const offlineItemsSchema = z.object({
  versions: z.array(z.string()).describe("The version of each item to keep, newest item first."),
  items: z
    .array(offlineItemSchema)
    .describe(`Up to ${ITEMS_PER_RESPONSE} of the items whose version the caller lacks.`),
});

/** Compares the newest items of Latest with the versions that a device has stored. */
export async function getOfflineItems(
  context: Context,
  storedVersions: string[],
): Promise<z.infer<typeof offlineItemsSchema>> {
  const page = await listFeedItems(context, {
    feedView: "latest",
    severity: [],
    limit: OFFLINE_ITEM_COUNT,
  });
  // The date renews each item daily, because its CVE records can change without changing its row.
  const today = toUtcDate(context.clock.now());
  const rows = await context.db
    .select({
      id: items.id,
      version: sql<string>`left(md5(${items}::text || ${today}), 16)`,
    })
    .from(items)
    .where(
      equalsAny(
        items.id,
        page.items.map(({ id }) => id),
      ),
    )
    .orderBy(sql`${items.publishedAt} desc, ${items.id} desc`);

  const missingRows = rows.filter(({ version }) => !storedVersions.includes(version));
  const offlineItems: z.infer<typeof offlineItemSchema>[] = [];
  // One at a time, so that a first synchronisation does not take the whole connection pool.
  for (const row of missingRows.slice(0, ITEMS_PER_RESPONSE)) {
    offlineItems.push({ ...(await getItemDetail(context, row.id)), version: row.version });
  }
  return { versions: rows.map(({ version }) => version), items: offlineItems };
}
