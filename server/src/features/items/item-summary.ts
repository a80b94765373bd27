import { z } from "zod";

import type { Context } from "../../context.ts";
import { exploitationSchema } from "../../lib/exploitation.ts";
import { severitySchema } from "../../lib/severity.ts";
import { toUtcDate } from "../../lib/utc-date.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { allProductIdsSchema, productRefsSchema } from "../products/schemas.ts";
import { storySchema } from "./cards/schemas.ts";
import { ITEM_KINDS } from "./entry.ts";
import { type ItemRow, items } from "./tables.ts";

/** An item as every list shows it. */
export const itemSummarySchema = z
  .object({
    id: z.string(),
    storyId: z.string().describe("It can change while the item is new."),
    story: storySchema
      .nullable()
      .describe("Set in Latest, My products, the briefing and item detail."),
    kind: z.enum(ITEM_KINDS),
    isPromotional: z.boolean(),
    sourceId: z.string(),
    sources: z.array(z.object({ id: z.string(), name: z.string() })),
    title: z.string(),
    headline: z.string().nullable().describe("`title` without `titleCveId`, when that is set."),
    titleCveId: z.string().nullable().describe("The CVE id that the server appended to `title`."),
    summary: z.string(),
    url: z.string(),
    publishedAt: z.date(),
    publishedDate: z
      .string()
      .nullable()
      .describe("The source's calendar date, when it gave no time. Show it in every time zone."),
    fetchedAt: z.date(),
    severity: severitySchema,
    tags: z.array(z.string()),
    cveIds: z.array(z.string()),
    products: productRefsSchema,
    productIds: allProductIdsSchema,
    frameworks: z.array(z.string()),
    frameworkNames: z.array(z.string()).describe("The short name of each of `frameworks`."),
    fixedVersion: z
      .string()
      .nullable()
      .describe("Null unless the item has one CVE, and that states exactly one fixed version."),
    exploitation: exploitationSchema,
    kev: z.boolean(),
    kevDueDates: z.array(z.string()).describe("The due dates of the item's CVEs, ascending."),
    kevDueDate: z
      .string()
      .nullable()
      .describe("The first of `kevDueDates` that has not passed in UTC, else the last."),
    cvssScore: z.number().nullable().describe("The highest base score among the item's CVEs."),
    epss: z.number().nullable().describe("The highest probability among the item's CVEs, 0 to 1."),
    epssChange: z
      .object({ previousScore: z.number(), score: z.number(), scoreDate: z.string() })
      .nullable()
      .describe("The rise that an `epss_increase` item reports."),
  })
  .meta({ id: "ItemSummary" });

export type ItemSummary = z.infer<typeof itemSummarySchema>;

export const itemSummaryColumns = {
  id: items.id,
  storyId: items.storyId,
  kind: items.kind,
  isPromotional: items.isPromotional,
  sourceId: items.sourceId,
  sourceIds: items.sourceIds,
  title: items.title,
  headline: items.headline,
  summary: items.summary,
  url: items.url,
  publishedAt: items.publishedAt,
  publishedDate: items.publishedDate,
  fetchedAt: items.fetchedAt,
  severity: items.severity,
  tags: items.tags,
  cveIds: items.cveIds,
  products: items.products,
  frameworks: items.frameworks,
  fixedVersion: items.fixedVersion,
  exploitation: items.exploitation,
  kev: items.kev,
  kevDueDates: items.kevDueDates,
  cvssScore: items.cvssScore,
  epss: items.epss,
  epssChange: items.epssChange,
};

export type ItemSummaryRow = Pick<ItemRow, keyof typeof itemSummaryColumns>;

function selectDueDate(dueDates: string[], now: Date): string | null {
  return dueDates.find((dueDate) => dueDate >= toUtcDate(now)) ?? dueDates.at(-1) ?? null;
}

function toSourceRef(context: Context, id: string): ItemSummary["sources"][number] {
  const source = context.sources.get(id);
  return { id, name: source?.shortName ?? source?.name ?? id };
}

export function toItemSummary(context: Context, row: ItemSummaryRow): ItemSummary {
  const sources = row.sourceIds.map((id) => toSourceRef(context, id));
  const frameworkNames = row.frameworks.map(
    (id) => FRAMEWORKS.find((framework) => framework.id === id)?.shortName ?? id,
  );
  const titleCveId = row.headline === null ? null : (row.cveIds[0] ?? null);
  const kevDueDate = selectDueDate(row.kevDueDates, context.clock.now());
  const productIds = row.products.map(({ id }) => id);
  // V8 is several times slower when new keys follow a leading spread.
  return { story: null, sources, frameworkNames, titleCveId, productIds, ...row, kevDueDate };
}
