import { compact, partition } from "es-toolkit";

import type { AffectedData, AffectedVersion } from "../cve-record.ts";
import { areComparable, compareParsedVersions, getBranch } from "./compare-versions.ts";
import { isCommit, type Version } from "./parse-version.ts";
import {
  dropPlaceholder,
  getNextBranchStart,
  isReleaseName,
  readVersionEntry,
} from "./read-version-entry.ts";
import { type Listing, listRanges, type Statement, toStatement } from "./statement.ts";
import {
  getEnd,
  getStart,
  includesVersion,
  isEmptyRange,
  isSingleVersion,
  type VersionRange,
} from "./version-range.ts";

/** NetScaler's records give a branch as `version` and only a build as `lessThan`. */
function joinNetScalerBuild(entry: AffectedVersion): AffectedVersion {
  const [, branch] = /^(\d\d\.\d)(?![\d.]|-\d)/.exec(entry.version ?? "") ?? [];
  const isBuild = /^\d+\.\d+$/.test(entry.lessThan ?? "") && entry.lessThan !== branch;
  return branch && isBuild ? { ...entry, lessThan: `${branch}-${entry.lessThan}` } : entry;
}

/**
 * In a record with commit ranges, the kernel's "4.19.84 before 4.20" is a stable branch that was
 * never fixed.
 */
function closeUnfixedBranch(entry: AffectedVersion): AffectedVersion {
  const { lessThan = "", ...otherFields } = entry;
  const [, branch] = /^(\d+\.\d+)\.\d+/.exec(entry.version ?? "") ?? [];
  const isBranchEnd = entry.status === "affected" && branch && /^\d+\.\d+$/.test(lessThan);
  return isBranchEnd ? { ...otherFields, lessThanOrEqual: `${branch}.*` } : entry;
}

/** Rewrites the conventions of CNAs whose records cannot be read as the schema defines them. */
function normalizeEntries({ vendor, product, versions }: AffectedData): AffectedVersion[] {
  if (/citrix|netscaler/i.test(`${vendor} ${product}`)) return versions.map(joinNetScalerBuild);
  return vendor === "Linux" ? versions.map(closeUnfixedBranch) : versions;
}

function isCommitEntry({ version = "", lessThan, lessThanOrEqual }: AffectedVersion): boolean {
  const end = dropPlaceholder(lessThan ?? lessThanOrEqual);
  return isCommit(end ?? version);
}

function compareStarts(left: VersionRange, right: VersionRange): number {
  const [leftStart, rightStart] = [getStart(left), getStart(right)];
  if (leftStart && rightStart) return compareParsedVersions(leftStart, rightStart);
  return Number(leftStart !== undefined) - Number(rightStart !== undefined);
}

/** Where affected versions resume after the unaffected `range`, or null when they do not. */
function findGapStart(range: VersionRange): VersionRange | null {
  if (range.before) return { first: range.before };
  if (range.last === undefined) return null;
  if (isSingleVersion(range)) return getNextBranchStart(getBranch(range.last));
  return range.last.isBranch ? getNextBranchStart(range.last) : { after: range.last };
}

/** The versions between `unaffectedRanges`, each fixed by the start of the next. */
function invertRanges(unaffectedRanges: VersionRange[]): Statement[] {
  const sortedRanges = unaffectedRanges.toSorted(compareStarts);
  const gaps: VersionRange[] = [];
  let gapStart: VersionRange | null = {};
  for (const range of sortedRanges) {
    if (gapStart === null) break;
    if (range.first) gaps.push({ ...gapStart, before: range.first });
    else if (range.after) gaps.push({ ...gapStart, last: range.after });
    const nextStart = findGapStart(range);
    if (nextStart === null || compareStarts(nextStart, gapStart) > 0) gapStart = nextStart;
  }
  // A list of fixed versions does not mean that everything after the newest is affected.
  if (gapStart && !sortedRanges.some(isSingleVersion)) gaps.push(gapStart);
  return gaps.filter((gap) => !isEmptyRange(gap)).map(toStatement);
}

/**
 * Sets the fix of `statement` to the lowest of the ascending `unaffectedVersions` that follows it.
 */
