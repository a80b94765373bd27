import { formatAge, formatDate, formatRelativeTime } from "@/lib/format/dates";

const NOW = new Date(2027, 0, 20, 12, 0);

test.each([
  [new Date(2027, 0, 20, 12, 5), "now", "just now"],
  [new Date(2027, 0, 20, 11, 1), "59m", "59m ago"],
  [new Date(2027, 0, 19, 12, 1), "23h", "23h ago"],
  [new Date(2027, 0, 14, 12, 0), "6d", "6d ago"],
  [new Date(2027, 0, 13, 12, 0), "13 Jan", "13 Jan"],
  [new Date(2026, 11, 30, 12, 0), "30 Dec 2026", "30 Dec 2026"],
  ["2027-01-20", "20 Jan", "20 Jan"],
])("%p reads as %p and %p", (date, expectedAge, expectedRelativeTime) => {
  expect(formatAge(date, NOW)).toBe(expectedAge);
  expect(formatRelativeTime(date, NOW)).toBe(expectedRelativeTime);
});

test("a date without a time keeps its calendar day", () => {
  expect(formatDate("2021-11-17")).toBe("17 Nov 2021");
});
