import type { Schemas } from "@/lib/api/types";
import { splitByMatches } from "@/lib/items/highlight";

type SearchedFields = Pick<
  Schemas["SearchResult"],
  "title" | "summary" | "cveIds" | "matchedProducts"
>;

/** Short enough that the match is on the first of a snippet's two lines. */
const MAX_LEADING_LENGTH = 36;

function containsWord(text: string, word: string): boolean {
  return splitByMatches(text, [word]).some((segment) => segment.isMatch);
}

/** Drops whole words from the start of `text`, so that its first match is near the start. */
function trimBeforeMatch(text: string, words: string[]): string {
  const segments = splitByMatches(text, words);
  const matchOffset = segments
    .slice(
      0,
      segments.findIndex((segment) => segment.isMatch),
    )
    .reduce((length, segment) => length + segment.text.length, 0);
  if (matchOffset <= MAX_LEADING_LENGTH) return text;
  const leadingText = text.slice(matchOffset - MAX_LEADING_LENGTH, matchOffset);
  return `…${leadingText.replace(/^\S*\s*/, "")}${text.slice(matchOffset)}`;
}

/**
 * Returns the summary excerpt, products or CVE id with the most of the `words` that the title
 * lacks. Null when the title has them all.
 */
export function getMatchSnippet(result: SearchedFields, words: readonly string[]): string | null {
  const missingWords = words.filter((word) => !containsWord(result.title, word));
  if (missingWords.length === 0) return null;

  const candidates = [
    { prefix: "", text: result.summary },
    { prefix: "Affects ", text: result.matchedProducts.join(", ") },
    ...result.cveIds.map((cveId) => ({ prefix: "Covers ", text: cveId })),
  ];
  const [bestCandidate] = candidates
    .map((candidate) => ({
      ...candidate,
      matchCount: missingWords.filter((word) => containsWord(candidate.text, word)).length,
    }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount);
  return bestCandidate
    ? bestCandidate.prefix + trimBeforeMatch(bestCandidate.text, missingWords)
    : null;
}
