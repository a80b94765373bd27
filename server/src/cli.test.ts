import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { subDays } from "date-fns";
import { afterAll, expect, it } from "vitest";

import { buildKevCatalogue } from "../dev/kev-catalogue.ts";
import { buildNvdPage, buildNvdRecord } from "../dev/nvd-api.ts";
import { setUpLoopbackHost } from "../test/loopback-host.ts";
import { buildRss, buildRssItem } from "../test/test-feeds.ts";
import { setUpTestServer } from "../test/test-server.ts";
import { buildSource } from "../test/test-sources.ts";
import { pollSource } from "./features/ingestion/poll-source.ts";

const server = setUpTestServer();
const host = setUpLoopbackHost();
const callerDirectory = mkdtempSync(path.join(tmpdir(), "sevline-"));

afterAll(() => rmSync(callerDirectory, { recursive: true }));

function writeCallerFile(fileName: string, content: string) {
  writeFileSync(path.join(callerDirectory, fileName), content);
}

async function runCli(commandLine: string, environment = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "src/cli.ts", ...commandLine.split(" ")],
    { cwd: path.dirname(import.meta.dirname), env: { INIT_CWD: callerDirectory, ...environment } },
  );
  return stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

it("prints a line for each entry of a file in the caller's directory", async () => {
  const description = "Ransomware exploits CVE-2027-1001 in FortiOS. Severity: High";
  writeCallerFile(
    "feed.xml",
    buildRss(buildRssItem({ description, pubDate: "2025-03-04T10:00:00Z" })),
  );

  expect(await runCli("sources check pci-ssc-blog --file feed.xml")).toEqual([
    {
      title: "Gateway firmware update released",
      url: "https://news.example/gateway",
      publishedAt: "2025-03-04T10:00:00.000Z",
      summary: description,
      cveIds: ["CVE-2027-1001"],
      severity: "high",
      tags: expect.arrayContaining(["ransomware"]),
      frameworks: [{ id: "pci-dss", matchType: "direct" }],
      productIds: ["fortios"],
      isPromotional: false,
    },
  ]);
});

it("fetches a source from SOURCES_FILE", async () => {
  const url = host.serve("/feed", { body: buildRss(buildRssItem()) });
  writeCallerFile("sources.json", JSON.stringify([buildSource({ id: "local", url })]));
  const environment = { SOURCES_FILE: "sources.json", OUTBOUND_ALLOWED_HOSTS: "127.0.0.1" };

  expect(await runCli("sources check local", environment)).toHaveLength(1);
});

it("rates a KEV listing as known exploited", async () => {
  writeCallerFile("kev.json", JSON.stringify(buildKevCatalogue([{ cveID: "CVE-2024-0001" }])));

  expect(await runCli("sources check cisa-kev --file kev.json")).toMatchObject([
    { cveIds: ["CVE-2024-0001"], severity: "high", tags: expect.arrayContaining(["exploited"]) },
  ]);
});

it("rates an NVD record by its score", async () => {
  const record = {
    id: "CVE-2024-0001",
    published: new Date("2024-02-01"),
    scores: [{ baseScore: 9.8 }],
  };
  writeCallerFile("nvd.json", JSON.stringify(buildNvdPage([buildNvdRecord(record)])));

  expect(await runCli("sources check nvd --file nvd.json")).toMatchObject([
    { severity: "critical" },
  ]);
});

it("exits 1 and names the cause for an unreadable feed", async () => {
  writeCallerFile("page.html", "<html></html>");

  await expect(runCli("sources check msrc --file page.html")).rejects.toMatchObject({
    code: 1,
    stdout: "",
    stderr: expect.stringContaining("HTML"),
  });
});

it("lists each source's last success and error", async () => {
  await server.setSources([buildSource({ id: "news", url: host.serve("/feed", { status: 500 }) })]);
  await pollSource(server.context, "news");

  expect(
    await runCli("sources list", { DATABASE_URL: server.context.config.DATABASE_URL }),
  ).toMatchObject([{ id: "news", lastSuccessAt: null, lastError: "HTTP 500" }]);
});

it("lists why a source is delayed", async () => {
  const url = host.serve("/feed", { body: buildRss() });
  await server.setSources([buildSource({ id: "news", url })]);
  server.clock.set(subDays(new Date(), 5).toISOString());
  await pollSource(server.context, "news");

  expect(
    await runCli("sources list", { DATABASE_URL: server.context.config.DATABASE_URL }),
  ).toMatchObject([{ status: "delayed", delay: { kind: "unpolled" }, lastError: null }]);
});
