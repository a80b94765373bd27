import { describe, expect, it } from "vitest";

import { buildSource } from "../../../../test/test-sources.ts";
import { classifyItem } from "./classify-item.ts";

const CVE_IDS = ["CVE-2027-1001", "CVE-2027-1002", "CVE-2027-1003", "CVE-2027-1004"];
const CERT = { type: "international" } as const;

function classifyTestItem(fields: Partial<Parameters<typeof classifyItem>[0]>, sourceFields = {}) {
  return classifyItem(
    { kind: "article", title: "Gateway", summary: "", cveIds: [], isPromotional: false, ...fields },
    buildSource({ id: "source", ...sourceFields }),
  );
}

describe("the role", () => {
  it.each([
    "In Other News: a sentencing, a leak and a patch",
    "Weekly Recap: gateway zero-day and more",
    "CISA Adds Two Known Exploited Vulnerabilities to Catalog",
    "Citrix, Fortinet and Ivanti Patch 12 Flaws",
  ])("of the round-up '%s' is standalone", (title) => {
    expect(classifyTestItem({ title, cveIds: CVE_IDS.slice(0, 2) })).toEqual({
      role: "standalone",
      subjectCveIds: [],
    });
  });

  it("of a promotional piece is standalone", () => {
    expect(classifyTestItem({ isPromotional: true }).role).toBe("standalone");
  });

  it("of a CERT's text about a flaw is advisory", () => {
    expect(classifyTestItem({ summary: "A vulnerability was fixed." }, CERT).role).toBe("advisory");
  });

  it("of a CERT's text about anything else is news", () => {
    expect(classifyTestItem({ title: "Police dismantle a botnet" }, CERT).role).toBe("news");
  });

  it("of a per-CVE feed's entry is record", () => {
    expect(classifyTestItem({ cveIds: CVE_IDS.slice(0, 1) }, { isPerCveFeed: true }).role).toBe(
      "record",
    );
  });
});

describe("the subject", () => {
  it("is the CVE in the title, however many the text names", () => {
    const { subjectCveIds } = classifyTestItem({ title: "Inside CVE-2027-1003", cveIds: CVE_IDS });
    expect(subjectCveIds).toEqual(["CVE-2027-1003"]);
  });

  it("is up to three CVEs under a title about flaws", () => {
    const cveIds = CVE_IDS.slice(0, 3);
    expect(classifyTestItem({ title: "Gateway flaws fixed", cveIds }).subjectCveIds).toEqual(
      cveIds,
    );
  });

  it("is empty when an article names four CVEs", () => {
    expect(
      classifyTestItem({ title: "Gateway flaws fixed", cveIds: CVE_IDS }).subjectCveIds,
    ).toEqual([]);
  });

  it("is the only CVE of an article whose summary is about a flaw", () => {
    const item = { summary: "The bug is in its parser.", cveIds: CVE_IDS.slice(0, 1) };
    expect(classifyTestItem(item).subjectCveIds).toEqual(item.cveIds);
  });

  it("omits a CVE that only the body of an article on another topic names", () => {
    const item = { title: "Our year in threat hunting", cveIds: CVE_IDS.slice(0, 1) };
    expect(classifyTestItem(item).subjectCveIds).toEqual([]);
  });

  it("omits the CVEs that a report on a campaign mentions", () => {
    const item = { title: "A gang returns", cveIds: CVE_IDS.slice(0, 2) };
    expect(classifyTestItem(item).subjectCveIds).toEqual([]);
  });
});
