const SUMMARY_MAX_LENGTH = 600;
const MAX_WORD_LENGTH = 80;

/** Unicode's stream-safe limit. `normalize` takes quadratic time on a run of combining marks. */
const MAX_MARK_COUNT = 30;
const MARK_RUN_PATTERN = /\p{M}+/gu;

/** Matches unless a text is single-spaced printable ASCII, like most fields of a CVE record. */
const UNCLEAN_PATTERN = /[^ -~]| {2}|^ | $/;

/**
 * Collapses white space and removes the characters that PostgreSQL rejects or that cannot be
 * displayed.
 */
export function cleanText(text: string): string {
  if (!UNCLEAN_PATTERN.test(text)) return text;
  return text
    .replace(/[^\P{Cc}\s]|[\p{Surrogate}\p{Bidi_Control}\u200b\ufeff]/gu, "")
    .replace(MARK_RUN_PATTERN, (marks) => [...marks].slice(0, MAX_MARK_COUNT).join(""))
    .replace(/\s+/g, " ")
    .trim()
    .normalize();
}

/** Truncates `text` at a word boundary to at most `maxLength` characters, ellipsis included. */
export function truncateText(text: string, maxLength: number = SUMMARY_MAX_LENGTH): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(" ", maxLength - 1);
  const isWordBoundary = spaceIndex > Math.max(maxLength - MAX_WORD_LENGTH, 0);
  const start = text.slice(0, isWordBoundary ? spaceIndex : maxLength - 1);
  return `${start.replace(/[\p{Surrogate}\s.,;:]+$/u, "")}…`;
}
