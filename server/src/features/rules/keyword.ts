import { deburr, uniqBy } from "es-toolkit";

const CVE_ID_PATTERN = /^cve-\d{4}-\d{4,}$/;

/** Printable ASCII without an underscore or a double space is already normalized. */
const NORMALIZABLE_PATTERN = /[^ -~]|_| {2}/;

export interface Keyword {
  /** As the user typed it, without quotes. */
  label: string;
  /** The folded text to search for. */
  term: string;
  mode: "substring" | "wholeWord" | "cveId";
  /** Equal for keywords that match the same items. */
  key: string;
}

/** Removes accents and unifies hyphens, quotation marks and white space, but keeps the case. */
export function normalizeText(text: string): string {
  if (!NORMALIZABLE_PATTERN.test(text)) return text;
  return deburr(text.normalize("NFKD").replaceAll(/[\p{M}\p{Cf}]/gu, ""))
    .replaceAll(/[\p{Pd}−]/gu, "-")
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/[“”„]/g, '"')
    .replaceAll(/[\s_]{2,}|[^\S ]|_/g, " ");
}

/** Keeps the offsets of `normalizedText`. Sigma is the one letter whose lower case has two forms. */
export function foldCase(normalizedText: string): string {
  return normalizedText.toLowerCase().replaceAll("ς", "σ");
}

export function foldText(text: string): string {
  return foldCase(normalizeText(text)).trim();
}

/** Parses a keyword in its stored form, where straight double quotes mean a whole word. */
export function parseKeyword(storedKeyword: string): Keyword {
  const isQuoted = /^".*"$/.test(storedKeyword);
  const label = isQuoted ? storedKeyword.slice(1, -1) : storedKeyword;
  const term = foldText(label);
  const textMode = isQuoted ? "wholeWord" : "substring";
  const mode = CVE_ID_PATTERN.test(term) ? "cveId" : textMode;
  return { label, term, mode, key: `${mode}:${term}` };
}

function toStoredKeyword(input: string): string {
  const text = input
    .replaceAll(/[“”„«»]/g, '"')
    .replaceAll(/\s+/g, " ")
    .trim();
  const label = text.replaceAll(/^[" ]+|(?<![" ])[" ]+$/g, "");
  if (/^".*"$/.test(text)) return `"${label}"`;
  // An unpaired quote at either end is a typing error; a pair inside the keyword is text.
  return label.includes('"') ? text : label;
}

/** Turns typed or pasted text into stored keywords, without blanks or duplicates. */
export function normalizeKeywords(inputs: string[]): string[] {
  const storedKeywords = inputs
    .flatMap((input) => input.split(/[,，\n\r]/))
    .map(toStoredKeyword)
    .filter((keyword) => parseKeyword(keyword).term !== "");
  return uniqBy(storedKeywords, (keyword) => parseKeyword(keyword).key);
}
