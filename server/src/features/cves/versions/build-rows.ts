import { compact, groupBy, partition, uniq, uniqBy } from "es-toolkit";

import { compareParsedVersions, compareVersions, getBranch, getMajor } from "./compare-versions.ts";
import type { Fix } from "./fix.ts";
import type { Version } from "./parse-version.ts";
import type { Listing, Statement } from "./statement.ts";
import {
  formatRange,
  getEnd,
  getStart,
  includesVersion,
  isSingleVersion,
  type VersionRange,
} from "./version-range.ts";

type FixRow = Omit<Fix, "productId" | "productName" | "release">;

const UNSTATED_RANGE = "Versions not stated";

const MAX_LIST_LENGTH = 4;

/** A chip maker can state hundreds of model names as one version. */
const NAME_LIST_PATTERN = /^(?:[^\s,]+, ){10}/;

/** Statements that are shown as one row. */
interface StatementGroup {
  text: string;
  statements: Statement[];
}

export function formatList(texts: string[]): string {
  if (texts.length <= MAX_LIST_LENGTH) return texts.join(", ");
  const shownTexts = texts.slice(0, MAX_LIST_LENGTH - 1);
  return `${shownTexts.join(", ")} and ${texts.length - shownTexts.length} more`;
}

function formatSingleVersions(statements: Statement[]): string {
  const versions = compact(statements.map(({ range }) => range?.first));
  const texts = uniq(versions.sort(compareParsedVersions).map(({ text }) => text));
  if (texts.length <= MAX_LIST_LENGTH) return texts.join(", ");
  return `${texts.length} versions from ${texts[0]} to ${texts.at(-1)}`;
}

function formatStatement({ range, label = UNSTATED_RANGE }: Statement): string {
  if (range) return formatRange(range);
  return NAME_LIST_PATTERN.test(label) ? formatList(label.split(", ")) : label;
}

/** Whether `other` has the same fix and covers all the versions of `statement`. */
function isCoveredBy(statement: Statement, other: Statement): boolean {
  const { range } = statement;
  if (!range || !other.range || statement.fixedVersion !== other.fixedVersion) return false;
  if (statement.qualifier !== other.qualifier) return false;
  const start = getStart(range);
  const coversStart = start ? includesVersion(other.range, start) : !getStart(other.range);
  const coversEnd = range.last
    ? includesVersion(other.range, range.last) && !range.last.isBranch
    : getEnd(range)?.text === other.range.before?.text && !other.range.last;
  return coversStart && coversEnd && formatRange(range) !== formatRange(other.range);
}

function dropCoveredStatements(statements: Statement[]): Statement[] {
  const rangeStatements = statements.filter(({ range }) => range && !isSingleVersion(range));
  return statements.filter(
    (statement) =>
      !rangeStatements.some(
        (other) => isCoveredBy(statement, other) && !isCoveredBy(other, statement),
      ),
  );
}

/**
 * Groups the single versions that have the same fix into one row, and the release names without a
 * fix into another.
 */
function groupStatements(statements: Statement[]): StatementGroup[] {
  const groups = groupBy(statements, (statement) => {
    const { range, fixedVersion = "" } = statement;
    if (range && isSingleVersion(range)) return `versions ${fixedVersion}`;
    return range || fixedVersion ? `range ${formatStatement(statement)} ${fixedVersion}` : "names";
  });
  return Object.entries(groups).map(([key, members]) => ({
    text: key.startsWith("versions")
      ? formatSingleVersions(members)
      : formatList(uniq(members.map(formatStatement))),
    statements: members,
  }));
}

function findNewestVersion(ranges: VersionRange[]): Version | undefined {
  const bounds = compact(ranges.map((range) => getEnd(range) ?? getStart(range)));
  return bounds.sort(compareParsedVersions).at(-1);
}

export function compareNewestFirst(left: FixRow, right: FixRow): number {
  const [leftVersion, rightVersion] = [left, right].map(({ ranges }) => findNewestVersion(ranges));
  if (leftVersion && rightVersion) return compareParsedVersions(rightVersion, leftVersion);
  if (leftVersion || rightVersion) return leftVersion ? -1 : 1;
  return compareVersions(right.fixedVersion ?? "", left.fixedVersion ?? "");
}

/**
 * Apple lists "before 15.8.4" and "before 26.7.4" for two major versions. The second then starts
 * after the branch that the first fixes.
 */
function excludeOlderMajors({ range }: Statement, statements: Statement[]): VersionRange | null {
  if (!range?.before || getStart(range)) return range;
  const major = getMajor(range.before);
  const olderFixes = statements.flatMap((other) => {
    const fix = other.fixedVersion !== undefined && other.range?.before;
    const isOlderMajor = fix && getMajor(fix) < major;
    return isOlderMajor && !other.range?.first ? fix : [];
  });
  const previousFix = olderFixes.sort(compareParsedVersions).at(-1);
  return previousFix ? { ...range, after: getBranch(previousFix) } : range;
}

/** The prefix keeps a published name such as `constructor` from being an inherited key. */
function toQualifierKey({ qualifier = "" }: Statement): string {
  return `qualifier ${qualifier}`;
}

function listQualifiers(statements: Statement[]): string[] {
  return uniq(statements.map(({ qualifier = "" }) => qualifier));
}

/** Turns one product's merged `listing` into rows, newest branch first. */
export function buildRows(listing: Listing): FixRow[] {
  const [stated, unstated] = partition(
    listing.statements,
    ({ range, label }) => range !== null || label !== undefined,
  );
  const statements = stated.length > 0 ? dropCoveredStatements(stated) : unstated;
  const statementsByQualifier = groupBy(statements, toQualifierKey);
  const qualifierCount = listQualifiers(statements).length;
  const rows = groupStatements(statements).map(({ text, statements: members }): FixRow => {
    const qualifiers = listQualifiers(members);
    const isQualified = qualifiers.length < qualifierCount && !qualifiers.includes("");
    const ranges = compact(
      members.map((member) =>
        excludeOlderMajors(member, statementsByQualifier[toQualifierKey(member)] ?? []),
      ),
    );
    return {
      affectedRange: isQualified ? `${text} (${formatList(qualifiers)})` : text,
      fixedVersion: members[0]?.fixedVersion ?? null,
      ranges: uniqBy(ranges, formatRange),
      uncertainRanges: [],
      isExhaustive: listing.isExhaustive && ranges.length > 0,
    };
  });
  return rows
    .sort(compareNewestFirst)
    .map((row, index) =>
      index === 0 ? { ...row, uncertainRanges: listing.uncertainRanges } : row,
    );
}
