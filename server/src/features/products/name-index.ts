import { uniq } from "es-toolkit";

import { CURATED_PRODUCTS, type CuratedProduct, VENDOR_SPELLINGS } from "./curated-products.ts";
import { removeLegalSuffixes, removePrefix, toNameKey } from "./name-key.ts";

type KeyIndex = Map<string, CuratedProduct>;

function toSpellingKey(vendor: string): string {
  return toNameKey(removeLegalSuffixes(vendor));
}

const vendorNamesByKey = new Map([
  ...CURATED_PRODUCTS.map(({ vendor }) => [toSpellingKey(vendor), vendor] as const),
  ...Object.entries(VENDOR_SPELLINGS).flatMap(([vendor, spellings]) =>
    [vendor, ...spellings].map((spelling) => [toSpellingKey(spelling), vendor] as const),
  ),
]);

/** The curated spelling of `vendor`, or `vendor` without its legal suffixes. */
export function getVendorName(vendor: string): string {
  return vendorNamesByKey.get(toSpellingKey(vendor)) ?? removeLegalSuffixes(vendor);
}

export function toVendorKey(vendor: string): string {
  const key = toSpellingKey(vendor);
  const name = vendorNamesByKey.get(key);
  return name === undefined ? key : toSpellingKey(name);
}

export function isCuratedVendor(vendor: string): boolean {
  return vendorNamesByKey.has(toSpellingKey(vendor));
}

function addKey(index: KeyIndex, key: string, product: CuratedProduct): void {
  const otherProduct = index.get(key);
  if (otherProduct && otherProduct !== product) {
    throw new Error(`The name "${key}" is ambiguous: ${otherProduct.id} or ${product.id}`);
  }
  index.set(key, product);
}

/** Each key of `name` under one of the product's vendors: "vmwarevcenter", "broadcomvcenter". */
function listQualifiedKeys(product: CuratedProduct, name: string): string[] {
  // CPE concatenates the words of a vendor's name, legal suffix included: "linuxfoundation".
  const vendorKeys = [product.vendor, ...product.otherVendors].flatMap((vendor) =>
    uniq([toVendorKey(vendor), toNameKey(vendor)]),
  );
  const nameKey = toNameKey(name);
  const nameKeys = uniq([nameKey, ...vendorKeys.map((key) => removePrefix(nameKey, key))]);
  return [...vendorKeys, toNameKey(product.name)].flatMap((vendorKey) =>
    nameKeys.map((key) => vendorKey + key),
  );
}

interface NameIndex {
  /** Names and aliases, without a vendor. */
  commonNameKeys: KeyIndex;
  /** A vendor's key followed by a name's. */
  qualifiedKeys: KeyIndex;
  qualifiedPrefixes: KeyIndex;
}

/** Throws if one name maps to two of `products`. */
export function buildNameIndex(products: CuratedProduct[]): NameIndex {
  const index: NameIndex = {
    commonNameKeys: new Map(),
    qualifiedKeys: new Map(),
    qualifiedPrefixes: new Map(),
  };
  for (const product of products) {
    const commonNames = [product.name, ...product.aliases];
    for (const name of commonNames) addKey(index.commonNameKeys, toNameKey(name), product);
    for (const name of [...commonNames, ...product.recordNames]) {
      const keys = name.endsWith("*") ? index.qualifiedPrefixes : index.qualifiedKeys;
      for (const key of listQualifiedKeys(product, name)) addKey(keys, key, product);
    }
  }
  return index;
}

const { commonNameKeys, qualifiedKeys, qualifiedPrefixes } = buildNameIndex(CURATED_PRODUCTS);

const prefixLengths = uniq([...qualifiedPrefixes.keys()].map((key) => key.length)).toSorted(
  (first, second) => second - first,
);

/** A name that starts with a vendor identifies a product under any `vendorKey`, which can be "". */
export function findByName(vendorKey: string, name: string): CuratedProduct | undefined {
  const nameKey = toNameKey(name);
  return (
    qualifiedKeys.get(vendorKey + nameKey) ??
    qualifiedKeys.get(vendorKey + removePrefix(nameKey, vendorKey)) ??
    qualifiedKeys.get(nameKey) ??
    (vendorKey === "" || vendorKey === nameKey ? commonNameKeys.get(nameKey) : undefined)
  );
}

/** The product with the longest of the `*` names that `name` starts with. */
export function findByPrefix(vendorKey: string, name: string): CuratedProduct | undefined {
  const key = vendorKey + removePrefix(toNameKey(name), vendorKey);
  const length = prefixLengths.find((count) => qualifiedPrefixes.has(key.slice(0, count)));
  return length === undefined ? undefined : qualifiedPrefixes.get(key.slice(0, length));
}

/** `vendor` can be a product's name, as a source's "Google Chrome" is. */
export function hasVendor(product: CuratedProduct, vendor: string): boolean {
  const vendorKey = toVendorKey(findByName("", vendor)?.vendor ?? vendor);
  return [product.vendor, ...product.otherVendors].map(toVendorKey).includes(vendorKey);
}
