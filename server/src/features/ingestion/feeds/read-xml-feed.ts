import { attempt } from "es-toolkit";
import { type AnyFeed, type AtomFeed, parseFeed } from "feedsmith";

import { cleanText, truncateText } from "../../../lib/plain-text.ts";
import type { RawEntry } from "./raw-entry.ts";

const ROOT_TAG_PATTERN = /<((\w+:)?(rss|feed|rdf))(?:\s[^<>]*)?>/i;
const CDATA_PATTERN = String.raw`<!\[CDATA\[(?:(?!<!\[CDATA\[)[^])*?\]\]>`;
const COMMENT_PATTERN = String.raw`<!--(?:(?!<!--)[^])*?-->`;
const ERROR_TITLE_PATTERN = /\b(not found|errors?|unavailable|access denied|forbidden|40[34])\b/i;

/** Returns the text before the first entry, then each entry's. Tags in CDATA are not entries. */
function splitEntries(xml: string, tagName: string): string[] {
  const tagPattern = `<(/?)${tagName}(?:\\s[^<>]*)?>`;
  const tokenPattern = new RegExp(`${CDATA_PATTERN}|${COMMENT_PATTERN}|${tagPattern}`, "gi");
  const tags = Array.from(xml.matchAll(tokenPattern)).filter(([, slash]) => slash !== undefined);
  const entries = tags.flatMap(({ 1: slash, index }, tagIndex) =>
    slash === "" ? `${xml.slice(index, tags[tagIndex + 1]?.index)}</${tagName}>` : [],
  );
  return [xml.slice(0, tags[0]?.index), ...entries];
}

function findAlternateLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  return links.find(({ rel = "alternate" }) => rel === "alternate")?.href;
}

function readOnlyEntry({ format, feed }: AnyFeed): RawEntry {
  if (format === "atom") {
    const entry = feed.entries?.[0] ?? {};
    return {
      guid: entry.id,
      link: findAlternateLink(entry.links),
      baseUrl: entry.xml?.base ?? feed.xml?.base,
      title: entry.title?.value,
      summary: entry.summary?.value,
      content: entry.content?.value,
      dates: [entry.published, entry.updated],
      categories: entry.categories?.map(({ term }) => term),
    };
  }
  if (format === "rdf") {
    const item = feed.items?.[0] ?? {};
    return {
      guid: item.rdf?.about,
      link: item.link,
      title: item.title,
      summary: item.description,
      content: item.content?.encoded,
      dates: [item.dcterms?.issued?.[0], item.dc?.dates?.[0]],
    };
  }
  if (format !== "rss") return {};
  const item = feed.items?.[0] ?? {};
  return {
    guid: item.guid?.value,
    link: item.link ?? findAlternateLink(item.atom?.links),
    baseUrl: item.xml?.base ?? feed.xml?.base,
    title: item.title,
    summary: item.description,
    content: item.content?.encoded,
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    categories: item.categories?.map(({ name }) => name),
  };
}

/** A feed can be empty, but some publishers answer a wrong URL with an empty "Not Found" feed. */
function assertNotErrorNotice({ feed }: AnyFeed): void {
  const title = cleanText(typeof feed.title === "object" ? feed.title.value : (feed.title ?? ""));
  if (ERROR_TITLE_PATTERN.test(title)) {
    throw new Error(`Document is an error notice with no entries: "${truncateText(title, 100)}"`);
  }
}

/**
 * Reads RSS, Atom or RDF. Each entry is parsed as a document of its own, so malformed XML in one
 * entry yields one empty `RawEntry` and leaves the others intact.
 */
export function readXmlFeed(xml: string): RawEntry[] {
  const [rootTag, rootName, prefix = "", localName] = ROOT_TAG_PATTERN.exec(xml) ?? [];
  if (rootTag === undefined) throw new Error("Document is not RSS, Atom, RDF or JSON Feed");
  if (!new RegExp(`</${rootName}\\s*>`, "i").test(xml)) {
    throw new Error(`Document is truncated: </${rootName}> is missing`);
  }

  const [header = "", ...entries] = splitEntries(
    xml,
    localName === "feed" ? `${prefix}entry` : "item",
  );
  if (entries.length === 0) assertNotErrorNotice(parseFeed(xml));
  const siteUrl = /<link>\s*(http[^<\s]+)/.exec(header)?.[1];

  return entries.map((entryXml) => {
    const body = localName === "feed" ? entryXml : `<channel>${entryXml}</channel>`;
    const [, feed] = attempt(() => parseFeed(`${rootTag}${body}</${rootName}>`));
    if (feed === null) return {};
    const entry = readOnlyEntry(feed);
    // feedsmith drops this attribute, which MSRC sets.
    const revision = /^<item[^>]*\srevision=["']([\d.]+)/i.exec(entryXml)?.[1];
    return {
      ...entry,
      baseUrl: entry.baseUrl ?? siteUrl,
      revision: revision === undefined ? undefined : Number(revision),
    };
  });
}
