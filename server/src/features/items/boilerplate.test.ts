import { expect, test } from "vitest";

import footers from "../../../data/boilerplate.json" with { type: "json" };
import { stripBoilerplate } from "./boilerplate.ts";

const BODY = "A patch is available.";

test.each(footers.map(({ example }) => example))("the footer %j is removed", (footer) => {
  expect(stripBoilerplate(`${BODY} ${footer}`)).toBe(BODY);
});

test.each([
  ["Overview A flaw was found.", "A flaw was found."],
  ["It was fixed in May, […] The post Flaw fixed appeared first on News.", "It was fixed in May…"],
])("%j becomes %j", (summary, expected) => {
  expect(stripBoilerplate(summary)).toBe(expected);
});

test.each([
  "The post described a flaw that was fixed in May.",
  "Overview of the year's attacks.",
  "Attackers could read more",
])("%j is kept", (summary) => {
  expect(stripBoilerplate(summary)).toBe(summary);
});
