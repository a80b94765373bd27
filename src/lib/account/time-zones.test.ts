import { getCalendars } from "expo-localization";

import { getDeviceTimeZone, searchTimeZones } from "@/lib/account/time-zones";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  ["Europe/London", "Europe/London"],
  ["Asia/Calcutta", "Asia/Calcutta"],
  ["GMT+05:30", "UTC"],
  [null, "UTC"],
])("a device that reports %j has the time zone %s", (timeZone, expectedName) => {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);

  expect(getDeviceTimeZone()).toBe(expectedName);
});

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
