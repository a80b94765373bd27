import { formatCvss, formatEpss, formatPercentile, formatPoints } from "@/lib/format/scores";

import epssCases from "../../../server/test/shared-cases/epss-format.json";

test("a CVSS score always has one decimal", () => {
  expect(formatCvss(10)).toBe("10.0");
});

test.each(epssCases)("the probability %d is shown as %s", (probability, expected) => {
  expect(formatEpss(probability)).toBe(expected);
});

test("a decrease is given in unsigned percentage points", () => {
  expect(formatPoints(-0.592)).toBe("59.2");
});

test.each([
  [0.0001, "1st"],
  [0.12, "12th"],
  [0.29, "29th"],
  [0.53, "53rd"],
  [0.928, "92nd"],
  [1, "99th"],
])("the percentile %d is shown as %s", (percentile, expected) => {
  expect(formatPercentile(percentile)).toBe(`${expected} percentile`);
});
