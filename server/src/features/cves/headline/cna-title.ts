const MIN_TITLE_LENGTH = 12;
const MAX_TITLE_LENGTH = 100;

/**
 * A bulletin's title, which is the same for all its CVEs, or a title that contains a URL or a
 * domain.
 */
const UNUSABLE_PATTERN =
  /\b(?:multiple|several) (?:\w+ )?(?:issues|vulnerabilities|products)|security (?:bulletin|advisory|update)|^CVE-\d|https?:|\w\.(?:com|org|net|io) - /i;

/** " <= 4.2.7 - " and " before 2.18.0 " end the product's name. The fix table has the versions. */
const VERSION_CLAUSE_PATTERN =
  /\s(?:(?:versions? )?(?:<=?|before|through|prior to) ?v?\d[\w.+-]*(?: - |: | (?=\p{Lu})|$)|v?\d+(?:\.\d+)+(?: - v?\d+(?:\.\d+)+)? - )/u;

/** A clause that is removed from a title that is too long. */
const DETAIL_CLAUSE_PATTERN = / (?:via|due to|when) .*/;

/** Returns the CNA's title without versions and filler, or null if it does not describe the flaw. */
export function cleanCnaTitle(title: string): string | null {
  if (UNUSABLE_PATTERN.test(title)) return null;
  const cleanTitle = title
    .replace(/\s\([^()]*CVE-\d[^()]*\)/, "")
    .replace(VERSION_CLAUSE_PATTERN, ": ")
    .replace(/^WordPress (.+) (?:plugin|theme):/i, "$1 for WordPress:")
    .replace(/ vulnerabilit(?:y|ies)\b(?= in |\.?$)/i, "")
    .replace(/[.: ]+$/, "");
  const candidates = [cleanTitle, cleanTitle.replace(DETAIL_CLAUSE_PATTERN, "")];
  return (
    candidates.find(({ length }) => length >= MIN_TITLE_LENGTH && length <= MAX_TITLE_LENGTH) ??
    null
  );
}
