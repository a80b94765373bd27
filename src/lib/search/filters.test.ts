import { moveRangeBound } from "@/lib/search/date-range";
import {
  addExclusions,
  EMPTY_FILTERS,
  hasFilters,
  removeLockedFilters,
  setFrameworks,
  type SearchFilters,
} from "@/lib/search/filters";

const PRO_FILTERS: SearchFilters = {
  ...EMPTY_FILTERS,
  severity: ["critical", "high"],
  tag: ["ransomware"],
  framework: ["hipaa"],
  matchType: ["scope"],
  excludeKeyword: ["webinar"],
  minEpss: 0.1,
};

test("without paid features, one severity and the free filters remain", () => {
  expect(removeLockedFilters(PRO_FILTERS, [])).toEqual({
    ...EMPTY_FILTERS,
    severity: ["critical"],
    tag: ["ransomware"],
  });
});

test("a sort order alone is not a filter", () => {
  expect(hasFilters({ ...EMPTY_FILTERS, sort: "epss", days: undefined })).toBe(false);
});

test("removing the last framework removes the match type", () => {
  expect(setFrameworks(PRO_FILTERS, []).matchType).toEqual([]);
});

test("blank and duplicate entries are removed from a pasted list of exclusions", () => {
  const { excludeKeyword } = addExclusions(PRO_FILTERS, " Webinar, , job offer,");

  expect(excludeKeyword).toEqual(["webinar", "job offer"]);
});

test("moving the start past the end moves the end with it", () => {
  const range = { start: new Date(2026, 0, 1), end: new Date(2026, 0, 5) };
  const date = new Date(2026, 0, 9);

  expect(moveRangeBound(range, "start", date)).toEqual({ start: date, end: date });
});
