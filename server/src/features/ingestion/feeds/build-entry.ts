import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";

import { findCveIds } from "../../../lib/cve-id.ts";
import { cleanText, truncateText } from "../../../lib/plain-text.ts";
import type { Entry } from "../../items/entry.ts";
import { removeTrackingParameters } from "../../items/item-url.ts";
import { extractFlawStatements } from "../../products/flaw-statements.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { parseFeedDate } from "./feed-date.ts";
import { toPlainText } from "./feed-text.ts";
import type { RawEntry } from "./raw-entry.ts";
import { findStatedSeverity } from "./stated-severity.ts";

const TITLE_MAX_LENGTH = 300;
const FALLBACK_TITLE_MAX_LENGTH = 100;
const EXCERPT_MAX_LENGTH = 100;
const URL_MAX_LENGTH = 2000;
const FOOTER_PATTERN =
  /The post .{1,300} (?:appeared first|first appeared) on .{1,100}$|Read more\W{0,3}$/;
const TIME_ELEMENT_PATTERN = /<time[^<>]* datetime="([^"]+)"/;
const TIME_OF_DAY_PATTERN = /\d:\d\d/;

export interface FeedContext {
  source: SourceDefinition;
  /** The document's URL after redirects. */
  url: string;
  now: Date;
}

/** One listed version of an article. `externalId` is not yet unique within the document. */
export interface Revision extends Entry {
  flawStatements: string[];
  revision?: number;
}

function resolveLink({ link, guid, baseUrl = "" }: RawEntry, documentUrl: string): string | null {
  const reference = cleanText(link ?? (guid?.startsWith("http") ? guid : ""));
  const base = URL.parse(baseUrl, documentUrl)?.href ?? documentUrl;
  const url = reference === "" ? null : URL.parse(reference, base);
  if (url === null || !/^https?:$/.test(url.protocol)) return null;
  return url.href.length <= URL_MAX_LENGTH ? url.href : null;
}

function findPublicationDate(
  raw: RawEntry,
  { source: { timeZone }, now }: FeedContext,
): Pick<Entry, "publishedAt" | "publishedDate"> {
  const texts = [...(raw.dates ?? []), TIME_ELEMENT_PATTERN.exec(raw.summary ?? "")?.[1]];
  const { text = "", date = null } =
    texts
      .map((candidate = "") => ({ text: candidate, date: parseFeedDate(candidate, timeZone) }))
      .find((candidate) => candidate.date !== null) ?? {};
  if (date === null || date > now) return { publishedAt: null };
  if (TIME_OF_DAY_PATTERN.test(text)) return { publishedAt: date };
  return { publishedAt: date, publishedDate: format(date, "yyyy-MM-dd", { in: tz(timeZone) }) };
}

function buildSummary(text: string, { boilerplatePattern }: SourceDefinition): string {
  const body = boilerplatePattern ? text.replace(new RegExp(boilerplatePattern, "gi"), " ") : text;
  return truncateText(cleanText(body.replace(FOOTER_PATTERN, "")));
}

/** Why an entry cannot be stored, with text that identifies it in the document. */
export interface Rejection {
  reason: string;
  excerpt: string;
}

function buildRejection(reason: string, text: string = ""): Rejection {
  return { reason, excerpt: truncateText(cleanText(text), EXCERPT_MAX_LENGTH) };
}

export function buildEntry(raw: RawEntry, context: FeedContext): Revision | Rejection {
  if (raw.malformedText !== undefined) return buildRejection("malformed XML", raw.malformedText);
  const url = resolveLink(raw, context.url);
  const summaryText = toPlainText(raw.summary);
  const contentText = toPlainText(raw.content);
  const summary = buildSummary(summaryText || contentText, context.source);
  const title = toPlainText(raw.title) || truncateText(summary, FALLBACK_TITLE_MAX_LENGTH);
  if (url === null) return buildRejection("no http(s) link", title || raw.guid);
  if (title === "") return buildRejection("no text", url);

  const wholeText = [title, summaryText, contentText].join("\n");
  return {
    externalId: cleanText(raw.guid ?? "") || removeTrackingParameters(url),
    kind: "article",
    title: truncateText(title, TITLE_MAX_LENGTH),
    summary,
    url,
    ...findPublicationDate(raw, context),
    cveIds: findCveIds([wholeText, url, ...(raw.categories ?? [])].join("\n")),
    statedSeverity: findStatedSeverity(wholeText, context.source.severityPattern),
    flawStatements: extractFlawStatements(`${summaryText}\n${contentText}`, context.source),
    revision: raw.revision,
  };
}
