import { addSeconds } from "date-fns";
import { eq } from "drizzle-orm";
import { once, range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { buildNvdPage } from "../../../../dev/nvd-api.ts";
import { setUpNvdHost } from "../../../../test/nvd-host.ts";
import { takeItemChanges } from "../../../../test/test-items.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { cves } from "../../cves/tables.ts";
import { sources } from "../../sources/tables.ts";

const server = setUpTestServer({ environment: { NVD_API_KEY: "test-key" } });
const { requests, serveRecords, addRecord, pollNvd, listItemCveIds } = setUpNvdHost(server);

beforeEach(async () => {
  await pollNvd();
  server.clock.advance({ minutes: 5 });
  requests.length = 0;
});

async function getSourceState() {
  const [state] = await server.context.db.select().from(sources).where(eq(sources.id, "nvd"));
  return state;
}

function addModifiedRecords(recordCount: number) {
  return range(recordCount).map(() => addRecord(400, { lastModified: server.clock.now() }));
}

const countCves = () => server.context.db.$count(cves);
const isBacklogPage = (query: URLSearchParams, startIndex: number) =>
  query.has("lastModStartDate") && query.get("startIndex") === String(startIndex);

describe("a backlog of modifications", () => {
  it("is read after a new publication has been sent to the rules", async () => {
    addModifiedRecords(20);
    const { id } = addRecord(0);
    let changes: unknown[] = [];
    serveRecords(async (query) => {
      if (isBacklogPage(query, 0) && changes.length === 0) changes = await takeItemChanges(server);
      if (isBacklogPage(query, 2)) changes.push("second page");
    });

    await pollNvd();

    expect(changes).toMatchObject([{ current: { cveIds: [id] } }, "second page"]);
  });

  it("is interrupted for a CVE that is published while it is being read", async () => {
    addModifiedRecords(20);
    const publishRecord = once(() => {
      server.clock.advance({ seconds: 30 });
      return addRecord(0);
    });
    let idsAtNextPage: string[] = [];
    serveRecords(async (query) => {
      if (isBacklogPage(query, 4)) publishRecord();
      if (isBacklogPage(query, 6)) idsAtNextPage = await listItemCveIds();
    });

    await pollNvd();

    expect(idsAtNextPage).toEqual([publishRecord().id]);
  });

  it("advances although every request takes longer than the check for publications", async () => {
    addModifiedRecords(6);
    serveRecords(() => server.clock.advance({ seconds: 35 }));

    await pollNvd();

    expect(await countCves()).toBe(6);
  });

  it("ends a poll after four minutes, and makes the next one due immediately", async () => {
    addModifiedRecords(20);
    serveRecords(() => server.clock.advance({ minutes: 1 }));

    expect(await pollNvd()).toMatchObject({ status: "ok", counts: { filtered: 4 } });
    expect(await getSourceState()).toMatchObject({ nextPollAt: addSeconds(server.clock.now(), 1) });
  });

  it("does not stop the other passes when one of its pages keeps failing", async () => {
    addModifiedRecords(4);
    const lateRecord = addRecord(1, { lastModified: addSeconds(server.clock.now(), -7200) });
    serveRecords((query) => (isBacklogPage(query, 2) ? { status: 524 } : undefined));

    expect(await pollNvd()).toEqual({ status: "failed", cause: "HTTP 524" });
    expect(await listItemCveIds()).toEqual([lateRecord.id]);
  });
});

describe("a failed page", () => {
  it.each([
    ["a 503", { status: 503 }],
    ["a throttling 403", { status: 403 }],
    ["a truncated body", { body: '{"totalResults":' }],
    ["an empty page before totalResults", { body: buildNvdPage([], 0, 9000) }],
  ])("is retried within the poll after %s", async (_name, reply) => {
    addModifiedRecords(2);
    serveRecords(() => ([2, 3].includes(requests.length) ? reply : undefined));

    expect(await pollNvd()).toMatchObject({ status: "ok" });
    expect(await countCves()).toBe(2);
  });

  it("fails the poll while it stays empty before totalResults", async () => {
    serveRecords(() => ({ body: buildNvdPage([], 0, 9000) }));

    expect(await pollNvd()).toEqual({
      status: "failed",
      cause: "NVD page is empty at startIndex 0 of totalResults 9000",
    });
  });

  it("has its records read by the next successful poll, even days later", async () => {
    addModifiedRecords(3);
    serveRecords(() => ({ body: buildNvdPage([], 0, 9000) }));
    await pollNvd();
    server.clock.advance({ days: 10 });
    serveRecords();

    await pollNvd();

    expect(await countCves()).toBe(3);
  });

  it("ends the poll after six requests while NVD is down", async () => {
    serveRecords(() => ({ status: 503 }));

    await pollNvd();

    expect(requests).toHaveLength(6);
  });

  it("ends the poll immediately when it has a Retry-After", async () => {
    serveRecords(() => ({ status: 429, headers: { "retry-after": "900" } }));

    await pollNvd();

    expect(requests).toHaveLength(1);
    expect(await getSourceState()).toMatchObject({
      nextPollAt: addSeconds(server.clock.now(), 900),
    });
  });

  it("logs NVD's message header without the API key", async () => {
    serveRecords(() => ({ status: 404, headers: { message: "Invalid apiKey test-key" } }));

    await pollNvd();

    expect(server.logLines.join()).toContain("HTTP 404: Invalid apiKey [NVD_API_KEY]");
    expect(server.logLines.join()).not.toContain("test-key");
  });

  it("resets the backoff when the poll has stored another page", async () => {
    addModifiedRecords(4);
    serveRecords(() => ({ status: 503 }));
    for (const _poll of range(4)) await pollNvd();
    serveRecords((query) => (isBacklogPage(query, 2) ? { status: 503 } : undefined));

    await pollNvd();

    expect(await getSourceState()).toMatchObject({
      lastError: "HTTP 503",
      nextPollAt: addSeconds(server.clock.now(), 300),
    });
  });
});
