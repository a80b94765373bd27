import { compact, isSubset, uniq } from "es-toolkit";

import {
  areComparable,
  compareParsedVersions,
  getBranch,
  startsWithVersion,
} from "./compare-versions.ts";
import { hasAmbiguousOrder, readDecimal } from "./decimal-versions.ts";
import type { Fix } from "./fix.ts";
import { parseVersion, type Version } from "./parse-version.ts";
import { listReleaseWords } from "./releases.ts";
import {
  getContainment,
  getEnd,
  getStart,
  includesVersion,
  isSingleVersion,
} from "./version-range.ts";

export interface VersionStatus {
  status: "affected" | "not_listed" | "unknown";
  /** The stated fix for an affected version. */
  fixedVersion: string | null;
  /** The row that lists an affected version. */
  fix: Fix | null;
}

const UNKNOWN: VersionStatus = { status: "unknown", fixedVersion: null, fix: null };
const NOT_LISTED: VersionStatus = { ...UNKNOWN, status: "not_listed" };

/** A version with this many numbers is complete, even where a record gives more. */
const COMPLETE_NUMBER_COUNT = 3;

/** A year or a Windows feature update, which names a release on its own. */
const RELEASE_PATTERNS = [/^20[0-3]\d$/, /^\d\dh[12]$/];

/** Conflicting rows, such as those of two platforms, give no fixed version. */
function toAffectedStatus(matches: Fix[]): VersionStatus {
  const fix = matches[0] ?? null;
  const hasSingleFix = matches.every(({ fixedVersion }) => fixedVersion === fix?.fixedVersion);
  return {
    status: "affected",
    fixedVersion: hasSingleFix ? (fix?.fixedVersion ?? null) : null,
    fix,
  };
}

/** The status of a release such as `2019` or `11 23H2`, or null when `text` is none. */
function getReleaseStatus(fixes: Fix[], text: string): VersionStatus | null {
  if (fixes.every(({ release }) => release === undefined)) return null;
  const words = listReleaseWords(text);
  if (words.length === 0) return null;
  const releases = fixes.map((fix) => ({ fix, words: listReleaseWords(fix.release ?? "") }));
  const matches = releases.filter(
    (release) => isSubset(release.words, words) && release.fix.fixedVersion !== text,
  );
  const exactMatches = matches.filter((release) => release.words.length === words.length);
  if (matches.length > 0) {
    return toAffectedStatus(
      (exactMatches.length > 0 ? exactMatches : matches).map(({ fix }) => fix),
    );
  }
  const pattern = RELEASE_PATTERNS.find((candidate) => candidate.test(words.join(" ")));
  const isComparable =
    releases.every((release) => release.words.length > 0) &&
    releases.some((release) => release.words.some((word) => pattern?.test(word)));
  return isComparable ? NOT_LISTED : null;
}

function isInFixBranch({ fixedVersion }: Fix, version: Version): boolean {
  const fixed = parseVersion(fixedVersion ?? "");
  return fixed !== null && startsWithVersion(version, getBranch(fixed));
}

/**
 * Whether `other` has fixed `version` although the range of `fix` covers it. Ranges overlap when
 * they omit their starts, as "before 5.4.291" and "before 5.10.235" do.
 */
function isContradictedBy(fix: Fix, other: Fix, version: Version): boolean {
  const fixed = parseVersion(other.fixedVersion ?? "");
  if (fixed === null || compareParsedVersions(fixed, version) > 0) return false;
  if (!fix.ranges.some((range) => includesVersion(range, fixed))) return false;
  return (
    isInFixBranch(other, version) || (fix.release !== other.release && !isInFixBranch(fix, version))
  );
}

function isOutside({ ranges, uncertainRanges, fixedVersion }: Fix, version: Version): boolean {
  const fixed = parseVersion(fixedVersion ?? "");
  const isFixed =
    fixed !== null && areComparable(fixed, version) && compareParsedVersions(fixed, version) <= 0;
  return (
    (isFixed || ranges.every((range) => getContainment(range, version) === "outside")) &&
    uncertainRanges.every((range) =>
      isSingleVersion(range)
        ? !includesVersion(range, version)
        : getContainment(range, version) === "outside",
    )
  );
}

