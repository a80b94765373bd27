import { searchTimeZones } from "@/lib/account/time-zones";

test.each([
  ["new york", "America/New_York"],
  ["São Paulo", "America/Sao_Paulo"],
  [" germany ", "Europe/Berlin"],
  ["calcutta", "Asia/Kolkata"],
  ["utc", "UTC"],
])("the query %j finds %s", (query, expectedName) => {
  expect(searchTimeZones(query).map(({ name }) => name)).toContain(expectedName);
});

test("a query that names no zone finds nothing", () => {
  expect(searchTimeZones("atlantis")).toEqual([]);
});
