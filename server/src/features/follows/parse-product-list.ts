import { compact } from "es-toolkit";

import { createFieldError } from "../../http/api-error.ts";
import { MAX_VERSION_LENGTH } from "./schemas.ts";

export interface NameAndVersion {
  name: string;
  version: string | null;
}

const ENTRY_SEPARATOR_PATTERN = /[,;|\t•·、]/;
const LIST_MARKER_PATTERN =
  /^(?:[-*+>–—◦▪●○■□☐☑✓✔]+ ?|\(?\d{1,4}[.)] |\[[ x]?\] ?|(?:and|or|&) )+/i;
/** A word that starts a version: "7.4.2", "v17", "R81.20", "CU14". */
const VERSION_START_PATTERN = /^(?:v\.?|r|cu|sp)?\d/i;
const TRAILING_COMMENT_PATTERN = / (?:\(\D|[-–—#] ).*$/;
const MAX_NAME_WORD_COUNT = 12;
/** The time to parse an entry is quadratic in its length. */
const MAX_ENTRY_LENGTH = 500;

function requireShortEntry(text: string): string {
  if (text.length <= MAX_ENTRY_LENGTH) return text;
  const detail = `An entry can have up to ${MAX_ENTRY_LENGTH} characters. Separate products with commas or new lines.`;
  throw createFieldError("text", detail);
}

/** Removes list markers and quotes, and leaves one space between words, also in "nginx:1.27". */
function cleanEntry(text: string): string {
  return text
    .replaceAll(/[\p{Cf}\p{Cs}"“”`]/gu, "")
    .replaceAll(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .replace(LIST_MARKER_PATTERN, "")
    .replace(/ ?(?:[:@(/]|==?| [-–—] | version | ver\.? ) ?(v?\d[^)]*)\)?$/i, " $1")
    .replace(/[.:]$/, "")
    .trim();
}

function isVersionOnly(text: string): boolean {
  return /^v?\d+(?:\.\S+(?: \S+)?)?$/i.test(text);
}

/** A version in a column of its own belongs to the entry before it. */
function splitLine(line: string): string[] {
  const entries: string[] = [];
  const columns = line.split(ENTRY_SEPARATOR_PATTERN).map(requireShortEntry);
  for (const text of compact(columns.map(cleanEntry))) {
    const previous = isVersionOnly(text) ? entries.pop() : undefined;
    entries.push(previous === undefined ? text : requireShortEntry(`${previous} ${text}`));
  }
  return entries.filter((text) => /[\p{L}\p{N}]/u.test(text));
}

/** Splits a pasted list at its lines, commas and bullets. */
export function splitEntries(text: string): string[] {
  return text
    .normalize("NFKC")
    .split(/[\r\n\u2028]/)
    .flatMap(splitLine);
}

/** A dotted number is the version, and words before it are a model: "100F 7.4.2". */
function readVersion(words: string[]): string {
  const dottedIndex = words.findIndex((word) => /\d\.\d/.test(word));
  return words
    .slice(Math.max(dottedIndex, 0))
    .join(" ")
    .replace(/^v\.?(?=\d)/i, "")
    .replace(TRAILING_COMMENT_PATTERN, "");
}

/** Each split of `text` into a name and a version, the longest name first. */
export function listNameVersionSplits(text: string): NameAndVersion[] {
  const words = text.trim().split(/\s+/);
  const splits = words.slice(0, MAX_NAME_WORD_COUNT + 1).flatMap((word, index) => {
    if (index === 0 || !VERSION_START_PATTERN.test(word)) return [];
    const version = readVersion(words.slice(index));
    const name = words.slice(0, index).join(" ");
    return version.length <= MAX_VERSION_LENGTH ? [{ name, version }] : [];
  });
  return [{ name: text, version: null }, ...splits.toReversed()];
}

/** Parses as much of `text` as possible as a version. */
export function splitVersion(text: string): NameAndVersion {
  return listNameVersionSplits(text).at(-1) ?? { name: text, version: null };
}
