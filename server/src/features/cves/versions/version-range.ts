import { areComparable, compareParsedVersions, startsWithVersion } from "./compare-versions.ts";
import { BUILD_TAG, type Version } from "./parse-version.ts";

/** Without a start or an end, the range is open on that side. */
export interface VersionRange {
  /** The inclusive start. */
  first?: Version;
  /** The exclusive start. */
  after?: Version;
  /** The inclusive end. A branch includes all its versions. */
  last?: Version;
  /** The exclusive end. */
  before?: Version;
}

type Containment = "inside" | "outside" | "uncertain";

/** Users omit these from a version, so `22.7` may be any `22.7R…`. */
const OMITTED_TAGS = new Set([BUILD_TAG, "r", "u"]);

export function getStart(range: VersionRange): Version | undefined {
  return range.first ?? range.after;
}

export function getEnd(range: VersionRange): Version | undefined {
  return range.last ?? range.before;
}

export function isSingleVersion({ first, last }: VersionRange): boolean {
  return first !== undefined && !first.isBranch && first.text === last?.text;
}

function isAfterStart({ first, after }: VersionRange, version: Version): boolean {
  if (after?.isBranch && startsWithVersion(version, after)) return false;
  if (after) return compareParsedVersions(version, after) > 0;
  if (first?.isBranch && startsWithVersion(version, first)) return true;
  return first === undefined || compareParsedVersions(version, first) >= 0;
}

function isBuildOf(version: Version, release: Version): boolean {
  const [tag, ...others] = version.segments.slice(release.segments.length).map(({ tag }) => tag);
  if (tag !== BUILD_TAG || others.length > 0) return false;
  const segments = version.segments.slice(0, -1) as Version["segments"];
  return compareParsedVersions({ ...version, segments }, release) === 0;
}

function isBeforeEnd({ last, before }: VersionRange, version: Version): boolean {
  if (before) return compareParsedVersions(version, before) < 0;
  if (last === undefined || compareParsedVersions(version, last) <= 0) return true;
  return last.isBranch ? startsWithVersion(version, last) : isBuildOf(version, last);
}

/** Treats `version` as exact and in the range's numbering scheme, as a record's own bounds are. */
export function includesVersion(range: VersionRange, version: Version): boolean {
  return isAfterStart(range, version) && isBeforeEnd(range, version);
}

/**
 * Whether `version` lacks the segment that determines its order relative to `bound`: `7.4`,
 * `7.4.2`.
 */
function isAbbreviationOf(version: Version, bound: Version): boolean {
  if (!startsWithVersion(bound, version)) return false;
  const index = version.segments.length - 1;
  const omittedNumbers = bound.segments[index]?.numbers.slice(
    version.segments[index]?.numbers.length,
  );
  return (
    (omittedNumbers?.some((number) => number > 0) ?? false) ||
    OMITTED_TAGS.has(bound.segments[index + 1]?.tag ?? "")
  );
}

function checkBound(bound: Version | undefined, version: Version, isWithin: boolean): Containment {
  if (bound && (!areComparable(version, bound) || isAbbreviationOf(version, bound))) {
    return "uncertain";
  }
  return isWithin ? "inside" : "outside";
}

/** As `includesVersion`, for a `version` that may be abbreviated or in another numbering scheme. */
export function getContainment(range: VersionRange, version: Version): Containment {
  const isWithinEnd = isBeforeEnd(range, version);
  const start = checkBound(getStart(range), version, isAfterStart(range, version));
  // "Up to 11.10" may or may not cover 11.10.0.2.
  const extendsLast = !isWithinEnd && range.last && startsWithVersion(version, range.last);
  const end = extendsLast ? "uncertain" : checkBound(getEnd(range), version, isWithinEnd);
  if (start === "outside" || end === "outside") return "outside";
  return start === "inside" && end === "inside" ? "inside" : "uncertain";
}

function startsBeforeEndOf(range: VersionRange, other: VersionRange): boolean {
  const start = getStart(range);
  return start === undefined || isBeforeEnd(other, start);
}

export function isEmptyRange(range: VersionRange): boolean {
  return !startsBeforeEndOf(range, range);
}

export function areOverlapping(left: VersionRange, right: VersionRange): boolean {
  return startsBeforeEndOf(left, right) && startsBeforeEndOf(right, left);
}

function formatVersion({ text, isBranch }: Version): string {
  return isBranch ? text.replace(/(?:\.x|\.?\*)+$/i, ".x") : text;
}

export function formatRange(range: VersionRange): string {
  const [start, end] = [getStart(range), getEnd(range)].map(
    (bound) => bound && formatVersion(bound),
  );
  if (start === undefined) {
    if (end === undefined) return "All versions";
    return range.before ? `Before ${end}` : `${end} and earlier`;
  }
  if (range.after) {
    if (end === undefined) return `After ${start}`;
    return `After ${start}, ${range.before ? "before" : "up to"} ${end}`;
  }
  if (end === undefined) return `${start} and later`;
  if (range.before) return `${start} before ${end}`;
  return start === end ? start : `${start} to ${end}`;
}
