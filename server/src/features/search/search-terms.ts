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

function normalizeQueryText(text: string): string {
  return normalizeSearchText(text)
    .replaceAll(CURLY_QUOTE_PATTERN, '"')
    .replaceAll(LOOSE_CVE_ID_PATTERN, "cve-$1-$2");
}

function createTerm(termText: string): SearchTerm {
  // One word in quotes is a whole word, as in alert rules; `.NET` must not find "network".
  const isWholeWord = /^"\S+"$|^\.\p{L}+$/u.test(termText);
  return { words: splitWords(termText), isPrefix: !isWholeWord };
}

/** Returns the terms that must all match. Punctuation inside a term (`pan-os`) makes a phrase. */
export function parseSearchTerms(queryText: string): SearchTerm[] {
  const termTexts = normalizeQueryText(queryText).match(TERM_PATTERN) ?? [];
  return uniq(termTexts)
    .map(createTerm)
    .filter((term) => term.words.length > 0);
}

/** Each keyword is one term. A CVE id excludes only itself, not the longer ids that it starts. */
export function parseExcludedTerms(keywords: string[]): SearchTerm[] {
  return keywords
    .map((keyword) => normalizeQueryText(keyword.trim()))
    .map((text) => createTerm(/^cve-\d{4}-\d{4,}$/.test(text) ? `"${text}"` : text))
    .filter((term) => term.words.length > 0);
}

/** Returns `tsquery` syntax. Words hold only letters, digits, `+` and `#`, so none is escaped. */
export function formatTermQuery({ words, isPrefix }: SearchTerm): string {
  const suffix = isPrefix ? ":*" : "";
  const phraseQuery = words.join(" <-> ") + suffix;

  // A lexeme keeps 256 positions, so a phrase misses the later ids of an item with more CVEs.
  const cveNumber = /^(?:cve-)?(\d{4}-\d+)$/.exec(words.join("-"))?.[1];
  if (cveNumber === undefined) return `(${phraseQuery})`;
  return `(${phraseQuery} | ${formatFacetLexeme("cve", `CVE-${cveNumber}`)}${suffix})`;
}
