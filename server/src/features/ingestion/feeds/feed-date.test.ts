import { afterEach, describe, expect, it, vi } from "vitest";

import { parseFeedDate } from "./feed-date.ts";

afterEach(() => vi.unstubAllEnvs());

describe.each(["UTC", "Pacific/Auckland", "America/Los_Angeles"])("on a host in %s", (hostZone) => {
  it.each([
    ["Wed, 19 Aug 2026 18:13:47 CEST", "2026-08-19T16:13:47Z"],
    ["Mon, 4 Jan 2027 10:00:00 CET", "2027-01-04T09:00:00Z"],
    ["Mon, 21 Jul 2025 10:11:24 EDT", "2025-07-21T14:11:24Z"],
    ["Fri, 23 Oct 26 12:00:00 +0000", "2026-10-23T12:00:00Z"],
    ["Fri, 23 Oct 2026 14:00:00 -04:00", "2026-10-23T18:00:00Z"],
    ["Fri, 23 Oct 2026 14:00:00 +0200 (CEST)", "2026-10-23T12:00:00Z"],
    ["Tue, 10 Nov 2026 15:33:07 Z", "2026-11-10T15:33:07Z"],
    ["Dec 30, 2026 00:00:00-0800", "2026-12-30T08:00:00Z"],
    ["2026-11-19T23:00:00.000Z", "2026-11-19T23:00:00Z"],
    ["2026-11-19T23:00+09:00", "2026-11-19T14:00:00Z"],
    ["2026-11-17 23:53:12.0", "2026-11-17T23:53:12Z"],
    ["2026-03-08T02:30:00", "2026-03-08T02:30:00Z"],
    ["2026-11-19", "2026-11-19T00:00:00Z"],
    ["02 Jul 2025 13:14:54", "2025-07-02T13:14:54Z"],
    ["October 22, 2026 | 9:49PM", "2026-10-22T21:49:00Z"],
    ["12.06.2026 08:00", "2026-06-12T08:00:00Z"],
    ["3rd March 2026", "2026-03-03T00:00:00Z"],
  ])("reads %s", (text, expected) => {
    vi.stubEnv("TZ", hostZone);

    expect(parseFeedDate(text, "UTC")).toEqual(new Date(expected));
  });
});

it.each([
  ["2026-07-01 09:00", "2026-07-01T13:00:00Z"],
  ["2026-12-01 09:00", "2026-12-01T14:00:00Z"],
  ["2026-03-08 04:00", "2026-03-08T08:00:00Z"],
])("reads the zoneless date %s in the source's time zone", (text, expected) => {
  expect(parseFeedDate(text, "America/New_York")).toEqual(new Date(expected));
});

it.each([
  "",
  "yesterday",
  "Week 1",
  "01/02/2027",
  "0001-01-01T00:00:00Z",
  "Thu, 01 Jan 1970 00:00:00 GMT",
])("returns null for %j", (text) => {
  expect(parseFeedDate(text, "UTC")).toBeNull();
});
