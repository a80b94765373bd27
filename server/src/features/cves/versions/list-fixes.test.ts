import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { buildAffected, buildCpe, buildFixes } from "../../../../test/test-fixes.ts";
import type { AffectedData, AffectedVersion } from "../cve-record.ts";
import type { Fix } from "./fix.ts";

const COMMIT = "9a7931e847f338a687e96cde9f37e0cff83ddd84";

function formatRows(fixes: Fix[]): string[] {
  return fixes.map(({ affectedRange, fixedVersion }) => `${affectedRange} → ${fixedVersion}`);
}

function listRows(...affected: AffectedData[]): string[] {
  return formatRows(buildFixes([], { affected }));
}

describe("one entry", () => {
  it.each<[AffectedVersion, string]>([
    [{ version: "1.0", lessThan: "1.2" }, "1.0 before 1.2 → 1.2"],
    [{ version: "0", lessThan: "1.2" }, "Before 1.2 → 1.2"],
    [{ version: "unspecified", lessThan: "1.2" }, "Before 1.2 → 1.2"],
    [{ version: "1.2", lessThan: "1.2" }, "Before 1.2 → 1.2"],
    [{ version: "1.0", lessThanOrEqual: "1.2" }, "1.0 to 1.2 → null"],
    [{ version: "n/a", lessThanOrEqual: "1.2" }, "1.2 and earlier → null"],
    [{ version: "9.1.x.x", lessThan: "9.1.2.0100" }, "9.1.x before 9.1.2.0100 → 9.1.2.0100"],
    [{ version: "9.0.x.x" }, "9.0.x → null"],
    [{ version: "21.1", lessThan: "21.1*" }, "21.1 to 21.1.x → null"],
    [{ version: "3.1", lessThan: "*" }, "3.1 and later → null"],
    [{ version: "0", lessThan: "*" }, "All versions → null"],
    [{ version: "0", lessThan: "6.2 or later" }, "Before 6.2 → 6.2"],
    [{ version: "0", lessThan: "9.18 and below" }, "9.18 and earlier → null"],
    [{ version: ">= 1.0, < 1.2" }, "1.0 before 1.2 → 1.2"],
    [{ version: "<= 1.2" }, "1.2 and earlier → null"],
    [{ version: "7.x before 7.0.73" }, "7.x before 7.0.73 → 7.0.73"],
    [{ version: "All versions prior to 26.6.5" }, "Before 26.6.5 → 26.6.5"],
    [{ version: "All versions prior to and including 1.2" }, "1.2 and earlier → null"],
    [{ version: "12.2.3-12.2.15" }, "12.2.3 to 12.2.15 → null"],
    [
      {
        version: range(100, 400)
          .map((number) => `QX${number}A`)
          .join(", "),
      },
      "QX100A, QX101A, QX102A and 297 more → null",
    ],
    [{ version: "4.6.0-512" }, "4.6.0-512 → null"],
    [{ version: "Router before 2, Switch before 3" }, "Router before 2, Switch before 3 → null"],
    [{ version: "16.0.1", lessThan: "https://example.com/2" }, "Versions not stated → null"],
    [{ version: "10.0.0", lessThan: "publication" }, "Versions not stated → null"],
    [{ version: "0", lessThan: "2026-12-24" }, "Before 2026-12-24 → null"],
    [{ version: "0", lessThan: COMMIT }, "Versions not stated → null"],
    [{ version: "11.0.0-rc.1", lessThan: "10.0.14" }, "11.0.0-rc.1 before 10.0.14 → null"],
    [{ version: "0", lessThan: "Zurich Patch 12" }, "Before Zurich Patch 12 → Zurich Patch 12"],
    [
      { version: "0", lessThanOrEqual: "2.1.1", changes: [{ at: "2.2", status: "unaffected" }] },
      "2.1.1 and earlier → 2.2",
    ],
  ])("reads %j", (entry, expected) => {
    expect(formatRows(buildFixes([entry]))).toEqual([expected]);
  });

  it("gives each of several fixes its own branch", () => {
    const fixes = buildFixes([{ version: "11.2.0", lessThan: "11.2.12, 11.2.7-h14" }]);

    expect(formatRows(fixes)).toEqual([
      "11.2.8 before 11.2.12 → 11.2.12",
      "11.2.0 before 11.2.7-h14 → 11.2.7-h14",
    ]);
  });

  it("applies a change back to the affected status", () => {
    const changes = [
      { at: "2.15.0", status: "unaffected" },
      { at: "2.3.1", status: "unaffected" },
      { at: "2.4", status: "affected" },
    ];

    expect(formatRows(buildFixes([{ version: "2.0", lessThan: "core*", changes }]))).toEqual([
      "2.4 before 2.15.0 → 2.15.0",
      "2.0 before 2.3.1 → 2.3.1",
    ]);
  });

  it("joins NetScaler's branch and build", () => {
    const entry = { version: "14.1", lessThan: "43.56" };

    expect(listRows(buildAffected([entry], { vendor: "NetScaler", product: "ADC" }))).toEqual([
      "14.1 before 14.1-43.56 → 14.1-43.56",
    ]);
  });
});

