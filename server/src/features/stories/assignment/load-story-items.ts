import { and, inArray, not, type SQL, sql } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import { equalsAny } from "../../../db/bulk-rows.ts";
import type { Transaction } from "../../../db/database.ts";
import { mapInSlices } from "../../../lib/map-in-slices.ts";
import { stripBoilerplate } from "../../items/boilerplate.ts";
import { itemCves, items } from "../../items/tables.ts";
import { classifyItem, MAX_SUBJECT_CVE_COUNT } from "./classify-item.ts";
import type { StoryItem } from "./story-item.ts";

async function selectStoryItems(
  { sources }: Context,
  tx: Transaction,
  condition: SQL,
): Promise<StoryItem[]> {
  const { id, storyId, kind, sourceId, publishedAt, title, summary, isPromotional } = items;
  const rows = await tx
    .select({
      id,
      storyId,
      kind,
      sourceId,
      publishedAt,
      title,
      summary,
      isPromotional,
      // An advisory can name thousands of CVEs, and one id above the limit is enough to detect
      // that.
      cveIds: sql<string[]>`${items.cveIds}[:${MAX_SUBJECT_CVE_COUNT + 1}]`,
      productId: sql<string | null>`${items.products} -> 0 ->> 'id'`,
    })
    .from(items)
    .where(and(condition, not(items.isHidden)));
  return mapInSlices(rows, (row) => {
    // The backlog is assigned before reclassification has cleaned its summaries.
    const item = row.kind === "article" ? { ...row, summary: stripBoilerplate(row.summary) } : row;
    const source = sources.get(item.sourceId);
    return { ...item, ...classifyItem(item, source), isFirstParty: source?.type !== "industry" };
  });
}

export function loadStoryItems(
  context: Context,
  tx: Transaction,
  itemIds: string[],
): Promise<StoryItem[]> {
  return selectStoryItems(context, tx, equalsAny(items.id, itemIds));
}

/** The other items that name a CVE that one of `storyItems` is about. */
export async function loadRelatedItems(
  context: Context,
  tx: Transaction,
  storyItems: StoryItem[],
): Promise<StoryItem[]> {
  const cveIds = storyItems.flatMap(({ subjectCveIds }) => subjectCveIds);
  if (cveIds.length === 0) return [];
  const ownIds = storyItems.map(({ id }) => id);
  const relatedIds = tx
    .select({ itemId: itemCves.itemId })
    .from(itemCves)
    .where(and(equalsAny(itemCves.cveId, cveIds), not(equalsAny(itemCves.itemId, ownIds))));
  return selectStoryItems(context, tx, inArray(items.id, relatedIds));
}
