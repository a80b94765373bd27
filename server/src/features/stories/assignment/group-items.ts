import { differenceInHours } from "date-fns/differenceInHours";
import { groupBy, isEqual, uniq, uniqBy } from "es-toolkit";

import { mapInSlices } from "../../../lib/map-in-slices.ts";
import { chooseFlawStory } from "./choose-flaw-story.ts";
import { extractTerms } from "./extract-terms.ts";
import { findSimilarStory } from "./find-similar-story.ts";
import { canIndexArticle, moveArticles, putArticle, type StoryIndex } from "./story-index.ts";
import { compareByPublication, isArticle, type StoryItem } from "./story-item.ts";

/** After a longer gap, an article about a known flaw reports a new event. */
const MAX_SUBJECT_GAP_HOURS = 30 * 24;

/** Apply `mergedStoryIds` first. */
export interface Grouping {
  /** Maps the id of each merged story to the id of the story that receives its items. */
  mergedStoryIds: Map<string, string>;
  /** The records and events that move to another story individually. */
  moves: { itemId: string; fromStoryId: string; toStoryId: string }[];
  /** The articles that were added to the index or changed in it. */
  indexedItemIds: Set<string>;
}

interface GroupingState extends Omit<Grouping, "moves"> {
  index: StoryIndex;
}

function resolveStoryId({ mergedStoryIds }: GroupingState, storyId: string): string {
  return mergedStoryIds.get(storyId) ?? storyId;
}

function mergeStories(state: GroupingState, fromStoryId: string, toStoryId: string): void {
  if (fromStoryId === toStoryId) return;
  for (const { itemId } of state.index.articlesByStoryId.get(fromStoryId) ?? []) {
    state.indexedItemIds.add(itemId);
  }
  moveArticles(state.index, fromStoryId, toStoryId);
  for (const [endedId, targetId] of state.mergedStoryIds) {
    if (targetId === fromStoryId) state.mergedStoryIds.set(endedId, toStoryId);
  }
  state.mergedStoryIds.set(fromStoryId, toStoryId);
}

/** `items` are the items about one of the article's CVEs, oldest first. */
function mergeBySubject(state: GroupingState, article: StoryItem, items: StoryItem[]): void {
  const matches = items.filter(
    (item) =>
      isArticle(item) &&
      isEqual(item.subjectCveIds, article.subjectCveIds) &&
      Math.abs(differenceInHours(item.publishedAt, article.publishedAt)) <= MAX_SUBJECT_GAP_HOURS,
  );
  // One publisher's advisories about a shared component are each about another product.
  if (matches.every(({ role, sourceId }) => role === "advisory" && sourceId === article.sourceId))
    return;
  const [oldest = article] = matches;
  for (const { storyId } of matches) {
    mergeStories(state, resolveStoryId(state, storyId), resolveStoryId(state, oldest.storyId));
  }
}

function mergeByText(state: GroupingState, item: StoryItem): void {
  const { id: itemId, sourceId, isFirstParty, subjectCveIds } = item;
  if (!canIndexArticle(state.index, itemId, sourceId)) return;
  const terms = extractTerms(item.title, item.summary);
  const publishedAtMs = item.publishedAt.getTime();
  const document = { sourceId, isFirstParty, publishedAtMs, subjectCveIds, terms };
  if (isEqual(state.index.articlesById.get(itemId)?.document, document)) return;

  const article = { itemId, storyId: resolveStoryId(state, item.storyId), document };
  putArticle(state.index, article);
  state.indexedItemIds.add(itemId);
  // The merged story may now be similar to another story.
  let similarStoryId = findSimilarStory(state.index, article);
  while (similarStoryId !== undefined) {
    mergeStories(state, article.storyId, similarStoryId);
    similarStoryId = findSimilarStory(state.index, article);
  }
}

function listMoves(state: GroupingState, cveId: string, items: StoryItem[]): Grouping["moves"] {
  const toStoryId = resolveStoryId(state, chooseFlawStory(cveId, items));
  return items
    .filter((item) => !isArticle(item) && resolveStoryId(state, item.storyId) !== toStoryId)
    .map(({ id, storyId }) => ({ itemId: id, fromStoryId: storyId, toStoryId }));
}

function groupBySubject(items: StoryItem[]): Map<string, StoryItem[]> {
  const links = items.flatMap((item) => item.subjectCveIds.map((cveId) => ({ cveId, item })));
  return new Map(
    Object.entries(groupBy(links, ({ cveId }) => cveId)).map(([cveId, cveLinks]) => [
      cveId,
      cveLinks.map(({ item }) => item).toSorted(compareByPublication),
    ]),
  );
}

/**
 * Decides the stories of new or changed `items`, and adds the news among them to `index`.
 * `relatedItems` are the stored items that name one of their subject CVEs. It does no I/O, and a
 * second call with the same items changes nothing.
 */
export async function groupItems(
  index: StoryIndex,
  items: StoryItem[],
  relatedItems: StoryItem[],
): Promise<Grouping> {
  const state: GroupingState = { index, mergedStoryIds: new Map(), indexedItemIds: new Set() };
  const itemsByCveId = groupBySubject(uniqBy([...items, ...relatedItems], ({ id }) => id));
  const listItemsAbout = (cveId = "") => itemsByCveId.get(cveId) ?? [];

  await mapInSlices(items.filter(isArticle).toSorted(compareByPublication), (article) => {
    mergeBySubject(state, article, listItemsAbout(article.subjectCveIds[0]));
    if (article.role === "news") mergeByText(state, article);
  });
  const cveIds = uniq(items.flatMap(({ subjectCveIds }) => subjectCveIds));
  const moves = cveIds.flatMap((cveId) => listMoves(state, cveId, listItemsAbout(cveId)));
  return { mergedStoryIds: state.mergedStoryIds, indexedItemIds: state.indexedItemIds, moves };
}
