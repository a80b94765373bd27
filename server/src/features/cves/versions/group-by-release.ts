import { groupBy, isSubset } from "es-toolkit";

import type { ProductListing } from "./read-listings.ts";
import { listReleaseWords, toReleaseKey } from "./releases.ts";
import type { Statement } from "./statement.ts";
import {
  areOverlapping,
  getEnd,
  getStart,
  includesVersion,
  isSingleVersion,
} from "./version-range.ts";

function findSameFix(
  { statements }: ProductListing,
  { fixedVersion }: Statement,
): Statement | undefined {
  return statements.find((other) => fixedVersion && other.fixedVersion === fixedVersion);
}

/** The CNA's listing that `listing` repeats. A CPE names a release less exactly, or not at all. */
function findMatchingCnaListing(
  { product, statements: [statement] }: ProductListing,
  cnaListings: ProductListing[],
): ProductListing | undefined {
  const words = listReleaseWords(product.release ?? "");
  const candidates = cnaListings.filter((other) =>
    isSubset(listReleaseWords(other.product.release ?? ""), words),
  );
  const sameRelease = candidates.find(
    (other) => toReleaseKey(other.product.release) === toReleaseKey(product.release),
  );
  const range = statement?.range;
  if (!range || !getEnd(range) || isSingleVersion(range)) return sameRelease ?? candidates[0];
  return (
    candidates.find((other) => findSameFix(other, statement)) ??
    sameRelease ??
    candidates.find(({ statements }) =>
      statements.some((other) => other.range && areOverlapping(other.range, range)),
    )
  );
}

/** A release's range without a start begins where the CNA begins it, not in earlier releases. */
function addStart(statement: Statement, counterpart: ProductListing): Statement {
  const { range } = statement;
  if (!range || getStart(range)) return statement;
  const { first } = (findSameFix(counterpart, statement) ?? counterpart.statements[0])?.range ?? {};
  return first && includesVersion(range, first)
    ? { ...statement, range: { ...range, first } }
    : statement;
}

/** Splits the listings of one product into those of each release. */
export function groupByRelease(listings: ProductListing[]): ProductListing[][] {
  if (listings.every(({ product }) => product.release === undefined)) return [listings];
  const cnaListings = listings.filter(({ source }) => source === "cna");
  const alignedListings = listings.map((listing) => {
    const counterpart = listing.source !== "cna" && findMatchingCnaListing(listing, cnaListings);
    if (!counterpart || counterpart.product.release === undefined) return listing;
    const statements = listing.statements.map((statement) => addStart(statement, counterpart));
    return { ...listing, product: counterpart.product, statements };
  });
  return Object.values(groupBy(alignedListings, ({ product }) => toReleaseKey(product.release)));
}
