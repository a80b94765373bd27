import { formatEventDetail, formatEventTitle } from "@/lib/cves/evidence-labels";

const NOW = new Date(2027, 0, 10);
const EVENT = {
  kind: "score_change",
  date: "2027-01-06",
  isFirstSeen: false,
  label: null,
  url: null,
  previousScore: null,
  score: null,
} as const;

test.each([
  [null, 7.5, "Scored CVSS 7.5"],
  [7.5, 9.8, "CVSS rose from 7.5 to 9.8"],
  [9.8, 7, "CVSS fell from 9.8 to 7.0"],
  [9.8, null, "CVSS score withdrawn"],
])("a change from %s to %s is shown as %s", (previousScore, score, expectedTitle) => {
  expect(formatEventTitle({ ...EVENT, previousScore, score })).toBe(expectedTitle);
});

test.each([
  [{ isFirstSeen: true, label: "NVD" }, "First seen 6 Jan · NVD"],
  [{ date: null }, "Date unknown"],
  [{ kind: "published" as const, label: "Acme", score: 9.8 }, "6 Jan · CVSS 9.8"],
])("the detail of %j is shown as %s", (fields, expectedDetail) => {
  expect(formatEventDetail({ ...EVENT, ...fields }, NOW)).toBe(expectedDetail);
});
