import { addReadEntry, MAX_READ_ENTRY_COUNT } from "@/lib/stories/read-history";

test("a full history drops its oldest entry", () => {
  const history = Array.from({ length: MAX_READ_ENTRY_COUNT }, (_, index) => ({
    key: `${index}`,
    kev: false,
  }));
  const entry = { key: "new", kev: false };

  expect(addReadEntry(history, entry)).toEqual([entry, ...history.slice(0, -1)]);
});

test("an older copy of a story does not clear the KEV flag of its read entry", () => {
  const history = [{ key: "story", kev: true }];

  expect(addReadEntry(history, { key: "story", kev: false })).toEqual(history);
});
