import { and } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { buildCsvExport, MAX_EXPORT_ROW_COUNT, type CsvExport } from "../../lib/csv.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { items } from "../items/tables.ts";
import { checkFilters } from "./check-filters.ts";
import { findMatches } from "./find-matches.ts";
import type { SearchRequest } from "./schemas.ts";
import { buildSearchCondition, loadSearchScopeCondition } from "./search-condition.ts";
import { sortByMatches } from "./search-queries.ts";
import { resolveSearchRange } from "./search-range.ts";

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
  user: Follower,
  { productScope, ...criteria }: SearchRequest,
): Promise<CsvExport> {
  requireFeature(user.tier, "csv_export");
  checkFilters(criteria, user.tier);
  const { range } = resolveSearchRange(criteria, user.tier, context.clock.now());
  const scopeCondition = await loadSearchScopeCondition(context, user, productScope);
  const condition = and(buildSearchCondition(context, criteria, range), scopeCondition);
  const { items: matches } = await findMatches(context.db, condition, criteria, {
    limit: MAX_EXPORT_ROW_COUNT + 1,
  });

  const rows = await context.db
    .select({
      id: items.id,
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
    .from(items)
    .where(
      equalsAny(
        items.id,
        matches.map(({ itemId }) => itemId),
      ),
    );

  const records = sortByMatches(rows, matches).map((row) => ({
    source: row.sourceIds.map((id) => context.sources.get(id)?.name ?? id).join(", "),
    ...row,
    cveIds: row.cveIds.join(" "),
  }));
  return buildCsvExport(CSV_COLUMNS, records);
}
