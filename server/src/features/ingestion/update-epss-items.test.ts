import { expect, test } from "vitest";

import { setUpEpssHost } from "../../../test/epss-host.ts";
import { insertItem, takeItemChanges } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { cves } from "../cves/tables.ts";
import { type EpssItemUpdate, updateEpssItemsJob } from "../epss/jobs.ts";
import { withItemWriteLock } from "../items/item-lock.ts";
import { refreshItemsForCves } from "../items/refresh-items.ts";
import { items } from "../items/tables.ts";
import { searchDocuments } from "../search/tables.ts";
import { saveCves } from "./save-cves.ts";
import { updateEpssItemsWorker } from "./update-epss-items.ts";

const CVE = "CVE-2026-1001";
const OTHER_CVE = "CVE-2026-1002";

const server = setUpTestServer();
const host = setUpEpssHost(server);

/** Imports a day and runs only its item update, `runCount` times, so match jobs stay queued. */
async function importDay(file: Parameters<typeof host.importDay>, runCount = 1) {
  await host.importDay(...file);
  const [job] = await server.context.jobQueue.fetch<EpssItemUpdate>(updateEpssItemsJob.name);
  for (let retryCount = 0; retryCount < runCount; retryCount += 1) {
    const attempt = { retryCount, signal: new AbortController().signal };
    await updateEpssItemsWorker.handle(server.context, job!.data, attempt);
  }
}

const listItems = () => server.context.db.select().from(items);

test("an increase of exactly 20 points gets an item, and a smaller one does not", async () => {
  await importDay(["2027-01-09", { [CVE]: 0.1, [OTHER_CVE]: 0.1 }]);
  await importDay(["2027-01-10", { [CVE]: 0.3, [OTHER_CVE]: 0.29999 }]);
  expect(await listItems()).toMatchObject([
    { kind: "epss_increase", title: `${CVE}: EPSS rose from 10.0% to 30.0%`, epss: 0.3 },
  ]);
});

test("an increase item names the product when it is known", async () => {
  const affectedProducts = [{ vendor: "Acme", product: "Gateway", versions: [] }];
  await server.context.db.insert(cves).values({ id: CVE, affectedProducts });
  await importDay(["2027-01-09", { [CVE]: 0.1 }]);
  await importDay(["2027-01-10", { [CVE]: 0.5 }]);
  expect(await listItems()).toMatchObject([
    { title: `Acme Gateway: EPSS rose from 10.0% to 50.0% (${CVE})` },
  ]);
});

test("an increase item gains the product when its CVE's record arrives", async () => {
  await importDay(["2027-01-09", { [CVE]: 0.1 }]);
  await importDay(["2027-01-10", { [CVE]: 0.5 }]);
  const affectedProducts = [{ vendor: "Acme", product: "Gateway", versions: [] }];
  await saveCves(server.context, [{ id: CVE, affectedProducts }], { shouldAlert: true });
  await saveCves(server.context, [{ id: CVE, cvssScore: 7.5 }], { shouldAlert: true });
  expect(await listItems()).toMatchObject([
    {
      title: `Acme Gateway: EPSS rose from 10.0% to 50.0% (${CVE})`,
      summary: expect.stringContaining(`that ${CVE} in Acme Gateway is used`),
    },
  ]);
});

test("each increase of one CVE is a separate item, however often the job runs", async () => {
  await importDay(["2027-01-08", { [CVE]: 0.1 }]);
  await importDay(["2027-01-09", { [CVE]: 0.4 }], 2);
  await importDay(["2027-01-10", { [CVE]: 0.7 }], 2);
  expect(await listItems()).toHaveLength(2);
});

test.each([
  ["a model change", "2027-01-09", { [CVE]: 0.1 }, "v3"],
  ["a gap between the days", "2027-01-08", { [CVE]: 0.1 }, "v4"],
  ["a CVE's first score", "2027-01-09", {}, "v4"],
])("%s creates no item", async (_name, previousDate, previousScores, previousModel) => {
  await importDay([previousDate, previousScores, previousModel]);
  await importDay(["2027-01-10", { [CVE]: 0.9 }, "v4"]);
  expect(await listItems()).toEqual([]);
});

test("an item's score increases and decreases with the highest score of its CVEs", async () => {
  await insertItem(server, { cveIds: [CVE, OTHER_CVE] });
  await importDay(["2027-01-09", { [CVE]: 0.1, [OTHER_CVE]: 0.6 }]);
  expect(await listItems()).toMatchObject([{ epss: 0.6 }]);
  await importDay(["2027-01-10", { [CVE]: 0.1, [OTHER_CVE]: 0.05 }]);
  expect(await listItems()).toMatchObject([{ epss: 0.1 }]);
});

test("a changed score sends its item to the rule matcher", async () => {
  await insertItem(server, { cveIds: [CVE] });
  await importDay(["2027-01-09", { [CVE]: 0.05 }]);
  await importDay(["2027-01-10", { [CVE]: 0.15 }]);
  expect(await takeItemChanges(server)).toHaveLength(1);
});

test("the first import and a model change update items without matching rules", async () => {
  await insertItem(server, { cveIds: [CVE] });
  await importDay(["2027-01-09", { [CVE]: 0.05 }, "v4"]);
  await importDay(["2027-01-10", { [CVE]: 0.9 }, "v5"]);
  expect(await listItems()).toMatchObject([{ epss: 0.9 }]);
  expect(await takeItemChanges(server)).toEqual([]);
});

test("a write that applies a new model's score before the job does matches no rule", async () => {
  const item = await insertItem(server, { cveIds: [CVE] });
  await importDay(["2027-01-09", { [CVE]: 0.05 }, "v4"]);
  await host.importDay("2027-01-10", { [CVE]: 0.9 }, "v5");
  await withItemWriteLock(server.context, (tx) =>
    refreshItemsForCves(server.context, tx, item.cveIds, { shouldAlert: true }),
  );
  expect(await listItems()).toMatchObject([{ epss: 0.9 }]);
  expect(await takeItemChanges(server)).toEqual([]);
});

test("a write without alerts that applies a score before the job does matches rules on the score alone", async () => {
  const item = await insertItem(server, { cveIds: [CVE] });
  await importDay(["2027-01-09", { [CVE]: 0.05 }]);
  await host.importDay("2027-01-10", { [CVE]: 0.15 });
  await saveCves(server.context, [{ id: CVE, cvssScore: 9.8 }], { shouldAlert: false });
  expect(await takeItemChanges(server)).toMatchObject([
    {
      itemId: item.id,
      previous: { epss: 0.05, severity: "critical" },
      current: { epss: 0.15, severity: "critical" },
    },
  ]);
});

test("a changed score changes the order of search results", async () => {
  await insertItem(server, { cveIds: [CVE] });
  await importDay(["2027-01-10", { [CVE]: 0.4 }]);
  expect(await server.context.db.select().from(searchDocuments)).toMatchObject([{ epssRank: 0.4 }]);
});
