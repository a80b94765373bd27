import { eq } from "drizzle-orm";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { buildKevCatalogue } from "../../../../dev/kev-catalogue.ts";
import { buildNvdResponse } from "../../../../dev/nvd-api.ts";
import { setUpLoopbackHost } from "../../../../test/loopback-host.ts";
import { listStoredItems, storeTestEntries, takeItemChanges } from "../../../../test/test-items.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { buildSource } from "../../../../test/test-sources.ts";
import { getCve } from "../../cves/get-cve.ts";
import { items } from "../../items/tables.ts";
import { pollSource } from "../poll-source.ts";

const server = setUpTestServer();
const host = setUpLoopbackHost();

const FIRST = { cveID: "CVE-2024-0001" };
const SECOND = { cveID: "CVE-2024-0002" };

beforeEach(async () => {
  await server.setSources([
    buildSource({ id: "cisa-kev", parserId: "kev", url: host.getUrl("/kev") }),
    buildSource({ id: "nvd", parserId: "nvd", url: host.getUrl("/nvd") }),
    buildSource({ id: "news" }),
  ]);
});

const pollKev = () => pollSource(server.context, "cisa-kev");

function importDocument(body: object | string) {
  host.serve("/kev", { body });
  return pollKev();
}

function importListings(...listings: Parameters<typeof buildKevCatalogue>[0]) {
  return importDocument(buildKevCatalogue(listings));
}

function serveNvdScore(id: string, baseScore: number) {
  const records = [{ id, published: new Date("2024-02-01"), scores: [{ baseScore }] }];
  host.serve("/nvd", ({ url }) => ({ body: buildNvdResponse(records, url.searchParams) }));
}

describe("a stored listing's notes and weaknesses", () => {
  const detailedListing = { ...FIRST, notes: "https://acme.com/psirt/1", cwes: ["CWE-22"] };

  it("are stored when the catalogue is read again", async () => {
    await importListings(FIRST);

    await importListings(detailedListing);

    expect(await getCve(server.context.db, FIRST.cveID)).toMatchObject({
      kevLinks: [{ url: "https://acme.com/psirt/1" }],
      weaknesses: [{ id: "CWE-22" }],
    });
  });

  it("create no alert", async () => {
    await importListings(FIRST);

    await importListings(detailedListing);

    expect(await takeItemChanges(server)).toEqual([]);
  });
});

