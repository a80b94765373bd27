import { attempt, chunk } from "es-toolkit";
import { type AnyFeed, type AtomFeed, parseFeed } from "feedsmith";

import { cleanText, truncateText } from "../../../lib/plain-text.ts";
import { assertEntryCount } from "./entry-limit.ts";
import type { RawEntry } from "./raw-entry.ts";
import { escapeBareLessThanSigns, splitEntries } from "./xml-markup.ts";

const ROOT_TAG_PATTERN = /<((\w+:)?(rss|feed|rdf))(?:\s[^<>]*)?>/i;
const ERROR_TITLE_PATTERN = /\b(not found|errors?|unavailable|access denied|forbidden|40[34])\b/i;

function findAlternateLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  return links.find(({ rel = "alternate" }) => rel === "alternate")?.href;
}

function listEntries({ format, feed }: AnyFeed): RawEntry[] {
  if (format === "atom") {
    return (feed.entries ?? []).map((entry) => ({
      guid: entry.id,
      link: findAlternateLink(entry.links),
      baseUrl: entry.xml?.base ?? feed.xml?.base,
      title: entry.title?.value,
      summary: entry.summary?.value,
      content: entry.content?.value,
      dates: [entry.published, entry.updated],
      categories: entry.categories?.map(({ term }) => term),
    }));
  }
  if (format === "rdf") {
    return (feed.items ?? []).map((item) => ({
      guid: item.rdf?.about,
      link: item.link,
      title: item.title,
      summary: item.description,
      content: item.content?.encoded,
      dates: [item.dcterms?.issued?.[0], item.dc?.dates?.[0]],
    }));
  }
  if (format !== "rss") return [];
  return (feed.items ?? []).map((item) => ({
    guid: item.guid?.value,
    link: item.link ?? findAlternateLink(item.atom?.links),
    baseUrl: item.xml?.base ?? feed.xml?.base,
    title: item.title,
    summary: item.description,
    content: item.content?.encoded,
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    categories: item.categories?.map(({ name }) => name),
  }));
}

/**
 * Returns one `RawEntry` for each of `entryXmls`, also where the XML is malformed. Such an entry
 * fails the parse or consumes the next entry, so the list is bisected until that entry is isolated.
 */
function parseEntries(entryXmls: string[], buildDocument: (body: string) => string): RawEntry[] {
  const [, entries] = attempt(() => listEntries(parseFeed(buildDocument(entryXmls.join("")))));
  if (entries?.length === entryXmls.length) return entries;
  if (entryXmls.length === 1) return [{ malformedText: entryXmls.join("") }];
  const halves = chunk(entryXmls, Math.ceil(entryXmls.length / 2));
  return halves.flatMap((half) => parseEntries(half, buildDocument));
}

/** MSRC numbers its revisions in an attribute that feedsmith drops. */
function findRevision(entryXml: string = ""): number | undefined {
  const revision = /^<item[^>]*\srevision=["']([\d.]+)/i.exec(entryXml)?.[1];
  return revision === undefined ? undefined : Number(revision);
}

/**
 * A feed can be empty, but some publishers respond to a wrong URL with an empty "Not Found" feed.
 */
function assertNotErrorNotice({ feed }: AnyFeed): void {
  const title = cleanText(typeof feed.title === "object" ? feed.title.value : (feed.title ?? ""));
  if (ERROR_TITLE_PATTERN.test(title)) {
    throw new Error(`Document is an error notice with no entries: "${truncateText(title, 100)}"`);
  }
}

/** Reads RSS, Atom or RDF. */
export function readXmlFeed(publishedXml: string): RawEntry[] {
  const xml = escapeBareLessThanSigns(publishedXml);
  const [rootTag, rootName, prefix = "", localName] = ROOT_TAG_PATTERN.exec(xml) ?? [];
  if (rootTag === undefined) throw new Error("Document is not RSS, Atom, RDF or JSON Feed");
  if (!new RegExp(`</${rootName}\\s*>`, "i").test(xml)) {
    throw new Error(`Document is truncated: </${rootName}> is missing`);
  }

  const isAtom = localName === "feed";
  const [header = "", ...entryXmls] = splitEntries(xml, isAtom ? `${prefix}entry` : "item");
  assertEntryCount(entryXmls.length);
  if (entryXmls.length === 0) {
    assertNotErrorNotice(parseFeed(xml));
    return [];
  }

  const siteUrl = /<link>\s*(http[^<\s]+)/.exec(header)?.[1];
  const buildDocument = (body: string): string =>
    `${rootTag}${isAtom ? body : `<channel>${body}</channel>`}</${rootName}>`;
  return parseEntries(entryXmls, buildDocument).map((entry, index) => ({
    ...entry,
    baseUrl: entry.baseUrl ?? siteUrl,
    revision: findRevision(entryXmls[index]),
  }));
}
