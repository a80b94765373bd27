import { compact, mapValues } from "es-toolkit";

import type { CpeMatch } from "../cve-record.ts";
import { parseVersion } from "./parse-version.ts";
import { dropPlaceholder, readVersionEntry } from "./read-version-entry.ts";
import type { Listing, Statement } from "./statement.ts";

function removeEscapes(text: string): string {
  return text.includes("\\") ? text.replace(/\\(.)/g, "$1") : text;
}

function readRange(escapedMatch: CpeMatch): Statement[] {
  const match = mapValues(escapedMatch, (value) => value && removeEscapes(value));
  const statements = readVersionEntry({
    version: match.versionStartIncluding,
    ...(match.versionEndExcluding === undefined
      ? { lessThanOrEqual: match.versionEndIncluding ?? "*" }
      : { lessThan: match.versionEndExcluding }),
  });
  const after = parseVersion(match.versionStartExcluding ?? "");
  return statements.map((statement) =>
    after && statement.range ? { ...statement, range: { ...statement.range, after } } : statement,
  );
}

function readVersion(version: string | undefined, update: string | undefined): Statement {
  if (version === undefined) return { range: null };
  const text = compact([version, update]).join(update && /^[a-z]$/.test(update) ? "" : " ");
  const parsed = parseVersion(text);
  return parsed ? { range: { first: parsed, last: parsed } } : { range: null, label: text };
}

export function readCpe(match: CpeMatch): Listing {
  const fields = match.criteria
    .split(/(?<!\\):/)
    .slice(5, 11)
    .map(removeEscapes);
  const [version, update, , , edition, platform] = fields.map(dropPlaceholder);
  const hasBounds = Object.keys(match).some((key) => key.startsWith("version"));
  const statements =
    hasBounds || (fields[0] === "*" && update === undefined)
      ? readRange(match)
      : [readVersion(version, update?.replaceAll("_", " "))];
  const qualifier = compact([edition, platform]).join(", ").replaceAll("_", " ");
  return {
    statements: statements.map((statement) => ({ ...statement, qualifier })),
    uncertainRanges: [],
    isExhaustive: true,
  };
}
