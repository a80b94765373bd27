import { decodeBuffer } from "encoding-sniffer";

import type { HttpDocument } from "../../../gateways/http-client.ts";
import { toUtcDate } from "../../../lib/utc-date.ts";
import { type Entry, MAX_CVE_ID_COUNT } from "../../items/entry.ts";
import { keepLatestDays } from "../../sources/publication-days.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import type { ImportCounts } from "../importer.ts";
import { buildEntry, type Revision } from "./build-entry.ts";
import { type MergedRevisions, mergeRevisions } from "./merge-revisions.ts";
import type { RawEntry } from "./raw-entry.ts";
import { readJsonFeed } from "./read-json-feed.ts";
import { readXmlFeed } from "./read-xml-feed.ts";
import { createTopicFilter } from "./topic-filter.ts";

export type FeedDocument = Pick<HttpDocument, "body" | "url" | "contentType">;

export interface ParsedFeed extends MergedRevisions {
  /** The listed entries that are not in `entries`. `merged` counts revisions and repeats. */
  counts: Pick<ImportCounts, "merged" | "filtered" | "rejected">;
  /** One sentence for each entry that is rejected or not stored whole. */
  warnings: string[];
  publicationDays: string[];
}

/** The format is detected from the content, because URLs and media types are often wrong. */
function readRawEntries({ body, contentType }: FeedDocument): RawEntry[] {
  const text = decodeBuffer(body, {
    defaultEncoding: "utf-8",
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType ?? "")?.[1],
  }).trim();

  if (text === "") throw new Error("Document is empty");
  if (/^[{[]/.test(text)) return readJsonFeed(text);
  const firstElementName = /<(?:!doctype\s+)?([a-z]+)/i.exec(text)?.[1] ?? "";
  if (/^(html|head|body)$/i.test(firstElementName)) throw new Error("Document is HTML, not a feed");
  return readXmlFeed(text);
}

function limitCveIds(entry: Entry, warnings: string[]): Entry {
  const { url, cveIds } = entry;
  if (cveIds.length <= MAX_CVE_ID_COUNT) return entry;
  warnings.push(
    `Entry ${url} names ${cveIds.length} CVE ids; the first ${MAX_CVE_ID_COUNT} are kept`,
  );
  return { ...entry, cveIds: cveIds.slice(0, MAX_CVE_ID_COUNT) };
}

/** Throws, with the cause as the message, when `document` is not a complete feed. */
export function parseFeedDocument(
  document: FeedDocument,
  source: SourceDefinition,
  now: Date,
  knownAmbiguousIds: string[] = [],
): ParsedFeed {
  const rawEntries = readRawEntries(document);
  const revisions: Revision[] = [];
  const warnings: string[] = [];
  for (const [index, raw] of rawEntries.entries()) {
    const result = buildEntry(raw, { source, now, url: document.url });
    if ("reason" in result) {
      warnings.push(`Entry ${index + 1} is rejected for ${result.reason}: "${result.excerpt}"`);
    } else {
      revisions.push(result);
    }
  }
  if (rawEntries.length > 0 && revisions.length === 0) {
    throw new Error(
      `None of the document's ${rawEntries.length} entries is usable. ${warnings[0]}`,
    );
  }

  const { entries: articles, ambiguousIds } = mergeRevisions(revisions, knownAmbiguousIds);
  const entries = articles
    .filter(createTopicFilter(source))
    .map((entry) => limitCveIds(entry, warnings));
  return {
    entries,
    ambiguousIds,
    warnings,
    publicationDays: keepLatestDays(
      revisions.flatMap(({ publishedAt }) => (publishedAt ? toUtcDate(publishedAt) : [])),
    ),
    counts: {
      rejected: rawEntries.length - revisions.length,
      merged: revisions.length - articles.length,
      filtered: articles.length - entries.length,
    },
  };
}
