import { describe, expect, it } from "vitest";

import { buildEntry } from "../../../test/test-items.ts";
import { FORTIOS } from "../../../test/test-products.ts";
import { TEST_SOURCES } from "../../../test/test-sources.ts";
import type { CveFacts } from "./cve-facts.ts";
import { deriveItem } from "./derive-item.ts";
import type { Entry } from "./entry.ts";

const UNSCORED_CVE: CveFacts = {
  hasRecord: true,
  isRejected: false,
  cvssScore: null,
  epss: null,
  kev: false,
  kevDueDate: null,
  kevRansomware: null,
  productNames: [],
  products: [],
};

function deriveFromEntry(
  fields: Partial<Entry>,
  cves: Partial<CveFacts>[] = [],
  sourceIds = ["news"],
) {
  return deriveItem(
    buildEntry({ title: "Annual report", ...fields }),
    TEST_SOURCES.filter(({ id }) => sourceIds.includes(id)),
    cves.map((cve) => ({ ...UNSCORED_CVE, ...cve })),
  );
}

describe("an item's severity", () => {
  it.each([
    [0.1, "low"],
    [3.9, "low"],
    [4, "medium"],
    [6.9, "medium"],
    [7, "high"],
    [8.9, "high"],
    [9, "critical"],
  ])("for CVSS %s is %s", (cvssScore, severity) => {
    expect(deriveFromEntry({}, [{ cvssScore }]).severity).toBe(severity);
  });

  it("comes from the highest CVSS score, regardless of the source's stated severity", () => {
    const item = deriveFromEntry({ statedSeverity: "critical" }, [
      { cvssScore: 5 },
      {},
      { cvssScore: 7 },
    ]);

    expect(item).toMatchObject({ severity: "high", severityBasis: "Highest CVSS 7.0" });
  });

  it("is raised to High by a KEV listing", () => {
    expect(deriveFromEntry({}, [{ cvssScore: 6.5, kev: true }])).toMatchObject({
      severity: "high",
      severityBasis: "Raised to High: known exploited",
    });
  });

  it("is not lowered by a KEV listing", () => {
    expect(deriveFromEntry({}, [{ cvssScore: 9.8, kev: true }]).severity).toBe("critical");
  });

  it.each([null, 0])("is the stated one while the CVSS score is %s", (cvssScore) => {
    expect(deriveFromEntry({ statedSeverity: "medium" }, [{ cvssScore }], ["cert"])).toMatchObject({
      severity: "medium",
      severityBasis: "Stated by Example CERT",
    });
  });

  it("is estimated from the text when nothing else rates the item", () => {
    expect(deriveFromEntry({ title: "Retailer discloses data breach" })).toMatchObject({
      severity: "high",
      severityBasis: "Estimated from the text",
    });
  });

  it("is not changed by EPSS", () => {
    const fields = { kind: "epss_increase", title: "Flaw is actively exploited" } as const;

    expect(deriveFromEntry(fields, [{ epss: 0.99 }]).severity).toBe("unknown");
  });
});

describe("an item's other fields", () => {
  it("take the highest EPSS score and the latest due date", () => {
    const cves = [
      { epss: 0.7, kev: true, kevDueDate: "2021-12-24" },
      { epss: 0.1, kev: true, kevDueDate: "2027-01-18" },
    ];

    expect(deriveFromEntry({}, cves)).toMatchObject({
      epss: 0.7,
      kevDueDates: ["2021-12-24", "2027-01-18"],
      kevDueDate: "2027-01-18",
    });
  });

  it("count the source's vendor as a product", () => {
    const item = deriveFromEntry({}, [{ productNames: ["OpenSSL"] }], ["vendor"]);

    expect(item.productNames).toEqual(["OpenSSL", "Acme"]);
  });

  it("keep an article visible when its CVE is rejected", () => {
    expect(deriveFromEntry({}, [{ isRejected: true }]).isHidden).toBe(false);
  });
});

describe("an item's feed views", () => {
  it.each([
    ["article", 5, ["news"], ["latest"]],
    ["article", 5, ["regulator"], ["latest", "regulatory"]],
    ["cve_record", 8.9, ["nvd"], ["all_cves"]],
    ["cve_record", 9, ["nvd"], ["all_cves"]],
    ["cve_record", 5, ["nvd", "news"], ["latest", "all_cves"]],
    ["kev_listing", 5, ["cisa-kev"], ["latest", "exploited"]],
    ["epss_increase", 5, ["first-epss"], ["rising_epss"]],
  ] as const)("for a %s with CVSS %s from %j are %j", (kind, cvssScore, sourceIds, feedViews) => {
    const cve = { cvssScore, kev: kind === "kev_listing" };

    expect(deriveFromEntry({ kind }, [cve], [...sourceIds]).feedViews).toEqual(feedViews);
  });

  it.each([
    ["Critical in a curated product", { cvssScore: 9, products: [FORTIOS] }, true],
    ["High in a curated product", { cvssScore: 8.9, products: [FORTIOS] }, false],
    ["Critical in another product", { cvssScore: 9, products: [{ id: "a.b", name: "B" }] }, false],
    ["exploited", { cvssScore: 5, exploitation: "active" }, true],
  ] as const)("decide whether Latest includes a record that is %s", (_name, cve, isTaken) => {
    const { feedViews } = deriveFromEntry({ kind: "cve_record" }, [cve], ["nvd"]);

    expect(feedViews.includes("latest")).toBe(isTaken);
  });
});
