import { addMilliseconds } from "date-fns/addMilliseconds";
import { max } from "date-fns/max";
import { decodeBuffer } from "encoding-sniffer";

import { parseFeedDate } from "../../src/features/ingestion/feeds/feed-date.ts";
import { getShiftMs } from "./shift-dates.ts";

const XML_ENTRY_PATTERN = /<(item|entry)[\s>][\s\S]*?<\/\1>/g;

/** The text of an XML date element, of a `datetime` attribute, or of a JSON date field. */
const DATE_PATTERN =
  /(?<=<(?:pubDate|(?:\w+:)?(?:published|updated|issued|date))>(?:<!\[CDATA\[)?)[^<\]]+|(?<=datetime=(?:"|&quot;))[^"&]+|(?<="(?:published|updated|date_published|date_modified)":")[^"]+/g;

/** A document as its entries' texts, and a function that rebuilds it from other texts. */
interface SplitFeed {
  entryTexts: string[];
  buildDocument(entryTexts: string[]): string;
}

function splitJsonFeed(text: string): SplitFeed {
  const document: Record<string, unknown[] | undefined> = JSON.parse(text);
  const key = document.items ? "items" : "entries";
  return {
    entryTexts: (document[key] ?? []).map((entry) => JSON.stringify(entry)),
    buildDocument: (entryTexts) => `{"${key}":[${entryTexts.join()}]}`,
  };
}

function splitXmlFeed(text: string): SplitFeed {
  const firstIndex = Math.max(text.search(XML_ENTRY_PATTERN), 0);
  const header = text.slice(0, firstIndex);
  const footer = text.slice(firstIndex).replaceAll(XML_ENTRY_PATTERN, "");
  return {
    entryTexts: text.match(XML_ENTRY_PATTERN) ?? [],
    buildDocument: (entryTexts) => header + entryTexts.join("\n") + footer,
  };
}

/**
 * Shifts a captured feed by `fixedShiftMs`, else so that its newest entry falls in the day before
 * `endTime`. Returns a function that builds the document as of a time. An undated entry is always
 * listed.
 */
export function createFeedReplay(
  body: Buffer,
  timeZone: string,
  endTime: Date,
  fixedShiftMs: number | null,
): (time: Date) => string {
  const text = decodeBuffer(body, { defaultEncoding: "utf-8" }).trim();
  const { entryTexts, buildDocument } = (text.startsWith("{") ? splitJsonFeed : splitXmlFeed)(text);
  const listDates = (entryText: string): Date[] =>
    (entryText.match(DATE_PATTERN) ?? []).flatMap((date) => parseFeedDate(date, timeZone) ?? []);
  const shiftMs = fixedShiftMs ?? getShiftMs(max(entryTexts.flatMap(listDates)), endTime);

  function shiftDateText(dateText: string): string {
    const date = parseFeedDate(dateText, timeZone);
    return date === null ? dateText : addMilliseconds(date, shiftMs).toISOString();
  }

  const entries = entryTexts.map((entryText) => {
    const shiftedText = entryText.replaceAll(DATE_PATTERN, shiftDateText);
    return { text: shiftedText, publishedAt: listDates(shiftedText)[0] ?? new Date(0) };
  });
  return (time) =>
    buildDocument(entries.filter((entry) => entry.publishedAt <= time).map((entry) => entry.text));
}
