import { parseFeedDocument } from "../src/features/ingestion/feeds/parse-feed-document.ts";
import { TEST_START_TIME } from "./test-clock.ts";
import { buildSource } from "./test-sources.ts";

const DEFAULT_FIELDS = {
  title: "Gateway firmware update released",
  link: "https://news.example/gateway",
  pubDate: "Sat, 09 Jan 2027 10:00:00 GMT",
};

/** Builds an RSS item. Values are XML, and a field that is set to undefined is omitted. */
export function buildRssItem(fields: Record<string, string | undefined> = {}, attributes = "") {
  const elements = Object.entries({ ...DEFAULT_FIELDS, ...fields })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `<${name}>${value}</${name}>`);
  return `<item${attributes}>${elements.join("")}</item>`;
}

export function buildRss(...items: string[]) {
  return `<?xml version="1.0"?>
    <rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
      <channel><title>Example News</title>${items.join("\n")}</channel>
    </rss>`;
}

export function parseDocument(body: string | Buffer, sourceFields = {}) {
  const document = {
    body: Buffer.from(body),
    url: "https://news.example/rss/all",
    contentType: null,
  };
  return parseFeedDocument(document, buildSource({ id: "news", ...sourceFields }), TEST_START_TIME);
}

export function parseItem(fields: Parameters<typeof buildRssItem>[0], sourceFields = {}) {
  return parseDocument(buildRss(buildRssItem(fields)), sourceFields).entries[0]!;
}
