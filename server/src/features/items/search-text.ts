import { deburr } from "es-toolkit";

/** The largest position that a `tsvector` stores. */
const MAX_POSITION = 16_383;

/** Keeps a lexeme under PostgreSQL's limit of 2,046 bytes. */
const MAX_WORD_LENGTH = 100;

/** Letters and digits, with the suffix that distinguishes `C++` from `C#`. */
const WORD_PATTERN = /[\p{L}\p{N}]+(?:\+\+|#(?![\p{L}\p{N}]))?/gu;

/** The `tsvector` weight of the title's positions. It shares their bytes, so it takes no space. */
export const TITLE_WEIGHT = "A";

export type FacetName =
  | "cve"
  | "product"
  | "severity"
  | "exploitation"
  | "source"
  | "tag"
  | "framework";

/** Removes differences of case, accent and character width, and invisible characters. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize("NFKD").replaceAll(/[\p{M}\p{Cf}]/gu, "")).toLowerCase();
}

export function splitWords(normalizedText: string): string[] {
  const words = normalizedText.match(WORD_PATTERN) ?? [];
  return words.map((word) =>
    word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join("") : word,
  );
}

/** The quoted lexeme of a filter value. No word starts with `@`, so query text cannot match it. */
export function formatFacetLexeme(name: FacetName, value: string): string {
  return `'@${name}/${value.replaceAll(/['\\]/g, "\\$&")}'`;
}

/**
 * Returns a `tsvector` literal with the words of an item's texts and the values of `facets`.
 * PostgreSQL's own parser is bypassed, because it reads `Apache/Log4j` as a path and `C++` as `C`.
 */
export function buildSearchVector(
  title: string,
  otherTexts: string[],
  facets: Record<FacetName, string[]>,
): string {
  const lexemes = [];
  let position = 0;
  for (const [textIndex, text] of [title, ...otherTexts].entries()) {
    const weight = textIndex === 0 ? TITLE_WEIGHT : "";
    for (const word of splitWords(normalizeSearchText(text))) {
      position += 1;
      lexemes.push(`${word}:${Math.min(position, MAX_POSITION)}${weight}`);
    }
    // The position gap prevents a phrase from spanning two texts.
    position += 1;
  }
  for (const [name, values] of Object.entries(facets) as [FacetName, string[]][]) {
    for (const value of values) lexemes.push(formatFacetLexeme(name, value));
  }
  return lexemes.join(" ");
}
