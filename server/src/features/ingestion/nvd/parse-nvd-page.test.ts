import { describe, expect, it } from "vitest";

import { buildNvdPage, buildNvdRecord, type NvdRecordFields } from "../../../../dev/nvd-api.ts";
import { buildEmptyCve, deriveCve } from "../../cves/derive-cve.ts";
import { buildRecordEntry } from "../record-entry.ts";
import { parseNvdPage, parseNvdRecords } from "./parse-nvd-page.ts";

const NOW = new Date("2027-01-10T12:00:00Z");
const RECORD = { id: "CVE-2027-0001", published: new Date("2027-01-09T21:17:07.103Z") };
const CNA = "cna@vendor.example";

function parsePage(vulnerabilities: unknown[]) {
  return parseNvdPage([Buffer.from(JSON.stringify(buildNvdPage(vulnerabilities)))]);
}

function parseRecord(fields: Partial<NvdRecordFields>) {
  const record = parseNvdRecords([buildNvdRecord({ ...RECORD, ...fields })])[0]!;
  const cve = deriveCve({ cve: buildEmptyCve(record.id), record });
  return { record, cve, entry: buildRecordEntry(cve, "nvd", NOW) };
}

describe("parseNvdPage", () => {
  it("reads a timestamp without a zone as UTC", () => {
    expect(parseRecord({}).entry.publishedAt).toEqual(RECORD.published);
  });

  it("removes characters that PostgreSQL cannot store", () => {
    expect(parseRecord({ description: "Nul\0 and half \ud83d" }).cve.description).toBe(
      "Nul and half",
    );
  });

  it("spells a CPE's vendor as the record's author does", () => {
    const { cve } = parseRecord({
      cpeMatches: [{ vulnerable: true, criteria: "cpe:2.3:a:acmelabs:gateway:1.0:*:*:*:*:*:*:*" }],
      affectedData: [{ vendor: "Acme Labs", product: "Gateway" }],
    });

    expect(cve.affectedProducts).toMatchObject([{ vendor: "Acme Labs" }]);
  });

  it("omits a malformed record and keeps the rest of its page", async () => {
    const page = await parsePage([{ cve: { id: "CVE-2027-0002" } }, null, buildNvdRecord(RECORD)]);

    expect(page).toMatchObject({ recordCount: 3, records: [{ id: RECORD.id }] });
  });

  it.each([
    ["<html></html>", "is not JSON"],
    ['{"totalResults":1,"vulnerabilities":[{', "cut off"],
    ['{"message":"Try later"}', "totalResults"],
  ])("names the cause for %s", async (body, cause) => {
    await expect(parseNvdPage([Buffer.from(body)])).rejects.toThrow(cause);
  });
});

describe("a record's assessments and references", () => {
  it("include its newest SSVC exploitation value", () => {
    const ssvcV203 = [
      { ssvcData: { timestamp: "2027-01-02T00:00:00Z", options: [{ exploitation: "active" }] } },
      { ssvcData: { timestamp: "2027-01-01T00:00:00Z", options: [{ exploitation: "none" }] } },
    ];
    const cve = { ...buildNvdRecord(RECORD).cve, metrics: { ssvcV203 } };

    expect(parseNvdRecords([{ cve }])).toMatchObject([{ ssvc: { exploitation: "active" } }]);
  });

  it("list a repeated URL once, with tags in the CVE List's spelling", () => {
    const url = "https://acme.example/1";
    const references = [{ url }, { url, tags: ["Vendor Advisory"] }];

    expect(parseRecord({ references }).record.references).toEqual([
      { url, tags: ["vendor-advisory"] },
    ]);
  });
});

describe("a record's score", () => {
  it("is NVD's own, even when another is higher", () => {
    const { cve } = parseRecord({ scores: [{ baseScore: 8.7, source: CNA }, { baseScore: 6.8 }] });

    expect(cve).toMatchObject({ cvssScore: 6.8, cvssVersion: "3.1", cvssScorer: "NVD" });
  });

  it("is the highest v3 or v4 score when NVD gives only v2", () => {
    const { cve } = parseRecord({
      scores: [
        { baseScore: 10, version: "2.0" },
        { baseScore: 6.9, version: "4.0", source: CNA },
        { baseScore: 9.8, source: CNA },
      ],
    });

    expect(cve).toMatchObject({ cvssScore: 9.8, cvssScorer: "vendor.example" });
  });

  it("is the v2 score when the others are zero", () => {
    const { cve } = parseRecord({
      scores: [
        { baseScore: 0, source: CNA },
        { baseScore: 5, version: "2.0" },
      ],
    });

    expect(cve).toMatchObject({ cvssScore: 5, cvssVersion: "2.0" });
  });

  it("is absent from a rejected record", () => {
    const { cve } = parseRecord({ vulnStatus: "Rejected", scores: [{ baseScore: 9.8 }] });

    expect(cve).toMatchObject({ isRejected: true, cvssScore: null, cvssVector: null });
  });
});

