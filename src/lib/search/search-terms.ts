import { uniq } from "es-toolkit/array";

import type { Schemas } from "@/lib/api/types";
import { listWords } from "@/lib/items/highlight";
import { foldText } from "@/lib/text";

// The server's query syntax, for offline search. server/test/shared-cases tests both sides.

export type SearchTerm = Schemas["SearchTerm"];

const CURLY_QUOTE_PATTERN = /[“”„‟«»]/g;

/** A CVE id, or its start, with any separators or none. */
const LOOSE_CVE_ID_PATTERN = /\bcve[\s\p{Pd}−_]*(\d{4})(?:[\s\p{Pd}−_]*(\d+))?\b/gu;

/** Text in quotes, or else a run without separators. An unpaired quote is ignored. */
const TERM_PATTERN = /"[^"]*"|[^\s",;]+/g;

/** One word in quotes, as in alert rules, or after a dot: `.NET` must not find "network". */
const WHOLE_WORD_PATTERN = /^"\S+"$|^\.\p{L}+$/u;

/** Hyphen-joined words that end in a whole CVE id, or are one without its `cve`. */
const COMPLETE_CVE_ID_PATTERN = /(?:^|\bcve-)\d{4}-\d{4,}$/;

function normalizeQuery(query: string): string {
  return foldText(query)
    .replace(CURLY_QUOTE_PATTERN, '"')
    .replace(LOOSE_CVE_ID_PATTERN, "cve-$1-$2");
}

/** Returns the terms of `query`, which must all match. */
export function parseSearchTerms(query: string): SearchTerm[] {
  return uniq(normalizeQuery(query).match(TERM_PATTERN) ?? []).flatMap((termText) => {
    const words = listWords(termText);
    const isPrefix =
      !WHOLE_WORD_PATTERN.test(termText) && !COMPLETE_CVE_ID_PATTERN.test(words.join("-"));
    return words.length > 0 ? [{ words, isPrefix }] : [];
  });
}

/** Each keyword is one term of whole words. */
export function parseExcludedTerms(keywords: string[]): SearchTerm[] {
  return keywords.flatMap((keyword) => {
    const words = listWords(normalizeQuery(keyword));
    return words.length > 0 ? [{ words, isPrefix: false }] : [];
  });
}

/** Returns a predicate that is true for a term that occurs within one of `texts`. */
export function createTermPredicate(texts: string[]): (term: SearchTerm) => boolean {
  const indexedText = texts.map((text) => ` ${listWords(text).join(" ")} `).join("\n");
  return ({ words, isPrefix }) => indexedText.includes(` ${words.join(" ")}${isPrefix ? "" : " "}`);
}
