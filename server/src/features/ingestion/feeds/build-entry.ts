import { findCveIds } from "../../../lib/cve-id.ts";
import { cleanText, truncateText } from "../../../lib/plain-text.ts";
import type { Entry } from "../../items/entry.ts";
import { removeTrackingParameters } from "../../items/item-url.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { parseFeedDate } from "./feed-date.ts";
import { toPlainText } from "./feed-text.ts";
import type { RawEntry } from "./raw-entry.ts";
import { findStatedSeverity } from "./stated-severity.ts";

const TITLE_MAX_LENGTH = 300;
const FALLBACK_TITLE_MAX_LENGTH = 100;
const URL_MAX_LENGTH = 2000;
const FOOTER_PATTERN =
  /The post .{1,300} (?:appeared first|first appeared) on .{1,100}$|Read more\W{0,3}$/;
const TIME_ELEMENT_PATTERN = /<time[^<>]* datetime="([^"]+)"/;

export interface FeedContext {
  source: SourceDefinition;
  /** The document's URL after redirects. */
  url: string;
  now: Date;
}

/** One listed version of a story. `externalId` is not yet unique within the document. */
export interface Revision extends Entry {
  revision?: number;
}

function resolveLink({ link, guid, baseUrl = "" }: RawEntry, documentUrl: string): string | null {
  const reference = cleanText(link ?? (guid?.startsWith("http") ? guid : ""));
  const base = URL.parse(baseUrl, documentUrl)?.href ?? documentUrl;
  const url = reference === "" ? null : URL.parse(reference, base);
  if (url === null || !/^https?:$/.test(url.protocol)) return null;
  return url.href.length <= URL_MAX_LENGTH ? url.href : null;
}

function findPublicationDate(raw: RawEntry, { source, now }: FeedContext): Date | null {
  const date = [...(raw.dates ?? []), TIME_ELEMENT_PATTERN.exec(raw.summary ?? "")?.[1]]
    .map((text = "") => parseFeedDate(text, source.timeZone))
    .find((candidate) => candidate !== null);
  return date !== undefined && date <= now ? date : null;
}

function buildSummary(text: string, { boilerplatePattern }: SourceDefinition): string {
  const body = boilerplatePattern ? text.replace(new RegExp(boilerplatePattern, "gi"), " ") : text;
  return truncateText(cleanText(body.replace(FOOTER_PATTERN, "")));
}

/** Returns null for an entry that has no http(s) link or no text. */
export function buildEntry(raw: RawEntry, context: FeedContext): Revision | null {
  const url = resolveLink(raw, context.url);
  const summaryText = toPlainText(raw.summary);
  const contentText = toPlainText(raw.content);
  const summary = buildSummary(summaryText || contentText, context.source);
  const title = toPlainText(raw.title) || truncateText(summary, FALLBACK_TITLE_MAX_LENGTH);
  if (url === null || title === "") return null;

  const wholeText = [title, summaryText, contentText].join("\n");
  return {
    externalId: cleanText(raw.guid ?? "") || removeTrackingParameters(url),
    kind: "article",
    title: truncateText(title, TITLE_MAX_LENGTH),
    summary,
    url,
    publishedAt: findPublicationDate(raw, context),
    cveIds: findCveIds([wholeText, url, ...(raw.categories ?? [])].join("\n")),
    statedSeverity: findStatedSeverity(wholeText, context.source.severityPattern),
    revision: raw.revision,
  };
}
