import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { buildRss, buildRssItem, parseDocument, parseItem } from "../../../../test/test-feeds.ts";

describe("formats", () => {
  const [title, url, summary, date] = [
    "Proxy fix",
    "https://news.example/1",
    "Update now.",
    "2027-01-09T10:00:00Z",
  ];

  it.each([
    ["RSS", buildRss(buildRssItem({ title, link: url, description: summary }))],
    [
      "Atom",
      `<feed xmlns="http://www.w3.org/2005/Atom"><entry><id>1</id><title>${title}</title>
        <link rel="replies" href="/comments"/><link rel="alternate" href="${url}"/>
        <updated>${date}</updated><summary/><content type="html">${summary}</content></entry></feed>`,
    ],
    [
      "RDF",
      `<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
        xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <channel><title>Notes</title><items><rdf:Seq><rdf:li rdf:resource="${url}"/></rdf:Seq></items></channel>
        <item rdf:about="${url}"><title>${title}</title><link>${url}</link>
        <description>${summary}</description><dc:date>${date}</dc:date></item></rdf:RDF>`,
    ],
    [
      "JSON Feed",
      JSON.stringify({
        items: [{ id: 1, title, url, content_text: summary, date_published: date }],
      }),
    ],
    [
      "CSRC JSON with a byte order mark",
      `\ufeff${JSON.stringify({ entries: [{ title, link: url, summary, published: date }] })}`,
    ],
  ])("reads %s", (_, body) => {
    expect(parseDocument(body).entries).toMatchObject([
      { title, url, summary, publishedAt: new Date(date) },
    ]);
  });

  it("decodes the encoding that the XML declaration names", () => {
    const xml = buildRss(buildRssItem({ title: "Sécurité" })).replace(
      "?>",
      ' encoding="ISO-8859-1"?>',
    );

    expect(parseDocument(Buffer.from(xml, "latin1")).entries[0]?.title).toBe("Sécurité");
  });

  it("does not parse tags in CDATA as entries", () => {
    const description = "<![CDATA[Crafted </item><item> elements]]>";

    expect(parseDocument(buildRss(buildRssItem({ description })))).toMatchObject({
      entries: [{ title: "Gateway firmware update released" }],
      counts: { rejected: 0 },
    });
  });
});

describe("text", () => {
  it.each([
    [
      "entities that remain after XML decoding",
      "Falcon&amp;trade; &amp;#x5b;beta]",
      "Falcon™ [beta]",
    ],
    ["markup", "&lt;b&gt;Proxy&lt;/b&gt; fix", "Proxy fix"],
    ["a tag that is the subject", "XSS through &lt;svg&gt; uploads", "XSS through <svg> uploads"],
    ["NUL and line breaks", "\n  Proxy\0 fix\n", "Proxy fix"],
  ])("reads a title with %s", (_, title, expected) => {
    expect(parseItem({ title }).title).toBe(expected);
  });

  it("converts an HTML description to plain text", () => {
    const description = `<![CDATA[<h2>Impact</h2><p>See <a href="/more">the notes</a>.</p>
      <script>run()</script><iframe>frame</iframe>&lt;br/&gt;End]]>`;

    expect(parseItem({ description }).summary).toBe("Impact See the notes. End");
  });

  it("removes the source's boilerplate from the summary", () => {
    const entry = parseItem(
      { description: "By Staff Update now." },
      { boilerplatePattern: "^By Staff" },
    );

    expect(entry.summary).toBe("Update now.");
  });

  it("reads CVE ids and the stated severity before it truncates the summary", () => {
    const cveIds = range(1000, 1400).map((sequence) => `CVE-2027-${sequence}`);
    const entry = parseItem({ description: `${cveIds.join(", ")} Severity: High` });

    expect(entry).toMatchObject({ cveIds, statedSeverity: "high" });
    expect(entry.summary.length).toBeLessThanOrEqual(600);
  });

  it("reads CVE ids from the content when there is also a description", () => {
    const entry = parseItem({ description: "Short", "content:encoded": "Fixes CVE-2027-1001" });

    expect(entry).toMatchObject({ summary: "Short", cveIds: ["CVE-2027-1001"] });
  });
});

describe("links and dates", () => {
  it("resolves a relative link", () => {
    expect(parseItem({ link: "\n /advisories/7 " }).url).toBe("https://news.example/advisories/7");
  });

  it("uses a guid that is a URL when the link is missing", () => {
    expect(parseItem({ link: undefined, guid: "https://news.example/7" }).url).toBe(
      "https://news.example/7",
    );
  });

  it("takes a missing date from a time element in the description", () => {
    const description = '<![CDATA[<time datetime="2027-01-08T13:00:00+01:00">Friday</time>]]>';

    expect(parseItem({ pubDate: undefined, description }).publishedAt).toEqual(
      new Date("2027-01-08T12:00:00Z"),
    );
  });

  it("drops a future date", () => {
    expect(parseItem({ pubDate: "2027-02-01T00:00:00Z" }).publishedAt).toBeNull();
  });
});

describe("identity", () => {
  it("keeps different articles with one guid distinct", () => {
    const { entries } = parseDocument(
      buildRss(
        buildRssItem({ guid: "1", title: "First" }),
        buildRssItem({ guid: "1", title: "Second" }),
      ),
    );

    expect(new Set(entries.map((entry) => entry.externalId)).size).toBe(2);
  });

  it("merges revisions into the last title and the first summary", () => {
    const feed = parseDocument(
      buildRss(
        buildRssItem({ title: "Proxy flaw – Update 1", description: "Added credits." }),
        buildRssItem({ title: "Proxy flaw", description: "An overflow.", pubDate: "2027-01-01" }),
      ),
    );

    expect(feed.entries).toMatchObject([
      { title: "Proxy flaw – Update 1", summary: "An overflow." },
    ]);
    expect(feed.counts.merged).toBe(1);
  });

  it("orders revisions of one date by their number", () => {
    const { entries } = parseDocument(
      buildRss(
        buildRssItem({ description: "An overflow." }, ' Revision="1.0"'),
        buildRssItem({ description: "Added credits." }, ' Revision="1.1"'),
      ),
    );

    expect(entries).toMatchObject([{ summary: "An overflow.", isChangeNote: false }]);
  });
});

describe("the topic filter", () => {
  const body = buildRss(
    ...["Broker fined over data breach", "Securities exchange fees", "Audit board budget"].map(
      (title) => buildRssItem({ title }),
    ),
  );

  it("keeps only a general feed's entries on security", () => {
    expect(parseDocument(body, { isGeneralFeed: true })).toMatchObject({
      entries: [{ title: "Broker fined over data breach" }],
      counts: { filtered: 2 },
    });
  });

  it("also keeps entries with the source's own terms", () => {
    const feed = parseDocument(body, { isGeneralFeed: true, topicTerms: ["audit board"] });

    expect(feed.entries).toHaveLength(2);
  });
});