function addUnaffectedVersion(statement: Statement, unaffectedVersions: Version[]): Statement {
  const { range } = statement;
  const bound = range && (getEnd(range) ?? getStart(range));
  if (!range || !bound || statement.fixedVersion !== undefined) return statement;
  const isOpen = getEnd(range) === undefined || bound.isBranch;
  const fix = unaffectedVersions.find(
    (version) =>
      areComparable(version, bound) &&
      compareParsedVersions(version, bound) > 0 &&
      (isOpen || !includesVersion(range, version)),
  );
  if (fix === undefined) return statement;
  if (!includesVersion(range, fix)) return { range, fixedVersion: fix.text };
  return toStatement({ first: range.first, after: range.after, before: fix });
}

function readStatements(
  { defaultStatus }: AffectedData,
  affected: Statement[],
  unaffectedEntries: AffectedVersion[],
): Statement[] {
  const unaffectedRanges = listRanges(unaffectedEntries.flatMap(readVersionEntry));
  const isAffectedByDefault =
    defaultStatus === "affected" || (defaultStatus !== "unaffected" && affected.length === 0);
  // The kernel lists the version that introduced a flaw, and then only unaffected ranges.
  const isInverted =
    isAffectedByDefault &&
    unaffectedRanges.length > 0 &&
    (affected.length === 0 ||
      (!unaffectedRanges.some(isSingleVersion) &&
        affected.every(({ range }) => range && isSingleVersion(range))));
  if (isInverted) return invertRanges(unaffectedRanges);

  if (affected.length > 0) {
    const versions = compact(unaffectedRanges.map(({ first }) => first))
      .filter(({ isBranch }) => !isBranch)
      .sort(compareParsedVersions);
    return affected.map((statement) => addUnaffectedVersion(statement, versions));
  }
  if (defaultStatus !== "affected") return [];
  if (unaffectedEntries.length === 0) return [{ range: null }];
  return unaffectedEntries.map(({ version = "" }) =>
    isReleaseName(version)
      ? { range: null, label: `Before ${version}`, fixedVersion: version }
      : { range: null },
  );
}

function listUncertainRanges(entry: AffectedVersion): VersionRange[] {
  const { version, status, lessThan, lessThanOrEqual } = entry;
  const end = lessThan ?? lessThanOrEqual;
  if (status === "unknown") return readVersionEntry(entry).map(({ range }) => range ?? {});
  if (status === "unaffected" || end === undefined || end === "*") return [];
  // A range that starts and ends at one version often means "up to" that version.
  if (version === lessThanOrEqual) return listRanges(readVersionEntry({ lessThanOrEqual }));
  return dropPlaceholder(end) === undefined ? listRanges(readVersionEntry({ version })) : [];
}

/** Reads one element of `affected`. It has no statements when it lists nothing as affected. */
export function readAffected(data: AffectedData): Listing {
  const entries = normalizeEntries(data);
  const [commitEntries, versionEntries] = partition(entries, isCommitEntry);
  const listEntries = (status: string): AffectedVersion[] =>
    versionEntries.filter((entry) => (entry.status ?? "affected") === status);

  const unaffectedEntries = listEntries("unaffected");
  const affected = listEntries("affected").flatMap(readVersionEntry);
  const statements = readStatements(data, affected, unaffectedEntries);
  const isAffectedByCommit = commitEntries.some(({ status }) => status === "affected");
  const isUnstated =
    isAffectedByCommit || (entries.length === 0 && data.defaultStatus !== "unaffected");
  const hasOpenUnaffectedRange = unaffectedEntries.some(
    ({ lessThan, lessThanOrEqual }) => (lessThan ?? lessThanOrEqual) === "*",
  );
  const isClosed =
    hasOpenUnaffectedRange ||
    (data.defaultStatus !== "affected" && (affected.length > 0 || isAffectedByCommit));
  return {
    statements: statements.length === 0 && isUnstated ? [{ range: null }] : statements,
    uncertainRanges: versionEntries.flatMap(listUncertainRanges),
    isExhaustive: isClosed && affected.every(({ range }) => range !== null),
  };
}
