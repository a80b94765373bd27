import { compact, uniqBy } from "es-toolkit";

import type { CuratedProduct } from "./curated-products.ts";
import { findByName, findByPrefix, getVendorName, toVendorKey } from "./name-index.ts";
import { isPlaceholder, removeParentheses, toNameKey } from "./name-key.ts";

/** A product as a record names it. An element of `affected` fits as it is. */
export interface ProductName {
  vendor?: string;
  product?: string;
  packageName?: string;
  collectionURL?: string;
}

export interface ResolvedProduct {
  id: string;
  name: string;
  /** "" when the record names none. */
  vendor: string;
  isCurated: boolean;
  /** The part of the name that is a version: "2019" for "Windows Server 2019". */
  release?: string;
}

const RELEASE_PATTERN = /^(.+?),? (?:version |v(?=\d))?(\d.*)$/i;
const LIST_SEPARATOR_PATTERN = /\s*(?:,? and |,|&|\/)\s*/i;
const GENERIC_SUFFIX_PATTERN = / (?:software|firmware)$/i;

function toResolvedProduct({ id, name, vendor }: CuratedProduct): ResolvedProduct {
  return { id, name, vendor, isCurated: true };
}

function findCurated(vendorKey: string, name: string): ResolvedProduct | undefined {
  const plainName = removeParentheses(name).replace(GENERIC_SUFFIX_PATTERN, "");
  const [, baseName = plainName, release] = RELEASE_PATTERN.exec(plainName) ?? [];
  const product =
    findByName(vendorKey, baseName) ??
    findByName(vendorKey, plainName) ??
    findByPrefix(vendorKey, plainName);
  return product && { ...toResolvedProduct(product), ...(release && { release }) };
}

/** One name can be several products ("ASA and FTD") or none ("n/a"). */
export function resolveProduct({ vendor = "", product = "" }: ProductName): ResolvedProduct[] {
  if (isPlaceholder(product)) return [];
  const vendorName = isPlaceholder(vendor) ? "" : getVendorName(vendor);
  const vendorKey = toVendorKey(vendorName);
  const names = [product, ...product.split(LIST_SEPARATOR_PATTERN)];
  const products = compact(names.map((name) => findCurated(vendorKey, name)));
  if (products.length > 0) return uniqBy(products, ({ id }) => id);
  const id = `${vendorKey}.${toNameKey(product)}`;
  return [{ id, name: product, vendor: vendorName, isCurated: false }];
}

/** `criteria` is a CPE 2.3 name. */
export function resolveCpe(criteria: string): ResolvedProduct[] {
  const [vendor, product] = (criteria.match(/(?:\\.|[^:])+/g) ?? [])
    .slice(3)
    .map((field) => field.replace(/\\(.)/g, "$1").replaceAll("_", " "));
  return resolveProduct({ vendor, product });
}

/** The curated product that has taken over an uncurated `productId`, if there is one. */
export function findAbsorbingProductId(productId: string): string | undefined {
  const [vendor, product] = productId.split(".");
  return resolveProduct({ vendor, product }).find(({ isCurated }) => isCurated)?.id;
}
