import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildAffected, buildCpe, buildFixes } from "../../../../test/test-fixes.ts";
import type { AffectedVersion } from "../cve-record.ts";
import { getVersionStatus } from "./version-status.ts";

const BRANCH_FIXES = buildFixes(
  [
    { version: "7.4.0", lessThanOrEqual: "7.4.2" },
    { version: "7.2.0", lessThanOrEqual: "7.2.6" },
  ],
  { cpeMatches: [buildCpe({ versionStartIncluding: "7.4.0", versionEndExcluding: "7.4.3" })] },
);

describe("a typed version", () => {
  it.each(["7.4.0", "7.4.2", " v7.4.2 ", "7.4.2 build 2571", "v7.4.2,build2571 (GA)"])(
    "is affected as %j",
    (version) => {
      expect(getVersionStatus(BRANCH_FIXES, version)).toMatchObject({
        status: "affected",
        fixedVersion: "7.4.3",
        fix: { affectedRange: "7.4.0 to 7.4.2" },
      });
    },
  );

  it.each(["7.4.3", "7.4.10", "7.2.7", "7.6.0", "7.0.1"])("is not listed as %s", (version) => {
    expect(getVersionStatus(BRANCH_FIXES, version).status).toBe("not_listed");
  });

  it.each(["7", "7.4", "7.6", "7.6.x", "7.2.6.1", "", "latest", "7.4.3 or 7.2.1", "2024.1.0"])(
    "is unknown as %j",
    (version) => {
      expect(getVersionStatus(BRANCH_FIXES, version).status).toBe("unknown");
    },
  );

  it("is never excluded without all its numbers", () => {
    const numbers = fc.array(fc.nat(12), { minLength: 1, maxLength: 2 });
    const property = fc.property(numbers, (parts) => {
      expect(getVersionStatus(BRANCH_FIXES, parts.join(".")).status).not.toBe("not_listed");
    });
    fc.assert(property, { seed: 20_270_111, numRuns: 500 });
  });

  it.each([
    ["8.0", "8.0 U3n", "8.0 Update 3", "affected"],
    ["8.0", "8.0 U3n", "8.0 Update 3n", "not_listed"],
    ["8.0", "8.0 U3n", "8.0.3.00400", "unknown"],
    ["8.0", "8.0 U3n", "8.0", "unknown"],
    ["8.5p1", "9.8p1", "9.6p1", "affected"],
    ["3.0.0", "3.0.7", "3.0.2k", "affected"],
    ["3.0.0", "3.0.7", "3.0.7.CR1", "affected"],
    ["3.0.0", "3.0.7", "3.0.7 (beta)", "affected"],
    ["1.0", "1.2", "1.10", "not_listed"],
    ["1.0", "1.2", "1.05", "unknown"],
    ["1.00", "1.04", "1.05", "not_listed"],
    ["10.2.0", "10.2.9-h1", "10.2.9", "affected"],
    ["10.2.0", "10.2.9-h1", "10.2.9-h2", "not_listed"],
    ["22.7R2", "22.7R2.5", "22.8", "unknown"],
    ["22.7R2", "22.7R2.5", "22.7.2.4", "unknown"],
    ["15.02.0", "15.02.1544.011", "2019", "unknown"],
    ["10.0.17763.0", "10.0.17763.6293", "17763.100", "unknown"],
    ["10.0.17763.0", "10.0.17763.6293", "10.0.17763", "unknown"],
  ])("from %s before %s: %s is %s", (version, lessThan, typedVersion, expected) => {
    expect(getVersionStatus(buildFixes([{ version, lessThan }]), typedVersion).status).toBe(
      expected,
    );
  });
});

