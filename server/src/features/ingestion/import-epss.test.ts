import { gzipSync } from "node:zlib";

import { range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildEpssFile } from "../../../dev/epss-file.ts";
import { buildTestEpssFile, setUpEpssHost } from "../../../test/epss-host.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { epssDays, epssHistory, epssIncreases, epssScores } from "../epss/tables.ts";
import { getEpssTrend } from "../epss/trend.ts";
import { items } from "../items/tables.ts";
import { listUnresolvedCveIds } from "./nvd/look-up-cves.ts";

const CVE = "CVE-2026-1001";
const HEADER = "#model_version:v4,score_date:2027-01-10T12:55:00+0000\ncve,epss,percentile\n";
const EPSS_TABLES = [epssScores, epssHistory, epssDays, epssIncreases];

const server = setUpTestServer();
const { importBytes, importDay, serveDatedFile } = setUpEpssHost(server);

const getTrend = () => getEpssTrend(server.context.db, CVE, 90, server.clock.now());
const readTables = () =>
  Promise.all(EPSS_TABLES.map((table) => server.context.db.select().from(table)));

test("stores scores as published, with exponents, CRLF and no final line break", async () => {
  await importBytes(gzipSync(`${HEADER}${CVE},2e-05,0.00031`.replaceAll("\n", "\r\n")));
  expect(await getTrend()).toMatchObject({ score: 0.00002, percentile: 0.00031 });
});

test.each([
  ["the file itself", (file: Buffer) => file],
  ["a second compression", (file: Buffer) => gzipSync(file)],
])("reads a response whose Content-Encoding: gzip names %s", async (_name, encode) => {
  const otherScores = range(10_000, 12_000).map((id) => [`CVE-2025-${id}`, 0.01]);
  const file = buildTestEpssFile("2027-01-10", { ...Object.fromEntries(otherScores), [CVE]: 0.2 });

  await importBytes(encode(file), { "content-encoding": "gzip" });

  expect(await getTrend()).toMatchObject({ score: 0.2 });
});

test("counts new, changed and unchanged scores", async () => {
  await importDay("2027-01-09", { [CVE]: 0.1 });
  const { counts } = await importDay("2027-01-10", { [CVE]: 0.2, "CVE-2027-1000": 0.1 });
  expect(counts).toMatchObject({ stored: 1, updated: 1, unchanged: 40 });
});

test("the same file again changes nothing", async () => {
  await importDay("2027-01-09", { [CVE]: 0.1 });
  await importDay("2027-01-10", { [CVE]: 0.2 });
  const expected = await readTables();
  await importDay("2027-01-10", { [CVE]: 0.2 });
  expect(await readTables()).toEqual(expected);
});

test("an older file changes no current score", async () => {
  await importDay("2027-01-10", { [CVE]: 0.2 });
  await importDay("2027-01-09", { [CVE]: 0.9 });
  expect(await getTrend()).toMatchObject({ score: 0.2, scoreDate: "2027-01-10" });
});

test("a rising CVE without a record is due for an NVD lookup", async () => {
  await importDay("2027-01-09", { [CVE]: 0.1 });
  await importDay("2027-01-10", { [CVE]: 0.15 });
  expect(await listUnresolvedCveIds(server.context)).toEqual([CVE]);
});

test("history is exact and minimal for any import order of the days", async () => {
  const dates = ["2027-01-05", "2027-01-06", "2027-01-07", "2027-01-09", "2027-01-10"];
  const scoresArbitrary = fc.tuple(...dates.map(() => fc.constantFrom(undefined, 0.1, 0.2)));
  const orderArbitrary = fc.shuffledSubarray(dates, { minLength: dates.length });

  const property = fc.asyncProperty(scoresArbitrary, orderArbitrary, async (scores, order) => {
    for (const table of EPSS_TABLES) await server.context.db.delete(table);
    for (const date of order) {
      const score = scores[dates.indexOf(date)];
      await importDay(date, score === undefined ? {} : { [CVE]: score });
    }

    const points = dates.map((date, index) => ({ date, score: scores[index] }));
    const changes = scores.slice(1).filter((score, index) => score !== scores[index]);
    expect((await getTrend()).points).toEqual(points.filter(({ score }) => score !== undefined));
    expect(await server.context.db.$count(epssHistory)).toBe(changes.length);
  });
  await fc.assert(property, { numRuns: 25 });
}, 60_000);

describe("an invalid file names its cause and changes nothing", () => {
  const validFile = buildTestEpssFile("2027-01-10", { [CVE]: 0.9 });
  const repeatedRows = `${CVE},0.5,0.5\n`.repeat(50);

  test.each([
    ["no bytes", Buffer.alloc(0), "is empty"],
    ["no text", gzipSync(""), "is empty"],
    ["no rows", gzipSync(HEADER), "has no rows"],
    [
      "an HTML page",
      Buffer.from("<html>Maintenance</html>"),
      "does not start with a model_version",
    ],
    ["a truncated gzip stream", validFile.subarray(0, -12), "not valid gzip"],
    ["far fewer rows", buildEpssFile("2027-01-10", "v4", [[CVE, 0.9]]), "1 rows against 41"],
    ["no comment line", gzipSync("cve,epss,percentile\n"), "score_date"],
    ["an impossible date", buildTestEpssFile("2026-02-30", {}), "score_date"],
    ["a future date", buildTestEpssFile("2027-02-01", {}), "in the future"],
    ["other columns", gzipSync(HEADER.replace("epss,", "")), "lacks the columns"],
    ["a score above 1", gzipSync(`${HEADER}${CVE},1.5,0.5\n`), "malformed row"],
    ["a missing field", gzipSync(`${HEADER}${CVE},0.5\n`), "malformed row"],
    ["a repeated CVE", gzipSync(HEADER + repeatedRows), "more than once"],
    ["an oversized line", gzipSync(HEADER + "x".repeat(100_000)), "more than 500 characters"],
    ["over 50 MB of text", gzipSync(HEADER + `${" ".repeat(400)}\n`.repeat(130_000)), "50 MB"],
  ])("%s", async (_name, bytes, expectedCause) => {
    await importDay("2027-01-09", { [CVE]: 0.1 });
    const expected = await readTables();
    await expect(importBytes(bytes)).rejects.toThrow(expectedCause);
    expect(await readTables()).toEqual(expected);
  });
});

describe("backfill", () => {
  function serveDay(scoreDate: string, score: number) {
    serveDatedFile(scoreDate, buildTestEpssFile(scoreDate, { [CVE]: score }));
  }

  async function listBackfilledDates() {
    await importDay("2027-01-10", { [CVE]: 0.9 });
    await server.runJobs();
    return (await getTrend()).points.map(({ date }) => date).slice(0, -1);
  }

  test("imports the dated files of the last 30 days and skips missing ones", async () => {
    for (const date of ["2026-12-10", "2026-12-11", "2027-01-08"]) serveDay(date, 0.1);
    expect(await listBackfilledDates()).toEqual(["2026-12-11", "2027-01-08"]);
  });

  test("ignores a file whose score_date is not the requested day", async () => {
    serveDatedFile("2027-01-09", buildTestEpssFile("2027-01-11", { [CVE]: 0.1 }));
    expect(await listBackfilledDates()).toEqual([]);
  });

  test("creates no item for a past increase", async () => {
    serveDay("2027-01-08", 0.1);
    serveDay("2027-01-09", 0.5);
    expect(await listBackfilledDates()).toHaveLength(2);
    expect(await server.context.db.$count(items)).toBe(0);
  });
});
