import { AhoCorasick } from "@monyone/aho-corasick";
import { uniq } from "es-toolkit";

import type { MatchFields } from "../items/item-change.ts";
import { foldCase, type Keyword, normalizeText } from "./keyword.ts";

export type KeywordField = "title" | "summary" | "products" | "cveIds";

export type KeywordFields = Pick<MatchFields, "title" | "summary" | "productNames" | "cveIds">;

/** The fields in which each keyword occurs, title first, by `Keyword.key`. */
export type KeywordHits = Map<string, KeywordField[]>;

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

/** Returns a function that finds all of `keywords` in one pass over each field of an item. */
export function createKeywordIndex(keywords: Keyword[]): (item: KeywordFields) => KeywordHits {
  const textKeywords = keywords.filter(({ mode }) => mode !== "cveId");
  const automaton = new AhoCorasick(uniq(textKeywords.map(({ term }) => term)));
  const wholeWordTerms = new Set(
    keywords.filter(({ mode }) => mode === "wholeWord").map(({ term }) => term),
  );

  function findKeysInText(text: string): string[] {
    if (text === "") return [];
    const normalizedText = normalizeText(text);
    const substrings = new Set<string>();
    const wholeWords = new Set<string>();
    for (const { begin, end, keyword } of automaton.matchInText(foldCase(normalizedText))) {
      substrings.add(keyword);
      if (wholeWordTerms.has(keyword) && isWholeWord(normalizedText, begin, end)) {
        wholeWords.add(keyword);
      }
    }
    return [
      ...[...substrings].map((term) => `substring:${term}`),
      ...[...wholeWords].map((term) => `wholeWord:${term}`),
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
