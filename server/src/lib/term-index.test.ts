import { describe, expect, it } from "vitest";

import { buildTermIndex, findTermMatches } from "./term-index.ts";

function findPhrases(terms: string[], text: string) {
  const index = buildTermIndex({ group: terms });
  return findTermMatches(index, text).map(({ start, end }) => text.slice(start, end));
}

describe("findTermMatches", () => {
  it("matches whole words only", () => {
    expect(findPhrases(["hospital"], "Hospitality firm buys a hospital")).toEqual(["hospital"]);
  });

  it("matches a lower-case term in any case", () => {
    expect(findPhrases(["breach"], "BREACH or Breach")).toEqual(["BREACH", "Breach"]);
  });

  it("matches a word with a capital letter only as written", () => {
    expect(findPhrases(["SOC report"], "SoC report, SOC Report")).toEqual(["SOC Report"]);
  });

  it("matches regular plurals", () => {
    expect(
      findPhrases(["flaw", "patch", "utility", "PLC"], "flaws patches utilities PLCs"),
    ).toEqual(["flaws", "patches", "utilities", "PLCs"]);
  });

  it("matches a word that ends in an asterisk as a prefix", () => {
    expect(findPhrases(["active exploit*"], "Active exploitation")).toEqual([
      "Active exploitation",
    ]);
  });

  it.each(["zero-day", "zero day", "zero\u2011day", "zero \n day"])(
    "reads %j as one term",
    (text) => {
      expect(findPhrases(["zero-day"], text)).toEqual([text]);
    },
  );

  it("separates letters from digits", () => {
    expect(findPhrases(["NIS 2"], "NIS2, NIS-2 and NIS 20")).toEqual(["NIS2", "NIS-2"]);
  });

  it("keeps offsets exact after emoji and accented letters", () => {
    expect(findPhrases(["breach"], "🔒 İzmir café breach")).toEqual(["breach"]);
  });

  it("reads a text of 100,000 partial matches to its end", () => {
    expect(findPhrases(["data breach"], `${"data ".repeat(100_000)}breach`)).toEqual([
      "data breach",
    ]);
  });
});

describe("buildTermIndex", () => {
  it("rejects a prefix that is too short to index", () => {
    expect(() => buildTermIndex({ group: ["ex*"] })).toThrow('Prefix "ex*" is shorter than 4');
  });
});
