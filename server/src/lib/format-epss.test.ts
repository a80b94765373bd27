import { expect, test } from "vitest";

import { formatEpss } from "./format-epss.ts";

test.each([
  [0, "<0.1%"],
  [0.00099, "<0.1%"],
  [0.001, "0.1%"],
  [0.74689, "74.7%"],
  [0.999, "99.9%"],
  [0.99999, ">99.9%"],
])("the score %d reads %s", (score, expected) => {
  expect(formatEpss(score)).toBe(expected);
});
