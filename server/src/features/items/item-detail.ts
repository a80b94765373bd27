import { desc, eq } from "drizzle-orm";
import { uniq } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { decodeCursor, encodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { listCves } from "../cves/list-cves.ts";
import { type Cve, cveSchema } from "../cves/schemas.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { frameworkMatchSchema } from "../frameworks/schemas.ts";
import { sourceTypeSchema } from "../sources/source-definition.ts";
import { findStory } from "./cards/card-summary.ts";
import { feedViewSchema } from "./feed-views.ts";
import { itemSummarySchema, toItemSummary } from "./item-summary.ts";
import { listItemsForCves } from "./list-items.ts";
import { itemEntries, type ItemRow, items } from "./tables.ts";

const DETAIL_CVE_COUNT = 5;
const RELATED_ITEM_COUNT = 10;

export const itemDetailSchema = z
  .object({
    ...itemSummarySchema.shape,
    sources: z.array(z.object({ id: z.string(), name: z.string(), url: z.string() })),
    severityBasis: z.string().describe("One line that says why the item has its severity."),
    isHidden: z.boolean().describe("Its CVE was rejected or its KEV listing withdrawn."),
    frameworkMatches: z.array(
      z
        .object({ ...frameworkMatchSchema.shape, name: z.string() })
        .meta({ id: "NamedFrameworkMatch" }),
    ),
    cves: z.array(cveSchema).describe(`The worst ${DETAIL_CVE_COUNT} of the item's CVEs.`),
    cveCount: z.int(),
    cvesNextCursor: z.string().nullable().describe("Continues `cves` at `/items/{id}/cves`."),
    relatedItems: z
      .array(itemSummarySchema)
      .describe("The newest items of other stories that share a CVE."),
    feedViews: z.array(feedViewSchema),
    sourceTypes: z.array(sourceTypeSchema),
    productNames: z.array(z.string()),
  })
  .meta({ id: "ItemDetail" });

export type ItemDetail = z.infer<typeof itemDetailSchema>;

/** A hidden item is found too, because an alert that was sent earlier links to it. */
export async function getItem(context: Context, itemId: string): Promise<ItemRow> {
  const [item] = await context.db.select().from(items).where(eq(items.id, itemId));
  if (item === undefined) throw createNotFoundError("item");
  return item;
}

export async function listItemCves(
  context: Context,
  { cveIds }: ItemRow,
  { cursor, limit }: PageQuery,
): Promise<Page<Cve>> {
  const [offset] = decodeCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
  const nextOffset = offset + limit;
  return {
    items: await listCves(context.db, cveIds, { offset, limit }),
    nextCursor: nextOffset < cveIds.length ? encodeCursor([nextOffset]) : null,
  };
}

export async function getItemDetail(context: Context, itemId: string): Promise<ItemDetail> {
  const item = await getItem(context, itemId);
  const [story, cvePage, relatedPage, links] = await Promise.all([
    findStory(context, item.storyId),
    listItemCves(context, item, { limit: DETAIL_CVE_COUNT }),
    listItemsForCves(context, item.cveIds, {
      limit: RELATED_ITEM_COUNT,
      excludedStoryId: item.storyId,
    }),
    context.db
      .select({ sourceId: itemEntries.sourceId, url: itemEntries.url })
      .from(itemEntries)
      .where(eq(itemEntries.itemId, itemId))
      .orderBy(desc(itemEntries.isPrimary)),
  ]);
  const summary = toItemSummary(context, item);

  return {
    ...summary,
    story,
    sources: summary.sources.map((source) => ({
      ...source,
      url: links.find((link) => link.sourceId === source.id)?.url ?? item.url,
    })),
    severityBasis: item.severityBasis,
    isHidden: item.isHidden,
    frameworkMatches: item.frameworkMatches.map((match) => ({
      ...match,
      name: FRAMEWORKS.find(({ id }) => id === match.id)?.name ?? match.id,
    })),
    cves: cvePage.items,
    cveCount: item.cveIds.length,
    cvesNextCursor: cvePage.nextCursor,
    relatedItems: relatedPage.items,
    feedViews: item.feedViews,
    sourceTypes: uniq(item.sourceIds.flatMap((id) => context.sources.get(id)?.type ?? [])),
    productNames: item.productNames,
  };
}
