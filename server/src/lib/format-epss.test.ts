import { expect, test } from "vitest";

import cases from "../../test/shared-cases/epss-format.json" with { type: "json" };
import { formatEpss } from "./format-epss.ts";

test.each(cases)("the score %d is formatted as %s", (score, expected) => {
  expect(formatEpss(score)).toBe(expected);
});
