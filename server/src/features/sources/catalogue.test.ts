import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll, expect, it } from "vitest";

import { loadCatalogue } from "./catalogue.ts";

const directory = mkdtempSync(path.join(tmpdir(), "sevline-"));
const source = {
  id: "news",
  name: "News",
  type: "industry",
  feedKind: "rss",
  url: "https://news.example/rss",
};

afterAll(() => rmSync(directory, { recursive: true }));

function loadSources(...sources: object[]) {
  const filePath = path.join(directory, "sources.json");
  writeFileSync(filePath, JSON.stringify(sources));
  return loadCatalogue(filePath);
}

it("ships at least 75 active sources", () => {
  expect(loadCatalogue(undefined).filter(({ active }) => active).length).toBeGreaterThanOrEqual(75);
});

it("completes a minimal entry with defaults", () => {
  expect(loadSources(source)).toMatchObject([
    {
      active: true,
      parserId: "feed",
      pollIntervalSeconds: 900,
      timeZone: "UTC",
      isPerCveFeed: false,
    },
  ]);
});

it("treats a minimal NVD entry as a per-CVE feed that is polled every 5 minutes", () => {
  expect(loadSources({ ...source, parserId: "nvd" })).toMatchObject([
    { pollIntervalSeconds: 300, isPerCveFeed: true },
  ]);
});

it("keeps a minimal entry for NVD's own host within its rate limit", () => {
  const url = "https://services.nvd.nist.gov/rest/json/cves/2.0";

  expect(loadSources({ ...source, parserId: "nvd", url })).toMatchObject([
    { requestIntervalSeconds: 6.5 },
  ]);
});

it("rejects a duplicate id", () => {
  expect(() => loadSources(source, source)).toThrow('Duplicate source id "news"');
});

it.each([
  [{ severityPattern: "Severity: (high" }, "Invalid regular expression"],
  [{ severityPattern: "Severity: high" }, "Expected a capture group"],
  [{ timeZone: "Eastern" }, "Unknown IANA time zone"],
  [{ tags: ["ransom"] }, '"ransom" is not an id in tags.json'],
  [{ frameworks: ["pci"] }, '"pci" is not an id in frameworks.json'],
])("rejects %j", (fields, message) => {
  expect(() => loadSources({ ...source, ...fields })).toThrow(message);
});
