import type { AffectedProduct, CveRow } from "./tables.ts";

/** NVD's products, or KEV's product while NVD names none. */
export function getAffectedProducts({
  affectedProducts,
  kevProduct,
}: Pick<CveRow, "affectedProducts" | "kevProduct">): AffectedProduct[] {
  if (kevProduct === null) return affectedProducts;
  if (affectedProducts.length === 0) return [kevProduct];
  return applyVendorSpellings(affectedProducts, [kevProduct.vendor]);
}

/** Joins vendor and product, without repeating a vendor that the product's name starts with. */
export function formatProductName({ vendor, product }: Omit<AffectedProduct, "versions">): string {
  const startsWithVendor = `${product} `.toLowerCase().startsWith(`${vendor.toLowerCase()} `);
  return startsWithVendor ? product : `${vendor} ${product}`.trim();
}

function toComparableName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

/**
 * CPE concatenates the words of a vendor's name: `vendors` can restore "Microfocus" to "Micro
 * Focus".
 */
export function applyVendorSpellings(
  products: AffectedProduct[],
  vendors: string[],
): AffectedProduct[] {
  const spellings = vendors.filter((vendor) => vendor !== vendor.toLowerCase());
  const spellingsByName = new Map(spellings.map((vendor) => [toComparableName(vendor), vendor]));
  return products.map((product) => ({
    ...product,
    vendor: spellingsByName.get(toComparableName(product.vendor)) ?? product.vendor,
  }));
}
