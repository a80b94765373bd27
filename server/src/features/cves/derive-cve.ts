import { getTableColumns } from "drizzle-orm";
import { mapValues, pick } from "es-toolkit";

import { cleanText } from "../../lib/plain-text.ts";
import { mergeProducts } from "../products/merge-products.ts";
import type { ResolvedProduct } from "../products/resolve-product.ts";
import type { CveRecord } from "./cve-record.ts";
import { deriveProducts } from "./derive-products.ts";
import { listExploitEvidence } from "./exploit-evidence.ts";
import { buildHeadline } from "./headline/build-headline.ts";
import { selectHeadlineProduct } from "./headline/product-label.ts";
import { isWordPressExtension, readProducts, readStatedProducts } from "./read-products.ts";
import { selectScore } from "./select-score.ts";
import { type CveRow, cves } from "./tables.ts";
import { findOnlyFixedVersion } from "./versions/only-fix.ts";
import { selectWeaknessId } from "./weaknesses.ts";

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
  /**
   * The row with its current KEV columns. Without `record`, the columns derived from a record are
   * kept.
   */
  cve: CveRow;
  record: CveRecord | null;
  /** Keeps the stored `fixedVersion`, which takes as long to compute as all the other columns. */
  defersFixes?: boolean;
}

/** Builds the row of a CVE that has no stored data. */
export function buildEmptyCve(id: string): CveRow {
  return { ...(COLUMN_DEFAULTS as CveRow), id };
}

function deriveRecordColumns(
  cve: CveRow,
  record: CveRecord,
  products: ResolvedProduct[],
): Partial<CveRow> {
  const description = cleanText(record.description);
  const weaknessId = selectWeaknessId([...record.weaknessIds, ...cve.kevWeaknessIds]);
  const statedProducts = readStatedProducts(record);
  const affectedProducts = readProducts(record, statedProducts, description);
  const keepsNvdColumns = cve.isAwaitingNvdCopy && cve.cvssScore !== null && !record.isRejected;
  return {
    description,
    headline: buildHeadline({
      title: record.title,
      description: record.description,
      weaknessId,
      product: selectHeadlineProduct(products, statedProducts[0] ?? affectedProducts[0]),
      packageName: record.affected.find(({ packageName }) => packageName)?.packageName,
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

/** Computes every derived column of a CVE from its inputs. No other function derives them. */
export function deriveCve({ cve, record, defersFixes }: CveInputs): CveRow {
  const products = deriveProducts(cve, record);
  const row = { ...cve, ...(record && deriveRecordColumns(cve, record, products)) };
  return {
    ...row,
    fixedVersion: defersFixes ? cve.fixedVersion : findOnlyFixedVersion(row, record),
    exploitation: listExploitEvidence(cve, record)[0]?.level ?? "none",
    products: mergeProducts(products).map(({ id, name, vendor }) => ({ id, name, vendor })),
  };
}
