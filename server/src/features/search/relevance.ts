import { type SQL, sql } from "drizzle-orm";
import { compact, range, uniq } from "es-toolkit";

import { formatFacetLexeme, TITLE_WEIGHT } from "../items/search-text.ts";
import { findByName } from "../products/name-index.ts";
import { matchesQuery } from "./search-condition.ts";
import { formatTermQuery, type SearchTerm } from "./search-terms.ts";
import { searchDocuments } from "./tables.ts";

// The app's offline search repeats this order. test/shared-cases tests both sides.

const SCORES = { product: 4, wholeWords: 3, title: 2, wholeWordsInTitle: 2, phrase: 2 };
const DAYS_PER_SEVERITY_LEVEL = 7;

const MAX_PRODUCT_NAME_WORD_COUNT = 5;

/**
 * Orders items with equal scores: a more severe item is treated as newer. It does not depend on the
 * current time, so a cursor stays valid.
 */
export const weightedTime = sql`(${searchDocuments.publishedAt}
  + ${searchDocuments.severityRank} * make_interval(days => ${DAYS_PER_SEVERITY_LEVEL}))`;

/** The curated products whose name or alias is a run of adjacent `words`. */
function findNamedProductIds(words: string[]): string[] {
  const names = words.flatMap((_word, start) =>
    range(MAX_PRODUCT_NAME_WORD_COUNT).map((offset) =>
      words.slice(start, start + offset + 1).join(" "),
    ),
  );
  return uniq(compact(names.map((name) => findByName("", name)?.id)));
}

/** True for the documents that affect a product which `terms` name. */
export function affectsNamedProduct(terms: SearchTerm[]): SQL {
  const productIds = findNamedProductIds(terms.flatMap((term) => term.words));
  if (productIds.length === 0) return sql`false`;
  return matchesQuery(productIds.map((id) => formatFacetLexeme("product", id)).join(" | "));
}

function containsTerms(terms: SearchTerm[], weight?: string): SQL {
  return matchesQuery(terms.map((term) => formatTermQuery(term, weight)).join(" & "));
}

/** The sum of the `SCORES` that apply to a document. `terms` must not be empty. */
export function buildRelevanceScore(terms: SearchTerm[]): SQL {
  const wholeTerms = terms.map((term) => ({ ...term, isPrefix: false }));
  const phrase = { words: terms.flatMap((term) => term.words), isPrefix: true };
  const signals: [SQL, number][] = [
    [affectsNamedProduct(terms), SCORES.product],
    [containsTerms(wholeTerms), SCORES.wholeWords],
    [containsTerms(terms, TITLE_WEIGHT), SCORES.title],
    [containsTerms(wholeTerms, TITLE_WEIGHT), SCORES.wholeWordsInTitle],
    [containsTerms([phrase]), SCORES.phrase],
  ];
  return sql.join(
    signals.map(([condition, score]) => sql`${condition}::int * ${score}`),
    sql` + `,
  );
}
