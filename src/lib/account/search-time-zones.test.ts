import { rawTimeZones } from "@vvo/tzdb";

import { searchTimeZones } from "@/lib/account/search-time-zones";

const findNames = (text: string) => searchTimeZones(text).map(({ zoneName }) => zoneName);

test.each([
  ["UK", "Europe/London"],
  ["U.K.", "Europe/London"],
  ["England", "Europe/London"],
  ["India", "Asia/Kolkata"],
  [" germany ", "Europe/Berlin"],
  ["Deutschland", "Europe/Berlin"],
  ["Holland", "Europe/Amsterdam"],
  ["the Netherlands", "Europe/Amsterdam"],
  ["UAE", "Asia/Dubai"],
  ["Turkey", "Europe/Istanbul"],
  ["Australia", "Australia/Sydney"],
  ["California", "America/Los_Angeles"],
  ["Texas", "America/Chicago"],
  ["Queensland", "Australia/Brisbane"],
  ["Boston", "America/New_York"],
  ["Seattle", "America/Los_Angeles"],
  ["seatt", "America/Los_Angeles"],
  ["lond", "Europe/London"],
  ["Manchester", "Europe/London"],
  ["Portland", "America/Los_Angeles"],
  ["Portland, Maine", "America/New_York"],
  ["London, Ontario", "America/Toronto"],
  ["Austin TX", "America/Chicago"],
  ["Washington DC", "America/New_York"],
  ["Saint Louis", "America/Chicago"],
  ["new york", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  ["Tel Aviv", "Asia/Jerusalem"],
  ["calcutta", "Asia/Kolkata"],
  ["Europe/Oslo", "Europe/Oslo"],
  ["EST", "America/New_York"],
  ["Pacific Standard Time", "America/Los_Angeles"],
  ["utc", "UTC"],
])("the query %j finds %s first", (text, expectedName) => {
  expect(findNames(text)[0]).toBe(expectedName);
});

test.each(["USA", "US", "United States"])("%s lists that country's zones by population", (text) => {
  expect(findNames(text).slice(0, 3)).toEqual([
    "America/New_York",
    "America/Chicago",
    "America/Los_Angeles",
  ]);
});

test("a result includes the city that matched", () => {
  expect(searchTimeZones("Boston")[0]?.description).toBe("Boston, United States · Eastern Time");
});

test("an empty query lists UTC and then every zone", () => {
  const [firstName, ...otherNames] = findNames("");

  expect(firstName).toBe("UTC");
  expect(otherNames).toHaveLength(rawTimeZones.length);
});

test("a query that matches no zone returns no results", () => {
  expect(searchTimeZones("atlantis")).toEqual([]);
});
