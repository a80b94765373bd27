import { decodeBuffer } from "encoding-sniffer";

import type { HttpDocument } from "../../../gateways/http-client.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import type { ImportCounts } from "../importer.ts";
import { buildEntry } from "./build-entry.ts";
import { type MergedRevisions, mergeRevisions } from "./merge-revisions.ts";
import type { RawEntry } from "./raw-entry.ts";
import { readJsonFeed } from "./read-json-feed.ts";
import { readXmlFeed } from "./read-xml-feed.ts";
import { createTopicFilter } from "./topic-filter.ts";

export type FeedDocument = Pick<HttpDocument, "body" | "url" | "contentType">;

interface ParsedFeed extends MergedRevisions {
  /** The listed entries that are not in `entries`. `merged` counts revisions and repeats. */
  counts: Pick<ImportCounts, "merged" | "filtered" | "rejected">;
}

/** The format comes from the content, because URLs and media types are often wrong about it. */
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

/** Throws, with the cause as the message, when `document` is not a complete feed. */
export function parseFeedDocument(
  document: FeedDocument,
  source: SourceDefinition,
  now: Date,
  knownAmbiguousIds: string[] = [],
): ParsedFeed {
  const rawEntries = readRawEntries(document);
  const revisions = rawEntries.flatMap(
    (raw) => buildEntry(raw, { source, now, url: document.url }) ?? [],
  );
  if (rawEntries.length > 0 && revisions.length === 0) {
    throw new Error(
      `None of the document's ${rawEntries.length} entries has an http(s) link and text`,
    );
  }

  const { entries: stories, ambiguousIds } = mergeRevisions(revisions, knownAmbiguousIds);
  const entries = stories.filter(createTopicFilter(source));
  return {
    entries,
    ambiguousIds,
    counts: {
      rejected: rawEntries.length - revisions.length,
      merged: revisions.length - stories.length,
      filtered: stories.length - entries.length,
    },
  };
}
