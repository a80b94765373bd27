import { subHours } from "date-fns";

import { SEVERITIES } from "@/constants/severities";
import type { OfflineItem } from "@/lib/api/types";
import { listWords } from "@/lib/items/highlight";
import { createTermPredicate, type SearchTerm } from "@/lib/search/search-terms";

// The server's relevance order, for offline search. server/test/shared-cases tests both sides.

const SCORES = { product: 4, wholeWords: 3, title: 2, wholeWordsInTitle: 2, phrase: 2 };
const DAYS_PER_SEVERITY_LEVEL = 7;

/** Aliases are not stored on the phone, so a product counts only under its own name. */
export function getRelevanceScore(item: OfflineItem, terms: SearchTerm[]): number {
  const isInItem = createTermPredicate([
    item.title,
    item.summary,
    ...item.cveIds,
    ...item.productNames,
  ]);
  const isInTitle = createTermPredicate([item.title]);
  const words = terms.flatMap((term) => term.words);
  const isInQuery = createTermPredicate([words.join(" ")]);
  const wholeTerms = terms.map((term) => ({ ...term, isPrefix: false }));
  const hasNamedProduct = item.products.some(({ name }) =>
    isInQuery({ words: listWords(name), isPrefix: false }),
  );

  return (
    (hasNamedProduct ? SCORES.product : 0) +
    (wholeTerms.every(isInItem) ? SCORES.wholeWords : 0) +
    (terms.every(isInTitle) ? SCORES.title : 0) +
    (wholeTerms.every(isInTitle) ? SCORES.wholeWordsInTitle : 0) +
    (isInItem({ words, isPrefix: true }) ? SCORES.phrase : 0)
  );
}

/** Orders items with equal scores: a more severe item counts as newer. */
export function getWeightedTimeMs({ publishedAt, severity }: OfflineItem): number {
  return subHours(
    publishedAt,
    24 * DAYS_PER_SEVERITY_LEVEL * SEVERITIES.indexOf(severity),
  ).getTime();
}
