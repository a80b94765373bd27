import { getTableColumns } from "drizzle-orm";
import { mapValues, pick } from "es-toolkit";

import { cleanText } from "../../lib/plain-text.ts";
import { buildHeadline } from "./build-headline.ts";
import type { CveRecord } from "./cve-record.ts";
import { deriveProducts } from "./derive-products.ts";
import { listExploitEvidence } from "./exploit-evidence.ts";
import { isWordPressExtension, readProducts, readStatedProducts } from "./read-products.ts";
import { selectScore } from "./select-score.ts";
import { type CveRow, cves } from "./tables.ts";
import { getWeaknessName } from "./weaknesses.ts";

const COLUMN_DEFAULTS = mapValues(getTableColumns(cves), (column) => column.default ?? null);

/** The columns that a record from the CVE List alone would make less complete. */
const NVD_COLUMN_NAMES = [
  "cvssScore",
  "cvssVector",
  "cvssVersion",
  "cvssScorer",
  "affectedProducts",
] as const;

export interface CveInputs {
  /** The row with its current KEV columns. Without `record`, it keeps what a record would give. */
  cve: CveRow;
  record: CveRecord | null;
}

/** The row of a CVE that nothing is known about. */
export function buildEmptyCve(id: string): CveRow {
  return { ...(COLUMN_DEFAULTS as CveRow), id };
}

function selectWeaknessId({ weaknessIds }: CveRecord): string | null {
  return weaknessIds.find((id) => getWeaknessName(id) !== null) ?? weaknessIds[0] ?? null;
}

function deriveRecordColumns(cve: CveRow, record: CveRecord): Partial<CveRow> {
  const description = cleanText(record.description);
  const weaknessId = selectWeaknessId(record);
  const statedProducts = readStatedProducts(record);
  const affectedProducts = readProducts(record, statedProducts, description);
  const keepsNvdColumns = cve.isAwaitingNvdCopy && cve.cvssScore !== null && !record.isRejected;
  return {
    description,
    headline: buildHeadline({
      rawDescription: record.description,
      weaknessId,
      // The author lists the flawed product first; CPEs add whatever bundles it.
      products: statedProducts.length > 0 ? statedProducts : affectedProducts,
      isWordPressExtension: isWordPressExtension(record),
    }),
    isRejected: record.isRejected,
    ...selectScore(record),
    weaknessId,
    affectedProducts,
    publishedAt: record.publishedAt === null ? null : new Date(record.publishedAt),
    ...(keepsNvdColumns && pick(cve, NVD_COLUMN_NAMES)),
  };
}

/**
 * Computes every column that follows from a CVE's inputs. It is the only place that does, whichever
 * input changed.
 */
export function deriveCve({ cve, record }: CveInputs): CveRow {
  return {
    ...cve,
    ...(record && deriveRecordColumns(cve, record)),
    exploitation: listExploitEvidence(cve, record)[0]?.level ?? "none",
    products: deriveProducts(cve, record),
  };
}
