import { sortBy, uniq } from "es-toolkit";

import type { Entry } from "../../items/entry.ts";
import { normalizeUrl } from "../../items/item-url.ts";
import { limitStatements } from "../../products/flaw-statements.ts";
import type { Revision } from "./build-entry.ts";

const REVISION_SUFFIX_PATTERN = /\W{1,4}(?:updated?|revised|revision|rev)\b\W{0,2}\w{0,2}\W?$/i;

export interface MergedRevisions {
  entries: Entry[];
  /** The listed ids that name, or have named, more than one article. */
  ambiguousIds: string[];
}

function groupRevisions(
  revisions: Revision[],
  getKey: (revision: Revision) => string,
): Map<string, Revision[]> {
  // A Map, because keys are the publisher's text and one can be "__proto__".
  const groups = new Map<string, Revision[]>();
  for (const revision of revisions) {
    const key = getKey(revision);
    const group = groups.get(key) ?? [];
    group.push(revision);
    groups.set(key, group);
  }
  return groups;
}

/** Distinguishes the articles that share an id. Numbered revisions are always one article. */
function getArticleKey({ url, title, revision }: Revision): string {
  return revision === undefined
    ? `${normalizeUrl(url)} ${title.replace(REVISION_SUFFIX_PATTERN, "")}`
    : "";
}

/** The first revision provides the summary and the date, and the last provides the rest. */
function mergeRevisionGroup(revisions: Revision[]): Entry {
  // Feeds list the newest first, which breaks ties between equal dates.
  const { revision = 1, ...entry } = sortBy(revisions.toReversed(), [
    "revision",
    "publishedAt",
  ]).reduce((earlier, later) => ({
    ...earlier,
    title: later.title,
    url: later.url,
    summary: earlier.summary || later.summary,
    cveIds: uniq([...earlier.cveIds, ...later.cveIds]),
    flawStatements: limitStatements([...earlier.flawStatements, ...later.flawStatements]),
    statedSeverity: later.statedSeverity ?? earlier.statedSeverity,
  }));
  const isChangeNote = revision > 1;
  return { ...entry, summary: isChangeNote ? "" : entry.summary, isChangeNote };
}

/**
 * Returns one entry for each article, with an id that is unique within its source. An id in
 * `knownAmbiguousIds` is qualified even when one article has it now, so that this article does not
 * overwrite another that is no longer in the feed.
 */
export function mergeRevisions(
  revisions: Revision[],
  knownAmbiguousIds: string[],
): MergedRevisions {
  const result: MergedRevisions = { entries: [], ambiguousIds: [] };
  for (const [id, group] of groupRevisions(revisions, ({ externalId }) => externalId)) {
    const articles = groupRevisions(group, getArticleKey);
    const isAmbiguous = articles.size > 1 || knownAmbiguousIds.includes(id);
    if (isAmbiguous) result.ambiguousIds.push(id);

    for (const [articleKey, article] of articles) {
      const externalId = isAmbiguous ? `${id} ${articleKey}` : id;
      result.entries.push({ ...mergeRevisionGroup(article), externalId });
    }
  }
  return result;
}
