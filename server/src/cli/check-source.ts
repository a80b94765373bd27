import { readFile } from "node:fs/promises";
import path from "node:path";

import { subHours } from "date-fns/subHours";

import { type FetchConfig, parseFetchConfig } from "../config.ts";
import type { FeedDocument } from "../features/ingestion/feeds/parse-feed-document.ts";
import { deriveItem } from "../features/items/derive-item.ts";
import { removeTrackingParameters } from "../features/items/item-url.ts";
import { loadCatalogue, resolveUserPath } from "../features/sources/catalogue.ts";
import type { SourceDefinition } from "../features/sources/source-definition.ts";
import { createHttpClient } from "../gateways/http-client.ts";
import { systemClock } from "../lib/clock.ts";
import { type ParsedDocument, parseSourceDocument } from "./parse-source-document.ts";

/** The CVE List's change log and a page of NVD exceed the limit for feeds. */
const MAX_DOCUMENT_BYTES = 200_000_000;

interface CheckResult extends Pick<ParsedDocument, "counts" | "warnings"> {
  entries: object[];
}

function describeEntry(
  { entry, cves }: ParsedDocument["entries"][number],
  source: SourceDefinition,
  now: Date,
): object {
  const item = deriveItem(entry, [source], cves);
  const { severity, tags, frameworkMatches, products, isPromotional } = item;
  return {
    title: entry.title,
    url: removeTrackingParameters(entry.url),
    publishedAt: entry.publishedAt ?? now,
    summary: item.summary ?? entry.summary,
    cveIds: entry.cveIds,
    severity,
    tags,
    frameworks: frameworkMatches.map(({ id, matchType }) => ({ id, matchType })),
    productIds: products.map(({ id }) => id),
    isPromotional,
  };
}

/** Requests NVD's last day, because without a date range it starts at the oldest CVE. */
function getRequestUrl(source: SourceDefinition, now: Date): string {
  if (source.parserId !== "nvd") return source.url;
  const url = new URL(source.url);
  url.searchParams.set("pubStartDate", subHours(now, 24).toISOString());
  url.searchParams.set("pubEndDate", now.toISOString());
  return url.href;
}

async function loadDocument(
  config: FetchConfig,
  url: string,
  maxBytes: number | undefined,
  filePath: string | undefined,
): Promise<FeedDocument> {
  if (filePath !== undefined) {
    return { body: await readFile(resolveUserPath(filePath)), url, contentType: null };
  }
  const document = await createHttpClient(config).fetchDocument(url, { maxBytes });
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

  const now = systemClock.now();
  const maxBytes = source.parserId === "feed" ? undefined : MAX_DOCUMENT_BYTES;
  const document = await loadDocument(config, getRequestUrl(source, now), maxBytes, filePath);
  const readRelative = async (relativePath: string): Promise<Buffer> => {
    const url = new URL(relativePath, source.url).href;
    const relativeFilePath = filePath && path.join(path.dirname(filePath), relativePath);
    return (await loadDocument(config, url, undefined, relativeFilePath)).body;
  };
  const { entries, modules, ...report } = await parseSourceDocument(
    document,
    source,
    now,
    readRelative,
  );
  return {
    entries: modules ?? entries.map((entry) => describeEntry(entry, source, now)),
    ...report,
  };
}
