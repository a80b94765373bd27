import { compareParsedVersions } from "./compare-versions.ts";
import { parseVersion, type Version } from "./parse-version.ts";
import { isEmptyRange, type VersionRange } from "./version-range.ts";

/** Longer text is a free-form description, and would make the patterns slow. */
const MAX_TEXT_LENGTH = 400;

const FILLER_PATTERN = /\b(?:all|released|versions?|from)\b:?|\(inclusive\)|\.$/gi;

/**
 * The first pattern whose groups are all versions is used. Each group is named after the bound that
 * it captures.
 */
const RANGE_PATTERNS = [
  /^>= ?(?<first>.+?),? ?<= ?(?<last>.+)$/,
  /^>= ?(?<first>.+?),? ?< ?(?<before>.+)$/,
  /^> ?(?<after>.+?),? ?<= ?(?<last>.+)$/,
  /^> ?(?<after>.+?),? ?< ?(?<before>.+)$/,
  /^(?:(?<first>.+?) ?)?(?:<=|≤|(?:prior|up) to and including|through|thru) ?(?<last>.+)$/i,
  /^(?:(?<first>.+?) ?)?(?:<|before|prior(?: to)?|(?:earlier|older|lower) than|below) ?(?<before>.+)$/i,
  /^(?<last>.+) (?:and|or) (?:earlier|prior|below|before|older|lower|previous)$/i,
  /^(?<first>.+) (?:and|or) (?:later|above|newer|higher)$/i,
  /^(?:>=|≥) ?(?<first>.+)$/,
  /^> ?(?<after>.+)$/,
  /^(?<first>.+) (?:to|-|–) (?<last>.+)$/i,
  /^(?<first>\d+(?:\.\d+){2,})-(?<last>\d+(?:\.\d+){2,})$/,
  /^(?<first>(\d+)\.\d+(?:\.\d+)*)-(?<last>\2\.\d+(?:\.\d+)*)$/,
];

/** Many records start a range at 0, which only means that it is open. */
export function dropZeroStart(range: VersionRange): VersionRange {
  const { first, ...otherBounds } = range;
  const isZero = first?.segments[0].numbers.every((number) => number === 0);
  const isOnlyVersion = first && range.last && compareParsedVersions(first, range.last) === 0;
  return isZero && !isOnlyVersion ? otherBounds : range;
}

function matchRange(pattern: RegExp, text: string): VersionRange | null {
  const groups = pattern.exec(text)?.groups as Record<string, string | undefined> | undefined;
  if (groups === undefined) return null;
  const range: Record<string, Version> = {};
  for (const [name, boundText] of Object.entries(groups)) {
    if (boundText === undefined) continue;
    const bound = parseVersion(boundText);
    if (bound === null || (name === "before" && bound.isBranch)) return null;
    range[name] = bound;
  }
  return isEmptyRange(range) ? null : dropZeroStart(range);
}

function parseClause(text: string): VersionRange | null {
  for (const pattern of RANGE_PATTERNS) {
    const range = matchRange(pattern, text);
    if (range) return range;
  }
  return parseSingleVersion(text.replace(/^=+ ?/, ""));
}

function parseSingleVersion(text: string): VersionRange | null {
  const version = parseVersion(text);
  return version && { first: version, last: version };
}

/**
 * Parses a version, or ranges written as text: `>= 1.0, < 1.2`, `7.x before 7.0.73`. Returns null
 * unless every part of `text` can be parsed.
 */
export function parseRangeText(text: string): VersionRange[] | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (/^(?:all|any)(?: versions?)?$/i.test(text)) return [{}];
  const singleVersion = /^\d[\w.()]*$/.test(text) ? parseSingleVersion(text) : null;
  if (singleVersion) return [singleVersion];
  const plainText = text.replace(FILLER_PATTERN, " ").replace(/\s+/g, " ").trim();
  const range = parseClause(plainText);
  if (range) return [range];
  const clauses = plainText.split(/ ?[,;] ?(?!<| <)(?:and )?| and (?=v?\d)/i);
  const ranges = clauses.map(parseClause);
  return ranges.every((clause) => clause !== null) ? ranges : null;
}
