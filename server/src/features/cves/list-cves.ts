import { eq, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { getCvssSeverity } from "../../lib/severity.ts";
import { epssScores } from "../epss/tables.ts";
import type { CveRecord } from "./cve-record.ts";
import { buildEmptyCve } from "./derive-cve.ts";
import { describeCve } from "./describe-cve.ts";
import { listExploitEvidence } from "./exploit-evidence.ts";
import { loadItemRatings } from "./item-ratings.ts";
import { listKnownNames } from "./known-names.ts";
import { loadMergedRecords } from "./load-records.ts";
import { getAffectedProducts } from "./products.ts";
import { decideRating, type Rating, UNRATED } from "./rating.ts";
import type { Cve } from "./schemas.ts";
import { type CveRow, cves } from "./tables.ts";
import type { Fix } from "./versions/fix.ts";
import { listCveFixes } from "./versions/list-cve-fixes.ts";

interface JoinedCveRow {
  id: string;
  record: CveRow | null;
  epss: typeof epssScores.$inferSelect | null;
}

function toFixRow(fix: Fix): Cve["fixes"][number] {
  return pick(fix, ["productId", "productName", "affectedRange", "fixedVersion"]);
}

function toCve(
  { id, record, epss }: JoinedCveRow,
  mergedRecord: CveRecord | null,
  itemRating: Rating = UNRATED,
): Cve {
  const { cvssScore = null, kev = false } = record ?? {};
  return {
    id,
    description: record?.description || (record?.kevDescription ?? ""),
    publishedAt: record?.publishedAt ?? null,
    isRejected: record?.isRejected ?? false,
    ...decideRating({ cvssScore, kev }, () => itemRating),
    cvssScore,
    cvssSeverity: getCvssSeverity(cvssScore ?? 0),
    cvssVector: record?.cvssVector ?? null,
    cvssVersion: record?.cvssVersion ?? null,
    cvssScorer: record?.cvssScorer ?? null,
    ...describeCve(record ?? buildEmptyCve(id), mergedRecord),
    epss: epss?.score ?? null,
    epssPercentile: epss?.percentile ?? null,
    epssDate: epss?.scoreDate ?? null,
    affectedProducts: record ? getAffectedProducts(record) : [],
    fixes: record ? listCveFixes(record, mergedRecord).map(toFixRow) : [],
    knownAs: listKnownNames(id),
    exploitation: record?.exploitation ?? "none",
    exploitationEvidence: record ? listExploitEvidence(record, mergedRecord) : [],
    products: record?.products ?? [],
    kev,
    kevDateAdded: record?.kevDateAdded ?? null,
    kevDueDate: record?.kevDueDate ?? null,
    kevRequiredAction: record?.kevRequiredAction ?? null,
    kevRansomware: record?.kevRansomware ?? null,
  };
}

/**
 * Returns a range of `cveIds`, worst first: known exploited, then by CVSS, then by EPSS. An id
 * without stored data is returned with empty fields.
 */
export async function listCves(
  executor: Executor,
  cveIds: string[],
  { offset = 0, limit }: { offset?: number; limit: number },
): Promise<Cve[]> {
  if (cveIds.length === 0) return [];
  const requestedId = sql<string>`requested.id`;
  const rows = await executor
    .select({ id: requestedId, record: cves, epss: epssScores })
    .from(sql`unnest(${sql.param(cveIds)}::text[]) as requested(id)`)
    .leftJoin(cves, eq(cves.id, requestedId))
    .leftJoin(epssScores, eq(epssScores.cveId, requestedId))
    .orderBy(
      sql`${cves.kev} is true desc`,
      sql`${cves.cvssScore} desc nulls last`,
      sql`${epssScores.score} desc nulls last`,
      requestedId,
    )
    .offset(offset)
    .limit(limit);
  const unscoredRows = rows.filter(({ record }) => !record?.cvssScore && !record?.isRejected);
  const itemRatings = await loadItemRatings(
    executor,
    unscoredRows.map(({ id }) => id),
  );
  const mergedRecords = await loadMergedRecords(
    executor,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => toCve(row, mergedRecords.get(row.id) ?? null, itemRatings.get(row.id)));
}
