import { compact, minBy } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import {
  CURATED_PRODUCTS,
  type CuratedProduct,
  VENDOR_SPELLINGS,
} from "../products/curated-products.ts";
import { toNameKey } from "../products/name-key.ts";
import { splitNameWords } from "./product-vector.ts";

/** Lower is better. */
export const MATCH_RANKS = { wholeName: 0, nameStart: 1, nameWords: 2, vendorWords: 3 };

/** A name may differ from the typed text by one edit per this many characters, up to two. */
const CHARACTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 2;

export interface CuratedMatch {
  product: CuratedProduct;
  matchedAlias: string | null;
  rank: number;
}

interface SearchableName {
  alias: string | null;
  key: string;
  /** The name's words, and `key`. */
  words: string[];
  /** `words` and those of the product's vendors. */
  allWords: string[];
}

function listSearchableNames(product: CuratedProduct): SearchableName[] {
  const vendors = [product.vendor, ...product.otherVendors];
  const spellings = VENDOR_SPELLINGS[product.vendor] ?? [];
  const vendorWords = [...vendors, ...spellings].flatMap(splitNameWords);
  return [null, ...product.aliases].map((alias) => {
    const key = toNameKey(alias ?? product.name);
    const words = [...splitNameWords(alias ?? product.name), key];
    return { alias, key, words, allWords: [...words, ...vendorWords, ...vendors.map(toNameKey)] };
  });
}

const SEARCHABLE_PRODUCTS = CURATED_PRODUCTS.map((product) => ({
  product,
  names: listSearchableNames(product),
}));

function hasWordPrefixes(words: string[], prefixes: string[]): boolean {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

function rankName(name: SearchableName, queryKey: string, queryWords: string[]): number | null {
  if (name.key === queryKey) return MATCH_RANKS.wholeName;
  if (name.key.startsWith(queryKey)) return MATCH_RANKS.nameStart;
  if (hasWordPrefixes(name.words, queryWords)) return MATCH_RANKS.nameWords;
  return hasWordPrefixes(name.allWords, queryWords) ? MATCH_RANKS.vendorWords : null;
}

/** Each product for which `getRank` accepts a name, with its best name. */
function findMatches(getRank: (name: SearchableName) => number | null): CuratedMatch[] {
  return compact(
    SEARCHABLE_PRODUCTS.map(({ product, names }) => {
      const matches = names.flatMap((name) => {
        const rank = getRank(name);
        return rank === null ? [] : [{ product, matchedAlias: name.alias, rank }];
      });
      return minBy(matches, ({ rank }) => rank);
    }),
  );
}

/** The curated products whose name, alias or vendor `text` could be the start of. */
export function matchCuratedProducts(text: string): CuratedMatch[] {
  const queryKey = toNameKey(text);
  const queryWords = splitNameWords(text);
  if (queryWords.length === 0) return [];
  return findMatches((name) => rankName(name, queryKey, queryWords));
}

/** The curated products whose name `text` could be a misspelling of, ranked by edit distance. */
export function matchMisspelledProducts(text: string): CuratedMatch[] {
  const queryKey = toNameKey(text);
  const maxEditCount = Math.min(Math.floor(queryKey.length / CHARACTERS_PER_EDIT), MAX_EDIT_COUNT);
  return findMatches(({ words }) => {
    const candidates = words.filter(
      ({ length }) => Math.abs(length - queryKey.length) <= maxEditCount,
    );
    const editCount = Math.min(...candidates.map((word) => distance(word, queryKey)));
    return editCount <= maxEditCount ? editCount : null;
  });
}