function isComplete(version: Version, bound: Version): boolean {
  const [{ numbers }, suffix] = bound.segments;
  const requiredCount = Math.min(numbers.length, COMPLETE_NUMBER_COUNT);
  return (
    !version.isBranch &&
    version.segments[0].numbers.length >= requiredCount &&
    (suffix?.tag !== "r" || version.segments[1]?.tag === "r")
  );
}

function hasAmbiguousBound(fix: Fix, version: Version): boolean {
  const bounds = [...fix.ranges, ...fix.uncertainRanges].flatMap((range) => [
    getStart(range),
    getEnd(range),
  ]);
  return compact([...bounds, parseVersion(fix.fixedVersion ?? "")]).some((bound) =>
    hasAmbiguousOrder(version, bound, fix.isPerl ?? false),
  );
}

/** Whether the rows are precise enough to exclude a `version` that none of them covers. */
function canExcludeVersion(fixes: Fix[], version: Version): boolean {
  const isDecimal = readDecimal(version) !== undefined;
  if (fixes.some((fix) => (isDecimal || fix.isPerl) && hasAmbiguousBound(fix, version)))
    return false;
  const fixedVersions = compact(
    uniq(fixes.map(({ fixedVersion }) => fixedVersion ?? "")).map(parseVersion),
  );
  const isStatedFix = fixedVersions.some((fixed) => compareParsedVersions(fixed, version) === 0);
  if (!isStatedFix && !fixes.every(({ isExhaustive }) => isExhaustive)) return false;

  // A version between a range's end and its fix, or adjacent to a listed version, has no stated
  // status.
  const bounds = fixes.flatMap(({ ranges, fixedVersion }) => {
    const fixed = parseVersion(fixedVersion ?? "");
    const ends = ranges.flatMap((range) => {
      const end = getEnd(range) ?? range.first;
      const isConclusive = !isSingleVersion(range) && !(fixed && range.last);
      return end ? { version: end, isConclusive } : [];
    });
    return fixed ? [...ends, { version: fixed, isConclusive: true }] : ends;
  });
  bounds.sort((left, right) => compareParsedVersions(left.version, right.version));
  const previous = bounds.findLast((bound) => compareParsedVersions(bound.version, version) <= 0);
  const nearestBound = previous ?? bounds[0];
  if (nearestBound === undefined || !areComparable(nearestBound.version, version)) return false;
  const isConclusive = previous
    ? previous.isConclusive
    : fixes.every(({ ranges }) => !ranges.some(isSingleVersion));
  return isConclusive && isComplete(version, nearestBound.version);
}

/**
 * Checks a user-entered version against the `fixes` of one product in one CVE. It is `not_listed`
 * only when it is complete, comparable and outside what every source states.
 */
export function getVersionStatus(fixes: Fix[], versionText: string): VersionStatus {
  const releaseStatus = getReleaseStatus(fixes, versionText);
  if (releaseStatus?.status === "affected") return releaseStatus;
  const version = parseVersion(versionText);
  if (version === null) return releaseStatus ?? UNKNOWN;

  const matches = fixes.filter(
    (fix) =>
      fix.ranges.some((range) => getContainment(range, version) === "inside") &&
      !fixes.some((other) => isContradictedBy(fix, other, version)),
  );
  const branchMatches = matches.filter((fix) => isInFixBranch(fix, version));
  if (matches.length > 0)
    return toAffectedStatus(branchMatches.length > 0 ? branchMatches : matches);
  if (releaseStatus) return releaseStatus;

  return fixes.every((fix) => isOutside(fix, version)) && canExcludeVersion(fixes, version)
    ? NOT_LISTED
    : UNKNOWN;
}
