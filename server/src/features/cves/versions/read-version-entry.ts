import { compact, uniqBy } from "es-toolkit";

import type { AffectedVersion } from "../cve-record.ts";
import { compareParsedVersions, getBranch, isSerial } from "./compare-versions.ts";
import { dropZeroStart, parseRangeText } from "./parse-range-text.ts";
import { isCommit, isDate, parseVersion, type Version } from "./parse-version.ts";
import { type Statement, toStatement } from "./statement.ts";
import { includesVersion, isEmptyRange, type VersionRange } from "./version-range.ts";

const PLACEHOLDER_PATTERN = /^(?:n\/?a|unknown|unspecified|none|publication|https?:.*|[-*0]?)$/i;
const RANGE_WORD_PATTERN = /[<>*]|\.x\b|\b(?:before|prior|below|earlier|older|through|all)\b/i;
const MAX_NAME_LENGTH = 60;

export function dropPlaceholder(text = ""): string | undefined {
  return PLACEHOLDER_PATTERN.test(text.trim()) ? undefined : text.trim();
}

/** Whether `text` names a release that cannot be ordered, such as `Utah Patch 10 Hot Fix 3`. */
export function isReleaseName(text: string): boolean {
  return (
    /\d/.test(text) &&
    text.length <= MAX_NAME_LENGTH &&
    !RANGE_WORD_PATTERN.test(text) &&
    !isDate(text) &&
    !isCommit(text)
  );
}

/** Reads `11.2.12, 11.2.10-h7` as one fix for each branch. Returns null unless all are versions. */
function parseFixes(text: string): Version[] | null {
  const versions = text.split(/ ?, ?/).map(parseVersion);
  return versions.every((version) => version !== null && !version.isBranch)
    ? compact(versions)
    : null;
}

/** The start of the branch after `branch`: `5.5` after `5.4.x`. */
export function getNextBranchStart(branch: Version): VersionRange {
  const [{ numbers }, ...others] = branch.segments;
  if (others.length > 0) return { after: branch };
  const first = parseVersion(numbers.with(-1, (numbers.at(-1) ?? 0) + 1).join("."));
  return first ? { first } : { after: branch };
}

/** Each fix ends its branch's affected range. The next branch is affected until its own fix. */
function splitAtFixes(start: VersionRange, fixes: Version[]): Statement[] {
  const sortedFixes = uniqBy(fixes, ({ text }) => text).sort(compareParsedVersions);
  return sortedFixes.flatMap((before, index) => {
    const previous = sortedFixes[index - 1];
    const range = { ...(previous ? getNextBranchStart(getBranch(previous)) : start), before };
    return isEmptyRange(range) ? [] : toStatement(range);
  });
}

/** Applies `changes` to an affected `range`. Returns null when one is not at a version. */
function applyChanges(range: VersionRange, { changes = [] }: AffectedVersion): Statement[] | null {
  const points = changes.map(({ at, status }) => ({ version: parseVersion(at), status }));
  const validPoints = points.flatMap(({ version, status }) => (version ? { version, status } : []));
  if (validPoints.length < points.length) return null;
  validPoints.sort((left, right) => compareParsedVersions(left.version, right.version));

  const { first, ...end } = range;
  const runs = [{ first, fixes: [] as Version[] }];
  for (const { version, status } of validPoints) {
    if (status === "unaffected") runs.at(-1)?.fixes.push(version);
    else if (runs.at(-1)?.fixes.length) runs.push({ first: version, fixes: [] });
  }
  return runs.flatMap((run) => {
    const [fix, ...otherFixes] = run.fixes;
    if (fix === undefined) return toStatement({ first: run.first, ...end });
    const statedRange = { first: run.first, ...end };
    // "Up to 1.4, unaffected at 1.6" keeps its stated end.
    if (end.last && otherFixes.length === 0 && !includesVersion(statedRange, fix)) {
      const isLater = compareParsedVersions(fix, end.last) > 0;
      return { range: statedRange, fixedVersion: isLater ? fix.text : undefined };
    }
    return splitAtFixes({ first: run.first }, run.fixes);
  });
}

