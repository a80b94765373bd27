import { expect, test } from "vitest";

import {
  computeRank,
  decidePriority,
  findOpeningReason,
  formatPriorityReason,
  type TaskCve,
} from "./task-rules.ts";

const FOLLOWED_AT = new Date("2027-01-31T12:00:00Z");
const OLD_DATE = new Date("2020-01-01T00:00:00Z");

function buildCve(fields: Partial<TaskCve>): TaskCve {
  return {
    severity: "high",
    cvssScore: 8.1,
    epss: null,
    exploitation: "none",
    kev: false,
    kevDueDate: null,
    kevDateAdded: null,
    publishedAt: FOLLOWED_AT,
    isRejected: false,
    ...fields,
  };
}

test.each<[string, Partial<TaskCve>, string | null]>([
  ["Critical", { severity: "critical" }, "critical"],
  ["Medium", { severity: "medium" }, null],
  ["Medium with a module", { severity: "medium", exploitation: "weaponized" }, null],
  ["Medium and exploited", { severity: "medium", exploitation: "active" }, "exploited"],
  ["High, 30 days old", { publishedAt: new Date("2027-01-01T12:00:00Z") }, "high"],
  ["High, over 30 days old", { publishedAt: new Date("2027-01-01T11:59:00Z") }, null],
  [
    "old, listed 30 days ago",
    { publishedAt: OLD_DATE, exploitation: "active", kevDateAdded: "2027-01-01" },
    "exploited",
  ],
  [
    "old, listed 31 days ago",
    { publishedAt: OLD_DATE, exploitation: "active", kevDateAdded: "2026-12-31" },
    null,
  ],
])("opening reason without a version: %s", (_name, fields, expected) => {
  expect(findOpeningReason(buildCve(fields), FOLLOWED_AT, null)).toBe(expected);
});

test.each([
  ["active", "affected", "exploited"],
  ["active", "unknown", null],
  ["none", "affected", null],
] as const)(
  "an old CVE with exploitation %s and status %s: %s",
  (exploitation, status, expected) => {
    const cve = buildCve({ publishedAt: OLD_DATE, exploitation });
    expect(findOpeningReason(cve, FOLLOWED_AT, status)).toBe(expected);
  },
);

test.each<[Partial<TaskCve>, string, string]>([
  [{ kev: true, exploitation: "active" }, "now", "Known exploited: in CISA’s catalogue"],
  [{ exploitation: "active" }, "now", "Exploited in attacks, says CISA"],
  [{ exploitation: "weaponized" }, "now", "A Metasploit exploit is public"],
  [{ epss: 0.1 }, "now", "10.0% chance of exploitation in 30 days"],
  [{ epss: 0.0999 }, "planned", "High, CVSS 8.1, no known exploit"],
  [{ exploitation: "poc" }, "planned", "High, CVSS 8.1, with a public proof of concept"],
  [{ cvssScore: null }, "planned", "High, no known exploit"],
])("%o is %s: %s", (fields, priority, reason) => {
  const cve = buildCve(fields);
  const result = decidePriority(cve);

  expect([result.priority, formatPriorityReason({ ...cve, ...result })]).toEqual([
    priority,
    reason,
  ]);
});

test("the order is priority, due date, EPSS and CVSS", () => {
  const cves = [
    { kev: true, kevDueDate: "2027-01-14", epss: 0.001 },
    { kev: true, kevDueDate: "2027-01-15", epss: 1 },
    { epss: 0.5, cvssScore: 7 },
    { exploitation: "weaponized" as const, epss: null },
    { epss: 0.00051, cvssScore: 7 },
    { epss: 0.0005, cvssScore: 10 },
    { epss: 0.0005, cvssScore: 9.9 },
    { epss: null, cvssScore: null },
  ].map(buildCve);

  expect(cves.toReversed().sort((a, b) => computeRank(a) - computeRank(b))).toEqual(cves);
});
