import { compact, groupBy, memoize, uniq } from "es-toolkit";

import { findCuratedProduct } from "../../products/curated-products.ts";
import { removeParentheses, toNameKey } from "../../products/name-key.ts";
import {
  resolveCpe,
  type ResolvedProduct,
  resolveProduct,
  selectProductName,
} from "../../products/resolve-product.ts";
import type { AffectedData, CpeMatch, CveRecord } from "../cve-record.ts";
import { formatProductName } from "../products.ts";
import { formatList } from "./build-rows.ts";
import { readAffected } from "./read-affected.ts";
import { readCpe } from "./read-cpe.ts";
import { toReleaseKey } from "./releases.ts";
import type { Listing } from "./statement.ts";

export type VersionRecord = Pick<
  CveRecord,
  "isRejected" | "description" | "affected" | "cpeMatches"
>;

export interface ProductListing extends Listing {
  product: ResolvedProduct;
  /** With the release. */
  productName: string;
  source: "cna" | "cpe" | "third_party";
}

interface StatedProduct {
  data: AffectedData;
  product: ResolvedProduct;
}

function getStatedName(data: AffectedData): string {
  return removeParentheses(selectProductName(data)).replace(/ for \S+ Systems\b/i, "");
}

/** The qualifiers that can distinguish two elements of `affected` for one product. */
const QUALIFIER_READERS: ((data: AffectedData) => string)[] = [
  getStatedName,
  ({ packageName = "" }) => packageName,
  ({ platforms = [] }) => formatList(platforms),
];

function formatReleaseName({ name, release }: ResolvedProduct): string {
  return compact([name, release]).join(" ");
}

/** Whether the curated `product` is a family, such as Azure, and `statedName` one of its members. */
function isFamilyMember({ id, release = "" }: ResolvedProduct, statedName: string): boolean {
  const prefixes = findCuratedProduct(id)?.recordNames.filter((name) => name.endsWith("*")) ?? [];
  if (prefixes.length === 0 || /[,;]/.test(statedName)) return false;
  const nameKey = toNameKey(statedName.replace(/ (?:software|firmware|version\b.*)$/i, ""));
  const baseKey = nameKey.replace(toNameKey(release), "");
  return prefixes.map(toNameKey).some((key) => baseKey.includes(key) && !baseKey.endsWith(key));
}

/** `elements` are one source's elements for one release of one product. */
function readElements(elements: StatedProduct[]): ProductListing[] {
  const readers = QUALIFIER_READERS.filter(
    (read) => elements.length > 1 && uniq(elements.map(({ data }) => read(data))).length > 1,
  );
  return elements.map(({ data, product }) => {
    const { statements, ...listing } = readAffected(data);
    const qualifier = uniq(compact(readers.map((read) => read(data)))).join(", ");
    const statedName = getStatedName(data);
    const isOnlyMember =
      !data.isThirdParty && !readers.includes(getStatedName) && isFamilyMember(product, statedName);
    return {
      ...listing,
      statements: statements.map((statement) => ({ ...statement, qualifier })),
      product,
      productName: isOnlyMember
        ? formatProductName({ vendor: product.vendor, product: statedName })
        : formatReleaseName(product),
      source: data.isThirdParty ? "third_party" : "cna",
    };
  });
}

/** CISA can repeat a list of hundreds of versions in hundreds of elements. */
function dropRepeatedVersions(affected: AffectedData[]): AffectedData[] {
  const getSeenVersions = memoize((_product: string | undefined) => new Set<string | undefined>());
  return affected.flatMap((data) => {
    if (!data.isThirdParty || data.versions.length === 0) return data;
    const seenVersions = getSeenVersions(data.product);
    const versions = data.versions.filter(({ version, status, lessThan, lessThanOrEqual }) => {
      if (status !== "affected" || (lessThan ?? lessThanOrEqual) !== undefined) return true;
      const isNew = !seenVersions.has(version);
      seenVersions.add(version);
      return isNew;
    });
    return versions.length > 0 ? { ...data, versions } : [];
  });
}

function readStatedListings(affected: AffectedData[]): ProductListing[] {
  const resolveName = memoize(resolveProduct, {
    getCacheKey: ({ vendor, product, packageName, collectionURL }) =>
      [vendor, product, packageName, collectionURL].join("\n"),
  });
  const elements = dropRepeatedVersions(affected).flatMap((data) =>
    resolveName(data).map((product) => ({ data, product })),
  );
  const groups = groupBy(
    elements,
    ({ data, product }) => `${data.isThirdParty} ${product.id} ${toReleaseKey(product.release)}`,
  );
  return Object.values(groups).flatMap(readElements);
}

function readCpeListings(cpeMatches: CpeMatch[]): ProductListing[] {
  const resolveName = memoize(resolveCpe);
  return cpeMatches.flatMap((match) => {
    const nameWithoutVersion = match.criteria.replace(
      /^((?:[^:\\]*:){5})[^:\\]*:[^:\\]*:/,
      "$1*:*:",
    );
    return resolveName(nameWithoutVersion).map((product): ProductListing => ({
      ...readCpe(match),
      product,
      productName: formatReleaseName(product),
      source: "cpe",
    }));
  });
}

/**
 * NVD and a CNA often name one uncurated product's vendor differently. Assigns the CNA's product to
 * a listing whose product has the same name, or is the only one that its source names.
 */
function applyStatedProducts(listings: ProductListing[]): ProductListing[] {
  const { cna = [], cpe = [] } = groupBy(listings, ({ source }) => source);
  const statedIds = new Set(cna.map(({ product }) => product.id));
  const isOnePair = statedIds.size === 1 && uniq(cpe.map(({ product }) => product.id)).length === 1;
  const findStated = memoize((name: string) => {
    const nameKey = toNameKey(name);
    return cna.find(({ product }) => {
      const statedKey = toNameKey(product.name);
      return isOnePair
        ? statedKey.includes(nameKey) || nameKey.includes(statedKey)
        : statedKey === nameKey;
    });
  });
  return listings.map((listing) => {
    const { id, name, isCurated } = listing.product;
    const stated = isCurated || statedIds.has(id) ? undefined : findStated(name);
    return stated && !stated.product.isCurated ? { ...listing, product: stated.product } : listing;
  });
}

/** The listings of affected versions from each source of `record`, starting with the CNA's. */
export function readListings({ affected, cpeMatches }: VersionRecord): ProductListing[] {
  const listings = [...readStatedListings(affected), ...readCpeListings(cpeMatches)];
  return applyStatedProducts(listings.filter(({ statements }) => statements.length > 0));
}
