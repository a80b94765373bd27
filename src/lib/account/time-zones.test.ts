import { getCalendars } from "expo-localization";

import { getDeviceTimeZone } from "@/lib/account/time-zones";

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