describe("the first KEV import", () => {
  it("makes a distinct item of each listing, although their text is equal", async () => {
    expect(await importListings(FIRST, SECOND)).toMatchObject({ counts: { stored: 2 } });
  });

  it("dates an item by its listing and links it to the catalogue", async () => {
    await importListings({ ...FIRST, dateAdded: "2024-03-05" });

    expect(await listStoredItems(server)).toMatchObject([
      {
        publishedAt: new Date("2024-03-05T00:00:00Z"),
        publishedDate: "2024-03-05",
        url: expect.stringContaining("field_cve=CVE-2024-0001"),
        productNames: ["Acme Gateway"],
      },
    ]);
  });

  it("alerts no one", async () => {
    await importListings(FIRST);

    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("has its CVEs looked up immediately", async () => {
    serveNvdScore(FIRST.cveID, 7.5);
    await pollSource(server.context, "nvd");
    await importListings({ ...FIRST, dueDate: "2024-03-26" });

    await server.runJobs();

    expect(await listStoredItems(server)).toMatchObject([
      { cvssScore: 7.5, severity: "high", kev: true, kevDueDate: "2024-03-26" },
    ]);
  });
});

describe("a later KEV import", () => {
  beforeEach(async () => {
    await importListings(FIRST);
    server.clock.advance({ days: 1 });
  });

  it("changes nothing when the catalogue is the same", async () => {
    expect(await importListings(FIRST)).toMatchObject({ counts: { unchanged: 1, updated: 0 } });
  });

  it("matches a new listing at its fetch time, with its CVE's score", async () => {
    serveNvdScore(SECOND.cveID, 9.8);

    await importListings(FIRST, SECOND);

    expect(await takeItemChanges(server)).toMatchObject([
      {
        publishedAt: server.clock.now().toISOString(),
        previous: null,
        current: { cvssScore: 9.8, kev: true, productNames: ["Acme Gateway"] },
      },
    ]);
  });

  it("stores a new listing while NVD is down", async () => {
    host.serve("/nvd", { status: 503 });

    expect(await importListings(FIRST, SECOND)).toMatchObject({ counts: { stored: 1 } });
  });

  it("raises the severity of an article that names the newly listed CVE", async () => {
    await storeTestEntries(server, [{ title: "Article", cveIds: [SECOND.cveID] }]);

    await importListings(FIRST, SECOND);

    expect((await listStoredItems(server)).at(-1)).toMatchObject({
      title: "Article",
      severity: "high",
    });
  });

  it("applies an edited due date and ransomware use", async () => {
    await importListings({ ...FIRST, dueDate: "2027-02-01", knownRansomwareCampaignUse: "Known" });

    expect(await listStoredItems(server)).toMatchObject([
      { kevDueDate: "2027-02-01", tags: expect.arrayContaining(["ransomware"]) },
    ]);
  });

  it("hides the item of a withdrawn listing", async () => {
    await importListings(SECOND);

    expect(await listStoredItems(server)).toMatchObject([
      { cveIds: [FIRST.cveID], isHidden: true, kev: false, kevDueDate: null },
      { cveIds: [SECOND.cveID], isHidden: false },
    ]);
  });

  it("rejects a malformed listing without withdrawing it", async () => {
    const result = await importListings({ ...FIRST, dueDate: "soon" }, SECOND);

    expect(result).toMatchObject({ counts: { rejected: 1, stored: 1 } });
    expect(await listStoredItems(server)).toMatchObject([{ kev: true }, { kev: true }]);
  });

  it.each([
    ["no valid entry", buildKevCatalogue([])],
    ["a count of 2", { ...buildKevCatalogue([SECOND]), count: 2 }],
    ["cut off", JSON.stringify(buildKevCatalogue([SECOND])).slice(0, -20)],
  ])("changes nothing and records the cause: %s", async (cause, body) => {
    const itemsBefore = await listStoredItems(server);

    expect(await importDocument(body)).toEqual({
      status: "failed",
      cause: expect.stringContaining(cause),
    });
    expect(await listStoredItems(server)).toEqual(itemsBefore);
  });

  it("keeps the date of a listing that is first seen over 7 days after it", async () => {
    await importListings(FIRST, { ...SECOND, dateAdded: "2027-01-03" });

    expect((await listStoredItems(server))[1]).toMatchObject({
      publishedAt: new Date("2027-01-03T00:00:00Z"),
      publishedDate: "2027-01-03",
    });
  });

  it("alerts no one for such a listing, or for an article whose severity it raises", async () => {
    await storeTestEntries(server, [{ cveIds: [SECOND.cveID] }], { shouldAlert: false });

    await importListings(FIRST, { ...SECOND, dateAdded: "2027-01-03" });

    expect(await takeItemChanges(server)).toEqual([]);
  });
});

describe("a KEV catalogue that lacks 26 listings", () => {
  const listings = range(1000, 1300).map((sequence) => ({ cveID: `CVE-2023-${sequence}` }));
  const countHiddenItems = () => server.context.db.$count(items, eq(items.isHidden, true));

  beforeEach(async () => {
    await importListings(...listings);
    const body = buildKevCatalogue([...listings.slice(26), SECOND]);
    host.serve("/kev", ({ headers }) =>
      headers["if-none-match"] ? { status: 304 } : { body, headers: { etag: '"2"' } },
    );
  });

  it("adds its new listings and withdraws none", async () => {
    expect(await pollKev()).toMatchObject({ status: "ok", counts: { stored: 1 } });
    expect(await countHiddenItems()).toBe(0);
  });

  it("withdraws them a day later, although the file has not changed", async () => {
    await pollKev();
    server.clock.advance({ days: 1 });

    await pollKev();

    expect(await countHiddenItems()).toBe(26);
  });
});
