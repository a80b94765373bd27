import { sortBy } from "es-toolkit";

import type { Cve, CveFollow } from "@/lib/api/types";

export type FixRow = Cve["fixes"][number] & {
  /** The row's range includes the user's version. */
  isMatch: boolean;
};

export interface FixGroup {
  productId: string;
  productName: string;
  rows: FixRow[];
}

const MAX_COLLAPSED_ROW_COUNT = 4;

function isMatchingFix(fix: Cve["fixes"][number], follow: CveFollow): boolean {
  return (
    follow.versionStatus === "affected" &&
    follow.id === fix.productId &&
    follow.affectedRange === fix.affectedRange &&
    follow.fixedVersion === fix.fixedVersion
  );
}

/** Returns the rows with the user's versions first, then the other rows of followed products. */
export function listFixRows(fixes: Cve["fixes"], follows: CveFollow[]): FixRow[] {
  const followedIds = new Set(follows.map(({ id }) => id));
  const rows = fixes.map((fix) => ({
    ...fix,
    isMatch: follows.some((follow) => isMatchingFix(fix, follow)),
  }));
  return sortBy(rows, [({ isMatch }) => !isMatch, ({ productId }) => !followedIds.has(productId)]);
}

/**
 * A collapsed table has the user's versions, and no second product if the first has several rows.
 */
export function countCollapsedRows(rows: FixRow[]): number {
  const matchCount = rows.filter(({ isMatch }) => isMatch).length;
  const firstProductCount = rows.filter(({ productId }) => productId === rows[0]?.productId).length;
  const rowCount = firstProductCount > 1 ? firstProductCount : rows.length;
  return Math.max(matchCount, Math.min(rowCount, MAX_COLLAPSED_ROW_COUNT));
}

/** Groups by product and release, in order of first appearance. */
export function groupFixRows(rows: FixRow[]): FixGroup[] {
  const groups = new Map<string, FixGroup>();
  for (const row of rows) {
    const { productId, productName } = row;
    const key = `${productId} ${productName}`;
    groups.set(key, { productId, productName, rows: [...(groups.get(key)?.rows ?? []), row] });
  }
  return [...groups.values()];
}
