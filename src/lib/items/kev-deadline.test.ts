import { getKevDeadline, selectDueDate } from "@/lib/items/kev-deadline";

import dueDateCases from "../../../server/test/shared-cases/kev-due-date.json";

const NOW = new Date(2027, 0, 10, 23, 30);

test.each([
  ["2027-01-13", "Due in 3 days"],
  ["2027-01-11", "Due tomorrow"],
  ["2027-01-10", "Due today"],
  ["2027-01-09", "1 day overdue"],
  ["2026-12-11", "30 days overdue"],
])("the due date %s is shown as %s on 10 January", (dueDate, expected) => {
  expect(getKevDeadline(dueDate, NOW)?.label).toBe(expected);
});

test("a due date more than 30 days past has no deadline", () => {
  expect(getKevDeadline("2026-12-10", NOW)).toBeNull();
});

test.each(dueDateCases)(
  "on $today, $dueDates are due $expected",
  ({ today, dueDates, expected }) => {
    expect(selectDueDate(dueDates, today)).toBe(expected);
  },
);
