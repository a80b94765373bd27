import { compact, partition } from "es-toolkit";

import { areComparable } from "./compare-versions.ts";
import { parseVersion, type Version } from "./parse-version.ts";
import type { Listing, Statement } from "./statement.ts";
import { areOverlapping, getEnd, includesVersion, isSingleVersion } from "./version-range.ts";

function isUsable({ range, fixedVersion }: Statement): boolean {
  return range !== null || fixedVersion !== undefined;
}

function hasBounds({ range }: Statement): boolean {
  return range !== null && Object.values(range).some(Boolean);
}

/** Whether a statement names `version` as affected, and not merely as older than some fix. */
function isNamedAffected(statements: Statement[], version: Version): boolean {
  return statements.some(({ range }) => range && !range.before && includesVersion(range, version));
}

/** Removes each fixed version that another of `statements` calls affected. */
export function dropContradictedFixes(statements: Statement[]): Statement[] {
  const boundedStatements = statements.filter(({ range }) => range?.last);
  return statements.map((statement) => {
    const version = parseVersion(statement.fixedVersion ?? "");
    const others = boundedStatements.filter(({ qualifier }) => qualifier === statement.qualifier);
    return version && isNamedAffected(others, version)
      ? { ...statement, fixedVersion: undefined }
      : statement;
  });
}

/** Gives `statement` the fix of the `donors` that cover its last version, if they agree. */
function borrowFix(statement: Statement, donors: Statement[]): Statement {
  const last = statement.range?.last;
  if (statement.fixedVersion !== undefined || last === undefined) return statement;
  const fixedVersions = donors
    .filter(
      ({ range }) =>
        range?.before && areComparable(range.before, last) && includesVersion(range, last),
    )
    .map(({ fixedVersion }) => fixedVersion);
  const isAgreed = new Set(fixedVersions).size === 1;
  return isAgreed ? { ...statement, fixedVersion: fixedVersions[0] } : statement;
}

/**
 * Merges two sources' listings of one product. `primary` is shown as stated. `secondary` supplies
 * missing fixes and further branches, and whatever else it calls affected becomes uncertain.
 */
export function mergeListings(primary: Listing, secondary: Listing): Listing {
  const uncertainRanges = [...primary.uncertainRanges, ...secondary.uncertainRanges];
  if (!primary.statements.some(isUsable)) {
    const isInformative =
      secondary.statements.some(hasBounds) || primary.statements.every(({ label }) => !label);
    const isEmpty = secondary.statements.length === 0;
    return { ...(isInformative && !isEmpty ? secondary : primary), uncertainRanges };
  }

  const ranges = compact(primary.statements.map(({ range }) => range));
  const donors = secondary.statements.filter(
    ({ range }) => range?.before && !isNamedAffected(primary.statements, range.before),
  );
  const isNewBranch = ({ range }: Statement): boolean => {
    const end = range && getEnd(range);
    if (!range || !end || isSingleVersion(range) || ranges.length === 0) return false;
    return ranges.every((other) => !areOverlapping(range, other));
  };
  const [newBranches, repeated] = partition(secondary.statements, isNewBranch);
  return {
    statements: [
      ...primary.statements.map((statement) => borrowFix(statement, donors)),
      ...newBranches,
    ],
    uncertainRanges: [...uncertainRanges, ...compact(repeated.map(({ range }) => range))],
    isExhaustive: primary.isExhaustive,
  };
}
