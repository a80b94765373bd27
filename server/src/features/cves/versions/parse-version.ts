/** A run of numbers and the word before it: `8.0 U3n` is `8.0`, `u 3` and `n`. */
export interface Segment {
  /** Empty in a version's first segment. */
  tag: string;
  numbers: number[];
}

export interface Version {
  /** As published. */
  text: string;
  segments: [Segment, ...Segment[]];
  /** It ends in a wildcard, as `9.1.x` does. */
  isBranch: boolean;
}

/** In ascending order. Every other tag follows the release that it extends. */
export const PRERELEASE_TAGS = ["dev", "alpha", "beta", "milestone", "preview", "rc"];

export const BUILD_TAG = "build";

const MAX_TEXT_LENGTH = 64;

const MAX_CACHED_VERSION_COUNT = 5000;

const TAGS_BY_WORD = new Map(
  Object.entries({
    dev: ["dev", "snapshot", "nightly", "canary", "next"],
    alpha: ["alpha"],
    beta: ["beta"],
    milestone: ["milestone"],
    preview: ["preview", "pre", "ea"],
    rc: ["rc", "cr"],
    [BUILD_TAG]: ["build"],
    u: ["update"],
    p: ["patch", "patchlevel", "pl", "post"],
    h: ["hotfix", "hf"],
    sp: ["servicepack", "sp"],
    cu: ["cumulativeupdate", "cu"],
    su: ["su"],
  }).flatMap(([tag, words]) => words.map((word) => [word, tag])),
);

const TAGS = new Set(TAGS_BY_WORD.values());

/** These letters abbreviate a prerelease only before a number: `3.0.0-M8`, but not `1.1.1m`. */
const TAGS_BY_NUMBERED_LETTER = new Map([
  ["a", "alpha"],
  ["b", "beta"],
  ["m", "milestone"],
]);

const PREFIX_PATTERN = /^(?:version|ver\.?|v\.?|r|esxi-?)\s*/;
/** ESXi's image names omit the dot: `ESXi80U3d-24585383`. */
const ESXI_PATTERN = /^esxi(\d)(\d)(?=u)/;
/** A prerelease in parentheses is part of the version: `7.4.3 (beta)`. */
const COMMENT_PATTERN = /\s+\((?!alpha|beta|preview|pre-?release|rc)[^()]*\)$/;
const CHANNEL_PATTERN =
  /[\s._-]*(?:lts|esr|ga|final|release|stable|latest|(?:fips and )?ndcpp|fips)$/;
const WILDCARD_PATTERN = /(?:\.x|\.?\*)+$/;
const SYNTAX_PATTERN = /^\d[a-z\d .,_+()-]*$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
const COMMIT_PATTERN = /^(?=.*[a-f])[\da-f]{7,}$|^[\da-f]{32,}$/i;
const TOKEN_PATTERN = /([^a-z\d]*)(?:(\d+)|([a-z]+(?: (?:fix|pack|level|update))?))(?=(\d?))/g;

export function isDate(text: string): boolean {
  return DATE_PATTERN.test(text);
}

export function isCommit(text: string): boolean {
  return COMMIT_PATTERN.test(text);
}

function readTag(word: string, separator: string, isNumbered: boolean): string | undefined {
  const tag = TAGS_BY_WORD.get(word.replace(" ", ""));
  if (tag !== undefined) return tag;
  if (isNumbered && word.length <= 2) return TAGS_BY_NUMBERED_LETTER.get(word) ?? word;
  return separator === "" && word.length <= 3 ? word : undefined;
}

function readSegments(text: string): Version["segments"] | null {
  let segment: Segment = { tag: "", numbers: [] };
  const segments: Version["segments"] = [segment];
  for (const [, separator = "", digits, word, nextDigit] of text.matchAll(TOKEN_PATTERN)) {
    if (word !== undefined) {
      const tag = readTag(word, separator, nextDigit !== "");
      if (tag === undefined) return null;
      segments.push((segment = { tag, numbers: [] }));
      continue;
    }
    const followsNumber = segment.numbers.length > 0;
    // A space or a comma between two numbers separates two versions.
    if (followsNumber && /[ ,]/.test(separator)) return null;
    const isNumberOfTag = !followsNumber && TAGS.has(segment.tag);
    if (!isNumberOfTag && /[-_+]/.test(separator)) {
      segments.push((segment = { tag: BUILD_TAG, numbers: [] }));
    }
    if (!Number.isSafeInteger(Number(digits))) return null;
    segment.numbers.push(Number(digits));
  }
  return segments;
}

/** `14.1-43.56`, `14.1 build 43.56` and `14.1.43.56` are spellings of one version. */
function joinDottedBuild(segments: Version["segments"]): Version["segments"] {
  const [release, build, ...others] = segments;
  if (release.numbers.length !== 2 || build?.tag !== BUILD_TAG || build.numbers.length !== 2) {
    return segments;
  }
  return [{ tag: "", numbers: [...release.numbers, ...build.numbers] }, ...others];
}

function readVersion(text: string): Version | null {
  const bareText = text
    .trim()
    .toLowerCase()
    .replace(ESXI_PATTERN, "$1.$2")
    .replace(PREFIX_PATTERN, "")
    .replace(COMMENT_PATTERN, "")
    .replace(CHANNEL_PATTERN, "");
  const fixedPart = bareText.replace(WILDCARD_PATTERN, "");
  if (!SYNTAX_PATTERN.test(fixedPart) || isDate(fixedPart) || isCommit(fixedPart)) return null;
  const segments = readSegments(fixedPart);
  if (segments === null) return null;
  return {
    text: text.trim(),
    segments: joinDottedBuild(segments),
    isBranch: fixedPart !== bareText,
  };
}

/** A check of one version parses it, and the same few fixes, thousands of times. */
const versionsByText = new Map<string, Version | null>();

/**
 * Returns null unless all of `text` is one version. A date, a commit hash and free text are not.
 * The result is cached, so it must not be mutated.
 */
export function parseVersion(text: string): Version | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const cachedVersion = versionsByText.get(text);
  if (cachedVersion !== undefined) return cachedVersion;
  if (versionsByText.size >= MAX_CACHED_VERSION_COUNT) versionsByText.clear();
  const version = readVersion(text);
  versionsByText.set(text, version);
  return version;
}
