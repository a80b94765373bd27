import { compact, partition } from "es-toolkit";

import { areComparable, getBranch, startsWithVersion } from "./compare-versions.ts";
import { parseVersion, type Version } from "./parse-version.ts";
import { type Listing, listRanges, type Statement, toStatement } from "./statement.ts";
import {
  areOverlapping,
  formatRange,
  getEnd,
  includesVersion,
  isSingleVersion,
  type VersionRange,
} from "./version-range.ts";

function isUsable({ range, fixedVersion }: Statement): boolean {
  return range !== null || fixedVersion !== undefined;
}

function hasBounds({ range }: Statement): boolean {
  return range !== null && Object.values(range).some(Boolean);
}

function parseFix({ range, fixedVersion }: Statement): Version | null {
  return fixedVersion === undefined ? null : (range?.before ?? parseVersion(fixedVersion));
}

function listFixKeys(statements: Statement[]): Set<string> {
  return new Set(compact(statements.map(parseFix)).map(toVersionKey));
}

/** Equal for two spellings of one version, such as `v1.2` and `1.2.0`. */
function toVersionKey({ segments }: Version): string {
  return segments
    .map(({ tag, numbers }) => tag + numbers.join(".").replace(/(?:\.0)+$/, ""))
    .join();
}

/** Whether a statement names `version` as affected, and not merely as older than some fix. */
function isNamedAffected(statements: Statement[], version: Version): boolean {
  return statements.some(({ range }) => range && !range.before && includesVersion(range, version));
}

/** Removes each fixed version that another of one source's `statements` lists as affected. */
export function dropContradictedFixes(statements: Statement[]): Statement[] {
  const inclusiveEndStatements = statements.filter(({ range }) => range?.last);
  return statements.map((statement) => {
    const fix = parseFix(statement);
    if (fix === null) return statement;
    const others = inclusiveEndStatements.filter(
      ({ qualifier }) => qualifier === statement.qualifier,
    );
    return isNamedAffected(others, fix) ? { ...statement, fixedVersion: undefined } : statement;
  });
}

/**
 * If `otherListing` lists a fix of `listing` as affected, uses its later fix on the same branch, or
 * else no fix. A range that ends in another of the listing's fixes is less precise, not a conflict.
 */
export function resolveFixConflicts(listing: Listing, otherListing: Listing): Listing {
  const ownFixKeys = listFixKeys(listing.statements);
  const confirmedFixKeys = listFixKeys(otherListing.statements);
  const ranges = listRanges(otherListing.statements).filter(({ last, before }) =>
    before ? !ownFixKeys.has(toVersionKey(before)) : last !== undefined,
  );
  const statements = listing.statements.map((statement) => {
    const fix = parseFix(statement);
    if (fix === null || confirmedFixKeys.has(toVersionKey(fix))) return statement;
    const [conflict, ...otherConflicts] = ranges.filter(
      (range) => includesVersion(range, fix) && areComparable(getEnd(range) ?? fix, fix),
    );
    if (conflict === undefined) return statement;
    const { before } = conflict;
    return before && otherConflicts.length === 0 && startsWithVersion(before, getBranch(fix))
      ? { ...statement, ...toStatement({ first: statement.range?.first, before }) }
      : { ...statement, fixedVersion: undefined };
  });
  return { ...listing, statements };
}

/**
 * Sets the fix of `statement` from the `otherStatements` that cover its last version, if they all
 * have the same fix.
 */
function fillMissingFix(statement: Statement, otherStatements: Statement[]): Statement {
  const last = statement.range?.last;
  if (statement.fixedVersion !== undefined || last === undefined) return statement;
  const fixedVersions = otherStatements
    .filter(
      ({ range }) =>
        range?.before && includesVersion(range, last) && areComparable(range.before, last),
    )
    .map(({ fixedVersion }) => fixedVersion);
  const hasSingleFix = new Set(fixedVersions).size === 1;
  return hasSingleFix ? { ...statement, fixedVersion: fixedVersions[0] } : statement;
}

/**
 * The ranges of `statements` that may conflict with `primary`. One that ends in a fix of `primary`
 * and spans a fix that both sources state has only omitted its start.
 */
function listConflictingRanges(statements: Statement[], primary: Listing): VersionRange[] {
  const primaryFixKeys = listFixKeys(primary.statements);
  const isShared = (fix: Version): boolean => primaryFixKeys.has(toVersionKey(fix));
  const sharedFixes = compact(statements.map(parseFix)).filter(isShared);
  const primaryRangeTexts = new Set(listRanges(primary.statements).map(formatRange));
  return listRanges(statements).filter((range) => {
    const omitsStart =
      range.before &&
      isShared(range.before) &&
      sharedFixes.some((fix) => includesVersion(range, fix));
    return !omitsStart && !primaryRangeTexts.has(formatRange(range));
  });
}

/**
 * Merges two sources' listings of one product. `primary` is shown as stated. `secondary` supplies
 * missing fixes and further branches, and its other affected ranges become uncertain.
 */
export function mergeListings(primary: Listing, secondary: Listing): Listing {
  if (secondary.statements.length === 0) return primary;
  const uncertainRanges = [...primary.uncertainRanges, ...secondary.uncertainRanges];
  if (!primary.statements.some(isUsable)) {
    const shouldUseSecondary =
      secondary.statements.some(hasBounds) || primary.statements.every(({ label }) => !label);
    return { ...(shouldUseSecondary ? secondary : primary), uncertainRanges };
  }

  const ranges = listRanges(primary.statements);
  const otherStatements = secondary.statements.filter(
    ({ range, fixedVersion }) =>
      fixedVersion && range?.before && !isNamedAffected(primary.statements, range.before),
  );
  const isNewBranch = ({ range }: Statement): boolean => {
    const end = range && getEnd(range);
    if (!range || !end || isSingleVersion(range) || ranges.length === 0) return false;
    return ranges.every((other) => !areOverlapping(range, other));
  };
  const [newBranches, repeated] = partition(secondary.statements, isNewBranch);
  return {
    statements: dropContradictedFixes([
      ...primary.statements.map((statement) => fillMissingFix(statement, otherStatements)),
      ...newBranches,
    ]),
    uncertainRanges: [...uncertainRanges, ...listConflictingRanges(repeated, primary)],
    isExhaustive: primary.isExhaustive,
  };
}
