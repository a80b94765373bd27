import { differenceInHours, subDays } from "date-fns";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { answerNvdQuery, buildNvdPage, type NvdRecordFields } from "../../../../dev/nvd-api.ts";
import { setUpLoopbackHost } from "../../../../test/loopback-host.ts";
import { listStoredItems, storeTestEntries, takeItemChanges } from "../../../../test/test-items.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { buildSource } from "../../../../test/test-sources.ts";
import { cves } from "../../cves/tables.ts";
import { pollSource } from "../poll-source.ts";

const PAGE_SIZE = 2;

const server = setUpTestServer({ environment: { NVD_API_KEY: "test-key" } });
const host = setUpLoopbackHost();
let records: NvdRecordFields[];

/** `intercept` can replace the reply, or change `records` before it is built. */
function serveRecords(intercept?: (query: URLSearchParams) => { status: number } | undefined) {
  return host.serve("/nvd", ({ url: { searchParams } }) => {
    return intercept?.(searchParams) ?? { body: answerNvdQuery(records, searchParams, PAGE_SIZE) };
  });
}

beforeEach(async () => {
  records = [];
  const nvdSource = buildSource({ id: "nvd", parserId: "nvd", url: serveRecords() });
  await server.setSources([nvdSource, buildSource({ id: "news" })]);
});

function addRecord(ageDays: number, fields: Partial<NvdRecordFields> = {}) {
  const id = `CVE-2026-${1000 + records.length}`;
  const record = { id, published: subDays(server.clock.now(), ageDays), ...fields };
  records.push(record);
  return record;
}

function modifyRecord(record: NvdRecordFields, fields: Partial<NvdRecordFields>) {
  Object.assign(record, { lastModified: server.clock.now(), ...fields });
}

const pollNvd = () => pollSource(server.context, "nvd");

function listParameterValues(name: string) {
  return host.requests.flatMap(({ url }) => url.searchParams.get(name) ?? []);
}

async function listItemCveIds() {
  return (await listStoredItems(server)).flatMap((item) => item.cveIds).toSorted();
}

describe("the first NVD sync", () => {
  it("makes an item of each CVE that was published in the last 90 days", async () => {
    const expectedIds = [89, 30, 2].map((ageDays) => addRecord(ageDays).id);
    addRecord(91);

    await pollNvd();

    expect(await listItemCveIds()).toEqual(expectedIds);
  });

  it("alerts no one, not even for a score that reaches an existing item", async () => {
    const { id } = addRecord(1, { scores: [{ baseScore: 9.8 }] });
    await storeTestEntries(server, [{ cveIds: [id] }], { shouldAlert: false });

    await pollNvd();

    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("resumes at the page that failed", async () => {
    for (const ageDays of range(1, 6)) addRecord(ageDays);
    serveRecords((query) => (query.get("startIndex") === "2" ? { status: 503 } : undefined));
    await pollNvd();
    serveRecords();

    await pollNvd();

    expect(listParameterValues("startIndex")).toEqual(["0", "2", "2", "4"]);
    expect(await listItemCveIds()).toHaveLength(5);
  });

  it("ends paging at an empty page", async () => {
    host.serve("/nvd", { body: buildNvdPage([], 0, 5000) });

    expect(await pollNvd()).toMatchObject({ status: "ok" });
    expect(host.requests).toHaveLength(1);
  });

  it("sends the API key in a header", async () => {
    await pollNvd();

    expect(host.requests[0]?.headers.apikey).toBe("test-key");
  });
});

describe("a later NVD sync", () => {
  let recentRecord: NvdRecordFields;

  beforeEach(async () => {
    recentRecord = addRecord(1);
    await pollNvd();
    server.clock.advance({ minutes: 5 });
    host.requests.length = 0;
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

  it("finds a record that appears after the sync has passed its time", async () => {
    const published = server.clock.now();
    server.clock.advance({ minutes: 5 });
    await pollNvd();
    const { id } = addRecord(0, { published });

    await pollNvd();

    expect(await listItemCveIds()).toContain(id);
  });

  it("splits a long outage into windows of at most 120 days", async () => {
    server.clock.advance({ days: 250 });

    await pollNvd();

    const ends = listParameterValues("lastModEndDate");
    const starts = listParameterValues("lastModStartDate");
    const windowHours = ends.map((end, index) => differenceInHours(end, starts[index]!));
    expect(windowHours).toEqual([120 * 24, 120 * 24, 10 * 24 + 1]);
  });

  it("skips no record when an earlier one leaves the window during paging", async () => {
    const [firstRecord, ...otherRecords] = range(4).map(() => addRecord(0));
    serveRecords((query) => {
      if (query.get("startIndex") === "2") firstRecord!.lastModified = new Date("2028-01-01");
      return undefined;
    });

    await pollNvd();

    expect(await listItemCveIds()).toEqual(
      expect.arrayContaining(otherRecords.map(({ id }) => id)),
    );
  });
});

describe("NVD lookups", () => {
  it("score an old CVE that an item names, and make no item", async () => {
    const { id } = addRecord(400, { scores: [{ baseScore: 7.5 }] });
    await storeTestEntries(server, [{ cveIds: [id] }]);

    await pollNvd();

    expect(await listStoredItems(server)).toMatchObject([{ sourceId: "news", cvssScore: 7.5 }]);
  });

  it("ask for at most 100 ids at a time", async () => {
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

  it("leave the item to the sync when they see a new CVE first", async () => {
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
    expect(server.logLines.join()).toContain("NVD lookup failed");
  });
});
