import { storeEntries } from "../items/store-entries.ts";
import { parseFeedInThread } from "./feeds/parser-pool.ts";
import { type Importer, ZERO_COUNTS } from "./importer.ts";

const MAX_LOGGED_WARNING_COUNT = 20;

/** The sync cursor of a feed holds its ambiguous entry ids, one a line. */
export const importFeed: Importer = async (context, source, state) => {
  const document = await context.gateways.http.fetchDocument(source.url, { validators: state });
  if (document === null) return { counts: ZERO_COUNTS };

  const knownAmbiguousIds = state.syncCursor?.split("\n");
  const feed = await parseFeedInThread([document, source, context.clock.now(), knownAmbiguousIds]);
  if (feed.warnings.length > 0) {
    const warnings = feed.warnings.slice(0, MAX_LOGGED_WARNING_COUNT);
    context.logger.warn(
      { sourceId: source.id, warningCount: feed.warnings.length, warnings },
      "Feed has entries that cannot be stored whole",
    );
  }
  const storeCounts = await storeEntries(context, source, feed.entries, {
    shouldAlert: state.lastSuccessAt !== null,
  });
  return {
    counts: { ...storeCounts, ...feed.counts, merged: storeCounts.merged + feed.counts.merged },
    validators: document.validators,
    publicationDays: feed.publicationDays,
    syncCursor: feed.ambiguousIds.join("\n") || null,
  };
};
