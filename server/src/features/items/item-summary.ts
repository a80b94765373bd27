import { z } from "zod";

import type { Context } from "../../context.ts";
import { severitySchema } from "../../lib/severity.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { ITEM_KINDS } from "./entry.ts";
import { type ItemRow, items } from "./tables.ts";

/** An item as every list shows it. */
export const itemSummarySchema = z
  .object({
    id: z.string(),
    kind: z.enum(ITEM_KINDS),
    sourceId: z.string(),
    sources: z.array(z.object({ id: z.string(), name: z.string() })),
    title: z.string(),
    summary: z.string(),
    url: z.string(),
    publishedAt: z.date(),
    fetchedAt: z.date(),
    severity: severitySchema,
    tags: z.array(z.string()),
    cveIds: z.array(z.string()),
    frameworks: z.array(z.string()),
    frameworkNames: z.array(z.string()).describe("The short name of each of `frameworks`."),
    kev: z.boolean(),
    kevDueDate: z.string().nullable(),
    cvssScore: z.number().nullable().describe("The highest base score among the item's CVEs."),
    epss: z.number().nullable().describe("The highest probability among the item's CVEs, 0 to 1."),
  })
  .meta({ id: "ItemSummary" });

export type ItemSummary = z.infer<typeof itemSummarySchema>;

export const itemSummaryColumns = {
  id: items.id,
  kind: items.kind,
  sourceId: items.sourceId,
  sourceIds: items.sourceIds,
  title: items.title,
  summary: items.summary,
  url: items.url,
  publishedAt: items.publishedAt,
  fetchedAt: items.fetchedAt,
  severity: items.severity,
  tags: items.tags,
  cveIds: items.cveIds,
  frameworks: items.frameworks,
  kev: items.kev,
  kevDueDate: items.kevDueDate,
  cvssScore: items.cvssScore,
  epss: items.epss,
};

export type ItemSummaryRow = Pick<ItemRow, keyof typeof itemSummaryColumns>;

export function toItemSummary(context: Context, row: ItemSummaryRow): ItemSummary {
  const sources = row.sourceIds.map((id) => {
    const source = context.sources.get(id);
    return { id, name: source?.shortName ?? source?.name ?? id };
  });
  const frameworkNames = row.frameworks.map(
    (id) => FRAMEWORKS.find((framework) => framework.id === id)?.shortName ?? id,
  );
  // V8 is several times slower when new keys follow a leading spread.
  return { sources, frameworkNames, ...row };
}
