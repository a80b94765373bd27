import { formatProductName, getAffectedProducts } from "../cves/products.ts";
import type { CveRow } from "../cves/tables.ts";

/** Names the first affected product. `cve` is missing while the id occurs only in EPSS. */
export function getProductLabel(
  cve: Pick<CveRow, "affectedProducts" | "kevProduct"> | null | undefined,
): string | null {
  const [firstProduct] = cve ? getAffectedProducts(cve) : [];
  return firstProduct ? formatProductName(firstProduct) : null;
}
