import { and, desc, eq, isNotNull, ne, sql } from "drizzle-orm";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { itemCves, items } from "../items/tables.ts";
import type { Rating } from "./rating.ts";

/**
 * Returns the rating that each of `cveIds` has from the items that name no other CVE. A stated
 * severity comes first, then the estimate for the CVE's own record, then the worst estimate.
 */
export async function loadItemRatings(
  executor: Executor,
  cveIds: string[],
): Promise<Map<string, Rating>> {
  if (cveIds.length === 0) return new Map();
  const rows = await executor
    .selectDistinctOn([itemCves.cveId], {
      cveId: itemCves.cveId,
      rating: { severity: items.severity, severityBasis: items.severityBasis },
    })
    .from(itemCves)
    .innerJoin(items, eq(items.id, itemCves.itemId))
    .where(
      and(
        equalsAny(itemCves.cveId, cveIds),
        sql`cardinality(${items.cveIds}) = 1`,
        eq(items.isHidden, false),
        ne(items.severity, "unknown"),
      ),
    )
    .orderBy(
      itemCves.cveId,
      desc(isNotNull(items.statedSeverity)),
      desc(eq(items.kind, "cve_record")),
      sql`array_position(${sql.param(SEVERITIES)}::text[], ${items.severity})`,
      items.id,
    );
  return new Map(rows.map(({ cveId, rating }) => [cveId, rating]));
}
