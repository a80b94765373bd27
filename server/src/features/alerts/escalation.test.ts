import { expect, it } from "vitest";

import { findEscalation } from "./escalation.ts";
import type { Escalation } from "./tables.ts";

type EscalationFacts = Parameters<typeof findEscalation>[1];

function buildFacts(fields: Partial<EscalationFacts>): EscalationFacts {
  return {
    itemId: "item",
    kind: "article",
    severity: "medium",
    epss: 0.1,
    cveIds: ["CVE-A"],
    exploitedCveIds: [],
    productIds: [],
    ...fields,
  };
}

const EXPLOITED = { exploitedCveIds: ["CVE-A"] };
const OTHER_CVE = { cveIds: ["CVE-B"] };
const EPSS_ITEM = { itemId: "increase", kind: "epss_increase" } as const;

it.each<[string, Partial<EscalationFacts>[], Partial<EscalationFacts>, Escalation | null]>([
  ["no change", [{}], {}, null],
  ["Medium to High", [{}], { severity: "high" }, "severity"],
  ["High to Critical", [{ severity: "high" }], { severity: "critical" }, "severity"],
  ["Unrated to High", [{ severity: "unknown" }], { severity: "high" }, "severity"],
  ["Low to Medium", [{ severity: "low" }], {}, null],
  ["High after Critical", [{}, { severity: "critical" }], { severity: "high" }, null],
  [
    "Critical without a CVE after Critical",
    [{ severity: "critical" }],
    { severity: "critical", cveIds: [] },
    null,
  ],
  [
    "Critical after another CVE of the story was",
    [{}, { ...OTHER_CVE, severity: "critical" }],
    { severity: "critical" },
    "severity",
  ],
  ["exploited", [{}], EXPLOITED, "exploited"],
  ["exploited and High in one change", [{}], { ...EXPLOITED, severity: "high" }, "exploited"],
  ["exploited again", [EXPLOITED], { ...EXPLOITED, kind: "kev_listing" }, null],
  [
    "exploited after another CVE of the item was",
    [{ cveIds: ["CVE-A", "CVE-B"], exploitedCveIds: ["CVE-B"] }],
    EXPLOITED,
    "exploited",
  ],
  ["EPSS up 20 points", [{}], { epss: 0.3 }, "epss_increase"],
  ["EPSS up 19 points", [{}], { epss: 0.29 }, null],
  ["an EPSS increase item", [{ epss: 0.3 }], { ...EPSS_ITEM, epss: 0.4 }, "epss_increase"],
  ["an EPSS increase that was reported", [{ epss: 0.4 }], { ...EPSS_ITEM, epss: 0.4 }, null],
  ["a followed product", [{}], { productIds: ["followed"] }, "followed_product"],
  ["a product that is not followed", [{}], { productIds: ["other"] }, null],
  ["the same followed product", [{ productIds: ["followed"] }], { productIds: ["followed"] }, null],
  ["a new CVE", [{}], OTHER_CVE, "new_cve"],
  ["two CVEs that were reported separately", [{}, OTHER_CVE], { cveIds: ["CVE-A", "CVE-B"] }, null],
])("%s", (_, earlier, current, expected) => {
  expect(findEscalation(earlier.map(buildFacts), buildFacts(current), ["followed"])).toBe(expected);
});
