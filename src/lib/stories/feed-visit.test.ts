import { advanceVisit } from "@/lib/stories/feed-visit";

const toTimestamp = (time: string) => `2027-01-11T${time}:00.000Z`;
const buildSeen = (time: string) => ({ position: toTimestamp(time), seenAt: toTimestamp(time) });

const VISIT = { previous: buildSeen("06:00"), current: buildSeen("08:00") };

test("the previous visit stays fixed during the current one", () => {
  const visit = advanceVisit(VISIT, buildSeen("08:09"), toTimestamp("07:00"));

  expect(visit.previous).toEqual(VISIT.previous);
});

test("an absence of ten minutes starts another visit", () => {
  const visit = advanceVisit(VISIT, buildSeen("08:10"), toTimestamp("07:00"));

  expect(visit.previous).toEqual(VISIT.current);
});

test("a launch starts another visit", () => {
  const visit = advanceVisit(VISIT, buildSeen("08:02"), toTimestamp("08:01"));

  expect(visit.previous).toEqual(VISIT.current);
});
