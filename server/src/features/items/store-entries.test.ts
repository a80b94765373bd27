import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { buildEntry, listStoredItems, storeTestEntries } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { cves } from "../cves/tables.ts";
import { epssScores } from "../epss/tables.ts";
import { withItemWriteLock } from "./item-lock.ts";
import { itemCves, itemEntries } from "./tables.ts";

const server = setUpTestServer();

const ARTICLE = buildEntry({
  externalId: "article",
  publishedAt: new Date("2027-01-09T08:00:00Z"),
});

async function listRowVersions() {
  const query = sql`select xmin::text from items union all select xmin::text from item_entries`;
  return (await server.context.db.execute(query)).rows;
}

async function countLockWaiters() {
  const query = sql`select from pg_stat_activity
    where datname = current_database() and wait_event = 'advisory'`;
  return (await server.context.db.execute(query)).rowCount;
}

describe("identity within a source", () => {
  it("stores a new entry as an item", async () => {
    const counts = await storeTestEntries(server, [ARTICLE]);

    expect(counts).toEqual({ stored: 1, updated: 0, merged: 0, unchanged: 0 });
    expect(await listStoredItems(server)).toMatchObject([
      { url: ARTICLE.url, sourceIds: ["news"], publishedAt: ARTICLE.publishedAt },
    ]);
  });

  it("writes nothing on a second poll", async () => {
    const entries = [ARTICLE, buildEntry({ publishedAt: null })];
    await storeTestEntries(server, entries);
    const rowVersions = await listRowVersions();
    server.clock.advance({ days: 2 });

    expect(await storeTestEntries(server, entries)).toMatchObject({ unchanged: 2 });
    expect(await listRowVersions()).toEqual(rowVersions);
  });

  it("updates the item of an edited entry", async () => {
    await storeTestEntries(server, [ARTICLE]);
    const counts = await storeTestEntries(server, [{ ...ARTICLE, title: "Update 1" }]);

    expect(counts).toMatchObject({ updated: 1 });
    expect(await listStoredItems(server)).toMatchObject([{ title: "Update 1" }]);
  });

  it("keeps the first fetch time as the date of an undated entry that is edited", async () => {
    const firstFetchTime = server.clock.now();
    await storeTestEntries(server, [{ ...ARTICLE, publishedAt: null }]);
    server.clock.advance({ days: 1 });
    await storeTestEntries(server, [{ ...ARTICLE, publishedAt: null, title: "Update 1" }]);

    expect(await listStoredItems(server)).toMatchObject([{ publishedAt: firstFetchTime }]);
  });

  it("keeps the summary when a revision carries a change note", async () => {
    await storeTestEntries(server, [ARTICLE]);
    await storeTestEntries(server, [{ ...ARTICLE, summary: "Fixed a typo.", isChangeNote: true }]);

    expect(await listStoredItems(server)).toMatchObject([{ summary: ARTICLE.summary }]);
  });

  it("unlinks a CVE that an edit removes", async () => {
    await storeTestEntries(server, [{ ...ARTICLE, cveIds: ["CVE-2027-0001"] }]);
    await storeTestEntries(server, [{ ...ARTICLE, cveIds: ["CVE-2027-0002"] }]);

    const links = await server.context.db.select().from(itemCves);
    expect(links).toMatchObject([{ cveId: "CVE-2027-0002" }]);
  });

  it("does not merge two sources' entries that share an id", async () => {
    await storeTestEntries(server, [ARTICLE]);
    const other = { ...ARTICLE, title: "Other", url: "https://cert.example/1" };

    const counts = await storeTestEntries(server, [other], { sourceId: "cert" });

    expect(counts).toMatchObject({ stored: 1 });
  });

  it("counts every entry of a document that spans batches and repeats an id", async () => {
    const entries = [...Array.from({ length: 300 }, () => buildEntry()), ARTICLE, ARTICLE];

    const counts = await storeTestEntries(server, entries);

    expect(counts).toEqual({ stored: 301, updated: 0, merged: 0, unchanged: 1 });
  });

  it("takes the scores of a CVE that is already stored", async () => {
    const cveId = "CVE-2027-0001";
    await server.context.db.insert(cves).values({ id: cveId, cvssScore: 9.8 });
    await server.context.db
      .insert(epssScores)
      .values({ cveId, score: 0.4, percentile: 0.9, scoreDate: "2027-01-10" });

    await storeTestEntries(server, [{ cveIds: [cveId, "CVE-2027-0002"] }]);

    expect(await listStoredItems(server)).toMatchObject([{ severity: "critical", epss: 0.4 }]);
  });
});

