import { compact, groupBy, uniq } from "es-toolkit";

import { resolveCveProducts } from "../../products/resolve-cve-products.ts";
import {
  resolveCpe,
  type ResolvedProduct,
  resolveProduct,
} from "../../products/resolve-product.ts";
import type { AffectedData, CveRecord } from "../cve-record.ts";
import { buildRows } from "./build-rows.ts";
import { compareVersions } from "./compare-versions.ts";
import type { Fix } from "./fix.ts";
import { dropContradictedFixes, mergeListings } from "./merge-statements.ts";
import { readAffected } from "./read-affected.ts";
import { readCpe } from "./read-cpe.ts";
import { listReleaseWords } from "./releases.ts";
import type { Listing } from "./statement.ts";

/** In order of authority. */
const SOURCES = ["cna", "cpe", "third_party"] as const;

export type VersionRecord = Pick<
  CveRecord,
  "isRejected" | "description" | "affected" | "cpeMatches"
>;

interface ProductListing extends Listing {
  product: ResolvedProduct;
  source: (typeof SOURCES)[number];
}

function getQualifier({ product, packageName, platforms = [] }: AffectedData): string {
  return compact([product !== undefined && packageName, ...platforms]).join(", ");
}

function readListings({ affected, cpeMatches }: VersionRecord): ProductListing[] {
  const statedListings = affected.flatMap((data) => {
    const { statements, ...listing } = readAffected(data);
    const qualifier = getQualifier(data);
    return resolveProduct(data).map((product): ProductListing => ({
      ...listing,
      statements: statements.map((statement) => ({ ...statement, qualifier })),
      product,
      source: data.isThirdParty ? "third_party" : "cna",
    }));
  });
  const cpeListings = cpeMatches.flatMap((match) =>
    resolveCpe(match.criteria).map((product): ProductListing => ({
      ...readCpe(match),
      product,
      source: "cpe",
    })),
  );
  return [...statedListings, ...cpeListings].filter(({ statements }) => statements.length > 0);
}

function joinListings(listings: Listing[]): Listing {
  return {
    statements: dropContradictedFixes(listings.flatMap(({ statements }) => statements)),
    uncertainRanges: listings.flatMap(({ uncertainRanges }) => uncertainRanges),
    isExhaustive: listings.every(({ isExhaustive }) => isExhaustive),
  };
}

function listReleaseFixes(listings: [ProductListing, ...ProductListing[]]): Fix[] {
  const [{ product }] = listings;
  const { id: productId, name, release } = product;
  const listing = SOURCES.map((expected) =>
    joinListings(listings.filter(({ source }) => source === expected)),
  ).reduce(mergeListings);
  const productName = compact([name, release]).join(" ");
  return buildRows(listing).map((row) => ({ productId, productName, release, ...row }));
}

/** The "Affected / Fixed in" rows of `record`, starting with the product that it is about. */
export function listFixes(record: VersionRecord): Fix[] {
  if (record.isRejected) return [];
  const listingsById = groupBy(readListings(record), ({ product }) => product.id);
  const productIds = uniq([
    ...resolveCveProducts(record, null).map(({ id }) => id),
    ...Object.keys(listingsById),
  ]);
  return productIds.flatMap((productId) => {
    const releases = groupBy(listingsById[productId] ?? [], ({ product }) =>
      listReleaseWords(product.release ?? "").join(" "),
    );
    return Object.entries(releases)
      .sort(([left], [right]) => compareVersions(right, left))
      .flatMap(([, listings]) => listReleaseFixes(listings as [ProductListing]));
  });
}