describe("a record that cannot exclude a version", () => {
  const fixed = { version: "1.0.0", lessThan: "1.2.0" };

  it.each<[string, AffectedVersion[]]>([
    ["no versions", []],
    ["only single versions", [{ version: "1.0.0" }, { version: "3.0.0" }]],
    ["an unparseable range", [fixed, { version: "Builds from last spring" }]],
    ["a range without an end", [fixed, { version: "2.0.0", lessThan: "publication" }]],
    ["an unknown status", [fixed, { version: "2.0.0", lessThan: "*", status: "unknown" }]],
    ["one version as both bounds", [{ version: "3.0.0", lessThanOrEqual: "3.0.0" }]],
    [
      "a fix beyond the version",
      [
        { version: "1.0.0", lessThanOrEqual: "1.2.0" },
        { version: "3.0.0", status: "unaffected" },
      ],
    ],
  ])("has %s", (_, versions) => {
    expect(getVersionStatus(buildFixes(versions), "2.5.0").status).toBe("unknown");
  });

  it("is affected by default", () => {
    const affected = [buildAffected([fixed], { defaultStatus: "affected" })];

    expect(getVersionStatus(buildFixes([], { affected }), "2.5.0").status).toBe("unknown");
  });

  it("conflicts with a CPE", () => {
    const cpeMatches = [buildCpe({ versionEndExcluding: "1.2.0" })];

    expect(getVersionStatus(buildFixes([fixed], { cpeMatches }), "0.9.0").status).toBe("unknown");
  });

  it("covers another branch's fix with a range that has no start", () => {
    const fixes = buildFixes([{ version: "< 5.4.291" }, { version: "< 5.10.235" }]);

    expect(getVersionStatus(fixes, "5.4.292").status).toBe("unknown");
  });
});

it("separates major versions whose ranges have no start", () => {
  const fixes = buildFixes([{ version: "< 15.8.4" }, { version: "< 26.7.4" }]);

  expect(getVersionStatus(fixes, "15.8.5").status).toBe("not_listed");
  expect(getVersionStatus(fixes, "26.0.1").fixedVersion).toBe("26.7.4");
});

describe("a Perl module that is fixed in 1.2", () => {
  const versions = [{ version: "0", lessThan: "1.2" }];
  const fixes = buildFixes(versions, { description: "Gateway before 1.2 for Perl leaks keys." });

  it.each([
    ["1.1", "affected"],
    ["1.10", "unknown"],
    ["1.19_01", "unknown"],
    ["1.3.0", "unknown"],
    ["1.2", "not_listed"],
    ["1.31", "not_listed"],
  ])("as %s is %s", (version, expected) => {
    expect(getVersionStatus(fixes, version).status).toBe(expected);
  });

  it.each([{ collectionURL: "https://cpan.org/modules" }, { product: "Acme::Gateway" }])(
    "is identified by %j",
    (fields) => {
      const affected = [buildAffected(versions, fields)];

      expect(getVersionStatus(buildFixes([], { affected }), "1.10").status).toBe("unknown");
    },
  );
});

describe("a release", () => {
  const affected = [
    ["Windows Server 2019", "10.0.17763"],
    ["Windows Server 2022", "10.0.20348"],
    ["Windows Server version 20H2", "10.0.19042"],
  ].map(([product, build]) =>
    buildAffected([{ version: `${build}.0`, lessThan: `${build}.500` }], {
      vendor: "Microsoft",
      product,
    }),
  );
  const cpeMatches = [
    buildCpe({ versionEndExcluding: "10.0.20348.500" }, "microsoft:windows_server_2022:*:*"),
  ];
  const fixes = buildFixes([], { affected, cpeMatches });

  it.each([
    ["2019", "10.0.17763.500"],
    ["Windows Server 2019", "10.0.17763.500"],
    ["20h2", "10.0.19042.500"],
  ])("is affected as %s", (release, fixedVersion) => {
    expect(getVersionStatus(fixes, release)).toMatchObject({ status: "affected", fixedVersion });
  });

  it("is not listed when the record names only others", () => {
    expect(getVersionStatus(fixes, "2025").status).toBe("not_listed");
  });

  it("is unknown with words that no record uses", () => {
    expect(getVersionStatus(fixes, "2025 Datacenter").status).toBe("unknown");
  });

  it("is not listed at its fixed build", () => {
    expect(getVersionStatus(fixes, "10.0.17763.500").status).toBe("not_listed");
  });
});