function describeBounds(start: string | undefined, end: string, isEndIncluded: boolean): string {
  const shortEnd = isCommit(end) ? `commit ${end.slice(0, 7)}` : end;
  if (start === undefined || start === end || isCommit(start)) {
    return isEndIncluded ? `Up to ${shortEnd}` : `Before ${shortEnd}`;
  }
  return `${start} ${isEndIncluded ? "to" : "before"} ${shortEnd}`;
}

function readEnds({ lessThan, lessThanOrEqual }: AffectedVersion): VersionRange[] | null {
  const text = (lessThan ?? lessThanOrEqual ?? "").trim();
  if (/^\D*\*$|^[a-z][\w-]*\*$/i.test(text)) return [{}];
  const version = parseVersion(text);
  if (version) return [lessThan && !version.isBranch ? { before: version } : { last: version }];
  return (lessThan && parseFixes(text)?.map((before) => ({ before }))) || null;
}

function readBoundedEntry(entry: AffectedVersion): Statement[] {
  const startText = dropPlaceholder(entry.version);
  const endText = entry.lessThan ?? entry.lessThanOrEqual ?? "";
  const ends = dropPlaceholder(endText) !== undefined || endText === "*" ? readEnds(entry) : null;
  if (ends === null) {
    if (dropPlaceholder(endText) === undefined) return [{ range: null }];
    const isEndIncluded = entry.lessThan === undefined;
    const fixedVersion = !isEndIncluded && isReleaseName(endText) ? endText : undefined;
    return [
      { range: null, label: describeBounds(startText, endText, isEndIncluded), fixedVersion },
    ];
  }

  const [end = {}] = ends;
  const bound = end.before ?? end.last;
  const start = startText === entry.lessThan ? null : parseVersion(startText ?? "");
  // A start in another numbering scheme, such as the year in "2019 before 14.0.1", is not a valid
  // bound.
  const first = start && (!bound || isSerial(start) === isSerial(bound)) ? start : null;
  const range = dropZeroStart({ ...(first && { first }), ...end });
  const statements =
    (entry.changes?.length ? applyChanges(range, entry) : null) ??
    (end.before
      ? splitAtFixes({ first: range.first }, compact(ends.map(({ before }) => before)))
      : [{ range }]);
  const validStatements = statements.filter(({ range }) => range && !isEmptyRange(range));
  if (validStatements.length > 0) return validStatements;
  return [{ range: null, label: describeBounds(startText, endText, !end.before) }];
}

/**
 * `lessThan` sometimes contains more than a version: `< 26.8.3`, `6.2 or later`, `9.18 and below`.
 */
function normalizeEnd(entry: AffectedVersion): AffectedVersion {
  const { lessThan, ...otherFields } = entry;
  if (lessThan === undefined) return entry;
  const [, last] = /^(.+) (?:and|or) (?:below|earlier|prior|older)$/i.exec(lessThan) ?? [];
  if (last !== undefined) return { ...otherFields, lessThanOrEqual: last };
  return { ...entry, lessThan: lessThan.replace(/^<(?!=) ?| (?:and|or) (?:later|above)$/gi, "") };
}

/** Reads the versions of one element of `versions`, regardless of its status. */
export function readVersionEntry(entry: AffectedVersion): Statement[] {
  if (entry.lessThan !== undefined || entry.lessThanOrEqual !== undefined) {
    return readBoundedEntry(normalizeEnd(entry));
  }
  const text = dropPlaceholder(entry.version);
  if (text === undefined) return [{ range: null }];
  const label = isCommit(text) ? `Commit ${text.slice(0, 7)}` : text;
  const ranges = parseRangeText(text);
  if (ranges === null) return [{ range: null, label }];
  const [range] = ranges;
  const changed = range && ranges.length === 1 && entry.changes && applyChanges(range, entry);
  return changed && changed.length > 0 ? changed : ranges.map(toStatement);
}
