import { foldText } from "@/lib/text";

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A word as the server's search defines it. The group makes `split` keep the words. */
const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+(?:\+\+|#(?![\p{L}\p{N}]))?)/gu;

/** Returns the words of `text` in lower case and without accents. */
export function listWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/**
 * Splits `text` so that each word that starts with a word of `terms` is a matching segment,
 * ignoring case and accents. A term may be a whole query.
 */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const prefixes = terms.flatMap(listWords);
  if (prefixes.length === 0) return [{ text, isMatch: false }];
  return text.split(WORD_PATTERN).map((part) => ({
    text: part,
    isMatch: prefixes.some((prefix) => foldText(part).startsWith(prefix)),
  }));
}
