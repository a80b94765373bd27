import { mergeProducts } from "../products/merge-products.ts";
import { resolveCveProducts } from "../products/resolve-cve-products.ts";
import type { CveRecord } from "./cve-record.ts";
import type { CveProduct, CveRow } from "./tables.ts";

/** Until NVD's copy is stored, the names in `affectedProducts` stand in for it. */
export function deriveProducts(cve: CveRow, record: CveRecord | null): CveProduct[] {
  const storedNames = record === null || cve.isAwaitingNvdCopy ? cve.affectedProducts : [];
  const affected = [
    ...(record?.affected ?? []),
    ...storedNames.map(({ vendor, product }) => ({ vendor, product, versions: [] })),
  ];
  const products = resolveCveProducts(
    { ...(record ?? { description: cve.description, cpeMatches: [] }), affected },
    cve.kev ? cve.kevProduct : null,
  );
  return mergeProducts(products).map(({ id, name, vendor }) => ({ id, name, vendor }));
}
