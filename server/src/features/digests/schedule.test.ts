import { expect, test } from "vitest";

import { getNextSendTime } from "./schedule.ts";

const DAILY = { frequency: "daily", hour: 8, weekday: 1, lastScheduledAt: null } as const;

function listSendTimes(fields: object, timezone: string, start: string, count: number) {
  const sendTimes: Date[] = [];
  while (sendTimes.length < count) {
    const lastScheduledAt = sendTimes.at(-1) ?? null;
    const schedule = { ...DAILY, lastScheduledAt, ...fields };
    sendTimes.push(getNextSendTime(schedule, timezone, lastScheduledAt ?? new Date(start))!);
  }
  return sendTimes.map((time) => time.toISOString().slice(0, 16));
}

test("a digest that is off has no send time", () => {
  expect(getNextSendTime({ ...DAILY, frequency: "off" }, "UTC", new Date())).toBeNull();
});

test.each([
  ["Asia/Kolkata", "2027-01-10T02:30"],
  ["Asia/Kathmandu", "2027-01-10T02:15"],
  ["America/St_Johns", "2027-01-10T11:30"],
  ["Pacific/Kiritimati", "2027-01-10T18:00"],
])("08:00 in %s is %s UTC", (timezone, expected) => {
  expect(listSendTimes({}, timezone, "2027-01-10T00:00Z", 1)).toEqual([expected]);
});

test("the local hour is kept across the start of daylight saving", () => {
  expect(listSendTimes({}, "America/New_York", "2027-03-13T00:00Z", 2)).toEqual([
    "2027-03-13T13:00",
    "2027-03-14T12:00",
  ]);
});

test("an hour that daylight saving skips becomes the next hour", () => {
  expect(listSendTimes({ hour: 2 }, "America/New_York", "2027-03-14T00:00Z", 2)).toEqual([
    "2027-03-14T07:00",
    "2027-03-15T06:00",
  ]);
});

test("an hour that daylight saving repeats gets one digest", () => {
  const sendTimes = listSendTimes({ hour: 1 }, "America/New_York", "2027-11-07T00:00Z", 2);

  expect(sendTimes.map((time) => time.slice(0, 10))).toEqual(["2027-11-07", "2027-11-08"]);
});

test.each(["America/Santiago", "Australia/Lord_Howe", "Africa/Cairo", "America/Nuuk"])(
  "a year in %s has one digest a day for early and late hours",
  (timezone) => {
    for (const hour of [0, 2, 23]) {
      const sendTimes = listSendTimes({ hour }, timezone, "2027-01-01T00:00Z", 366);

      expect(sendTimes.at(-1)).toBe(sendTimes[0]!.replace("2027", "2028"));
    }
  },
);

test.each([
  [1, "2027-01-11T08:00"],
  [7, "2027-01-17T08:00"],
])("weekday %i after a Sunday noon is %s", (weekday, expected) => {
  expect(listSendTimes({ frequency: "weekly", weekday }, "UTC", "2027-01-10T12:00Z", 1)).toEqual([
    expected,
  ]);
});

test("moving the hour later does not send a second digest that day", () => {
  const fields = { hour: 15, lastScheduledAt: new Date("2027-01-10T08:00Z") };

  expect(listSendTimes(fields, "UTC", "2027-01-10T12:00Z", 1)).toEqual(["2027-01-11T15:00"]);
});
