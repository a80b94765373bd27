import { expect, test } from "vitest";

import type { SourceType } from "../sources/source-definition.ts";
import { isPromotionalItem } from "./promotional.ts";

function isPromotional(title: string, summary = "", type: SourceType = "industry") {
  return isPromotionalItem({ kind: "article", title, summary, cveIds: [] }, [{ type }]);
}

test.each([
  ["Webinar: what attackers do after the first login", ""],
  ["The 10 best vulnerability scanners of the year", ""],
  ["Best password managers for small teams", ""],
  ["Lumivar named a Leader in a market report", ""],
  ["Lumivar unveils a posture platform", ""],
  ["Lumivar adds single sign-on", "Lumivar today announced a new integration."],
  ["The hidden cost of stale accounts", "Lumivar explains how access reviews find them."],
  ["Why your SOC misses the second alert", ""],
  ["Patching without panic", "Register now for Thursday's session."],
])("%j is promotional", (title, summary) => {
  expect(isPromotional(title, summary)).toBe(true);
});

test.each([
  ["Fake webinar invitations spread a stealer", ""],
  ["Group linked to intrusions at ports", "The state-sponsored group used stolen keys."],
  ["5 best practices for backup software", ""],
  ["Regulator launches inquiry into a data broker", ""],
  ["Ransomware crew launches a leak site", ""],
  ["Hackers breach a payroll provider", "The company explains how they got in."],
  ["Inside a loader's new packer", "Our researcher explains how it hides."],
  ["Lumivar raises $30 million", ""],
])("%j is not promotional", (title, summary) => {
  expect(isPromotional(title, summary)).toBe(false);
});

test("an item with a CVE id is never promotional", () => {
  const item = { title: "Webinar: patching", summary: "", cveIds: ["CVE-2027-1001"] };
  expect(isPromotionalItem({ kind: "article", ...item }, [{ type: "industry" }])).toBe(false);
});

test.each(["government", "international", "compliance"] as const)(
  "an item of a %s source is never promotional",
  (type) => {
    expect(isPromotional("Webinar: reporting duties", "", type)).toBe(false);
  },
);
