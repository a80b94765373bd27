import { escape } from "es-toolkit";
import { generateAtomFeed, generateJsonFeed, generateRssFeed } from "feedsmith";

import type { SourceDefinition } from "../../src/features/sources/source-definition.ts";

export interface FeedEntry {
  url: string;
  title: string;
  summary: string;
  /** The full text, which also holds the CVE ids and the stated severity. */
  content: string;
  publishedAt: Date;
}

interface FeedDocument {
  contentType: string;
  body: string;
}

const SITE_URL = "https://samples.example/";
const ATOM_SOURCE_IDS = ["cccs", "cert-cc", "schneier"];
const RDF_SOURCE_IDS = ["jpcert", "jvn"];

function buildRssFeed(title: string, entries: FeedEntry[]): FeedDocument {
  const items = entries.map((entry) => ({
    guid: { value: entry.url },
    link: entry.url,
    title: entry.title,
    description: entry.summary,
    content: { encoded: entry.content },
    pubDate: entry.publishedAt,
  }));
  const body = generateRssFeed({ title, link: SITE_URL, description: "Sample data", items });
  return { contentType: "application/rss+xml", body };
}

function buildAtomFeed(title: string, entries: FeedEntry[]): FeedDocument {
  const body = generateAtomFeed({
    id: SITE_URL,
    title: { value: title },
    updated: entries[0]?.publishedAt,
    entries: entries.map((entry) => ({
      id: entry.url,
      links: [{ href: entry.url }],
      title: { value: entry.title },
      summary: { value: entry.summary },
      content: { value: entry.content },
      updated: entry.publishedAt,
    })),
  });
  return { contentType: "application/atom+xml", body };
}

function buildJsonFeed(title: string, entries: FeedEntry[]): FeedDocument {
  const items = entries.map((entry) => ({
    id: entry.url,
    url: entry.url,
    title: entry.title,
    summary: entry.summary,
    content_text: entry.content,
    date_published: entry.publishedAt,
  }));
  const body = JSON.stringify(generateJsonFeed({ title, items }));
  return { contentType: "application/feed+json", body };
}

/** feedsmith has no RDF generator. */
function buildRdfFeed(title: string, entries: FeedEntry[]): FeedDocument {
  const items = entries.map(
    (entry) => `<item rdf:about="${escape(entry.url)}">
  <title>${escape(entry.title)}</title>
  <link>${escape(entry.url)}</link>
  <description>${escape(entry.summary)}</description>
  <content:encoded>${escape(entry.content)}</content:encoded>
  <dc:date>${entry.publishedAt.toISOString()}</dc:date>
</item>`,
  );
  const body = `<?xml version="1.0" encoding="utf-8"?>
<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
  xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:content="http://purl.org/rss/1.0/modules/content/">
<channel rdf:about="${SITE_URL}"><title>${escape(title)}</title><link>${SITE_URL}</link></channel>
${items.join("\n")}
</rdf:RDF>`;
  return { contentType: "application/rdf+xml", body };
}

export function buildFeedDocument(source: SourceDefinition, entries: FeedEntry[]): FeedDocument {
  if (source.feedKind === "json") return buildJsonFeed(source.name, entries);
  if (ATOM_SOURCE_IDS.includes(source.id)) return buildAtomFeed(source.name, entries);
  if (RDF_SOURCE_IDS.includes(source.id)) return buildRdfFeed(source.name, entries);
  return buildRssFeed(source.name, entries);
}
