import type { TermWeight } from "./extract-terms.ts";

/** The index is in memory, so one oversized feed must not make it grow without bound. */
export const MAX_SOURCE_ARTICLE_COUNT = 1000;

/** The fields of a news article that the similarity comparison uses. It is stored as JSON. */
export interface StoryDocument {
  sourceId: string;
  isFirstParty: boolean;
  publishedAtMs: number;
  subjectCveIds: string[];
  terms: TermWeight[];
}

export interface IndexedArticle {
  itemId: string;
  storyId: string;
  document: StoryDocument;
}

/** An inverted index of recent news articles. */
export interface StoryIndex {
  articlesById: Map<string, IndexedArticle>;
  articlesByTerm: Map<string, Set<IndexedArticle>>;
  articlesByStoryId: Map<string, Set<IndexedArticle>>;
  articlesBySourceId: Map<string, Set<IndexedArticle>>;
}

type Postings = Map<string, Set<IndexedArticle>>;

function addPosting(postings: Postings, key: string, article: IndexedArticle): void {
  postings.set(key, (postings.get(key) ?? new Set()).add(article));
}

function removePosting(postings: Postings, key: string, article: IndexedArticle): void {
  const articles = postings.get(key);
  articles?.delete(article);
  if (articles?.size === 0) postings.delete(key);
}

export function createStoryIndex(): StoryIndex {
  return {
    articlesById: new Map(),
    articlesByTerm: new Map(),
    articlesByStoryId: new Map(),
    articlesBySourceId: new Map(),
  };
}

function removeArticle(index: StoryIndex, itemId: string): void {
  const article = index.articlesById.get(itemId);
  if (article === undefined) return;
  index.articlesById.delete(itemId);
  removePosting(index.articlesByStoryId, article.storyId, article);
  removePosting(index.articlesBySourceId, article.document.sourceId, article);
  for (const [term] of article.document.terms) removePosting(index.articlesByTerm, term, article);
}

/** False for a new article of a source that has `MAX_SOURCE_ARTICLE_COUNT` in the index. */
export function canIndexArticle(index: StoryIndex, itemId: string, sourceId: string): boolean {
  const articleCount = index.articlesBySourceId.get(sourceId)?.size ?? 0;
  return articleCount < MAX_SOURCE_ARTICLE_COUNT || index.articlesById.has(itemId);
}

/** Adds `article`, or replaces the one with its `itemId`. */
export function putArticle(index: StoryIndex, article: IndexedArticle): void {
  removeArticle(index, article.itemId);
  index.articlesById.set(article.itemId, article);
  addPosting(index.articlesByStoryId, article.storyId, article);
  addPosting(index.articlesBySourceId, article.document.sourceId, article);
  for (const [term] of article.document.terms) addPosting(index.articlesByTerm, term, article);
}

export function listStoryArticles(index: StoryIndex, storyId: string): IndexedArticle[] {
  return [...(index.articlesByStoryId.get(storyId) ?? [])];
}

export function moveArticles(index: StoryIndex, fromStoryId: string, toStoryId: string): void {
  for (const article of listStoryArticles(index, fromStoryId)) {
    article.storyId = toStoryId;
    addPosting(index.articlesByStoryId, toStoryId, article);
  }
  index.articlesByStoryId.delete(fromStoryId);
}
