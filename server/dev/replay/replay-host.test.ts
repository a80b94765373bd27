import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { differenceInHours } from "date-fns";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";

import { pollSource } from "../../src/features/ingestion/poll-source.ts";
import { buildRss, buildRssItem } from "../../test/test-feeds.ts";
import { listStoredItems } from "../../test/test-items.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { buildKevCatalogue } from "../kev-catalogue.ts";
import { buildNvdPage, buildNvdRecord } from "../nvd-api.ts";
import { type ReplayOptions, startReplayHost } from "./replay-host.ts";

const server = setUpTestServer();

function buildFeedEntry(title: string, pubDate: string) {
  return buildRssItem({ title, pubDate, link: `https://news.example/${encodeURI(title)}` });
}

const CAPTURES = {
  "bleepingcomputer.xml": buildRss(
    buildFeedEntry("Newer article", "Mon, 10 Jun 2024 10:00:00 GMT"),
    buildFeedEntry("Older article", "Sat, 01 Jun 2024 10:00:00 GMT"),
  ),
  "records.json": JSON.stringify(
    buildNvdPage([
      buildNvdRecord({ id: "CVE-2025-1001", published: new Date("2025-03-01T09:00:00Z") }),
      buildNvdRecord({ id: "CVE-2025-1002", published: new Date("2025-03-10T09:00:00Z") }),
    ]),
  ),
  "kev.json": JSON.stringify(
    buildKevCatalogue([{ cveID: "CVE-2025-1001", dateAdded: "2025-03-02", dueDate: "2025-03-16" }]),
  ),
};

async function startReplay(options: ReplayOptions, files: Record<string, string> = CAPTURES) {
  const directory = await mkdtemp(path.join(tmpdir(), "sevline-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, text] of Object.entries(files))
    await writeFile(path.join(directory, name), text);
  const host = await startReplayHost(directory, options);
  onTestFinished(() => host.close());
  await server.setSources(host.catalogue);

  async function pollItems() {
    server.clock.set(host.clock.now());
    for (const { id } of host.catalogue) await pollSource(server.context, id);
    return listStoredItems(server);
  }
  return { host, pollItems };
}

test("only the sources with a capture are served, all on loopback", async () => {
  const { host } = await startReplay({ dayCount: 0 });
  expect(host.catalogue.map(({ id, url }) => [id, new URL(url).hostname])).toEqual([
    ["cisa-kev", "127.0.0.1"],
    ["nvd", "127.0.0.1"],
    ["bleepingcomputer", "127.0.0.1"],
  ]);
});

test("the newest record and the newest article are shifted to the last 24 hours", async () => {
  const items = await (await startReplay({ dayCount: 0 })).pollItems();
  const recentItems = items.filter((item) => differenceInHours(new Date(), item.publishedAt) < 24);
  expect(recentItems.map(({ kind }) => kind).toSorted()).toEqual(["article", "cve_record"]);
});

test("a KEV listing keeps the interval to its due date", async () => {
  const items = await (await startReplay({ dayCount: 0 })).pollItems();
  const { publishedAt, kevDueDate } = items.find(({ kind }) => kind === "kev_listing");
  expect(differenceInHours(new Date(kevDueDate), publishedAt)).toBe(14 * 24);
});

test("entries published during the replayed days appear as the clock advances", async () => {
  const { host, pollItems } = await startReplay({ dayCount: 2 });
  const itemCountAtStart = (await pollItems()).length;
  for (const _hour of range(host.clock.getRemainingHours())) host.clock.advanceOneHour();
  expect([itemCountAtStart, (await pollItems()).length]).toEqual([3, 5]);
});

test("a directory without a capture is rejected", async () => {
  await expect(startReplay({ dayCount: 0 }, { "notes.txt": "" })).rejects.toThrow(
    "holds no capture",
  );
});

test("with an end time, every source ends at that captured time", async () => {
  const capturedEndTime = new Date("2024-06-02T10:00:00Z");
  const { host, pollItems } = await startReplay({ dayCount: 0, capturedEndTime });

  const items = await pollItems();

  expect(items).toMatchObject([{ title: "Older article" }]);
  const ageHours = differenceInHours(host.clock.now(), items[0].publishedAt, {
    roundingMethod: "round",
  });
  expect(ageHours).toBe(24);
});
