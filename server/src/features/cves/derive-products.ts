import { resolveCveProducts } from "../products/resolve-cve-products.ts";
import type { ResolvedProduct } from "../products/resolve-product.ts";
import type { CveRecord } from "./cve-record.ts";
import { removeWordPressKeyword } from "./read-products.ts";
import type { CveRow } from "./tables.ts";

/** Until NVD's copy is stored, the names in `affectedProducts` are used instead. */
export function deriveProducts(cve: CveRow, record: CveRecord | null): ResolvedProduct[] {
  const storedNames =
    record === null || cve.isAwaitingNvdCopy ? removeWordPressKeyword(cve.affectedProducts) : [];
  const affected = [
    ...(record?.affected ?? []),
    ...storedNames.map(({ vendor, product }) => ({ vendor, product, versions: [] })),
  ];
  return resolveCveProducts(
    { ...(record ?? { description: cve.description, cpeMatches: [] }), affected },
    cve.kev ? cve.kevProduct : null,
  );
}
