import { differenceInHours, subHours } from "date-fns";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { buildNvdPage, buildNvdRecord, type NvdRecordFields } from "../../../../dev/nvd-api.ts";
import { setUpNvdHost } from "../../../../test/nvd-host.ts";
import { listStoredItems, storeTestEntries, takeItemChanges } from "../../../../test/test-items.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { cves } from "../../cves/tables.ts";

const server = setUpTestServer({ environment: { NVD_API_KEY: "test-key" } });
const { requests, serveRecords, addRecord, pollNvd, listParameterValues, listItemCveIds } =
  setUpNvdHost(server);

function modifyRecord(record: NvdRecordFields, fields: Partial<NvdRecordFields>) {
  Object.assign(record, { lastModified: server.clock.now(), ...fields });
}

function failSecondPage() {
  serveRecords((query) => (query.get("startIndex") === "2" ? { status: 503 } : undefined));
}

describe("the first NVD sync", () => {
  it("makes an item of each CVE that was published in the last 90 days", async () => {
    const expectedIds = [89, 30, 2].map((ageDays) => addRecord(ageDays).id);
    addRecord(91);

    await pollNvd();

    expect(await listItemCveIds()).toEqual(expectedIds);
  });

  it("alerts no one, not even for a score that is applied to an existing item", async () => {
    const { id } = addRecord(1, { scores: [{ baseScore: 9.8 }] });
    await storeTestEntries(server, [{ cveIds: [id] }], { shouldAlert: false });

    await pollNvd();

    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("resumes at the page that failed", async () => {
    for (const ageDays of range(1, 6)) addRecord(ageDays);
    failSecondPage();
    await pollNvd();
    serveRecords();

    expect(await pollNvd()).toMatchObject({ counts: { stored: 3, unchanged: 0 } });
  });

  it("alerts only for a CVE that is published while it is incomplete", async () => {
    for (const ageDays of range(1, 6)) addRecord(ageDays);
    failSecondPage();
    await pollNvd();
    serveRecords();
    server.clock.advance({ minutes: 5 });
    const { id } = addRecord(0);

    await pollNvd();

    expect(await takeItemChanges(server)).toMatchObject([{ current: { cveIds: [id] } }]);
  });

  it("sends the API key in a header", async () => {
    await pollNvd();

    expect(requests[0]?.headers.apikey).toBe("test-key");
  });
});

describe("a later NVD sync", () => {
  let recentRecord: NvdRecordFields;

  beforeEach(async () => {
    recentRecord = addRecord(1);
    await pollNvd();
    server.clock.advance({ minutes: 5 });
    requests.length = 0;
  });

  it("matches a new publication with its score and products", async () => {
    const affectedData = [{ vendor: "Acme", product: "Gateway" }];
    addRecord(0, { scores: [{ baseScore: 9.8 }], affectedData });

    await pollNvd();

    expect(await takeItemChanges(server)).toMatchObject([
      { previous: null, current: { severity: "critical", productNames: ["Acme Gateway"] } },
    ]);
  });

  it("reports a score that arrives after publication as a change", async () => {
    modifyRecord(recentRecord, { scores: [{ baseScore: 9.8 }] });

    await pollNvd();

    expect(await takeItemChanges(server)).toMatchObject([
      { previous: { cvssScore: null }, current: { cvssScore: 9.8 } },
    ]);
  });

  it("stores a modified old CVE without making an item", async () => {
    addRecord(400, { lastModified: server.clock.now() });

    expect(await pollNvd()).toMatchObject({ counts: { stored: 0, filtered: 1 } });
    expect(await server.context.db.$count(cves)).toBe(2);
  });

  it("hides the item of a CVE that is rejected", async () => {
    modifyRecord(recentRecord, { vulnStatus: "Rejected" });

    await pollNvd();

    expect(await listStoredItems(server)).toMatchObject([{ isHidden: true, feedViews: [] }]);
  });

  it("alerts for a publication that becomes visible two hours late", async () => {
    const { id } = addRecord(0, { published: subHours(server.clock.now(), 2) });

    await pollNvd();

    expect(await takeItemChanges(server)).toMatchObject([{ current: { cveIds: [id] } }]);
  });

  it("stores a modification that becomes visible two hours late", async () => {
    const lastModified = subHours(server.clock.now(), 2);
    modifyRecord(recentRecord, { lastModified, scores: [{ baseScore: 9.8 }] });

    await pollNvd();

    expect(await listStoredItems(server)).toMatchObject([{ cvssScore: 9.8 }]);
  });

  it("stores a record that becomes visible three days late within a day", async () => {
    const { id } = addRecord(3);
    await pollNvd();
    expect(await listItemCveIds()).not.toContain(id);
    server.clock.advance({ days: 1 });

    await pollNvd();

    expect(await listItemCveIds()).toContain(id);
  });

  it("rereads the hours of a mass edit hourly, not on every poll", async () => {
    const editedAt = subHours(server.clock.now(), 2);
    const record = buildNvdRecord(recentRecord);
    let readCount = 0;
    serveRecords((query) => {
      const start = new Date(query.get("lastModStartDate") ?? server.clock.now());
      if (start > editedAt) return undefined;
      readCount += 1;
      return { body: buildNvdPage(Array(10_001).fill(record)) };
    });

    for (const minutes of [0, 5, 5, 50]) {
      server.clock.advance({ minutes });
      await pollNvd();
    }

    expect(readCount).toBe(2);
  });

  it("reads all changes of a long outage, in windows of at most 120 days", async () => {
    for (const ageDays of [-10, -130, -245]) addRecord(ageDays);
    server.clock.advance({ days: 250 });

    await pollNvd();

    const ends = listParameterValues("lastModEndDate");
    const starts = listParameterValues("lastModStartDate");
    const windowHours = ends.map((end, index) => differenceInHours(end, starts[index]!));
    expect(Math.max(...windowHours)).toBe(120 * 24);
    expect(await listItemCveIds()).toHaveLength(4);
  });

  it("skips no record when an earlier one leaves the window during paging", async () => {
    const [firstRecord] = range(4).map(() => addRecord(400, { lastModified: server.clock.now() }));
    serveRecords((query) => {
      if (query.get("startIndex") === "2") firstRecord!.lastModified = new Date("2028-01-01");
    });

    await pollNvd();

    expect(await server.context.db.$count(cves)).toBe(5);
  });
});

describe("NVD lookups", () => {
  it("score an old CVE that an item names, and make no item", async () => {
    const { id } = addRecord(400, { scores: [{ baseScore: 7.5 }] });
    await storeTestEntries(server, [{ cveIds: [id] }]);

    await pollNvd();

    expect(await listStoredItems(server)).toMatchObject([{ sourceId: "news", cvssScore: 7.5 }]);
  });

  it("request at most 100 ids at a time", async () => {
    const cveIds = range(1000, 1150).map((sequence) => `CVE-2020-${sequence}`);
    await storeTestEntries(server, [{ cveIds }]);

    await pollNvd();

    expect(listParameterValues("cveIds").map((ids) => ids.split(",").length)).toEqual([100, 50]);
  });

  it("repeat an unknown id daily and stop after a week", async () => {
    await storeTestEntries(server, [{ cveIds: ["CVE-2020-9999"] }]);

    for (const hours of [0, 1, 25, 8 * 24, 25, 25]) {
      server.clock.advance({ hours });
      await pollNvd();
    }

    expect(listParameterValues("cveIds")).toHaveLength(3);
  });

  it("leave the item to the sync when they fetch a new CVE first", async () => {
    const { id } = addRecord(-1);
    await storeTestEntries(server, [{ cveIds: [id] }]);
    await pollNvd();
    server.clock.advance({ days: 1 });

    expect(await pollNvd()).toMatchObject({ counts: { stored: 1 } });
  });

  it("do not fail the poll", async () => {
    await storeTestEntries(server, [{ cveIds: ["CVE-2020-9999"] }]);
    serveRecords((query) => (query.has("cveIds") ? { status: 503 } : undefined));

    expect(await pollNvd()).toMatchObject({ status: "ok" });
    expect(server.logLines.join()).toContain('"passId":"lookups"');
  });
});
