import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { compareVersions } from "./compare-versions.ts";

const PARAMETERS = { seed: 20_270_111, numRuns: 1000 };
const PRERELEASES = ["-dev1", "-alpha", "-beta2", ".M3", "-rc.1", " RC2"];
const POST_RELEASES = ["-h1", "-h12", "p1", "k", "zk", " U3n", "R2.6", "R3-S9", " build 7", "-61"];

const numbersArbitrary = fc.array(fc.nat(11), { minLength: 1, maxLength: 4 });
const releaseArbitrary = numbersArbitrary.map((numbers) => numbers.join("."));
const textArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.string() },
  {
    weight: 9,
    arbitrary: fc
      .tuple(
        fc.array(fc.nat(2), { minLength: 1, maxLength: 3 }),
        fc.constantFrom("", ...PRERELEASES, ...POST_RELEASES),
      )
      .map(([numbers, suffix]) => numbers.join(".") + suffix),
  },
);

describe("compareVersions", () => {
  it.each([
    ["7.4.9", "7.4.10"],
    ["10.2.9", "10.2.9-h1"],
    ["10.2.9-h9", "10.2.9-h10"],
    ["10.2.9-h21", "10.2.10"],
    ["22.7R2.6", "22.7R2.14"],
    ["22.7R2.6", "22.8R1"],
    ["20.4R3", "20.4R3-S9"],
    ["8.0 U3", "8.0 U3n"],
    ["8.0 U2e", "8.0 U3"],
    ["14.1-8.50", "14.1-43.56"],
    ["9.6p1", "9.6p2"],
    ["1.1.1z", "1.1.1za"],
    ["1.1.1", "1.1.1m"],
    ["3.0.0-M8", "3.0.0-rc1"],
    ["2.0-beta9", "2.0"],
    ["9.18(4)9", "9.18(4)22"],
    ["ESXi80U3d-24585383", "8.0 U3j"],
  ])("puts %s before %s", (older, newer) => {
    expect(compareVersions(older, newer)).toBe(-1);
  });

  it.each([
    ["v7.4.2", "7.4.2"],
    ["Version 7.4", "7.4.0"],
    ["8.0 Update 3n", "8.0u3n"],
    ["15.02.1544.011", "15.2.1544.11"],
    ["14.1 build 43.56", "14.1-43.56"],
    ["14.1.43.56", "14.1-43.56"],
    ["9.18(4)22", "9.18.4.22"],
    ["11.1.2 hotfix 3", "11.1.2-h3"],
    ["2.426.3 LTS", "2.426.3"],
  ])("equates %s with %s", (left, right) => {
    expect(compareVersions(left, right)).toBe(0);
  });

  it("is antisymmetric", () => {
    const property = fc.property(textArbitrary, textArbitrary, (left, right) => {
      expect(compareVersions(left, right) + compareVersions(right, left)).toBe(0);
    });
    fc.assert(property, PARAMETERS);
  });

  it("is transitive", () => {
    const property = fc.property(fc.array(textArbitrary, { maxLength: 6 }), (texts) => {
      const sorted = texts.toSorted(compareVersions);
      const orders = sorted.flatMap((left, index) =>
        sorted.slice(index).map((right) => compareVersions(left, right)),
      );
      expect(orders).not.toContain(1);
    });
    fc.assert(property, PARAMETERS);
  });

  it("puts a release between its prereleases and its patches", () => {
    const suffixes = [fc.constantFrom(...PRERELEASES), fc.constantFrom(...POST_RELEASES)] as const;
    const property = fc.property(releaseArbitrary, ...suffixes, (release, prerelease, patch) => {
      expect(compareVersions(release + prerelease, release)).toBe(-1);
      expect(compareVersions(release + patch, release)).toBe(1);
    });
    fc.assert(property, PARAMETERS);
  });

  it("ranks a higher number above any suffix", () => {
    const suffix = fc.constantFrom("", ...PRERELEASES, ...POST_RELEASES);
    const property = fc.property(numbersArbitrary, suffix, suffix, (numbers, left, right) => {
      const nextNumbers = numbers.with(-1, numbers.at(-1)! + 1);
      expect(compareVersions(numbers.join(".") + left, nextNumbers.join(".") + right)).toBe(-1);
    });
    fc.assert(property, PARAMETERS);
  });
});
