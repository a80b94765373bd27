import { uniq } from "es-toolkit";
import { z } from "zod";

import { formatFacetLexeme, normalizeSearchText, splitWords } from "../items/search-text.ts";

export const searchTermSchema = z
  .object({
    words: z
      .array(z.string())
      .describe("Lower-case words without accents, which match when adjacent and in this order."),
    isPrefix: z.boolean().describe("Whether the last word also matches the start of a word."),
  })
  .meta({ id: "SearchTerm" });

export type SearchTerm = z.infer<typeof searchTermSchema>;

const CURLY_QUOTE_PATTERN = /[“”„‟«»]/g;

/** A CVE id, or its start, with any separators or none. */
const LOOSE_CVE_ID_PATTERN = /\bcve[\s\p{Pd}−_]*(\d{4})(?:[\s\p{Pd}−_]*(\d+))?\b/gu;

/** Text in quotes, or else a run without separators. An unpaired quote is ignored. */
const TERM_PATTERN = /"[^"]*"|[^\s",;]+/g;

/** One word in quotes, as in alert rules, or after a dot: `.NET` must not find "network". */
const WHOLE_WORD_PATTERN = /^"\S+"$|^\.\p{L}+$/u;

/** Hyphen-joined words that end in a whole CVE id, or are one without its `cve`. */
const COMPLETE_CVE_ID_PATTERN = /(?:^|\bcve-)\d{4}-\d{4,}$/;

function normalizeQueryText(text: string): string {
  return normalizeSearchText(text)
    .replaceAll(CURLY_QUOTE_PATTERN, '"')
    .replaceAll(LOOSE_CVE_ID_PATTERN, "cve-$1-$2");
}

function createTerm(termText: string): SearchTerm {
  const words = splitWords(termText);
  const isWholeWord =
    WHOLE_WORD_PATTERN.test(termText) || COMPLETE_CVE_ID_PATTERN.test(words.join("-"));
  return { words, isPrefix: !isWholeWord };
}

/** Returns the terms that must all match. Punctuation inside a term (`pan-os`) makes a phrase. */
export function parseSearchTerms(queryText: string): SearchTerm[] {
  const termTexts = normalizeQueryText(queryText).match(TERM_PATTERN) ?? [];
  return uniq(termTexts)
    .map(createTerm)
    .filter((term) => term.words.length > 0);
}

/** Each keyword is one term of whole words. */
export function parseExcludedTerms(keywords: string[]): SearchTerm[] {
  return keywords
    .map((keyword) => ({ words: splitWords(normalizeQueryText(keyword)), isPrefix: false }))
    .filter((term) => term.words.length > 0);
}

/**
 * Returns `tsquery` syntax, which with `weight` matches only the positions that have it. Words hold
 * only letters, digits, `+` and `#`, so none is escaped.
 */
export function formatTermQuery({ words, isPrefix }: SearchTerm, weight: string = ""): string {
  const weightSuffix = weight === "" ? "" : `:${weight}`;
  const suffix = isPrefix ? `:*${weight}` : weightSuffix;
  const phraseQuery = words.join(`${weightSuffix} <-> `) + suffix;

  // A lexeme stores at most 256 positions, so a phrase misses the later ids of an item with more
  // CVEs.
  const cveNumber = /^(?:cve-)?(\d{4}-\d+)$/.exec(words.join("-"))?.[1];
  // A facet has no position, so it would match every weight.
  if (cveNumber === undefined || weight !== "") return `(${phraseQuery})`;
  return `(${phraseQuery} | ${formatFacetLexeme("cve", `CVE-${cveNumber}`)}${suffix})`;
}
