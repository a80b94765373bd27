import { searchStoredItems } from "@/lib/offline/search-stored-items";
import { EMPTY_FILTERS } from "@/lib/search/filters";

import { buildOfflineItem } from "../../../dev/in-memory-api/features/items";

const NOW = new Date("2027-01-10T12:00:00Z");

const ITEMS = [
  { id: "log4j", title: "Apache/Log4j2 lookup flaw", epss: 0.9, severity: "high" as const },
  { id: "cpp", title: "C++ runtime crash", cveIds: ["CVE-2027-1000"], tags: ["patch"] },
  { id: "csharp", title: "C# compiler crash", productNames: ["Société Toolkit"] },
  { id: "old", title: "Old compiler crash", publishedAt: "2026-11-20T00:00:00.000Z" },
].map((fields) =>
  buildOfflineItem({ summary: "", publishedAt: "2027-01-09T00:00:00.000Z", ...fields }),
);

function searchIds(query: string, filters = {}, windowDays = 30) {
  const criteria = { query, filters: { ...EMPTY_FILTERS, ...filters } };
  return searchStoredItems(ITEMS, criteria, windowDays, NOW).items.map((item) => item.id);
}

test.each([
  ["log4j", ["log4j"]],
  ["C++", ["cpp"]],
  ["crash runt", ["cpp"]],
  ["“compiler crash”", ["csharp"]],
  ['"crash compiler"', []],
  ['"runt"', []],
  ["cve-2027-1000", ["cpp"]],
  ["societe", ["csharp"]],
  ["%!", []],
])("the query %s finds %j", (query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

test.each([
  [{ severity: ["high"] }, ["log4j"]],
  [{ tag: ["patch"] }, ["cpp"]],
  [{ minEpss: 0.5 }, ["log4j"]],
  [{ excludeKeyword: ["crash"] }, ["log4j"]],
  [{ sourceType: ["vendor"] }, []],
  [{ framework: ["hipaa"] }, []],
])("the filter %j keeps %j", (filters, expectedIds) => {
  expect(searchIds("", filters)).toEqual(expectedIds);
});

test("the tier's window limits an earlier start date", () => {
  const filters = { from: "2026-01-01T00:00:00Z" };

  expect(searchIds("old", filters, 30)).toEqual([]);
  expect(searchIds("old", filters, 90)).toEqual(["old"]);
});

test("sorting by severity puts the worst first", () => {
  expect(searchIds("", { sort: "severity" }).at(-1)).toBe("log4j");
});
