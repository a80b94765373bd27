import { hash } from "node:crypto";

import { toUtcDate } from "../../../lib/utc-date.ts";
import { isArticle, type StoryItem } from "./story-item.ts";

/** Equal keys return equal UUIDs (version 8), so the mapping need not be stored. */
function buildStoryId(key: string): string {
  return hash("sha256", key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/**
 * Returns the newest article about the CVE. An article about several CVEs covers only those of its
 * first product, so that it does not merge unrelated stories.
 */
function findCoveringArticle(items: StoryItem[]): StoryItem | undefined {
  const articles = items.filter(isArticle);
  const productIds = items.filter((item) => !isArticle(item)).map(({ productId }) => productId);
  return (
    articles.findLast(({ subjectCveIds }) => subjectCveIds.length === 1) ??
    articles.findLast(({ productId }) => productIds.includes(productId))
  );
}

/**
 * The story of a CVE's records, KEV listing and EPSS increases. `items` are all the items about
 * `cveId`, oldest first.
 */
export function chooseFlawStory(cveId: string, items: StoryItem[]): string {
  const article = findCoveringArticle(items);
  if (article !== undefined) return article.storyId;

  const record = items.find(({ role, productId }) => role === "record" && productId !== null);
  if (record === undefined || items.some(({ role }) => role === "event")) {
    return buildStoryId(cveId);
  }
  return buildStoryId(`${record.productId} ${toUtcDate(record.publishedAt)}`);
}
