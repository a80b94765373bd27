import { groupBy, uniq } from "es-toolkit";

import { resolveCveProducts } from "../../products/resolve-cve-products.ts";
import { buildRows, compareNewestFirst } from "./build-rows.ts";
import { isPerlRecord } from "./decimal-versions.ts";
import { isDescribedAsAffected } from "./described-versions.ts";
import type { Fix } from "./fix.ts";
import { groupByRelease } from "./group-by-release.ts";
import { dropContradictedFixes, mergeListings, resolveFixConflicts } from "./merge-statements.ts";
import { type ProductListing, readListings, type VersionRecord } from "./read-listings.ts";
import type { Listing } from "./statement.ts";

function joinListings(listings: Listing[] = []): Listing {
  return {
    statements: dropContradictedFixes(listings.flatMap(({ statements }) => statements)),
    uncertainRanges: listings.flatMap(({ uncertainRanges }) => uncertainRanges),
    isExhaustive: listings.every(({ isExhaustive }) => isExhaustive),
  };
}

/** Removes the fixes that only `listing` states and that `description` calls affected. */
function applyDescription(listing: Listing, other: Listing, description: string): Listing {
  const confirmedVersions = new Set(other.statements.map(({ fixedVersion }) => fixedVersion));
  const statements = listing.statements.map((statement) => {
    const { fixedVersion, range } = statement;
    if (fixedVersion === undefined || confirmedVersions.has(fixedVersion)) return statement;
    if (!isDescribedAsAffected(description, fixedVersion)) return statement;
    const { before, ...otherBounds } = range ?? {};
    const correctedRange = before ? { ...otherBounds, last: before } : range;
    return { ...statement, range: correctedRange, fixedVersion: undefined };
  });
  return { ...listing, statements };
}

function listReleaseFixes(listings: ProductListing[], description: string): Fix[] {
  const sources = groupBy(listings, ({ source }) => source);
  const [named] = sources.cna ?? listings;
  if (named === undefined) return [];
  const [cna, cpe] = [joinListings(sources.cna), joinListings(sources.cpe)];
  const describedCpe = applyDescription(cpe, cna, description);
  const listing = [
    resolveFixConflicts(applyDescription(cna, cpe, description), describedCpe),
    describedCpe,
    applyDescription(joinListings(sources.third_party), cna, description),
  ].reduce(mergeListings);
  const { product, productName } = named;
  return buildRows(listing).map((row) => ({
    productId: product.id,
    productName,
    release: product.release,
    ...row,
  }));
}

function listProductFixes(listings: ProductListing[], description: string): Fix[] {
  return groupByRelease(listings)
    .map((releaseListings) => listReleaseFixes(releaseListings, description))
    .sort(([left], [right]) => (left && right ? compareNewestFirst(left, right) : 0))
    .flat();
}

/** The ids of `listings`, starting with the product that `record` is about. */
function sortProductIds(listings: ProductListing[], record: VersionRecord): string[] {
  const productIds = uniq(listings.map(({ product }) => product.id));
  if (productIds.length < 2) return productIds;
  const sortedIds = resolveCveProducts(record, null).map(({ id }) => id);
  return uniq([...sortedIds, ...productIds]);
}

/** The "Affected / Fixed in" rows of `record`, starting with the product that it is about. */
export function listFixes(record: VersionRecord): Fix[] {
  if (record.isRejected) return [];
  const listings = readListings(record);
  const listingsById = groupBy(listings, ({ product }) => product.id);
  const productIds = sortProductIds(listings, record);
  // With several products, a version in the description may be another product's.
  const description = productIds.length === 1 ? record.description : "";
  const fixes = productIds.flatMap((id) => listProductFixes(listingsById[id] ?? [], description));
  return isPerlRecord(record) ? fixes.map((fix) => ({ isPerl: true, ...fix })) : fixes;
}
