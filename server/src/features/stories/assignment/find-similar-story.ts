import { hoursToMilliseconds } from "date-fns/hoursToMilliseconds";
import { intersection, maxBy, mean, sumBy, uniq } from "es-toolkit";

import {
  type IndexedArticle,
  listStoryArticles,
  type StoryDocument,
  type StoryIndex,
} from "./story-index.ts";
import { COMMON_STEM_SHARES } from "./story-terms.ts";

const MIN_SIMILARITY = 0.17;
const MAX_GAP_MS = hoursToMilliseconds(120);

/**
 * One shared name is often an actor or a vendor in two events, so the highest-weighted term is
 * discounted.
 */
const STRONGEST_TERM_PENALTY = 0.5;

/** The share of their similarity that two articles lose when they are `MAX_GAP_MS` apart. */
const MAX_GAP_PENALTY = 0.4;

/** Similar phrases from one news outlet more often indicate its house style than a shared event. */
const SAME_SOURCE_FACTOR = 0.6;

/** `COMMON_STEM_SHARES` is weighted as this many articles, as a prior for a small index. */
const PRIOR_ARTICLE_COUNT = 2000;

/** This and the next two limits bound the work for one article. */
const MAX_POSTING_COUNT = 200;
const MAX_CANDIDATE_COUNT = 5;
const MAX_COMPARED_ARTICLE_COUNT = 10;

/** A document with its TF-IDF vector of length 1. */
interface WeightedDocument extends StoryDocument {
  vector: Map<string, number>;
}

function getInverseFrequency(index: StoryIndex, term: string): number {
  const articleCount = index.articlesByTerm.get(term)?.size ?? 0;
  const priorCount = PRIOR_ARTICLE_COUNT * (COMMON_STEM_SHARES.get(term) ?? 0);
  return Math.log(
    (index.articlesById.size + PRIOR_ARTICLE_COUNT) / (articleCount + priorCount + 1),
  );
}

function computeDocumentWeights(index: StoryIndex, document: StoryDocument): WeightedDocument {
  const weights = document.terms.map(([term, weight]) => ({
    term,
    weight: weight * getInverseFrequency(index, term),
  }));
  const norm = Math.sqrt(sumBy(weights, ({ weight }) => weight ** 2));
  return { ...document, vector: new Map(weights.map(({ term, weight }) => [term, weight / norm])) };
}

function computeStoryWeights(index: StoryIndex, storyId: string): WeightedDocument[] {
  return listStoryArticles(index, storyId)
    .map(({ document }) => document)
    .toSorted((first, second) => first.publishedAtMs - second.publishedAtMs)
    .slice(0, MAX_COMPARED_ARTICLE_COUNT)
    .map((document) => computeDocumentWeights(index, document));
}

function isAboutOtherCves(first: StoryDocument, second: StoryDocument): boolean {
  if (first.subjectCveIds.length === 0 || second.subjectCveIds.length === 0) return false;
  return intersection(first.subjectCveIds, second.subjectCveIds).length === 0;
}

function getGapMs(first: StoryDocument, second: StoryDocument): number {
  return Math.abs(first.publishedAtMs - second.publishedAtMs);
}

/** A first party announces an event once, so its similar texts only share a template. */
function getSourceFactor(first: StoryDocument, second: StoryDocument): number {
  if (first.sourceId !== second.sourceId) return 1;
  return first.isFirstParty ? 0 : SAME_SOURCE_FACTOR;
}

function compareTexts(first: WeightedDocument, second: WeightedDocument): number {
  let cosine = 0;
  let highestProduct = 0;
  for (const [term, weight] of first.vector) {
    const product = weight * (second.vector.get(term) ?? 0);
    cosine += product;
    highestProduct = Math.max(highestProduct, product);
  }
  return cosine - STRONGEST_TERM_PENALTY * highestProduct;
}

function compareDocuments(first: WeightedDocument, second: WeightedDocument): number {
  if (isAboutOtherCves(first, second)) return 0;
  const gapFactor = 1 - MAX_GAP_PENALTY * Math.min(getGapMs(first, second) / MAX_GAP_MS, 1);
  return compareTexts(first, second) * gapFactor * getSourceFactor(first, second);
}

/** The mean over all pairs, so that one article that resembles two stories cannot merge them. */
function compareStories(
  leftDocuments: WeightedDocument[],
  rightDocuments: WeightedDocument[],
): number {
  return mean(
    leftDocuments.flatMap((first) =>
      rightDocuments.map((second) => compareDocuments(first, second)),
    ),
  );
}

/** The other stories whose articles share the most rare terms with `article`, near its time. */
function listCandidateStoryIds(index: StoryIndex, article: IndexedArticle): string[] {
  const overlaps = new Map<IndexedArticle, number>();
  for (const [term, weight] of article.document.terms) {
    const others = index.articlesByTerm.get(term) ?? new Set();
    if (others.size > MAX_POSTING_COUNT) continue;
    const overlap = weight * getInverseFrequency(index, term) ** 2;
    for (const other of others) {
      if (other.storyId === article.storyId) continue;
      if (getGapMs(other.document, article.document) > MAX_GAP_MS) continue;
      overlaps.set(other, (overlaps.get(other) ?? 0) + overlap);
    }
  }
  const ranking = [...overlaps].toSorted(([, first], [, second]) => second - first);
  return uniq(ranking.map(([other]) => other.storyId)).slice(0, MAX_CANDIDATE_COUNT);
}

/** The story that is about the same event as the story of `article`, by text similarity. */
export function findSimilarStory(index: StoryIndex, article: IndexedArticle): string | undefined {
  const ownDocuments = computeStoryWeights(index, article.storyId);
  const candidates = listCandidateStoryIds(index, article).map((storyId) => ({
    storyId,
    similarity: compareStories(ownDocuments, computeStoryWeights(index, storyId)),
  }));
  const matches = candidates.filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  return maxBy(matches, ({ similarity }) => similarity)?.storyId;
}
