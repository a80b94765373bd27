import { compact, uniq } from "es-toolkit";
import { parse } from "tldts";
import { z } from "zod";

import { readDataFile } from "../../../lib/data-file.ts";
import { findCuratedProduct } from "../../products/curated-products.ts";
import { toVendorKey } from "../../products/name-index.ts";
import { toNameKey } from "../../products/name-key.ts";
import type { ResolvedProduct } from "../../products/resolve-product.ts";

/** The domains that a vendor's name does not match, such as a parent company's. */
const DOMAINS_BY_VENDOR_KEY = new Map(
  Object.entries(
    readDataFile("vendor-domains.json", z.record(z.string(), z.array(z.string()))),
  ).map(([vendor, domains]) => [toVendorKey(vendor), domains]),
);

/** A shorter name occurs as a substring of unrelated domains. */
const MIN_PARTIAL_KEY_LENGTH = 5;

/**
 * Returns a predicate for whether a URL is on a domain of one of `products` or of their vendors.
 */
export function createVendorSiteTest(products: ResolvedProduct[]): (url: URL) => boolean {
  const vendors = products.flatMap(({ id, vendor }) => [
    vendor,
    ...(findCuratedProduct(id)?.otherVendors ?? []),
  ]);
  const vendorKeys = compact(uniq(vendors).map(toVendorKey));
  const nameKeys = new Set([...vendorKeys, ...products.map(({ name }) => toNameKey(name))]);
  const partialKeys = vendorKeys.filter((key) => key.length >= MIN_PARTIAL_KEY_LENGTH);
  const domains = new Set(vendorKeys.flatMap((key) => DOMAINS_BY_VENDOR_KEY.get(key) ?? []));

  return ({ hostname }) => {
    // With private suffixes, the domain of `acme.github.io` is Acme's.
    const { domain, domainWithoutSuffix } = parse(hostname, { allowPrivateDomains: true });
    if (!domain || !domainWithoutSuffix) return false;
    const domainKey = toVendorKey(domainWithoutSuffix);
    return (
      domains.has(domain) ||
      nameKeys.has(domainKey) ||
      nameKeys.has(toNameKey(domain)) ||
      partialKeys.some((key) => domainKey.startsWith(key))
    );
  };
}
