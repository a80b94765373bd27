import { subDays } from "date-fns";
import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { toUtcDate } from "../../lib/utc-date.ts";
import { findUnusualPublicationGap, keepLatestDays } from "./publication-days.ts";

const NOW = new Date("2027-01-10T12:00:00Z");

function findUnusualGapDays(ageDays: number[]) {
  const days = keepLatestDays(ageDays.map((dayCount) => toUtcDate(subDays(NOW, dayCount))));
  return findUnusualPublicationGap(days, NOW);
}

test.each([
  ["a daily feed after 31 days", range(31, 61), 31],
  ["a daily feed with an old pinned post", [...range(200, 215), 2000], 200],
  ["a monthly feed after five months", range(150, 900, 30), 150],
  ["a short feed after 200 days", [200, 201, 202], 200],
])("the publication gap of %s is unusual", (_name, ageDays, expected) => {
  expect(findUnusualGapDays(ageDays)).toBe(expected);
});

test.each([
  ["a daily feed over the holidays", range(20, 50)],
  ["a monthly feed that skips two months", range(90, 900, 30)],
  ["a quarterly feed after 200 days", [200, 290, 380, 470]],
  ["a feed of which one burst is known", [90, 91, 92, 95]],
  ["a feed with one known gap", [400, 401]],
])("the publication gap of %s is usual", (_name, ageDays) => {
  expect(findUnusualGapDays(ageDays)).toBeNull();
});
