import { AhoCorasick } from "@monyone/aho-corasick";
import { escapeRegExp, uniq } from "es-toolkit";

import type { MatchFields } from "../items/item-change.ts";
import { foldCase, type Keyword, normalizeText } from "./keyword.ts";

export type KeywordField = "title" | "summary" | "products" | "cveIds";

export type KeywordFields = Pick<MatchFields, "title" | "summary" | "productNames" | "cveIds">;

/** The fields in which each keyword occurs, title first, keyed by `Keyword.key`. */
export type KeywordHits = Map<string, KeywordField[]>;

/** For the terms of one rule, native string search is several times faster than the automaton. */
const MAX_SCANNED_TERM_COUNT = 100;

/** Scripts that are written without spaces have a possible word boundary at every letter. */
const WORD_CHARACTER = /(?![\p{scx=Hani}\p{scx=Hira}\p{scx=Kana}\p{scx=Thai}])[\p{L}\p{N}]/u;

/** True if the range of `text` is a whole word, or the capitals that end OpenSSH or ASP.NET. */
function isWholeWord(text: string, begin: number, end: number): boolean {
  // The symbols of C++ end a word even before a version number.
  if (WORD_CHARACTER.test(text.charAt(end - 1)) && WORD_CHARACTER.test(text.charAt(end))) {
    return false;
  }
  if (!WORD_CHARACTER.test(text.charAt(begin - 1))) return true;
  return /^(?:\p{Ll}|.\.)\p{Lu}\P{Ll}*$/u.test(text.slice(begin - 1, end));
}

function containsWholeWord(normalizedText: string, foldedText: string, term: string): boolean {
  let begin = foldedText.indexOf(term);
  while (begin !== -1 && !isWholeWord(normalizedText, begin, begin + term.length)) {
    begin = foldedText.indexOf(term, begin + 1);
  }
  return begin !== -1;
}

/** Returns a function that lists those of `terms` that occur in a text. */
function createTermFinder(terms: string[]): (foldedText: string) => string[] {
  if (terms.length <= MAX_SCANNED_TERM_COUNT) {
    const anyTermPattern = new RegExp(terms.map(escapeRegExp).join("|"));
    return (text) => (anyTermPattern.test(text) ? terms.filter((term) => text.includes(term)) : []);
  }
  const automaton = new AhoCorasick(terms);
  return (text) => uniq(automaton.matchInText(text).map(({ keyword }) => keyword));
}

/** Returns a function that finds all of `keywords` in each field of an item. */
export function createKeywordIndex(keywords: Keyword[]): (item: KeywordFields) => KeywordHits {
  const textKeywords = keywords.filter(({ mode }) => mode !== "cveId");
  const findTerms = createTermFinder(uniq(textKeywords.map(({ term }) => term)));
  const wholeWordTerms = new Set(
    keywords.filter(({ mode }) => mode === "wholeWord").map(({ term }) => term),
  );

  function findKeysInText(text: string): string[] {
    if (text === "") return [];
    const normalizedText = normalizeText(text);
    const foldedText = foldCase(normalizedText);
    const terms = findTerms(foldedText);
    if (terms.length === 0) return [];
    const wholeWords = terms.filter(
      (term) => wholeWordTerms.has(term) && containsWholeWord(normalizedText, foldedText, term),
    );
    return [
      ...terms.map((term) => `substring:${term}`),
      ...wholeWords.map((term) => `wholeWord:${term}`),
    ];
  }

  return (item) => {
    const hits: KeywordHits = new Map();
    function addHits(field: KeywordField, keys: string[]): void {
      for (const key of keys) hits.set(key, [...(hits.get(key) ?? []), field]);
    }
    addHits("title", findKeysInText(item.title));
    addHits("summary", findKeysInText(item.summary));
    // No keyword contains a comma, so none can span two product names.
    addHits("products", findKeysInText(item.productNames.join(",")));
    addHits(
      "cveIds",
      item.cveIds.map((cveId) => `cveId:${cveId.toLowerCase()}`),
    );
    return hits;
  };
}
