import { readFile } from "node:fs/promises";

import { type FetchConfig, parseFetchConfig } from "../config.ts";
import {
  type FeedDocument,
  parseFeedDocument,
} from "../features/ingestion/feeds/parse-feed-document.ts";
import type { ImportCounts } from "../features/ingestion/importer.ts";
import { deriveItem } from "../features/items/derive-item.ts";
import type { Entry } from "../features/items/entry.ts";
import { removeTrackingParameters } from "../features/items/item-url.ts";
import { loadCatalogue, resolveUserPath } from "../features/sources/catalogue.ts";
import type { SourceDefinition } from "../features/sources/source-definition.ts";
import { createHttpClient } from "../gateways/http-client.ts";
import { systemClock } from "../lib/clock.ts";

interface CheckResult {
  entries: object[];
  /** The document's entries that are not in `entries`. */
  counts: Partial<ImportCounts>;
}

function describeEntry(entry: Entry, source: SourceDefinition, now: Date): object {
  const { severity, tags, frameworkMatches } = deriveItem(entry, [source], []);
  return {
    title: entry.title,
    url: removeTrackingParameters(entry.url),
    publishedAt: entry.publishedAt ?? now,
    summary: entry.summary,
    cveIds: entry.cveIds,
    severity,
    tags,
    frameworks: frameworkMatches.map(({ id, matchType }) => ({ id, matchType })),
  };
}

async function loadDocument(
  config: FetchConfig,
  { url }: SourceDefinition,
  filePath: string | undefined,
): Promise<FeedDocument> {
  if (filePath !== undefined) {
    return { body: await readFile(resolveUserPath(filePath)), url, contentType: null };
  }
  const document = await createHttpClient(config).fetchDocument(url);
  if (document === null) throw new Error("HTTP 304 for an unconditional request");
  return document;
}

/** Parses and classifies one document of a source as a poll would, without a database. */
export async function checkSource(
  environment: NodeJS.ProcessEnv,
  sourceId: string,
  filePath: string | undefined,
): Promise<CheckResult> {
  const config = parseFetchConfig(environment);
  const source = loadCatalogue(config.SOURCES_FILE).find(({ id }) => id === sourceId);
  if (source === undefined) throw new Error(`Unknown sourceId "${sourceId}"`);
  if (source.parserId !== "feed") {
    throw new Error(`sources check does not read parserId "${source.parserId}"`);
  }

  const now = systemClock.now();
  const { entries, counts } = parseFeedDocument(
    await loadDocument(config, source, filePath),
    source,
    now,
  );
  return { entries: entries.map((entry) => describeEntry(entry, source, now)), counts };
}
