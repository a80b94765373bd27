import { setImmediate } from "node:timers/promises";

import { limitAsync } from "es-toolkit";

import { storeEntries } from "../items/store-entries.ts";
import { parseFeedDocument } from "./feeds/parse-feed-document.ts";
import { type Importer, ZERO_COUNTS } from "./importer.ts";

/** One feed for each turn of the event loop, so that requests and writes proceed between feeds. */
const parseFeedInTurn = limitAsync(async (...parameters: Parameters<typeof parseFeedDocument>) => {
  await setImmediate();
  return parseFeedDocument(...parameters);
}, 1);

/** The sync cursor of a feed holds its ambiguous entry ids, one a line. */
export const importFeed: Importer = async (context, source, state) => {
  const document = await context.gateways.http.fetchDocument(source.url, { validators: state });
  if (document === null) return { counts: ZERO_COUNTS };

  const feed = await parseFeedInTurn(
    document,
    source,
    context.clock.now(),
    state.syncCursor?.split("\n"),
  );
  const storeCounts = await storeEntries(context, source, feed.entries, {
    shouldAlert: state.lastSuccessAt !== null,
  });
  return {
    counts: { ...storeCounts, ...feed.counts, merged: storeCounts.merged + feed.counts.merged },
    validators: document.validators,
    syncCursor: feed.ambiguousIds.join("\n") || null,
  };
};
