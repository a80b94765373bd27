import { foldText, removeDuplicateTexts } from "@/lib/text";

// Keywords are handled in the server's stored form, where double quotes mean a whole word.

export const KEYWORD_SEPARATOR_PATTERN = /[,，\n\r]/;

const CVE_ID_PATTERN = /^cve-\d{4}-\d{4,}$/i;
const MAX_SHORT_KEYWORD_LENGTH = 4;

export function isWholeWord(keyword: string): boolean {
  return /^".*"$/.test(keyword);
}

/** Returns the keyword without its quotes. */
export function getKeywordText(keyword: string): string {
  return isWholeWord(keyword) ? keyword.slice(1, -1).trim() : keyword;
}

/** Returns `openssl`, or `“ssh”` for a whole word. */
export function formatKeyword(keyword: string): string {
  return isWholeWord(keyword) ? `“${getKeywordText(keyword)}”` : keyword;
}

/** A CVE id always matches exactly, so whole-word matching does not apply to it. */
export function isCveId(keyword: string): boolean {
  return CVE_ID_PATTERN.test(getKeywordText(keyword));
}

/** Whether `keyword` is unquoted and short enough to match inside unrelated words. */
function isShortSubstring(keyword: string): boolean {
  return !isWholeWord(keyword) && keyword.length <= MAX_SHORT_KEYWORD_LENGTH;
}

/**
 * Appends the keywords in typed or pasted `text`, without blanks or duplicates. A short keyword
 * starts as a whole word.
 */
export function addKeywords(keywords: string[], text: string): string[] {
  const addedKeywords = text
    .replaceAll(/[“”„«»]/g, '"')
    .split(KEYWORD_SEPARATOR_PATTERN)
    .map((part) => part.replaceAll(/\s+/g, " ").trim())
    .filter((part) => /[^" ]/.test(part))
    // An unpaired quote at either end is a typing error.
    .map((part) => part.replace(/^" ?([^"]*)$|^([^"]*?) ?"$/, "$1$2"))
    .filter((part) => !keywords.some((keyword) => keyword.toLowerCase() === part.toLowerCase()))
    .map((part) => (isShortSubstring(part) ? `"${part}"` : part));
  return removeDuplicateTexts([...keywords, ...addedKeywords]);
}

export function toggleWholeWord(keywords: string[], keyword: string): string[] {
  const toggledKeyword = isWholeWord(keyword) ? getKeywordText(keyword) : `"${keyword}"`;
  return removeDuplicateTexts(
    keywords.map((other) => (other === keyword ? toggledKeyword : other)),
  );
}

/** Returns the last keyword that can match inside unrelated words. */
export function findShortKeyword(keywords: string[]): string | undefined {
  return keywords.findLast(isShortSubstring);
}

/** Returns the texts of the `keywords` that are also among `exclusions`, quoted or not. */
export function listExcludedKeywordTexts(keywords: string[], exclusions: string[]): string[] {
  const toComparableText = (keyword: string): string =>
    foldText(getKeywordText(keyword))
      .replaceAll(/\p{Pd}/gu, "-")
      .replaceAll("_", " ");
  const excludedTexts = exclusions.map(toComparableText);
  return removeDuplicateTexts(
    keywords
      .filter((keyword) => excludedTexts.includes(toComparableText(keyword)))
      .map(getKeywordText),
  );
}
