import { parseVersion, PRERELEASE_TAGS, type Segment, type Version } from "./parse-version.ts";

/** A first number of at least this value is a year or a build number. */
const MIN_SERIAL_NUMBER = 1000;

const TEXT_COLLATOR = new Intl.Collator("en", { numeric: true });

/** Negative for a prerelease, 0 for no segment and 1 for any other. */
function getRank(segment: Segment | undefined): number {
  if (segment === undefined) return 0;
  const index = PRERELEASE_TAGS.indexOf(segment.tag);
  return index === -1 ? 1 : index - PRERELEASE_TAGS.length;
}

function compareNumbers(left: number[], right: number[]): number {
  for (let index = 0; index < Math.max(left.length, right.length); index += 1) {
    const difference = (left[index] ?? 0) - (right[index] ?? 0);
    if (difference !== 0) return Math.sign(difference);
  }
  return 0;
}

function compareSegments(left: Segment | undefined, right: Segment | undefined): number {
  if (left !== undefined && left.tag === right?.tag) {
    return compareNumbers(left.numbers, right.numbers);
  }
  const difference = getRank(left) - getRank(right);
  if (difference !== 0 || left === undefined || right === undefined) return Math.sign(difference);
  return left.tag < right.tag ? -1 : 1;
}

/** The index of the first segment that differs, or -1 for equal versions. */
function findDifferenceIndex({ segments: left }: Version, { segments: right }: Version): number {
  for (let index = 0; index < Math.max(left.length, right.length); index += 1) {
    if (compareSegments(left[index], right[index]) !== 0) return index;
  }
  return -1;
}

/** A total order, which is meaningful where `areComparable` holds. */
export function compareParsedVersions(left: Version, right: Version): number {
  const index = findDifferenceIndex(left, right);
  return index === -1 ? 0 : compareSegments(left.segments[index], right.segments[index]);
}

function startsWithNumbers(numbers: number[], prefix: number[]): boolean {
  return prefix.every((number, index) => number === (numbers[index] ?? 0));
}

/**
 * Whether `version` continues with a tag where `other` continues with a number: `8.0 U3`, `8.0.3`.
 */
function hasTagForNumber(version: Version, other: Version, index: number): boolean {
  const numbers = version.segments[index]?.numbers ?? [];
  return (
    getRank(version.segments[index + 1]) > 0 &&
    startsWithNumbers(other.segments[index]?.numbers ?? [], numbers)
  );
}

export function getMajor({ segments: [{ numbers }] }: Version): number {
  return numbers[0] ?? 0;
}

export function isSerial(version: Version): boolean {
  return getMajor(version) >= MIN_SERIAL_NUMBER;
}

/** False when the versions use different numbering schemes, so that their order is undefined. */
export function areComparable(left: Version, right: Version): boolean {
  if (isSerial(left) !== isSerial(right)) return false;
  const index = findDifferenceIndex(left, right);
  const [leftSegment, rightSegment] = [left.segments[index], right.segments[index]];
  if (leftSegment === undefined || rightSegment === undefined) return true;
  if (leftSegment.tag === rightSegment.tag) {
    return !hasTagForNumber(left, right, index) && !hasTagForNumber(right, left, index);
  }
  const areLetters = leftSegment.numbers.length === 0 && rightSegment.numbers.length === 0;
  return areLetters || getRank(leftSegment) < 0 || getRank(rightSegment) < 0;
}

/** Whether `version` equals `prefix` or extends it, as `7.4.2` and `7.4-h1` extend `7.4`. */
export function startsWithVersion(version: Version, prefix: Version): boolean {
  return prefix.segments.every((expected, index) => {
    const segment = version.segments[index];
    if (segment?.tag !== expected.tag) return false;
    return index === prefix.segments.length - 1
      ? startsWithNumbers(segment.numbers, expected.numbers)
      : compareNumbers(segment.numbers, expected.numbers) === 0;
  });
}

/** The versions that differ from `version` only in its last number: `7.4.x` for `7.4.2`. */
export function getBranch(version: Version): Version {
  const [{ numbers }, ...others] = version.segments;
  const segments: Version["segments"] =
    others.length > 0
      ? [{ tag: "", numbers }, ...others.slice(0, -1)]
      : [{ tag: "", numbers: numbers.length > 1 ? numbers.slice(0, -1) : numbers }];
  return { text: `${segments[0].numbers.join(".")}.x`, segments, isBranch: true };
}

/** Returns -1, 0 or 1. Text that is not a version sorts before every version. */
export function compareVersions(left: string, right: string): number {
  const [leftVersion, rightVersion] = [parseVersion(left), parseVersion(right)];
  if (leftVersion && rightVersion) return compareParsedVersions(leftVersion, rightVersion);
  if (leftVersion || rightVersion) return leftVersion ? 1 : -1;
  return Math.sign(TEXT_COLLATOR.compare(left, right));
}
