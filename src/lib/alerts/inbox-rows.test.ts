import { buildInboxRows } from "@/lib/alerts/inbox-rows";

import { buildAlert } from "../../../dev/in-memory-api/features/alerts";

const NOW = new Date("2026-03-12T09:00");

function listRowLabels(localTimes: string[]): string[] {
  const alerts = localTimes.map((time) =>
    buildAlert({ storyId: time, createdAt: new Date(time).toISOString() }),
  );
  return buildInboxRows(alerts, NOW).map((row) => (row.type === "day" ? row.label : row.type));
}

test("alerts are grouped at local midnight", () => {
  const labels = listRowLabels(["2026-03-12T08:00", "2026-03-12T00:01", "2026-03-11T23:59"]);

  expect(labels).toEqual(["Today", "entry", "entry", "Yesterday", "entry"]);
});

test("a day is labelled with its weekday for a week, and then by its date", () => {
  const labels = listRowLabels(["2026-03-06T12:00", "2026-03-05T12:00"]);

  expect(labels).toEqual(["Friday", "entry", "5 Mar", "entry"]);
});

test("a story that is in two pages gets one row", () => {
  expect(listRowLabels(["2026-03-12T08:00", "2026-03-12T08:00"])).toEqual(["Today", "entry"]);
});
