import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { FORTIOS } from "../../../../test/test-products.ts";
import { buildSource, TEST_SOURCES } from "../../../../test/test-sources.ts";
import { ESTIMATED_BASIS } from "../derive-item.ts";
import { buildCard, type StoryMember } from "./build-card.ts";

const SOURCES = new Map(TEST_SOURCES.map((source) => [source.id, source]));
const EARLIER = new Date("2027-01-09T08:00:00Z");
const LATER = new Date("2027-01-10T08:00:00Z");

const ARTICLE: StoryMember = {
  id: "article",
  storyId: "story",
  kind: "article",
  sourceId: "news",
  sourceIds: ["news"],
  title: "Firewall flaw under attack",
  publishedAt: EARLIER,
  severity: "high",
  severityBasis: "Highest CVSS 8.1",
  feedViews: ["latest"],
  isPromotional: false,
  cveIds: ["CVE-2027-1001"],
  kev: false,
  kevDueDates: [],
  exploitation: "none",
  cvssScore: 8.1,
  epss: null,
  products: [FORTIOS],
  tags: [],
  frameworks: [],
};
const ADVISORY = { id: "advisory", sourceId: "cert", sourceIds: ["cert"], title: "FortiOS flaw" };
const LISTING = { id: "listing", kind: "kev_listing", sourceIds: ["cisa-kev"], kev: true };
const RECORD = { id: "record", kind: "cve_record", sourceIds: ["nvd"], feedViews: ["all_cves"] };

function buildCardOf(...members: object[]) {
  return buildCard(
    members.map((fields) => ({ ...ARTICLE, ...fields })),
    SOURCES,
  );
}

describe("a story's severity", () => {
  it("is its worst scored or stated one", () => {
    const stated = { severity: "critical", severityBasis: "Stated by Acme" };
    expect(buildCardOf({}, stated).severity).toBe("critical");
  });

  it("ignores a worse estimate", () => {
    const estimated = { severity: "critical", severityBasis: ESTIMATED_BASIS };
    expect(buildCardOf({}, estimated).severity).toBe("high");
  });

  it("is the worst estimate when nothing is scored or stated", () => {
    const card = buildCardOf(
      { severity: "unknown", severityBasis: "No score or stated severity" },
      { severity: "low", severityBasis: ESTIMATED_BASIS },
      { severity: "medium", severityBasis: ESTIMATED_BASIS },
    );
    expect(card.severity).toBe("medium");
  });
});

describe("a story's lead item", () => {
  it.each([
    ["has the story's severity", [{}, { ...RECORD, severity: "critical" }], "record"],
    ["is news before an advisory", [{ ...ADVISORY, publishedAt: LATER }, {}], "article"],
    ["is an advisory before a listing", [LISTING, ADVISORY], "advisory"],
    ["is a listing before a record", [RECORD, LISTING], "listing"],
    [
      "is a listing before an advisory whose title names no product",
      [{ ...ADVISORY, title: "Agency adds one flaw to its catalogue" }, LISTING],
      "listing",
    ],
    ["is not promotional", [{ isPromotional: true }, ADVISORY], "advisory"],
    ["is the newest in a tie", [{ id: "a-newer", publishedAt: LATER }, {}], "a-newer"],
    ["is the highest scored record", [RECORD, { ...RECORD, id: "a", cvssScore: 8.8 }], "a"],
  ])("%s", (_name, members, leadItemId) => {
    expect(buildCardOf(...members).leadItemId).toBe(leadItemId);
  });
});

describe("a story's position", () => {
  it("is the time of its newest item", () => {
    expect(buildCardOf({}, { ...LISTING, publishedAt: LATER }).updatedAt).toEqual(LATER);
  });

  it("ignores an item that Latest omits", () => {
    expect(buildCardOf({}, { ...RECORD, publishedAt: LATER }).updatedAt).toEqual(EARLIER);
  });
});

describe("a story's totals", () => {
  it("take the worst values of its items", () => {
    const listing = { ...LISTING, exploitation: "active", epss: 0.4, kevDueDates: ["2027-01-31"] };
    expect(buildCardOf({}, listing).totals).toMatchObject({
      itemCount: 2,
      sourceIds: ["news", "cisa-kev"],
      cveCount: 1,
      isRecordGroup: false,
      kev: true,
      kevDueDates: ["2027-01-31"],
      exploitation: "active",
      epss: 0.4,
    });
  });

  it("hold the id of every product, and name the first 20", () => {
    const products = range(30).map((index) => ({ id: `acme.model${index}`, name: "Model" }));
    const { totals } = buildCardOf({}, { ...RECORD, products });
    expect([totals.productIds.length, totals.products.length]).toEqual([31, 20]);
  });

  it("count the Critical CVEs of a record group", () => {
    const critical = { ...RECORD, id: "other", severity: "critical", cveIds: ["CVE-2027-1002"] };
    expect(buildCardOf(RECORD, critical).totals).toMatchObject({
      isRecordGroup: true,
      cveCount: 2,
      criticalCveCount: 1,
    });
  });
});

describe("a story's signals", () => {
  it("count neither KEV nor a per-CVE feed as a publisher", () => {
    expect(buildCardOf({}, ADVISORY, LISTING, RECORD).signals.publisherCount).toBe(2);
  });

  it("count the sources of one publisher once", () => {
    const blog = buildSource({ id: "blog", publisher: "Example CERT" });
    const members = [ADVISORY, { id: "post", sourceIds: [blog.id] }];
    const card = buildCard(
      members.map((fields) => ({ ...ARTICLE, ...fields })),
      new Map([...SOURCES, [blog.id, blog]]),
    );
    expect(card.signals.publisherCount).toBe(1);
  });

  it.each([
    [["CVE-2027-1001"], true],
    [[], false],
  ])("take a zero-day with the CVEs %j as reported attacks: %s", (cveIds, expected) => {
    expect(buildCardOf({ cveIds, tags: ["zero-day"] }).signals.isReportedExploited).toBe(expected);
  });

  it("date the news of attacks by news sources only", () => {
    const tags = ["exploited"];
    const card = buildCardOf({ tags }, { ...ADVISORY, tags, publishedAt: LATER });
    expect(card.signals.attackNewsAtMs).toBe(EARLIER.getTime());
  });

  it("omit the frameworks that every KEV listing matches", () => {
    const card = buildCardOf({ frameworks: ["hipaa"] }, { ...LISTING, frameworks: ["sox"] });
    expect(card.signals.frameworks).toEqual(["hipaa"]);
  });
});
