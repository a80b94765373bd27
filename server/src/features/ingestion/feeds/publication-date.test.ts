import { expect, test } from "vitest";

import { TEST_START_TIME } from "../../../../test/test-clock.ts";
import { buildSource } from "../../../../test/test-sources.ts";
import { buildEntry } from "./build-entry.ts";

test.each([
  ["2027-01-05", "UTC", "2027-01-05"],
  ["January 5, 2027", "Australia/Sydney", "2027-01-05"],
  ["2027-01-05T00:00:00Z", "UTC", undefined],
])("%s in %s has the calendar date %s", (date, timeZone, expected) => {
  const source = buildSource({ id: "news", timeZone });
  const rawEntry = { title: "Proxy fix", link: "https://news.example/1", dates: [date] };

  const entry = buildEntry(rawEntry, { source, url: source.url, now: TEST_START_TIME });

  expect(entry?.publishedDate).toBe(expected);
});
