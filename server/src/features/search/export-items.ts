import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { buildCsvExport, MAX_EXPORT_ROW_COUNT, type CsvExport } from "../../lib/csv.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import type { Tier } from "../entitlements/tier-limits.ts";
import { items } from "../items/tables.ts";
import { checkFilters } from "./check-filters.ts";
import type { SearchCriteria } from "./schemas.ts";
import { buildSearchCondition } from "./search-condition.ts";
import { getSortOrder } from "./search-queries.ts";
import { resolveSearchRange } from "./search-range.ts";
import { searchDocuments } from "./tables.ts";

const CSV_COLUMNS = [
  "publishedAt",
  "severity",
  "title",
  "source",
  "cveIds",
  "cvss",
  "epss",
  "kev",
  "url",
] as const;

/** Returns the first 5,000 results of a search, in its order. */
export async function exportItems(
  context: Context,
  tier: Tier,
  criteria: SearchCriteria,
): Promise<CsvExport> {
  requireFeature(tier, "csv_export");
  checkFilters(criteria, tier);
  const { range } = resolveSearchRange(criteria, tier, context.clock.now());

  const rows = await context.db
    .select({
      publishedAt: items.publishedAt,
      severity: items.severity,
      title: items.title,
      sourceIds: items.sourceIds,
      cveIds: items.cveIds,
      cvss: items.cvssScore,
      epss: items.epss,
      kev: items.kev,
      url: items.url,
    })
    .from(searchDocuments)
    .innerJoin(items, eq(items.id, searchDocuments.itemId))
    .where(buildSearchCondition(context, criteria, range))
    .orderBy(...getSortOrder(criteria.sort))
    .limit(MAX_EXPORT_ROW_COUNT + 1);

  const records = rows.map((row) => ({
    source: row.sourceIds.map((id) => context.sources.get(id)?.name ?? id).join(", "),
    ...row,
    cveIds: row.cveIds.join(" "),
  }));
  return buildCsvExport(CSV_COLUMNS, records);
}
