import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { buildNvdPage, buildNvdRecord } from "../../../../dev/nvd-api.ts";
import { isHistoryQuery, setUpNvdHost } from "../../../../test/nvd-host.ts";
import { takeItemChanges } from "../../../../test/test-items.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { createTestUser } from "../../../../test/test-users.ts";
import { cveRecords, cves } from "../../cves/tables.ts";
import { cveProducts } from "../../follows/tables.ts";
import { requestVersion, runDuePasses } from "../../items/reclassification.ts";
import { CVE_RECLASSIFICATION } from "../reclassify-cves.ts";

const server = setUpTestServer();
const { requests, serveRecords, addRecord, pollNvd, listItemCveIds } = setUpNvdHost(server, {
  hasHistory: true,
});

function addOldRecords(count: number) {
  return range(count).map((index) => addRecord(1000 - index));
}

function listHistoryIndexes() {
  const queries = requests.map(({ url }) => url.searchParams).filter(isHistoryQuery);
  return queries.map((query) => Number(query.get("startIndex")));
}

const runCvePasses = () =>
  runDuePasses(server.context, CVE_RECLASSIFICATION, new AbortController().signal);
const countRecords = () => server.context.db.$count(cveRecords);

describe("the history load", () => {
  it("stores every record without an item or an alert", async () => {
    addOldRecords(5);

    await pollNvd();

    expect(await countRecords()).toBe(5);
    expect(await listItemCveIds()).toEqual([]);
    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("stores a page of several batches", async () => {
    const records = addOldRecords(600).map(buildNvdRecord);
    serveRecords((query) => (isHistoryQuery(query) ? { body: buildNvdPage(records) } : undefined));

    await pollNvd();

    expect(await countRecords()).toBe(600);
  });

  it("runs after every other pass", async () => {
    addOldRecords(1);

    await pollNvd();

    const firstIndex = requests.findIndex(({ url }) => isHistoryQuery(url.searchParams));
    expect(firstIndex).toBe(requests.length - 1);
  });

  it("runs once", async () => {
    addOldRecords(3);

    await pollNvd();
    await pollNvd();

    expect(listHistoryIndexes()).toEqual([0, 2]);
  });

  it("resumes at the page that failed, which does not fail the poll", async () => {
    addOldRecords(5);
    serveRecords((query) => (query.get("startIndex") === "2" ? { status: 503 } : undefined));
    expect(await pollNvd()).toMatchObject({ status: "ok" });
    serveRecords();
    requests.length = 0;

    await pollNvd();

    expect(listHistoryIndexes()).toEqual([2, 4]);
    expect(await countRecords()).toBe(5);
  });

  it("does not end at a response that reports no records", async () => {
    addOldRecords(3);
    serveRecords(() => ({ body: buildNvdPage([]) }));
    await pollNvd();
    serveRecords();

    await pollNvd();

    expect(await countRecords()).toBe(3);
  });

  describe("with a product's versions", () => {
    beforeEach(async () => {
      await requestVersion(server.context, CVE_RECLASSIFICATION);
      await runCvePasses();
      server.clock.advance({ hours: 1 });
      await runCvePasses();
      const versions = [{ version: "1.0", lessThan: "1.4", status: "affected" }];
      addRecord(1000, { affectedData: [{ vendor: "Acme", product: "Portal", versions }] });
      await pollNvd();
    });

    it("lets a version be checked immediately", async () => {
      const { api } = await createTestUser(server, { tier: "pro" });

      const { body } = await api.get("/products/acme.portal/cves?version=1.2").expect(200);

      expect(body.items).toMatchObject([{ versionStatus: "affected", fixedVersion: "1.4" }]);
    });

    it("has the fixes stored by a pass an hour later", async () => {
      server.clock.advance({ hours: 1 });

      await runCvePasses();

      expect(await server.context.db.select().from(cveProducts)).toMatchObject([
        { fixes: [{ fixedVersion: "1.4" }] },
      ]);
      expect(await server.context.db.select().from(cves)).toMatchObject([{ fixedVersion: "1.4" }]);
    });
  });

  it("lets a new CVE be read between its pages", async () => {
    addOldRecords(5);
    let newId = "";
    serveRecords((query) => {
      if (!isHistoryQuery(query) || newId !== "") return;
      server.clock.advance({ seconds: 30 });
      newId = addRecord(0).id;
    });

    await pollNvd();

    expect(await listItemCveIds()).toEqual([newId]);
  });
});
