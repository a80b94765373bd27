import type { AffectedProduct } from "../cves/tables.ts";

/** Names the first affected product, with its vendor unless the product's name starts with it. */
export function getProductLabel(affectedProducts: AffectedProduct[] | null): string | null {
  const firstProduct = affectedProducts?.[0];
  if (firstProduct === undefined) return null;
  const { vendor, product } = firstProduct;
  return product.toLowerCase().startsWith(vendor.toLowerCase()) ? product : `${vendor} ${product}`;
}