describe("merging", () => {
  it("merges another source's entry with the same normalised URL", async () => {
    await storeTestEntries(server, [{ ...ARTICLE, cveIds: ["CVE-2027-0001"] }]);
    const duplicate = { url: `${ARTICLE.url}/?utm_source=rss`, cveIds: ["CVE-2027-0002"] };

    const counts = await storeTestEntries(server, [duplicate], { sourceId: "cert" });

    expect(counts).toMatchObject({ merged: 1 });
    expect(await listStoredItems(server)).toMatchObject([
      { sourceIds: ["news", "cert"], cveIds: ["CVE-2027-0001", "CVE-2027-0002"] },
    ]);
  });

  it("merges equal content within one document, ignoring case and white space", async () => {
    const title = ` ${ARTICLE.title.toUpperCase()}`;
    const duplicate = { ...ARTICLE, externalId: "copy", url: "https://news.example/copy", title };

    const counts = await storeTestEntries(server, [ARTICLE, duplicate]);

    expect(counts).toMatchObject({ stored: 1, merged: 1 });
  });

  it.each([
    ["CVE ids", { cveIds: ["CVE-2027-0001"] }],
    ["dates", { publishedAt: new Date("2027-01-08T08:00:00Z") }],
  ])("does not merge equal text with different %s", async (_name, fields) => {
    const other = { ...ARTICLE, externalId: "other", ...fields };

    expect(await storeTestEntries(server, [ARTICLE, other])).toMatchObject({ stored: 2 });
  });

  it("changes nothing when an entry whose boilerplate was removed is polled again", async () => {
    const entry = { ...ARTICLE, summary: "It was fixed. [...]" };
    await storeTestEntries(server, [entry]);

    expect(await storeTestEntries(server, [entry])).toMatchObject({ unchanged: 1 });
    expect(await listStoredItems(server)).toMatchObject([{ summary: "It was fixed." }]);
  });

  it("records at most 100 copies of one article", async () => {
    const copies = Array.from({ length: 150 }, (_, index) => ({
      ...ARTICLE,
      externalId: `${index}`,
    }));

    expect(await storeTestEntries(server, copies)).toMatchObject({ stored: 1, merged: 149 });
    expect(await server.context.db.$count(itemEntries)).toBe(100);
  });

  it("merges only one of a source's articles that share another source's URL", async () => {
    await storeTestEntries(server, [ARTICLE]);
    const entries = [{ url: ARTICLE.url }, { url: ARTICLE.url }];

    const counts = await storeTestEntries(server, entries, { sourceId: "cert" });

    expect(counts).toMatchObject({ merged: 1, stored: 1 });
  });

  it("keeps the first source's text when a later source edits its entry", async () => {
    await storeTestEntries(server, [ARTICLE]);
    await storeTestEntries(server, [ARTICLE], { sourceId: "cert" });
    await storeTestEntries(server, [{ ...ARTICLE, title: "Edited" }], { sourceId: "cert" });

    expect(await listStoredItems(server)).toMatchObject([{ title: ARTICLE.title }]);
  });

  it("takes the worst severity that a source states", async () => {
    await storeTestEntries(server, [{ ...ARTICLE, statedSeverity: "low" }]);
    await storeTestEntries(server, [{ ...ARTICLE, statedSeverity: "high" }], {
      sourceId: "vendor",
    });

    expect(await listStoredItems(server)).toMatchObject([
      { severity: "high", severityBasis: "Stated by Acme" },
    ]);
  });

  it("makes one item when sources store the same URL concurrently", async () => {
    const pendingWrites = await withItemWriteLock(server.context, async () => {
      const writes = ["news", "cert", "vendor"].map((sourceId) =>
        storeTestEntries(server, [{ url: ARTICLE.url }], { sourceId }),
      );
      await expect.poll(countLockWaiters, { timeout: 30_000 }).toBe(3);
      return writes;
    });
    await Promise.all(pendingWrites);

    expect(await listStoredItems(server)).toHaveLength(1);
  });
});
