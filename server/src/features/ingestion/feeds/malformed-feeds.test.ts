import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { buildRss, buildRssItem, parseDocument, parseItem } from "../../../../test/test-feeds.ts";

describe("a bare less-than sign", () => {
  const texts = [
    "Foo < 2.3 flaw",
    "Foo <2.3 flaw",
    "Foo <v2 and Bar <= 4 flaw",
    "XSS through <script> and <title> elements",
    "Crash on <item> or <entry> elements",
    "Unclosed <!-- comment",
    "Unclosed <![CDATA[ section",
    "Closed --> comment",
    "Injection through <?php tags",
  ];

  it.each([
    ["title", "title"],
    ["description", "summary"],
  ] as const)("stays in an RSS %s", (elementName, field) => {
    const rssItems = texts.map((text, index) =>
      buildRssItem({ guid: String(index), [elementName]: text }),
    );

    expect(parseDocument(buildRss(...rssItems)).entries.map((entry) => entry[field])).toEqual(
      texts,
    );
  });

  it("stays in an Atom title", () => {
    const atomEntries = texts.map(
      (text, index) => `<entry><title type="text">${text}</title><link href="/${index}"/></entry>`,
    );
    const body = `<feed xmlns="http://www.w3.org/2005/Atom">${atomEntries.join("")}</feed>`;

    expect(parseDocument(body).entries.map((entry) => entry.title)).toEqual(texts);
  });

  it.each([
    ["author", "Security team <psirt@news.example>"],
    ["category", "Foo < 2.3"],
    ["guid", "foo<2.3"],
  ])("loses no entry in the %s", (elementName, text) => {
    expect(parseItem({ [elementName]: text }).url).toBe("https://news.example/gateway");
  });
});

describe("an oversized entry", () => {
  it("keeps the text after 390,000 unclosed tags", () => {
    const description = `</p>${"<div>".repeat(390_000)}Fixes CVE-2027-1001`;

    expect(parseItem({ description }).summary).toBe("Fixes CVE-2027-1001");
  });

  it("keeps its first 5,000 CVE ids and reports the rest", () => {
    const cveIds = range(10_000, 70_000).map((sequence) => `CVE-2027-${sequence}`);

    expect(parseDocument(buildRss(buildRssItem({ description: cveIds.join() })))).toMatchObject({
      entries: [{ cveIds: cveIds.slice(0, 5000) }],
      warnings: [expect.stringContaining("names 60000 CVE ids; the first 5000 are kept")],
    });
  });
});

describe("bad input", () => {
  it.each([
    [
      "a link that is not http(s)",
      buildRssItem({ link: "javascript:alert(1)" }),
      "no http(s) link",
    ],
    ["no link", buildRssItem({ link: undefined }), 'no http(s) link: "Gateway firmware'],
    ["no text", buildRssItem({ title: undefined }), 'no text: "https://news.example/gateway"'],
    [
      "an unclosed element",
      "<item><title>Broken<link>https://news.example/2</link></item>",
      'malformed XML: "<item><title>Broken',
    ],
  ])("rejects and reports only the entry with %s", (_, invalidItem, reason) => {
    const validItem = buildRssItem({ title: "Valid", description: "<![CDATA[Text]]>" });

    expect(parseDocument(buildRss(invalidItem, validItem))).toMatchObject({
      entries: [{ title: "Valid" }],
      counts: { rejected: 1 },
      warnings: [expect.stringContaining(`Entry 1 is rejected for ${reason}`)],
    });
  });

  it("keeps the entry after one that is truncated", () => {
    const body = buildRss("<item><title>Cut", buildRssItem({ title: "Valid" }));

    expect(parseDocument(body)).toMatchObject({
      entries: [{ title: "Valid" }],
      counts: { rejected: 1 },
    });
  });

  it("accepts a feed that has no entries yet", () => {
    expect(parseDocument(buildRss()).entries).toEqual([]);
  });

  it.each([
    ["an empty body", "", "empty"],
    ["a web page", "<!DOCTYPE html><html><body>Sign in</body></html>", "HTML"],
    ["an error channel", buildRss().replace("Example News", "Resource Not Found"), "error notice"],
    ["truncated XML", buildRss(buildRssItem()).split("</channel>")[0]!, "truncated"],
    ["truncated JSON", '{"items": [{"id": 1}', "truncated"],
    ["other JSON", '{"message": "Forbidden"}', '"items"'],
    ["plain text", "Service unavailable", "not RSS"],
    ["only unusable entries", buildRss(buildRssItem({ link: undefined })), "http(s) link"],
  ])("names the cause for %s", (_, body, cause) => {
    expect(() => parseDocument(body)).toThrow(cause);
  });
});