describe("a record's products", () => {
  it("are the vulnerable CPEs, spelled as the description spells them", () => {
    const criteria = "cpe:2.3:a:acme:edgeos_6\\:a:*:*:*:*:*:*:*:*";
    const { cve } = parseRecord({
      description: "A flaw in EdgeOS 6:A allows code execution.",
      affectedData: [{ vendor: "Acme Inc.", product: "Other" }],
      cpeMatches: [
        { vulnerable: true, criteria, versionStartIncluding: "2.0", versionEndExcluding: "2.4" },
        { vulnerable: true, criteria: criteria.replace("*:*", "3.0:beta") },
        { vulnerable: false, criteria: "cpe:2.3:h:acme:router:-:*:*:*:*:*:*:*" },
      ],
    });

    expect(cve.affectedProducts).toEqual([
      { vendor: "Acme", product: "EdgeOS 6:A", versions: [">= 2.0, < 2.4", "3.0 beta"] },
    ]);
  });

  it("start with the product that the description names", () => {
    const { cve } = parseRecord({
      description: "Acme Logkit evaluates lookups in log messages.",
      cpeMatches: [
        { vulnerable: true, criteria: "cpe:2.3:o:other:meter_firmware:1.0:*:*:*:*:*:*:*" },
        { vulnerable: true, criteria: "cpe:2.3:a:acme:logkit:2.0:*:*:*:*:*:*:*" },
      ],
    });

    expect(cve.affectedProducts.map(({ product }) => product)).toEqual([
      "Logkit",
      "Meter Firmware",
    ]);
  });

  it("come from `affected` without placeholders and unaffected versions", () => {
    const fixed = { version: "2.0", status: "unaffected" };
    const affectedVersion = { version: "0", lessThan: "2.0", status: "affected" };
    const { cve } = parseRecord({
      affectedData: [
        { vendor: "n/a", product: "n/a" },
        { vendor: "n/a", product: "libzip", versions: [affectedVersion, fixed] },
        { vendor: "Acme", product: "Cloud", versions: [fixed] },
      ],
    });

    expect(cve.affectedProducts).toEqual([{ vendor: "", product: "libzip", versions: ["< 2.0"] }]);
  });

  it("include WordPress for a plugin from wordpress.org", () => {
    const collectionURL = "https://wordpress.org/plugins";
    const { cve } = parseRecord({ affectedData: [{ product: "Gallery", collectionURL }] });

    expect(cve.affectedProducts.map(({ product }) => product)).toEqual(["Gallery", "WordPress"]);
  });
});

describe("a record's title", () => {
  it.each([
    ["OpenSSL", ["OpenSSL"], "OpenSSL"],
    ["Apache Software Foundation", ["Apache Tomcat"], "Apache Tomcat"],
    ["D-Link Corporation", ["DWR-100"], "D-Link DWR-100"],
    ["Microsoft", ["Windows 10 Version 1607", "Windows Server 2022"], "Windows"],
  ])("names the product of %s once, with the weakness", (vendor, products, expectedName) => {
    const affectedData = products.map((product) => ({ vendor, product }));

    const { entry } = parseRecord({ affectedData, weaknessId: "CWE-787" });

    expect(entry.title).toBe(`${expectedName}: out-of-bounds write (CVE-2027-0001)`);
  });

  it("falls back to the start of the description", () => {
    const { entry } = parseRecord({ description: "A long sentence, ".repeat(20) });

    expect(entry.title).toMatch(/^A long sentence,.{60,100}… \(CVE-2027-0001\)$/);
  });

  it("is the commit subject for a kernel record", () => {
    const description =
      "In the Linux kernel, the following vulnerability has been resolved:\n\nnet: fix leak\n\nDetails.";

    expect(parseRecord({ description }).entry.title).toBe(
      "Linux kernel: net: fix leak (CVE-2027-0001)",
    );
  });
});