describe("several entries", () => {
  it("takes the next unaffected version as the fix", () => {
    const fixes = buildFixes([
      { version: "22.7R2", lessThanOrEqual: "22.7R2.4" },
      { version: "22.6R1", status: "unaffected" },
      { version: "22.7R2.5", status: "unaffected" },
    ]);

    expect(formatRows(fixes)).toEqual(["22.7R2 to 22.7R2.4 → 22.7R2.5"]);
  });

  it("reads the kernel's unaffected ranges in a record with commit ranges", () => {
    const names = { vendor: "Linux", product: "Linux" };
    const commits = [
      { version: COMMIT, lessThan: COMMIT, versionType: "git" },
      { version: "4.19.84", lessThan: "4.20" },
    ];
    const releases = [
      { version: "5.18" },
      { version: "0", lessThan: "5.18", status: "unaffected" },
      { version: "6.1.130", lessThanOrEqual: "6.1.*", status: "unaffected" },
      { version: "6.6", lessThanOrEqual: "*", status: "unaffected" },
    ];

    expect(
      listRows(
        buildAffected(commits, { ...names, defaultStatus: "unaffected" }),
        buildAffected(releases, { ...names, defaultStatus: "affected" }),
      ),
    ).toEqual([
      "6.2 before 6.6 → 6.6",
      "5.18 before 6.1.130 → 6.1.130",
      "4.19.84 to 4.19.x → null",
    ]);
  });

  it("groups enumerated versions", () => {
    const fixes = buildFixes(range(400).map((index) => ({ version: `3.${index}.0` })));

    expect(formatRows(fixes)).toEqual(["400 versions from 3.0.0 to 3.399.0 → null"]);
  });

  it("omits a product that is only unaffected", () => {
    const entry = { version: "All", status: "unaffected" };

    expect(listRows(buildAffected([entry], { defaultStatus: "unaffected" }))).toEqual([]);
  });

  it("names the platforms whose fixes differ", () => {
    expect(
      listRows(
        buildAffected([{ version: "0", lessThan: "1.3" }], { platforms: ["macOS"] }),
        buildAffected([{ version: "0", lessThan: "1.2" }], { platforms: ["Windows"] }),
      ),
    ).toEqual(["Before 1.3 (macOS) → 1.3", "Before 1.2 (Windows) → 1.2"]);
  });

  it("names a release once, when several elements repeat it", () => {
    const affected = ["Windows Server 2019", "Windows Server 2019 (Server Core installation)"].map(
      (product) =>
        buildAffected([{ version: "10.0.17763.0", lessThan: "10.0.17763.6293" }], {
          vendor: "Microsoft",
          product,
        }),
    );

    expect(buildFixes([], { affected })).toMatchObject([{ productName: "Windows Server 2019" }]);
  });

  it("starts with the product that the description is about", () => {
    const affected = ["Appliance", "Gateway"].map((product) => buildAffected([], { product }));

    const fixes = buildFixes([], { affected, description: "A flaw in Gateway." });

    expect(fixes.map(({ productName }) => productName)).toEqual(["Gateway", "Appliance"]);
  });

  it("shows no fix that the description lists as affected", () => {
    const description = "Gateway through 4.2.0 allows path traversal.";

    expect(formatRows(buildFixes([{ version: "0", lessThan: "4.2.0" }], { description }))).toEqual([
      "4.2.0 and earlier → null",
    ]);
  });
});

describe("with CPEs", () => {
  function listMergedRows(entry: AffectedVersion, start: string, end: string): string[] {
    const cpeMatches = [buildCpe({ versionStartIncluding: start, versionEndExcluding: end })];
    return formatRows(buildFixes([entry], { cpeMatches }));
  }

  it("takes a missing fix from the CPE that covers the range", () => {
    expect(
      listMergedRows({ version: "7.4.0", lessThanOrEqual: "7.4.2" }, "7.4.0", "7.4.3"),
    ).toEqual(["7.4.0 to 7.4.2 → 7.4.3"]);
  });

  it("takes no fix that the CNA lists as affected", () => {
    expect(
      listMergedRows({ version: "6.0.0", lessThanOrEqual: "6.0.18" }, "6.0.0", "6.0.18"),
    ).toEqual(["6.0.0 to 6.0.18 → null"]);
  });

  it("takes the later of two fixes on one branch", () => {
    expect(listMergedRows({ version: "1.5.0", lessThan: "1.5.4" }, "1.5.0", "1.5.5")).toEqual([
      "1.5.0 before 1.5.5 → 1.5.5",
    ]);
  });

  it("shows no fix that a CPE contradicts from another branch", () => {
    expect(listMergedRows({ version: "0", lessThan: "7.4" }, "7.0", "11.3.1")).toEqual([
      "Before 7.4 → null",
    ]);
  });

  it("adds a branch that only a CPE lists, newest first", () => {
    expect(listMergedRows({ version: "1.0", lessThan: "1.2" }, "2.0", "2.1")).toEqual([
      "2.0 before 2.1 → 2.1",
      "1.0 before 1.2 → 1.2",
    ]);
  });

  it("uses the CPE instead of free text", () => {
    expect(listMergedRows({ version: "See the advisory" }, "2.0", "2.1")).toEqual([
      "2.0 before 2.1 → 2.1",
    ]);
  });

  it("merges a CPE that spells the vendor differently", () => {
    const cpeMatches = [buildCpe({ versionEndExcluding: "1.3" }, "roadrunner:gateway:*:*")];

    expect(formatRows(buildFixes([{ version: "<= 1.2" }], { cpeMatches }))).toEqual([
      "1.2 and earlier → 1.3",
    ]);
  });

  it("removes a bound's escapes", () => {
    const cpeMatches = [buildCpe({ versionEndExcluding: String.raw`12.6\(1\)` })];

    expect(formatRows(buildFixes([], { cpeMatches }))).toEqual(["Before 12.6(1) → 12.6(1)"]);
  });
});
