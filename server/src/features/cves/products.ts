import type { AffectedProduct, CveRow } from "./tables.ts";

/** NVD's products, or KEV's product while NVD names none. */
export function getAffectedProducts({
  affectedProducts,
  kevProduct,
}: Pick<CveRow, "affectedProducts" | "kevProduct">): AffectedProduct[] {
  return affectedProducts.length === 0 && kevProduct ? [kevProduct] : affectedProducts;
}

/** Joins vendor and product, without repeating a vendor that the product's name starts with. */
export function formatProductName({ vendor, product }: Omit<AffectedProduct, "versions">): string {
  const startsWithVendor = `${product} `.toLowerCase().startsWith(`${vendor.toLowerCase()} `);
  return startsWithVendor ? product : `${vendor} ${product}`.trim();
}
