import { expect, it } from "vitest";

import { findQuietPeriodEnd } from "./quiet-period.ts";

// Berlin is UTC+1 in winter. In 2027 it skips 02:00 on 28 March and repeats 02:00 on 31 October.
it.each<[string, string, string, string, string | null]>([
  ["is not quiet before the start", "22:00", "07:00", "01-10T20:59", null],
  ["is quiet from the start", "22:00", "07:00", "01-10T21:00", "01-11T06:00"],
  ["is quiet after midnight", "22:00", "07:00", "01-11T05:59", "01-11T06:00"],
  ["is not quiet at the end", "22:00", "07:00", "01-11T06:00", null],
  ["can be within one day", "09:00", "17:30", "01-11T12:00", "01-11T16:30"],
  ["is not quiet on the night between two days", "09:00", "17:30", "01-11T02:00", null],
  ["can end at midnight", "20:00", "00:00", "01-11T22:59", "01-11T23:00"],
  ["ends an hour sooner in spring", "22:00", "07:00", "03-27T22:00", "03-28T05:00"],
  ["ends an hour later in autumn", "22:00", "07:00", "10-30T22:00", "10-31T06:00"],
  ["ends after a skipped end time", "22:00", "02:30", "03-27T22:00", "03-28T01:30"],
])("%s", (_, startTime, endTime, now, expectedEnd) => {
  const schedule = { startTime, endTime, timezone: "Europe/Berlin" };

  expect(findQuietPeriodEnd(schedule, new Date(`2027-${now}Z`))).toEqual(
    expectedEnd && new Date(`2027-${expectedEnd}Z`),
  );
});

it("ends once when the end time is repeated", () => {
  const schedule = { startTime: "22:00", endTime: "02:30", timezone: "Europe/Berlin" };
  const isQuiet = ["00:15", "00:45", "01:15", "01:45"]
    .map((time) => findQuietPeriodEnd(schedule, new Date(`2027-10-31T${time}Z`)))
    .map((end) => end !== null);

  expect(isQuiet.indexOf(false)).toBe(isQuiet.lastIndexOf(true) + 1);
});
