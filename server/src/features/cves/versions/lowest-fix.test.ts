import { describe, expect, it } from "vitest";

import { buildAffected, buildFixes } from "../../../../test/test-fixes.ts";
import { findLowestFixForAll } from "./lowest-fix.ts";

function buildFlaw(...ranges: string[]) {
  return buildFixes(ranges.map((version) => ({ version })));
}

function buildWindowsFlaw(revision: number) {
  const affected = [
    ["Windows Server 2019", "10.0.17763"],
    ["Windows Server 2022", "10.0.20348"],
  ].map(([product, build]) =>
    buildAffected([{ version: `${build}.0`, lessThan: `${build}.${revision}` }], {
      vendor: "Microsoft",
      product,
    }),
  );
  return buildFixes([], { affected });
}

describe("findLowestFixForAll", () => {
  const flaws = [
    buildFlaw("7.2.0 before 7.2.7", "7.4.0 before 7.4.3"),
    buildFlaw("7.2.0 before 7.2.9", "7.4.0 before 7.4.5"),
  ];

  it("finds the lowest version that fixes every flaw", () => {
    expect(findLowestFixForAll(flaws, "7.2.1")).toBe("7.2.9");
  });

  it.each([null, "7", "stable"])("skips an old branch's fix for the version %s", (version) => {
    expect(findLowestFixForAll(flaws, version)).toBe("7.4.5");
  });

  it("finds none without a version when the newest branch has no fix", () => {
    expect(findLowestFixForAll([buildFlaw("7.2.0 before 7.2.7", "7.4.x")])).toBeNull();
  });

  it("never returns a downgrade", () => {
    expect(findLowestFixForAll(flaws, "7.4.1")).toBe("7.4.5");
  });

  it("skips a branch that one flaw has no fix for", () => {
    const flaw = buildFlaw("7.2.x", "7.4.0 before 7.4.4");

    expect(findLowestFixForAll([...flaws, flaw], "7.2.1")).toBe("7.4.5");
  });

  it("finds none when a flaw has no stated fix", () => {
    expect(findLowestFixForAll([...flaws, buildFlaw("<= 7.2.1")])).toBeNull();
  });

  it("stays within a release", () => {
    const windowsFlaws = [buildWindowsFlaw(500), buildWindowsFlaw(900)];

    expect(findLowestFixForAll(windowsFlaws, "2022")).toBe("10.0.20348.900");
  });

  it("finds none among releases without a version", () => {
    expect(findLowestFixForAll([buildWindowsFlaw(500)])).toBeNull();
  });
});
