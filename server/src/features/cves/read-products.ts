import { compact, isEqual, memoize, partition } from "es-toolkit";

import { splitCpeName } from "../products/cpe-name.ts";
import { isUnaffected } from "../products/resolve-cve-products.ts";
import type { AffectedVersion, CpeMatch, CveRecord } from "./cve-record.ts";
import { applyVendorSpellings } from "./products.ts";
import type { AffectedProduct } from "./tables.ts";

const WORDPRESS: AffectedProduct = { vendor: "WordPress", product: "WordPress", versions: [] };
const WORDPRESS_COLLECTION_URL = /^https?:\/\/(www\.)?wordpress\.org(\/|$)/i;

/** The placeholder text that records use for a missing value. */
const PLACEHOLDER = /^(n\/a|unknown|unspecified|[*-]|)$/i;

function dropPlaceholder(text: string | undefined): string | undefined {
  return text === undefined || PLACEHOLDER.test(text) ? undefined : text;
}

function formatBound(operator: string, version: string | undefined): string | undefined {
  const bound = dropPlaceholder(version);
  return bound === undefined || bound === "0" ? undefined : `${operator} ${bound}`;
}

/** Returns one element for each vendor and product, in order of first appearance. */
function groupVersions(products: AffectedProduct[]): AffectedProduct[] {
  const groups = new Map<string, { first: AffectedProduct; versions: Set<string> }>();
  for (const product of products) {
    const key = `${product.vendor}\n${product.product}`.toLowerCase();
    const group = groups.get(key) ?? { first: product, versions: new Set() };
    for (const version of compact(product.versions)) group.versions.add(version);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ first, versions }) => ({ ...first, versions: [...versions] }));
}

function formatAffectedVersion({ version, lessThan, lessThanOrEqual }: AffectedVersion): string {
  if (lessThan === undefined && lessThanOrEqual === undefined) {
    return dropPlaceholder(version) ?? "";
  }
  // Microsoft gives a URL as the version when a release has no number.
  const end = lessThan?.startsWith("http") ? undefined : lessThan;
  const start = version === (lessThan ?? lessThanOrEqual) ? undefined : version;
  const bounds = [
    formatBound(">=", start),
    formatBound("<", end),
    formatBound("<=", lessThanOrEqual),
  ];
  return compact(bounds).join(", ");
}

/** The products that the record's author lists in `affected`. */
export function readStatedProducts(record: CveRecord): AffectedProduct[] {
  const products = record.affected.flatMap((data) => {
    const product = dropPlaceholder(data.product) ?? dropPlaceholder(data.packageName);
    if (product === undefined || isUnaffected(data)) return [];
    const versions = data.versions
      .filter(({ status, versionType }) => status === "affected" && versionType !== "git")
      .map(formatAffectedVersion);
    return { vendor: dropPlaceholder(data.vendor) ?? "", product, versions };
  });
  return groupVersions(products);
}

function readCpeProduct(match: CpeMatch): AffectedProduct[] {
  const [vendor = "", product, version, update] = splitCpeName(match.criteria)
    .slice(3, 7)
    .map(dropPlaceholder);
  if (product === undefined) return [];
  const range = compact([
    formatBound(">=", match.versionStartIncluding),
    formatBound(">", match.versionStartExcluding),
    formatBound("<=", match.versionEndIncluding),
    formatBound("<", match.versionEndExcluding),
  ]).join(", ");
  return [{ vendor, product, versions: [range || compact([version, update]).join(" ")] }];
}

/** CPE names are lower case. The record's text usually has the product's own spelling. */
function restoreCase(name: string, recordText: string): string {
  const index = recordText.toLowerCase().indexOf(` ${name} `);
  const spelling = recordText.slice(index + 1, index + 1 + name.length);
  if (spelling !== name && spelling.toLowerCase() === name) return spelling;
  return name.replace(/(?<=^| )[a-z]/g, (letter) => letter.toUpperCase());
}

function readCpeProducts(record: CveRecord, recordText: string): AffectedProduct[] {
  const products = record.cpeMatches.flatMap(readCpeProduct);
  const restoreNameCase = memoize((name: string) => name && restoreCase(name, recordText));
  // NVD often lists the products that embed a library before the library itself.
  const lowerCaseText = recordText.toLowerCase();
  const [namedProducts, otherProducts] = partition(groupVersions(products), ({ product }) =>
    lowerCaseText.includes(` ${product}`),
  );
  return [...namedProducts, ...otherProducts].map(({ vendor, product, versions }) => ({
    vendor: restoreNameCase(vendor),
    product: restoreNameCase(product),
    versions,
  }));
}

export function isWordPressExtension(record: CveRecord): boolean {
  return record.affected.some(({ collectionURL = "" }) =>
    WORDPRESS_COLLECTION_URL.test(collectionURL),
  );
}

/** `readProducts` adds WordPress for keywords to match, but a plug-in's flaw is not in its host. */
export function removeWordPressKeyword(products: AffectedProduct[]): AffectedProduct[] {
  return products.length > 1
    ? products.filter((product) => !isEqual(product, WORDPRESS))
    : products;
}

/** The vulnerable CPEs, else `statedProducts`, and WordPress for one of its extensions. */
export function readProducts(
  record: CveRecord,
  statedProducts: AffectedProduct[],
  description: string,
): AffectedProduct[] {
  const statedNames = statedProducts.flatMap(({ vendor, product }) => [vendor, product]);
  const cpeProducts = readCpeProducts(record, ` ${[...statedNames, description].join(" ")} `);
  const statedVendors = statedProducts.map(({ vendor }) => vendor);
  const products =
    cpeProducts.length > 0 ? applyVendorSpellings(cpeProducts, statedVendors) : statedProducts;
  return isWordPressExtension(record) ? groupVersions([...products, WORDPRESS]) : products;
}
